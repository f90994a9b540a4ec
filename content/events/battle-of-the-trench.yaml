sort_order: 1000
category: battle
era: conquest
site: khandaq
title_en: The Battle of the Trench
title_ar: غزوة الخندق
hijri_text_en: Shawwal 5 AH
hijri_text_ar: شوال 5 هـ
greg_text_en: c. March 627 CE
greg_text_ar: نحو مارس 627 م
aliases: [Khandaq, Ahzab, Confederates, Ditch, Salman al-Farisi, غزوة الأحزاب, سلمان الفارسي]
body_en: |
  Chiefs of Banu al-Nadir, a Jewish tribe that had been expelled from Madinah, persuaded Quraysh and the tribes of Ghatafan to attack the town together. Ten thousand men marched with Quraysh. The Muslims, who numbered three thousand, dug a trench across the open approach, a tactic new to the Arabs and said to have been suggested by Salman the Persian.

  The Prophet ﷺ carried earth until the dust hid his skin. They went three days without food. When the diggers struck hard rock he took the pick and shattered it, and Jabir saw that he had a stone tied to his stomach against the hunger. Jabir quietly invited him to a meal of one young goat and a little barley. He brought all the diggers, a thousand men, and Jabir swore that they ate their fill and left the pot still bubbling.

  The Muslims camped with Mount Sal‘ behind them, and the siege lasted nearly a month, with little more than exchanges of arrows. A few horsemen got across, and fled when Ali killed their champion, Amr ibn Abd Wudd. The worst moment was the news that Banu Qurayza, inside the oasis, had renounced their pact. Ibn Ishaq relates that Nu‘aym ibn Mas‘ud, whose conversion was still a secret, then went between them and the besiegers until neither trusted the other.

  On bitter winter nights a wind overturned the enemy’s cooking pots and tore down their tents. Hudhayfa, sent across in the dark for news, saw Abu Sufyan warming his back at a fire, and held his arrow because he had been told not to alarm them. The armies left. “Now we shall march on them,” the Prophet ﷺ said, “and they will not march on us.” The trench has disappeared; the site known as the Seven Mosques lies at the foot of Sal‘.
body_ar: |
  حرّض زعماء من بني النضير، وهم قبيلة يهودية أُجليت عن المدينة، قريشًا وقبائل غطفان على غزوها معًا، فأقبلت قريش ومن تبعها في عشرة آلاف. وكان المسلمون ثلاثة آلاف، فحفروا خندقًا في الجهة المكشوفة، وهي مكيدة لم تعرفها العرب، ويقال إن سلمان الفارسي رضي الله عنه أشار بها.

  ونقل النبي ﷺ التراب حتى وارى الغبار جلده. ولبثوا ثلاثة أيام لا يذوقون طعامًا، ورآه جابر رضي الله عنه يفتّت صخرة صلبة بالمعول وبطنه معصوب بحجر من الجوع، فدعاه سرًّا إلى عَناق وقليل من شعير. فجاء بأهل الخندق كلهم وهم ألف، وأقسم جابر أنهم أكلوا حتى شبعوا وتركوا القدر تغلي كما هي.

  وعسكر المسلمون وظهورهم إلى جبل سَلْع، ودام الحصار قريبًا من شهر لا يكاد يتجاوز الرمي بالنبل. واقتحم الخندقَ فرسان قلائل، ثم فرّوا حين قتل علي رضي الله عنه فارسهم عمرو بن عبد ودّ. وكان أشدّ ما مرّ بالمسلمين خبر نقض بني قريظة عهدهم وهم معهم في المدينة. ويروي ابن إسحاق أن نعيم بن مسعود رضي الله عنه، وكان يكتم إسلامه، سعى بينهم وبين الأحزاب حتى ارتاب كل فريق بالآخر.

  وفي ليالٍ شاتية شديدة البرد هبّت ريح كفأت قدور الأحزاب وطرحت خيامهم. وبُعث حذيفة رضي الله عنه ليلًا يأتي بخبرهم، فرأى أبا سفيان يدفئ ظهره بالنار، وأمسك سهمه لأنه أُمر ألا يفزعهم. ثم رحلت الجموع، فقال النبي ﷺ: «الآن نغزوهم ولا يغزوننا». وقد اندثر الخندق، وعند سفح سلع اليوم الموضع المعروف بالمساجد السبعة.
caveat_en: >-
  Ibn Ishaq dates the siege to 5 AH, and the early historian Musa ibn Uqba to 4 AH. Salman’s advice and Nu‘aym’s ruse are told in the biographies without an unbroken chain of narrators.
caveat_ar: >-
  كانت الغزوة سنة خمس عند ابن إسحاق، وسنة أربع عند موسى بن عقبة. ومشورة سلمان وحيلة نعيم ترويهما كتب السيرة بغير إسناد متصل.
sources:
  - collection: bukhari
    reference: '4101'
    search_phrase: وبطنه معصوب بحجر
  - collection: bukhari
    reference: '4102'
    search_phrase: وان برمتنا لتغط كما هي
  - collection: bukhari
    reference: '4106'
    search_phrase: ينقل من تراب الخندق
  - collection: bukhari
    reference: '4110'
    search_phrase: الان نغزوهم ولا يغزوننا
  - collection: muslim
    reference: '1788'
    search_phrase: يصلي ظهره بالنار
  - collection: muslim
    reference: '1766'
    search_phrase: بني النضير واقر قريظه
  - collection: ibn_hisham
    reference: '2/214'
    search_phrase: وهم الذين حزبوا الأحزاب
  - collection: ibn_hisham
    reference: '2/215'
    search_phrase: حتى جاءوا غطفان
  - collection: ibn_hisham
    reference: '2/219'
    search_phrase: وزغابة في عشرة آلاف
  - collection: ibn_hisham
    reference: '2/220'
    search_phrase: جعلوا ظهورهم إلى سلع
  - collection: ibn_hisham
    reference: '2/222'
    search_phrase: لا عهد بيننا وبين محمد
  - collection: ibn_hisham
    reference: '2/223'
    search_phrase: بضعا وعشرين ليلة
  - collection: ibn_hisham
    reference: '2/224'
    search_phrase: إن سلمان الفارسي أشار به
  - collection: ibn_hisham
    reference: '2/225'
    search_phrase: فتنازلا وتجاولا فقتله علي
  - collection: ibn_hisham
    reference: '2/229'
    search_phrase: فخذل عنا إن استطعت
  - collection: ibn_hisham
    reference: '2/231'
    search_phrase: فجعلت تكفأ قدورهم
  - collection: ibn_hisham
    reference: '2/245'
    search_phrase: في أمر الخندق وأمر بني قريظة
verses:
  - surah: 33
    ayah: 9
    relation: revealed
    meaning_en: Believers, remember God’s favour to you when armies came against you, and We sent against them a wind and armies that you did not see. God sees all that you do.
  - surah: 33
    ayah: 10
    relation: revealed
    meaning_en: They came at you from above you and from below you; eyes swerved, hearts rose to throats, and you were thinking all manner of thoughts about God.
  - surah: 33
    ayah: 25
    relation: related
    meaning_en: >-
      God sent the disbelievers back with their rage and with nothing gained, and God spared the believers the fight. God is strong and mighty.
