sort_order: 1190
category: conquest
era: conquest
site: kada
title_en: The Conquest of Makkah
title_ar: فتح مكة
hijri_text_en: c. 20 Ramadan 8 AH
hijri_text_ar: نحو 20 رمضان 8 هـ
greg_text_en: January 630 CE
greg_text_ar: يناير 630 م
aliases: [Fath Makkah, Conquest of Mecca, Opening of Makkah, Entering Makkah, Abu Quhafa, الفتح الأعظم, يوم الفتح, أبو قحافة]
body_en: |
  Eight years after leaving Makkah in secret, the Prophet ﷺ came back to it at the head of ten thousand. Abu Sufyan had gone ahead, shouting that no one could stand against this army, and that safety lay in his house, behind their own doors or in the mosque. His wife Hind seized him by the moustache and cursed him for it, but the people scattered to their homes and to the mosque.

  At Dhu Tuwa, on the edge of the town, the Prophet ﷺ halted on his camel. Ibn Ishaq relates that when he saw the victory God had given him, he bowed his head in humility until his beard almost touched the saddle. On the hill of Abu Qubays, meanwhile, Abu Bakr’s blind father, Abu Quhafa, was asking his young daughter what she could see. A dark mass, she said. He told her that it was the cavalry, and when she said that it was spreading out, he asked her to hurry him home.

  The army divided to enter from several sides. Khalid ibn al-Walid led the right wing, al-Zubayr the left, and Abu Ubayda took the men on foot along the floor of the valley. According to Ibn Ishaq, the commanders were to fight only those who fought them, a few named persons excepted. Sa‘d ibn Ubada, who carried the banner of the Helpers, had called out that this was the day of slaughter. The Prophet ﷺ said that Sa‘d was wrong: “This is a day on which God will honour the Kaaba.” The biographer Ibn Sa‘d adds that the banner was taken from him and given to his son Qays; Ibn Ishaq says that it went to Ali.

  Aisha said that the Prophet ﷺ entered by Kada’, the pass at the upper end of Makkah. He was not in pilgrim’s dress; Jabir remembered a black turban, and Anas a helmet of mail. Abdullah ibn Mughaffal saw him on his she-camel that day reciting Surah al-Fath, his voice lingering over the words. By Ibn Sa‘d’s account, only Khalid’s column met a force drawn up against it.

  Al-Zubayr planted the standard at al-Hajun, where a leather tent was pitched. Asked whether he would not stay in his own house, the Prophet ﷺ replied, “Has Aqil left us a house?”, speaking of his cousin, the son of Abu Talib. Later, in the mosque, Abu Bakr came leading his white-haired father. “Why did you not leave the old man at home, so that I could come to him?” the Prophet ﷺ asked. He sat him down, passed a hand over his chest and invited him to Islam, and Abu Quhafa accepted.

  The pass comes down beside al-Mu‘alla cemetery, north of the Sacred Mosque. A main road runs through it today, and the district is still called al-Hajun.
body_ar: |
  بعد ثماني سنين من خروجه من مكة مستخفيًا، عاد إليها النبي ﷺ في عشرة آلاف. وكان أبو سفيان رضي الله عنه قد سبقه يصرخ في قومه أن لا طاقة لأحد بهذا الجيش، وأن الأمان لمن دخل داره أو أغلق بابه أو دخل المسجد. فأخذت زوجته هند بشاربه وسبّته، لكن الناس تفرقوا إلى دورهم وإلى المسجد.

  وعند ذي طوى، على مشارف البلد، وقف النبي ﷺ على راحلته. ويروي ابن إسحاق أنه لما رأى ما أكرمه الله به من الفتح خفض رأسه تواضعًا حتى كادت لحيته تمس الرحل. وكان أبو قحافة، والد أبي بكر رضي الله عنهما، على جبل أبي قبيس وقد كُفّ بصره، يسأل ابنته الصغيرة عما ترى. قالت: أرى سوادًا مجتمعًا. فأخبرها أنها الخيل، فلما قالت إن السواد انتشر طلب أن تسرع به إلى بيته.

  وانقسم الجيش ليدخل من جهات عدة: خالد بن الوليد على الميمنة، والزبير على الميسرة، وأبو عبيدة على المشاة في بطن الوادي، رضي الله عنهم. ويذكر ابن إسحاق أن الأمراء أُمروا ألا يقاتلوا إلا من قاتلهم، عدا نفر سُمّوا بأعيانهم. وكان سعد بن عبادة رضي الله عنه، حامل راية الأنصار، قد قال: «اليوم يوم الملحمة»، فخطّأه النبي ﷺ وقال: «هذا يوم يعظّم الله فيه الكعبة». ويزيد ابن سعد صاحب الطبقات أن الراية أُخذت منه ودُفعت إلى ابنه قيس، وعند ابن إسحاق أنها دُفعت إلى علي، رضي الله عنهما.

  وأخبرت عائشة رضي الله عنها أن النبي ﷺ دخل من كَداء، الثنية التي بأعلى مكة. ولم يكن محرمًا؛ ذكر جابر أن عليه عمامة سوداء، وذكر أنس أن على رأسه المغفر، ورآه عبد الله بن مغفل يومئذ على ناقته يقرأ سورة الفتح ويرجّع بها صوته، رضي الله عنهم. وفي رواية ابن سعد أنه لم يلقَ جمعًا يتصدى له إلا جناح خالد.

  وركز الزبير الراية بالحجون حيث ضُربت قبة من جلد. وقيل للنبي ﷺ: ألا تنزل منزلك؟ فقال: «وهل ترك عقيل لنا منزلًا؟»، يعني ابن عمه عقيل بن أبي طالب. ثم جاءه أبو بكر في المسجد يقود أباه وقد ابيضّ رأسه، فقال ﷺ: «هلّا تركت الشيخ في بيته حتى أكون أنا آتيه فيه؟» وأجلسه بين يديه ومسح صدره ودعاه إلى الإسلام، فأسلم.

  وتهبط الثنية بجوار مقبرة المعلاة شمال المسجد الحرام، ويمر بها اليوم طريق رئيس، وما زال الحي يُعرف بالحجون.
