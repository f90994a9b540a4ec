sort_order: 840
category: life_event
era: early_call
site: qudayd
title_en: The tent of Umm Ma‘bad
title_ar: خيمة أم معبد
hijri_text_en: Rabi al-Awwal 1 AH
hijri_text_ar: ربيع الأول 1 هـ
greg_text_en: September 622 CE
greg_text_ar: سبتمبر 622 م
aliases: [Umm Mabad, Umm Maabad, Hijra, أم معبد الخزاعية, الهجرة]
body_en: |
  The travellers’ route took them past the tents of Umm Ma‘bad, a hardy woman of Khuza‘a who used to sit outside and give passers-by food and drink. Ibn Sa‘d relates that they asked to buy dates or meat, but it was a year of drought and she had none. The Prophet ﷺ noticed a ewe in a corner of the tent, too weak to go out with the flock, and asked permission to milk it. She said that he was welcome to any milk he could find.

  According to the report he stroked its udder, spoke God’s name and prayed for a blessing, and the milk filled a large vessel. He served Umm Ma‘bad first, then his companions, and drank last. Before riding on he filled the vessel again and left it with her.

  Her husband came home driving a few starved goats and was astonished to see milk. She told him that a blessed man had passed by, and he asked her to describe him. Her answer is among the best-known portraits of the Prophet ﷺ. He had a bright face, she said, with very dark eyes, long lashes and a full beard, and was neither too tall nor too short. He was dignified when silent, and when he spoke his words came like beads slipping from a string, neither too few nor too many. His companions listened when he talked and hurried to do as he asked. That, said her husband, must be the man whom Quraysh were seeking. One of the narrators had heard that she later emigrated and became a Muslim.
body_ar: |
  مرّ الركب في طريقه بخيمتي أم معبد رضي الله عنها، وهي امرأة جَلْدة من خزاعة تجلس بفناء خيمتها فتطعم المارّة وتسقيهم. ويروي ابن سعد أنهم سألوها تمرًا أو لحمًا يشترونه فلم يجدوا عندها شيئًا، وكانت سنة جدب. ورأى النبي ﷺ في جانب الخيمة شاة أقعدها الضعف عن الغنم، فاستأذنها في حلبها، فأذنت له إن وجد فيها لبنًا.

  وتقول الرواية إنه مسح ضرعها وذكر اسم الله ودعا بالبركة، فدرّت حتى ملأت إناءً كبيرًا. فسقى أم معبد أولًا، ثم أصحابه، وشرب آخرهم، ثم ملأ الإناء ثانية وتركه عندها وارتحل.

  وعاد زوجها يسوق أعنزًا هزيلة، فعجب من اللبن، فأخبرته أن رجلًا مباركًا مرّ بهم، فسألها أن تصفه. وجاء جوابها من أشهر ما وُصف به النبي ﷺ: مشرق الوجه، شديد سواد العينين، طويل الأهداب، كثيف اللحية، لا بالطويل ولا بالقصير. إذا صمت فعليه الوقار، وإذا تكلم فكأن كلامه خرزات تتحدّر من عقد، لا قليل ولا كثير. وله رفقاء يستمعون إذا قال، ويبادرون إذا أمر. فقال زوجها إنه صاحب قريش الذي تطلبه. وبلغ أحدَ رواة الخبر أنها هاجرت بعد ذلك وأسلمت.
caveat_en: >-
  Each line of transmission for this story is weak, though some scholars accept it on their combined strength. Ibn Hisham has only a few lines of poetry about the halt. The order here, before Suraqa’s pursuit, follows Ibn Sa‘d and is not certain.
caveat_ar: >-
  في كل طريق من طرق هذه القصة ضعف، ويقبلها بعض العلماء بمجموعها. وليس عند ابن هشام منها إلا أبيات من الشعر. وتقديمها هنا على خبر سراقة اتباع لابن سعد، وليس مقطوعًا به.
sources:
  - collection: ibn_sad
    reference: '1/178'
    search_phrase: ما هذه الشاة يا أم معبد
  - collection: ibn_sad
    reference: '1/179'
    search_phrase: أن أم معبد هاجرت
  - collection: ibn_hisham
    reference: '1/487'
    search_phrase: رفيقين حلا خيمتي أم معبد
