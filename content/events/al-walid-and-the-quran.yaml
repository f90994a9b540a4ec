sort_order: 350
category: revelation
era: early_call
site: makkah
location_certainty: unknown
title_en: Al-Walid ibn al-Mughira judges the Quran
title_ar: قول الوليد بن المغيرة في القرآن
hijri_text_en: c. 9 BH
hijri_text_ar: نحو 9 قبل الهجرة
greg_text_en: c. 614 CE
greg_text_ar: نحو 614 م
aliases: [Waleed ibn Mughirah, sorcerer, magic, poet, إن لقوله لحلاوة, سحر يؤثر]
body_en: |
  The pilgrimage season was near, and the tribes on their way to Makkah had already heard of the Prophet ﷺ. Ibn Ishaq relates that al-Walid ibn al-Mughira, an elder of Quraysh, told a gathering that they must settle on one thing to say about him, or they would contradict each other. He asked for their suggestions.

  They proposed calling him a soothsayer. Al-Walid said that he had seen soothsayers, and this was not their murmuring or their rhymes. A madman, then? He had seen madness too, and there was none of its choking or twitching here. A poet? He knew poetry in all its metres, and this was not poetry. A sorcerer? There was no blowing on knots. “By God, there is a sweetness in his words,” he admitted, and he likened them to a well-rooted palm with fruit on its branches. Any of these charges would be seen to be false. Still, the nearest was sorcery, since his message came between a man and his father, his brother, his wife and his clan.

  They agreed on that, and sat along the roads warning every pilgrim who passed. A passage of Surah al-Muddaththir was revealed about al-Walid, portraying a man rich in wealth and sons who thinks, frowns and then turns his back on what he has recognised. The plan had an effect that its authors had not intended: the pilgrims carried the news home, and the Prophet ﷺ was spoken of throughout Arabia.
body_ar: |
  اقترب موسم الحج، وكانت القبائل القادمة إلى مكة قد سمعت بأمر النبي ﷺ. ويروي ابن إسحاق أن الوليد بن المغيرة، وهو من شيوخ قريش، قال لنفر اجتمعوا إليه إن عليهم أن يتفقوا فيه على قول واحد، لئلا يكذّب بعضهم بعضًا، وطلب أن يسمع ما عندهم.

  قالوا: نقول كاهن. فقال إنه رأى الكهان، وليس هذا بزمزمتهم ولا سجعهم. قالوا: فمجنون. فقال إنه عرف الجنون، وليس به شيء من خنقه واضطرابه. قالوا: فشاعر. فقال إنه يعرف الشعر بأوزانه كلها، وما هذا بشعر. قالوا: فساحر. فقال إنه ليس بنفث السحرة ولا عُقَدهم. ثم أقرّ قائلًا: «والله إن لقوله لحلاوة»، وشبّهه بنخلة ثابتة الأصل مثمرة الفرع، وقال إنهم لن يقولوا شيئًا من ذلك إلا عُرف بطلانه. ومع هذا رأى أن أقرب القول أنه ساحر، لأن ما جاء به يفرّق بين المرء وأبيه وأخيه وزوجته وعشيرته.

  فتفرقوا على ذلك، وجلسوا على الطرق يحذّرون منه كل من مرّ بهم من الحجاج. ونزلت في الوليد آيات من سورة المدثر، تصوّر رجلًا كثير المال والبنين يفكر ويعبس ثم يُعرض عما عرف. وجاء تدبيرهم بعكس ما أرادوا؛ فقد رجع الحجاج بالخبر، فانتشر ذكر النبي ﷺ في بلاد العرب كلها.
caveat_en: >-
  Ibn Hisham’s text gives this account without a chain of narrators. The year is an estimate.
caveat_ar: >-
  ورد هذا الخبر في سيرة ابن هشام بلا إسناد. والسنة تقديرية.
sources:
  - collection: ibn_hisham
    reference: '1/270'
    search_phrase: والله إن لقوله لحلاوة
  - collection: ibn_hisham
    reference: '1/271'
    search_phrase: فجعلوا يجلسون بسبل الناس
  - collection: ibn_hisham
    reference: '1/272'
    search_phrase: فانتشر ذكره في بلاد العرب كلها
verses:
  - surah: 74
    ayah: 21
    relation: revealed
    meaning_en: Then he looked,
  - surah: 74
    ayah: 22
    relation: revealed
    meaning_en: then he frowned and his face darkened,
  - surah: 74
    ayah: 23
    relation: revealed
    meaning_en: then he turned his back, full of pride,
  - surah: 74
    ayah: 24
    relation: revealed
    meaning_en: and said, “This is only sorcery, handed down from others.
  - surah: 74
    ayah: 25
    relation: revealed
    meaning_en: This is only the speech of a human being.”
