sort_order: 1500
category: life_event
era: conquest
site: prophets-mosque
title_en: The death of the Prophet
title_ar: وفاة رسول الله
hijri_text_en: Rabi al-Awwal 11 AH
hijri_text_ar: ربيع الأول 11 هـ
greg_text_en: June 632 CE
greg_text_ar: يونيو 632 م
aliases: [Wafat, Final illness, Green Dome, Death of Muhammad, الرفيق الأعلى, مرض الوفاة, الحجرة النبوية]
body_en: |
  The illness began about the end of Safar, some ten weeks after the pilgrimage. Ibn Ishaq relates that the Prophet ﷺ went out one night to ask forgiveness for the dead of al-Baqi‘, and that the pain started the next morning. As it grew worse he asked his wives’ leave to be nursed in Aisha’s room, and went there supported by al-Abbas and Ali, his feet dragging on the ground. When he could no longer lead the prayer, he ordered that Abu Bakr should.

  At dawn on the Monday, as the Muslims stood in their rows, he drew back the curtain of the room, looked at them and smiled. Anas said that they almost broke off the prayer for joy. He signed to them to finish, and let the curtain fall. People thought that he was recovering, and Abu Bakr went home to al-Sunh.

  Aisha was holding him against her chest when her brother came in with a tooth-stick. She saw him look at it, softened it and gave it to him. He kept dipping his hands in a vessel of water and wiping his face, saying, “There is no god but God. Death has its agonies.” Then he raised his hand and said, “With the highest companions,” until he died and his hand sank. He was sixty-three.

  Umar stood in the mosque insisting that he had not died and would return. Abu Bakr rode back, went in without a word to anyone, uncovered his face, kissed him and wept. Then he came out and spoke: “Whoever among you worshipped Muhammad, Muhammad has died. Whoever worshipped God, God is alive and does not die.” He recited the verse which says that messengers had passed away before him, and it was as though people had never known of it. Umar said that his legs gave way and he fell to the ground.

  The grave was dug beneath the bed on which he had died. The people came in to pray over him in groups, the men, then the women, then the children, with no one leading them. The room now lies within his mosque, beneath the Green Dome.
body_ar: |
  بدأ المرض نحو آخر صفر، بعد الحج بعشرة أسابيع تقريبًا. ويروي ابن إسحاق أن النبي ﷺ خرج ليلة يستغفر لأهل البقيع، فلما أصبح بدأ به الوجع. ولما اشتد استأذن أزواجه أن يُمرَّض في بيت عائشة، فخرج إليه بين العباس وعلي، رضي الله عنهم، ورجلاه تخطّان في الأرض. ولما عجز عن إمامة الناس أمر أن يصلي بهم أبو بكر رضي الله عنه.

  وفي فجر يوم الاثنين، والمسلمون في صفوفهم، كشف ستر الحجرة فنظر إليهم وتبسّم. قال أنس رضي الله عنه إنهم كادوا يخرجون من صلاتهم فرحًا به. فأشار إليهم أن يتمّوها وأرخى الستر. وظن الناس أنه يتماثل للشفاء، فرجع أبو بكر إلى أهله بالسُّنح.

  وكانت عائشة مسندته إلى صدرها حين دخل أخوها وبيده سواك، فرأته ينظر إليه، فليّنته وأعطته إياه. وجعل يدخل يديه في إناء ماء ويمسح وجهه ويقول: «لا إله إلا الله، إن للموت سكرات». ثم رفع يده وجعل يقول: «في الرفيق الأعلى»، حتى قُبض ومالت يده، وهو ابن ثلاث وستين.

  وقام عمر رضي الله عنه في المسجد يؤكد أنه لم يمت وأنه سيرجع. وأقبل أبو بكر على فرسه، فدخل ولم يكلّم أحدًا، فكشف عن وجهه وقبّله وبكى. ثم خرج إلى الناس فقال: «من كان منكم يعبد محمدًا فإن محمدًا قد مات، ومن كان منكم يعبد الله فإن الله حي لا يموت». وتلا الآية التي تخبر أن الرسل قد خلت من قبله، فكأن الناس لم يعلموا بها قبل ذلك. وقال عمر إن رجليه لم تحملاه حتى سقط إلى الأرض.

  وحُفر قبره تحت الفراش الذي توفي عليه. ودخل الناس يصلّون عليه جماعات، الرجال ثم النساء ثم الصبيان، لا يؤمّهم أحد. والحجرة اليوم داخل مسجده تحت القبة الخضراء.
caveat_en: >-
  The sources cited agree that he died on a Monday in Rabi al-Awwal. The 12th is the best-known date, and Ibn Sa‘d also reports the 2nd, which would fall in late May. Most Shia Muslims mark it on 28 Safar.
caveat_ar: >-
  تتفق المصادر المذكورة على أن الوفاة كانت يوم اثنين من ربيع الأول. والأشهر أنها في الثاني عشر منه، ويروي ابن سعد أيضًا أنها في الثاني، وهو يوافق أواخر مايو. ويحيي أكثر الشيعة ذكراها في الثامن والعشرين من صفر.
sources:
  - collection: bukhari
    reference: '198'
    search_phrase: استأذن أزواجه في أن يمرض
  - collection: bukhari
    reference: '4448'
    search_phrase: قد كشف ستر حجرة عائشة
  - collection: bukhari
    reference: '4449'
    search_phrase: إن للموت سكرات
  - collection: bukhari
    reference: '4454'
    search_phrase: فإن محمدا قد مات
  - collection: bukhari
    reference: '4466'
    search_phrase: وهو ابن ثلاث وستين
  - collection: ibn_hisham
    reference: '2/642'
    search_phrase: خرج إلى بقيع الغرقد
  - collection: ibn_hisham
    reference: '2/652'
    search_phrase: مروا أبا بكر فليصل بالناس
  - collection: ibn_hisham
    reference: '2/653'
    search_phrase: فرجع أبو بكر إلى أهله بالسنح
  - collection: ibn_hisham
    reference: '2/655'
    search_phrase: كما ذهب موسى بن عمران
  - collection: ibn_hisham
    reference: '2/663'
    search_phrase: يصلون عليه أرسالا
  - collection: ibn_sad
    reference: '2/208'
    search_phrase: لليلتين مضتا من شهر ربيع الأول
  - collection: ibn_sad
    reference: '2/209'
    search_phrase: لاثنتي عشرة مضت من ربيع الأول
verses:
  - surah: 3
    ayah: 144
    relation: recited
    meaning_en: Muhammad is a messenger and no more; other messengers have come and gone before him. So if he dies or is killed, will you go back the way you came? Anyone who goes back does God no harm at all, and God will repay those who give thanks.
