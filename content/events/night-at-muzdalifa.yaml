sort_order: 1440
category: life_event
era: conquest
site: muzdalifa
title_en: The night at Muzdalifa
title_ar: المبيت بمزدلفة
hijri_text_en: Eve of 10 Dhu al-Hijja 10 AH
hijri_text_ar: ليلة 10 ذي الحجة 10 هـ
greg_text_en: March 632 CE
greg_text_ar: مارس 632 م
aliases: [Muzdalifah, Muhassir, Farewell Pilgrimage, ليلة جمع, وادي محسر, حجة الوداع]
body_en: |
  When the sun’s disc had gone, the Prophet ﷺ left Arafat with Usama ibn Zayd mounted behind him. He held the reins so tight that the camel’s head almost touched the saddle, and motioned with his right hand: “Calmly, people, calmly.” At each rise of sand he gave her a little rein to climb it, and where he found an opening he went faster. On the way he stopped in a ravine and made a light ablution. Usama reminded him of the prayer. “The prayer is ahead of you,” he said.

  At Muzdalifa he prayed the sunset and night prayers together, with one call to prayer, and lay down until dawn. He sent the weaker members of his family on ahead during the night, the young Ibn Abbas among them. Sawda, who was slow on her feet, asked to leave before the crush and was allowed to. Aisha stayed, and said afterwards that she dearly wished she had asked as well.

  He prayed as soon as dawn was clear, rode to al-Mash‘ar al-Haram and stood facing the Kaaba, praying and glorifying God until it was very light. The idolaters used to wait there for the sun to strike Mount Thabir. He left before it rose, now with al-Fadl ibn al-Abbas behind him, and quickened his pace a little through the valley of Muhassir.

  A mosque marks al-Mash‘ar al-Haram today, and pilgrims still spend this night in the open around it.
body_ar: |
  لما غاب قرص الشمس دفع النبي ﷺ من عرفات، وأردف خلفه أسامة بن زيد رضي الله عنهما. وشدّ زمام ناقته حتى كاد رأسها يصيب الرحل، وهو يشير بيده اليمنى: «أيها الناس، السكينة السكينة». وكلما أتى كثيبًا أرخى لها قليلًا حتى تصعد، وإذا وجد متسعًا أسرع. ونزل في الطريق بشعب فتوضأ وضوءًا خفيفًا، فذكّره أسامة بالصلاة، فقال: «الصلاة أمامك».

  وفي مزدلفة صلى المغرب والعشاء جمعًا بأذان واحد، ثم اضطجع حتى الفجر. وقدّم في الليل ضعفة أهله، وفيهم ابن عباس رضي الله عنهما وهو غلام. واستأذنته سودة رضي الله عنها، وكانت بطيئة الحركة، أن تدفع قبل الزحام فأذن لها. وبقيت عائشة رضي الله عنها، وكانت بعد ذلك تتمنى لو استأذنت مثلها.

  وصلى الفجر حين تبيّن الصبح، ثم ركب إلى المشعر الحرام فاستقبل القبلة، يدعو الله ويكبّره حتى أسفر جدًّا. وكان المشركون لا يفيضون حتى تشرق الشمس على جبل ثبير، فدفع هو قبل طلوعها، وأردف الفضل بن العباس رضي الله عنهما، وأسرع قليلًا في بطن محسّر.

  وعند المشعر الحرام اليوم مسجد، وما زال الحجاج يبيتون حوله هذه الليلة في العراء.
sources:
  - collection: muslim
    reference: '1218'
    search_phrase: أيها الناس السكينة السكينة
  - collection: bukhari
    reference: '1666'
    search_phrase: فإذا وجد فجوة نص
  - collection: bukhari
    reference: '1672'
    search_phrase: فقال الصلاة أمامك
  - collection: bukhari
    reference: '1678'
    search_phrase: ليلة المزدلفة في ضعفة أهله
  - collection: bukhari
    reference: '1681'
    search_phrase: أن تدفع قبل حطمة الناس
  - collection: bukhari
    reference: '1684'
    search_phrase: ويقولون أشرق ثبير
verses:
  - surah: 2
    ayah: 198
    relation: related
    meaning_en: You do no wrong in seeking your Lord’s bounty. When you pour down from Arafat, remember God at al-Mash‘ar al-Haram. Remember Him as He has guided you, for before this you were among those who had lost their way.
