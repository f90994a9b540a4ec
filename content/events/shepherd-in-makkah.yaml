sort_order: 100
category: life_event
era: before_hijra
site: makkah
location_certainty: unknown
place_name_en: The pastures around Makkah
place_name_ar: في المراعي حول مكة
title_en: Herding sheep for the people of Makkah
title_ar: رعيه الغنم لأهل مكة
hijri_text_en: c. 43 BH
hijri_text_ar: نحو 43 قبل الهجرة
greg_text_en: c. 580 CE
greg_text_ar: نحو 580 م
aliases: [shepherd, qararit, راعي الغنم, قراريط]
body_en: |
  The first work that Muhammad ﷺ is known to have done for pay was herding. He spoke of it openly in later life. “God sent no prophet who had not tended sheep,” he once said. His Companions asked whether that was true of him too. “Yes,” he answered. “I used to tend them for the people of Makkah, for a few qirats.” A qirat was a small fraction of a coin.

  What he learned in the pastures stayed with him. Jabir ibn Abdullah remembered a day when they were with him picking the berries of the arak, the desert shrub whose twigs are used for cleaning the teeth. He told them to choose the black ones, which taste best. It was the kind of thing a herdsman would know, and they asked whether he had kept sheep. “Was there ever a prophet who did not?” he said.

  Little else is recorded of his youth. The biographers say that God kept him from the vices of the age, and that he grew into the best of neighbours, forbearing and truthful, far from coarse speech and never seen wrangling with anyone.

  A report in Ibn Sa‘d names one of the grazing grounds as Ajyad, and has him mention Musa and Dawud as shepherds before him. Ajyad is now a built-up quarter on the southern side of al-Masjid al-Haram.
body_ar: |
  أول عمل يُعرف أن محمدًا ﷺ أخذ عليه أجرًا هو رعي الغنم، وكان يتحدث عنه في كِبره. قال مرة: «ما بعث الله نبيًّا إلا رعى الغنم». فسأله أصحابه: وأنت؟ فقال: «نعم، كنت أرعاها على قراريط لأهل مكة». والقيراط جزء صغير من النقد.

  وبقي معه ما تعلّمه في المراعي. فقد ذكر جابر بن عبد الله رضي الله عنهما أنهم كانوا معه يومًا يجنون الكَباث، وهو ثمر الأراك الذي تُتخذ منه أعواد السواك، فأرشدهم إلى الأسود منه لأنه أطيبه. ومثل هذا إنما يعرفه الرعاة، فسألوه: أكنت ترعى الغنم؟ فقال: «وهل من نبي إلا وقد رعاها؟».

  ولم يُحفظ من أخبار صباه غير القليل. ويقول أهل السيرة إن الله صانه عن معايب الجاهلية، فشبّ أحسن قومه جوارًا، وأعظمهم حلمًا، وأصدقهم حديثًا، وأبعدهم عن الفحش، ولم يُرَ يخاصم أحدًا أو يماريه.

  وفي رواية عند ابن سعد أن أجياد كانت من مواضع رعيه، وأنه ذكر موسى وداود عليهما السلام فيمن رعى الغنم قبله. وأجياد اليوم حي عامر في الجهة الجنوبية من المسجد الحرام.
caveat_en: >-
  The reports give no date, so the year is an estimate. “Qirats” is usually understood as his wage, though a few scholars took the word for a place name. The report naming Ajyad lacks a full chain of narrators.
caveat_ar: >-
  لا تذكر الروايات تاريخًا، فالسنة تقديرية. والمشهور أن «القراريط» أجرته، وذهب بعض العلماء إلى أنها اسم موضع. ورواية أجياد ليس لها إسناد متصل.
sources:
  - collection: bukhari
    reference: '2262'
    search_phrase: على قراريط لأهل مكة
  - collection: bukhari
    reference: '3406'
    search_phrase: عليكم بالأسود منه
  - collection: ibn_hisham
    reference: '1/183'
    search_phrase: ويحوطه من أقذار الجاهلية
  - collection: ibn_sad
    reference: '1/97'
    search_phrase: وما رئي ملاحيا ولا مماريا
  - collection: ibn_sad
    reference: '1/101'
    search_phrase: أرعى غنم أهلي بأجياد
