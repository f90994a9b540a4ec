sort_order: 830
category: life_event
era: early_call
site: cave-of-thawr
title_en: 'The Hijra: three nights in the cave of Thawr'
title_ar: 'الهجرة: ثلاث ليال في غار ثور'
hijri_text_en: Safar–Rabi al-Awwal 1 AH
hijri_text_ar: صفر–ربيع الأول 1 هـ
greg_text_en: September 622 CE
greg_text_ar: سبتمبر 622 م
aliases: [Hijrah, Hegira, migration, Ghar Thawr, spider, Abu Bakr, الهجرة النبوية, ثاني اثنين, العنكبوت]
body_en: |
  Yathrib lies to the north of Makkah. The Prophet ﷺ and Abu Bakr went south, to a cave on Mount Thawr, and hid there for three nights. When Quraysh found that he was gone they offered a hundred camels to anyone who brought him back. Asma recalled that Abu Jahl came to the door with several others and demanded to know where her father was. She said that she did not know, and he slapped her so hard that her earring flew off.

  The two men depended on Abu Bakr’s household. His son Abdullah, a quick and clever youth, spent the nights with them and left before dawn, so that morning found him in Makkah as though he had slept there. All day he listened to what Quraysh were planning, and when darkness fell he carried the news up the mountain. Amir ibn Fuhayra, Abu Bakr’s freedman, grazed his sheep among the other shepherds and brought them round to the cave after nightfall, so that there was fresh milk. Ibn Ishaq adds that Amir drove the flock over Abdullah’s footprints to wipe them out, and that Asma came in the evenings with food.

  For all this care, the searchers reached the cave. Abu Bakr himself told Anas ibn Malik what happened. He looked up and saw their feet above his head, and said that if one of them only glanced down he would see them both. The Prophet ﷺ answered: “Abu Bakr, what do you think of two when God is their third?” The men went away without finding them. The Quran recalls that moment in Surah al-Tawba, with the words of comfort that he spoke to his companion and the calm that God sent down.

  Abu Bakr had brought all his money with him, five or six thousand dirhams. Back in Makkah his blind old father, Abu Quhafa, suspected that the family had been left with nothing. Asma put stones in the niche where the money used to be kept, spread a cloth over them and guided his hand to the pile, to set his mind at rest.

  After the third night the hunt had slackened, and the guide arrived with the camels as agreed. Four set out: the Prophet ﷺ, Abu Bakr, Amir riding behind Abu Bakr, and the guide, who led them below Makkah and towards the coast. They rode through the night and on until noon, when the track was empty, and stopped in the shade of a tall rock. Abu Bakr smoothed the ground with his hands, spread a fleece and kept watch while the Prophet ﷺ slept. He got some milk from a passing shepherd, cooled it with water and had it ready when he woke. “He drank,” he said, “until I was content.”

  This journey is the Hijra, from whose year the Muslim calendar is counted. The cave is a low hollow among the rocks near the top of the mountain, at the end of a long, steep climb.
