sort_order: 1130
category: other
era: conquest
site: madinah
title_en: Khalid and Amr accept Islam
title_ar: إسلام خالد وعمرو بن العاص
hijri_text_en: c. Safar 8 AH
hijri_text_ar: نحو صفر 8 هـ
greg_text_en: c. June 629 CE
greg_text_ar: نحو يونيو 629 م
aliases: [Khalid ibn al-Walid, Khalid bin Waleed, Amr ibn al-As, Uthman ibn Talha, خالد بن الوليد, عثمان بن طلحة]
body_en: |
  After the failure at the Trench, Amr ibn al-As could see that Quraysh were losing. In his own account, given by Ibn Ishaq, he took some friends and a gift of leather to Abyssinia, to await the outcome under the Negus. There he saw an envoy from the Prophet ﷺ, and asked to be allowed to kill him. The Negus was so angry that Amr wished the ground would swallow him. Was he to hand over the messenger of a man visited by the same angel who came to Musa? He urged Amr to follow the Prophet ﷺ, and Amr pledged himself to Islam before him, hiding it from his friends.

  On his way to Madinah he met Khalid ibn al-Walid, who had commanded Makkan cavalry at Uhud and al-Hudaybiya, and asked where he was going. The way had become clear, said Khalid: the man was a prophet, and how much longer should he wait? They arrived together, and Uthman ibn Talha is said to have been with them. Khalid gave his pledge first.

  Amr told the rest on his deathbed. He asked the Prophet ﷺ to hold out his right hand, and then drew back his own. He had a condition, he said: that he be forgiven. “Do you not know,” the Prophet ﷺ answered, “that Islam wipes out what came before it?” Amr said that he had once hated nobody more. Afterwards he loved nobody more, and was so in awe that he could not have described him, because he had never been able to look him full in the face.
body_ar: |
  بعد إخفاق الأحزاب في الخندق رأى عمرو بن العاص رضي الله عنه أن أمر قريش إلى إدبار. ويحكي في رواية ابن إسحاق أنه خرج بأصحاب له وهدية من الجلود إلى الحبشة، لينتظر العاقبة في جوار النجاشي. ورأى هناك رسولًا للنبي ﷺ، فسأل النجاشي أن يمكّنه من قتله، فغضب غضبًا تمنى معه عمرو لو انشقت له الأرض، وأنكر أن يسلّمه رسول رجل يأتيه الملَك الذي كان يأتي موسى عليه السلام. ثم نصحه باتباعه، فبايعه عمرو على الإسلام وكتم ذلك أصحابه.

  وفي طريقه إلى المدينة لقي خالد بن الوليد رضي الله عنه، وكان على خيل قريش في أحد والحديبية، فسأله عن وجهته. فقال خالد إن الطريق قد وضح، وإن الرجل لنبي، فإلى متى ينتظر؟ فقدما معًا، ويقال إن عثمان بن طلحة رضي الله عنه كان معهما، وتقدّم خالد فبايع أولًا.

  وروى عمرو بقية الخبر وهو على فراش الموت: سأل النبي ﷺ أن يبسط يمينه، فلما بسطها قبض هو يده، وقال إنه يشترط أن يُغفر له. فقال النبي ﷺ: «أما علمت أن الإسلام يهدم ما كان قبله؟». وذكر عمرو أنه لم يكن أحد أبغض إليه منه، ثم لم يكن أحد أحب إليه منه، وأنه لو سُئل أن يصفه ما استطاع، لأنه لم يكن يملأ عينيه منه إجلالًا له.
caveat_en: >-
  Ibn Ishaq says only that this was shortly before the Conquest of Makkah; Safar 8 AH is the date usually given. The hadith in Muslim concerns Amr alone.
caveat_ar: >-
  لا يذكر ابن إسحاق إلا أن ذلك كان قبيل فتح مكة، والمشهور أنه في صفر سنة ثمان. وحديث مسلم في خبر عمرو وحده.
sources:
  - collection: muslim
    reference: '121'
    search_phrase: الاسلام يهدم ما كان قبله
  - collection: ibn_hisham
    reference: '2/276'
    search_phrase: رأيت أن نلحق بالنجاشي
  - collection: ibn_hisham
    reference: '2/277'
    search_phrase: فلقيت خالد بن الوليد
  - collection: ibn_hisham
    reference: '2/278'
    search_phrase: لقد استقام المنسم
  - collection: ibn_hisham
    reference: '2/66'
    search_phrase: ميمنة الخيل خالد بن الوليد
  - collection: ibn_hisham
    reference: '2/309'
    search_phrase: خالد بن الوليد في خيلهم
