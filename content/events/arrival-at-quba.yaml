sort_order: 860
category: life_event
era: conquest
site: quba
title_en: Arrival at Quba
title_ar: الوصول إلى قباء
hijri_text_en: Rabi al-Awwal 1 AH
hijri_text_ar: ربيع الأول 1 هـ
greg_text_en: September 622 CE
greg_text_ar: سبتمبر 622 م
aliases: [Kuba, Masjid Quba, Hijra, first mosque, مسجد قباء, الهجرة]
body_en: |
  The Muslims of Yathrib had heard that the Prophet ﷺ had left Makkah. Every morning they went out to the lava field at the edge of the oasis and watched the road until the noon heat drove them indoors. One Monday in Rabi al-Awwal, the twelfth according to Ibn Ishaq, they had just gone home when a Jewish man, who had climbed a tower on business of his own, saw riders in white coming through the mirage. He shouted at the top of his voice that the one they were waiting for had come.

  They took up their weapons and ran to meet him, and he turned aside with them to Quba, the settlement of Banu Amr ibn Awf. Most had never seen him. He sat in silence while Abu Bakr stood to receive people, so that some greeted Abu Bakr by mistake. Only when the sun reached the Prophet ﷺ, and Abu Bakr shaded him with his cloak, did everyone know which was which.

  He is said to have lodged with Kulthum ibn Hidm and to have received visitors at the house of Sa‘d ibn Khaythama. Here Ali caught up with him, and here he founded a mosque and prayed in it. He kept up the connection after moving into the town: Ibn Umar said that he came to the mosque of Quba every Saturday, walking or riding. Rebuilt many times, it is now a large white mosque in the south of Madinah.
body_ar: |
  سمع مسلمو يثرب بخروج النبي ﷺ من مكة، فكانوا يغدون كل صباح إلى الحَرّة يرقبون الطريق حتى يردّهم حرّ الظهيرة. وفي يوم اثنين من ربيع الأول، هو الثاني عشر منه عند ابن إسحاق، ما كادوا يرجعون إلى بيوتهم حتى صعد رجل من اليهود حصنًا لحاجة له، فأبصر ركبًا في ثياب بيض يلوحون في السراب، فصاح بأعلى صوته أن الذي ينتظرونه قد جاء.

  فأخذوا سلاحهم وأسرعوا إلى لقائه، فعدل بهم إلى قباء، منازل بني عمرو بن عوف. ولم يكن أكثرهم قد رآه، وجلس صامتًا وقام أبو بكر رضي الله عنه يستقبل الناس، فجعل بعضهم يحيّي أبا بكر يظنه هو، حتى أصابت الشمس رسول الله ﷺ فظلّله أبو بكر بردائه، فعرفوه.

  ويُذكر أنه نزل على كلثوم بن هدم، وكان يجلس للناس في بيت سعد بن خيثمة رضي الله عنهما. وهناك لحق به علي رضي الله عنه، وهناك أسّس مسجدًا وصلى فيه. ولم ينقطع عنه بعد انتقاله إلى المدينة؛ فقد ذكر ابن عمر رضي الله عنهما أنه كان يأتي مسجد قباء كل سبت ماشيًا وراكبًا. وقد أُعيد بناؤه مرارًا، وهو اليوم مسجد أبيض كبير في جنوب المدينة.
caveat_en: >-
  He stayed four days according to Ibn Ishaq, and fourteen nights according to Anas in al-Bukhari. Al-Bukhari’s account calls Quba the mosque founded on piety, while a hadith in Muslim applies that description to the Prophet’s Mosque. The verse below was revealed years later, and opens by rejecting a different mosque, built to cause division.
caveat_ar: >-
  أقام بقباء أربعة أيام عند ابن إسحاق، وأربع عشرة ليلة في حديث أنس عند البخاري. وفي رواية البخاري أن مسجد قباء هو الذي أُسّس على التقوى، وفي حديث عند مسلم أنه المسجد النبوي. والآية المذكورة نزلت بعد ذلك بسنين، وأولها في النهي عن مسجد آخر هو مسجد الضرار.
sources:
  - collection: bukhari
    reference: '3906'
    search_phrase: هذا جدكم الذي تنتظرون
  - collection: bukhari
    reference: '428'
    search_phrase: اربع عشره ليله
  - collection: bukhari
    reference: '1193'
    search_phrase: ياتي مسجد قباء كل سبت
  - collection: muslim
    reference: '1398'
    search_phrase: هو مسجدكم هذا
  - collection: ibn_hisham
    reference: '1/492'
    search_phrase: لاثنتي عشرة ليلة خلت
  - collection: ibn_hisham
    reference: '1/493'
    search_phrase: على كلثوم بن هدم
  - collection: ibn_hisham
    reference: '1/494'
    search_phrase: ويوم الخميس وأسس مسجده
verses:
  - surah: 9
    ayah: 108
    relation: related
    meaning_en: Never stand to pray in that rival mosque. A mosque founded on piety from the first day has more right to your standing in it. In it are men who love to purify themselves, and God loves those who keep themselves pure.
