sort_order: 1070
category: revelation
era: conquest
site: usfan
title_en: Surah al-Fath on the way home
title_ar: نزول سورة الفتح في طريق العودة
hijri_text_en: Late 6 AH
hijri_text_ar: أواخر 6 هـ
greg_text_en: c. April 628 CE
greg_text_ar: نحو أبريل 628 م
aliases: [Fath, Victory, Kura al-Ghamim, كراع الغميم, الفتح المبين]
body_en: |
  The Muslims turned back towards Madinah without having seen the Kaaba, and Anas remembered the sorrow and dejection among them. One night Umar, riding beside the Prophet ﷺ, asked him something three times and got no answer. He reproached himself for pestering him and rode on to the front, afraid that a revelation would come about him. Before long he heard his name being called.

  “A surah has been sent down to me tonight,” the Prophet ﷺ told him, “that is dearer to me than everything on which the sun rises.” He recited Surah al-Fath, which opens by calling what had happened a clear victory. Umar heard it to the end and asked whether this really was a victory. “Yes,” he said. The surah goes on to speak of the pledge under the tree, the tribes who had stayed at home, and the dream, which was still to be fulfilled.

  The early scholar al-Zuhri explained the name. Until then the two sides had met only to fight. Under the truce people felt safe, mixed and talked, and in two years as many entered Islam as in all the years before, or more. Ibn Hisham offers the proof: the Prophet ﷺ went to al-Hudaybiya with fourteen hundred, and to Makkah two years later with ten thousand. Al-Bara’ ibn Azib used to tell the next generation that they thought of the taking of Makkah as the victory, but that for the Companions the victory was the pledge at al-Hudaybiya.
body_ar: |
  انصرف المسلمون إلى المدينة ولم يروا الكعبة، ويذكر أنس رضي الله عنه ما خالطهم من الحزن والكآبة. وذات ليلة كان عمر رضي الله عنه يسير مع النبي ﷺ، فسأله عن شيء ثلاث مرات فلم يجبه. فلام نفسه على إلحاحه، وتقدّم أمام الناس خائفًا أن ينزل فيه قرآن، فما لبث أن سمع من يناديه.

  فقال له النبي ﷺ: «لقد أُنزلت عليّ الليلة سورة لهي أحب إليّ مما طلعت عليه الشمس»، وقرأ سورة الفتح التي تبدأ بتسمية ما جرى فتحًا مبينًا. فسمعها عمر إلى آخرها، ثم سأل: أوَفتحٌ هو؟ قال: «نعم». وتمضي السورة فتذكر البيعة تحت الشجرة، والأعراب الذين تخلّفوا، والرؤيا التي لم يحن تحقّقها بعد.

  وفسّر الزهري هذه التسمية بأن الفريقين لم يكونا يلتقيان إلا للقتال، فلما كانت الهدنة أمن الناس وتلاقوا وتحادثوا، فدخل في الإسلام في سنتين مثل من دخل فيه قبل ذلك أو أكثر. واستدل له ابن هشام بأن النبي ﷺ خرج إلى الحديبية في ألف وأربعمئة، ثم خرج إلى مكة بعد سنتين في عشرة آلاف. وكان البراء بن عازب رضي الله عنهما يقول للتابعين إنهم يعدّون الفتح فتح مكة، أما الصحابة فيعدّونه بيعة الرضوان يوم الحديبية.
caveat_en: >-
  Al-Bukhari and Muslim name no place. A weak report in Abu Dawud has the Prophet ﷺ recite the surah at Kura‘ al-Ghamim, near Usfan, where the pin is set.
caveat_ar: >-
  لا يسمّي البخاري ولا مسلم موضعًا. وفي رواية ضعيفة عند أبي داود أن النبي ﷺ قرأ السورة عند كراع الغميم قرب عسفان، وهناك وُضعت العلامة.
sources:
  - collection: bukhari
    reference: '4177'
    search_phrase: لقد انزلت علي الليله سوره
  - collection: bukhari
    reference: '3182'
    search_phrase: اوفتح هو قال نعم
  - collection: bukhari
    reference: '4150'
    search_phrase: ونحن نعد الفتح بيعه الرضوان
  - collection: muslim
    reference: '1786'
    search_phrase: يخالطهم الحزن والكابه
  - collection: abudawud
    reference: '2736'
    search_phrase: عند كراع الغميم
    grade: daif
  - collection: ibn_hisham
    reference: '2/320'
    search_phrase: نزلت سورة الفتح
  - collection: ibn_hisham
    reference: '2/322'
    search_phrase: ولقد دخل في تينك السنتين
verses:
  - surah: 48
    ayah: 1
    relation: revealed
    meaning_en: We have given you a clear victory,
  - surah: 48
    ayah: 2
    relation: revealed
    meaning_en: so that God may forgive you your past and future faults, complete His favour to you and guide you on a straight path,
  - surah: 48
    ayah: 3
    relation: revealed
    meaning_en: >-
      and so that God may give you His powerful support.
  - surah: 48
    ayah: 4
    relation: revealed
    meaning_en: It is He who sent down calm into the hearts of the believers, to add faith to their faith. The forces of the heavens and the earth are God’s, and God is all-knowing and wise.
