sort_order: 520
category: revelation
era: early_call
site: makkah
location_certainty: unknown
title_en: Told not to send the poor away
title_ar: النهي عن طرد ضعفاء المؤمنين
hijri_text_en: c. 7 BH
hijri_text_ar: نحو 7 قبل الهجرة
greg_text_en: c. 616 CE
greg_text_ar: نحو 616 م
aliases: [Surah al-Anam, Bilal, Suhayb, Sad ibn Abi Waqqas, سورة الأنعام, المستضعفون]
body_en: |
  When the Prophet ﷺ sat in the mosque, the people who gathered round him were often those with no standing in Makkah: Khabbab, Ammar, Suhayb, the freedman Abu Fukayha and others like them. Ibn Ishaq says that Quraysh found this laughable. Were these the ones whom God had picked out for guidance? If there were any good in the message, they said, such people would not have reached it first.

  Sa‘d ibn Abi Waqqas remembered the day when the contempt became a demand. Six of them were with the Prophet ﷺ: Sa‘d himself, Ibn Mas‘ud, Bilal, a man of Hudhayl and two others. The idolaters told him to send these men away, so that they would not grow bold with them. Sa‘d says only that there came into the Prophet’s ﷺ mind whatever God willed, and that he turned it over.

  A verse of Surah al-An‘am settled the matter. It forbade him to drive off those who call on their Lord morning and evening, and said that to do so would be a wrong. The passage goes on to tell him how to receive them when they come: with a greeting of peace and the news of God’s mercy.
body_ar: |
  كان النبي ﷺ إذا جلس في المسجد جلس إليه من لا جاه لهم في مكة: خباب وعمار وصهيب وأبو فكيهة المولى وأشباههم، رضي الله عنهم. ويذكر ابن إسحاق أن قريشًا كانت تهزأ بذلك وتقول: أهؤلاء الذين اختصهم الله بالهدى من بيننا؟ لو كان ما جاء به خيرًا ما سبقونا إليه.

  ويحكي سعد بن أبي وقاص رضي الله عنه يوم صار الازدراء مطلبًا. فقد كانوا ستة نفر مع النبي ﷺ: هو وابن مسعود وبلال رضي الله عنهما، ورجل من هذيل، ورجلان آخران. فقال المشركون: «اطرد هؤلاء لا يجترئون علينا». قال سعد: «فوقع في نفس رسول الله ﷺ ما شاء الله أن يقع، فحدّث نفسه».

  فحسمت الأمرَ آيةٌ من سورة الأنعام، نهته عن طرد الذين يدعون ربهم صباح مساء، وعدّت طردهم ظلمًا. ثم علّمته الآيات بعدها كيف يستقبلهم إذا جاؤوه: بالسلام، والبشارة برحمة الله.
caveat_en: >-
  The reports give no date.
caveat_ar: >-
  لا تذكر الروايات تاريخًا للحادثة.
sources:
  - collection: muslim
    reference: '2413'
    search_phrase: اطرد هؤلاء لا يجترئون علينا
  - collection: ibn_hisham
    reference: '1/392'
    search_phrase: فجلس إليه المستضعفون من أصحابه
  - collection: ibn_hisham
    reference: '1/393'
    search_phrase: وما خصهم الله به دوننا
verses:
  - surah: 6
    ayah: 52
    relation: revealed
    meaning_en: Do not send off the people who pray to their Lord early and late in the day, longing for His face. None of their reckoning falls on you, and none of yours on them. To send them off would put you among the wrongdoers.
  - surah: 6
    ayah: 54
    relation: revealed
    meaning_en: When those who believe in Our signs come to you, say, “Peace be with you. Your Lord has bound Himself to mercy. If any of you does wrong in ignorance, and afterwards repents and puts things right, He is forgiving and merciful.”
