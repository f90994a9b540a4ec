sort_order: 500
category: revelation
era: early_call
site: makkah
location_certainty: unknown
title_en: Three questions and Surah al-Kahf
title_ar: أسئلة قريش وسورة الكهف
hijri_text_en: c. 7 BH
hijri_text_ar: نحو 7 قبل الهجرة
greg_text_en: c. 616 CE
greg_text_ar: نحو 616 م
aliases: [The Cave, People of the Cave, Dhul Qarnayn, Al-Nadr ibn al-Harith, أصحاب الكهف, ذو القرنين, الروح]
body_en: |
  Looking for a way to test the Prophet ﷺ, Quraysh turned to people who had a scripture. Ibn Ishaq relates that they sent al-Nadr ibn al-Harith and Uqba ibn Abi Mu‘ayt to describe him to the Jewish scholars of Yathrib. The scholars gave them three things to ask about: some young men who had disappeared in ancient times, a traveller who had reached the east and the west of the earth, and the spirit. If he could answer, he was a prophet. If not, he was making it up.

  The Prophet ﷺ said that he would tell them the next day, and did not add “if God wills”. The next day brought nothing. Fifteen nights are said to have passed without revelation, while Makkah buzzed with talk of the promise and he grew more and more distressed.

  Then Jibril came with Surah al-Kahf, “The Cave”. It told the story of the young men who slept in the cave and that of the traveller, Dhu al-Qarnayn, and it reproached the Prophet ﷺ for wearing himself out with grief over his people. The third question was answered in Surah al-Isra: the spirit is God’s affair, and human beings have been given little knowledge. A shorter report from Ibn Abbas, in al-Tirmidhi, also has Quraysh obtaining that question from the Jews.

  Surah al-Kahf also went back to the promise that he had made. It told him never to say that he would do something tomorrow without making it depend on the will of God, and to remember his Lord whenever he forgot.
body_ar: |
  أرادت قريش أن تمتحن النبي ﷺ، فلجأت إلى أهل الكتاب. ويروي ابن إسحاق أنها بعثت النضر بن الحارث وعقبة بن أبي معيط إلى أحبار اليهود بيثرب ليصفا لهم أمره، فأشار الأحبار بأن يُسأل عن ثلاث: عن فتية ذهبوا في الدهر الأول، وعن رجل طوّاف بلغ مشارق الأرض ومغاربها، وعن الروح. فإن أجاب فهو نبي، وإلا فهو متقوّل.

  فوعدهم النبي ﷺ أن يخبرهم غدًا، ولم يقل: إن شاء الله. وجاء الغد ولم ينزل شيء، ويُذكر أن الوحي تأخر خمس عشرة ليلة، حتى أكثر أهل مكة الكلام في وعده، وحزن لذلك وشقّ عليه.

  ثم جاءه جبريل عليه السلام بسورة الكهف، وفيها خبر الفتية الذين ناموا في الكهف، وخبر الرجل الطوّاف ذي القرنين، وفيها عتاب له على شدة حزنه على قومه. وجاء جواب السؤال الثالث في سورة الإسراء: أن الروح من أمر الله، وأن الناس لم يؤتوا من العلم إلا قليلًا. وعند الترمذي رواية أقصر عن ابن عباس رضي الله عنهما، فيها أيضًا أن قريشًا أخذت هذا السؤال عن اليهود.

  وعادت سورة الكهف كذلك إلى الوعد الذي قطعه لهم، فعلّمته ألا يقول لشيء إنه فاعله غدًا إلا أن يعلّق ذلك بمشيئة الله، وأن يذكر ربه إذا نسي.
caveat_en: >-
  The full story, with the fifteen nights, lacks a sound chain of narrators and is undated. In al-Bukhari, Ibn Mas‘ud describes the question about the spirit being asked in Madinah; some scholars think that it was asked twice.
caveat_ar: >-
  القصة بطولها، وفيها الليالي الخمس عشرة، ليس لها إسناد صحيح ولا تاريخ معروف. وفي البخاري عن ابن مسعود أن السؤال عن الروح كان بالمدينة، ومن العلماء من يرى أنه تكرر.
sources:
  - collection: ibn_hisham
    reference: '1/300'
    search_phrase: إلى أحبار يهود بالمدينة
  - collection: ibn_hisham
    reference: '1/301'
    search_phrase: سلوه عن ثلاث نأمركم بهن
  - collection: ibn_hisham
    reference: '1/302'
    search_phrase: بسورة أصحاب الكهف
  - collection: ibn_hisham
    reference: '1/308'
    search_phrase: فيما سألوه عنه من أمر الروح
  - collection: tirmidhi
    reference: '3140'
    search_phrase: أعطونا شيئا نسأل عنه هذا الرجل
    grade: sahih
  - collection: bukhari
    reference: '125'
    search_phrase: في خرب المدينة
  - collection: ibn_hisham
    reference: '1/306'
    search_phrase: فيما سألوه عنه من أمر الرجل الطواف
verses:
  - surah: 18
    ayah: 9
    relation: revealed
    meaning_en: Do you suppose that the people of the cave and the inscription were a marvel among Our signs?
  - surah: 18
    ayah: 83
    relation: revealed
    meaning_en: They ask you about Dhu al-Qarnayn. Say, “I will recite to you something of his story.”
  - surah: 17
    ayah: 85
    relation: revealed
    meaning_en: They ask you about the spirit. Say, “The spirit is my Lord’s affair, and you have been given only a little knowledge.”
  - surah: 18
    ayah: 23
    relation: revealed
    meaning_en: Never say about anything, “I am going to do that tomorrow,”
  - surah: 18
    ayah: 24
    relation: revealed
    meaning_en: unless you add that it is as God wills. When you forget, call your Lord to mind, and say, “I hope that my Lord will lead me closer than this to what is right.”
