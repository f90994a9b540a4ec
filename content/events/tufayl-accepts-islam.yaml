sort_order: 590
category: life_event
era: early_call
site: kaaba
title_en: Al-Tufayl of Daws accepts Islam
title_ar: إسلام الطفيل الدوسي
hijri_text_en: c. 3 BH
hijri_text_ar: نحو 3 قبل الهجرة
greg_text_en: c. 619 CE
greg_text_ar: نحو 619 م
aliases: [Tufail ibn Amr, Al-Dawsi, Daus, الطفيل بن عمرو, دوس]
body_en: |
  Quraysh made a practice of warning visitors against the Prophet ﷺ. When al-Tufayl ibn Amr, a poet and a nobleman of the tribe of Daws, came to Makkah, they told him that this man’s speech worked like sorcery, parting a man from his father, his brother and his wife. In the story that Ibn Ishaq passes on, they frightened him so thoroughly that he stuffed his ears with cotton before going to the mosque.

  The Prophet ﷺ was praying by the Kaaba, and some of the words reached him all the same. He reasoned that he was an intelligent man and a poet, well able to tell good from bad, and had no cause not to listen. He followed the Prophet ﷺ home, confessed to the cotton and asked to hear more. He had never heard finer words, he said, or anything more just, and he accepted Islam.

  His father and his wife believed when he returned, but the rest of Daws were slow. He came back and asked the Prophet ﷺ to pray against them. The prayer, which al-Bukhari records, was instead: “O God, guide Daws and bring them.” Ibn Ishaq adds that he was sent home with instructions to be gentle. Years later, at the time of Khaybar, he arrived in Madinah with seventy or eighty households of his tribe.
body_ar: |
  كانت قريش تحذّر من النبي ﷺ كل من قدم عليها. فلما جاء مكةَ الطفيلُ بن عمرو رضي الله عنه، وكان شاعرًا شريفًا في قبيلة دوس، قالوا له إن كلام هذا الرجل كالسحر، يفرّق بين المرء وأبيه وأخيه وزوجته. وفي القصة التي ينقلها ابن إسحاق أنهم ما زالوا يخوّفونه حتى حشا أذنيه قطنًا حين غدا إلى المسجد.

  وكان النبي ﷺ يصلي عند الكعبة، فبلغه مع ذلك بعض قوله. فقال في نفسه إنه رجل لبيب شاعر لا يخفى عليه الحسن من القبيح، فما يمنعه أن يسمع؟ وتبعه إلى بيته، وأخبره بخبر القطن، وسأله أن يعرض عليه أمره. قال: «فلا والله ما سمعت قولًا قط أحسن منه، ولا أمرًا أعدل منه»، وأسلم.

  ولما رجع أسلم أبوه وزوجته، وأبطأت عليه دوس، فعاد يسأل النبي ﷺ أن يدعو عليهم، فكان دعاؤه فيما رواه البخاري: «اللهم اهدِ دوسًا وائتِ بهم». ويزيد ابن إسحاق أنه أمره أن يرجع إليهم ويرفق بهم. وبعد سنين قدم الطفيل المدينة، أيام خيبر، بسبعين أو ثمانين بيتًا من قومه.
caveat_en: >-
  Ibn Ishaq gives the story of the cotton without a chain of narrators or a date. Al-Bukhari records only the prayer for Daws, which may belong to a later visit.
caveat_ar: >-
  أورد ابن إسحاق قصة القطن بلا إسناد ولا تاريخ. ولم يروِ البخاري إلا الدعاء لدوس، ولعله كان في قدوم لاحق.
sources:
  - collection: ibn_hisham
    reference: '1/382'
    search_phrase: حتى حشوت في أذني
  - collection: ibn_hisham
    reference: '1/383'
    search_phrase: ولا أمرا أعدل منه
  - collection: ibn_hisham
    reference: '1/384'
    search_phrase: فادعهم وارفق بهم
  - collection: ibn_hisham
    reference: '1/385'
    search_phrase: بسبعين أو ثمانين بيتا من دوس
  - collection: bukhari
    reference: '4392'
    search_phrase: اللهم اهد دوسا
