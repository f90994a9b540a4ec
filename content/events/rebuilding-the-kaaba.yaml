sort_order: 190
category: life_event
era: before_hijra
site: kaaba
title_en: Rebuilding the Kaaba
title_ar: بناء الكعبة ووضع الحجر الأسود
hijri_text_en: c. 18 BH
hijri_text_ar: نحو 18 قبل الهجرة
greg_text_en: c. 605 CE
greg_text_ar: نحو 605 م
aliases: [Black Stone, Hajar al-Aswad, al-Amin, arbitration, الحجر الأسود, الأمين, تجديد الكعبة]
body_en: |
  When Muhammad ﷺ was thirty-five, the Kaaba was a roofless enclosure of unmortared stone, a little taller than a man. Floods had cracked it and thieves had taken its treasure. Quraysh resolved to rebuild it, with timber from a Byzantine ship wrecked on the coast, and agreed to spend on it nothing gained by prostitution, usury or wrongdoing. Yet no one dared begin the demolition until al-Walid ibn al-Mughira took up a pick, and was seen next morning to be unharmed.

  The clans divided the walls among them. Muhammad ﷺ carried stones with his uncle al-Abbas, who suggested that he put his waist-wrap on his shoulder as a pad. When he did, he fell to the ground, his eyes fixed on the sky; then he called for the wrap and tied it on again.

  Once the walls reached the place of the Black Stone, every clan claimed the honour of lifting it in. Banu Abd al-Dar and Banu Adi dipped their hands in a bowl of blood and swore to fight to the death. After four or five nights, Ibn Ishaq relates, the oldest man of Quraysh, Abu Umayya ibn al-Mughira, proposed that the next person through the gate should judge. It was Muhammad ﷺ. “This is al-Amin, the trustworthy,” they said. “We are content.” He asked for a cloth, laid the Stone on it and had each clan hold an edge. They raised it together, and he set it in place with his own hand.

  The money did not stretch to the whole of the old building. He later told Aisha that this was why part of the House was left outside the walls, and that Quraysh had raised the door so as to admit only whom they pleased. Both can be seen today: the door is well above the ground, and the part left out lies within the low curved wall of the Hijr.
body_ar: |
  لما بلغ محمد ﷺ الخامسة والثلاثين كانت الكعبة حجارة مرصوفة بلا طين ولا سقف، تزيد قليلًا على قامة الرجل، وقد صدّعتها السيول وسُرق كنزها. فعزمت قريش على تجديدها، وأعدّت لها خشب سفينة رومية تحطمت على الساحل، وتواصت ألا تُدخل في بنائها مهر بغيّ ولا ربًا ولا مظلمة أحد. غير أنهم هابوا هدمها، حتى أخذ الوليد بن المغيرة المعول فبدأ، ورأوه من الغد سالمًا.

  واقتسمت البطون جوانب البيت. وكان محمد ﷺ ينقل الحجارة مع عمه العباس رضي الله عنه، فأشار عليه أن يجعل إزاره على عاتقه ليقيه الحجارة، فلما فعل خرّ إلى الأرض وشخصت عيناه إلى السماء، ثم طلب إزاره فشدّه عليه.

  ولما بلغ البناء موضع الحجر الأسود أرادت كل قبيلة أن تنفرد بشرف رفعه، وغمس بنو عبد الدار وبنو عدي أيديهم في جفنة دم وتعاقدوا على الموت. ويروي ابن إسحاق أنهم مكثوا على ذلك أربع ليال أو خمسًا، ثم اقترح أبو أمية بن المغيرة، وهو أسنّ قريش، أن يحكّموا أول داخل من الباب. فكان الداخل محمدًا ﷺ، فقالوا: «هذا الأمين، رضينا». فدعا بثوب ووضع الحجر فيه، وأمر كل قبيلة أن تأخذ بناحية منه، فرفعوه جميعًا، ثم وضعه هو بيده في مكانه.

  وقصرت النفقة عن استيعاب البناء القديم كله. وقد أخبر النبي ﷺ عائشة رضي الله عنها فيما بعد أن ذلك سبب بقاء جزء من البيت خارج جدرانه، وأن قريشًا رفعت الباب لتُدخل من شاءت وتمنع من شاءت. والأمران ظاهران اليوم: فالباب مرتفع عن الأرض، والجزء المتروك داخل جدار الحِجر القصير المقوّس.
caveat_en: >-
  Al-Bukhari and Muslim record the carrying of the stones and the shortage of money. The judgement over the Black Stone and the age of thirty-five come from the early biographers; some reports make him younger.
caveat_ar: >-
  نقل الحجارة وقصور النفقة ثابتان عند البخاري ومسلم. أما التحكيم في الحجر الأسود وتحديد سنّه بخمس وثلاثين فمن رواية أهل السيرة، وفي بعض الروايات أنه كان أصغر من ذلك.
sources:
  - collection: bukhari
    reference: '3829'
    search_phrase: اجعل إزارك على رقبتك
  - collection: muslim
    reference: '340'
    search_phrase: وطمحت عيناه إلى السماء
  - collection: muslim
    reference: '1333'
    search_phrase: إن قومك قصرت بهم النفقة
  - collection: bukhari
    reference: '1584'
    search_phrase: إن قومك قصرت بهم النفقة
  - collection: bukhari
    reference: '1586'
    search_phrase: فأدخلت فيه ما أخرج منه
  - collection: ibn_hisham
    reference: '1/192'
    search_phrase: اجتمعت قريش لبنيان الكعبة
  - collection: ibn_hisham
    reference: '1/193'
    search_phrase: رضما فوق القامة
  - collection: ibn_hisham
    reference: '1/194'
    search_phrase: من كسبكم إلا طيبا
  - collection: ibn_hisham
    reference: '1/195'
    search_phrase: أنا أبدؤكم في هدمها
  - collection: ibn_hisham
    reference: '1/196'
    search_phrase: جفنة مملوءة دما
  - collection: ibn_hisham
    reference: '1/197'
    search_phrase: هذا الأمين رضينا
  - collection: ibn_sad
    reference: '1/116'
    search_phrase: فانصدع فخافوا أن ينهدم
