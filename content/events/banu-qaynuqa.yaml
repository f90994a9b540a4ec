sort_order: 972
category: battle
era: conquest
site: madinah
title_en: The siege of Banu Qaynuqa‘
title_ar: غزوة بني قينقاع
hijri_text_en: Shawwal 2 AH
hijri_text_ar: شوال 2 هـ
greg_text_en: c. April 624 CE
greg_text_ar: نحو أبريل 624 م
aliases: [Qainuqa, Kaynuka, Abdullah ibn Ubayy, Ubada ibn al-Samit, بنو قينقاع, عبد الله بن أبي, عبادة بن الصامت]
body_en: |
  Banu Qaynuqa‘, a Jewish tribe of Madinah, were goldsmiths and allies of al-Khazraj, and had a pact with the Prophet ﷺ. Ibn Ishaq relates that after Badr he gathered them in their market, warned them of what had befallen Quraysh and called them to Islam. They answered that he had met people who knew nothing of war, and would find them a different matter. According to Ibn Ishaq they were the first of the Jewish tribes to break their agreement with him.

  Ibn Hisham adds a report of how the fighting began. A goldsmith in the market tied the hem of an Arab woman’s garment to her back, so that she was exposed when she stood up. A Muslim killed him, and was killed in turn.

  The tribe withdrew into their fort, and surrendered after a siege of fifteen nights. Two men of Madinah were bound to them by alliance. Ubada ibn al-Samit had renounced the tie when they went to war. Abdullah ibn Ubayy pleaded for them, taking hold of the Prophet’s ﷺ coat of mail and refusing to let go despite his anger: these seven hundred men, he said, had protected him from every enemy. The Prophet ﷺ said, “They are yours.”

  Their lives were spared, but they were ordered out of Madinah, and their property was taken, including many weapons and their goldsmiths’ tools. Ibn Sa‘d says that Ubada oversaw their departure, and that they went to Adhri‘at in Syria.
body_ar: |
  كان بنو قينقاع من يهود المدينة، وكانوا صاغة وحلفاء للخزرج، وبينهم وبين النبي ﷺ عهد. ويروي ابن إسحاق أنه جمعهم في سوقهم بعد بدر، فحذّرهم مثل ما نزل بقريش ودعاهم إلى الإسلام، فأجابوه بأنه لقي قومًا لا علم لهم بالحرب، وأنه إن حاربهم وجدهم على غير ذلك. وعند ابن إسحاق أنهم أول من نقض العهد من قبائل اليهود.

  ويزيد ابن هشام خبرًا في سبب القتال: أن صائغًا في السوق عقد طرف ثوب امرأة من العرب إلى ظهرها، فلما قامت انكشفت، فوثب عليه رجل من المسلمين فقتله، ثم قُتل المسلم.

  وتحصّن القوم في حصنهم، ثم استسلموا بعد حصار دام خمس عشرة ليلة. وكان لهم حلف مع رجلين من أهل المدينة: فأما عبادة بن الصامت رضي الله عنه فتبرأ من حلفهم حين حاربوا، وأما عبد الله بن أُبيّ فشفع فيهم، وأمسك بدرع النبي ﷺ وأبى أن يرسله على ما رأى من غضبه، وقال إنهم سبعمئة رجل منعوه من كل عدو. فقال النبي ﷺ: «هم لك».

  فحُقنت دماؤهم، وأُمروا بالجلاء عن المدينة، وأُخذت أموالهم، وفيها سلاح كثير وآلة الصياغة. ويذكر ابن سعد أن عبادة تولّى إخراجهم، وأنهم لحقوا بأذرعات من أرض الشام.
caveat_en: >-
  Muslim records the expulsion without its story; the details and the date come from the early biographers. The report of the woman in the market has an incomplete chain of narrators. The report of the warning, which also links the two verses to this event, is graded weak in Abu Dawud’s collection.
caveat_ar: >-
  روى مسلم خبر الإجلاء دون قصته، والتفاصيل والتاريخ من كتب السيرة. وخبر المرأة في السوق إسناده غير متصل. وخبر التحذير، وفيه ربط الآيتين بهذه الحادثة، رواه أبو داود بإسناد ضُعِّف.
sources:
  - collection: muslim
    reference: '1766'
    search_phrase: يهود المدينة كلهم بني قينقاع
  - collection: abudawud
    reference: '3001'
    search_phrase: جمع اليهود في سوق بني قينقاع
    grade: daif
  - collection: ibn_hisham
    reference: '2/47'
    search_phrase: كانوا أول يهود نقضوا
  - collection: ibn_hisham
    reference: '2/48'
    search_phrase: فعمد الصائغ إلى طرف ثوبها
  - collection: ibn_hisham
    reference: '2/49'
    search_phrase: محاصرته إياهم خمس عشرة ليلة
  - collection: ibn_sad
    reference: '2/21'
    search_phrase: وكانوا صاغة فوادعوا النبي
  - collection: ibn_sad
    reference: '2/22'
    search_phrase: عبادة بن الصامت فلحقوا بأذرعات
verses:
  - surah: 3
    ayah: 12
    relation: revealed
    meaning_en: Tell those who disbelieve, “You are going to be defeated and herded to Hell, and it is a wretched place to lie.”
  - surah: 3
    ayah: 13
    relation: revealed
    meaning_en: You have already had a sign in two forces that met, one fighting in God’s cause and the other disbelieving. With their own eyes they saw them as double their number. God backs whom He wishes with His help. There is a lesson in that for people who can see.
