sort_order: 1160
category: revelation
era: conquest
site: madinah
location_certainty: unknown
place_name_en: Rawdat Khakh, somewhere near Madinah
place_name_ar: روضة خاخ، في موضع قرب المدينة
title_en: Hatib’s letter
title_ar: كتاب حاطب بن أبي بلتعة
hijri_text_en: Ramadan 8 AH
hijri_text_ar: رمضان 8 هـ
greg_text_en: c. December 629 CE
greg_text_ar: نحو ديسمبر 629 م
aliases: [Hatib ibn Abi Baltaa, Rawdat Khakh, Mumtahana, سورة الممتحنة]
body_en: |
  The Prophet ﷺ meant to reach Makkah before Quraysh knew that he had set out, and he prayed that spies and news would be kept from them. But Hatib ibn Abi Balta‘a, an Emigrant who had fought at Badr, wrote to warn them and paid a woman to carry the letter. Ibn Ishaq says that word of it came to the Prophet ﷺ from heaven.

  Ali told what followed. He was sent with al-Zubayr and al-Miqdad to Rawdat Khakh, where they would find a woman travelling with a letter. They galloped there and found her, and she denied having one. When they threatened to search her clothes, she drew it out of her plaited hair.

  “Hatib, what is this?” the Prophet ﷺ asked. Hatib begged him not to judge in haste. He was only an ally of Quraysh, he said, not one of them by birth. The other Emigrants had relatives in Makkah to protect their families and property; he had none, and had hoped to earn a favour that would keep his own people safe. He had not turned from his religion.

  “He has told you the truth,” said the Prophet ﷺ. Umar asked leave to execute him as a hypocrite, and was refused. Hatib had been at Badr, the Prophet ﷺ said, and for all Umar knew, God had looked upon the people of Badr and told them that they were forgiven, whatever they did. The opening of Surah al-Mumtahana was revealed about the affair.
body_ar: |
  أراد النبي ﷺ أن يبلغ مكة قبل أن تعلم قريش بمسيره، ودعا الله أن يحجب عنها العيون والأخبار. غير أن حاطب بن أبي بلتعة رضي الله عنه، وهو مهاجر شهد بدرًا، كتب إليهم ينذرهم، وجعل لامرأة أجرًا على أن تحمل الكتاب. ويذكر ابن إسحاق أن الخبر أتى النبي ﷺ من السماء.

  وروى علي ما جرى بعد ذلك: فقد بُعث مع الزبير والمقداد، رضي الله عنهم، إلى روضة خاخ حيث يجدون امرأة مسافرة معها كتاب. فانطلقوا تعدو بهم خيلهم حتى أدركوها، فأنكرت، فلما هدّدوها بتفتيش ثيابها أخرجته من ضفائرها.

  فقال النبي ﷺ: «يا حاطب، ما هذا؟» فسأله ألا يعجل عليه، وقال إنه كان حليفًا لقريش وليس من أنفسها، وإن للمهاجرين قرابات في مكة يحمون أهليهم وأموالهم، فأحب إذ فاته ذلك أن تكون له عند القوم يد يحمون بها أهله، وإنه لم يفعله ارتدادًا عن دينه.

  فقال النبي ﷺ: «أما إنه قد صدقكم». واستأذن عمر رضي الله عنه في قتله ورماه بالنفاق، فلم يأذن له، وقال: «إنه قد شهد بدرًا، وما يدريك لعل الله اطّلع على من شهد بدرًا فقال: اعملوا ما شئتم فقد غفرت لكم». وفي هذه الحادثة نزل مطلع سورة الممتحنة.
caveat_en: >-
  The date is inferred from the army’s departure soon afterwards. The pin marks Madinah, not the spot where the woman was stopped.
caveat_ar: >-
  التاريخ مستنتج من خروج الجيش بعد الحادثة بقليل، والعلامة على الخريطة تشير إلى المدينة لا إلى الموضع الذي أُدركت فيه المرأة.
sources:
  - collection: bukhari
    reference: '4274'
    search_phrase: حتى تأتوا روضة خاخ
  - collection: ibn_hisham
    reference: '2/397'
    search_phrase: خذ العيون والأخبار عن قريش
  - collection: ibn_hisham
    reference: '2/398'
    search_phrase: وجعل لها جعلا
verses:
  - surah: 60
    ayah: 1
    relation: revealed
    meaning_en: Believers, do not make allies of those who are enemies to Me and to you, reaching out to them with affection. They have denied the truth that came to you, and they expel the Messenger and you because you believe in God, your Lord. Do not do it, if you have set out to strive in My cause and to please Me. You offer them affection in private, yet I know best what you have hidden and what you have shown. Whichever of you does that has lost the level road.
