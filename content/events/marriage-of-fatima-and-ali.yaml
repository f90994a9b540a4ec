sort_order: 975
category: life_event
era: conquest
site: madinah
title_en: The marriage of Fatima and Ali
title_ar: زواج فاطمة وعلي
hijri_text_en: c. 2 AH, after Badr
hijri_text_ar: نحو 2 هـ، بعد بدر
greg_text_en: c. 624 CE
greg_text_ar: نحو 624 م
aliases: [Fatimah al-Zahra, wedding, Abu Turab, Hasan, Husayn, فاطمة الزهراء, علي بن أبي طالب, أبو تراب]
body_en: |
  After Badr the Prophet’s ﷺ daughter Fatima began her married life with his cousin Ali. The bridegroom had very little. When the Prophet ﷺ told him to give her something, he said that he had nothing. “Where is your Hutami coat of mail?” the Prophet ﷺ asked. To pay for the wedding meal, Ali planned to take the two camels that he had received from Badr, gather sweet-smelling idhkhir grass and sell it to the goldsmiths.

  Their life stayed hard. Fatima suffered from grinding grain at the hand mill, and went to ask her father for a servant. He was out, so she left word with Aisha. That night he came to them after they had gone to bed, and told them not to get up. “Shall I show you something better than what you asked for?” he said. When they lay down they were to say “God is greatest” thirty-four times, “Praise be to God” thirty-three times and “Glory be to God” thirty-three times. Ali said that he never afterwards missed a night.

  Once, after the couple had quarrelled, the Prophet ﷺ found Ali asleep in the mosque with dust on his side. He brushed it off, saying, “Get up, Abu Turab”, which means father of dust. Of his daughter he said, “Fatima is a part of me”, and he called their sons, al-Hasan and al-Husayn, his two sweet flowers in this world.
body_ar: |
  بعد بدر بدأت فاطمة بنت النبي ﷺ حياتها الزوجية مع ابن عمه علي رضي الله عنهما. وكان علي قليل ذات اليد؛ أمره النبي ﷺ أن يعطيها شيئًا فقال إنه لا شيء عنده، فقال له: «أين درعك الحُطَمية؟». وأراد أن يستعين على وليمة عرسه بناقتين صارتا إليه من بدر، يحمل عليهما الإذخر، وهو نبت طيب الرائحة، ليبيعه للصاغة.

  وظل عيشهما شديدًا. فقد اشتكت فاطمة ما تلقى من الطحن بالرحى، وجاءت أباها تسأله خادمًا فلم تجده، فذكرت ذلك لعائشة رضي الله عنها. فأتاهما ليلًا وقد أخذا مضجعهما، وأمرهما أن يبقيا مكانهما، وقال: «ألا أدلّكما على خير مما سألتماه؟»، وعلّمهما أن يكبّرا عند النوم أربعًا وثلاثين، ويحمدا ثلاثًا وثلاثين، ويسبّحا ثلاثًا وثلاثين. وذكر علي أنه ما تركها بعد ذلك ليلة.

  ووقع بين الزوجين خلاف مرة، فوجد النبي ﷺ عليًّا راقدًا في المسجد وقد أصاب جنبَه تراب، فجعل يمسحه عنه ويقول: «قم أبا تراب». وقال عن ابنته: «فاطمة بَضعة مني»، وقال عن ابنيهما الحسن والحسين رضي الله عنهما: «هما ريحانتاي من الدنيا».
caveat_en: >-
  Ali’s own account shows that the wedding followed Badr. Historians differ on the month, and some place it in 3 AH. The scenes from their home belong to later years.
caveat_ar: >-
  يدل حديث علي على أن الزفاف كان بعد بدر، واختلف المؤرخون في شهره، وجعله بعضهم في السنة الثالثة. وما ذُكر من أخبار بيتهما وقع في سنوات لاحقة.
sources:
  - collection: abudawud
    reference: '2125'
    search_phrase: اين درعك الحطميه
    grade: sahih
  - collection: bukhari
    reference: '4003'
    search_phrase: فلما اردت ان ابتني بفاطمه
  - collection: bukhari
    reference: '3113'
    search_phrase: اشتكت ما تلقي من الرحي
  - collection: bukhari
    reference: '5362'
    search_phrase: فما تركتها بعد
  - collection: bukhari
    reference: '441'
    search_phrase: قم ابا تراب
  - collection: bukhari
    reference: '3714'
    search_phrase: فاطمه بضعه مني
  - collection: bukhari
    reference: '3753'
    search_phrase: هما ريحانتاي من الدنيا
  - collection: tirmidhi
    reference: '3770'
    search_phrase: إن الحسن والحسين هما
    grade: sahih
