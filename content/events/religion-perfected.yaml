sort_order: 1430
category: revelation
era: conquest
site: jabal-al-rahma
title_en: The religion is perfected
title_ar: نزول آية إكمال الدين
hijri_text_en: 9 Dhu al-Hijja 10 AH
hijri_text_ar: 9 ذي الحجة 10 هـ
greg_text_en: March 632 CE
greg_text_ar: مارس 632 م
aliases: [Today I have perfected your religion, Wuquf, Day of Arafah, Farewell Pilgrimage, اليوم أكملت لكم دينكم, الوقوف بعرفة, حجة الوداع]
body_en: |
  After the prayers the Prophet ﷺ rode on to the place of standing. He brought his camel up against the rocks, with the path of those on foot in front of him, turned towards the Kaaba, and remained there until the sun had set. “I have stood here,” he said, “and all of Arafat is a place of standing.” People near Umm al-Fadl disagreed over whether he was fasting, so she sent him a cup of milk, and he drank it on his camel.

  It was during this standing that the words were revealed in which God declares that He has perfected the believers’ religion, completed His blessing on them and chosen Islam for them. They form part of the third verse of Surah al-Ma’ida.

  Years later, when Umar was caliph, a Jewish man told him that there was a verse in the Muslims’ book which, had it been revealed to the Jews, would have made them keep its day as a festival. Umar asked which, and the man recited it. “We know that day,” said Umar, “and the place where it came down.” The Prophet ﷺ had been standing at Arafat, and it was a Friday.

  The rocks lie at the foot of the small hill now called Jabal al-Rahma, which is topped by a white pillar.
body_ar: |
  بعد الصلاة ركب النبي ﷺ إلى الموقف، فجعل بطن ناقته إلى الصخرات، وطريق المشاة بين يديه، واستقبل القبلة، ولم يزل واقفًا حتى غربت الشمس. وقال: «وقفت ها هنا، وعرفة كلها موقف». واختلف ناس عند أم الفضل رضي الله عنها في صومه ذلك اليوم، فأرسلت إليه بقدح لبن، فشربه وهو على بعيره.

  وفي هذا الموقف نزل ما أخبر الله فيه أنه أكمل للمؤمنين دينهم، وأتمّ عليهم نعمته، ورضي لهم الإسلام دينًا. وهو جزء من الآية الثالثة من سورة المائدة.

  وبعد سنين، في خلافة عمر رضي الله عنه، قال له رجل من اليهود إن في كتاب المسلمين آية لو نزلت على اليهود لاتخذوا يومها عيدًا. فسأله: أي آية؟ فتلاها. فقال عمر: «قد عرفنا ذلك اليوم والمكان الذي نزلت فيه»، وأخبر أنها نزلت على النبي ﷺ وهو قائم بعرفة يوم جمعة.

  وتقع الصخرات عند سفح الجبل الصغير المعروف اليوم بجبل الرحمة، وعلى قمته شاخص أبيض.
caveat_en: >-
  Jabir’s account places him at the rocks and does not say that he climbed the hill. Umar’s report concerns one sentence of the verse, which is shown here whole.
caveat_ar: >-
  يذكر حديث جابر أنه وقف عند الصخرات، وليس فيه أنه صعد الجبل. وخبر عمر يخص جملة من الآية، وهي معروضة هنا كاملة.
sources:
  - collection: bukhari
    reference: '45'
    search_phrase: وهو قائم بعرفة يوم جمعة
  - collection: bukhari
    reference: '1661'
    search_phrase: فأرسلت إليه بقدح لبن
  - collection: muslim
    reference: '3017'
    search_phrase: إني لأعلم حيث أنزلت
  - collection: muslim
    reference: '1218'
    search_phrase: بطن ناقته القصواء إلى الصخرات
verses:
  - surah: 5
    ayah: 3
    relation: revealed
    meaning_en: You may not eat an animal found dead, or blood, or pork, or anything offered in a name other than God’s; nor an animal that is strangled, beaten to death, killed by a fall or gored, or that a beast of prey has eaten from, unless you slaughter it in time; nor what is sacrificed at the standing stones. Nor may you seek your lot by divining arrows. All that is disobedience. On this day the disbelievers have despaired of overcoming your religion, so stand in fear of Me and not of them. On this day I have made your religion whole for you, given you My blessing in full, and been pleased for Islam to be your religion. But if starvation forces anyone, and he has no leaning towards sin, God is forgiving and merciful.
