sort_order: 910
category: other
era: conquest
site: prophets-mosque
title_en: The first call to prayer
title_ar: بدء الأذان
hijri_text_en: c. 1 AH
hijri_text_ar: نحو 1 هـ
greg_text_en: c. 623 CE
greg_text_ar: نحو 623 م
aliases: [Adhan, Azan, Athan, Bilal, muezzin, بلال, أول أذان]
body_en: |
  In their first days in Madinah the Muslims had no signal for prayer. They judged the time as best they could and gathered. When they discussed the problem, one suggested raising a flag, another a horn like that of the Jews, and another a wooden clapper like that of the Christians. Umar asked why they did not simply send a man to call people, and the Prophet ﷺ told Bilal to get up and do so.

  The words of the call came through Abdullah ibn Zayd, one of the Helpers, who went home preoccupied because the Prophet ﷺ was. He dreamed that a man passed him carrying a clapper, and he asked to buy it for calling people to prayer. The man offered to show him something better, and taught him the phrases that begin “God is greatest” and go on to the two testimonies of faith and the summons to prayer and to success.

  In the morning he told the Prophet ﷺ, who said: “It is a true vision, God willing.” He was to teach it to Bilal, whose voice carried better. So Abdullah stood beside Bilal, giving him the phrases, and Bilal called them out. Umar heard from his house and hurried over, trailing his cloak, to say that he had seen the same dream.

  A woman of Banu al-Najjar recalled that her house was among the tallest near the mosque. Bilal would come before daybreak and sit on its roof, watching for the dawn.
body_ar: |
  لم يكن للمسلمين أول قدومهم المدينة نداء للصلاة، وإنما كانوا يقدّرون وقتها فيجتمعون. فلما تشاوروا في ذلك اقترح بعضهم نصب راية، وبعضهم بوقًا كبوق اليهود، وبعضهم ناقوسًا كناقوس النصارى. وأشار عمر رضي الله عنه بأن يبعثوا رجلًا ينادي بالصلاة، فأمر النبي ﷺ بلالًا رضي الله عنه أن يقوم فينادي.

  أما ألفاظ الأذان فجاءت على يد عبد الله بن زيد الأنصاري رضي الله عنه، وكان قد انصرف مهمومًا لهمّ رسول الله ﷺ. فرأى في منامه رجلًا يحمل ناقوسًا، فسأله أن يبيعه إياه ليدعوا به إلى الصلاة، فعرض عليه الرجل ما هو خير منه، وعلّمه الكلمات التي تبدأ بالتكبير، ثم الشهادتين، ثم الدعوة إلى الصلاة والفلاح.

  فلما أصبح أخبر النبي ﷺ، فقال: «إنها لرؤيا حق إن شاء الله»، وأمره أن يلقيها على بلال لأنه أندى صوتًا. فقام عبد الله إلى جنب بلال يلقّنه وبلال يؤذّن. وسمع عمر الصوت وهو في بيته، فخرج مسرعًا يجرّ رداءه، وأخبر أنه رأى مثل ما رأى.

  وتذكر امرأة من بني النجار أن بيتها كان من أطول البيوت حول المسجد، فكان بلال يأتي في السَّحَر فيجلس على سطحه يرقب الفجر.
caveat_en: >-
  Scholars place this in either the first or the second year after the Hijra.
caveat_ar: >-
  اختلف العلماء: أكان ذلك في السنة الأولى من الهجرة أم في الثانية.
sources:
  - collection: bukhari
    reference: '604'
    search_phrase: يا بلال قم فناد بالصلاه
  - collection: abudawud
    reference: '498'
    search_phrase: انصب رايه عند حضور الصلاه
    grade: hasan
  - collection: abudawud
    reference: '499'
    search_phrase: فانه اندي صوتا منك
    grade: hasan_sahih
  - collection: ibn_hisham
    reference: '1/509'
    search_phrase: من أطول بيت حول المسجد
