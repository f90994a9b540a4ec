sort_order: 900
category: other
era: conquest
site: madinah
title_en: The charter of Madinah
title_ar: صحيفة المدينة
hijri_text_en: c. 1 AH
hijri_text_ar: نحو 1 هـ
greg_text_en: c. 623 CE
greg_text_ar: نحو 623 م
aliases: [Constitution of Medina, Sahifa, covenant, وثيقة المدينة, دستور المدينة]
body_en: |
  Madinah was home to the Arab clans of al-Aws and al-Khazraj, to several Jewish groups, and now to the Emigrants as well. Ibn Ishaq preserves a document in which the Prophet ﷺ set out how they were to live together.

  It begins by declaring the believers of Quraysh and Yathrib, and those who join them, a single community. Each clan is to go on paying its own blood money and ransoming its own captives, and the Emigrants count as one such group. No believer is to be left alone under a crushing debt. All are to stand against anyone among them who spreads injustice, even if he is the son of one of them. Protection granted by the humblest believer binds the rest, and no believer may shelter a criminal.

  The Jews keep their religion and their property. The Jews of Banu Awf are called a community alongside the believers: “The Jews have their religion and the Muslims have theirs.” The same terms are then extended to the Jews of other clans by name. Each side bears its own expenses, each owes the other honest advice, and both must help against anyone who attacks Yathrib. None may give protection to Quraysh or their supporters.

  The heart of Yathrib is made a sanctuary for all the parties. Whoever goes out is safe and whoever stays is safe, unless he does wrong, and any dispute that threatens the peace is to be referred to God and to Muhammad ﷺ.
body_ar: |
  كانت المدينة موطن بطون الأوس والخزرج وجماعات من اليهود، ثم انضم إليهم المهاجرون. وقد حفظ ابن إسحاق كتابًا بيّن فيه النبي ﷺ كيف يعيش هؤلاء معًا.

  يبدأ الكتاب بأن المؤمنين من قريش ويثرب ومن لحق بهم أمة واحدة. ويبقى كل بطن على ما كان عليه من دفع دياته وفداء أسراه، والمهاجرون في ذلك جماعة كسائر البطون. ولا يترك المؤمنون من أثقله الدَّين منهم بلا عون، وأيديهم جميعًا على من بغى بينهم ولو كان ولد أحدهم. وإذا أجار أدناهم أحدًا لزمهم جواره، وليس لمؤمن أن يؤوي جانيًا.

  ويُقرّ الكتاب اليهود على دينهم وأموالهم، ويجعل يهود بني عوف أمة مع المؤمنين: «لليهود دينهم وللمسلمين دينهم»، ثم يمنح مثل ذلك يهودَ بطون أخرى يسمّيها. وعلى كل فريق نفقته، وبينهم النصيحة، والنصر على من هاجم يثرب، ولا تُجار قريش ولا من نصرها.

  وجوف يثرب حرم لأهل الصحيفة جميعًا، من خرج فهو آمن ومن أقام فهو آمن إلا من ظلم. وكل خلاف يُخشى فساده فمردّه إلى الله وإلى محمد ﷺ.
caveat_en: >-
  Ibn Ishaq gives the text without a chain of narrators. A hadith in Muslim confirms that the Prophet ﷺ wrote down each clan’s duty to pay blood money. Some historians think that the text combines documents written at different times.
caveat_ar: >-
  أورد ابن إسحاق النص بلا إسناد، وفي صحيح مسلم أن النبي ﷺ كتب على كل بطن دياته. ويرى بعض المؤرخين أن النص يجمع وثائق كُتبت في أوقات مختلفة.
sources:
  - collection: ibn_hisham
    reference: '1/501'
    search_phrase: إنهم أمة واحدة من دون الناس
  - collection: ibn_hisham
    reference: '1/502'
    search_phrase: ولو كان ولد أحدهم
  - collection: ibn_hisham
    reference: '1/503'
    search_phrase: لليهود دينهم وللمسلمين دينهم
  - collection: ibn_hisham
    reference: '1/504'
    search_phrase: النصر على من دهم يثرب
  - collection: muslim
    reference: '1507'
    search_phrase: علي كل بطن عقوله
