sort_order: 710
category: revelation
era: early_call
site: hijr
title_en: The Night Journey (al-Isra)
title_ar: الإسراء
hijri_text_en: c. 2 BH
hijri_text_ar: نحو 2 قبل الهجرة
greg_text_en: c. 621 CE
greg_text_ar: نحو 621 م
aliases: [Isra and Miraj, Israa, Buraq, Al-Aqsa, Jerusalem, الإسراء والمعراج, البراق, بيت المقدس]
body_en: |
  The seventeenth surah of the Quran opens by glorifying God for carrying His servant by night from the Sacred Mosque to the Farthest Mosque, al-Aqsa. The Prophet ﷺ told his Companions the story himself, and they passed it on in several versions.

  In the one that Anas heard from Malik ibn Sa‘sa‘a, he was lying in the Hijr, beside the Kaaba, when someone came to him, opened his chest and took out his heart. A golden basin full of faith was brought, and his heart was washed and filled. Abu Dharr’s version says that the visitor was Jibril and that the water was from Zamzam.

  Then he was brought al-Buraq, a white animal larger than a donkey and smaller than a mule, which set its hoof down at the farthest point that its eye could see. He rode it to Jerusalem, tied it to the ring that the prophets used, went into the mosque and prayed two units of prayer.

  He also told of finding himself among a company of the prophets. He saw Musa standing in prayer, and Isa, who looked most like Urwa ibn Mas‘ud of Thaqif, and Ibrahim, who looked most like himself. When the time for prayer came, he led them. Ibn Ishaq’s reports set this gathering in Jerusalem.

  As he came out of the mosque, Jibril held out two vessels, one of wine and one of milk. He took the milk. Jibril told him that he had chosen the fitra, the sound nature in which people are created. From there the journey turned upwards.
body_ar: |
  تُفتتح سورة الإسراء بتسبيح الله الذي أسرى بعبده ليلًا من المسجد الحرام إلى المسجد الأقصى. وقد حدّث النبي ﷺ أصحابه بخبر تلك الليلة، فنقلوه عنه في روايات عدة.

  ففي حديث أنس عن مالك بن صعصعة رضي الله عنهما أنه كان مضطجعًا في الحِجر عند الكعبة، إذ أتاه آتٍ فشق صدره واستخرج قلبه، ثم أُتي بطست من ذهب مملوءة إيمانًا، فغُسل قلبه وحُشي. وفي حديث أبي ذر رضي الله عنه أن الآتي جبريل عليه السلام، وأن الغسل كان بماء زمزم.

  ثم أُتي بالبراق، وهو دابة بيضاء فوق الحمار ودون البغل، يضع حافره عند منتهى بصره. فركبه حتى أتى بيت المقدس، وربطه بالحلقة التي يربط بها الأنبياء، ودخل المسجد فصلى فيه ركعتين.

  وأخبر ﷺ أنه رأى نفسه في جماعة من الأنبياء عليهم السلام: رأى موسى قائمًا يصلي، وعيسى وأقرب الناس به شبهًا عروة بن مسعود الثقفي، وإبراهيم وأشبه الناس به النبي ﷺ نفسه. قال: «فحانت الصلاة فأممتهم». وتجعل روايات ابن إسحاق هذا الاجتماع في بيت المقدس.

  فلما خرج من المسجد جاءه جبريل بإناء من خمر وإناء من لبن، فاختار اللبن، فقال له جبريل: «اخترت الفطرة»، أي الخِلقة السوية التي خُلق الناس عليها. ومن هناك بدأ العروج.
caveat_en: >-
  The year and month are disputed, and the popular date of 27 Rajab has no sound basis. The starting point is given as the Hijr, his own house or, in a weak report, the house of Umm Hani. Most scholars hold that he travelled in body and awake; Ibn Ishaq also records a view that it was in spirit.
caveat_ar: >-
  اختُلف في السنة والشهر، ولا يثبت التاريخ المشهور، وهو 27 رجب. وتذكر الروايات أن البدء كان من الحِجر، أو من بيته، وفي رواية ضعيفة من بيت أم هانئ. وجمهور العلماء على أنه كان بالجسد يقظةً، ونقل ابن إسحاق قولًا بأنه كان بالروح.
sources:
  - collection: bukhari
    reference: '3887'
    search_phrase: في الحجر مضطجعا
  - collection: bukhari
    reference: '349'
    search_phrase: ثم غسله بماء زمزم
  - collection: muslim
    reference: '162'
    search_phrase: فربطته بالحلقة التي يربط به الأنبياء
  - collection: muslim
    reference: '172'
    search_phrase: فحانت الصلاة فأممتهم
  - collection: ibn_hisham
    reference: '1/397'
    search_phrase: في نفر من الأنبياء قد جمعوا
  - collection: ibn_hisham
    reference: '1/399'
    search_phrase: ولكن الله أسرى بروحه
  - collection: ibn_hisham
    reference: '1/402'
    search_phrase: نام عندي تلك الليلة في بيتي
verses:
  - surah: 17
    ayah: 1
    relation: related
    meaning_en: Far above all imperfection is He who took His servant on a journey one night, from the Sacred Mosque to the Farthest Mosque in the land that We have blessed around it, so that We might let him see some of Our signs. He is the One who hears and sees all.
