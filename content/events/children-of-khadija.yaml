sort_order: 170
category: life_event
era: before_hijra
site: khadija-house
title_en: The children of the Prophet and Khadija
title_ar: أولاده من خديجة
hijri_text_en: From c. 25 BH
hijri_text_ar: من نحو 25 قبل الهجرة
greg_text_en: From c. 598 CE
greg_text_ar: من نحو 598 م
aliases: [Qasim, Zaynab, Zainab, Ruqayya, Umm Kulthum, Fatima, Fatimah, Kawthar, القاسم, زينب, رقية, أم كلثوم, فاطمة الزهراء]
body_en: |
  Khadija was the mother of all the children of the Prophet ﷺ except Ibrahim, who was born much later to Mariya the Copt. Al-Azraqi says that she bore every one of them in her own house. The first was al-Qasim, from whom his father took the name by which people addressed him, Abu al-Qasim. There were four daughters, Zaynab, Ruqayya, Umm Kulthum and Fatima, and, according to Ibn Sa‘d, a second son, Abdullah, born after the coming of Islam and called al-Tayyib and al-Tahir, “the good” and “the pure”.

  Ibn Sa‘d preserves a few details of the household. The midwife was Salma, a freedwoman of the children’s great-aunt Safiyya. Khadija arranged a nurse before each birth, and marked the arrival of a boy with two sheep and of a girl with one.

  The sons did not live. Al-Qasim died at the age of two, and Abdullah too died in Makkah. One of the chiefs of Quraysh, al-As ibn Wa’il, then said that the father’s line was cut off, and it is reported that the last verse of Surah al-Kawthar came in answer. The daughters all grew up, accepted Islam and emigrated to Madinah. When Aisha once protested that the Prophet ﷺ spoke as though there had been no woman in the world but Khadija, he recounted her qualities and added, “And I had children by her.”
body_ar: |
  خديجة رضي الله عنها أم أولاد النبي ﷺ جميعًا إلا إبراهيم، الذي ولدته مارية القبطية رضي الله عنها بعد ذلك بزمن طويل. ويذكر الأزرقي أن خديجة ولدت أولادها كلهم في دارها. وأولهم القاسم، وبه كان أبوه يُكنى. وبناته أربع: زينب ورقية وأم كلثوم وفاطمة رضي الله عنهن. وله عند ابن سعد ابن ثانٍ هو عبد الله، وُلد في الإسلام ولُقّب بالطيب والطاهر.

  وحفظ ابن سعد شيئًا من أخبار هذا البيت: فالقابلة سلمى مولاة صفية عمة أبيهم رضي الله عنهما، وكانت خديجة تُعدّ المرضعة قبل كل ولادة، وتذبح عن الغلام شاتين وعن البنت شاة.

  ولم يعِش الابنان؛ فمات القاسم وهو ابن سنتين، ثم مات عبد الله بمكة. فقال العاص بن وائل، أحد زعماء قريش، إن نسل أبيهما قد انقطع، فيُروى أن الآية الأخيرة من سورة الكوثر نزلت ردًّا عليه. أما البنات فكبرن جميعًا وأسلمن وهاجرن إلى المدينة. ولما قالت عائشة رضي الله عنها للنبي ﷺ يومًا: كأنه لم يكن في الدنيا امرأة إلا خديجة، عدّد فضائلها وقال: «وكان لي منها ولد».
caveat_en: >-
  The births span many years, and their dates and order are disputed. Ibn Ishaq counts al-Tayyib and al-Tahir as two separate sons and says that the boys all died before Islam. The report about Surah al-Kawthar has a weak chain of narrators.
caveat_ar: >-
  امتدت هذه الولادات سنين، وفي تواريخها وترتيبها خلاف. ويعدّ ابن إسحاق الطيب والطاهر ابنين اثنين، ويذكر أن البنين ماتوا جميعًا قبل الإسلام. وإسناد الخبر في نزول سورة الكوثر ضعيف.
sources:
  - collection: bukhari
    reference: '3818'
    search_phrase: وكان لي منها ولد
  - collection: ibn_hisham
    reference: '1/190'
    search_phrase: ولده كلهم إلا إبراهيم
  - collection: ibn_hisham
    reference: '1/191'
    search_phrase: فكلهن أدركن الإسلام
  - collection: ibn_sad
    reference: '1/106'
    search_phrase: مات القاسم وهو ابن سنتين
  - collection: ibn_sad
    reference: '1/107'
    search_phrase: تعق عن كل غلام بشاتين
  - collection: azraqi
    reference: '2/199'
    search_phrase: وولدت فيه خديجة أولادها جميعا
verses:
  - surah: 108
    ayah: 3
    relation: related
    meaning_en: The man who hates you is himself the one left with no legacy.
