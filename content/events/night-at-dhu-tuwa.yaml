sort_order: 1400
category: life_event
era: conquest
site: dhu-tuwa
title_en: The night at Dhu Tuwa
title_ar: المبيت بذي طوى
hijri_text_en: 4 Dhu al-Hijja 10 AH
hijri_text_ar: 4 ذي الحجة 10 هـ
greg_text_en: March 632 CE
greg_text_ar: مارس 632 م
aliases: [Well of Tuwa, Zi Tuwa, Farewell Pilgrimage, حجة الوداع]
body_en: |
  After more than a week on the road, the pilgrims reached the edge of Makkah. The Prophet ﷺ did not go straight in. He stopped for the night in the valley of Dhu Tuwa, prayed the dawn prayer there and washed. Then, in daylight on the fourth of Dhu al-Hijja, he entered the town by the upper pass.

  We owe the details to Abdullah ibn Umar, who did the same whenever he came to Makkah and explained that the Prophet ﷺ had done so. He remembered the very spot of the prayer: on a rough mound, not in the mosque that was later built there but below it. Al-Azraqi records that the Prophet ﷺ used to camp under an acacia, and that Zubayda, the wife of the caliph Harun al-Rashid, built a mosque in the valley.

  Dhu Tuwa now lies within the city, in the district of Jarwal, where an old well bears its name.
body_ar: |
  بعد أكثر من أسبوع في الطريق بلغ الحجاج مشارف مكة، فلم يدخلها النبي ﷺ من فوره، بل بات بوادي ذي طوى، وصلى فيه الصبح واغتسل. ثم دخل البلد نهارًا من الثنية العليا في الرابع من ذي الحجة.

  وقد حفظ هذه التفاصيل عبد الله بن عمر رضي الله عنهما، وكان يصنع مثل ذلك كلما قدم مكة، ويخبر أن النبي ﷺ فعله. وكان يعرف موضع صلاته بعينه: على أكمة غليظة، ليس في المسجد الذي بُني هناك من بعد، بل أسفل منه. وينقل الأزرقي أن النبي ﷺ كان ينزل تحت شجرة سَمُر، وأن زبيدة، زوج الخليفة هارون الرشيد، بنت في الوادي مسجدًا.

  وذو طوى اليوم داخل مكة في حي جرول، وفيه بئر قديمة تحمل اسمه.
caveat_en: >-
  The reports name the valley. That he washed at the present well is a local tradition.
caveat_ar: >-
  تسمّي الروايات الوادي، أما أن اغتساله كان من البئر القائمة اليوم فمما يتناقله أهل مكة.
sources:
  - collection: bukhari
    reference: '1574'
    search_phrase: بذي طوى حتى أصبح
  - collection: bukhari
    reference: '1573'
    search_phrase: ثم يصلي به الصبح ويغتسل
  - collection: bukhari
    reference: '1575'
    search_phrase: يدخل من الثنية العليا
  - collection: bukhari
    reference: '1545'
    search_phrase: لأربع ليال خلون من ذي الحجة
  - collection: muslim
    reference: '1259'
    search_phrase: على أكمة غليظة
  - collection: azraqi
    reference: '2/203'
    search_phrase: وذلك المسجد بنته زبيدة
