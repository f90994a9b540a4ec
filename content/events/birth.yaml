sort_order: 30
category: life_event
era: before_hijra
site: birthplace
title_en: Birth of the Prophet
title_ar: مولد النبي
hijri_text_en: Rabi al-Awwal, c. 53 BH
hijri_text_ar: ربيع الأول، نحو 53 قبل الهجرة
greg_text_en: c. 570 CE
greg_text_ar: نحو 570 م
aliases: [Mawlid, Milad, Maulid, Muhammad, Mohammed, Amina, المولد النبوي, ولادة, آمنة]
body_en: |
  Muhammad ﷺ was born in Makkah on a Monday, in the month of Rabi al-Awwal of the Year of the Elephant. The weekday comes from his own lips: “That is the day on which I was born,” he said of Monday. The year was remembered by men of his own age, such as Qays ibn Makhrama, who used to say that the two of them were born in it.

  His father was the son of Abd al-Muttalib, son of Hashim, son of Abd Manaf, son of Qusayy. His mother came from Banu Zuhra, another clan of Quraysh, and the two lines meet in Qusayy’s father, Kilab. He would say of his descent that God chose Kinana from the children of Isma‘il, Quraysh from Kinana, Banu Hashim from Quraysh, and him from Banu Hashim.

  Ibn Ishaq relates that during her pregnancy Amina was told that she was carrying the master of this people and should name him Muhammad ﷺ, and that she saw a light go out from her by which she could make out the palaces of Busra in Syria. When the child was born she sent word to his grandfather. Ibn Sa‘d adds that the messenger found Abd al-Muttalib sitting in the Hijr with his sons, and he rose in delight and went to her. It is said that he carried the baby into the Kaaba, stood there praying and thanking God for the gift, and then brought him back to his mother.

  Al-Azraqi, the early historian of Makkah, says that its people had no disagreement about which house it was. It passed to Aqil, a cousin of the Prophet ﷺ, and was later absorbed into a larger residence, until al-Khayzuran, mother of the caliph Harun al-Rashid, separated it again and made it a mosque. The lane was called the Lane of the Birth. The Makkah Library now stands on the traditional spot, east of al-Masjid al-Haram.
body_ar: |
  وُلد محمد ﷺ بمكة يوم الاثنين، في شهر ربيع الأول من عام الفيل. أما اليوم فقد أخبر به هو، إذ قال عن الاثنين: «ذاك يوم وُلدت فيه». وأما العام فقد حفظه أترابه، ومنهم قيس بن مخرمة رضي الله عنه، وكان يذكر أنهما وُلدا فيه معًا.

  وأبوه عبد الله بن عبد المطلب بن هاشم بن عبد مناف بن قصي، وأمه من بني زهرة، وهم بطن آخر من قريش، ويلتقي النسبان في كلاب والد قصي. وقد أخبر عن نسبه بأن الله اصطفى كنانة من ولد إسماعيل عليه السلام، واصطفى قريشًا من كنانة، وبني هاشم من قريش، واصطفاه من بني هاشم.

  ويروي ابن إسحاق أن آمنة قيل لها وهي حامل إنها حملت بسيد هذه الأمة، وأُمرت أن تسميه محمدًا ﷺ، وأنها رأت نورًا خرج منها أبصرت به قصور بصرى من أرض الشام. فلما وضعته أرسلت إلى جده. ويزيد ابن سعد أن البشير جاءه وهو جالس في الحِجر مع بنيه، فسُرّ عبد المطلب وقام إليها. ويُذكر أنه حمل الوليد فدخل به الكعبة، وقام يدعو الله ويشكره على ما أعطاه، ثم ردّه إلى أمه.

  ويقول الأزرقي، مؤرخ مكة القديم، إن أهلها لا يختلفون في تعيين البيت الذي وُلد فيه. وقد صار إلى عقيل رضي الله عنه، ابن عم النبي ﷺ، ثم أُدخل في دار أكبر منه، حتى أخرجته منها الخيزران أم الخليفة هارون الرشيد وجعلته مسجدًا، وكان زقاقه يسمى زقاق المولد. وتقوم اليوم في الموضع المتعارف عليه مكتبة مكة المكرمة، شرقي المسجد الحرام.
caveat_en: >-
  Monday is soundly reported, but the date is disputed. Ibn Ishaq gives 12 Rabi al-Awwal, Ibn Sa‘d records the 2nd and the 10th, and the 8th and 9th are also proposed. Ibn Ishaq gives Amina’s experiences without a chain of narrators, and the house is known by local tradition. Popular tales of the Persian palace shaking and the sacred fire going out have no sound chain of narrators.
caveat_ar: >-
  يوم الاثنين ثابت في الصحيح، أما تاريخه فمختلف فيه: فعند ابن إسحاق أنه الثاني عشر من ربيع الأول، ونقل ابن سعد الثاني والعاشر، وقيل الثامن والتاسع. وما رأته آمنة ساقه ابن إسحاق بلا إسناد، وتعيين البيت مما توارثه أهل مكة. وما يشيع من ارتجاج إيوان كسرى وخمود نار المجوس ليس له إسناد صحيح.
sources:
  - collection: muslim
    reference: '1162'
    search_phrase: ذاك يوم ولدت فيه
  - collection: muslim
    reference: '2276'
    search_phrase: اصطفى كنانة من ولد إسماعيل
  - collection: ibn_hisham
    reference: '1/1'
    search_phrase: واسم عبد مناف المغيرة بن قصي
  - collection: ibn_hisham
    reference: '1/110'
    search_phrase: بن عبد مناف بن زهرة
  - collection: ibn_hisham
    reference: '1/158'
    search_phrase: لاثنتي عشرة ليلة خلت
  - collection: ibn_hisham
    reference: '1/159'
    search_phrase: عام الفيل فنحن لدان
  - collection: ibn_hisham
    reference: '1/160'
    search_phrase: فدخل به الكعبة
  - collection: ibn_sad
    reference: '1/80'
    search_phrase: لعشر ليال خلون
  - collection: ibn_sad
    reference: '1/81'
    search_phrase: لليلتين خلتا من شهر ربيع الأول
  - collection: ibn_sad
    reference: '1/82'
    search_phrase: فجاءه البشير وهو جالس في الحجر
  - collection: azraqi
    reference: '2/198'
    search_phrase: يقال له زقاق المولد
  - collection: azraqi
    reference: '2/199'
    search_phrase: يثبتان أمر المولد
