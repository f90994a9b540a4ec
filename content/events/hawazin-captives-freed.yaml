sort_order: 1340
category: life_event
era: conquest
site: jirana
title_en: The captives of Hawazin are freed
title_ar: ردّ سبي هوازن
hijri_text_en: Dhu al-Qa‘da 8 AH
hijri_text_ar: ذو القعدة 8 هـ
greg_text_en: c. March 630 CE
greg_text_ar: نحو مارس 630 م
aliases: [Al-Shayma, Shaima, Delegation of Hawazin, الشيماء, وفد هوازن]
body_en: |
  Ibn Ishaq says that six thousand women and children of Hawazin had been taken at Hunayn. The Prophet ﷺ waited more than ten nights for the tribe to come for them. At last a delegation arrived, now Muslims, asking for their families and their property. Their spokesman was from Banu Sa‘d, among whom the Prophet ﷺ had been nursed, and reminded him that the women in the enclosures were his own foster aunts and the nurses who had cared for him.

  He told them that they could see how many men he had with him, and that they must choose one or the other. They chose their families. He gave up his own share and his clan’s, then addressed the army: their brothers had come in repentance, and he thought it right to return the captives. Whoever would do so freely should; whoever wanted to keep his due would be repaid from the next spoils.

  The crowd called out its consent, but he was not satisfied. “We cannot tell who among you has agreed and who has not,” he said, and sent them back to speak through their headmen. The headmen reported that the men had agreed willingly, and the captives were returned.

  Ibn Ishaq also has a story that one captive, al-Shayma’, declared herself his foster sister, and proved it by a bite that he had given her as a child. He is said to have spread his cloak for her and, at her wish, sent her home with gifts.
body_ar: |
  يذكر ابن إسحاق أن سبي هوازن في حنين بلغ ستة آلاف من النساء والذراري. وانتظر النبي ﷺ قومهم بضع عشرة ليلة، ثم قدم وفدهم مسلمين يسألون أن يردّ إليهم أهليهم وأموالهم. وكان خطيبهم من بني سعد الذين استُرضع فيهم النبي ﷺ، فذكّره بأن في الحظائر عماته وخالاته وحواضنه اللاتي كفلنه.

  فأخبرهم أن معه من يرون من الناس، وخيّرهم بين السبي والمال، فاختاروا أهلهم. فترك لهم نصيبه ونصيب بني عبد المطلب، ثم خطب الجيش فقال إن إخوانهم جاؤوا تائبين، وإنه رأى أن يردّ إليهم سبيهم، فمن طابت نفسه بذلك فليفعل، ومن تمسّك بحقه عُوّض من أول فيء يأتي.

  فأعلن الناس رضاهم، لكنه لم يكتفِ بذلك وقال: «إنا لا ندري من أذن منكم في ذلك ممن لم يأذن»، وأمرهم أن يرجعوا حتى يرفع إليه عرفاؤهم أمرهم. فأخبره العرفاء أنهم أذنوا عن طيب نفس، فرُدّ السبي.

  وعند ابن إسحاق أيضًا قصة تقول إن الشيماء كانت في السبي، فذكرت أنها أخته من الرضاعة، واستدلت بعضّة عضّها إياها وهو صغير. ويُروى أنه بسط لها رداءه، ثم أعطاها وردّها إلى قومها كما اختارت.
caveat_en: >-
  The story of al-Shayma’ has an incomplete chain of narrators and is not established. Ibn Ishaq places the release before the division of the herds, and says that a few chiefs at first refused to give up their shares.
caveat_ar: >-
  قصة الشيماء إسنادها غير متصل فلا يُجزم بها. ويجعل ابن إسحاق ردّ السبي قبل قسمة الأنعام، ويذكر أن بعض الرؤساء أبوا أول الأمر أن يتركوا نصيبهم.
sources:
  - collection: bukhari
    reference: '4318'
    search_phrase: حتى يرفع إلينا عرفاؤكم أمركم
  - collection: ibn_hisham
    reference: '2/458'
    search_phrase: فبسط لها رداءه
  - collection: ibn_hisham
    reference: '2/488'
    search_phrase: ستة آلاف من الذراري والنساء
  - collection: ibn_hisham
    reference: '2/489'
    search_phrase: وحواضنك اللاتي كن يكفلنك
  - collection: ibn_hisham
    reference: '2/490'
    search_phrase: فردوا إلى الناس أبناءهم ونساءهم
  - collection: ibn_hisham
    reference: '2/492'
    search_phrase: من رد سبايا حنين
