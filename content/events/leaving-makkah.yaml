sort_order: 1480
category: life_event
era: conquest
site: abtah
title_en: The last night in Makkah
title_ar: نزول المحصّب وطواف الوداع
hijri_text_en: Eve of 14 Dhu al-Hijja 10 AH
hijri_text_ar: ليلة 14 ذي الحجة 10 هـ
greg_text_en: March 632 CE
greg_text_ar: مارس 632 م
aliases: [Farewell tawaf, Tawaf al-Wada, Muhassab, Khayf Bani Kinana, Farewell Pilgrimage, خيف بني كنانة, حجة الوداع]
body_en: |
  While still at Mina the Prophet ﷺ had said, “Tomorrow we shall camp at Khayf Bani Kinana, where they swore together to unbelief.” He meant al-Muhassab, the stretch of valley above al-Hajun on the way to Mina. It was there that Quraysh and Kinana had once bound themselves neither to marry nor to trade with his clan until he was handed over. Aisha gave a practical reason for the halt: it made his departure easier.

  Anas said that the Prophet ﷺ prayed the noon, afternoon, sunset and night prayers, slept a little at al-Muhassab, and then rode to the Kaaba and circled it. People had been dispersing in every direction, and he told them that no one should leave until his last act had been at the House. When he heard that his wife Safiyya had begun her period, he asked whether she would be holding them back. On learning that she had already made the tawaf of the Day of Sacrifice, he said that she would not.

  Towards dawn the order to move was given. He left by the lower pass and took the road to Madinah, and he never saw Makkah again. Al-Muhassab, also called al-Abtah, is now built over, in and around the district of al-Ma‘abda.
body_ar: |
  قال النبي ﷺ وهو بمنى: «نحن نازلون غدًا بخيف بني كنانة حيث تقاسموا على الكفر»، يعني المحصّب، وهو ما فوق الحجون من الوادي في الطريق إلى منى. وفيه كانت قريش وكنانة قد تحالفتا على ألا تناكحا عشيرته ولا تبايعاها حتى تسلمه إليهما. وذكرت عائشة رضي الله عنها لنزوله سببًا يتصل بالسفر، هو أنه كان أيسر لخروجه.

  قال أنس رضي الله عنه إن النبي ﷺ صلى الظهر والعصر والمغرب والعشاء، ورقد رقدة بالمحصّب، ثم ركب إلى البيت فطاف به. وكان الناس ينصرفون في كل وجه، فأمرهم ألا ينفر أحد حتى يكون آخر عهده بالبيت. ولما بلغه أن زوجته صفية رضي الله عنها حاضت سأل: «أحابستنا هي؟» فقيل إنها قد طافت طواف الإفاضة، فقال: «فلا إذًا».

  وفي السحر نودي بالرحيل، فخرج من الثنية السفلى وأخذ طريق المدينة، ولم يرَ مكة بعدها. والمحصّب، ويسمّى الأبطح أيضًا، قد غطّاه العمران اليوم في حي المعابدة وما حوله.
caveat_en: >-
  Khayf Bani Kinana is sometimes confused with the mosque of al-Khayf at Mina, which is a different place. The pin marks the general area.
caveat_ar: >-
  قد يلتبس خيف بني كنانة بمسجد الخيف في منى، وهما موضعان مختلفان. والعلامة على الخريطة تشير إلى المنطقة عمومًا.
sources:
  - collection: bukhari
    reference: '1590'
    search_phrase: نازلون غدا بخيف بني كنانة
  - collection: bukhari
    reference: '1756'
    search_phrase: ثم رقد رقدة بالمحصب
  - collection: bukhari
    reference: '1757'
    search_phrase: فقال أحابستنا هي
  - collection: bukhari
    reference: '1765'
    search_phrase: ليكون أسمح لخروجه
  - collection: bukhari
    reference: '1560'
    search_phrase: فآذن بالرحيل في أصحابه
  - collection: bukhari
    reference: '1575'
    search_phrase: ويخرج من الثنية السفلى
  - collection: muslim
    reference: '1327'
    search_phrase: حتى يكون آخر عهده بالبيت
  - collection: azraqi
    reference: '2/160'
    search_phrase: وحد المحصب من الحجون
