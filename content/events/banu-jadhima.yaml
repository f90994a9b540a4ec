sort_order: 1290
category: other
era: conquest
site: makkah
location_certainty: unknown
place_name_en: Al-Ghumaysa’, somewhere south of Makkah
place_name_ar: الغميصاء، في موضع جنوب مكة
title_en: Khalid and Banu Jadhima
title_ar: خالد وبنو جذيمة
hijri_text_en: Shawwal 8 AH
hijri_text_ar: شوال 8 هـ
greg_text_en: c. January 630 CE
greg_text_ar: نحو يناير 630 م
aliases: [Jadhimah, Ghumaysa, Khalid ibn al-Walid, يوم الغميصاء, صبأنا]
body_en: |
  While still in Makkah, the Prophet ﷺ sent Khalid ibn al-Walid with three hundred and fifty men to Banu Jadhima, who lived a night’s journey away towards Yalamlam. The biographers stress that he was sent to invite them to Islam and not to fight.

  Abdullah ibn Umar, who was with him, said that the people did not know how to say “We have become Muslims”. They kept saying “Saba’na”, “We have changed our religion”, the word that the idolaters used of converts. Khalid killed some and took others prisoner, handing the captives out among his men. Then one day he ordered each man to kill his prisoner. “By God, I will not kill my prisoner,” said Ibn Umar, “and none of my companions will kill his.” Ibn Sa‘d says that the men of Sulaym obeyed the order, while the Emigrants and Helpers let their captives go.

  When the Prophet ﷺ was told, he raised his hand and said twice, “O God, I am innocent before You of what Khalid has done.”

  Ibn Ishaq relates that he then sent Ali to the tribe with money. Ali paid for every life and all the property lost, down to a dog’s drinking bowl, and asked whether anything remained unpaid. They said no. He gave them what was left over as well, in case of losses that had gone unnoticed, and the Prophet ﷺ told him that he had done right.
body_ar: |
  بعث النبي ﷺ، وهو مقيم بمكة، خالد بن الوليد رضي الله عنه في ثلاثمئة وخمسين رجلًا إلى بني جذيمة، ومنازلهم على مسيرة ليلة ناحية يلملم. ويؤكد أصحاب السير أنه بعثه داعيًا إلى الإسلام ولم يبعثه مقاتلًا.

  قال عبد الله بن عمر رضي الله عنهما، وكان معه، إن القوم لم يحسنوا أن يقولوا «أسلمنا»، فجعلوا يقولون «صبأنا»، وهي الكلمة التي كان المشركون يطلقونها على من ترك دينه. فقتل خالد منهم وأسر، وفرّق الأسرى على أصحابه، ثم أمر ذات يوم أن يقتل كل رجل أسيره. فقال ابن عمر: «والله لا أقتل أسيري، ولا يقتل رجل من أصحابي أسيره». ويذكر ابن سعد أن بني سليم قتلوا من في أيديهم، وأن المهاجرين والأنصار أطلقوا أسراهم.

  فلما ذُكر ذلك للنبي ﷺ رفع يده وقال مرتين: «اللهم إني أبرأ إليك مما صنع خالد».

  ويروي ابن إسحاق أنه بعث إليهم عليًّا رضي الله عنه بمال، فأدّى ديات القتلى وعوّض ما ذهب من أموالهم حتى الإناء الذي يشرب منه الكلب، ثم سألهم هل بقي لهم شيء، فقالوا: لا. فأعطاهم ما فضل معه احتياطًا لما قد يكون خفي، فقال له النبي ﷺ: «أصبت وأحسنت».
caveat_en: >-
  The Prophet ﷺ was not present. The reports differ on why Khalid acted as he did, and in Ibn Sa‘d’s the tribe said plainly that they were Muslims. The account of the compensation has an incomplete chain of narrators. The exact site is unknown.
caveat_ar: >-
  لم يشهد النبي ﷺ الحادثة. وتختلف الروايات في سبب ما فعله خالد، وفي رواية ابن سعد أن القوم صرّحوا بإسلامهم. وخبر الديات إسناده غير متصل، والموضع غير معروف على التحديد.
sources:
  - collection: bukhari
    reference: '4339'
    search_phrase: فلم يحسنوا أن يقولوا أسلمنا
  - collection: ibn_hisham
    reference: '2/429'
    search_phrase: داعيا ولم يبعثه مقاتلا
  - collection: ibn_hisham
    reference: '2/430'
    search_phrase: ليدي لهم ميلغة الكلب
  - collection: ibn_sad
    reference: '2/112'
    search_phrase: على ليلة ناحية يلملم
