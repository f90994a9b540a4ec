sort_order: 550
category: life_event
era: early_call
site: shib-abi-talib
title_en: The years in the ravine of Abu Talib
title_ar: الحصار في شعب أبي طالب
hijri_text_en: c. 6–3 BH
hijri_text_ar: نحو 6–3 قبل الهجرة
greg_text_en: c. 616–619 CE
greg_text_ar: نحو 616–619 م
aliases: [Shib Abi Talib, Sheb Abu Talib, Siege, Boycott, حصار الشعب]
body_en: |
  Banu Hashim and Banu al-Muttalib answered the pact by closing ranks. They joined Abu Talib in his ravine, a side valley close to the Kaaba. The Prophet’s ﷺ uncle Abu Lahab broke with Banu Hashim and went over to Quraysh. Abu Talib declared in verse that, by the Lord of the House, they would not surrender his nephew however hard times became.

  They became very hard. Supplies were cut off, and Ibn Sa‘d says that the two clans came out only from one pilgrimage season to the next. They were worn down by want, and their children’s voices could be heard beyond the ravine. Some in Quraysh were pleased by the sound, and others were troubled.

  What food arrived was smuggled. Hisham ibn Amr would lead a loaded camel to the mouth of the ravine by night, slip off its halter and slap its flank to send it in. Once Abu Jahl caught Hakim ibn Hizam taking wheat to his aunt Khadija and threatened to shame him before all Makkah. Abu al-Bakhtari, passing by, told him to let the man take the woman her own food, and when Abu Jahl refused, struck him with a camel’s jawbone.

  This lasted two or three years. Through all of it, says Ibn Ishaq, the Prophet ﷺ went on calling his people to God, by night and by day, in private and in public.
body_ar: |
  ردّ بنو هاشم وبنو المطلب على الصحيفة بأن اجتمعوا إلى أبي طالب ودخلوا معه في شعبه، وهو وادٍ صغير قريب من الكعبة. وفارق أبو لهب عم النبي ﷺ بني هاشم، وانحاز إلى قريش. وأقسم أبو طالب في شعره برب البيت أنهم لن يسلموا ابن أخيه مهما اشتد عليهم الزمان.

  وقد اشتد الزمان حقًّا، فقُطعت عنهم الميرة، ويذكر ابن سعد أنهم كانوا لا يخرجون إلا من موسم إلى موسم، حتى بلغهم الجهد وسُمعت أصوات صبيانهم من وراء الشعب، فمن قريش من سرّه ذلك ومنهم من ساءه.

  ولم يكن يصل إليهم طعام إلا سرًّا. كان هشام بن عمرو يأتي ليلًا بالبعير محمّلًا، حتى إذا بلغ فم الشعب خلع خطامه وضرب جنبه فيدخل عليهم. ولقي أبو جهل مرةً حكيم بن حزام ومعه قمح يريد به عمته خديجة رضي الله عنها، فتوعده أن يفضحه في مكة. فجاء أبو البختري وأمره أن يدع الرجل يحمل إليها طعامها، فلما أبى ضربه بعظم فك بعير.

  ودام ذلك سنتين أو ثلاثًا، والنبي ﷺ، كما يقول ابن إسحاق، يدعو قومه ليلًا ونهارًا، وسرًّا وجهارًا.
caveat_en: >-
  The details of the hardship come from the early biographers, without unbroken chains of narrators. The ravine lay beside the traditional birthplace; a popular view that puts it at al-Hajun is disputed.
caveat_ar: >-
  تفاصيل الحصار من روايات كتب السيرة، وأسانيدها غير متصلة. وكان الشعب بجوار موضع المولد، أما القول الشائع بأنه عند الحجون فمحل خلاف.
sources:
  - collection: ibn_hisham
    reference: '1/351'
    search_phrase: فدخلوا معه في شعبه
  - collection: ibn_hisham
    reference: '1/353'
    search_phrase: فأقاموا على ذلك سنتين أو ثلاثا
  - collection: ibn_hisham
    reference: '1/354'
    search_phrase: معه غلام يحمل قمحا
  - collection: ibn_hisham
    reference: '1/374'
    search_phrase: فكان هشام لبني هاشم واصلا
  - collection: ibn_hisham
    reference: '1/375'
    search_phrase: خلع خطامه من رأسه
  - collection: ibn_sad
    reference: '1/163'
    search_phrase: أصوات صبيانهم من وراء الشعب
