sort_order: 200
category: life_event
era: before_hijra
site: khadija-house
title_en: Taking the young Ali into his care
title_ar: كفالته علي بن أبي طالب
hijri_text_en: c. 17 BH
hijri_text_ar: نحو 17 قبل الهجرة
greg_text_en: c. 606 CE
greg_text_ar: نحو 606 م
aliases: [Ali ibn Abi Talib, Jafar, famine, جعفر بن أبي طالب]
body_en: |
  A time of severe want struck Quraysh, and Abu Talib had many children to feed. Muhammad ﷺ, who had himself grown up at that uncle’s table, now had a household of his own. He went to another uncle, al-Abbas, one of the best off among Banu Hashim, with a proposal. “Your brother Abu Talib has a large family,” he said, “and you see what this hardship has done to people. Let us go and lighten his load. I will take one of his sons, and you take one.”

  Al-Abbas agreed, and together they offered to support some of the children until the bad times passed. “Leave me Aqil,” Abu Talib answered, “and do as you like.” So Aqil stayed, al-Abbas took Ja‘far, and Muhammad ﷺ took Ali, who was still a small boy.

  The arrangement outlasted the famine. Ja‘far remained with al-Abbas until he had become a Muslim and could provide for himself, and Ali was still living with his cousin when the revelation came. Mujahid, the Makkan scholar from whom Ibn Ishaq has the story, counted that hard season among God’s favours to Ali.
body_ar: |
  أصابت قريشًا أزمة شديدة، وكان أبو طالب كثير العيال. وكان محمد ﷺ، الذي نشأ في كنف عمه هذا، قد صار له بيت. فمضى إلى عمه العباس رضي الله عنه، وهو من أيسر بني هاشم، فقال له: «إن أخاك أبا طالب كثير العيال، وقد أصاب الناس ما ترى من هذه الأزمة، فانطلق بنا إليه فلنخفف عنه من عياله، آخذ من بنيه رجلًا وتأخذ أنت رجلًا».

  فوافق العباس، وعرضا على أبي طالب أن يحملا عنه بعض أولاده حتى تنكشف الشدة، فقال: «إذا تركتما لي عقيلًا فاصنعا ما شئتما». فترَكا له عقيلًا رضي الله عنه، وأخذ العباس جعفرًا رضي الله عنه، وأخذ محمد ﷺ عليًّا رضي الله عنه وهو صبي صغير.

  ودام ذلك بعد انقضاء الأزمة؛ فبقي جعفر عند العباس حتى أسلم واستغنى عنه، وكان علي لا يزال في بيت ابن عمه حين نزل الوحي. وقد عدّ مجاهد، العالم المكي الذي يروي ابن إسحاق الخبر من طريقه، تلك الشدة من نعم الله على علي.
caveat_en: >-
  Mujahid belonged to the generation after the Companions and does not name his source. The report gives no date.
caveat_ar: >-
  مجاهد من التابعين، ولم يسمِّ من حدّثه بالخبر. وليس في الرواية تاريخ.
sources:
  - collection: ibn_hisham
    reference: '1/246'
    search_phrase: أصابتهم أزمة شديدة
  - collection: ibn_hisham
    reference: '1/245'
    search_phrase: وهو يومئذ ابن عشر سنين
