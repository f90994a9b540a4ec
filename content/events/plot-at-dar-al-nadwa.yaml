sort_order: 790
category: life_event
era: early_call
site: dar-al-nadwa
title_en: The plot at Dar al-Nadwa
title_ar: مؤامرة دار الندوة
hijri_text_en: Year of the Hijra, 1 AH
hijri_text_ar: عام الهجرة، 1 هـ
greg_text_en: 622 CE
greg_text_ar: 622 م
aliases: [Darun Nadwah, assassination plot, Abu Jahl, يوم الزحمة, أبو جهل]
body_en: |
  The Muslims had gone to Yathrib, and of those free to leave only Abu Bakr and Ali remained with the Prophet ﷺ. Quraysh could see what was coming. He now had followers and protectors in a town beyond their control, and if he joined them he might return at their head. The chiefs met at Dar al-Nadwa, the house of their ancestor Qusayy, where the tribe settled all its affairs. Ibn Ishaq names Abu Sufyan, Utba and Shayba the sons of Rabi‘a, Umayya ibn Khalaf and Abu Jahl among them.

  One proposal was to put him in irons behind a locked door until he died. The objection was that his friends would hear of it and break him out. Another was to banish him, but a man who spoke so well might win over some other tribe and lead it against Makkah. Then Abu Jahl offered a third plan. Each clan would choose a strong, well-born young man and give him a sharp sword, and all would strike together. The Prophet’s ﷺ kin, Banu Abd Manaf, could not fight every clan at once and would have to accept blood money. The meeting broke up agreed on this. A verse of Surah al-Anfal recalls all three schemes.

  The house stood against the Sacred Mosque, north of the Kaaba. Caliphs later lodged in it during the Hajj, and it was taken into the mosque piece by piece. Nothing of it is standing today.
body_ar: |
  هاجر المسلمون إلى يثرب، ولم يبقَ مع النبي ﷺ ممن يقدر على الخروج إلا أبو بكر وعلي رضي الله عنهما. وأدركت قريش ما ينتظرها؛ فقد صار له أتباع ومنعة في بلد لا سلطان لها عليه، وإن لحق بهم فربما عاد على رأسهم. فاجتمع سادتها في دار الندوة، دار جدّهم قصي التي لا يقضون أمرًا إلا فيها، وذكر ابن إسحاق منهم أبا سفيان، وعتبة وشيبة ابني ربيعة، وأمية بن خلف، وأبا جهل.

  اقترح أحدهم أن يُحبس في الحديد خلف باب مغلق حتى يموت، فرُدّ رأيه بأن خبره سيبلغ أصحابه فينتزعونه. واقترح آخر أن يُنفى، فقيل إن رجلًا في حسن حديثه قد يستميل قبيلة أخرى ثم يسير بها إلى مكة. عندئذ عرض أبو جهل رأيًا ثالثًا: أن يُختار من كل بطن شاب قوي نسيب ويُعطى سيفًا صارمًا، فيضربوه جميعًا ضربة واحدة، فلا يقدر قومه بنو عبد مناف على حرب البطون كلها ويرضون بالدية. وتفرّق القوم وقد أجمعوا على ذلك. وفي سورة الأنفال آية تذكر هذه المكايد الثلاث.

  كانت الدار ملاصقة للمسجد الحرام شمال الكعبة، ونزلها الخلفاء فيما بعد إذا حجّوا، ثم دخلت في المسجد جزءًا بعد جزء، فلم يبقَ من بنائها اليوم شيء.
caveat_en: >-
  The plot itself is in the Quran. The details of the debate come from Ibn Ishaq, who does not name his informant. His story that Satan attended as an old man from Najd and raised the objections is not established.
caveat_ar: >-
  أصل المؤامرة ثابت في القرآن، أما تفاصيل الحوار فمن رواية ابن إسحاق عمّن لم يسمّه. وما فيها من حضور إبليس في صورة شيخ من نجد وأنه صاحب الاعتراضات لا يثبت.
sources:
  - collection: ibn_hisham
    reference: '1/480'
    search_phrase: فاجتمعوا له في دار الندوة
  - collection: ibn_hisham
    reference: '1/481'
    search_phrase: احبسوه في الحديد
  - collection: ibn_hisham
    reference: '1/482'
    search_phrase: تفرق دمه في القبائل
  - collection: ibn_hisham
    reference: '1/484'
    search_phrase: وما كانوا أجمعوا له
  - collection: azraqi
    reference: '2/109'
    search_phrase: لاصقة بالمسجد الحرام في الوجه الشامي
  - collection: azraqi
    reference: '2/110'
    search_phrase: وقد دخل بعضها في المسجد الحرام
verses:
  - surah: 8
    ayah: 30
    relation: revealed
    meaning_en: >-
      Remember when the disbelievers were laying plans against you, to confine you, kill you or drive you out. They lay their plans and God lays His, and no one plans better than God.
