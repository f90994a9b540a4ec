sort_order: 510
category: revelation
era: early_call
site: kaaba
title_en: "A compromise refused: Surah al-Kafirun"
title_ar: رفض المساومة وسورة الكافرون
hijri_text_en: c. 7 BH
hijri_text_ar: نحو 7 قبل الهجرة
greg_text_en: c. 616 CE
greg_text_ar: نحو 616 م
aliases: [Kafiroon, The Disbelievers, قل يا أيها الكافرون]
body_en: |
  Four elders of Quraysh stopped the Prophet ﷺ as he was circling the Kaaba, Ibn Ishaq was told. They were al-Aswad ibn al-Muttalib, al-Walid ibn al-Mughira, Umayya ibn Khalaf and al-As ibn Wa’il, and what they proposed was a partnership in worship.

  They would worship what he worshipped, and he would worship what they did. Neither side could lose, they argued. If his God turned out to be better than their gods, they would have had their share of the benefit, and if theirs were better, he would have had his.

  The reply was the six short verses of Surah al-Kafirun, which refuse the exchange, repeat the refusal, and end by leaving each side to its own religion. Ibn Ishaq explains their sense: if the price of their worshipping God was that he should worship their idols, he had no need of it.
body_ar: |
  اعترض النبيَّ ﷺ وهو يطوف بالكعبة، فيما بلغ ابن إسحاق، أربعةٌ من شيوخ قريش: الأسود بن المطلب، والوليد بن المغيرة، وأمية بن خلف، والعاص بن وائل، وعرضوا عليه شركة في العبادة.

  قالوا: «هلمّ فلنعبد ما تعبد، وتعبد ما نعبد». وحجتهم أن أحدًا لن يخسر: فإن كان معبوده خيرًا من آلهتهم فقد أخذوا بحظهم منه، وإن كانت آلهتهم خيرًا فقد أخذ بحظه منها.

  فجاء الجواب في سورة الكافرون بآياتها الست القصار، ترفض هذه المبادلة وتكرر الرفض، ثم تُختم بترك كل فريق ودينه. ويفسر ابن إسحاق معناها بأنهم إن كانوا لا يعبدون الله إلا أن يعبد هو أصنامهم، فلا حاجة له بذلك منهم.
caveat_en: >-
  Ibn Ishaq gives this occasion for the surah without a chain of narrators or a date.
caveat_ar: >-
  أورد ابن إسحاق سبب النزول هذا بلا إسناد ولا تاريخ.
sources:
  - collection: ibn_hisham
    reference: '1/362'
    search_phrase: هلم فلنعبد ما تعبد
verses:
  - surah: 109
    ayah: 1
    relation: revealed
    meaning_en: Say, “You who refuse to believe,
  - surah: 109
    ayah: 2
    relation: revealed
    meaning_en: what you worship is not what I worship,
  - surah: 109
    ayah: 3
    relation: revealed
    meaning_en: and you are no worshippers of the One I worship.”
  - surah: 109
    ayah: 6
    relation: revealed
    meaning_en: “Your religion is your own, and my religion is my own.”
