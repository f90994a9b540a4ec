sort_order: 1450
category: life_event
era: conquest
site: mina
title_en: The Day of Sacrifice at Mina
title_ar: يوم النحر بمنى
hijri_text_en: 10 Dhu al-Hijja 10 AH
hijri_text_ar: 10 ذي الحجة 10 هـ
greg_text_en: March 632 CE
greg_text_ar: مارس 632 م
aliases: [Yawm al-Nahr, Eid al-Adha, Jamrat al-Aqaba, Stoning, Farewell Pilgrimage, خطبة يوم النحر, رمي الجمرة, عيد الأضحى, حجة الوداع]
body_en: |
  On the morning of the tenth the Prophet ﷺ rode into Mina by the middle road, to the largest of the three stoning places, Jamrat al-Aqaba. From the floor of the valley he threw seven small pebbles at it, saying “God is greatest” with each. Jabir heard him say from the saddle, “Learn your rites, for I do not know whether I shall make Hajj after this one.” Umm al-Husayn saw Bilal and Usama beside him, one leading his camel and the other holding up a cloak against the sun.

  At the place of sacrifice he slaughtered sixty-three camels with his own hand and left the rest of the hundred to Ali. A piece from each went into one pot, and the two ate the meat and drank the broth. Then his head was shaved, the right side first, and the hair was shared among the people. Pilgrims came to say that they had shaved before sacrificing, or sacrificed before throwing. To every such question that day he answered, “Do it; there is no harm.”

  Abu Bakra remembered his sermon. “Do you know what day this is?” the Prophet ﷺ asked, and was silent so long that they thought he would give it a new name. He asked in the same way about the month and the town. Then he told them that their lives and property were as sacred as that day, in that month, in that town, until they met their Lord. He warned them not to turn back to unbelief after him, striking one another’s necks, and told those present to inform the absent, since someone who is told may understand better than the one who heard.

  The place now lies within the many-storeyed Jamarat Bridge, at the end of Mina nearest Makkah.
body_ar: |
  في صباح اليوم العاشر سلك النبي ﷺ الطريق الوسطى في منى إلى الجمرة الكبرى، جمرة العقبة، فرماها من بطن الوادي بسبع حصيات صغار يكبّر مع كل حصاة. وسمعه جابر رضي الله عنه يقول وهو على راحلته: «لتأخذوا مناسككم، فإني لا أدري لعلي لا أحج بعد حجتي هذه». ورأت أم الحصين معه بلالًا وأسامة، رضي الله عنهم، أحدهما يقود راحلته والآخر يرفع ثوبه يظلّه من الشمس.

  ثم انصرف إلى المنحر فنحر بيده ثلاثًا وستين بدنة، وترك لعلي رضي الله عنه بقية المئة. وأُخذت من كل بدنة قطعة فطُبخت في قدر، فأكلا من لحمها وشربا من مرقها. ثم حُلق رأسه بدءًا بالشق الأيمن، وقُسم شعره بين الناس. وجاءه من يقول إنه حلق قبل أن يذبح، ومن يقول إنه نحر قبل أن يرمي، فما سُئل يومئذ عن شيء قُدّم أو أُخّر إلا قال: «افعل ولا حرج».

  وحفظ أبو بكرة رضي الله عنه خطبته، إذ سألهم: «أتدرون أي يوم هذا؟» وسكت حتى ظنوا أنه سيسميه بغير اسمه، ثم سأل كذلك عن الشهر والبلد. ثم أخبرهم أن دماءهم وأموالهم حرام عليهم كحرمة ذلك اليوم في ذلك الشهر في ذلك البلد إلى أن يلقوا ربهم، وحذّرهم أن يرجعوا بعده كفارًا يضرب بعضهم رقاب بعض، وأمر الشاهد أن يبلّغ الغائب، فرُبّ مبلَّغ أوعى من سامع.

  وتقع الجمرة اليوم ضمن جسر الجمرات ذي الطوابق، في طرف منى مما يلي مكة.
sources:
  - collection: muslim
    reference: '1218'
    search_phrase: فنحر ثلاثا وستين بيده
  - collection: muslim
    reference: '1297'
    search_phrase: لعلي لا أحج بعد حجتي
  - collection: muslim
    reference: '1298'
    search_phrase: رافع ثوبه على رأس
  - collection: muslim
    reference: '1305'
    search_phrase: فقال اقسمه بين الناس
  - collection: bukhari
    reference: '1736'
    search_phrase: افعل ولا حرج
  - collection: bukhari
    reference: '1741'
    search_phrase: فرب مبلغ أوعى من سامع
