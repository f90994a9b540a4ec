sort_order: 880
category: life_event
era: conquest
site: prophets-mosque
title_en: Building the Prophet’s Mosque
title_ar: بناء المسجد النبوي
hijri_text_en: 1 AH
hijri_text_ar: 1 هـ
greg_text_en: 622–623 CE
greg_text_ar: 622–623 م
aliases: [Masjid al-Nabawi, Masjid Nabawi, Ammar, Medina, مسجد الرسول, سهل وسهيل]
body_en: |
  The ground where the camel had knelt belonged to two orphans of Banu al-Najjar, Sahl and Suhayl, and some of the Muslims were already using it for prayer. The Prophet ﷺ asked its price. The boys wanted to make him a gift of it, and Anas remembered the elders of the clan saying that they would seek payment from God alone. Ibn Sa‘d relates that he insisted on buying it, for ten dinars in one report.

  The plot held some palms, some ruins and old pagan graves. The graves were removed, the ruins levelled and the palms felled, and the trunks were set in a row on the side facing the direction of prayer. The doorposts were of stone. Ibn Umar described the finished building: walls of mud brick, pillars of palm trunk and a roof of palm branches.

  The Prophet ﷺ carried bricks with the Emigrants and the Helpers, and joined in their working chant: “O God, there is no good but the good of the hereafter, so forgive the Helpers and the Emigrants.” Abu Sa‘id al-Khudri recalled that while the others took one brick at a time, Ammar ibn Yasir took two, and the Prophet ﷺ brushed the dust off him. Living quarters were built too, and when they were ready he moved there from Abu Ayyub’s house.

  Abu Bakr left the mosque as it was. Umar enlarged it in the same materials, and Uthman rebuilt it in carved stone with a teak roof. The original area now lies within the southern part of a vastly larger building.
body_ar: |
  كانت الأرض التي بركت فيها الناقة ليتيمين من بني النجار، هما سهل وسهيل، وكان بعض المسلمين يصلّون فيها من قبل. فسأل النبي ﷺ عن ثمنها، فأراد الغلامان أن يهباها له، ويذكر أنس رضي الله عنه أن وجوه بني النجار قالوا إنهم لا يطلبون ثمنها إلا من الله. ويروي ابن سعد أنه أبى إلا أن يشتريها، وفي رواية أن ثمنها عشرة دنانير.

  وكان فيها نخل وخرائب وقبور للمشركين، فنُبشت القبور وسُوّيت الخرائب وقُطع النخل، وصُفّت جذوعه في جهة القبلة، وجُعل جانبا الباب من الحجارة. ووصف ابن عمر رضي الله عنهما البناء بعد تمامه: جدرانه من اللَّبِن، وأعمدته من خشب النخل، وسقفه من الجريد.

  وحمل النبي ﷺ اللبن مع المهاجرين والأنصار، وشاركهم رجزهم: «اللهم لا خير إلا خير الآخرة، فاغفر للأنصار والمهاجرة». ويذكر أبو سعيد الخدري رضي الله عنه أنهم كانوا يحملون لبنة لبنة، وعمار بن ياسر رضي الله عنهما يحمل لبنتين، فرآه النبي ﷺ فجعل ينفض التراب عنه. وبُنيت له مساكنه أيضًا، فلما تمّت انتقل إليها من بيت أبي أيوب رضي الله عنه.

  وترك أبو بكر المسجد على حاله، ووسّعه عمر بمثل مواده الأولى، ثم أعاد عثمان بناءه بالحجارة المنقوشة وسقفه بخشب الساج، رضي الله عنهم. وتقع مساحته الأولى اليوم في الجزء الجنوبي من مسجد يفوقها أضعافًا كثيرة.
sources:
  - collection: bukhari
    reference: '3906'
    search_phrase: لسهيل وسهل غلامين يتيمين
  - collection: bukhari
    reference: '428'
    search_phrase: ثامنوني بحائطكم هذا
  - collection: bukhari
    reference: '446'
    search_phrase: مبنيا باللبن وسقفه الجريد
  - collection: bukhari
    reference: '447'
    search_phrase: وعمار لبنتين لبنتين
  - collection: ibn_hisham
    reference: '1/496'
    search_phrase: فعمل فيه المهاجرون والأنصار
  - collection: ibn_hisham
    reference: '1/498'
    search_phrase: ثم انتقل إلى مساكنه
  - collection: ibn_sad
    reference: '1/184'
    search_phrase: فابتاعه منهما بعشرة دنانير
