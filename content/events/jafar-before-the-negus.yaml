sort_order: 460
category: life_event
era: early_call
site: aksum
title_en: Ja‘far before the Negus
title_ar: جعفر بين يدي النجاشي
hijri_text_en: c. 7 BH
hijri_text_ar: نحو 7 قبل الهجرة
greg_text_en: c. 616 CE
greg_text_ar: نحو 616 م
aliases: [Jafar ibn Abi Talib, Jaafar, Najashi, Amr ibn al-As, Surah Maryam, Second migration to Abyssinia, الهجرة الثانية إلى الحبشة]
body_en: |
  A second and much larger party left for Abyssinia: eighty-three men and eighteen women, according to Ibn Sa‘d. Quraysh sent Amr ibn al-As and Abdullah ibn Abi Rabi‘a to fetch them back, with gifts of Makkan leather for the Negus and each of his commanders. Umm Salama, who was among the refugees, told what followed. The commanders urged the king to hand the strangers over unheard. He answered angrily that he would not give up people who had chosen his country until he had questioned them himself.

  With his bishops around him and their books open, he asked what this religion was. Ja‘far ibn Abi Talib, the Prophet’s ﷺ cousin, replied. They had been an ignorant people, he said, who worshipped idols, ate carrion and wronged their neighbours, and among whom the strong devoured the weak. Then God sent them a messenger whose honesty they knew. He told them to worship God alone, speak the truth, honour trusts and kinship, and leave the orphan’s property untouched. For that their people had persecuted them, and so they had come to him, hoping not to be wronged.

  The Negus asked to hear something of the revelation, and Ja‘far recited the opening of Surah Maryam. The king wept until his beard was wet, and the bishops wept over their books. This and what Isa had brought, he said, came from a single niche of light.

  Next day Amr tried again, telling him that the Muslims said something outrageous about Isa. Nothing so grave had befallen them before, but they agreed to speak the truth. Ja‘far said that Isa was God’s servant and messenger, His spirit, and His word given to the virgin Maryam. The Negus picked a twig from the ground and said that Isa did not exceed that description by so much as the twig. He declared them safe in his land and had the gifts returned. Ja‘far remained there until the year of Khaybar.
body_ar: |
  خرجت إلى الحبشة جماعة ثانية أكبر من الأولى، عدّتها عند ابن سعد ثلاثة وثمانون رجلًا وثماني عشرة امرأة. فبعثت قريش عمرو بن العاص وعبد الله بن أبي ربيعة ليردّاهم، ومعهما هدايا من جلود مكة للنجاشي ولكل واحد من بطارقته. وتروي أم سلمة رضي الله عنها، وكانت في المهاجرين، أن البطارقة أشاروا عليه بتسليمهم دون أن يسمع منهم، فغضب وأبى أن يسلّم قومًا اختاروا بلاده حتى يسألهم بنفسه.

  فسألهم عن دينهم، وأساقفته حوله قد نشروا كتبهم. فأجابه جعفر بن أبي طالب رضي الله عنه، ابن عم النبي ﷺ، بأنهم كانوا أهل جاهلية، يعبدون الأصنام ويأكلون الميتة ويسيئون الجوار، ويأكل القوي منهم الضعيف، حتى بعث الله إليهم رسولًا يعرفون صدقه وأمانته، فأمرهم بتوحيد الله وصدق الحديث وأداء الأمانة وصلة الرحم، ونهاهم عن أكل مال اليتيم. فعذبهم قومهم على ذلك، فخرجوا إليه يرجون ألا يُظلموا عنده.

  فطلب النجاشي أن يسمع شيئًا من الوحي، فقرأ جعفر صدر سورة مريم، فبكى حتى ابتلت لحيته، وبكى أساقفته حتى بلّوا كتبهم، وقال: «إن هذا والذي جاء به عيسى ليخرج من مشكاة واحدة».

  وعاد عمرو من الغد فقال له إنهم يقولون في عيسى عليه السلام قولًا عظيمًا. فلم ينزل بالمسلمين مثلها، لكنهم أجمعوا على الصدق، فقال جعفر: «هو عبد الله ورسوله وروحه، وكلمته ألقاها إلى مريم العذراء البتول». فأخذ النجاشي عودًا من الأرض، وقال إن عيسى لم يجاوز هذا الوصف قدر هذا العود. ثم أمّنهم في أرضه وأمر بردّ الهدايا. وبقي جعفر هناك إلى عام خيبر.
caveat_en: >-
  The audience is known from Umm Salama’s account in Ibn Ishaq; al-Bukhari records Ja‘far’s stay. The city is not named, and Aksum is shown because it was the kingdom’s capital. The report does not say how many verses he recited.
caveat_ar: >-
  خبر المجلس من رواية أم سلمة عند ابن إسحاق، وروى البخاري إقامة جعفر بالحبشة. ولم تُسمَّ المدينة، وإنما عُرضت أكسوم لأنها كانت عاصمة المملكة. ولا تحدد الرواية عدد ما قرأ من الآيات.
sources:
  - collection: ibn_sad
    reference: '1/162'
    search_phrase: من الرجال ثلاثة وثمانين رجلا
  - collection: ibn_hisham
    reference: '1/334'
    search_phrase: فجمعوا له أدما كثيرا
  - collection: ibn_hisham
    reference: '1/335'
    search_phrase: وقد دعا النجاشي أساقفته
  - collection: ibn_hisham
    reference: '1/336'
    search_phrase: ليخرج من مشكاة واحدة
  - collection: ibn_hisham
    reference: '1/337'
    search_phrase: فأخذ منها عودا
  - collection: ibn_hisham
    reference: '1/338'
    search_phrase: ردوا عليهما هداياهما
  - collection: bukhari
    reference: '4230'
    search_phrase: فوافقنا جعفر بن أبي طالب
verses:
  - surah: 19
    ayah: 1
    relation: recited
    meaning_en: Kaf Ha Ya Ayn Sad.
  - surah: 19
    ayah: 2
    relation: recited
    meaning_en: This tells of your Lord’s mercy to His servant Zakariyya,
  - surah: 19
    ayah: 3
    relation: recited
    meaning_en: when he called to his Lord in a low voice.
