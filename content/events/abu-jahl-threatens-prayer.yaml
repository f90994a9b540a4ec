sort_order: 400
category: revelation
era: early_call
site: kaaba
title_en: Abu Jahl tries to stop his prayer
title_ar: أبو جهل يحاول منعه من الصلاة
hijri_text_en: c. 8 BH
hijri_text_ar: نحو 8 قبل الهجرة
greg_text_en: c. 615 CE
greg_text_ar: نحو 615 م
aliases: [Abu Jahal, Amr ibn Hisham, Surah al-Alaq, عمرو بن هشام, سورة العلق, فليدع ناديه]
body_en: |
  The Prophet ﷺ went on praying at the Kaaba in full view of Quraysh. Ibn Ishaq says that he would stand between the Yemeni corner and the Black Stone, so that the House lay between him and Syria, the direction that he then faced. Ibn Abbas relates that Abu Jahl once came up to him as he prayed and demanded, “Did I not forbid you to do this?” When the Prophet ﷺ rebuked him, he boasted that no one in Makkah could summon a larger gathering of supporters.

  Abu Hurayra tells how far he was prepared to go. Abu Jahl asked whether the man put his face to the dust in their midst, and swore by al-Lat and al-Uzza that if he saw it he would tread on his neck. He found him at prayer and advanced to do it. The next thing the onlookers saw was Abu Jahl backing away, shielding himself with his hands. They asked what was wrong. “Between me and him there is a trench of fire,” he said, “and terror, and wings.” The Prophet ﷺ said, “Had he come near me, the angels would have snatched him away limb by limb.”

  The later verses of Surah al-Alaq, whose opening had been revealed in the cave, speak of this man who forbids a servant of God to pray. They challenge him to call his supporters, and they end by telling the Prophet ﷺ to pay him no heed, to prostrate himself and to draw near.
body_ar: |
  ظل النبي ﷺ يصلي عند الكعبة على مرأى من قريش. ويذكر ابن إسحاق أنه كان يقف بين الركن اليماني والحجر الأسود، فيجعل البيت بينه وبين الشام، وهي قبلته يومئذ. ويروي ابن عباس رضي الله عنهما أن أبا جهل جاءه مرة وهو يصلي فقال: «ألم أنهك عن هذا؟». فلما زجره النبي ﷺ تفاخر بأنه ليس بمكة أحد أكثر منه أنصارًا.

  ويحكي أبو هريرة رضي الله عنه ما بلغته جرأته. فقد سأل أبو جهل: هل يعفّر وجهه بالسجود بين أظهرهم؟ وحلف باللات والعزى لئن رآه يفعل ليطأنّ على رقبته. ثم أتاه وهو يصلي ليفعل، فما راع القوم إلا وهو يرجع على عقبيه ويتقي بيديه. فسألوه: ما لك؟ فقال: «إن بيني وبينه لخندقًا من نار وهولًا وأجنحة». وقال النبي ﷺ: «لو دنا مني لاختطفته الملائكة عضوًا عضوًا».

  وعن هذا الرجل الذي ينهى عبدًا لله عن الصلاة تتحدث بقية سورة العلق، التي نزل مطلعها في الغار. فهي تتحداه أن يدعو أنصاره، وتُختم بأمر النبي ﷺ ألا يطيعه، وأن يسجد ويتقرب إلى ربه.
caveat_en: >-
  The reports are undated and may describe separate occasions. A narrator in Muslim was unsure whether the mention of the verses was part of Abu Hurayra’s account; Ibn Abbas, in al-Tirmidhi, expressly links verses 17 and 18 to Abu Jahl’s boast.
caveat_ar: >-
  ليس في الروايات تاريخ، وقد تكون وقائع متعددة. وشكّ أحد رواة مسلم هل ذِكر نزول الآيات من حديث أبي هريرة رضي الله عنه، أما ابن عباس رضي الله عنهما فصرّح عند الترمذي بنزول الآيتين 17 و18 في تفاخر أبي جهل.
sources:
  - collection: muslim
    reference: '2797'
    search_phrase: لخندقا من نار وهولا وأجنحة
  - collection: bukhari
    reference: '3'
    search_phrase: اقرأ باسم ربك الذي خلق
  - collection: tirmidhi
    reference: '3349'
    search_phrase: ألم أنهك عن هذا
    grade: sahih
  - collection: ibn_hisham
    reference: '1/298'
    search_phrase: بمكة وقبلته إلى الشام
  - collection: ibn_hisham
    reference: '1/299'
    search_phrase: وجعل الكعبة بينه وبين الشام
verses:
  - surah: 96
    ayah: 9
    relation: revealed
    meaning_en: What do you make of the man who tries to stop
  - surah: 96
    ayah: 10
    relation: revealed
    meaning_en: a servant of God at his prayer?
  - surah: 96
    ayah: 17
    relation: revealed
    meaning_en: Let him call his supporters, then;
  - surah: 96
    ayah: 18
    relation: revealed
    meaning_en: We will call the guardians of Hell.
  - surah: 96
    ayah: 19
    relation: revealed
    meaning_en: No, do not obey him. Prostrate yourself, and come close.
