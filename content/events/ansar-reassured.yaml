sort_order: 1245
category: conquest
era: conquest
site: safa
title_en: The Helpers are reassured at al-Safa
title_ar: طمأنة الأنصار عند الصفا
hijri_text_en: Ramadan 8 AH
hijri_text_ar: رمضان 8 هـ
greg_text_en: January 630 CE
greg_text_ar: يناير 630 م
aliases: [Ansar, My life is with you, المحيا محياكم, الأنصار]
body_en: |
  After his tawaf on the day of the Conquest, the Prophet ﷺ climbed al-Safa until he could see the Kaaba, raised his hands, and stood praising God and praying. The Helpers gathered around the foot of the hill. They had sheltered him for eight years, and now they had watched him come home and spare his own people. They began to say to one another that the man had been overtaken by longing for his town and tenderness for his clan. Would he stay?

  Abu Hurayra, who was there, said that revelation came to him. They always knew when it did, and no one would lift his eyes to him until it had passed. Then he called to the Helpers and repeated their words to them. They admitted that they had said so.

  “No,” he said. “I am God’s servant and His Messenger. I emigrated to God and to you. My life is with you, and my death is with you.”

  They came to him weeping, and swore that they had spoken only because they could not bear to lose him. He told them that God and His Messenger believed them and excused them. He did go back with them to Madinah, and lived there until he died. The rock of al-Safa can still be seen inside the Sacred Mosque, where the walk to al-Marwa begins.
body_ar: |
  لما فرغ النبي ﷺ من طوافه يوم الفتح علا الصفا حتى رأى الكعبة، ورفع يديه يحمد الله ويدعو، والأنصار محيطون بالصفا. وكانوا قد آووه ثماني سنين، وها هم يرونه يعود إلى بلده ويؤمّن قومه، فجعل بعضهم يقول لبعض إن الرجل أدركته رغبة في قريته ورأفة بعشيرته، وتساءلوا: أتراه يقيم بها؟

  قال أبو هريرة رضي الله عنه، وكان حاضرًا، إن الوحي نزل عليه، وكان إذا نزل لم يخفَ عليهم، فلا يرفع أحد بصره إليه حتى ينقضي. ثم نادى الأنصار وأعاد عليهم مقالتهم، فأقرّوا بها.

  فقال: «كلا، إني عبد الله ورسوله، هاجرت إلى الله وإليكم، والمحيا محياكم والممات مماتكم».

  فأقبلوا إليه يبكون، ويحلفون أنهم ما قالوا ذلك إلا حرصًا عليه وخوفًا من فراقه، فأخبرهم أن الله ورسوله يصدّقانهم ويعذرانهم. وقد رجع معهم إلى المدينة وأقام بها حتى توفي. وما زال صخر الصفا ظاهرًا داخل المسجد الحرام حيث يبدأ السعي إلى المروة.
caveat_en: >-
  One of Muslim’s versions tells this exchange before the tawaf; another, like Ibn Hisham’s, sets it at al-Safa.
caveat_ar: >-
  تذكر إحدى روايات مسلم هذا الحوار قبل الطواف، وتجعله رواية أخرى عنده، ومثلها رواية ابن هشام، عند الصفا.
sources:
  - collection: muslim
    reference: '1780'
    search_phrase: والمحيا محياكم والممات مماتكم
  - collection: ibn_hisham
    reference: '2/416'
    search_phrase: قام على الصفا يدعو
