sort_order: 700
category: life_event
era: early_call
site: baya-mosque
title_en: Six men of Yathrib believe
title_ar: إسلام ستة من أهل يثرب
hijri_text_en: c. 3 BH
hijri_text_ar: نحو 3 قبل الهجرة
greg_text_en: c. 620 CE
greg_text_ar: نحو 620 م
aliases: [Khazraj, Ansar, Helpers, Asad ibn Zurara, الخزرج, الأنصار, أسعد بن زرارة]
body_en: |
  The answer came from a handful of pilgrims. Making his usual round of the tribes, the Prophet ﷺ met a small group at al-Aqaba, the pass at the Makkah end of Mina, and asked who they were. They were men of Khazraj, one of the two Arab tribes of the oasis of Yathrib. “Will you not sit down, so that I can talk to you?” he asked. They sat, and he explained Islam and recited the Quran.

  Ibn Ishaq says that they had been prepared for this by their Jewish neighbours, who used to warn them in times of quarrel that a prophet was about to be sent. They told one another that this must be the man, and that their neighbours must not reach him first. They believed there and then.

  They also had a hope of their own. Khazraj and the other tribe, Aws, had lately fought the battle of Bu‘ath, which left their leaders dead or wounded. No people, the men said, were so divided by hatred as theirs. Perhaps God would unite them through him, and if so, no man would be mightier than he.

  There were six of them: As‘ad ibn Zurara, Awf ibn al-Harith, Rafi‘ ibn Malik, Qutba ibn Amir, Uqba ibn Amir and Jabir ibn Abdullah ibn Ri’ab. They went home and spread the word, until there was no quarter of their people in which the Prophet ﷺ was not talked of.
body_ar: |
  جاءت الاستجابة من نفر قليل من الحجاج. فبينما النبي ﷺ يطوف على القبائل كعادته، لقي رهطًا عند العقبة، في طرف منى مما يلي مكة، فسألهم من هم، فقالوا إنهم من الخزرج، إحدى قبيلتي يثرب العربيتين. فقال: «أفلا تجلسون أكلمكم؟»، فجلسوا، فعرض عليهم الإسلام وتلا عليهم القرآن.

  ويذكر ابن إسحاق أن مما هيّأهم لذلك أن جيرانهم اليهود كانوا إذا وقع بينهم شيء توعدوهم بنبي قد أظل زمانه. فقال بعضهم لبعض إنه النبي الذي كانوا يذكرون، فلا ينبغي أن يسبقهم إليه جيرانهم، وآمنوا في مجلسهم ذلك.

  وكان لهم فيه رجاء آخر، فقد اقتتل الخزرج والأوس قبل ذلك يوم بعاث، فقُتل سادتهم وجُرحوا. فقالوا إنه لا قوم بينهم من العداوة والشر ما بين قومهم، وعسى أن يجمعهم الله به، فإن جمعهم فلا رجل أعز منه.

  وكانوا ستة: أسعد بن زرارة، وعوف بن الحارث، ورافع بن مالك، وقطبة بن عامر، وعقبة بن عامر، وجابر بن عبد الله بن رئاب، رضي الله عنهم. فلما رجعوا دعوا قومهم، حتى لم تبقَ دار من دورهم إلا وفيها ذكر رسول الله ﷺ.
caveat_en: >-
  The account is Ibn Ishaq’s, from elders of Yathrib whom his informant does not name. It falls before or after the Night Journey, depending on how that is dated.
caveat_ar: >-
  الخبر من رواية ابن إسحاق عن أشياخ من أهل يثرب لم يُسمَّوا. ويقع قبل الإسراء أو بعده بحسب الخلاف في تاريخه.
sources:
  - collection: ibn_hisham
    reference: '1/428'
    search_phrase: أفلا تجلسون أكلمكم
  - collection: ibn_hisham
    reference: '1/429'
    search_phrase: فعسى أن يجمعهم الله بك
  - collection: ibn_hisham
    reference: '1/430'
    search_phrase: فلم يبق دار من دور الأنصار
  - collection: bukhari
    reference: '3777'
    search_phrase: وقتلت سرواتهم وجرحوا
