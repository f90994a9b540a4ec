sort_order: 750
category: other
era: early_call
site: madinah
title_en: Mus‘ab teaches in Yathrib
title_ar: مصعب يعلّم أهل يثرب
hijri_text_en: c. 1 BH
hijri_text_ar: نحو 1 قبل الهجرة
greg_text_en: c. 621–622 CE
greg_text_ar: نحو 621–622 م
aliases: [Musab ibn Umair, Sad ibn Muadh, Usayd ibn Hudayr, مصعب بن عمير, سعد بن معاذ, أسيد بن حضير]
body_en: |
  The Prophet ﷺ sent Mus‘ab ibn Umayr home with the twelve, to teach them the Quran and their religion. He lodged with As‘ad ibn Zurara and became known as “the Reciter”. He also led the prayers, since neither Aws nor Khazraj liked to pray behind a man of the other tribe.

  Ibn Ishaq tells of a day when the two were sitting in a walled garden with some new believers. Sa‘d ibn Mu‘adh, a chief of the clan of Abd al-Ashhal, sent his fellow chief Usayd ibn Hudayr to drive them off. Neither was yet a Muslim. Usayd stood over them, spear in hand, and accused them of making fools of the weak. Mus‘ab asked whether he would sit and listen: if he liked what he heard he could accept it, and if not, he would be spared any more. “That is fair,” said Usayd, and planted his spear in the ground. Mus‘ab explained the faith and recited the Quran. They saw Islam in Usayd’s face, they said, before he spoke.

  Usayd then contrived to send Sa‘d himself, who arrived just as angry, received the same offer and was won in the same way. He went back to his clan and asked what they thought of him. He was their chief, they said, and the wisest of them. He declared that he would not speak to any man or woman among them until they believed in God and His messenger. By evening they all had.

  It was in these early days that the Muslims of Yathrib first gathered for the Friday prayer. Ka‘b ibn Malik, after he had lost his sight, used to pray for As‘ad whenever he heard the Friday call. His son asked why. As‘ad, he said, was the first to gather them for it, and they had been forty men.

  Mus‘ab carried on until, a few clans of Aws apart, every quarter of the two tribes had Muslim men and women in it.
body_ar: |
  بعث النبي ﷺ مع الاثني عشر مصعب بن عمير رضي الله عنه، يقرئهم القرآن ويفقّههم في الدين. فنزل على أسعد بن زرارة رضي الله عنه، وعُرف بالمقرئ، وكان يصلي بهم، لأن الأوس والخزرج كره بعضهم أن يؤمه بعض.

  ويروي ابن إسحاق أنهما جلسا يومًا في بستان ومعهما نفر ممن أسلم، فبعث سعد بن معاذ صاحبَه أسيد بن حضير ليزجرهما، وهما يومئذ سيدا بني عبد الأشهل ولم يسلما بعد. فوقف أسيد عليهما بحربته يتهمهما بتسفيه الضعفاء، فقال مصعب: «أوَتجلس فتسمع، فإن رضيت أمرًا قبلته، وإن كرهته كُفّ عنك ما تكره؟». قال: «أنصفت»، وركز حربته وجلس، فكلّمه مصعب بالإسلام وقرأ عليه القرآن، فعرفا الإسلام في وجهه قبل أن يتكلم.

  ثم احتال أسيد حتى جاء سعد بنفسه مغضبًا، فسمع العرض نفسه، وأسلم كما أسلم صاحبه، رضي الله عنهما. ورجع إلى قومه فسألهم عن مكانه فيهم، فقالوا: سيدنا وأفضلنا رأيًا. فأعلن أن كلام رجالهم ونسائهم عليه حرام حتى يؤمنوا بالله ورسوله، فما أمسوا حتى أسلموا جميعًا.

  وفي تلك الأيام الأولى اجتمع مسلمو يثرب لصلاة الجمعة أول مرة. وكان كعب بن مالك رضي الله عنه، بعد أن ذهب بصره، لا يسمع أذان الجمعة إلا دعا لأسعد واستغفر له. فسأله ابنه عن ذلك، فقال إنه أول من جمّع بهم في المدينة، وكانوا يومئذ أربعين رجلًا.

  وأقام مصعب يدعو حتى لم تبقَ دار من دور القبيلتين إلا وفيها مسلمون ومسلمات، سوى بطون قليلة من الأوس.
caveat_en: >-
  Al-Bukhari records that Mus‘ab was among the first to come and teach the Quran. The scene in the garden is Ibn Ishaq’s, without an unbroken chain of narrators.
caveat_ar: >-
  روى البخاري أن مصعبًا كان من أول من قدم يقرئ الناس القرآن. أما خبر البستان فمن رواية ابن إسحاق بإسناد غير متصل.
sources:
  - collection: bukhari
    reference: '3925'
    search_phrase: أول من قدم علينا مصعب
  - collection: ibn_hisham
    reference: '1/434'
    search_phrase: فكان يسمى المقرئ بالمدينة
  - collection: ibn_hisham
    reference: '1/435'
    search_phrase: كره بعضهم أن يؤمه بعض
  - collection: ibn_hisham
    reference: '1/436'
    search_phrase: ثم ركز حربته وجلس إليهما
  - collection: ibn_hisham
    reference: '1/437'
    search_phrase: كلام رجالكم ونسائكم علي حرام
