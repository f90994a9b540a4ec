sort_order: 730
category: life_event
era: early_call
site: hijr
title_en: Describing Jerusalem to Quraysh
title_ar: وصف بيت المقدس لقريش
hijri_text_en: c. 2 BH
hijri_text_ar: نحو 2 قبل الهجرة
greg_text_en: c. 621 CE
greg_text_ar: نحو 621 م
aliases: [Al-Siddiq, As-Siddeeq, Abu Bakr, Bayt al-Maqdis, Isra, الصديق, صبيحة الإسراء]
body_en: |
  In the morning the Prophet ﷺ told Quraysh where he had been. Most of them thought the claim absurd. A caravan took a month to reach Syria and a month to return, and he was saying that he had gone and come back in a night. Ibn Ishaq reports that many who had accepted Islam gave it up.

  They put him to the test in the Hijr, with questions about Jerusalem. They asked about details that he had not fixed in his memory, and he said later that he had never felt such distress. Then God raised the place before his eyes. He stood looking at it and describing its features, and there was nothing they asked that he did not answer.

  A weaker report, from his cousin Umm Hani, says that he offered evidence from the road as well. He had passed a caravan that was even then coming down the pass of al-Tan‘im, led by a grey camel carrying two sacks, one of them black. People raced to the pass, the report says, and the first thing that met them was that camel.

  People had meanwhile hurried to Abu Bakr, Ibn Ishaq relates, to see what he would make of his friend now. At first he thought that they were lying. Assured that they were not, he said, “If he said it, he has told the truth.” He already believed that news came to the Prophet ﷺ from heaven in an hour of the night or day, and that went further than the thing that astonished them. According to this report, it was on that day that the Prophet ﷺ named him al-Siddiq, the one who affirms the truth.
body_ar: |
  لما أصبح النبي ﷺ أخبر قريشًا بمسراه، فاستنكره أكثرهم، وقالوا إن العير تسير شهرًا إلى الشام وشهرًا في رجوعها، أفيذهب هو ويرجع في ليلة واحدة؟ ويروي ابن إسحاق أن كثيرًا ممن كانوا أسلموا ارتدوا يومئذ.

  وامتحنوه في الحِجر بأسئلة عن بيت المقدس، فسألوه عن أشياء لم يكن قد أثبتها. قال ﷺ: «فكُربت كربة ما كُربت مثله قط». فرفعه الله له ينظر إليه، فقام يخبرهم عن علاماته، لا يسألونه عن شيء إلا أنبأهم به.

  وفي رواية أضعف، عن ابنة عمه أم هانئ رضي الله عنها، أنه ذكر لهم علامة من الطريق أيضًا: عيرًا مر بها، وهي الآن تنحدر من ثنية التنعيم، يتقدمها جمل رمادي عليه غرارتان إحداهما سوداء. وتقول الرواية إن القوم تسابقوا إلى الثنية، فكان ذلك الجمل أول ما لقيهم.

  وكان الناس، فيما يروي ابن إسحاق، قد ذهبوا إلى أبي بكر رضي الله عنه لينظروا ما يقول في صاحبه. فظن أولًا أنهم يكذبون عليه، فلما أكدوا له الخبر قال: «والله لئن كان قاله لقد صدق». وذكر أنه يصدّقه في أن الخبر يأتيه من السماء في ساعة من ليل أو نهار، وذلك أبعد مما يعجبون منه. وفي هذه الرواية أن النبي ﷺ سمّاه يومئذ الصدّيق.
caveat_en: >-
  The questioning in the Hijr is in al-Bukhari and Muslim. The crowd’s reaction and the origin of Abu Bakr’s title come through al-Hasan al-Basri, of the next generation, who does not name his source. The report of the caravan is not established.
caveat_ar: >-
  سؤال قريش في الحِجر ثابت في الصحيحين. أما موقف الناس وسبب تلقيب أبي بكر فمن رواية الحسن البصري، وهو تابعي لم يسمّ من حدّثه. وخبر العير غير ثابت.
sources:
  - collection: bukhari
    reference: '3886'
    search_phrase: فجلا الله لي بيت المقدس
  - collection: muslim
    reference: '172'
    search_phrase: وقريش تسألني عن مسراي
  - collection: bukhari
    reference: '3888'
    search_phrase: هي رؤيا عين أريها
  - collection: ibn_hisham
    reference: '1/398'
    search_phrase: شهرا من مكة إلى الشام
  - collection: ibn_hisham
    reference: '1/399'
    search_phrase: لئن كان قاله لقد صدق
  - collection: ibn_hisham
    reference: '1/402'
    search_phrase: آية ذلك أني مررت بعير
  - collection: ibn_hisham
    reference: '1/403'
    search_phrase: يقدمها جمل أورق
verses:
  - surah: 17
    ayah: 60
    relation: revealed
    meaning_en: Remember when We told you that your Lord has all people in His grasp. We made the sight that We showed you only a test for people, and so too the tree cursed in the Quran. We give them cause to fear, but it only adds to their great defiance.