body_ar: |
  تقع يثرب شمال مكة، لكن النبي ﷺ وأبا بكر رضي الله عنه اتجها جنوبًا إلى غار في جبل ثور، فاختبآ فيه ثلاث ليال. ولما فقدته قريش جعلت مئة ناقة لمن يردّه. وتذكر أسماء رضي الله عنها أن أبا جهل وقف على بابهم في نفر يسألها عن أبيها، فقالت إنها لا تدري، فلطمها لطمة أسقطت قرطها.

  واعتمد الصاحبان على آل أبي بكر. فكان ابنه عبد الله رضي الله عنه، وهو شاب فطن سريع الفهم، يبيت عندهما ثم ينصرف في السَّحَر، فيصبح في مكة كأنه بات فيها، ويتسمّع نهاره ما تدبّره قريش، فإذا أظلم الليل صعد إليهما بالخبر. وكان عامر بن فهيرة رضي الله عنه، مولى أبي بكر، يرعى الغنم مع الرعاة ثم يمرّ بها على الغار بعد العشاء فيشربان من لبنها. ويزيد ابن إسحاق أن عامرًا كان يسوق الغنم على آثار عبد الله ليمحوها، وأن أسماء كانت تأتيهما بالطعام مساءً.

  ومع هذا الحذر كله بلغ الطالبون الغار. وقد حدّث أبو بكر أنس بن مالك رضي الله عنه بما جرى: نظر فرأى أقدامهم فوق رأسه، فقال إن أحدهم لو نظر إلى قدميه لأبصرهما، فأجابه النبي ﷺ: «يا أبا بكر، ما ظنك باثنين الله ثالثهما؟». وانصرف القوم ولم يجدوهما. ويذكر القرآن تلك اللحظة في سورة التوبة، وما طمأن به النبي ﷺ صاحبه، وما أنزل الله من السكينة.

  وكان أبو بكر قد حمل معه ماله كله، خمسة آلاف درهم أو ستة. وفي مكة خشي أبوه أبو قحافة، وهو شيخ كفيف، أن يكون قد ترك أهله بلا شيء، فوضعت أسماء حجارة في الكوّة التي كان يُحفظ فيها المال، وغطّتها بثوب، ووضعت يده عليها ليطمئن.

  وبعد الليلة الثالثة هدأ الطلب، وجاء الدليل بالراحلتين في الموعد. فانطلقوا أربعة: النبي ﷺ، وأبو بكر، وعامر رديفًا لأبي بكر، والدليل الذي سلك بهم أسفل مكة نحو الساحل. وساروا ليلتهم حتى انتصف النهار وخلا الطريق، فنزلوا في ظل صخرة طويلة. وسوّى أبو بكر الأرض بيده وبسط فروة، وحرس النبي ﷺ وهو نائم، ثم أخذ لبنًا من راعٍ مرّ بهم، وبرّده بالماء وقدّمه إليه حين استيقظ. قال: «فشرب حتى رضيت».

  هذه الرحلة هي الهجرة التي يبدأ من عامها تقويم المسلمين. والغار تجويف منخفض بين الصخور قرب قمة الجبل، يُبلغ بعد صعود طويل شاق.
caveat_en: >-
  The well-known stories of a spider’s web, two doves and a tree at the mouth of the cave are in Ibn Sa‘d, but not in al-Bukhari, Muslim or Ibn Hisham. Hadith scholars differ over the report of the web, and many consider it weak; that of the doves and the tree is very weak. The story that a snake bit Abu Bakr is not established either.
caveat_ar: >-
  ما اشتهر من نسج العنكبوت والحمامتين والشجرة على فم الغار رواه ابن سعد، وليس في البخاري ولا مسلم ولا سيرة ابن هشام. واختلف أهل الحديث في خبر العنكبوت وضعّفه كثير منهم، وخبر الحمامتين والشجرة شديد الضعف. ولا تثبت كذلك قصة لدغ الحية لأبي بكر.
sources:
  - collection: bukhari
    reference: '3905'
    search_phrase: بغار في جبل ثور
  - collection: bukhari
    reference: '3653'
    search_phrase: باثنين الله ثالثهما
  - collection: muslim
    reference: '2381'
    search_phrase: نظرت الي اقدام المشركين
  - collection: bukhari
    reference: '3615'
    search_phrase: فشرب حتي رضيت
  - collection: ibn_hisham
    reference: '1/485'
    search_phrase: تأتيهما من الطعام إذا أمست
  - collection: ibn_hisham
    reference: '1/486'
    search_phrase: مائة ناقة لمن يرده عليهم
  - collection: ibn_hisham
    reference: '1/487'
    search_phrase: لطمة طرح منها قرطي
  - collection: ibn_hisham
    reference: '1/488'
    search_phrase: احتمل أبو بكر ماله كله
  - collection: ibn_hisham
    reference: '1/491'
    search_phrase: سلك بهما أسفل مكة
  - collection: ibn_sad
    reference: '1/177'
    search_phrase: وضربت العنكبوت على بابه
verses:
  - surah: 9
    ayah: 40
    relation: related
    meaning_en: 'If you do not help him, God has helped him already: when the disbelievers drove him out, one of two, when the two were in the cave and he said to his companion, “Do not grieve, God is with us.” Then God sent down His calm upon him, strengthened him with forces that you did not see, and made the word of the disbelievers the lowest. God’s word is the highest, and God is mighty and wise.'
