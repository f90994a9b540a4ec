sort_order: 670
category: life_event
era: early_call
site: jinn-mosque
title_en: The night of the jinn
title_ar: ليلة الجن
hijri_text_en: c. 3 BH
hijri_text_ar: نحو 3 قبل الهجرة
greg_text_en: c. 620 CE
greg_text_ar: نحو 620 م
aliases: [Laylat al-Jinn, Djinn, Masjid al-Haras, Ibn Masud, مسجد الحرس, الحجون]
body_en: |
  One night the Companions found that the Prophet ﷺ was no longer among them. They searched the valleys and the ravines, and began to say that he had been spirited away or murdered in secret. Ibn Mas‘ud, who tells the story in Muslim’s collection, remembered it as the worst night that any people ever spent.

  At daybreak they saw him coming from the direction of Hira, and told him what they had been through. “A caller from the jinn came to me,” he said, “so I went with him and recited the Quran to them.” He then took his Companions to the place and showed them the tracks of his listeners and the traces of their fires.

  The people of Makkah came to link that night with a spot in the upper part of the city. Al-Azraqi, the city’s historian in the third century after the Hijra, knew a mosque there. It was said to mark a line that the Prophet ﷺ drew on the ground for Ibn Mas‘ud, and the place where the jinn pledged their allegiance. Makkans called it the Mosque of the Guard, because the chief of the watch halted there on his round until his men had gathered. The Mosque of the Jinn, now a modern building, stands a short walk from al-Mu‘alla cemetery.
body_ar: |
  فقد الصحابة النبي ﷺ ذات ليلة، فالتمسوه في الأودية والشعاب، حتى قالوا إنه اختُطف أو قُتل غيلة. يقول ابن مسعود رضي الله عنه، وهو راوي الخبر في صحيح مسلم: «فبتنا بشرّ ليلة بات بها قوم».

  فلما أصبحوا رأوه مقبلًا من جهة حراء، فأخبروه بما لقوا في ليلتهم، فقال: «أتاني داعي الجن، فذهبت معه، فقرأت عليهم القرآن». ثم انطلق بأصحابه إلى الموضع، فأراهم آثارهم وآثار نيرانهم.

  وقد ربط أهل مكة تلك الليلة بموضع في أعلاها. فالأزرقي، مؤرخ مكة في القرن الثالث الهجري، يذكر هناك مسجدًا يقال إنه موضع خطٍّ خطّه النبي ﷺ لابن مسعود، وإن الجن بايعوه فيه. وكان المكيون يسمونه مسجد الحرس، لأن صاحب الحرس كان يقف عنده في طوافه بالبلد حتى يجتمع إليه رجاله. ومسجد الجن اليوم بناء حديث على مقربة من مقبرة المعلاة.
caveat_en: >-
  The night is undated. Muslim’s hadith names no site, and in it Ibn Mas‘ud says that no Companion was present. The mosque’s link to the event, and the line drawn for Ibn Mas‘ud, are a tradition that al-Azraqi introduces with “it is said”.
caveat_ar: >-
  لا يُعرف تاريخ هذه الليلة. وحديث مسلم لا يعيّن موضعًا، وفيه ينفي ابن مسعود أن يكون أحد من الصحابة شهدها. أما صلة المسجد بها وخبر الخط فقد أوردهما الأزرقي بصيغة «يقال».
sources:
  - collection: muslim
    reference: '450'
    search_phrase: أتاني داعي الجن فذهبت معه
  - collection: azraqi
    reference: '2/200'
    search_phrase: يسميه أهل مكة مسجد الحرس
  - collection: azraqi
    reference: '2/201'
    search_phrase: يقال إن الجن بايعوا
