sort_order: 800
category: life_event
era: early_call
site: khadija-house
title_en: The night of departure
title_ar: ليلة الخروج
hijri_text_en: Year of the Hijra, 1 AH
hijri_text_ar: عام الهجرة، 1 هـ
greg_text_en: September 622 CE
greg_text_ar: سبتمبر 622 م
aliases: [Ali in the bed, Hijra, Hijrah, Ya Sin, مبيت علي, الهجرة]
body_en: |
  Ibn Ishaq relates that Jibril came to the Prophet ﷺ with a warning: he was not to sleep in his own bed that night. After dark the men of Quraysh gathered at his door to wait until he was asleep. Seeing them there, he asked his cousin Ali to lie on the bed and cover himself with the green Hadrami cloak in which he usually slept, and assured him that they would do him no harm.

  A report from Muhammad ibn Ka‘b, who belonged to the next generation, tells how he got away. In this telling he walked out through the watchers reciting the opening of Surah Ya Sin and scattering dust on their heads, and none of them saw him. When a passer-by told them that their man had gone, they peered inside, saw a figure under the familiar cloak and stayed where they were. Only in the morning, when Ali stood up, did they learn their mistake. Ibn Sa‘d adds that they asked him where the Prophet ﷺ was, and he said that he did not know.

  Ali had a second task. Makkans who were anxious about their valuables used to leave them with the Prophet ﷺ, because they knew his honesty. Ali stayed behind for three days and nights until every deposit was back with its owner, and only then set out to follow him.
body_ar: |
  يروي ابن إسحاق أن جبريل عليه السلام جاء النبي ﷺ ينهاه أن يبيت تلك الليلة على فراشه. فلما أظلم الليل اجتمع رجال قريش على بابه ينتظرون نومه، فلما رآهم أمر ابن عمه عليًّا رضي الله عنه أن ينام على الفراش ويتغطى ببرده الحضرمي الأخضر الذي اعتاد أن ينام فيه، وطمأنه أنه لن يصيبه منهم مكروه.

  وتصف رواية عن محمد بن كعب، وهو من التابعين، كيف خرج. ففيها أنه مرّ بين الراصدين يتلو أوائل سورة يس وينثر التراب على رؤوسهم فلم يره أحد منهم. ولما أخبرهم عابر أن صاحبهم قد مضى تطلّعوا إلى الداخل، فرأوا نائمًا عليه البرد الذي يعرفونه، فلزموا مكانهم، ولم يتبيّنوا خطأهم حتى أصبحوا وقام علي. ويزيد ابن سعد أنهم سألوه عن رسول الله ﷺ فقال إنه لا علم له به.

  وكانت لعلي مهمة ثانية؛ فقد اعتاد أهل مكة أن يودعوا النبي ﷺ ما يخافون عليه لما يعلمون من أمانته. فأقام علي ثلاث ليال بأيامها حتى ردّ الودائع إلى أصحابها، ثم خرج ليلحق به.
caveat_en: >-
  Ali’s night in the bed is widely reported, though scholars dispute the strength of the reports. The story of the dust comes from a narrator who did not meet the Prophet ﷺ and is not established. The sources do not name the house; it is assumed to be Khadija’s.
caveat_ar: >-
  مبيت علي في الفراش مشهور، وفي قوة أسانيده خلاف. أما قصة التراب فرواها من لم يلقَ النبي ﷺ، وهي غير ثابتة. ولا تسمّي المصادر الدار، وإنما يُستنتج أنها دار خديجة.
sources:
  - collection: ibn_hisham
    reference: '1/482'
    search_phrase: لا تبت هذه الليلة على فراشك
  - collection: ibn_hisham
    reference: '1/483'
    search_phrase: فجعل ينثر ذلك التراب
  - collection: ibn_hisham
    reference: '1/485'
    search_phrase: الودائع التي كانت عنده للناس
  - collection: ibn_hisham
    reference: '1/493'
    search_phrase: بمكة ثلاث ليال وأيامها
  - collection: ibn_sad
    reference: '1/177'
    search_phrase: فقال لا علم لي به
verses:
  - surah: 36
    ayah: 9
    relation: related
    meaning_en: >-
      We have walled them in, in front and behind, and drawn a cover over them, so they cannot see.
