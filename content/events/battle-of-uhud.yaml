sort_order: 980
category: battle
era: conquest
site: uhud
title_en: The Battle of Uhud
title_ar: غزوة أحد
hijri_text_en: Shawwal 3 AH
hijri_text_ar: شوال 3 هـ
greg_text_en: March 625 CE
greg_text_ar: مارس 625 م
aliases: [Ohud, Hamza, archers, Jabal al-Rumat, Musab, معركة أحد, جبل الرماة, حمزة]
body_en: |
  Quraysh spent the profits of the caravan that had escaped at Badr on an army of revenge. A year later Abu Sufyan brought three thousand men, with two hundred horses, to the edge of Madinah. The Prophet ﷺ preferred to defend the town from within, but men who had missed Badr pressed him to march out, and he put on his armour. On the way Abdullah ibn Ubayy turned back with a third of the force, leaving seven hundred.

  The Prophet ﷺ drew them up with Mount Uhud at their backs and posted fifty archers under Abdullah ibn Jubayr to keep the cavalry from their rear. They were not to move until he sent for them, he said, “even if you see the birds snatching us away”. At first the Makkans broke and fled. Seeing the spoils, the archers left their post against their commander’s protests. The horsemen came in from behind, someone cried that Muhammad ﷺ was dead, and the army scattered.

  At one point only twelve men were with him. His tooth was broken, his face cut and his helmet smashed. Abu Talha covered him with a shield, Talha ibn Ubayd Allah lost the use of a hand protecting him, and Aisha and Umm Sulaym carried waterskins to the men. Afterwards Fatima washed his wound and stopped the bleeding with the ash of a burnt mat. Abu Sufyan called out that this was a day for the day of Badr, and praised his idols. The Prophet ﷺ had the Muslims answer: “God is our protector, and you have no protector.”

  Seventy Muslims were killed. Among them were the Prophet’s ﷺ uncle Hamza, struck by the javelin of Wahshi, a slave who had been promised his freedom for it, and the standard-bearer Mus‘ab ibn Umayr, whose one cloak was too short to cover both his head and his feet. They were buried in pairs, the one who knew more of the Quran being laid first. The martyrs’ cemetery lies today between the mountain and the low hill of the archers.
body_ar: |
  أنفقت قريش أرباح القافلة التي نجت يوم بدر على جيش تثأر به، فجاء أبو سفيان بعد عام بثلاثة آلاف رجل ومئتي فرس حتى نزل بأطراف المدينة. وكان رأي النبي ﷺ أن يدافع عنها من داخلها، لكن رجالًا فاتتهم بدر ألحّوا في الخروج، فلبس درعه. وفي الطريق رجع عبد الله بن أُبيّ بثلث الجيش، فبقي سبعمئة.

  وصفّهم النبي ﷺ وظهورهم إلى جبل أحد، وأقام خمسين راميًا عليهم عبد الله بن جبير رضي الله عنه يدفعون الخيل من ورائهم، وقال: «إن رأيتمونا تخطفنا الطير فلا تبرحوا مكانكم هذا حتى أرسل إليكم». وانهزم المشركون أول الأمر، فلما رأى الرماة الغنائم تركوا موضعهم وأميرهم ينهاهم، فأتت الخيل من الخلف، وصرخ صارخ أن محمدًا ﷺ قد قُتل، فتفرّق الجيش.

  ومرّت ساعة لم يبقَ معه فيها إلا اثنا عشر رجلًا، وكُسرت رَباعيته وجُرح وجهه وهُشمت خوذته. وستره أبو طلحة بترسه، وشَلّت يد طلحة بن عبيد الله وهو يقيه بها، وحملت عائشة وأم سليم القِرَب تسقيان الناس، ثم غسلت فاطمة جرحه وحبست الدم برماد حصير، رضي الله عنهم. ونادى أبو سفيان أنه يوم بيوم بدر، وافتخر بأصنامه، فأمر النبي ﷺ المسلمين أن يجيبوه: «الله مولانا ولا مولى لكم».

  واستُشهد من المسلمين سبعون، منهم حمزة رضي الله عنه عم النبي ﷺ، رماه وحشي بحربته وكان عبدًا وُعد بالعتق إن قتله، ومنهم حامل اللواء مصعب بن عمير رضي الله عنه، ولم يترك إلا كساءً يقصر عن ستر رأسه ورجليه معًا. ودُفنوا اثنين اثنين، يُقدَّم في اللحد أكثرهما أخذًا للقرآن. ومقبرة الشهداء اليوم بين الجبل وتلّ الرماة.
