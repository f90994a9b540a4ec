sort_order: 1280
category: conquest
era: conquest
site: nakhla-shamiyya
title_en: The shrine of al-Uzza is demolished
title_ar: هدم العزّى
hijri_text_en: c. 25 Ramadan 8 AH
hijri_text_ar: نحو 25 رمضان 8 هـ
greg_text_en: January 630 CE
greg_text_ar: يناير 630 م
aliases: [Uzza, Manat, Suwa, Khalid ibn al-Walid, مناة, سواع]
body_en: |
  With the Kaaba cleared, a crier went through Makkah telling every believer to break any idol in his house, and parties rode out to the shrines in the country around. The greatest idol of Quraysh and Kinana was al-Uzza, whose house stood at Nakhla and was kept by a family of the tribe of Sulaym. The Prophet ﷺ sent Khalid ibn al-Walid there with thirty horsemen.

  Ibn Ishaq relates that the keeper, hearing that Khalid was on his way, hung his sword on the idol and climbed the mountain, calling on al-Uzza in verse to defend herself. Khalid pulled the shrine down and returned. In al-Azraqi’s account he afterwards recalled how his father used to bring the best of his camels and sheep to sacrifice there, stay three days and come home happy. He wondered that a man of such judgement could have been deceived into sacrificing to something that neither hears nor sees.

  In the same month, Ibn Sa‘d says, Sa‘d ibn Zayd destroyed Manat at al-Mushallal, and Amr ibn al-As was sent to Suwa‘, the idol of Hudhayl. Its keeper warned Amr that he would be prevented. Amr broke it and asked the man what he thought now. “I submit to God,” he said.
body_ar: |
  بعد تطهير الكعبة نادى منادٍ بمكة ألا يدع مؤمن في بيته صنمًا إلا كسره، وخرجت السرايا إلى الأصنام التي حولها. وكانت العزّى أعظم أصنام قريش وكنانة، وبيتها بنخلة، وسدنتها قوم من بني سليم. فبعث النبي ﷺ إليها خالد بن الوليد رضي الله عنه في ثلاثين فارسًا.

  ويروي ابن إسحاق أن سادنها لما سمع بمسير خالد علّق عليها سيفه وصعد الجبل، وهو يناديها بأبيات أن تدفع عن نفسها. فهدمها خالد ورجع. وفي رواية الأزرقي أنه تذكّر بعد ذلك كيف كان أبوه يأتيها بخير إبله وغنمه فيذبحها لها، ويقيم عندها ثلاثًا ثم يرجع مسرورًا، وعجب كيف خُدع رجل في مثل رأيه حتى صار يذبح لما لا يسمع ولا يبصر.

  وفي الشهر نفسه، كما يذكر ابن سعد، هدم سعد بن زيد رضي الله عنه مناة بالمشلل، وبُعث عمرو بن العاص رضي الله عنه إلى سواع صنم هذيل. فأنذره السادن أنه سيُمنع منه، فكسره عمرو وسأله: كيف رأيت؟ فقال: «أسلمت لله».
caveat_en: >-
  The Prophet ﷺ was not present. Ibn Sa‘d and al-Azraqi add that Khalid was sent back and struck down a female figure who appeared there, said to be al-Uzza herself; Ibn Ishaq’s account lacks this. The verses name these idols but were revealed years earlier.
caveat_ar: >-
  لم يشهد النبي ﷺ الهدم. ويزيد ابن سعد والأزرقي أن خالدًا أُمر بالرجوع فخرجت إليه صورة امرأة قيل إنها العزّى نفسها فضربها بسيفه، وليس ذلك في رواية ابن إسحاق. والآيتان تذكران هذه الأصنام، وقد نزلتا قبل ذلك بسنين.
sources:
  - collection: ibn_hisham
    reference: '2/436'
    search_phrase: علق عليها سيفه
  - collection: ibn_hisham
    reference: '2/437'
    search_phrase: فلما انتهى إليها خالد هدمها
  - collection: azraqi
    reference: '1/128'
    search_phrase: لقد كنت أرى أبي يأتي العزى
  - collection: ibn_sad
    reference: '2/104'
    search_phrase: فلا يدع في بيته صنما
  - collection: ibn_sad
    reference: '2/110'
    search_phrase: إلى العزى لخمس ليال بقين
  - collection: ibn_sad
    reference: '2/111'
    search_phrase: فخرج في ثلاثين فارسا
  - collection: ibn_sad
    reference: '2/112'
    search_phrase: فخرج في عشرين فارسا
  - collection: azraqi
    reference: '1/127'
    search_phrase: فإنك لم تهدمها فارجع إليها
verses:
  - surah: 53
    ayah: 19
    relation: related
    meaning_en: Have you thought, then, about al-Lat and al-Uzza,
  - surah: 53
    ayah: 20
    relation: related
    meaning_en: and that other one, Manat, the third?
