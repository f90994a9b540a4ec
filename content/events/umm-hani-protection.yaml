sort_order: 1210
category: conquest
era: conquest
site: abtah
title_en: Umm Hani grants protection
title_ar: أم هانئ تجير رجلين
hijri_text_en: Ramadan 8 AH
hijri_text_ar: رمضان 8 هـ
greg_text_en: January 630 CE
greg_text_ar: يناير 630 م
aliases: [Umm Hani bint Abi Talib, Um Hani, Duha prayer, صلاة الضحى, أم هانئ بنت أبي طالب]
body_en: |
  While the Prophet ﷺ was making camp in upper Makkah, two men of Banu Makhzum fled to the house of his cousin Umm Hani, the daughter of Abu Talib. They were relatives of her husband, Hubayra. Her brother Ali came in and swore that he would kill them. She shut the door on the two men and went to find the Prophet ﷺ.

  He was washing, from a bowl that still had traces of dough in it, while his daughter Fatima screened him with a cloth. She greeted him, and he asked who it was. “Welcome, Umm Hani,” he said when she gave her name. He finished washing, wrapped himself in a single garment and prayed eight units of prayer. It was mid-morning.

  Then she put her case: her own mother’s son meant to kill a man to whom she had given protection. “We protect whomever you have protected, Umm Hani,” he answered. Ibn Hisham names the two whom she protected as al-Harith ibn Hisham and Zuhayr ibn Abi Umayya.
body_ar: |
  لما نزل النبي ﷺ بأعلى مكة فرّ رجلان من بني مخزوم إلى بيت ابنة عمه أم هانئ بنت أبي طالب رضي الله عنها، وكانا من أقارب زوجها هبيرة. فدخل عليها أخوها علي رضي الله عنه وأقسم ليقتلنّهما، فأغلقت عليهما الباب ومضت إلى النبي ﷺ.

  فوجدته يغتسل من إناء ما زال فيه أثر العجين، وابنته فاطمة رضي الله عنها تستره بثوب. فسلّمت، فسأل من هذه، فلما سمّت نفسها قال: «مرحبًا بأم هانئ». ولما فرغ من غسله التحف بثوب واحد وصلى ثماني ركعات، وكان ذلك وقت الضحى.

  ثم عرضت عليه شكواها: أن ابن أمها يريد قتل رجل قد أجارته. فقال: «قد أجرنا من أجرتِ يا أم هانئ». ويذكر ابن هشام أن الرجلين اللذين أجارتهما هما الحارث بن هشام وزهير بن أبي أمية.
caveat_en: >-
  Another sound report places the washing and the prayer in Umm Hani’s own house. Al-Bukhari’s version speaks of one man, and Ibn Ishaq’s of two.
caveat_ar: >-
  في رواية صحيحة أخرى أن الاغتسال والصلاة كانا في بيت أم هانئ. ورواية البخاري تذكر رجلًا واحدًا، ورواية ابن إسحاق تذكر رجلين.
sources:
  - collection: bukhari
    reference: '357'
    search_phrase: قد أجرنا من أجرت
  - collection: bukhari
    reference: '1176'
    search_phrase: دخل بيتها يوم فتح مكة
  - collection: muslim
    reference: '336'
    search_phrase: ثمان ركعات سبحة الضحى
  - collection: ibn_hisham
    reference: '2/411'
    search_phrase: إن فيها لأثر العجين
