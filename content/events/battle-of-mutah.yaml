sort_order: 1140
category: battle
era: conquest
site: muta
title_en: The Battle of Mu’ta
title_ar: غزوة مؤتة
hijri_text_en: Jumada al-Ula 8 AH
hijri_text_ar: جمادى الأولى 8 هـ
greg_text_en: September 629 CE
greg_text_ar: سبتمبر 629 م
aliases: [Mutah, Jafar al-Tayyar, Zayd ibn Haritha, Abdullah ibn Rawaha, Sword of God, جعفر الطيار, سيف الله, معركة مؤتة]
body_en: |
  Ibn Sa‘d relates that a Ghassanid chief killed the envoy whom the Prophet ﷺ had sent to the ruler of Busra, the only one of his envoys ever to be killed. The Prophet ﷺ sent three thousand men north under Zayd ibn Haritha. If Zayd fell, Ja‘far was to take command, and if Ja‘far fell, Abdullah ibn Rawaha.

  At Ma‘an they learned that a far larger army of Byzantines and allied Arabs was waiting. They spent two nights debating whether to write for instructions, until Ibn Rawaha reminded them that they had never fought by numbers, and that either victory or martyrdom would be good. The armies met at the village of Mu’ta. Zayd carried the banner until he fell among the spears. Ja‘far took it and fought on foot; Ibn Umar, who searched for him among the dead, counted more than ninety wounds. Ibn Rawaha hesitated a moment, rebuked himself in verse and went forward to his death. The men then chose Khalid ibn al-Walid, a Muslim of only a few months. Nine swords broke in his hand that day, and he disengaged the army and brought it home.

  In Madinah, before any messenger arrived, the Prophet ﷺ announced the three deaths in order, with tears running from his eyes, and said that “one of God’s swords” had taken the banner. He went to Ja‘far’s house, had his children brought to him and wept, and had food made for the family. When people threw dust at the returning soldiers and called them runaways, he said that they were men who would fight again, God willing. The tombs of the three commanders are at al-Mazar, near Mu’ta in Jordan.
body_ar: |
  يروي ابن سعد أن أحد أمراء غسان قتل رسول النبي ﷺ إلى صاحب بصرى، ولم يُقتل له رسول غيره. فبعث النبي ﷺ ثلاثة آلاف نحو الشام، وأمّر عليهم زيد بن حارثة، فإن قُتل فجعفر، فإن قُتل فعبد الله بن رواحة، رضي الله عنهم.

  وفي مَعان بلغهم أن جيشًا يفوقهم كثيرًا من الروم وحلفائهم العرب ينتظرهم. فأقاموا ليلتين يتشاورون: أيكتبون يطلبون الأمر؟ حتى ذكّرهم ابن رواحة بأنهم لا يقاتلون بعدد، وأنها إحدى الحسنيين: النصر أو الشهادة. والتقى الجمعان عند قرية مؤتة، فقاتل زيد بالراية حتى سقط بين الرماح. وأخذها جعفر فقاتل راجلًا، والتمسه ابن عمر رضي الله عنهما في القتلى فوجد به بضعًا وتسعين جراحة. وتردد ابن رواحة لحظة، فعاتب نفسه شعرًا، ثم تقدّم حتى قُتل. فاختار الناس خالد بن الوليد رضي الله عنه ولم يمضِ على إسلامه إلا أشهر، فانقطعت في يده يومئذ تسعة أسياف، وانحاز بالجيش حتى عاد به.

  وفي المدينة نعى النبي ﷺ الثلاثة واحدًا بعد واحد قبل أن يصل خبرهم، وعيناه تذرفان، وأخبر أن الراية أخذها «سيف من سيوف الله». ومضى إلى بيت جعفر فدعا بأبنائه وبكى، وأمر أن يُصنع لأهله طعام. ولما حثا الناس التراب على العائدين وسمّوهم الفُرّار قال إنهم الكُرّار إن شاء الله. وقبور القادة الثلاثة اليوم في بلدة المزار قرب مؤتة في الأردن.
caveat_en: >-
  The Prophet ﷺ was not present. The figures of 100,000 to 200,000 for the enemy are the biographers’ estimates and are widely thought too high. The sources differ on the outcome: al-Bukhari’s hadith speaks of victory, Ibn Ishaq of a withdrawal, and one of Ibn Sa‘d’s accounts of a defeat.
caveat_ar: >-
  لم يشهد النبي ﷺ المعركة. وتقدير العدو بمئة ألف إلى مئتي ألف من أقوال أهل السير، ويراه كثيرون مبالغًا فيه. وتختلف المصادر في النتيجة: ففي حديث البخاري أن الله فتح عليهم، وعند ابن إسحاق أنه انحياز، وفي إحدى روايات ابن سعد أنها هزيمة.
sources:
  - collection: bukhari
    reference: '4261'
    search_phrase: ان قتل زيد فجعفر
  - collection: bukhari
    reference: '4262'
    search_phrase: سيف من سيوف الله
  - collection: bukhari
    reference: '4265'
    search_phrase: يوم موته تسعه اسياف
  - collection: abudawud
    reference: '3132'
    search_phrase: اصنعوا لال جعفر طعاما
    grade: hasan
  - collection: ibn_hisham
    reference: '2/373'
    search_phrase: في جمادى الأولى سنة ثمان
  - collection: ibn_hisham
    reference: '2/375'
    search_phrase: فإنما هي إحدى الحسنيين
  - collection: ibn_hisham
    reference: '2/377'
    search_phrase: إلى قرية يقال لها مؤتة
  - collection: ibn_hisham
    reference: '2/378'
    search_phrase: حتى شاط في رماح القوم
  - collection: ibn_hisham
    reference: '2/379'
    search_phrase: ويتردد بعض التردد
  - collection: ibn_hisham
    reference: '2/380'
    search_phrase: ثم انحاز وانحيز عنه
  - collection: ibn_hisham
    reference: '2/382'
    search_phrase: ليسوا بالفرار ولكنهم الكرار
  - collection: ibn_sad
    reference: '2/97'
    search_phrase: عرض له شرحبيل بن عمرو الغساني
  - collection: ibn_sad
    reference: '2/98'
    search_phrase: وانكشف الناس فكانت الهزيمة
