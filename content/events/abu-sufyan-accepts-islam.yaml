sort_order: 1180
category: conquest
era: conquest
site: marr-al-zahran
title_en: Abu Sufyan accepts Islam
title_ar: إسلام أبي سفيان
hijri_text_en: Ramadan 8 AH
hijri_text_ar: رمضان 8 هـ
greg_text_en: January 630 CE
greg_text_ar: يناير 630 م
aliases: [Abu Sufyan ibn Harb, Al-Abbas, Hakim ibn Hizam, أبو سفيان بن حرب, العباس]
body_en: |
  The army camped at Marr al-Zahran, its last halt before Makkah, and Ibn Sa‘d says that ten thousand fires were lit. Abu Sufyan, out looking for news with Hakim ibn Hizam and Budayl ibn Warqa’, thought that they looked like the fires of the pilgrims at Arafat.

  Al-Abbas feared that Quraysh would be destroyed if the town were stormed. In the account that Ibn Ishaq gives, he rode out on the white mule of the Prophet ﷺ to find someone who could warn them, and recognised Abu Sufyan’s voice in the dark. He took him up behind him and brought him through the camp, fire by fire. Umar wanted him put to death, but al-Abbas had given him protection, and was told to bring him back in the morning.

  Asked then whether it was not time he knew that there is no god but God, Abu Sufyan granted that any other god would have helped him by now. About the prophethood he said that he still felt some doubt. Al-Abbas urged him to testify before he lost his life, and he did. Since he was a man who loved distinction, al-Abbas asked that he be given some. “Whoever enters Abu Sufyan’s house is safe,” said the Prophet ﷺ, “whoever shuts his door is safe, and whoever enters the mosque is safe.”

  He was kept where the valley narrows while the tribes rode by under their banners. When the Emigrants and Helpers passed, so heavily armoured that only their eyes showed, he told al-Abbas that his nephew’s kingdom had grown great. “It is prophethood,” al-Abbas replied. The valley is now called Wadi Fatima.
body_ar: |
  نزل الجيش مرّ الظهران، آخر منازله قبل مكة، ويذكر ابن سعد أنهم أوقدوا عشرة آلاف نار. وكان أبو سفيان قد خرج يلتمس الأخبار مع حكيم بن حزام وبديل بن ورقاء، فشبّهها بنيران الحجيج في عرفة.

  وخشي العباس رضي الله عنه أن تهلك قريش إن دُخلت مكة عنوة. وفي رواية ابن إسحاق أنه خرج على بغلة النبي ﷺ البيضاء يبحث عمن ينذرهم، فعرف صوت أبي سفيان في الظلام، فأردفه ومرّ به في المعسكر من نار إلى نار. وأراد عمر رضي الله عنه قتله، لكن العباس كان قد أجاره، فأُمر أن يأتي به إذا أصبح.

  فلما سُئل في الصباح: ألم يأنِ له أن يعلم أنه لا إله إلا الله؟ أقرّ بأنه لو كان مع الله إله غيره لأغنى عنه شيئًا. أما النبوة فقال إن في نفسه منها شيئًا بعد. فحثّه العباس على أن يشهد قبل أن يُقتل، فشهد وأسلم رضي الله عنه. وذكر العباس أنه رجل يحب الفخر وسأل أن يُجعل له شيء، فقال النبي ﷺ: «من دخل دار أبي سفيان فهو آمن، ومن أغلق بابه فهو آمن، ومن دخل المسجد فهو آمن».

  ثم أُوقف عند مضيق الوادي والقبائل تمر على راياتها، حتى مرّ المهاجرون والأنصار لا يُرى منهم إلا الأعين من كثرة الحديد، فقال للعباس: لقد أصبح مُلك ابن أخيك عظيمًا. فقال: «إنها النبوة». ويُعرف الوادي اليوم بوادي فاطمة.
caveat_en: >-
  Al-Bukhari’s account says that sentries caught the three men and brought them in. Most of that account is told by Urwa, of the next generation, who does not name his source.
caveat_ar: >-
  في رواية البخاري أن الحرس أدركوا الثلاثة وجاؤوا بهم، وأكثرها من كلام عروة بن الزبير، وهو تابعي لم يسمِّ من حدّثه.
sources:
  - collection: bukhari
    reference: '4280'
    search_phrase: كأنها نيران عرفة
  - collection: ibn_hisham
    reference: '2/402'
    search_phrase: فاركب في عجز هذه البغلة
  - collection: ibn_hisham
    reference: '2/403'
    search_phrase: فشهد شهادة الحق فأسلم
  - collection: ibn_hisham
    reference: '2/404'
    search_phrase: لا يرى منهم إلا الحدق
  - collection: ibn_sad
    reference: '2/102'
    search_phrase: فأوقدوا عشرة آلاف نار
  - collection: abudawud
    reference: '3022'
    search_phrase: ومن أغلق عليه داره فهو آمن
    grade: hasan
