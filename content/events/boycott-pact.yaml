sort_order: 540
category: other
era: early_call
site: abtah
title_en: Quraysh agree on the boycott
title_ar: صحيفة المقاطعة
hijri_text_en: Muharram, c. 6 BH
hijri_text_ar: المحرم، نحو 6 قبل الهجرة
greg_text_en: c. 616 CE
greg_text_ar: نحو 616 م
aliases: [Boycott of Banu Hashim, Sahifa, Khayf Bani Kinana, Muhassab, مقاطعة بني هاشم, خيف بني كنانة]
body_en: |
  Nothing that Quraysh had tried was working. The refugees were safe with the Negus, Hamza and Umar stood beside the Prophet ﷺ, and Islam was spreading through the clans. They decided to put the pressure on the kinsmen who protected him, Banu Hashim and Banu al-Muttalib.

  Quraysh and the tribe of Kinana swore not to marry into the two clans or give them women in marriage, and neither to sell to them nor buy from them, until they handed the Prophet ﷺ over. Ibn Ishaq relates that the terms were written on a sheet, which was hung inside the Kaaba to make them the more binding. He names the scribe as Mansur ibn Ikrima. Ibn Sa‘d dates the start of the blockade to the first night of Muharram in the seventh year of the mission.

  The oath was taken at Khayf Bani Kinana, also called al-Muhassab, a stretch of the valley between Makkah and Mina. The Prophet ﷺ did not forget the place. Many years later, at Mina during his pilgrimage, he told his Companions, “Tomorrow we shall camp at Khayf Bani Kinana, where they swore to one another on unbelief.” The area is now part of the city.

  The bond between the two boycotted clans lasted. When the Prophet ﷺ later divided the share of the spoils set aside for his relatives, he included Banu al-Muttalib with Banu Hashim, and left out Banu Abd Shams and Banu Nawfal, who were just as closely related. Asked why, he said, “Banu al-Muttalib and Banu Hashim are one and the same.”
body_ar: |
  لم يُجدِ قريشًا شيء مما صنعت: فقد أمن المهاجرون عند النجاشي، وصار حمزة وعمر رضي الله عنهما مع النبي ﷺ، وأخذ الإسلام يفشو في القبائل. فعزمت على أن تضغط على عشيرته التي تحميه، بني هاشم وبني المطلب.

  فتحالفت قريش وكنانة على ألا يتزوجوا منهم ولا يزوجوهم، ولا يبيعوهم ولا يشتروا منهم، حتى يسلموا إليهم النبي ﷺ. ويروي ابن إسحاق أنهم كتبوا ذلك في صحيفة علّقوها في جوف الكعبة توكيدًا على أنفسهم، وأن كاتبها منصور بن عكرمة. ويؤرخ ابن سعد بدء الحصار بليلة هلال المحرم سنة سبع من البعثة.

  وكان الحلف في خيف بني كنانة، وهو المحصّب، موضع من الوادي بين مكة ومنى. ولم ينسَ النبي ﷺ ذلك المكان، فقد قال لأصحابه بعد سنين طويلة، وهو بمنى في حجته: «نحن نازلون غدًا بخيف بني كنانة، حيث تقاسموا على الكفر». والموضع اليوم داخل في عمران مكة.

  ودامت الصلة بين البطنين المحاصرين. فلما قسم النبي ﷺ بعد ذلك سهم قرابته من الغنائم جعل بني المطلب مع بني هاشم، ولم يقسم لبني عبد شمس وبني نوفل، وقرابتهم منه واحدة. فلما سُئل عن ذلك قال: «إنما بنو المطلب وبنو هاشم شيء واحد».
caveat_en: >-
  The year may be 616 or 617. Khayf Bani Kinana is a different place from al-Khayf Mosque in Mina, and its exact limits are not known.
caveat_ar: >-
  قد تكون السنة 616 أو 617 م. وخيف بني كنانة غير مسجد الخيف بمنى، ولا تُعرف حدوده على وجه الدقة.
sources:
  - collection: bukhari
    reference: '1590'
    search_phrase: حيث تقاسموا على الكفر
  - collection: ibn_hisham
    reference: '1/350'
    search_phrase: علقوا الصحيفة في جوف الكعبة
  - collection: ibn_sad
    reference: '1/163'
    search_phrase: ليلة هلال المحرم سنة سبع
  - collection: bukhari
    reference: '3140'
    search_phrase: بنو المطلب وبنو هاشم شيء واحد
