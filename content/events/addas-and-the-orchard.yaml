sort_order: 630
category: life_event
era: early_call
site: addas-mosque
title_en: The orchard and Addas
title_ar: البستان وعدّاس
hijri_text_en: c. 3 BH
hijri_text_ar: نحو 3 قبل الهجرة
greg_text_en: c. 619 CE
greg_text_ar: نحو 619 م
aliases: [Adas, Nineveh, Jonah, Yunus, Prayer of Taif, دعاء الطائف, نينوى]
body_en: |
  Ibn Ishaq relates that the crowd at Ta’if drove the Prophet ﷺ into a walled orchard belonging to two Makkans, Utba and Shayba, the sons of Rabi‘a. There his pursuers turned back, and he sat in the shade of a vine. The biographer passes on, as something he was told, a prayer that begins: “O God, to You I complain of my weak strength, my few means and how little I count among people.” It goes on to say that so long as God is not angry with him, he does not mind.

  The owners, the story continues, had watched it all, and the tie of kinship stirred in them. They sent over their Christian slave, Addas, with a bunch of grapes on a dish. The Prophet ﷺ said, “In the name of God,” before he ate. Addas studied his face and remarked that nobody in that country spoke such words. Asked where he came from, he said Nineveh. “The town of the righteous man Yunus son of Matta,” said the Prophet ﷺ. When Addas wondered how he could know of Yunus, he answered, “He is my brother. He was a prophet, and I am a prophet.”

  Addas is said to have bent and kissed his head, hands and feet, and to have told his dismayed masters that the man had spoken of something only a prophet would know. A small mosque among the gardens of Ta’if bears the name of Addas today.
body_ar: |
  يروي ابن إسحاق أن أهل الطائف ألجؤوا النبي ﷺ إلى بستان لرجلين من أهل مكة، هما عتبة وشيبة ابنا ربيعة، فرجع عنه من كان يتبعه، وجلس في ظل شجرة عنب. وينقل فيما ذُكر له دعاءً أوله: «اللهم إليك أشكو ضعف قوتي، وقلة حيلتي، وهواني على الناس»، وفيه: «إن لم يكن بك عليّ غضب فلا أبالي».

  وتمضي الرواية فتذكر أن صاحبَي البستان رأيا ما لقي، فتحركت له رحمهما، وبعثا إليه غلامًا لهما نصرانيًّا اسمه عدّاس بقطف من عنب في طبق. فقال النبي ﷺ قبل أن يأكل: «باسم الله»، فتأمل عدّاس وجهه وقال إن أهل هذه البلاد لا يقولون هذا الكلام. فسأله عن بلده، فأخبره أنه من نينوى، فقال: «من قرية الرجل الصالح يونس بن متّى». فعجب عدّاس من معرفته بيونس عليه السلام، فقال ﷺ: «ذاك أخي، كان نبيًّا وأنا نبي».

  ويُروى أن عدّاسًا أكبّ عليه يقبّل رأسه ويديه وقدميه، فلما أنكر عليه سيداه قال لهما إنه أخبره بأمر لا يعلمه إلا نبي. وبين بساتين الطائف اليوم مسجد صغير يحمل اسم عدّاس.
caveat_en: >-
  The prayer and the meeting with Addas are well loved, but neither has a sound, unbroken chain of narrators, so they cannot be taken as established. The mosque’s link to the orchard is local tradition.
caveat_ar: >-
  الدعاء وقصة عدّاس مشهوران، لكن ليس لهما إسناد صحيح متصل، فلا يُجزم بثبوتهما. ونسبة موضع المسجد إلى البستان مما يتناقله أهل البلد.
sources:
  - collection: ibn_hisham
    reference: '1/420'
    search_phrase: اللهم إليك أشكو ضعف قوتي
  - collection: ibn_hisham
    reference: '1/421'
    search_phrase: وأنا رجل من أهل نينوى
