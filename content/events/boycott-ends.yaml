sort_order: 580
category: other
era: early_call
site: masjid-al-haram
title_en: The boycott ends
title_ar: نقض الصحيفة
hijri_text_en: c. 3 BH
hijri_text_ar: نحو 3 قبل الهجرة
greg_text_en: c. 619 CE
greg_text_ar: نحو 619 م
aliases: [Hisham ibn Amr, Zuhayr ibn Abi Umayya, Termites, Sahifa, نهاية الحصار, الأرضة]
body_en: |
  The boycott was broken from inside Quraysh. Ibn Ishaq relates that Hisham ibn Amr went to Zuhayr ibn Abi Umayya, whose mother was a daughter of Abd al-Muttalib, and asked how he could eat and dress in comfort while his uncles were cut off. Zuhayr said that he was only one man. Hisham offered to stand with him. In the same way he won over al-Mut‘im ibn Adi, Abu al-Bakhtari and Zam‘a ibn al-Aswad. The five met by night at al-Hajun and agreed that Zuhayr would speak first.

  In the morning Zuhayr circled the Kaaba, then faced the people and swore that he would not sit down until the unjust document was torn up. Abu Jahl called him a liar. One after another the other four spoke up and disowned the pact. “This was settled by night,” said Abu Jahl. Al-Mut‘im got up to tear the sheet, and found that termites had eaten all of it but the words “In Your name, O God”.

  Ibn Hisham and Ibn Sa‘d add that the Prophet ﷺ had already told Abu Talib about the termites, and that Abu Talib had staked his nephew on it, offering to hand him over if it proved untrue. In Ibn Sa‘d’s account the dissenters then armed themselves, went to the ravine and told the two clans to return to their homes. It was the tenth year of the mission.
body_ar: |
  جاء نقض المقاطعة من داخل قريش. فيروي ابن إسحاق أن هشام بن عمرو مشى إلى زهير بن أبي أمية، وأمه بنت عبد المطلب، فسأله كيف يرضى أن يأكل ويلبس وأخواله محاصرون. فقال زهير إنه رجل واحد، فعرض هشام أن يكون معه. وبمثل ذلك ضم إليهما المطعم بن عدي وأبا البختري وزمعة بن الأسود. واجتمع الخمسة ليلًا بالحجون، واتفقوا على أن يبدأ زهير بالكلام.

  فلما أصبحوا طاف زهير بالبيت، ثم أقبل على الناس وأقسم ألا يقعد حتى تُشقّ الصحيفة الظالمة. فكذّبه أبو جهل، فتكلم الأربعة واحدًا بعد واحد يتبرؤون منها، فقال أبو جهل: «هذا أمر قُضي بليل». وقام المطعم ليشقها، فوجد الأرضة قد أكلتها إلا «باسمك اللهم».

  ويزيد ابن هشام وابن سعد أن النبي ﷺ كان قد أخبر أبا طالب بأمر الأرضة، وأن أبا طالب عرض على قريش أن يدفع إليهم ابن أخيه إن لم يكن الأمر كما قال. وفي رواية ابن سعد أن المعترضين لبسوا السلاح بعد ذلك، ومضوا إلى بني هاشم وبني المطلب فأمروهم بالخروج إلى مساكنهم، وكان ذلك في السنة العاشرة من البعثة.
caveat_en: >-
  The stories of the five men and of the termites come from the early biographers, without unbroken chains of narrators.
caveat_ar: >-
  خبر الرجال الخمسة وخبر الأرضة من روايات كتب السيرة، وليس لهما إسناد متصل.
sources:
  - collection: ibn_hisham
    reference: '1/375'
    search_phrase: إنما أنا رجل واحد
  - collection: ibn_hisham
    reference: '1/376'
    search_phrase: هذا أمر قضي بليل
  - collection: ibn_hisham
    reference: '1/377'
    search_phrase: سلط الأرضة على صحيفة قريش
  - collection: ibn_sad
    reference: '1/163'
    search_phrase: سلط على صحيفتكم الأرضة
  - collection: ibn_sad
    reference: '1/164'
    search_phrase: خروجهم من الشعب في السنة العاشرة
