sort_order: 992
category: other
era: conquest
site: madinah
location_certainty: unknown
place_name_en: Bi’r Ma‘una, on the way from Madinah to Najd
place_name_ar: بئر معونة، في الطريق من المدينة إلى نجد
title_en: The reciters killed at Bi’r Ma‘una
title_ar: مقتل القرّاء في بئر معونة
hijri_text_en: Safar 4 AH
hijri_text_ar: صفر 4 هـ
greg_text_en: c. July 625 CE
greg_text_ar: نحو يوليو 625 م
aliases: [Bir Maunah, Beer Maoona, Well of Mauna, Haram ibn Milhan, Amir ibn Fuhayra, Qunut, حرام بن ملحان, عامر بن فهيرة, القنوت]
body_en: |
  Ibn Ishaq relates that Abu Bara’ of Banu Amir came to Madinah and, without accepting Islam himself, suggested that some Companions be sent to invite the people of Najd to it. The Prophet ﷺ said that he feared for them, but Abu Bara’ promised his protection. The men who went, under al-Mundhir ibn Amr, were known as the Reciters. Anas said that there were seventy of them, who studied the Quran by night, and by day carried water to the mosque and sold firewood to buy food for the poor.

  They halted at Bi’r Ma‘una, a well between the lands of Banu Amir and Banu Sulaym, and sent Anas’s uncle, Haram ibn Milhan, to Amir ibn al-Tufayl with the Prophet’s ﷺ letter. As he spoke he was speared from behind. “I have won, by the Lord of the Kaaba!” he cried. Banu Amir refused to violate that promise of protection, so Ibn al-Tufayl called out three clans of Sulaym: Usayya, Ri‘l and Dhakwan. They surrounded the party and killed almost all of them, including Amir ibn Fuhayra, who had travelled with the Prophet ﷺ on the Hijra.

  Ka‘b ibn Zayd was left barely alive among the dead. Amr ibn Umayya, who had been out with the grazing animals, was captured and released. On his way home he killed two men of Banu Amir in revenge as they slept, unaware that they had the Prophet’s ﷺ protection. The Prophet ﷺ undertook to pay their blood money.

  Anas said that he never saw him grieve for any expedition as he did for this one. For a month he prayed against the killers in the dawn prayer.
body_ar: |
  يروي ابن إسحاق أن أبا براء العامري قدم المدينة فلم يُسلم، لكنه اقترح أن يُبعث رجال من الصحابة يدعون أهل نجد إلى الإسلام. فقال النبي ﷺ إنه يخشى عليهم، فتعهّد أبو براء بأن يكونوا في جواره. فخرج رجال يُعرفون بالقرّاء، وأميرهم المنذر بن عمرو رضي الله عنه. ويذكر أنس رضي الله عنه أنهم كانوا سبعين، يتدارسون القرآن بالليل، وفي النهار يحملون الماء إلى المسجد، ويبيعون الحطب ليشتروا بثمنه طعامًا للفقراء.

  فنزلوا بئر معونة، وهي بين أرض بني عامر وأرض بني سُليم، وبعثوا حرام بن ملحان رضي الله عنه، خال أنس، بكتاب النبي ﷺ إلى عامر بن الطفيل. فبينما هو يحدّثهم طُعن برمح من خلفه، فقال: «فزتُ وربّ الكعبة». وأبى بنو عامر أن ينقضوا ذلك الجوار، فاستنفر ابن الطفيل ثلاثة بطون من سُليم: عُصيّة ورِعلًا وذكوان. فأحاطوا بالقوم وقتلوهم إلا قليلًا، وكان في القتلى عامر بن فهيرة رضي الله عنه، الذي صحب النبي ﷺ في الهجرة.

  وتُرك كعب بن زيد رضي الله عنه بين القتلى وبه رمق. وأُسر عمرو بن أمية رضي الله عنه، وكان يرعى دوابّ القوم، ثم أُطلق. وفي طريق عودته قتل رجلين من بني عامر وهما نائمان ثأرًا لأصحابه، وهو لا يعلم أن لهما جوارًا من النبي ﷺ، فالتزم النبي ﷺ ديتهما.

  وذكر أنس أنه ما رآه حزن على سرية حزنَه على هؤلاء. ومكث شهرًا يدعو على قاتليهم في صلاة الصبح.
caveat_en: >-
  Al-Bukhari and Muslim count seventy men, and Ibn Ishaq forty. Reports also differ on who survived, and on whether the party was requested as teachers or as help against an enemy. The sources place the well only by the tribal lands around it, so the map shows Madinah, where the party set out.
caveat_ar: >-
  عددهم عند البخاري ومسلم سبعون، وعند ابن إسحاق أربعون. وتختلف الروايات أيضًا فيمن نجا، وفي أنهم طُلبوا معلّمين أو مددًا على عدو. ولا تحدّد المصادر موضع البئر إلا بما حولها من ديار القبائل، ولذلك تُظهر الخريطة المدينة التي خرجوا منها.
sources:
  - collection: bukhari
    reference: '4090'
    search_phrase: كنا نسميهم القراء في زمانهم
  - collection: bukhari
    reference: '4091'
    search_phrase: فزت ورب الكعبة
  - collection: bukhari
    reference: '4093'
    search_phrase: فقتل عامر بن فهيرة يوم بئر
  - collection: muslim
    reference: '677'
    search_phrase: وجد على سرية ما وجد
  - collection: ibn_hisham
    reference: '2/184'
    search_phrase: إني أخشى عليهم أهل نجد
  - collection: ibn_hisham
    reference: '2/185'
    search_phrase: لن نخفر أبا براء
  - collection: ibn_hisham
    reference: '2/186'
    search_phrase: لقد قتلت قتيلين لأدينهما
  - collection: ibn_sad
    reference: '2/39'
    search_phrase: إلى بئر معونة في صفر
  - collection: ibn_sad
    reference: '2/40'
    search_phrase: يسمون القراء وأمر عليهم المنذر
