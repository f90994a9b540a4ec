sort_order: 20
category: life_event
era: before_hijra
site: madinah
title_en: Death of his father Abdullah
title_ar: وفاة أبيه عبد الله
hijri_text_en: c. 53 BH
hijri_text_ar: نحو 53 قبل الهجرة
greg_text_en: c. 570 CE
greg_text_ar: نحو 570 م
aliases: [Abdullah ibn Abd al-Muttalib, Umm Ayman, orphan, عبد الله بن عبد المطلب, أم أيمن]
body_en: |
  Ibn Ishaq passes on a story that Abd al-Muttalib had vowed to sacrifice one of his sons if he lived to have ten, and that it was Abdullah who was to die. Quraysh begged him to find another way. Lots were cast between the young man and ten camels, then twenty, then thirty, and only at a hundred did the lot fall on the camels. His father then took him to the chief of Banu Zuhra and married him to that man’s daughter, Amina bint Wahb.

  Amina was expecting their only child when he died. He had gone north to Gaza with a trading caravan of Quraysh. Ibn Sa‘d relates that by the time it reached Yathrib on the way home he was ill, and he told his companions that he would stay behind with Banu Adi ibn al-Najjar, his father’s maternal kin. He lay sick among them for a month.

  The caravan came into Makkah without him. Abd al-Muttalib sent his eldest son, al-Harith, after him, but al-Harith found that his brother had already died and been buried in the house of a man called al-Nabigha. The relatives told him of the illness and how they had nursed him, and he took the news back to a father, brothers and sisters who grieved deeply. Abdullah was twenty-five. In an elegy attributed to her, Amina mourns a man who gave freely and was full of compassion.

  He left little: five camels, a small flock of sheep and an Abyssinian slave named Baraka, known as Umm Ayman. She would look after his son from infancy, and when the boy was grown he set her free. Muhammad ﷺ thus came into the world already fatherless, and the Quran would one day remind him that God had found him an orphan and sheltered him.
body_ar: |
  ينقل ابن إسحاق أن عبد المطلب كان قد نذر إن اكتمل له عشرة بنين أن يذبح أحدهم، فوقع الأمر على عبد الله، وناشدته قريش أن يلتمس مخرجًا. فضُربت القداح بين الفتى وعشر من الإبل، ثم عشرين، ثم ثلاثين، فلم تخرج على الإبل حتى بلغت مئة. ثم مضى به أبوه إلى سيد بني زهرة، فزوّجه ابنته آمنة بنت وهب.

  وكانت آمنة حاملًا بولدهما الوحيد حين أدركه الموت. فقد خرج عبد الله إلى غزة في قافلة تجارية لقريش. ويروي ابن سعد أن القافلة مرّت بيثرب في عودتها وهو مريض، فقال لأصحابه إنه سيتخلف عند بني عدي بن النجار، أخوال أبيه، فأقام عندهم مريضًا شهرًا.

  ووصلت القافلة إلى مكة وليس فيها، فبعث إليه عبد المطلب أكبر ولده الحارث، فوجده قد مات ودُفن في دار رجل يقال له النابغة. وأخبره أخواله بمرضه وبقيامهم عليه، فرجع بالخبر، فحزن عليه أبوه وإخوته وأخواته حزنًا شديدًا. وكان عمره خمسًا وعشرين سنة. وتُنسب إلى آمنة أبيات ترثيه فيها وتصفه بكثرة العطاء والرحمة.

  ولم يترك إلا القليل: خمسة جمال، وقطعة من الغنم، وجارية حبشية اسمها بركة، هي أم أيمن رضي الله عنها، التي حضنت ابنه منذ صغره، فلما كبر أعتقها. وهكذا جاء محمد ﷺ إلى الدنيا وقد فقد أباه، وسيذكّره القرآن يومًا بأن الله آواه في يتمه.
caveat_en: >-
  Most reports place the death before the birth, and Ibn Sa‘d prefers them, though he also records that the child was seven or twenty-eight months old. The journey and the burial in Yathrib come from the historian al-Waqidi, whose reports hadith scholars treat with caution. Ibn Ishaq himself signals doubt about the story of the vow.
caveat_ar: >-
  أكثر الروايات على أنه توفي قبل المولد، وهو ما رجّحه ابن سعد، وإن نقل أيضًا أن ابنه كان ابن سبعة أشهر أو ثمانية وعشرين شهرًا. وخبر الرحلة والدفن بيثرب من رواية الواقدي، وأهل الحديث يتحفظون في رواياته. وقصة النذر ساقها ابن إسحاق نفسه بصيغة الشك.
sources:
  - collection: muslim
    reference: '1771'
    search_phrase: بعد ما توفي أبوه
  - collection: ibn_hisham
    reference: '1/151'
    search_phrase: لينحرن أحدهم لله عند الكعبة
  - collection: ibn_hisham
    reference: '1/154'
    search_phrase: قربوا عبد الله وعشرا من الإبل
  - collection: ibn_hisham
    reference: '1/155'
    search_phrase: فبلغت الإبل مائة
  - collection: ibn_hisham
    reference: '1/156'
    search_phrase: فزوجه ابنته آمنة بنت وهب
  - collection: ibn_hisham
    reference: '1/158'
    search_phrase: أن هلك وأم رسول الله
  - collection: ibn_hisham
    reference: '1/168'
    search_phrase: سلمى بنت عمرو النجارية
  - collection: ibn_sad
    reference: '1/79'
    search_phrase: ودفن في دار النابغة
  - collection: ibn_sad
    reference: '1/80'
    search_phrase: أم أيمن وخمسة أجمال
verses:
  - surah: 93
    ayah: 6
    relation: related
    meaning_en: Did He not find you an orphan, and give you a home?
