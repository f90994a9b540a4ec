sort_order: 560
category: life_event
era: early_call
site: mina
title_en: The splitting of the moon
title_ar: انشقاق القمر
hijri_text_en: c. 5 BH
hijri_text_ar: نحو 5 قبل الهجرة
greg_text_en: c. 617 CE
greg_text_ar: نحو 617 م
aliases: [Shaqq al-Qamar, Surah al-Qamar, Moon split, سورة القمر]
body_en: |
  The people of Makkah asked the Prophet ﷺ to show them a sign. Anas ibn Malik relates that he showed them the moon in two halves, so far apart that they saw Mount Hira between them.

  Ibn Mas‘ud spoke as an eyewitness. They were with the Prophet ﷺ at Mina, he said, when the moon parted in two, one piece behind the mountain and the other on the near side of it. The Prophet ﷺ said to those around him, “Bear witness.”

  The sight did not persuade those who had asked for it. Jubayr ibn Mut‘im recalled them saying that Muhammad ﷺ had cast a spell on them, though some of their own number objected that even if he had bewitched them, he could not bewitch everybody. According to Anas, the opening verses of Surah al-Qamar, “The Moon”, were revealed about this. They describe people who see a sign, turn away and call it sorcery.
body_ar: |
  سأل أهل مكة النبي ﷺ أن يريهم آية، فيروي أنس بن مالك رضي الله عنه أنه أراهم القمر شقّتين، حتى رأوا جبل حراء بينهما.

  وحدّث ابن مسعود رضي الله عنه بما شهده بنفسه، فذكر أنهم كانوا مع النبي ﷺ بمنى إذ انفلق القمر فلقتين، فلقة وراء الجبل وفلقة دونه، فقال ﷺ لمن حوله: «اشهدوا».

  ولم يقنع ذلك من طلبوه. فقد ذكر جبير بن مطعم رضي الله عنه أنهم قالوا إن محمدًا ﷺ سحرهم، فقال بعضهم: «لئن كان سحرنا، ما يستطيع أن يسحر الناس كلهم». وفي حديث أنس أن مطلع سورة القمر نزل في ذلك، وفيه وصف قوم يرون الآية فيعرضون عنها ويسمّونها سحرًا.
caveat_en: >-
  The hadiths give no date, so the year is an estimate. Some versions say Mina and others simply Makkah.
caveat_ar: >-
  لا تذكر الأحاديث تاريخًا، فالسنة تقديرية. وفي بعض الروايات أنه كان بمنى، وفي بعضها بمكة دون تعيين.
sources:
  - collection: bukhari
    reference: '3868'
    search_phrase: حتى رأوا حراء بينهما
  - collection: bukhari
    reference: '3869'
    search_phrase: انشق القمر ونحن مع النبي
  - collection: muslim
    reference: '2800'
    search_phrase: فلقة وراء الجبل وفلقة دونه
  - collection: tirmidhi
    reference: '3286'
    search_phrase: سأل أهل مكة النبي
    grade: sahih
  - collection: tirmidhi
    reference: '3289'
    search_phrase: أن يسحر الناس كلهم
    grade: sahih
verses:
  - surah: 54
    ayah: 1
    relation: revealed
    meaning_en: The Hour has come close, and the moon has split.
  - surah: 54
    ayah: 2
    relation: revealed
    meaning_en: Yet if they see a sign, they turn away and say, “The same sorcery again.”
