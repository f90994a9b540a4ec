sort_order: 1030
category: life_event
era: conquest
site: dhu-al-hulayfa
title_en: Setting out for Umra
title_ar: الخروج إلى العمرة
hijri_text_en: Dhu al-Qa‘da 6 AH
hijri_text_ar: ذو القعدة 6 هـ
greg_text_en: March 628 CE
greg_text_ar: مارس 628 م
aliases: [Hudaibiyah, ihram, miqat, عمرة الحديبية, الميقات]
body_en: |
  Nearly six years after leaving Makkah, the Prophet ﷺ dreamed that he would enter the Sacred Mosque in safety. He set out to perform Umra, with no intention of fighting. Knowing that Quraysh might resist, he invited the desert tribes around Madinah to come too, but many hung back. About fourteen hundred went with him, and because of the dream they had no doubt that they would get in.

  At Dhu al-Hulayfa he garlanded and marked the sacrificial camels, seventy of them according to Ibn Ishaq, and entered ihram, the pilgrim’s consecrated state, so that everyone could see that he came only to honour the Kaaba. He also sent a man of Khuza‘a ahead as a scout.

  The scout met him near Usfan with bad news. Quraysh had gathered their allies and sworn that he would never enter, and Khalid ibn al-Walid was on the road with their cavalry. The Prophet ﷺ lamented that war had eaten Quraysh up, and asked what they would lose by leaving him to the rest of the Arabs. Then he consulted his Companions: should they turn against the families of those who had gone to join the enemy? Abu Bakr said that he had come out for the Kaaba, not to fight anyone; he should make for it, and they would fight only whoever barred the way. “Go on, in God’s name,” said the Prophet ﷺ.

  A man of Aslam led them off the road by a rough, stony track through the ravines, and Khalid knew nothing until he saw their dust.
body_ar: |
  بعد نحو ست سنين من مفارقة مكة رأى النبي ﷺ في منامه أنه يدخل المسجد الحرام آمنًا، فخرج معتمرًا لا يريد حربًا. وكان يخشى أن تعترضه قريش، فدعا أهل البوادي حول المدينة إلى الخروج معه، فأبطأ كثير منهم. وخرج معه نحو ألف وأربعمئة، لا يشكّون في دخول مكة لأجل تلك الرؤيا.

  وفي ذي الحليفة قلّد الهدي وأشعره، وهو سبعون بدنة عند ابن إسحاق، وأحرم بالعمرة ليعلم الناس أنه إنما خرج زائرًا للبيت معظّمًا له. وبعث أمامه رجلًا من خزاعة يستطلع الخبر.

  فلقيه الرجل قرب عسفان بما يكره: جمعت قريش حلفاءها وتعاهدت ألا يدخلها أبدًا، وخالد بن الوليد على الطريق في خيلها. فأسف النبي ﷺ على قريش وقد أكلتها الحرب، وتساءل ماذا عليهم لو خلّوا بينه وبين سائر العرب. ثم استشار أصحابه: أيميل على عيال الذين خرجوا لنصرة عدوه؟ فقال أبو بكر رضي الله عنه إنه خرج قاصدًا البيت لا يريد قتال أحد، فليتوجه إليه، ومن صدّهم عنه قاتلوه. فقال النبي ﷺ: «امضوا على اسم الله».

  وسلك بهم رجل من أسلم طريقًا وعرًا كثير الحجارة بين الشعاب، فما شعر بهم خالد حتى رأى غبارهم.
caveat_en: >-
  Sound reports give their number as 1,300, 1,400 and 1,500. Ibn Ishaq’s figure of 700 stands alone. The verse about the dream was revealed later.
caveat_ar: >-
  جاء عددهم في الروايات الصحيحة 1300 و1400 و1500، وانفرد ابن إسحاق بأنهم سبعمئة. والآية التي تذكر الرؤيا نزلت بعد ذلك.
sources:
  - collection: bukhari
    reference: '4178'
    search_phrase: امضوا علي اسم الله
  - collection: bukhari
    reference: '2731'
    search_phrase: فوالله ما شعر بهم خالد
  - collection: bukhari
    reference: '4153'
    search_phrase: كانوا خمس عشره مائه
  - collection: bukhari
    reference: '4154'
    search_phrase: وكنا الفا واربعمائه
  - collection: bukhari
    reference: '4155'
    search_phrase: كان اصحاب الشجره الفا وثلاثمائه
  - collection: ibn_hisham
    reference: '2/308'
    search_phrase: معتمرا لا يريد حربا
  - collection: ibn_hisham
    reference: '2/309'
    search_phrase: لقد أكلتهم الحرب
  - collection: ibn_hisham
    reference: '2/318'
    search_phrase: وهم لا يشكون في الفتح
  - collection: ibn_hisham
    reference: '2/322'
    search_phrase: أنه سيدخل مكة آمنا
verses:
  - surah: 48
    ayah: 27
    relation: related
    meaning_en: 'God has made His Messenger’s vision come true: you will enter the Sacred Mosque, God willing, in safety, with your heads shaved or your hair cut short, and without fear. He knew what you did not know, and has granted before that a victory near at hand.'
