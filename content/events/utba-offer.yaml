sort_order: 480
category: life_event
era: early_call
site: masjid-al-haram
title_en: Utba’s offer and Surah Fussilat
title_ar: عرض عتبة وسورة فصلت
hijri_text_en: c. 7 BH
hijri_text_ar: نحو 7 قبل الهجرة
greg_text_en: c. 616 CE
greg_text_ar: نحو 616 م
aliases: [Utbah ibn Rabiah, Abu al-Walid, Ha Mim, عتبة بن ربيعة]
body_en: |
  After Hamza’s conversion, with the believers visibly increasing, Utba ibn Rabi‘a proposed that Quraysh try a bargain. Ibn Ishaq relates that he left their circle and went over to the Prophet ﷺ, who was sitting alone in the mosque. He called him nephew, acknowledged his high birth, and asked him to consider some proposals. “Speak, Abu al-Walid,” said the Prophet ﷺ. “I am listening.”

  If he wanted money, Utba said, they would collect enough to make him the richest of them. If he wanted honour, they would decide nothing without him. If he wanted a kingdom, they would make him king. And if what came to him was a spirit that he could not drive off, they would spend their own wealth on a cure.

  The Prophet ﷺ let him finish, and asked him to listen in turn. He then recited Surah Fussilat from its beginning. Utba sat silent, leaning back on his hands, until the recitation reached the verse of prostration. The Prophet ﷺ prostrated himself and told him that he had now heard, and the choice was his.

  His friends remarked that he was coming back with a different face. He told them that he had never heard anything like it, and that it was not poetry, sorcery or soothsaying. They should leave the man alone: if the other Arabs destroyed him, Quraysh would be spared the trouble, and if he prevailed, his glory would be theirs. They said that he had been bewitched. “That is my opinion,” he answered. “Do as you see fit.”
body_ar: |
  لما أسلم حمزة رضي الله عنه ورأت قريش المسلمين يزيدون، اقترح عليها عتبة بن ربيعة أن تساوم النبي ﷺ. فيروي ابن إسحاق أنه قام من ناديهم إليه وهو جالس في المسجد وحده، فناداه بابن أخيه، وذكر مكانه في النسب، وسأله أن ينظر في أمور يعرضها عليه، فقال ﷺ: «قل يا أبا الوليد، أسمع».

  فقال عتبة إنه إن كان يريد مالًا جمعوا له حتى يكون أكثرهم مالًا، وإن كان يريد شرفًا سوّدوه فلا يقطعون أمرًا دونه، وإن كان يريد ملكًا ملّكوه، وإن كان الذي يأتيه تابعًا من الجن لا يستطيع ردّه بذلوا أموالهم في علاجه.

  وتركه النبي ﷺ حتى فرغ، ثم قال: «فاسمع مني»، وقرأ عليه سورة فصلت من أولها، وعتبة منصت قد اعتمد على يديه خلف ظهره. فلما بلغ السجدة سجد، ثم قال: «قد سمعت يا أبا الوليد ما سمعت، فأنت وذاك».

  ورأى أصحاب عتبة أنه رجع بغير الوجه الذي ذهب به. فأخبرهم أنه سمع قولًا ما سمع مثله قط، ليس بشعر ولا سحر ولا كهانة، ونصحهم أن يخلّوا بين الرجل وما هو فيه: فإن أصابته العرب كُفوه بغيرهم، وإن ظهر فعزّه عزهم. فقالوا إنه سحره بلسانه، فقال: «هذا رأيي فيه، فاصنعوا ما بدا لكم».
caveat_en: >-
  Ibn Ishaq’s report goes back to a narrator of the next generation, who does not name his source. Some hadith scholars accept the story because it is also told by other routes.
caveat_ar: >-
  تنتهي رواية ابن إسحاق إلى راوٍ من التابعين لم يسمّ من حدّثه، وقد قبل بعض أهل الحديث القصة لمجيئها من طرق أخرى.
sources:
  - collection: ibn_hisham
    reference: '1/293'
    search_phrase: قل يا أبا الوليد أسمع
  - collection: ibn_hisham
    reference: '1/294'
    search_phrase: بغير الوجه الذي ذهب به
verses:
  - surah: 41
    ayah: 1
    relation: recited
    meaning_en: Ha Mim.
  - surah: 41
    ayah: 2
    relation: recited
    meaning_en: "This is sent down from the Most Compassionate, the Most Merciful:"
  - surah: 41
    ayah: 3
    relation: recited
    meaning_en: a book whose verses are set out clearly, an Arabic recitation for people who know,
  - surah: 41
    ayah: 4
    relation: recited
    meaning_en: bringing good news and warning. Yet most of them have turned away, and so they do not hear.
