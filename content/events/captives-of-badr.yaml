sort_order: 950
category: revelation
era: conquest
site: madinah
title_en: The captives of Badr
title_ar: أسرى بدر
hijri_text_en: Ramadan 2 AH
hijri_text_ar: رمضان 2 هـ
greg_text_en: March 624 CE
greg_text_ar: مارس 624 م
aliases: [prisoners of Badr, ransom, أسارى بدر, الفداء]
body_en: |
  The Muslims had seventy prisoners, some of them their own close relatives, and the Prophet ﷺ asked what should be done with them. Abu Bakr said that they were cousins and kinsmen: a ransom would strengthen the Muslims, and God might yet guide them. Umar held that they were the leaders of unbelief and should be put to death. The Prophet ﷺ preferred Abu Bakr’s view.

  The next day Umar found the two of them weeping. Verses had been revealed that reproved the taking of ransom before the enemy’s power was broken, though they went on to make lawful what had been taken.

  Ibn Ishaq relates that two prisoners, al-Nadr ibn al-Harith and Uqba ibn Abi Mu‘ayt, were executed on the road to Madinah. The rest were shared out among the Companions with the instruction: “Treat the captives well.” Mus‘ab’s brother Abu Aziz, who was one of them, said that the Helpers who held him gave him their bread at every meal and ate dates themselves. He would hand it back in embarrassment, and they would return it untouched. The Prophet’s ﷺ uncle al-Abbas was brought in without a garment, and a shirt was found for him.

  Ransoms ranged from one thousand to four thousand dirhams, and some who had nothing were freed without payment. When Umar asked to pull out the front teeth of the orator Suhayl ibn Amr, so that he could never make speeches against the Prophet ﷺ again, the Prophet ﷺ refused to mutilate him.
body_ar: |
  صار في أيدي المسلمين سبعون أسيرًا، بعضهم من أقرب أقاربهم، فاستشار النبي ﷺ في أمرهم. فقال أبو بكر رضي الله عنه إنهم بنو العم والعشيرة، وإن الفدية قوة للمسلمين، وعسى الله أن يهديهم. ورأى عمر رضي الله عنه أن يُقتلوا لأنهم أئمة الكفر. فمال النبي ﷺ إلى رأي أبي بكر.

  فلما كان الغد وجدهما عمر يبكيان؛ إذ نزلت آيات تعاتب على أخذ الفداء قبل كسر شوكة العدو، ثم تحلّ لهم ما أخذوا.

  ويروي ابن إسحاق أن أسيرين، هما النضر بن الحارث وعقبة بن أبي معيط، قُتلا في الطريق إلى المدينة. وفرّق النبي ﷺ الباقين بين أصحابه وقال: «استوصوا بالأسارى خيرًا». وكان منهم أبو عزيز أخو مصعب رضي الله عنه، فذكر أن الأنصار الذين كان عندهم يخصّونه بالخبز في غدائهم وعشائهم ويأكلون التمر، فيستحيي ويردّه، فيعيدونه إليه لا يمسّونه. وجيء بالعباس رضي الله عنه عم النبي ﷺ وليس عليه ثوب، فالتُمس له قميص.

  وكان الفداء من ألف درهم إلى أربعة آلاف، وأُطلق بعض من لا مال له بغير فداء. واستأذن عمر في نزع ثنيّتي سهيل بن عمرو حتى لا يقوم خطيبًا على النبي ﷺ أبدًا، فأبى النبي ﷺ أن يمثّل به.
caveat_en: >-
  Ibn Sa‘d reports that a captive with no money could earn his freedom by teaching ten children of Madinah to write. That report comes from a later narrator, and scholars dispute its strength. Ibn Ishaq’s details are also less firmly transmitted than the consultation, which is in Muslim.
caveat_ar: >-
  روى ابن سعد أن من لا مال له من الأسرى كان يعلّم عشرة من غلمان المدينة الكتابة فداءً له، وهي رواية عن أحد التابعين اختلف العلماء في قوتها. وتفاصيل ابن إسحاق كذلك دون خبر المشورة في الثبوت، فهو في صحيح مسلم.
sources:
  - collection: muslim
    reference: '1763'
    search_phrase: ما ترون في هؤلاء الاساري
  - collection: bukhari
    reference: '3008'
    search_phrase: ولم يكن عليه ثوب
  - collection: ibn_hisham
    reference: '1/644'
    search_phrase: قتل النضر بن الحارث
  - collection: ibn_hisham
    reference: '1/645'
    search_phrase: استوصوا بالأسارى خيرا
  - collection: ibn_hisham
    reference: '1/649'
    search_phrase: لا أمثل به فيمثل الله بي
  - collection: ibn_hisham
    reference: '1/660'
    search_phrase: أربعة آلاف درهم للرجل
  - collection: ibn_sad
    reference: '2/16'
    search_phrase: عشرة غلمان من غلمان المدينة
verses:
  - surah: 8
    ayah: 67
    relation: revealed
    meaning_en: It is not for a prophet to hold captives until he has broken the enemy’s power in the land. You want the passing goods of this world, but God wants the hereafter. God is mighty and wise.
  - surah: 8
    ayah: 68
    relation: revealed
    meaning_en: Had a decree from God not gone before, a great punishment would have come upon you for what you took.
  - surah: 8
    ayah: 69
    relation: revealed
    meaning_en: So enjoy what you have gained as lawful and good, and be mindful of God. God is forgiving and merciful.
  - surah: 8
    ayah: 70
    relation: related
    meaning_en: >-
      Prophet, tell the prisoners whom you all hold: “Should God know your hearts to have good in them, you will receive from Him something better than what was taken from you, and His forgiveness. God is forgiving and merciful.”