caveat_en: >-
  The exact day is disputed; Ibn Ishaq and Ibn Sa‘d give the 20th. Reports also differ on the route. This account follows Aisha’s; another in al-Bukhari assigns Kada’ to Khalid, and Ibn Ishaq has the Prophet ﷺ enter by the nearby pass of Adhakhir. Ibn Abbas understood the victory in Surah al-Nasr as this one, but when the surah was revealed is disputed.
caveat_ar: >-
  اختُلف في يوم الفتح، وهو عند ابن إسحاق وابن سعد العشرون من رمضان. واختلفت الروايات في المدخل، والمعتمد هنا حديث عائشة رضي الله عنها؛ وفي رواية أخرى عند البخاري أن خالدًا هو الذي دخل من كداء، وعند ابن إسحاق أن النبي ﷺ دخل من ثنية أذاخر القريبة. وفسّر ابن عباس رضي الله عنهما الفتح في سورة النصر بفتح مكة، أما وقت نزولها فمختلف فيه.
sources:
  - collection: bukhari
    reference: '4290'
    search_phrase: من كداء التي بأعلى مكة
  - collection: bukhari
    reference: '4280'
    search_phrase: يوم يعظم الله فيه الكعبة
  - collection: bukhari
    reference: '4276'
    search_phrase: ومعه عشرة آلاف
  - collection: bukhari
    reference: '4281'
    search_phrase: يقرأ سورة الفتح يرجع
  - collection: bukhari
    reference: '4286'
    search_phrase: وعلى رأسه المغفر
  - collection: bukhari
    reference: '4294'
    search_phrase: فتح مكة فذاك علامة أجلك
  - collection: muslim
    reference: '1358'
    search_phrase: عمامة سوداء بغير إحرام
  - collection: muslim
    reference: '1780'
    search_phrase: على البياذقة وبطن الوادي
  - collection: ibn_hisham
    reference: '2/404'
    search_phrase: صرخ بأعلى صوته
  - collection: ibn_hisham
    reference: '2/405'
    search_phrase: ليضع رأسه تواضعا لله
  - collection: ibn_hisham
    reference: '2/406'
    search_phrase: هلا تركت الشيخ في بيته
  - collection: ibn_hisham
    reference: '2/407'
    search_phrase: حتى نزل بأعلى مكة
  - collection: ibn_hisham
    reference: '2/409'
    search_phrase: لا يقاتلوا إلا من قاتلهم
  - collection: ibn_hisham
    reference: '2/437'
    search_phrase: لعشر ليال بقين من شهر رمضان
  - collection: ibn_sad
    reference: '2/103'
    search_phrase: وهل ترك عقيل لنا منزلا
  - collection: ibn_sad
    reference: '2/104'
    search_phrase: وفتحها يوم الجمعة لعشر بقين
verses:
  - surah: 48
    ayah: 1
    relation: recited
    meaning_en: We have granted you a clear victory.
  - surah: 110
    ayah: 1
    relation: related
    meaning_en: When God’s help arrives, and the victory,
  - surah: 110
    ayah: 2
    relation: related
    meaning_en: and you see people coming into God’s religion in crowds,
  - surah: 110
    ayah: 3
    relation: related
    meaning_en: then declare your Lord’s glory, praising Him, and seek His pardon. He has always been one who welcomes those who turn back.
