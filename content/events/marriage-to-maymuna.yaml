sort_order: 1120
category: life_event
era: conquest
site: sarif
title_en: Marriage to Maymuna
title_ar: الزواج من ميمونة
hijri_text_en: Dhu al-Qa‘da 7 AH
hijri_text_ar: ذو القعدة 7 هـ
greg_text_en: March 629 CE
greg_text_ar: مارس 629 م
aliases: [Maimunah, Maymunah bint al-Harith, ميمونة بنت الحارث]
body_en: |
  On the journey of the make-up Umra the Prophet ﷺ married Maymuna bint al-Harith. Her sister Umm al-Fadl was the wife of his uncle al-Abbas, which made her the aunt of Ibn Abbas. Ibn Hisham relates that she put the matter in her sister’s hands, and her sister put it in those of al-Abbas. He concluded the marriage and paid a dowry of four hundred dirhams on the Prophet’s ﷺ behalf.

  The Prophet ﷺ hoped to celebrate it in Makkah. When Huwaytib ibn Abd al-Uzza came with other men of Quraysh to say that his time was up, he asked what harm it would do to let him hold the wedding among them and prepare a meal to which they would be invited. They said that they had no need of his food. So he went, leaving his freedman Abu Rafi‘ to bring Maymuna after him, and their married life began at Sarif, on the road to Madinah.

  Many years later Maymuna died at Sarif. Her nephew Yazid ibn al-Asamm said that they buried her at the very shelter where she had been a bride. Ibn Abbas was there, and told the bearers that this was the Prophet’s ﷺ wife and that they must lift her gently and not jolt her. A walled grave known as hers lies beside the highway in al-Nawwariyya, north of Makkah.
body_ar: |
  في سفر عمرة القضاء تزوج النبي ﷺ ميمونة بنت الحارث رضي الله عنها، وهي أخت أم الفضل زوجة عمه العباس، وخالة ابن عباس، رضي الله عنهم. ويروي ابن هشام أنها جعلت أمرها إلى أختها، فجعلته أختها إلى العباس، فعقد الزواج وأصدقها عن النبي ﷺ أربعمئة درهم.

  وأحب النبي ﷺ أن يكون العرس بمكة. فلما جاءه حويطب بن عبد العزى في نفر من قريش يخبرونه بانقضاء الأجل، سألهم ماذا عليهم لو تركوه يعرّس بينهم ويصنع طعامًا يحضرونه، فقالوا إنه لا حاجة لهم في طعامه. فخرج، وخلّف مولاه أبا رافع رضي الله عنه ليأتيه بميمونة، فبنى بها بسَرِف على طريق المدينة.

  وبعد سنين طويلة توفيت ميمونة بسرف، وذكر ابن أختها يزيد بن الأصم أنهم دفنوها في الظُّلّة التي زُفّت فيها. وشهد ابن عباس جنازتها، فذكّر حامليها بأنها زوج النبي ﷺ، وأوصاهم أن يرفقوا بنعشها ولا يزعزعوه. والقبر المنسوب إليها اليوم محاط بسور إلى جانب الطريق السريع في النوّارية شمال مكة.
caveat_en: >-
  Sound reports differ on one point. Ibn Abbas said that the Prophet ﷺ was still in ihram, the pilgrim’s consecrated state, when the marriage was contracted; Maymuna herself and Abu Rafi‘ said that he was not.
caveat_ar: >-
  اختلفت الروايات الصحيحة في أمر واحد: فقال ابن عباس إن النبي ﷺ عقد عليها وهو محرم، وقالت ميمونة نفسها وأبو رافع إنه كان حلالًا.
sources:
  - collection: bukhari
    reference: '4258'
    search_phrase: وبني بها وهو حلال وماتت بسرف
  - collection: bukhari
    reference: '5067'
    search_phrase: فلا تزعزعوها ولا تزلزلوها
  - collection: muslim
    reference: '1411'
    search_phrase: وكانت خالتي وخاله ابن عباس
  - collection: tirmidhi
    reference: '841'
    search_phrase: وكنت انا الرسول فيما بينهما
    grade: sahih
  - collection: tirmidhi
    reference: '845'
    search_phrase: ودفناها في الظله
    grade: sahih
  - collection: ibn_hisham
    reference: '2/372'
    search_phrase: لا حاجة لنا في طعامك
