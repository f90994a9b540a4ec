sort_order: 940
category: battle
era: conquest
site: badr
title_en: The Battle of Badr
title_ar: غزوة بدر الكبرى
hijri_text_en: 17 Ramadan 2 AH
hijri_text_ar: 17 رمضان 2 هـ
greg_text_en: March 624 CE
greg_text_ar: مارس 624 م
aliases: [Badar, Ghazwat Badr, Yawm al-Furqan, Abu Jahl, معركة بدر, يوم الفرقان]
body_en: |
  Word reached Madinah that Abu Sufyan was on his way home from Syria with a great caravan of Quraysh. The Prophet ﷺ set out to intercept it with a little over three hundred men, most of them Helpers. Many stayed behind, since nobody expected a battle. But Abu Sufyan learned of the danger, sent a rider to rouse Makkah and slipped away along the coast. He then told the relief force that it could go home. Some did. Abu Jahl insisted on marching to the wells of Badr and feasting there for three days, so that the Arabs would hear of it and fear them.

  When he learned that an army was coming, the Prophet ﷺ asked for advice. Al-Miqdad said that they would not tell him, as Musa’s people had told Musa, to go and fight with his Lord while they sat still; they would fight on his right and his left, before him and behind him. Still he asked, for the Helpers had promised only to defend him in their own town. Sa‘d ibn Mu‘adh understood and answered for them: if he led them into the sea, they would follow, and not one would stay behind.

  Two captured water carriers could not say how large the enemy was, but knew that it slaughtered nine or ten camels a day. The Prophet ﷺ put it at between nine hundred and a thousand men. Rain firmed the soft ground for the Muslims and held up Quraysh, so that the Muslims reached the water first.

  Umar described how the Prophet ﷺ looked at the two armies, faced the qibla and stretched out his hands. “O God, fulfil what You promised me,” he prayed. “O God, if this band of Muslims perishes, You will not be worshipped on earth.” He went on until his cloak fell from his shoulders. Abu Bakr put it back, held him from behind and told him that God would keep His promise. The Quran says that the prayer was answered with a thousand angels.

  The fighting began on the morning of Friday, 17 Ramadan, with single combat. Utba ibn Rabi‘a, his brother Shayba and his son al-Walid were met by Hamza, Ali and Ubayda ibn al-Harith. All three Makkans fell, and Ubayda was mortally wounded. Then the lines closed. Abd al-Rahman ibn Awf found himself between two youths of the Helpers, each of whom quietly asked him to point out Abu Jahl. When he did, they rushed at him together and cut him down.

  Seventy of Quraysh were killed and seventy captured; the Muslims lost fourteen. Twenty-four of the Makkan chiefs were thrown into a well. Before leaving on the third day the Prophet ﷺ stood at its edge and called them by name: “We have found what our Lord promised us to be true. Have you found what your Lord promised to be true?” Badr is now a town south-west of Madinah, where the martyrs’ graves lie within a walled cemetery.
body_ar: |
  بلغ المدينةَ أن أبا سفيان مقبل من الشام في قافلة عظيمة لقريش، فخرج النبي ﷺ يعترضها في ثلاثمئة وبضعة عشر رجلًا أكثرهم من الأنصار، وتخلّف كثيرون لأنهم لم يتوقعوا قتالًا. لكن أبا سفيان علم بالخطر، فبعث راكبًا يستنفر مكة، ونجا بالقافلة من طريق الساحل، ثم أرسل إلى الجيش أن يرجع. فرجع بعضهم، وأبى أبو جهل إلا أن يَرِدوا ماء بدر ويقيموا عليه ثلاثًا ينحرون ويطعمون، لتسمع بهم العرب فتهابهم.

  ولما علم النبي ﷺ بمسير الجيش استشار الناس. فقال المقداد رضي الله عنه إنهم لن يقولوا له ما قاله لموسى عليه السلام قومُه، من أن يذهب هو وربه فيقاتلا وهم قاعدون، بل يقاتلون عن يمينه وشماله ومن بين يديه ومن خلفه. وعاد يطلب المشورة، لأن الأنصار إنما بايعوه على حمايته في بلدهم. ففطن سعد بن معاذ رضي الله عنه وأجاب عنهم بأنه لو خاض بهم البحر لخاضوه معه، ما تخلّف منهم رجل.

  وأُسر ساقيان لقريش لم يعرفا عدد الجيش، لكنهما ذكرا أنه ينحر كل يوم تسعًا من الإبل أو عشرًا، فقدّره النبي ﷺ بما بين التسعمئة والألف. ونزل مطر لبّد الأرض الرخوة للمسلمين وعاق قريشًا، فسبق المسلمون إلى الماء.

  ويصف عمر رضي الله عنه كيف نظر النبي ﷺ إلى الجمعين، ثم استقبل القبلة ومدّ يديه يدعو: «اللهم أنجز لي ما وعدتني»، «اللهم إن تهلك هذه العصابة من أهل الإسلام لا تُعبد في الأرض». وما زال يدعو حتى سقط رداؤه عن منكبيه، فردّه عليه أبو بكر رضي الله عنه والتزمه من ورائه، وقال له إن الله سينجز وعده. ويخبر القرآن أن الله استجاب فأمدّهم بألف من الملائكة.

  وبدأ القتال صبيحة الجمعة السابع عشر من رمضان بالمبارزة. خرج عتبة بن ربيعة وأخوه شيبة وابنه الوليد، فبرز لهم حمزة وعلي وعبيدة بن الحارث رضي الله عنهم، فقُتل الثلاثة وأصيب عبيدة بجرح مات منه. ثم التحم الصفّان. ووجد عبد الرحمن بن عوف رضي الله عنه نفسه بين غلامين من الأنصار، يسأله كل منهما سرًّا أن يريه أبا جهل، فلما دلّهما عليه ابتدراه بسيفيهما حتى صرعاه.

  قُتل من قريش سبعون وأُسر سبعون، واستُشهد من المسلمين أربعة عشر. وأُلقي أربعة وعشرون من زعماء مكة في بئر، فوقف النبي ﷺ على حافتها قبل رحيله في اليوم الثالث يناديهم بأسمائهم: «فإنا قد وجدنا ما وعدنا ربنا حقًّا، فهل وجدتم ما وعد ربكم حقًّا؟». وبدر اليوم بلدة جنوب غرب المدينة، وفيها قبور الشهداء داخل مقبرة مسوّرة.
