sort_order: 930
category: revelation
era: conquest
site: madinah
title_en: The qibla turns to the Kaaba
title_ar: تحويل القبلة إلى الكعبة
hijri_text_en: Rajab or Sha‘ban 2 AH
hijri_text_ar: رجب أو شعبان 2 هـ
greg_text_en: Early 624 CE
greg_text_ar: أوائل 624 م
aliases: [Qiblah, Qiblatayn, Qiblatain, direction of prayer, Jerusalem, مسجد القبلتين, بيت المقدس]
body_en: |
  For sixteen or seventeen months after the Hijra the Muslims prayed towards Jerusalem. In Makkah, Ibn Abbas said, the Prophet ﷺ had been able to face it with the Kaaba in front of him. In Madinah the two lay in opposite directions. He longed to face the Kaaba, and would look up at the sky, until the verse came that told him to turn towards the Sacred Mosque.

  Al-Bara’ ibn Azib relates that the first prayer he performed in the new direction was the afternoon prayer. A man who had prayed with him then passed another mosque, where the people were bowing, and swore by God that he had just prayed with the Prophet ﷺ towards Makkah. They turned round as they were, without breaking off. The news reached Quba during the dawn prayer, and there too the worshippers, who were facing Syria, wheeled about to face the Kaaba.

  The Jews of Madinah, who had been pleased that he prayed towards Jerusalem, disapproved of the change. The Muslims had a worry of their own: what of their friends who had died before it, having only ever prayed the other way? The answer was revealed that God would not let their faith go to waste.

  Ibn Sa‘d records a report that the command came while the Prophet ﷺ was leading the noon prayer among Banu Salima, and that he turned halfway through. Their mosque, in the north-west of Madinah, is still called Masjid al-Qiblatayn, the mosque of the two qiblas.
body_ar: |
  صلى المسلمون بعد الهجرة إلى بيت المقدس ستة عشر شهرًا أو سبعة عشر. وذكر ابن عباس رضي الله عنهما أن النبي ﷺ كان بمكة يستقبله والكعبة بين يديه، أما في المدينة فهما في جهتين متقابلتين. وكان يحب أن يستقبل الكعبة، ويرفع بصره إلى السماء، حتى نزلت الآية تأمره أن يولّي وجهه نحو المسجد الحرام.

  ويروي البراء بن عازب رضي الله عنهما أن أول صلاة صلاها إلى القبلة الجديدة صلاة العصر. فخرج رجل ممن صلى معه فمرّ بأهل مسجد وهم راكعون، فشهد بالله أنه صلى مع رسول الله ﷺ نحو مكة، فداروا كما هم ولم يقطعوا صلاتهم. وبلغ الخبر قباء في صلاة الصبح ووجوه الناس إلى الشام، فاستداروا إلى الكعبة.

  وأنكر التحويلَ يهودُ المدينة، وكانت صلاته إلى بيت المقدس تعجبهم. أما المسلمون فشغلهم أمر آخر: ما حال إخوانهم الذين ماتوا ولم يصلّوا إلا إلى القبلة الأولى؟ فنزل الجواب بأن الله لا يضيّع إيمانهم.

  وينقل ابن سعد رواية أن الأمر جاء والنبي ﷺ يصلي الظهر بأصحابه في بني سَلِمة، فاستدار في منتصف الصلاة. وما زال مسجدهم في شمال غرب المدينة يسمى مسجد القبلتين.
caveat_en: >-
  Ibn Sa‘d dates the change to mid-Rajab and Ibn Ishaq to Sha‘ban. Al-Bukhari and Muslim do not name the mosque where it happened, and Ibn Sa‘d also records that it was the Prophet’s own.
caveat_ar: >-
  كان التحويل في منتصف رجب عند ابن سعد، وفي شعبان عند ابن إسحاق. ولا يسمّي البخاري ولا مسلم المسجد الذي وقع فيه، وينقل ابن سعد أيضًا أنه كان في المسجد النبوي.
sources:
  - collection: bukhari
    reference: '40'
    search_phrase: فداروا كما هم قبل البيت
  - collection: bukhari
    reference: '403'
    search_phrase: فاستداروا الي الكعبه
  - collection: muslim
    reference: '525'
    search_phrase: حتي نزلت الايه التي في البقره
  - collection: ibn_sad
    reference: '1/186'
    search_phrase: فسمي المسجد مسجد القبلتين
  - collection: ibn_sad
    reference: '1/187'
    search_phrase: والكعبة بين يديه
  - collection: ibn_hisham
    reference: '1/606'
    search_phrase: صرفت القبلة في شعبان
verses:
  - surah: 2
    ayah: 143
    relation: revealed
    meaning_en: 'So We have made you a balanced community, that you may be witnesses to mankind and the Messenger a witness to you. We set the direction that you used to face only to know those who follow the Messenger from those who turn on their heels. It was hard, except for those whom God guided. God would never let your faith go to waste: God is kind and merciful to people.'
  - surah: 2
    ayah: 144
    relation: revealed
    meaning_en: We have seen you turning your face to the sky, and We will turn you to a direction that pleases you. So turn your face towards the Sacred Mosque, and wherever you all are, turn your faces towards it. Those who were given the Scripture know that this is the truth from their Lord, and God is not unaware of what they do.
