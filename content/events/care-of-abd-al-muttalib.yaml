sort_order: 80
category: life_event
era: before_hijra
site: kaaba
title_en: In the care of Abd al-Muttalib
title_ar: في كفالة جده عبد المطلب
hijri_text_en: c. 47–45 BH
hijri_text_ar: نحو 47–45 قبل الهجرة
greg_text_en: c. 576–578 CE
greg_text_ar: نحو 576–578 م
aliases: [Abdul Muttalib, grandfather, كفالة الجد]
body_en: |
  For the next two years the orphan was in the care of his grandfather, the chief of Quraysh. Abd al-Muttalib held the offices of feeding and watering the pilgrims, and had won an honour that none of his forefathers had reached. It was he who dug out the well of Zamzam, after a voice came to him four times as he slept in the Hijr and at last told him where it lay.

  Ibn Sa‘d relates that he showed the child a tenderness that he had never shown his own sons. The boy could go in to him when he was alone or asleep, and the old man would not begin a meal without saying, “Bring me my son.” Having once found him out with other boys, he told Umm Ayman never to let him out of her sight.

  A couch used to be spread for Abd al-Muttalib in the shade of the Kaaba. His sons sat around it until he came out, and such was their awe of him that none would sit on it. Muhammad ﷺ, by now a sturdy child, would walk up and take his seat there, and his uncles would reach out to move him back. “Leave my son alone,” Abd al-Muttalib would say. “By God, he has a great future.” Then, Ibn Ishaq says, he would seat the boy beside him and stroke his back, pleased with whatever he saw him do.
body_ar: |
  قضى اليتيم السنتين التاليتين في كفالة جده سيد قريش. وكان عبد المطلب يلي إطعام الحجاج وسقايتهم، وقد بلغ في قومه شرفًا لم يبلغه أحد من آبائه. وهو الذي حفر بئر زمزم، بعد أن أتاه آتٍ أربع مرات وهو نائم في الحِجر، فدلّه في آخرها على موضعها.

  ويروي ابن سعد أنه رقّ لحفيده رقة لم يرقّها لأحد من ولده؛ فكان الصبي يدخل عليه إذا خلا وإذا نام، وكان الشيخ لا يأكل طعامًا حتى يقول: «عليّ بابني». ووجده مرة مع بعض الغلمان، فأوصى أم أيمن رضي الله عنها ألا تغفل عنه.

  وكان يُبسط لعبد المطلب فراش في ظل الكعبة، فيجلس بنوه حوله حتى يخرج إليهم، لا يجلس عليه أحد منهم إجلالًا له. فيأتي محمد ﷺ، وهو غلام قد اشتدّ عوده، فيجلس عليه، فيأخذه أعمامه ليؤخروه، فيقول عبد المطلب: «دعوا ابني، فوالله إن له لشأنًا». ويذكر ابن إسحاق أنه كان يُجلسه بعد ذلك إلى جانبه، ويمسح ظهره بيده، ويسرّه كل ما يراه يصنع.
caveat_en: >-
  The scenes of the boy with his grandfather come from the early biographers, without a full chain of narrators.
caveat_ar: >-
  أخباره مع جده من رواية أهل السيرة، وليس لها إسناد متصل.
sources:
  - collection: ibn_hisham
    reference: '1/168'
    search_phrase: فراش في ظل الكعبة
  - collection: ibn_hisham
    reference: '1/142'
    search_phrase: السقاية والرفادة بعد عمه المطلب
  - collection: ibn_hisham
    reference: '1/143'
    search_phrase: فجاءني فقال احفر زمزم
  - collection: ibn_hisham
    reference: '1/147'
    search_phrase: أقام سقاية زمزم للحجاج
  - collection: ibn_hisham
    reference: '1/169'
    search_phrase: ثماني سنين هلك عبد المطلب
  - collection: ibn_sad
    reference: '1/95'
    search_phrase: رقة لم يرقها على ولده
