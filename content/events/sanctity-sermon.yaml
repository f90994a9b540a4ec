sort_order: 1250
category: conquest
era: conquest
site: makkah
location_certainty: unknown
title_en: The sermon on the sanctity of Makkah
title_ar: خطبة حرمة مكة
hijri_text_en: Ramadan 8 AH
hijri_text_ar: رمضان 8 هـ
greg_text_en: January 630 CE
greg_text_ar: يناير 630 م
aliases: [Haram, Sanctuary, Abu Shurayh, Idhkhir, الإذخر, أبو شريح, حرمة الحرم]
body_en: |
  Ibn Ishaq relates that on the day after the Conquest, men of Khuza‘a recognised a man of Hudhayl who had once killed a champion of their side in his sleep. They surrounded him beside a wall in Makkah, and one of them ran him through. The victim was an idolater and the killers were allies of the Prophet ﷺ. He stood up to address the people.

  Abu Shurayh of Khuza‘a said that his ears heard the sermon, his heart kept it and his eyes saw it spoken. It was God who had made Makkah sacred, the Prophet ﷺ said, and not people. No one who believes in God and the Last Day may shed blood in it or cut down a tree. If anyone should argue that God’s Messenger had fought there, the answer was that God had permitted it to him and not to them, and only for one hour of a day. Its sanctity was now what it had been before. He ordered Khuza‘a to stop killing, and paid the dead man’s blood money himself.

  In Ibn Abbas’s report he added that its game was not to be startled, nor its thorn bushes and green plants cut, nor anything lost there picked up except to find the owner. Al-Abbas asked him to except idhkhir, a fragrant grass that smiths and households could not do without. He was silent for a moment, then said, “Except idhkhir.”

  Decades later, Abu Shurayh repeated the sermon to a governor who was sending troops against Makkah, because those present had been told to pass it on.
body_ar: |
  يروي ابن إسحاق أن رجالًا من خزاعة عرفوا في الغد من يوم الفتح رجلًا من هذيل كان قد قتل بطلًا من أصحابهم وهو نائم، فأحاطوا به عند جدار من جدران مكة، وطعنه أحدهم فقتله. وكان القتيل مشركًا والقاتلون حلفاء النبي ﷺ، فقام في الناس خطيبًا.

  قال أبو شريح الخزاعي رضي الله عنه إن أذنيه سمعتا الخطبة، ووعاها قلبه، وأبصرت عيناه قائلها. أخبر النبي ﷺ أن مكة حرّمها الله ولم يحرّمها الناس، فلا يحل لمن يؤمن بالله واليوم الآخر أن يسفك بها دمًا أو يقطع بها شجرًا. فإن احتجّ أحد بقتال رسول الله ﷺ فيها فجوابه أن الله أذن لرسوله ولم يأذن لهم، وإنما أذن له ساعة من نهار، ثم عادت حرمتها كما كانت. وأمر خزاعة أن يكفّوا عن القتل، ودفع هو دية القتيل.

  وفي رواية ابن عباس رضي الله عنهما أنه لا يُنفَّر صيدها، ولا يُقطع شوكها ولا عشبها، ولا تُلتقط لقطتها إلا لمن يعرّفها. فسأله العباس رضي الله عنه أن يستثني الإذخر، وهو نبات طيب الرائحة لا غنى عنه للحدادين والبيوت، فسكت ثم قال: «إلا الإذخر».

  وبعد عقود أعاد أبو شريح هذه الخطبة على أمير كان يبعث الجيوش إلى مكة، لأن الشاهد قد أُمر أن يبلّغ الغائب.
caveat_en: >-
  These reports do not say where in Makkah the sermon was given. Ibn Abbas’s report dates it to the day of the Conquest, and Abu Shurayh’s to the next day.
caveat_ar: >-
  لا تحدد هذه الروايات موضع الخطبة من مكة. وهي في رواية ابن عباس يوم الفتح، وفي رواية أبي شريح في الغد منه.
sources:
  - collection: bukhari
    reference: '4295'
    search_phrase: حرمها الله ولم يحرمها الناس
  - collection: bukhari
    reference: '4313'
    search_phrase: إلا الإذخر فإنه حلال
  - collection: ibn_hisham
    reference: '2/414'
    search_phrase: أأنت قاتل أحمر
  - collection: ibn_hisham
    reference: '2/415'
    search_phrase: عدت خزاعة على رجل من هذيل
  - collection: ibn_hisham
    reference: '2/416'
    search_phrase: ارفعوا أيديكم عن القتل
