sort_order: 810
category: life_event
era: early_call
site: misfala
title_en: Setting out from Abu Bakr’s house
title_ar: الخروج من بيت أبي بكر
hijri_text_en: Year of the Hijra, 1 AH
hijri_text_ar: عام الهجرة، 1 هـ
greg_text_en: September 622 CE
greg_text_ar: سبتمبر 622 م
aliases: [Asma, Dhat al-Nitaqayn, Hijra, Hijrah, أسماء, ذات النطاقين, الهجرة]
body_en: |
  Abu Bakr had wanted to leave with the other Muslims, but the Prophet ﷺ had told him to wait, since he hoped to be given permission himself. For four months Abu Bakr kept two riding camels ready, feeding them on acacia leaves.

  His daughter Aisha remembered the day. The Prophet ﷺ used to visit them morning and evening, but this time he came in the noon heat, with his head covered, and her father knew that something had happened. The Prophet ﷺ asked for the room to be cleared, and was told that only family were there. “I have been given permission to leave,” he said. Abu Bakr asked whether he could go with him, and the answer was yes. In Ibn Ishaq’s version Aisha adds that she had never known that anyone could weep for joy until she saw her father do so. He offered one of the camels, and the Prophet ﷺ accepted on condition that he paid for it.

  The household packed food in haste. There was nothing with which to tie the bag and the waterskin, so Aisha’s sister Asma tore her waistband in two and used a half for each. She was known ever after as Dhat al-Nitaqayn, the woman of the two waistbands. For a guide they hired Abdullah ibn Urayqit, who still followed the religion of Quraysh but knew the country and had their trust. They left the camels in his care, to be brought to them after three nights, and slipped out through a small door at the back of the house.
body_ar: |
  أراد أبو بكر رضي الله عنه أن يهاجر مع المسلمين، فاستمهله النبي ﷺ لأنه يرجو أن يؤذن له هو أيضًا. فأعدّ أبو بكر راحلتين، وظل يعلفهما ورق السَّمُر أربعة أشهر.

  وتذكر ابنته عائشة رضي الله عنها ذلك اليوم. كان النبي ﷺ يزورهم صباحًا ومساءً، لكنه جاء هذه المرة في حرّ الظهيرة مغطّيًا رأسه، فعلم أبوها أن أمرًا قد حدث. وطلب النبي ﷺ أن يُخرج مَن عنده، فأخبره أنهم أهله، فقال: «فإني قد أُذن لي في الخروج». فسأله أبو بكر الصحبة، فأجابه إليها. وفي رواية ابن إسحاق أن عائشة لم تكن تعلم أن أحدًا يبكي من الفرح حتى رأت أباها يبكي يومئذ. وعرض عليه إحدى الراحلتين، فقبلها على أن يدفع ثمنها.

  وأعدّ أهل البيت الزاد على عجل، ولم يجدوا ما يربطون به الجراب والسقاء، فشقّت أسماء أخت عائشة رضي الله عنهما نطاقها نصفين وربطت كلًّا منهما بنصف، فسُمّيت ذات النطاقين. واستأجرا عبد الله بن أريقط دليلًا، وكان على دين قريش، غير أنه خبير بالطرق وقد ائتمناه. فدفعا إليه الراحلتين ليأتيهما بهما بعد ثلاث ليال، ثم خرجا من باب صغير في ظهر البيت.
caveat_en: >-
  Al-Bukhari places the tearing of the waistband in the house; Ibn Ishaq places it three days later, at the cave. Al-Azraqi places the house in the quarter of Banu Jumah. It no longer stands, and the pin marks only the district.
caveat_ar: >-
  شقّ النطاق كان في البيت في رواية البخاري، وعند الغار بعد ثلاثة أيام في رواية ابن إسحاق. ويذكر الأزرقي أن البيت كان في خطّ بني جمح، ولم يعد قائمًا، فالعلامة تشير إلى الحي فقط.
sources:
  - collection: bukhari
    reference: '3905'
    search_phrase: فاني قد اذن لي في الخروج
  - collection: bukhari
    reference: '2979'
    search_phrase: فلذلك سميت ذات النطاقين
  - collection: ibn_hisham
    reference: '1/485'
    search_phrase: أن أحدا يبكي من الفرح
  - collection: ibn_hisham
    reference: '1/486'
    search_phrase: ونسيت أن تجعل لها عصاما
  - collection: ibn_sad
    reference: '1/177'
    search_phrase: يقال له عبد الله بن أريقط
  - collection: azraqi
    reference: '2/257'
    search_phrase: في خط بني جمح
