sort_order: 130
category: life_event
era: before_hijra
site: ajyad
title_en: The pact of al-Fudul
title_ar: حلف الفضول
hijri_text_en: Dhu al-Qa‘da, c. 33 BH
hijri_text_ar: ذو القعدة، نحو 33 قبل الهجرة
greg_text_en: c. 590 CE
greg_text_ar: نحو 590 م
aliases: [Hilf al-Fudul, Hilful Fuzul, Ibn Judan, alliance, دار ابن جدعان, عبد الله بن جدعان]
body_en: |
  In the month after Quraysh came home from the Fijar war, al-Zubayr ibn Abd al-Muttalib, an uncle of Muhammad ﷺ, called for a pact of a different kind. Five clans answered: Hashim, al-Muttalib, Asad, Zuhra and Taym. They met in the house of Abdullah ibn Jud‘an, chosen for his age and standing, and he prepared a meal for them.

  There they swore that whenever they found anyone wronged in Makkah, whether one of its people or a stranger, they would stand with him against the wrongdoer until his right was restored. The oath was to hold for as long as the sea could wet a tuft of wool. Quraysh named it the pact of al-Fudul.

  Muhammad ﷺ, then twenty, was present, and he still honoured it as a prophet. “I witnessed a pact in the house of Abdullah ibn Jud‘an that I would not exchange for red camels,” he said, naming the Arabs’ most prized wealth, “and if I were called to it in Islam, I would answer.” Its name kept its force. In the time of Mu‘awiya, al-Husayn ibn Ali threatened to invoke it against a governor of Madinah in a dispute over property; others vowed to join him, and the governor gave him his due.

  Al-Azraqi places the house at the mouth of the two lanes of Ajyad. Most of it was cleared when the caliph al-Mahdi enlarged al-Masjid al-Haram, and nothing of it stands today.
body_ar: |
  في الشهر التالي لرجوع قريش من حرب الفجار دعا الزبير بن عبد المطلب، عم محمد ﷺ، إلى حلف من نوع آخر. فاجتمعت له خمسة بطون: هاشم والمطلب وأسد وزهرة وتيم، والتقوا في دار عبد الله بن جدعان لسنّه وشرفه، فصنع لهم طعامًا.

  وهناك تعاهدوا ألا يجدوا بمكة مظلومًا، من أهلها أو من الغرباء، إلا قاموا معه على ظالمه حتى يُردّ إليه حقه، وأن يبقى عهدهم «ما بلّ بحرٌ صوفة». فسمّته قريش حلف الفضول.

  وشهده محمد ﷺ وهو ابن عشرين، وظل يعظّمه بعد النبوة، فقال: «لقد شهدت في دار عبد الله بن جدعان حلفًا ما أحب أن لي به حُمر النَّعَم، ولو أُدعى به في الإسلام لأجبت»، وحمر النعم أنفس أموال العرب. وبقيت لاسم الحلف هيبته؛ ففي زمن معاوية رضي الله عنه هدّد الحسين بن علي رضي الله عنهما بأن يدعو به على أمير المدينة في خصومة على مال، فحلف آخرون ليقومُنّ معه، فأنصفه الأمير.

  ويحدد الأزرقي موضع الدار عند مدخل سكّتَي أجياد. وقد أُزيل أكثرها حين وسّع الخليفة المهدي المسجد الحرام، ولم يبقَ منها اليوم شيء.
caveat_en: >-
  Ibn Ishaq’s chain for the saying names no Companion; Ibn Sa‘d has a similar saying from the Companion Jubayr ibn Mut‘im, by way of al-Waqidi, whom hadith scholars consider weak. The month and the age are Ibn Sa‘d’s. The map shows the Ajyad quarter, not the lost house.
caveat_ar: >-
  إسناد ابن إسحاق لهذا الحديث لم يُذكر فيه الصحابي، وروى ابن سعد نحوه عن جبير بن مطعم رضي الله عنه من طريق الواقدي، وهو ضعيف عند أهل الحديث. وتحديد الشهر والسن من رواية ابن سعد. والخريطة تشير إلى حي أجياد لا إلى موضع الدار.
sources:
  - collection: ibn_hisham
    reference: '1/133'
    search_phrase: لا يجدوا بمكة مظلوما
  - collection: ibn_hisham
    reference: '1/134'
    search_phrase: ولو أدعى به في الإسلام لأجبت
  - collection: ibn_hisham
    reference: '1/135'
    search_phrase: ثم لأدعون بحلف الفضول
  - collection: ibn_sad
    reference: '1/103'
    search_phrase: وهذا الحلف في ذي القعدة
  - collection: azraqi
    reference: '2/257'
    search_phrase: على فوهتي سكتي أجيادين
