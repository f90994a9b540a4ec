sort_order: 870
category: life_event
era: conquest
site: prophets-mosque
location_certainty: approximate
title_en: Entering Madinah
title_ar: دخول المدينة
hijri_text_en: Rabi al-Awwal 1 AH
hijri_text_ar: ربيع الأول 1 هـ
greg_text_en: 622 CE
greg_text_ar: 622 م
aliases: [Abu Ayyub al-Ansari, Medina, Yathrib, Tala al-Badru, Hijra, أبو أيوب الأنصاري, طلع البدر علينا, الهجرة]
body_en: |
  Ibn Ishaq relates that the Prophet ﷺ left Quba on a Friday and stopped among Banu Salim to hold his first Friday prayer in Madinah. The men of Banu al-Najjar, his grandfather’s maternal kin, came wearing their swords to escort him. People climbed up to look, calling out that the Prophet of God ﷺ had come. Al-Bara’ ibn Azib, then a boy, said that he never saw the people of Madinah so happy about anything.

  One clan after another begged him to stay with them, promising numbers, arms and protection. To each he gave the same reply about his camel: “Let her go her way, for she is under orders.” She knelt at last on a patch of ground used for drying dates, got up, walked a little, and came back to kneel in the same place. He asked whose house was nearest. “Mine,” said Abu Ayyub. “This is my house, and this is my door.” He carried the saddle inside.

  The Prophet ﷺ took the ground floor, since that was easier for him and his visitors, though Abu Ayyub was uneasy at living above him. When a water jar broke upstairs, he and his wife mopped it up with their only blanket for fear that it would drip on their guest.

  Among the crowd that hurried to see the newcomer was the Jewish scholar Abdullah ibn Salam, who became a Muslim. He said that he knew at a glance that this was not the face of a liar, and that the first words he heard were: “People, spread the greeting of peace, give food, and pray while others sleep, and you will enter Paradise in peace.”
body_ar: |
  يروي ابن إسحاق أن النبي ﷺ خرج من قباء يوم جمعة، فنزل في بني سالم وصلى أول جمعة له بالمدينة. وجاء رجال بني النجار، أخوال جدّه، متقلدين سيوفهم يحفّون به، وأشرف الناس ينظرون ويقولون: جاء نبي الله ﷺ. وذكر البراء بن عازب رضي الله عنهما، وكان يومئذ غلامًا، أنه ما رأى أهل المدينة فرحوا بشيء فرحهم به.

  وجعلت عشائر الأنصار تدعوه واحدة بعد أخرى إلى النزول عندها في العدد والعدة والمنعة، فيقول لكل منها عن ناقته: «خلّوا سبيلها فإنها مأمورة». حتى بركت في مِربد يُجفَّف فيه التمر، ثم قامت فسارت قليلًا، ثم عادت فبركت في موضعها الأول. فسأل عن أقرب البيوت، فقال أبو أيوب رضي الله عنه: «هذه داري وهذا بابي»، وحمل رحله إلى بيته.

  ونزل النبي ﷺ في الطابق الأسفل لأنه أرفق به وبزائريه، وشقّ على أبي أيوب أن يكون فوقه. وانكسرت عنده مرةً جرّة ماء، فجعل هو وزوجته ينشّفانه بقطيفة ليس لهما لحاف غيرها، خشية أن يقطر على ضيفهما.

  وكان فيمن أسرع لرؤيته عبد الله بن سلام رضي الله عنه، وهو من علماء اليهود، فأسلم. وقد ذكر أنه عرف حين تبيّن وجهه أنه ليس بوجه كذاب، وأن أول ما سمعه منه: «أيها الناس، أفشوا السلام، وأطعموا الطعام، وصلّوا والناس نيام، تدخلون الجنة بسلام».
caveat_en: >-
  The song “Tala‘a al-badru alayna” is not in al-Bukhari, Muslim or Ibn Hisham. The report that it was sung on this day is weak, and some scholars connect it with the return from Tabuk.
caveat_ar: >-
  نشيد «طلع البدر علينا» ليس في البخاري ولا مسلم ولا سيرة ابن هشام، وخبر إنشاده في هذا اليوم ضعيف، ويجعله بعض العلماء عند الرجوع من تبوك.
sources:
  - collection: bukhari
    reference: '3911'
    search_phrase: هذه داري وهذا بابي
  - collection: bukhari
    reference: '3925'
    search_phrase: فما رايت اهل المدينه فرحوا بشيء
  - collection: bukhari
    reference: '428'
    search_phrase: فجاءوا متقلدي السيوف
  - collection: bukhari
    reference: '3906'
    search_phrase: وكان مربدا للتمر
  - collection: bukhari
    reference: '3956'
    search_phrase: استصغرت أنا وابن عمر
  - collection: tirmidhi
    reference: '2485'
    search_phrase: ليس بوجه كذاب
    grade: sahih
  - collection: ibn_hisham
    reference: '1/494'
    search_phrase: أول جمعة صلاها بالمدينة
  - collection: ibn_hisham
    reference: '1/495'
    search_phrase: خلوا سبيلها فإنها مأمورة
  - collection: ibn_hisham
    reference: '1/496'
    search_phrase: فاحتمل أبو أيوب خالد
  - collection: ibn_hisham
    reference: '1/498'
    search_phrase: أن نكون في سفل البيت
  - collection: ibn_hisham
    reference: '1/499'
    search_phrase: ما لنا لحاف غيرها
