sort_order: 530
category: life_event
era: early_call
site: zamzam
title_en: Abu Dharr accepts Islam
title_ar: إسلام أبي ذر
hijri_text_en: c. 7 BH
hijri_text_ar: نحو 7 قبل الهجرة
greg_text_en: c. 616 CE
greg_text_ar: نحو 616 م
aliases: [Abu Dhar al-Ghifari, Abu Zar, Ghifar, أبو ذر الغفاري, غفار]
body_en: |
  Abu Dharr, of the tribe of Ghifar, heard that a man in Makkah claimed to receive news from heaven. His brother Unays, a poet, went to listen, and reported that the man taught good character and that his words were not poetry. It was not enough for Abu Dharr, who set out to see for himself.

  In his own account, in Muslim’s collection, he asked a man where to find the Prophet ﷺ. The man pointed him out to the crowd, and he was pelted with clods and bones until he fainted. He washed off the blood at Zamzam, and for thirty days and nights its water was his only food. He felt no hunger, he said, and even put on weight. One moonlit night the Prophet ﷺ came with Abu Bakr to circle the Kaaba, and Abu Dharr greeted him. Told how he had lived, the Prophet ﷺ said of the well, “It is blessed. It is food that nourishes.”

  Ibn Abbas tells it differently in al-Bukhari. Ali noticed the stranger and lodged him for three nights before asking his business, then led him discreetly to the Prophet ﷺ, and he believed on the spot. Told to go home to his people, he went first to the mosque and shouted the declaration of faith. He was beaten to the ground, until al-Abbas threw himself over him and reminded the crowd that their trade road to Syria ran through Ghifar. The next day he did it again.

  His brother, his mother and half of his tribe followed him into Islam. The other half did so when the Prophet ﷺ reached Madinah.
body_ar: |
  بلغ أبا ذر الغفاري رضي الله عنه أن رجلًا بمكة يقول إن الخبر يأتيه من السماء. فذهب أخوه أنيس، وكان شاعرًا، فسمع منه، ورجع يخبره أنه يأمر بمكارم الأخلاق وأن كلامه ليس بشعر. فلم يشفِه ذلك، وخرج ليرى بنفسه.

  وفي حديثه عند مسلم أنه سأل رجلًا عن النبي ﷺ، فأشار الرجل إليه يغري به الناس، فرموه بالمدر والعظام حتى غُشي عليه. فأتى زمزم وغسل عنه الدم، ولبث ثلاثين بين يوم وليلة لا طعام له إلا ماؤها، فلم يجد جوعًا، بل سمن. ثم جاء النبي ﷺ وأبو بكر رضي الله عنه يطوفان في ليلة مقمرة، فحيّاه أبو ذر وأخبره بحاله، فقال ﷺ عن زمزم: «إنها مباركة، إنها طعام طُعم».

  ويرويها ابن عباس رضي الله عنهما عند البخاري على وجه آخر: أن عليًّا رضي الله عنه رآه غريبًا فاستضافه ثلاث ليالٍ قبل أن يسأله عن حاجته، ثم مضى به خفية إلى النبي ﷺ، فأسلم مكانه. وأُمر بالرجوع إلى قومه، لكنه أتى المسجد أولًا ونادى بالشهادتين، فضربوه حتى أضجعوه، فأكبّ عليه العباس رضي الله عنه وذكّرهم بأن طريق تجارتهم إلى الشام على غفار. ثم عاد من الغد لمثلها.

  وأسلم بإسلامه أخوه وأمه ونصف قبيلته، وأسلم النصف الباقي حين قدم النبي ﷺ المدينة.
caveat_en: >-
  Both accounts are in the two most trusted hadith collections, and they differ on how he met the Prophet ﷺ. Neither gives a date; he is counted among the first converts, so it was probably earlier than shown.
caveat_ar: >-
  الروايتان في الصحيحين، وتختلفان في كيفية لقائه بالنبي ﷺ. وليس فيهما تاريخ، وهو معدود في السابقين إلى الإسلام، فلعل إسلامه أقدم من التاريخ المذكور.
sources:
  - collection: bukhari
    reference: '3861'
    search_phrase: لأصرخن بها بين ظهرانيهم
  - collection: muslim
    reference: '2473'
    search_phrase: إنها مباركة إنها طعام طعم
