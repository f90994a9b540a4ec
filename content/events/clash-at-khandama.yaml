sort_order: 1200
category: battle
era: conquest
site: khandama
title_en: The clash at al-Khandama
title_ar: وقعة الخندمة
hijri_text_en: Ramadan 8 AH
hijri_text_ar: رمضان 8 هـ
greg_text_en: January 630 CE
greg_text_ar: يناير 630 م
aliases: [Khandamah, Ikrima, Safwan, Khalid ibn al-Walid, Himas, عكرمة, صفوان بن أمية, يوم الخندمة]
body_en: |
  Not everyone in Makkah went indoors. Safwan ibn Umayya, Ikrima the son of Abu Jahl and Suhayl ibn Amr gathered men at al-Khandama, the mountain on the east of the town, and barred the way to the column of Khalid ibn al-Walid. They drew their weapons and shot arrows, and Khalid attacked.

  The fight was short. Ibn Ishaq counts twelve or thirteen Makkan dead; Ibn Sa‘d counts twenty-four from Quraysh and four from Hudhayl. Two of Khalid’s horsemen, who had strayed and taken another road, were killed. One was Kurz ibn Jabir, who stood over his fallen companion and fought until he too fell. Ibn Sa‘d relates that the Prophet ﷺ saw the flash of swords from the pass and asked, “Did I not forbid fighting?” Told that Khalid had been attacked first, he said, “What God decrees is best.”

  Ibn Ishaq also tells of Himas ibn Qays, a man of Banu Bakr who had been mending his weapons before the army came. His wife told him that nothing could stand against Muhammad ﷺ and his Companions, and he boasted that he hoped to bring her one of them as a servant. He came running back from al-Khandama and told her to bolt the door. “What became of all you said?” she asked. He answered in verse: had she seen Safwan flee, and Ikrima flee, and the swords that met them, she would not utter one word of blame.
body_ar: |
  لم يلزم أهل مكة كلهم بيوتهم. فقد جمع صفوان بن أمية وعكرمة بن أبي جهل وسهيل بن عمرو رجالًا بالخندمة، وهو الجبل الذي في شرق البلد، واعترضوا طريق خالد بن الوليد رضي الله عنه ومن معه، وشهروا السلاح ورموا بالنبل، فقاتلهم.

  ولم يطل القتال. فابن إسحاق يعدّ قتلى المكيين اثني عشر أو ثلاثة عشر، وابن سعد يعدّهم أربعة وعشرين من قريش وأربعة من هذيل. وقُتل من خيل خالد رجلان انفردا عنه وسلكا غير طريقه، أحدهما كرز بن جابر رضي الله عنه الذي وقف فوق صاحبه الصريع يقاتل عنه حتى قُتل. ويروي ابن سعد أن النبي ﷺ رأى بريق السيوف من الثنية فقال: «ألم أنهَ عن القتال؟» فقيل له إن خالدًا قوتل فقاتل، فقال: «قضاء الله خير».

  ويحكي ابن إسحاق خبر حِماس بن قيس، وهو رجل من بني بكر كان يصلح سلاحه قبل قدوم الجيش. قالت له امرأته إنها لا ترى شيئًا يقوم لمحمد ﷺ وأصحابه، ففاخرها بأنه يرجو أن يأتيها ببعضهم خادمًا. ثم رجع من الخندمة منهزمًا وأمرها أن تغلق عليه الباب، فقالت: فأين ما كنت تقول؟ فأجابها برجز معناه أنها لو شهدت فرار صفوان وفرار عكرمة والسيوف التي استقبلتهم لما نطقت في لومه بكلمة.
caveat_en: >-
  The numbers of dead differ, and Ibn Ishaq names a third Muslim among them. The site is named by the biographers. In Muslim’s account, the Helpers too were ordered to cut down a band that Quraysh had gathered to resist.
caveat_ar: >-
  تختلف أعداد القتلى، ويسمّي ابن إسحاق قتيلًا ثالثًا من المسلمين. وتسمية الموضع من رواية أصحاب السير. وفي صحيح مسلم أن الأنصار أُمروا أيضًا أن يحصدوا أخلاطًا جمعتهم قريش للمقاومة.
sources:
  - collection: ibn_hisham
    reference: '2/407'
    search_phrase: جمعوا ناسا بالخندمة ليقاتلوا
  - collection: ibn_hisham
    reference: '2/408'
    search_phrase: إنك لو شهدت يوم الخندمه
  - collection: ibn_sad
    reference: '2/103'
    search_phrase: ألم أنه عن القتال
  - collection: bukhari
    reference: '4280'
    search_phrase: وكرز بن جابر الفهري
  - collection: muslim
    reference: '1780'
    search_phrase: ووبشت قريش أوباشا لها
