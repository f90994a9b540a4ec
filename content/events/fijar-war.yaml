sort_order: 120
category: battle
era: before_hijra
site: ukaz
title_en: The Fijar war
title_ar: حرب الفجار
hijri_text_en: c. 33 BH
hijri_text_ar: نحو 33 قبل الهجرة
greg_text_en: c. 590 CE
greg_text_ar: نحو 590 م
aliases: [Harb al-Fijar, Fujjar, Sacrilegious War, Hawazin, سوق عكاظ, هوازن]
body_en: |
  The Arabs kept four sacred months in which no blood was to be shed, and the fair of Ukaz met under that truce. One year al-Nu‘man ibn al-Mundhir, king of al-Hira, sent a caravan to the fair under the protection of Urwa al-Rahhal of Hawazin. Al-Barrad, a man of Kinana, followed it, caught Urwa off his guard and killed him. The war that followed was called al-Fijar, the sacrilege, because it broke the sanctity of the month.

  Quraysh, who stood with Kinana, heard the news at Ukaz and left before Hawazin knew. They were pursued to the edge of Makkah’s sanctuary, where the pursuers held back and called out a challenge for the same nights of the next year. Both sides spent the year preparing. When they met, the morning went to Hawazin and the other tribes of Qays, and the later part of the day to Quraysh and Kinana. Then the young Utba ibn Rabi‘a called for peace. The dead were counted, and Quraysh paid blood money for the number by which their enemy’s losses exceeded their own.

  Ibn Hisham relates that the uncles of Muhammad ﷺ took him along on some of the days of fighting, and that he later said, “I used to gather arrows for my uncles,” meaning those that the enemy had shot at them. A report in Ibn Sa‘d has him shooting some himself. Ukaz lies on the plain north-east of Ta’if.
body_ar: |
  كانت العرب تعظّم أربعة أشهر حُرُم لا يُسفك فيها دم، وفي أمانها تقوم سوق عكاظ. وفي إحدى السنين بعث النعمان بن المنذر ملك الحيرة قافلة إلى السوق في جوار عروة الرحّال من هوازن، فتبعه البرّاض، وهو رجل من كنانة، حتى أصاب منه غفلة فقتله. فسُمّيت الحرب التي تلت ذلك حرب الفِجار، لما انتُهك فيها من حرمة الشهر.

  وبلغ الخبر قريشًا بعكاظ، وكانت مع كنانة، فارتحلت قبل أن تشعر هوازن. ثم لحق بهم رجال هوازن حتى حدود الحرم، فأمسكوا عنهم وواعدوهم الليالي نفسها من العام المقبل. وقضى الفريقان سنة يتأهبان، فلما التقيا كان الظفر أول النهار لهوازن وسائر قيس، ثم صار لقريش وكنانة. ونادى عتبة بن ربيعة، وهو شاب، إلى الصلح، فعدّوا القتلى، ودفعت قريش دية من زاد من قتلى قيس على قتلاها.

  ويروي ابن هشام أن أعمام محمد ﷺ أخرجوه معهم في بعض أيامها، وأنه قال فيما بعد: «كنت أَنبُل على أعمامي»، أي يردّ عليهم نبل عدوهم إذا رماهم به. وفي رواية عند ابن سعد أنه رمى فيها بأسهم. وتقع عكاظ في السهل الممتد شمال شرقي الطائف.
caveat_en: >-
  No sound chain of narrators establishes that he was present. Ibn Ishaq and Ibn Sa‘d make him twenty at the time, the age followed here; Ibn Hisham says fourteen or fifteen.
caveat_ar: >-
  لم يثبت حضوره هذه الحرب بإسناد صحيح. وكان عمره عشرين سنة عند ابن إسحاق وابن سعد، وهو ما اعتمدناه، وأربع عشرة أو خمس عشرة عند ابن هشام.
sources:
  - collection: bukhari
    reference: '3197'
    search_phrase: منها أربعة حرم
  - collection: ibn_hisham
    reference: '1/184'
    search_phrase: هاجت حرب الفجار بين قريش
  - collection: ibn_hisham
    reference: '1/185'
    search_phrase: فلذلك سمي الفجار
  - collection: ibn_hisham
    reference: '1/186'
    search_phrase: كنت أنبل على أعمامي
  - collection: ibn_hisham
    reference: '1/187'
    search_phrase: كان الظفر لكنانة على قيس
  - collection: ibn_hisham
    reference: '1/11'
    search_phrase: النعمان بن المنذر ملك الحيرة
  - collection: ibn_sad
    reference: '1/101'
    search_phrase: بلطيمة له إلى سوق عكاظ
  - collection: ibn_sad
    reference: '1/102'
    search_phrase: فاصطلحوا على أن عدوا القتلى