caveat_en: >-
  Reports of the Muslims’ number range from 305 to 319; the best-known figure is 313. The well-known story that al-Hubab ibn al-Mundhir advised moving the camp and stopping up the wells comes from Ibn Ishaq through unnamed narrators, and is not established.
caveat_ar: >-
  تتراوح الروايات في عدد المسلمين بين 305 و319، وأشهرها 313. وما اشتهر من مشورة الحباب بن المنذر بتغيير المنزل وتغوير الآبار رواه ابن إسحاق عمّن لم يسمّهم، ولا يثبت.
sources:
  - collection: muslim
    reference: '1763'
    search_phrase: اللهم انجز لي ما وعدتني
  - collection: bukhari
    reference: '3952'
    search_phrase: نقاتل عن يمينك وعن شمالك
  - collection: bukhari
    reference: '3956'
    search_phrase: والانصار نيفا واربعين ومائتين
  - collection: bukhari
    reference: '3141'
    search_phrase: فابتدراه بسيفيهما فضرباه
  - collection: bukhari
    reference: '3976'
    search_phrase: وجدنا ما وعدنا ربنا حقا
  - collection: ibn_hisham
    reference: '1/606'
    search_phrase: في عير لقريش عظيمة
  - collection: ibn_hisham
    reference: '1/607'
    search_phrase: فاستأجر ضمضم بن عمرو
  - collection: ibn_hisham
    reference: '1/615'
    search_phrase: لو استعرضت بنا هذا البحر
  - collection: ibn_hisham
    reference: '1/616'
    search_phrase: فأصابوا راوية لقريش
  - collection: ibn_hisham
    reference: '1/617'
    search_phrase: فيما بين التسع مائة والألف
  - collection: ibn_hisham
    reference: '1/618'
    search_phrase: لا نرجع حتى نرد بدرا
  - collection: ibn_hisham
    reference: '1/619'
    search_phrase: فلا يزالون يهابوننا
  - collection: ibn_hisham
    reference: '1/620'
    search_phrase: ما لبد لهم الأرض
  - collection: ibn_hisham
    reference: '1/625'
    search_phrase: قم يا عبيدة بن الحارث
  - collection: ibn_hisham
    reference: '1/626'
    search_phrase: سبع عشرة من شهر رمضان
  - collection: ibn_sad
    reference: '2/8'
    search_phrase: ثلاثمائة رجل وخمسة نفر
  - collection: ibn_sad
    reference: '2/12'
    search_phrase: من المسلمين أربعة عشر رجلا
  - collection: ibn_sad
    reference: '2/14'
    search_phrase: ثلاثمائة وثلاثة عشر
verses:
  - surah: 3
    ayah: 123
    relation: related
    meaning_en: God gave you victory at Badr when you were weak. So be mindful of God, that you may be thankful.
  - surah: 8
    ayah: 7
    relation: related
    meaning_en: Remember when God promised you that one of the two parties would be yours. You wanted the unarmed one to be yours, but God wanted to establish the truth by His words and to cut off the disbelievers at the root.
  - surah: 8
    ayah: 9
    relation: revealed
    meaning_en: >-
      Remember how you cried to your Lord for rescue, and His answer came: “I am sending a thousand angels to reinforce you, one behind another.”
