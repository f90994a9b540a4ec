sort_order: 1170
category: conquest
era: conquest
site: usfan
title_en: The march of ten thousand
title_ar: مسير العشرة آلاف إلى مكة
hijri_text_en: Ramadan 8 AH
hijri_text_ar: رمضان 8 هـ
greg_text_en: January 630 CE
greg_text_ar: يناير 630 م
aliases: [Kadid, Abu Sufyan ibn al-Harith, Breaking the fast, الكديد, غزوة الفتح, أبو سفيان بن الحارث]
body_en: |
  The Prophet ﷺ left Madinah on the tenth of Ramadan. The Emigrants and the Helpers came out to a man, and he had sent word to the tribes around: Aslam, Ghifar, Muzayna, Juhayna, Ashja‘ and Sulaym. Some met him in Madinah and others on the road, until the army numbered ten thousand. At Qudayd he tied the banners and handed them out to the tribes.

  He was fasting, and so were his men. Ibn Abbas said that at al-Kadid, a watering place between Qudayd and Usfan, the Prophet ﷺ broke his fast and they broke theirs. In Jabir’s account, which names the place as Kura‘ al-Ghamim, he called for a cup of water, held it up until the people could see it, and drank.

  Relatives met him along the way. His uncle al-Abbas, who had stayed in Makkah in charge of the pilgrims’ water, reached him at al-Juhfa, emigrating with his household. Two cousins came as well, Abu Sufyan ibn al-Harith and Abdullah ibn Abi Umayya. Both had insulted him bitterly, and although Umm Salama spoke for them, he would not see them at first. Ibn Ishaq relates that Abu Sufyan ibn al-Harith then swore that unless he was let in, he would take his small son by the hand and wander until they died of thirst and hunger. On hearing this the Prophet ﷺ softened and let the two men in, and they accepted Islam.

  In all this time no news of the army reached Quraysh.
body_ar: |
  خرج النبي ﷺ من المدينة في العاشر من رمضان، وخرج معه المهاجرون والأنصار لم يتخلف منهم أحد. وكان قد بعث إلى من حوله من القبائل: أسلم وغفار ومزينة وجهينة وأشجع وسليم، فمنهم من وافاه بالمدينة ومنهم من لحقه في الطريق، حتى بلغ الجيش عشرة آلاف. وفي قديد عقد الألوية والرايات ودفعها إلى القبائل.

  وكان صائمًا والناس صيام. قال ابن عباس رضي الله عنهما إن النبي ﷺ لما بلغ الكديد، وهو ماء بين قديد وعسفان، أفطر وأفطروا. وفي حديث جابر رضي الله عنه، وقد سمّى الموضع كراع الغميم، أنه دعا بقدح من ماء فرفعه حتى نظر الناس إليه ثم شرب.

  ولقيه في الطريق بعض أهله. فلقيه بالجحفة عمه العباس رضي الله عنه مهاجرًا بعياله، وكان مقيمًا بمكة على سقاية الحاج. وجاءه ابن عمه أبو سفيان بن الحارث وابن عمته عبد الله بن أبي أمية، وكانا قد بالغا في أذاه، فأبى أن يلقاهما أول الأمر مع أن أم سلمة رضي الله عنها كلّمته فيهما. ويروي ابن إسحاق أن أبا سفيان بن الحارث أقسم لئن لم يؤذن له ليأخذنّ بيد ابنه الصغير ويذهبنّ في الأرض حتى يموتا عطشًا وجوعًا، فلما بلغ ذلك النبي ﷺ رقّ للرجلين وأذن لهما، فأسلما رضي الله عنهما.

  ولم يبلغ قريشًا في تلك المدة كلها خبر عن الجيش.
caveat_en: >-
  The day of departure is disputed; the tenth is given by Ibn Ishaq and Ibn Sa‘d. The pin marks Usfan, near which al-Kadid lay.
caveat_ar: >-
  اختُلف في يوم الخروج، والعاشر قول ابن إسحاق وابن سعد. والعلامة على الخريطة عند عسفان، والكديد قريب منها.
sources:
  - collection: bukhari
    reference: '4276'
    search_phrase: وهو ماء بين عسفان وقديد
  - collection: muslim
    reference: '1114'
    search_phrase: دعا بقدح من ماء فرفعه
  - collection: ibn_hisham
    reference: '2/399'
    search_phrase: وخرج لعشر مضين من رمضان
  - collection: ibn_hisham
    reference: '2/400'
    search_phrase: لقيه بالجحفة مهاجرا بعياله
  - collection: ibn_hisham
    reference: '2/401'
    search_phrase: فدخلا عليه فأسلما
  - collection: ibn_sad
    reference: '2/102'
    search_phrase: عقد الألوية والرايات