caveat_en: >-
  Ibn Sa‘d dates the battle to 7 Shawwal and Ibn Ishaq to the 15th. Al-Bukhari confirms that the dead were mutilated, but Ibn Ishaq’s story that Hind bint Utba chewed Hamza’s liver has no sound, unbroken chain of narrators.
caveat_ar: >-
  كانت الغزوة في السابع من شوال عند ابن سعد، وفي منتصفه عند ابن إسحاق. والتمثيل بالقتلى ثابت في البخاري، أما ما رواه ابن إسحاق من أن هند بنت عتبة لاكت كبد حمزة فليس له إسناد صحيح متصل.
sources:
  - collection: bukhari
    reference: '3039'
    search_phrase: ان رايتمونا تخطفنا الطير
  - collection: bukhari
    reference: '4043'
    search_phrase: فاصيب سبعون قتيلا
  - collection: bukhari
    reference: '4072'
    search_phrase: ان قتلت حمزه بعمي فانت حر
  - collection: bukhari
    reference: '4075'
    search_phrase: اخذت قطعه من حصير
  - collection: bukhari
    reference: '4064'
    search_phrase: نحري دون نحرك
  - collection: bukhari
    reference: '4063'
    search_phrase: رايت يد طلحه شلاء
  - collection: bukhari
    reference: '4047'
    search_phrase: لم يترك الا نمره
  - collection: bukhari
    reference: '4079'
    search_phrase: ايهم اكثر اخذا للقران
  - collection: muslim
    reference: '1791'
    search_phrase: كسرت رباعيته يوم احد
  - collection: ibn_hisham
    reference: '2/63'
    search_phrase: ممن كان فاته بدر
  - collection: ibn_hisham
    reference: '2/64'
    search_phrase: بن سلول بثلث الناس
  - collection: ibn_hisham
    reference: '2/65'
    search_phrase: وهو في سبع مائة رجل
  - collection: ibn_hisham
    reference: '2/66'
    search_phrase: وهم ثلاثة آلاف رجل
  - collection: ibn_hisham
    reference: '2/78'
    search_phrase: وخلوا ظهورنا للخيل
  - collection: ibn_hisham
    reference: '2/91'
    search_phrase: وبقرت عن كبد حمزة
  - collection: ibn_hisham
    reference: '2/100'
    search_phrase: للنصف من شوال
  - collection: ibn_sad
    reference: '2/28'
    search_phrase: تجهزوا بربح هذه العير
verses:
  - surah: 3
    ayah: 121
    relation: related
    meaning_en: Remember when you left your household in the morning to place the believers at their posts for battle. God hears and knows all.
  - surah: 3
    ayah: 128
    relation: revealed
    meaning_en: The decision is in no way yours, whether He turns to them in mercy or punishes them, for they are wrongdoers.
  - surah: 3
    ayah: 144
    relation: related
    meaning_en: >-
      Muhammad is no more than a messenger, and other messengers have come and gone before him. If he dies or is killed, will you go back to your old ways? Anyone who does so will not harm God in the least, and God will repay those who give thanks.
  - surah: 3
    ayah: 152
    relation: related
    meaning_en: God kept His promise to you while you were cutting them down by His leave, until you faltered, argued over the order and disobeyed, after He had shown you what you love. Some of you wanted this world and some wanted the next. Then He turned you away from them, to test you. He has pardoned you, and God is gracious to the believers.
