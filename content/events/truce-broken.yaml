sort_order: 1150
category: other
era: conquest
site: makkah
location_certainty: unknown
place_name_en: Al-Watir, somewhere below Makkah
place_name_ar: الوتير، في موضع بأسفل مكة
title_en: The attack on Khuza‘a breaks the truce
title_ar: الغدر بخزاعة ونقض الصلح
hijri_text_en: Sha‘ban 8 AH
hijri_text_ar: شعبان 8 هـ
greg_text_en: c. December 629 CE
greg_text_ar: نحو ديسمبر 629 م
aliases: [Khuzaah, Banu Bakr, Watir, Amr ibn Salim, Umm Habiba, بنو بكر, عمرو بن سالم, نقض العهد]
body_en: |
  The treaty of al-Hudaybiya let any tribe join either side. Khuza‘a had joined the Prophet ﷺ, and Banu Bakr, with whom they had an old blood feud, had joined Quraysh. Twenty-two months into the truce, men of Banu Bakr fell on Khuza‘a by night at al-Watir, a watering place below Makkah. Quraysh supplied weapons, and some of them fought under cover of darkness. The attackers drove their victims into the sacred territory and did not stop even there. Ibn Sa‘d puts the dead at twenty.

  Amr ibn Salim of Khuza‘a rode to Madinah, stood before the Prophet ﷺ in the mosque and appealed in verse to the old alliance between their fathers. “You shall have help, Amr ibn Salim,” he was told.

  Quraysh, frightened by what they had done, sent Abu Sufyan to confirm the treaty and lengthen its term. Ibn Ishaq follows him from door to door. His own daughter Umm Habiba, the wife of the Prophet ﷺ, folded away her husband’s bedding before he could sit on it. The Prophet ﷺ gave him no answer. Abu Bakr and Umar refused to speak for him, and Ali and Fatima said that they could do nothing.

  At last, on a suggestion that Ali himself doubted would help, he stood in the mosque, announced that he granted protection between the two sides, and rode home. Quraysh asked whether Muhammad ﷺ had approved it, and he had to say no. In Madinah, the Prophet ﷺ gave the order to prepare for a march.
body_ar: |
  أتاح صلح الحديبية لكل قبيلة أن تدخل في عهد من شاءت من الفريقين، فدخلت خزاعة في عهد النبي ﷺ، ودخلت بنو بكر في عهد قريش، وبين القبيلتين ثارات قديمة. وبعد اثنين وعشرين شهرًا من الصلح أغار رجال من بني بكر ليلًا على خزاعة عند الوتير، وهو ماء لهم بأسفل مكة. وأمدّتهم قريش بالسلاح، وقاتل بعضها معهم مستخفيًا بالظلام، حتى ألجؤوا خزاعة إلى الحرم ولم يكفّوا عنهم فيه. ويذكر ابن سعد أن القتلى عشرون.

  فركب عمرو بن سالم الخزاعي رضي الله عنه إلى المدينة، ووقف على النبي ﷺ في المسجد يناشده بأبيات يذكّره فيها بحلف الآباء، فقال له: «نُصرت يا عمرو بن سالم».

  وخافت قريش عاقبة فعلها، فبعثت أبا سفيان ليؤكد العقد ويزيد في المدة. ويروي ابن إسحاق أنه دخل على ابنته أم حبيبة رضي الله عنها، زوج النبي ﷺ، فطوت الفراش قبل أن يجلس عليه. وكلّم النبي ﷺ فلم يردّ عليه شيئًا، وأبى أبو بكر وعمر أن يشفعا له، وأخبره علي وفاطمة أنهما لا يملكان له شيئًا، رضي الله عنهم.

  وأخيرًا عمل برأي أشار به علي وهو لا يظنه ينفعه، فقام في المسجد وأعلن أنه قد أجار بين الناس، ثم انصرف. فسألته قريش أأجاز محمد ﷺ ذلك، فقال: لا. وأمر النبي ﷺ في المدينة بالتجهز للمسير.
caveat_en: >-
  The details come from the early biographers. They describe al-Watir only as a watering place below Makkah, so the pin marks the city.
caveat_ar: >-
  التفاصيل من رواية أصحاب السير، ولم يصفوا الوتير إلا بأنه ماء بأسفل مكة، فالعلامة على الخريطة تشير إلى مكة عمومًا.
sources:
  - collection: ibn_hisham
    reference: '2/389'
    search_phrase: ماء لهم بأسفل مكة
  - collection: ibn_hisham
    reference: '2/390'
    search_phrase: ورفدت بني بكر قريش بالسلاح
  - collection: ibn_hisham
    reference: '2/394'
    search_phrase: حلف أبينا وأبيه الأتلدا
  - collection: ibn_hisham
    reference: '2/395'
    search_phrase: نصرت يا عمرو بن سالم
  - collection: ibn_hisham
    reference: '2/396'
    search_phrase: فدخل على ابنته أم حبيبة
  - collection: ibn_hisham
    reference: '2/397'
    search_phrase: إني قد أجرت بين الناس
  - collection: ibn_sad
    reference: '2/102'
    search_phrase: فقتلوا منهم عشرين رجلا
