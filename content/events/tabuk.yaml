sort_order: 1360
category: battle
era: conquest
site: tabuk
title_en: The expedition to Tabuk
title_ar: غزوة تبوك
hijri_text_en: Rajab 9 AH
hijri_text_ar: رجب 9 هـ
greg_text_en: c. October 630 CE
greg_text_ar: نحو أكتوبر 630 م
aliases: [Tabouk, Army of hardship, Kab ibn Malik, جيش العسرة, كعب بن مالك, الثلاثة الذين خلفوا]
body_en: |
  Word reached Madinah that the Byzantines and their Arab allies were massing in Syria. The Prophet ﷺ usually concealed where he was going, but this time he said so openly, because the road was long and the enemy many. It was fiercely hot, the land was in drought and the fruit was ripe. Uthman gave more than anyone to equip what became known as the Army of Hardship. Seven poor men who asked for mounts were told that there were none, and went away in tears.

  Ali, left behind as his deputy, protested at staying with the women and children. “Are you not content to be to me as Harun was to Musa,” the Prophet ﷺ asked, “except that there is no prophet after me?”

  Ibn Sa‘d says that thirty thousand marched, two or three to a camel, and stayed twenty nights at Tabuk. No army came to meet them. The ruler of Ayla and the people of Jarba’ and Adhruh made peace and agreed to pay tribute, and the Prophet ﷺ turned home.

  More than eighty men who had stayed away came with excuses, and he took them at their word. Ka‘b ibn Malik admitted that he had none: he had never been stronger or better off, and had simply put off leaving from one day to the next. Two others told the same truth. For fifty nights no one was allowed to speak to the three. The king of Ghassan wrote inviting Ka‘b to join him, and Ka‘b put the letter in the oven. Then one dawn a voice cried from Mount Sal‘, “Ka‘b ibn Malik, rejoice!” Their pardon had been revealed. He gave the man who had called out the only two garments he owned, and borrowed others to go to the mosque.
body_ar: |
  بلغ المدينة أن الروم وحلفاءهم من العرب يحشدون في الشام. وكان النبي ﷺ يخفي وجهته عادة، لكنه صرّح بها هذه المرة لبعد الطريق وكثرة العدو. وكان الحر شديدًا والبلاد مجدبة والثمار قد طابت. وأنفق عثمان رضي الله عنه ما لم ينفق أحد مثله في تجهيز الجيش الذي عُرف بجيش العسرة. وجاء سبعة من الفقراء يسألون ما يركبونه فلم يجدوا، فانصرفوا يبكون.

  واستخلف النبي ﷺ عليًّا رضي الله عنه، فشقّ عليه أن يبقى مع النساء والصبيان، فقال له النبي ﷺ: «ألا ترضى أن تكون مني بمنزلة هارون من موسى، إلا أنه ليس نبي بعدي؟»

  ويذكر ابن سعد أنهم ساروا ثلاثين ألفًا، الرجلان والثلاثة على بعير، وأقاموا بتبوك عشرين ليلة، فلم يلقهم جيش. وصالح صاحبُ أيلة وأهلُ جرباء وأذرح على الجزية، ثم قفل النبي ﷺ راجعًا.

  وجاءه بضعة وثمانون من المتخلفين يعتذرون، فقبل منهم ظاهرهم. أما كعب بن مالك رضي الله عنه فأقرّ بأنه لا عذر له، فما كان قط أقوى ولا أيسر، وإنما ظل يؤجل الخروج يومًا بعد يوم. وصدق مثله رجلان آخران، فنُهي الناس عن كلام الثلاثة خمسين ليلة. وكتب ملك غسان إلى كعب يدعوه إليه، فألقى الكتاب في التنور. ثم سمع ذات فجر صارخًا من جبل سلع: «يا كعب بن مالك، أبشر!» فقد نزلت توبتهم. فكسا المبشّر ثوبيه وما يملك غيرهما، واستعار ثوبين ومضى إلى المسجد.
caveat_en: >-
  No fighting took place at Tabuk. The size of the army is the biographers’ estimate, and Ibn Ishaq gives the stay as between ten and twenty nights. Al-Bukhari’s report does not say what Ali was left in charge of; Ibn Ishaq says that it was the family of the Prophet ﷺ, and Ibn Sa‘d names Muhammad ibn Maslama as the deputy over Madinah.
caveat_ar: >-
  لم يقع في تبوك قتال. وعدد الجيش من تقدير أصحاب السير، ومدة الإقامة عند ابن إسحاق بضع عشرة ليلة. ولا تبيّن رواية البخاري على أي شيء استُخلف علي رضي الله عنه، وعند ابن إسحاق أن النبي ﷺ خلّفه على أهله، وعند ابن سعد أن الذي استُخلف على المدينة محمد بن مسلمة رضي الله عنه.
sources:
  - collection: bukhari
    reference: '4418'
    search_phrase: فلبثنا على ذلك خمسين ليلة
  - collection: bukhari
    reference: '4416'
    search_phrase: بمنزلة هارون من موسى
  - collection: ibn_hisham
    reference: '2/516'
    search_phrase: وشدة من الحر وجدب
  - collection: ibn_hisham
    reference: '2/518'
    search_phrase: نفقة عظيمة لم ينفق أحد مثلها
  - collection: ibn_hisham
    reference: '2/525'
    search_phrase: وأتاه أهل جرباء وأذرح
  - collection: ibn_hisham
    reference: '2/527'
    search_phrase: بتبوك بضع عشرة ليلة
  - collection: ibn_sad
    reference: '2/125'
    search_phrase: قدم تبوك في ثلاثين ألفا
  - collection: ibn_sad
    reference: '2/126'
    search_phrase: الرجلان والثلاثة على بعير
  - collection: ibn_hisham
    reference: '2/519'
    search_phrase: على أهله وأمره بالإقامة فيهم
verses:
  - surah: 9
    ayah: 117
    relation: revealed
    meaning_en: God has shown His pardon to the Prophet, and to the Emigrants and Helpers who went with him when times were hardest, after the hearts of one group of them had come close to slipping. Then He pardoned them. He is gentle with them, and merciful.
  - surah: 9
    ayah: 118
    relation: revealed
    meaning_en: And to the three whose case was put off, until the earth, wide as it is, closed in on them, and their own souls closed in on them, and they knew that there was no refuge from God except with Him. Then He turned to them so that they might repent. God is the one who accepts repentance, the merciful.
