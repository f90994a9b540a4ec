sort_order: 70
category: life_event
era: before_hijra
site: abwa
title_en: Death of his mother Amina
title_ar: وفاة أمه آمنة
hijri_text_en: c. 47 BH
hijri_text_ar: نحو 47 قبل الهجرة
greg_text_en: c. 576 CE
greg_text_ar: نحو 576 م
aliases: [Aminah, Amina bint Wahb, Abwa, Umm Ayman, آمنة بنت وهب, أم أيمن]
body_en: |
  When Muhammad ﷺ was six, Amina took him to Yathrib to visit his grandfather’s maternal kin, Banu Adi ibn al-Najjar. They travelled on two camels, with Umm Ayman to look after him, and stayed a month in the house where his father lay buried.

  Ibn Sa‘d relates that the visit stayed with him. Nearly half a century later, when the town had become his home, he recognised the clan’s tower house. He remembered playing there with a girl called Unaysa, and how he and his boy cousins used to scare off a bird that perched on it. “Here my mother lodged with me,” he said of the house, and he recalled becoming a good swimmer in the clan’s well.

  On the way back Amina died at al-Abwa’, between Yathrib and Makkah, and was buried there. Umm Ayman brought the boy home with the same two camels. He had now lost both his parents.

  Long afterwards, as a prophet, he visited her grave. Abu Hurayra relates that he wept, and that those around him wept with him. He told them that he had asked his Lord’s leave to pray for her forgiveness and had not been given it, and had asked leave to visit her grave and been given it. Ibn Sa‘d dates the visit to the journey to al-Hudaybiya, and adds that he tended the grave and explained his tears: “Tenderness for her overcame me, and I wept.”
body_ar: |
  لما بلغ محمد ﷺ ست سنين خرجت به آمنة إلى يثرب ليزور أخوال جده، بني عدي بن النجار. وكانت معهما حاضنته أم أيمن رضي الله عنها، فساروا على بعيرين، وأقاموا شهرًا في الدار التي دُفن فيها أبوه.

  ويروي ابن سعد أن تلك الزيارة بقيت في ذاكرته؛ فبعد قرابة نصف قرن، وقد صارت المدينة داره، نظر إلى حصن القوم فعرفه، وذكر أنه كان يلعب عليه مع صبية اسمها أنيسة، وأنه كان هو وغلمان من أخواله يطيّرون طائرًا يقع عليه. ونظر إلى الدار فقال: «ههنا نزلت بي أمي»، وذكر أنه أحسن العوم في بئرهم.

  وفي طريق العودة توفيت آمنة بالأبواء، بين يثرب ومكة، ودُفنت هناك. فرجعت به أم أيمن على البعيرين اللذين قدموا عليهما، وقد صار يتيم الأبوين.

  وبعد زمن طويل زار النبي ﷺ قبرها. ويروي أبو هريرة رضي الله عنه أنه بكى وأبكى من حوله، وأخبرهم أنه استأذن ربه في أن يستغفر لها فلم يؤذن له، واستأذنه في زيارة قبرها فأذن له. ويجعل ابن سعد هذه الزيارة في مسيره إلى الحديبية، ويزيد أنه أصلح القبر، وقال حين سئل عن بكائه: «أدركتني رحمتها فبكيت».
caveat_en: >-
  The later visit to the grave is soundly reported by Muslim, who names no place. The boy’s age, the site and the memories of Yathrib come from the early biographers. Ibn Sa‘d rejects a report that the grave is in Makkah.
caveat_ar: >-
  زيارة القبر ثابتة في صحيح مسلم دون تعيين الموضع. أما السن والمكان وذكريات يثرب فمن رواية أهل السيرة. وقد خطّأ ابن سعد رواية تجعل قبرها بمكة.
sources:
  - collection: muslim
    reference: '976'
    search_phrase: فبكى وأبكى من حوله
  - collection: ibn_hisham
    reference: '1/168'
    search_phrase: ابن ست سنين بالأبواء
  - collection: ibn_sad
    reference: '1/93'
    search_phrase: فأقامت به عندهم شهرا
  - collection: ibn_sad
    reference: '1/94'
    search_phrase: أدركتني رحمتها فبكيت
