sort_order: 1350
category: life_event
era: conquest
site: jirana
title_en: The Umra from al-Ji‘rana
title_ar: عمرة الجعرانة
hijri_text_en: Dhu al-Qa‘da 8 AH
hijri_text_ar: ذو القعدة 8 هـ
greg_text_en: c. March 630 CE
greg_text_ar: نحو مارس 630 م
aliases: [Umrah, Attab ibn Asid, Miqat, عتاب بن أسيد]
body_en: |
  When the spoils had been shared out, the Prophet ﷺ put on pilgrim’s dress at al-Ji‘rana and made an Umra that few people saw. Muharrish al-Ka‘bi said that he left by night, entered Makkah by night, completed the rites and was back before dawn, so that in the morning he seemed to have slept in the camp. After noon he rode off down the valley of Sarif to join the Madinah road. That, said Muharrish, is why this Umra was hidden from people. Anas counted it among the four that he made.

  He left Makkah in the charge of Attab ibn Asid, on an allowance, Ibn Hisham was told, of one dirham a day. Mu‘adh ibn Jabal stayed with him to teach the people their religion and the Quran. That year Attab led the Muslims in the Hajj, while the other Arabs still performed it in their old way.

  Al-Azraqi quotes the early scholar Mujahid on two mosques at al-Ji‘rana. He said that the farther one, across the valley, marked where the Prophet ﷺ had prayed, and that the nearer was built by a man of Quraysh. The village lies outside the sacred territory, north-east of Makkah, and people still set out for Umra from its mosque.
body_ar: |
  لما فرغ النبي ﷺ من قسمة الغنائم أحرم من الجعرانة بعمرة لم يشهدها إلا قليل. قال محرّش الكعبي رضي الله عنه إنه خرج ليلًا، ودخل مكة ليلًا، فقضى عمرته ورجع من ليلته، فأصبح في الجعرانة كأنه بات فيها. فلما زالت الشمس سار في بطن سرف حتى بلغ طريق المدينة. قال محرّش: فمن أجل ذلك خفيت عمرته على الناس. وقد عدّها أنس رضي الله عنه في عُمَره الأربع.

  واستخلف على مكة عتّاب بن أسيد، وجعل له، فيما بلغ ابنَ هشام، درهمًا كل يوم، وترك معه معاذ بن جبل يفقّه الناس في الدين ويعلّمهم القرآن، رضي الله عنهما. وحجّ عتّاب بالمسلمين تلك السنة، وحجّ سائر العرب على ما كانوا عليه.

  وينقل الأزرقي عن التابعي مجاهد خبر مسجدين في الجعرانة: أن الأقصى منهما، وراء الوادي، هو مصلى النبي ﷺ، وأن الأدنى بناه رجل من قريش. وتقع البلدة خارج حدود الحرم شمال شرق مكة، وما زال الناس يحرمون بالعمرة من مسجدها.
sources:
  - collection: tirmidhi
    reference: '935'
    search_phrase: فأصبح بالجعرانة كبائت
    grade: hasan
  - collection: bukhari
    reference: '1778'
    search_phrase: وعمرة الجعرانة إذ قسم غنيمة
  - collection: ibn_hisham
    reference: '2/500'
    search_phrase: واستخلف عتاب بن أسيد على مكة
  - collection: azraqi
    reference: '2/207'
    search_phrase: المسجد الأقصى الذي من وراء الوادي
  - collection: azraqi
    reference: '2/208'
    search_phrase: طريق المدينة بسرف
