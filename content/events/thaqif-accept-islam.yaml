sort_order: 1370
category: other
era: conquest
site: taif
title_en: Thaqif accept Islam and al-Lat is demolished
title_ar: إسلام ثقيف وهدم اللات
hijri_text_en: Ramadan 9 AH
hijri_text_ar: رمضان 9 هـ
greg_text_en: c. December 630 CE
greg_text_ar: نحو ديسمبر 630 م
aliases: [Al-Lat, Urwa ibn Masud, Al-Mughira, Year of Delegations, وفد ثقيف, عروة بن مسعود, عام الوفود]
body_en: |
  After the siege was lifted, Urwa ibn Mas‘ud, a much-loved chief of Thaqif, followed the Prophet ﷺ, accepted Islam and went home to preach it, although he was warned that his people would kill him. They shot him with arrows as he called to them from an upper room, and killed him. But within months they saw that the tribes around them had all become Muslim and that none of them could travel in safety. They sent six men to Madinah, led by Abd Yalil ibn Amr, who arrived in the month that the Prophet ﷺ returned from Tabuk.

  Ibn Ishaq describes the bargaining. Lodged in a tent in the mosque, the envoys asked to keep their idol, al-Lat, for three years. He refused. They came down a year at a time, and finally to one month, and he would name no term at all. They asked to be excused from prayer, and from breaking their idols with their own hands. He granted the second request, but said, “There is no good in a religion without prayer.”

  They accepted Islam and fasted the rest of Ramadan with him. He put one of the youngest, Uthman ibn Abi al-As, in charge of them, because he was the keenest to learn the Quran, and told him to keep the prayer short and measure people by the weakest among them.

  He sent Abu Sufyan and al-Mughira ibn Shu‘ba back with them to Ta’if. Al-Mughira, himself of Thaqif, took a pickaxe to al-Lat while his clan stood guard and the women of the town came out weeping for her.
body_ar: |
  بعد رفع الحصار لحق عروة بن مسعود رضي الله عنه، وكان سيدًا محبوبًا في ثقيف، بالنبي ﷺ فأسلم، ورجع يدعو قومه مع أنه حُذّر من أنهم قاتلوه. فرموه بالنبل وهو يدعوهم من غرفة عالية له فقتلوه. ثم رأوا بعد أشهر أن من حولهم من العرب قد أسلموا، وأنه لا يأمن لهم طريق، فأوفدوا إلى المدينة ستة على رأسهم عبد ياليل بن عمرو، فقدموا في الشهر الذي رجع فيه النبي ﷺ من تبوك.

  ويصف ابن إسحاق التفاوض: فقد ضُربت لهم قبة في ناحية المسجد، وسألوا أن يُترك لهم صنمهم اللات ثلاث سنين، فأبى. فما زالوا ينقصون سنة سنة حتى سألوا شهرًا واحدًا، فأبى أن يسمّي لهم أجلًا. وسألوه أن يعفيهم من الصلاة ومن كسر أوثانهم بأيديهم، فأجابهم إلى الثانية وقال: «لا خير في دين لا صلاة فيه».

  فأسلموا وصاموا معه بقية رمضان. وأمّر عليهم عثمان بن أبي العاص رضي الله عنه، وهو من أحدثهم سنًّا، لأنه كان أحرصهم على تعلّم القرآن، وأوصاه أن يخفّف الصلاة ويقدر الناس بأضعفهم.

  وبعث معهم إلى الطائف أبا سفيان والمغيرة بن شعبة رضي الله عنهما. فعلا المغيرة، وهو ثقفي، اللات يضربها بالمعول، وعشيرته قائمة تحميه، وخرجت نساء ثقيف يبكين عليها.
caveat_en: >-
  The delegation met the Prophet ﷺ in Madinah; the pin marks Ta’if, where al-Lat stood. The details are Ibn Ishaq’s. He gives the saying about prayer without a complete chain of narrators, and a similar one in Abu Dawud is graded weak.
caveat_ar: >-
  لقي الوفد النبي ﷺ في المدينة، والعلامة على الخريطة عند الطائف حيث كانت اللات. والتفاصيل من رواية ابن إسحاق. وقد أورد القول في الصلاة بغير إسناد متصل، وفي سنن أبي داود نحوه بإسناد ضُعِّف.
sources:
  - collection: ibn_hisham
    reference: '2/537'
    search_phrase: وقدم عليه في ذلك الشهر وفد ثقيف
  - collection: ibn_hisham
    reference: '2/538'
    search_phrase: رموه بالنبل من كل وجه
  - collection: ibn_hisham
    reference: '2/539'
    search_phrase: لا يأمن لكم سرب
  - collection: ibn_hisham
    reference: '2/540'
    search_phrase: لا خير في دين لا صلاة
  - collection: ibn_hisham
    reference: '2/541'
    search_phrase: علاها يضربها بالمعول
  - collection: abudawud
    reference: '3026'
    search_phrase: ولا خير في دين ليس فيه ركوع
    grade: daif
