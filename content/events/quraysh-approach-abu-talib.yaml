sort_order: 340
category: life_event
era: early_call
site: makkah
location_certainty: unknown
title_en: Quraysh press Abu Talib
title_ar: قريش تفاوض أبا طالب
hijri_text_en: c. 10 BH
hijri_text_ar: نحو 10 قبل الهجرة
greg_text_en: c. 613 CE
greg_text_ar: نحو 613 م
aliases: [Abu Taleb, sun and moon, delegation, Umara ibn al-Walid, وفد قريش, عمارة بن الوليد]
body_en: |
  Quraysh did not break with the Prophet ﷺ, Ibn Ishaq says, until he spoke against their gods. Since Abu Talib stood between them and him, a group of chiefs, among them Utba and Shayba the sons of Rabi‘a, Abu Jahl and al-Walid ibn al-Mughira, went to the old man. His nephew, they said, had insulted their gods, called them fools and declared their forefathers astray. He should either stop him or stand aside. Abu Talib answered softly and sent them away.

  The preaching went on, and they came back with a threat: restrain him, or they would fight them both until one side perished. Abu Talib dreaded a breach with his people, yet could not bring himself to give his nephew up. A well-known but weakly supported report says that he asked him not to lay on him more than he could bear, and that the Prophet ﷺ answered that he would not abandon his mission even if they put the sun in his right hand and the moon in his left. In that story he wept and turned to go, and his uncle called him back and promised never to surrender him.

  The third time they brought Umara ibn al-Walid, the strongest and handsomest youth of Quraysh. Abu Talib could adopt him, they said, and hand over his nephew to be killed: a man for a man. “You give me your son to feed for you,” he replied, “and I give you mine to kill? By God, that will never be.” Even his kinsman al-Mut‘im ibn Adi told him that the offer was fair, and from then on the hostility was open. Abu Talib called on Banu Hashim and Banu al-Muttalib to join him in protecting his nephew, and all of them did so except Abu Lahab.
body_ar: |
  يقول ابن إسحاق إن قريشًا لم تباعد النبي ﷺ حتى عاب آلهتها. ولما كان أبو طالب يحول بينهم وبينه مشى إليه جماعة من أشرافهم، منهم عتبة وشيبة ابنا ربيعة، وأبو جهل، والوليد بن المغيرة، فقالوا إن ابن أخيه سبّ آلهتهم وسفّه عقولهم وضلّل آباءهم، فإما أن يكفّه وإما أن يخلّي بينهم وبينه. فألان لهم أبو طالب القول وصرفهم.

  ومضت الدعوة، فعادوا يهددون: إما أن يكفّه، وإما أن يقاتلوهما معًا حتى يهلك أحد الفريقين. فشقّ على أبي طالب فراق قومه، ولم تطب نفسه بتسليم ابن أخيه. وفي رواية مشهورة ضعيفة الإسناد أنه سأله ألا يحمّله ما لا يطيق، فأجابه النبي ﷺ بأنه لن يترك هذا الأمر ولو وضعوا الشمس في يمينه والقمر في يساره. وتقول تلك الرواية إنه بكى وقام، فناداه عمه ووعده ألا يسلمه أبدًا.

  وفي المرة الثالثة جاؤوه بعمارة بن الوليد، أقوى فتيان قريش وأجملهم، على أن يتخذه ولدًا ويدفع إليهم ابن أخيه ليقتلوه، رجلًا برجل. فقال: «أتعطونني ابنكم أغذوه لكم، وأعطيكم ابني تقتلونه؟ هذا والله ما لا يكون أبدًا». ولامه حتى قريبه المطعم بن عدي، وزعم أن قومه أنصفوه، ومنذئذ صارت العداوة معلنة. فدعا أبو طالب بني هاشم وبني المطلب إلى أن يقوموا معه في حماية ابن أخيه، فأجابوه جميعًا إلا أبا لهب.
caveat_en: >-
  The saying about the sun and the moon has a broken chain of narrators and is not established as the words of the Prophet ﷺ. The three visits are Ibn Ishaq’s account, and are undated.
caveat_ar: >-
  عبارة الشمس والقمر إسنادها منقطع، ولا تثبت من قول النبي ﷺ. وخبر الوفود الثلاثة من رواية ابن إسحاق، وليس فيه تاريخ.
sources:
  - collection: ibn_hisham
    reference: '1/264'
    search_phrase: حتى ذكر آلهتهم وعابها
  - collection: ibn_hisham
    reference: '1/265'
    search_phrase: فقال لهم أبو طالب قولا رفيقا
  - collection: ibn_hisham
    reference: '1/266'
    search_phrase: لو وضعوا الشمس في يميني
  - collection: ibn_hisham
    reference: '1/267'
    search_phrase: أتعطونني ابنكم أغذوه لكم
  - collection: ibn_hisham
    reference: '1/269'
    search_phrase: إلا ما كان من أبي لهب
