sort_order: 1465
category: life_event
era: conquest
site: khayf-mosque
title_en: The dawn prayer at al-Khayf
title_ar: صلاة الصبح في مسجد الخيف
hijri_text_en: Dhu al-Hijja 10 AH
hijri_text_ar: ذو الحجة 10 هـ
greg_text_en: March 632 CE
greg_text_ar: مارس 632 م
aliases: [Masjid al-Khayf, Khaif Mosque, Days of Tashriq, Farewell Pilgrimage, أيام التشريق, حجة الوداع]
body_en: |
  During the days at Mina the pilgrims camped around the place of prayer at the foot of the southern mountain. The Prophet ﷺ settled the Emigrants in front of the mosque and the Helpers behind it, and everyone else took their places after them. He led the prayers at Mina shortened to two units.

  Yazid ibn al-Aswad prayed the dawn prayer with him in the mosque of al-Khayf during this pilgrimage. When the Prophet ﷺ finished and turned round, he noticed two men at the back who had not joined in, and asked for them. They were brought trembling. “What kept you from praying with us?” he asked. They said that they had already prayed at their camp. He told them that another time, if they had prayed at their camp and then came upon a congregation, they should pray with it, and it would count for them as an extra prayer.

  Al-Azraqi records that old men of the Helpers used to seek out the spot where he had prayed, just in front of the minaret of their day. He also passes on a saying of Ibn Abbas that seventy prophets had prayed in this mosque. Much enlarged, it now stands among the tents of Mina, near the smallest of the three stoning places.
body_ar: |
  في أيام منى نزل الحجاج حول المصلى الذي في سفح جبلها الجنوبي. فأنزل النبي ﷺ المهاجرين في مقدّم المسجد، والأنصار من ورائه، ثم نزل الناس بعدهم. وكان يصلي بهم في منى ركعتين قصرًا.

  وصلى معه يزيد بن الأسود رضي الله عنه الصبح في مسجد الخيف في هذه الحجة. فلما قضى النبي ﷺ صلاته والتفت رأى رجلين في آخر القوم لم يصليا معه، فدعا بهما، فجيء بهما يرتعدان. فقال: «ما منعكما أن تصليا معنا؟» قالا إنهما صليا في رحالهما. فأمرهما إذا صليا في رحالهما ثم أتيا مسجد جماعة أن يصليا معهم، وأخبرهما أنها لهما نافلة.

  وينقل الأزرقي أن شيوخًا من الأنصار كانوا يتحرّون موضع صلاته أمام المنارة التي كانت في زمنهم، قريبًا منها. وينقل كذلك عن ابن عباس رضي الله عنهما أن سبعين نبيًّا صلّوا في هذا المسجد. وهو اليوم، بعد توسعات كبيرة، قائم بين خيام منى قرب الجمرة الصغرى.
caveat_en: >-
  The report does not say on which day at Mina this happened. The saying about seventy prophets is not in al-Bukhari or Muslim, and scholars differ on its strength. This mosque is not Khayf Bani Kinana, which is in Makkah.
caveat_ar: >-
  لا تحدد الرواية في أي أيام منى كان ذلك. وأثر السبعين نبيًّا ليس في الصحيحين، وقد اختلف العلماء في ثبوته. وهذا المسجد غير خيف بني كنانة الذي بمكة.
sources:
  - collection: tirmidhi
    reference: '219'
    search_phrase: صلاة الصبح في مسجد الخيف
    grade: sahih
  - collection: abudawud
    reference: '1957'
    search_phrase: فنزلوا في مقدم المسجد
    grade: sahih
  - collection: bukhari
    reference: '1083'
    search_phrase: آمن ما كان بمنى ركعتين
  - collection: azraqi
    reference: '2/174'
    search_phrase: صلى في مسجد الخيف سبعون نبيا
  - collection: azraqi
    reference: '2/180'
    search_phrase: الجبل الذي مسجد الخيف بأصله
