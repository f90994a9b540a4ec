sort_order: 180
category: life_event
era: before_hijra
site: khadija-house
title_en: Zayd ibn Haritha joins the household
title_ar: زيد بن حارثة في بيت النبي
hijri_text_en: c. 23 BH
hijri_text_ar: نحو 23 قبل الهجرة
greg_text_en: c. 600 CE
greg_text_ar: نحو 600 م
aliases: [Zaid bin Harithah, Zayd ibn Muhammad, adoption, التبني, زيد بن محمد]
body_en: |
  Zayd ibn Haritha, a boy of the northern tribe of Kalb, had been lost to his family and sold as a slave. Ibn Hisham relates that Khadija’s nephew Hakim ibn Hizam brought him from Syria with other slaves and invited his aunt to choose one as a gift. She chose Zayd. Her husband saw the boy and asked her for him; then he freed him and adopted him as his son. All this was before the revelation.

  Haritha, meanwhile, did not know whether his child was alive or dead. In verses attributed to him, the sun brings Zayd to mind when it rises and again when it sets, and he vows to ride the earth in search of him until the camels tire or he himself dies. At last he found him in Makkah. Muhammad ﷺ left the decision to Zayd: “If you wish, stay with me, and if you wish, go with your father.” Zayd chose to stay. His brother Jabala told of a like answer when he came to fetch him, and admitted, “I came to see that my brother’s judgement was better than mine.”

  For many years, Abdullah ibn Umar said, everyone called him the son of Muhammad ﷺ. That ended in Madinah, when a verse of Surah al-Ahzab directed that adopted children be known by their own fathers’ names, and he became Zayd ibn Haritha again. The affection did not change. Near the end of his life the Prophet ﷺ said that Zayd had been among the dearest of all people to him.
body_ar: |
  كان زيد بن حارثة رضي الله عنه غلامًا من قبيلة كلب في الشمال، فقده أهله وبيع رقيقًا. ويروي ابن هشام أن حكيم بن حزام رضي الله عنه قدم به من الشام في جملة رقيق، وخيّر عمته خديجة رضي الله عنها أن تأخذ أيهم شاءت، فاختارت زيدًا. ورآه زوجها عندها فاستوهبه منها، ثم أعتقه وتبنّاه، وذلك كله قبل الوحي.

  وكان أبوه حارثة لا يدري أحيّ ابنه أم ميت. وفي أبيات تُنسب إليه أن الشمس تذكّره به إذا طلعت وإذا غربت، وأنه سيطوف الأرض في طلبه حتى تسأم الإبل أو يأتيه الموت. ثم وجده بمكة، فترك محمد ﷺ الأمر لزيد وقال: «إن شئت فأقم عندي، وإن شئت فانطلق مع أبيك». فاختار البقاء. وحكى أخوه جبلة رضي الله عنه جوابًا مثله حين جاء يطلبه، ثم قال: «فرأيت رأي أخي أفضل من رأيي».

  ويذكر عبد الله بن عمر رضي الله عنهما أنهم ظلوا لا يدعونه إلا ابن محمد ﷺ، حتى نزلت بالمدينة آية من سورة الأحزاب تأمر بنسبة الأدعياء إلى آبائهم، فعاد يُدعى زيد بن حارثة. ولم تتغير المحبة؛ فقد قال النبي ﷺ في أواخر حياته إن زيدًا كان من أحب الناس إليه.
caveat_en: >-
  The date is an estimate. The adoption is soundly reported, but Ibn Hisham gives the story of the father’s visit without a chain of narrators. Jabala’s visit, which al-Tirmidhi records, took place after the coming of Islam.
caveat_ar: >-
  التاريخ تقديري. والتبني ثابت في الصحيح، أما قصة قدوم أبيه فساقها ابن هشام بلا إسناد. وقدوم جبلة رضي الله عنه الذي رواه الترمذي كان بعد البعثة.
sources:
  - collection: bukhari
    reference: '4782'
    search_phrase: ما كنا ندعوه إلا زيد
  - collection: bukhari
    reference: '3730'
    search_phrase: وإن كان لمن أحب الناس إلي
  - collection: tirmidhi
    reference: '3815'
    search_phrase: رأي أخي أفضل من رأيي
    grade: hasan
  - collection: ibn_hisham
    reference: '1/247'
    search_phrase: قدم من الشام برقيق
  - collection: ibn_hisham
    reference: '1/248'
    search_phrase: إن شئت فأقم عندي
  - collection: ibn_hisham
    reference: '1/249'
    search_phrase: أنا زيد ابن حارثة
  - collection: ibn_sad
    reference: '2/146'
    search_phrase: وإن كان لمن أحب الناس إلي
verses:
  - surah: 33
    ayah: 5
    relation: related
    meaning_en: 'Call them by their fathers’ names: that is more just in God’s sight. If you do not know who their fathers are, they are your brothers in faith and your allies. You bear no blame for an honest mistake, only for what your hearts intend. God is forgiving and merciful.'
