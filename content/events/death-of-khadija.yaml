sort_order: 610
category: life_event
era: early_call
site: khadija-house
title_en: The death of Khadija
title_ar: وفاة خديجة
hijri_text_en: c. 3 BH
hijri_text_ar: نحو 3 قبل الهجرة
greg_text_en: c. 619 CE
greg_text_ar: نحو 619 م
aliases: [Khadijah, Year of Sorrow, Year of Grief, Am al-Huzn, عام الحزن, خديجة بنت خويلد]
body_en: |
  Khadija died in the same year as Abu Talib, three years before the Hijra. Ibn Sa‘d puts a month and five days between the two deaths and gives her age as sixty-five. She died, al-Azraqi says, in the house where she had lived with the Prophet ﷺ and borne her children. Ibn Ishaq calls her his true helper in Islam, the one to whom he brought his troubles. He had taken no other wife while she lived. Under the double blow he kept to his house and seldom went out.

  Abu Hurayra relates that Jibril had once told the Prophet ﷺ that Khadija was on her way to him with a dish of food. He was to greet her from her Lord and from Jibril, and give her the news of a house in Paradise made of qasab, which is explained as hollowed pearl, with no noise in it and no weariness.

  He went on speaking of her often. Aisha said that she was more jealous of Khadija than of any of his living wives. When he slaughtered a sheep he would send portions to Khadija’s friends, and once, when Aisha protested, he answered, “I was granted love for her.”

  Tradition places her grave in al-Mu‘alla cemetery, at the foot of al-Hajun.
body_ar: |
  توفيت خديجة رضي الله عنها في العام الذي مات فيه أبو طالب، قبل الهجرة بثلاث سنين. ويذكر ابن سعد أن بين الوفاتين شهرًا وخمسة أيام، وأنها كانت بنت خمس وستين. وكانت وفاتها، فيما يقول الأزرقي، في البيت الذي سكنته مع النبي ﷺ وولدت فيه أولادها. ويصفها ابن إسحاق بأنها كانت له «وزير صدق على الإسلام» يشكو إليها، ولم يتزوج عليها حتى ماتت. فلما اجتمعت عليه المصيبتان لزم بيته وأقلّ الخروج.

  ويروي أبو هريرة رضي الله عنه أن جبريل عليه السلام أخبر النبي ﷺ يومًا أن خديجة آتية إليه بإناء فيه طعام، وأمره أن يقرأ عليها السلام من ربها ومنه، وأن يبشرها «ببيت في الجنة من قصب، لا صخب فيه ولا نصب»، والقصب اللؤلؤ المجوّف.

  وظل ﷺ يكثر ذكرها، حتى قالت عائشة رضي الله عنها إنها ما غارت من أحد من نسائه غيرتها من خديجة. وكان إذا ذبح الشاة بعث منها إلى صديقاتها، فلما راجعته عائشة في ذلك مرة قال: «إني قد رُزقت حبها».

  والمتوارث أن قبرها في مقبرة المعلاة، عند سفح الحجون.
caveat_en: >-
  Reports differ on whether she died before or after Abu Talib, on the interval, and on her age. The exact place of her grave is not established.
caveat_ar: >-
  تختلف الروايات في وفاتها: أكانت قبل أبي طالب أم بعده، وفي المدة بينهما، وفي سنّها. ولم يثبت موضع قبرها بعينه.
sources:
  - collection: bukhari
    reference: '3896'
    search_phrase: توفيت خديجة قبل مخرج النبي
  - collection: bukhari
    reference: '3820'
    search_phrase: لا صخب فيه ولا نصب
  - collection: bukhari
    reference: '3818'
    search_phrase: ثم يبعثها في صدائق خديجة
  - collection: muslim
    reference: '2435'
    search_phrase: إني قد رزقت حبها
  - collection: muslim
    reference: '2436'
    search_phrase: على خديجة حتى ماتت
  - collection: ibn_hisham
    reference: '1/416'
    search_phrase: وزير صدق على الإسلام
  - collection: ibn_sad
    reference: '1/100'
    search_phrase: بعده بشهر وخمسة أيام
  - collection: ibn_sad
    reference: '1/164'
    search_phrase: فلزم بيته وأقل الخروج
  - collection: azraqi
    reference: '2/199'
    search_phrase: وفيه توفيت خديجة
