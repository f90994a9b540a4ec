sort_order: 680
category: life_event
era: early_call
site: makkah
location_certainty: unknown
title_en: Marriage to Sawda
title_ar: الزواج من سودة
hijri_text_en: c. 3 BH
hijri_text_ar: نحو 3 قبل الهجرة
greg_text_en: c. 620 CE
greg_text_ar: نحو 620 م
aliases: [Sawdah bint Zamah, Sauda, Saudah, Mothers of the Believers, سودة بنت زمعة, أمهات المؤمنين]
body_en: |
  Sawda bint Zam‘a, of the Quraysh clan of Amir ibn Lu’ayy, was an early believer who had known exile for her faith. She had gone to Abyssinia with her husband, al-Sakran ibn Amr, and come back with him to Makkah, where he died. After Khadija’s death the Prophet ﷺ married her. Ibn Hisham gives her bridal gift as four hundred dirhams.

  Much of what is known of her comes from Aisha, who said that there was no woman whom she would rather have been than Sawda, and remembered a sharpness in her nature. When Sawda grew old she gave her own day with the Prophet ﷺ to Aisha, wishing to please him.

  She appears again at his pilgrimage. Being heavy and slow on her feet, she asked to leave Muzdalifa in the night, ahead of the crush, and he allowed it. Aisha stayed until morning, and afterwards wished that she had asked the same.
body_ar: |
  كانت سودة بنت زمعة رضي الله عنها، وهي قرشية من بني عامر بن لؤي، من أوائل المؤمنات، وقد ذاقت الغربة في سبيل دينها. هاجرت إلى الحبشة مع زوجها السكران بن عمرو رضي الله عنه، ثم رجعت معه إلى مكة فمات بها. وتزوجها النبي ﷺ بعد وفاة خديجة رضي الله عنها، ويذكر ابن هشام أنه أصدقها أربعمئة درهم.

  وكثير مما يُعرف عنها مرويّ عن عائشة رضي الله عنها، فقد قالت إنها ما رأت امرأة أحب إليها أن تكون مثلها من سودة، وذكرت أن فيها حدّة. ولما كبرت سودة وهبت يومها من النبي ﷺ لعائشة، تبتغي بذلك رضاه.

  ويرد ذكرها في حجته ﷺ، إذ كانت ثقيلة بطيئة، فاستأذنته أن تدفع من مزدلفة ليلًا قبل زحام الناس، فأذن لها. وأقامت عائشة حتى أصبحت، ثم تمنّت لو أنها استأذنت مثلها.
caveat_en: >-
  The date is approximate. Reports differ on whether Sawda’s marriage contract or Aisha’s came first: in Muslim, Aisha calls her the first woman he married after herself. Sawda was the first of the two to live in his house.
caveat_ar: >-
  التاريخ تقريبي. وتختلف الروايات في أي العقدين كان أسبق: عقد سودة أم عقد عائشة، وفي صحيح مسلم عن عائشة أنها «أول امرأة تزوجها بعدي». وكانت سودة أسبقهما إلى بيته.
sources:
  - collection: ibn_hisham
    reference: '1/329'
    search_phrase: معه امرأته سودة بنت زمعة
  - collection: ibn_hisham
    reference: '1/368'
    search_phrase: مات بمكة قبل هجرة
  - collection: ibn_hisham
    reference: '2/644'
    search_phrase: وكانت قبله عند السكران
  - collection: muslim
    reference: '1463'
    search_phrase: أن أكون في مسلاخها
  - collection: muslim
    reference: '2436'
    search_phrase: على خديجة حتى ماتت
  - collection: bukhari
    reference: '2593'
    search_phrase: وهبت يومها وليلتها لعائشة
  - collection: bukhari
    reference: '1680'
    search_phrase: وكانت ثقيلة ثبطة
  - collection: bukhari
    reference: '1681'
    search_phrase: أن تدفع قبل حطمة الناس
  - collection: ibn_hisham
    reference: '1/369'
    search_phrase: على امرأته سودة بنت زمعة
