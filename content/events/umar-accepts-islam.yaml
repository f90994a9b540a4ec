sort_order: 490
category: life_event
era: early_call
site: dar-al-arqam
title_en: Umar accepts Islam
title_ar: إسلام عمر
hijri_text_en: c. 7 BH
hijri_text_ar: نحو 7 قبل الهجرة
greg_text_en: c. 616 CE
greg_text_ar: نحو 616 م
aliases: [Omar, Umar ibn al-Khattab, Al-Faruq, Ta-Ha, عمر بن الخطاب, الفاروق]
body_en: |
  Umar ibn al-Khattab had been one of the Muslims’ harshest tormentors. When a woman preparing to leave for Abyssinia thought that she saw sorrow in his face, her husband told her that Umar would not believe until his father’s donkey did. But the Prophet ﷺ had prayed that God would strengthen Islam with whichever of two men He loved more, Abu Jahl or Umar.

  Ibn Ishaq gives two accounts of how it happened. In the better known, Umar set out with his sword to kill the Prophet ﷺ, and learned on the way that his own sister Fatima and her husband Sa‘id had converted. He burst in on them and struck her. Ashamed at the sight of her blood, he asked for the page that they had been reading, the opening of Surah Ta Ha, and was won by it. He went on to the house by al-Safa where the Prophet ﷺ was, and declared his faith. In the other account he crept behind the covering of the Kaaba one night to overhear the Prophet ﷺ at prayer, wept at the Quran, and followed him into the street. God knows which it was, says Ibn Ishaq.

  He wanted it known. Ibn Ishaq relates that he asked who was the greatest gossip in Quraysh, and went and told him. The man ran to the mosque and shouted the news, and Umar fought those who set upon him until the sun was overhead.

  In al-Bukhari, Umar’s son Abdullah describes the uproar, which he watched from the roof as a boy. A crowd filled the valley and gathered at the house, shouting that Umar had abandoned his religion. It broke up only when al-As ibn Wa’il, a chief in a brocade coat, announced that Umar was under his protection.

  Ibn Mas‘ud said that the Muslims had been unable to pray at the Kaaba until then. “We have been strong,” he said, “ever since Umar accepted Islam.”
body_ar: |
  كان عمر بن الخطاب رضي الله عنه من أشد الناس على المسلمين، حتى إن امرأة تتجهز للهجرة إلى الحبشة رأت فيه رقة وحزنًا، فقال لها زوجها إنه لا يسلم حتى يسلم حمار الخطاب. لكن النبي ﷺ كان قد دعا الله أن يعز الإسلام بأحب الرجلين إليه: أبي جهل أو عمر.

  ويورد ابن إسحاق في إسلامه روايتين. ففي أشهرهما أنه خرج بسيفه يريد قتل النبي ﷺ، فعلم في الطريق أن أخته فاطمة وزوجها سعيدًا رضي الله عنهما قد أسلما، فدخل عليهما وضربها. فلما رأى دمها ندم، وطلب الصحيفة التي كانا يقرآنها، وفيها صدر سورة طه، فأخذت بقلبه، ومضى إلى البيت الذي فيه النبي ﷺ عند الصفا فأعلن إيمانه. وفي الأخرى أنه دخل ليلةً تحت أستار الكعبة يتسمّع صلاة النبي ﷺ، فبكى لما سمع القرآن، وتبعه في الطريق. قال ابن إسحاق: «والله أعلم أي ذلك كان».

  وأحب عمر أن يُعرف إسلامه، فيروي ابن إسحاق أنه سأل عن أنقل قريش للحديث، فغدا عليه وأخبره. فأسرع الرجل إلى باب المسجد يصرخ بالخبر، وثار الناس إلى عمر، فما زال يقاتلهم ويقاتلونه حتى قامت الشمس على رؤوسهم.

  ويروي البخاري خبر هياج الناس عن عبد الله بن عمر رضي الله عنهما، وكان غلامًا ينظر من فوق البيت: سال الوادي بالناس، واجتمعوا عند الدار يقولون إن عمر قد صبأ، ولم يتفرقوا حتى جاء العاص بن وائل، وعليه قباء من ديباج، فأعلن أنه في جواره.

  وذكر ابن مسعود رضي الله عنه أنهم لم يكونوا يقدرون على الصلاة عند الكعبة قبل ذلك، وقال: «ما زلنا أعزة منذ أسلم عمر».
caveat_en: >-
  The story of his sister and the page of Ta Ha is famous but has no sound chain of narrators, and the account at the Kaaba is not established either. The crowd at his house and Ibn Mas‘ud’s closing words are in al-Bukhari. Al-Azraqi places the conversion in Dar al-Arqam.
caveat_ar: >-
  قصة أخته وصحيفة طه مشهورة، وليس لها إسناد صحيح، وكذلك لم تثبت رواية أستار الكعبة. أما اجتماع الناس عند داره وكلمة ابن مسعود الأخيرة ففي صحيح البخاري. ويذكر الأزرقي أن إسلامه كان في دار الأرقم.
sources:
  - collection: bukhari
    reference: '3684'
    search_phrase: ما زلنا أعزة منذ أسلم عمر
  - collection: bukhari
    reference: '3864'
    search_phrase: قد سال بهم الوادي
  - collection: bukhari
    reference: '3865'
    search_phrase: وأنا غلام فوق ظهر بيتي
  - collection: tirmidhi
    reference: '3681'
    search_phrase: بأحب هذين الرجلين إليك
    grade: hasan
  - collection: ibn_hisham
    reference: '1/342'
    search_phrase: نقدر على أن نصلي عند الكعبة
  - collection: ibn_hisham
    reference: '1/343'
    search_phrase: حتى يسلم حمار الخطاب
  - collection: ibn_hisham
    reference: '1/344'
    search_phrase: ما بأخته من الدم ندم
  - collection: ibn_hisham
    reference: '1/345'
    search_phrase: ما أحسن هذا الكلام وأكرمه
  - collection: ibn_hisham
    reference: '1/346'
    search_phrase: جئتك لأومن بالله وبرسوله
  - collection: ibn_hisham
    reference: '1/347'
    search_phrase: فلما سمعت القرآن رق له قلبي
  - collection: ibn_hisham
    reference: '1/348'
    search_phrase: والله أعلم أي ذلك كان
  - collection: azraqi
    reference: '2/200'
    search_phrase: وفيه أسلم عمر بن الخطاب
  - collection: ibn_hisham
    reference: '1/349'
    search_phrase: حتى قامت الشمس على رءوسهم
verses:
  - surah: 20
    ayah: 1
    relation: related
    meaning_en: Ta Ha.
  - surah: 20
    ayah: 2
    relation: related
    meaning_en: We did not send the Quran down to you to make you suffer,
  - surah: 20
    ayah: 3
    relation: related
    meaning_en: but as a reminder for anyone who fears God.
