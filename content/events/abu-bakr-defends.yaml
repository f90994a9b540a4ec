sort_order: 420
category: life_event
era: early_call
site: hijr
title_en: Abu Bakr defends him in the Hijr
title_ar: دفاع أبي بكر عنه في الحِجر
hijri_text_en: c. 8 BH
hijri_text_ar: نحو 8 قبل الهجرة
greg_text_en: c. 615 CE
greg_text_ar: نحو 615 م
aliases: [Abu Bakr al-Siddiq, Uqba ibn Abi Muayt, أبو بكر الصديق, عقبة بن أبي معيط]
body_en: |
  Urwa ibn al-Zubayr once asked Abdullah ibn Amr what was the worst thing he had seen the idolaters do to the Prophet ﷺ. The answer took him to the Hijr, the enclosure beside the Kaaba where the leading men of Quraysh had gathered one day.

  In Ibn Ishaq’s telling they had been complaining there that Muhammad ﷺ had called them fools, faulted their religion and divided their people, when he arrived and began to circle the Kaaba. They jeered each time he passed. On the third round he stopped and warned them so sternly of a violent end that they sat motionless, and the harshest of them tried to soothe him. Next day, after reproaching one another for letting him go, they sprang up together and surrounded him. Was he the one who said these things about their gods? “Yes,” he answered, “I am the one who says that.”

  Al-Bukhari’s version names the attacker. As the Prophet ﷺ prayed in the Hijr, Uqba ibn Abi Mu‘ayt twisted a garment round his neck and choked him hard. Abu Bakr seized Uqba by the shoulder and pushed him away, asking whether they would kill a man for saying that his Lord was God. They are the words that the Quran gives to a believer at Pharaoh’s court. Ibn Ishaq adds that Abu Bakr was weeping as he spoke, and went home that day with his head hurt from being dragged by the beard.
body_ar: |
  سأل عروة بن الزبير عبدَ الله بن عمرو رضي الله عنهما عن أشد ما رأى المشركين صنعوا بالنبي ﷺ، فحدّثه بما جرى في الحِجر بجوار الكعبة، وقد اجتمع فيه أشراف قريش يومًا.

  ففي رواية ابن إسحاق أنهم كانوا يشكون هناك أن محمدًا ﷺ سفّه أحلامهم وعاب دينهم وفرّق جماعتهم، فأقبل يطوف بالبيت، فجعلوا يغمزونه بالقول كلما مر بهم. فوقف في الثالثة وتوعدهم بالهلاك وعيدًا سكنوا له، حتى جعل أشدهم عليه يلاطفه. فلما كان الغد تلاوموا على تركه، ووثبوا إليه وثبة رجل واحد وأحاطوا به يسألونه: أهو الذي يقول في آلهتهم ما يقول؟ فقال: «نعم، أنا الذي أقول ذلك».

  وتسمّي رواية البخاري المعتدي: فبينما النبي ﷺ يصلي في الحِجر، لوى عقبة بن أبي معيط ثوبًا في عنقه وخنقه خنقًا شديدًا. فأخذ أبو بكر رضي الله عنه بمنكب عقبة ودفعه عنه، منكرًا عليهم أن يقتلوا رجلًا لأنه يقول إن ربه الله، وهي الكلمة التي حكاها القرآن عن مؤمن آل فرعون. ويزيد ابن إسحاق أن أبا بكر قالها وهو يبكي، وأنه رجع يومئذ وقد أصيب رأسه من شدة ما جذبوه بلحيته.
caveat_en: >-
  The incident is undated. Abu Bakr was quoting the verse below; the sources do not say that it was revealed on this occasion.
caveat_ar: >-
  لا يُعرف تاريخ الحادثة. وقد تمثّل أبو بكر بالآية المذكورة، ولا تذكر المصادر أنها نزلت فيها.
sources:
  - collection: bukhari
    reference: '3856'
    search_phrase: يصلي في حجر الكعبة
  - collection: bukhari
    reference: '4815'
    search_phrase: ولوى ثوبه في عنقه
  - collection: ibn_hisham
    reference: '1/289'
    search_phrase: اجتمع أشرافهم يوما في الحجر
  - collection: ibn_hisham
    reference: '1/290'
    search_phrase: فوثبوا إليه وثبة رجل واحد
verses:
  - surah: 40
    ayah: 28
    relation: recited
    meaning_en: A believing man of Pharaoh’s family, who kept his faith hidden, said, “Would you kill a man for saying, ‘My Lord is God,’ when he has brought you clear proofs from your Lord? If he is lying, his lie is on his own head. If he is telling the truth, some of what he warns you of will strike you. God does not guide anyone who goes to excess and lies.”
