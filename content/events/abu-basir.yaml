sort_order: 1080
category: other
era: conquest
site: madinah
location_certainty: unknown
place_name_en: Somewhere near al-Is, on the coast road
place_name_ar: في موضع قرب العيص على طريق الساحل
title_en: Abu Basir on the coast road
title_ar: أبو بصير على طريق الساحل
hijri_text_en: c. 6–7 AH
hijri_text_ar: نحو 6–7 هـ
greg_text_en: c. 628 CE
greg_text_ar: نحو 628 م
aliases: [Abu Baseer, Abu Jandal, al-Is, العيص, أبو جندل]
body_en: |
  The Prophet ﷺ was hardly back in Madinah when Abu Basir, a Muslim who had been held in Makkah, escaped and came to him. Two men followed to claim him under the treaty. The Prophet ﷺ told him that their religion did not allow treachery and that God would find him a way out, and handed him over.

  At Dhu al-Hulayfa the three stopped to eat dates. Abu Basir admired the sword of one of his guards, asked to look at it and killed him with it. The other ran all the way to the mosque. Abu Basir arrived behind him and argued that the Prophet ﷺ had now done his part: he had sent him back, and God had rescued him. The Prophet ﷺ exclaimed that here was a man who would kindle a war if he had anyone with him. Understanding that he would be returned again, Abu Basir left for the coast.

  He settled at al-Is, on the road that the caravans took to Syria. Abu Jandal got away and joined him, and so did every Muslim who escaped from Makkah, until by Ibn Ishaq’s count they were nearly seventy. They attacked each caravan of Quraysh that they heard of, killing the men and taking the goods.

  In the end Quraysh themselves begged the Prophet ﷺ, in the name of God and kinship, to send for these men, and said that anyone who went to him from now on would be safe. He called them to Madinah, and the clause that had so hurt the Muslims was dropped at the request of those who had imposed it.
body_ar: |
  ما كاد النبي ﷺ يعود إلى المدينة حتى جاءه أبو بصير رضي الله عنه هاربًا، وكان من المسلمين المحبوسين بمكة. وقدم في أثره رجلان يطلبانه بحكم الصلح، فأخبره النبي ﷺ أن الغدر لا يصلح في دينهم، وأن الله جاعل له فرجًا، ودفعه إليهما.

  فلما بلغوا ذا الحليفة نزلوا يأكلون تمرًا، فأثنى أبو بصير على سيف أحد الرجلين، وسأله أن يريه إياه، ثم قتله به. وفرّ الآخر يعدو حتى دخل المسجد. وجاء أبو بصير بعده يقول إن النبي ﷺ قد وفى بذمته؛ فقد ردّه إليهم ثم أنجاه الله منهم. فقال النبي ﷺ إنه مُسعِر حرب لو كان معه أحد. فعرف أنه سيُردّ ثانية، فخرج إلى الساحل.

  ونزل العِيص على طريق القوافل إلى الشام. وأفلت أبو جندل رضي الله عنه فلحق به، وصار كل مسلم يفرّ من مكة يلحق به، حتى قاربوا السبعين في رواية ابن إسحاق. وكانوا لا يسمعون بقافلة لقريش إلا اعترضوها، فقتلوا رجالها وأخذوا أموالها.

  وانتهى الأمر بقريش إلى أن ناشدت النبي ﷺ بالله والرحم أن يرسل إليهم، وأن من أتاه بعد ذلك فهو آمن. فاستقدمهم إلى المدينة، وسقط الشرط الذي آلم المسلمين بطلب ممن فرضه.
caveat_en: >-
  The place of the camp is not known, so the pin is set at Madinah, where the story begins and ends.
caveat_ar: >-
  لا يُعرف موضع نزولهم على التحديد، فوُضعت العلامة في المدينة حيث تبدأ القصة وتنتهي.
sources:
  - collection: bukhari
    reference: '2731'
    search_phrase: مسعر حرب لو كان له احد
  - collection: ibn_hisham
    reference: '2/323'
    search_phrase: ولا يصلح لنا في ديننا الغدر
  - collection: ibn_hisham
    reference: '2/324'
    search_phrase: قريب من سبعين رجلا
