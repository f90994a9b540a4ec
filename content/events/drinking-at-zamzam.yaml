sort_order: 1460
category: life_event
era: conquest
site: zamzam
title_en: Tawaf al-Ifada and the water of Zamzam
title_ar: طواف الإفاضة والشرب من زمزم
hijri_text_en: 10 Dhu al-Hijja 10 AH
hijri_text_ar: 10 ذي الحجة 10 هـ
greg_text_en: March 632 CE
greg_text_ar: مارس 632 م
aliases: [Zam Zam, Siqaya, Tawaf al-Ziyara, Farewell Pilgrimage, السقاية, حجة الوداع]
body_en: |
  Later on the Day of Sacrifice the Prophet ﷺ rode down from Mina to the Kaaba for the tawaf that follows the standing at Arafat. With it, every restriction of the pilgrim’s state was lifted from him.

  He came to the place where his uncle al-Abbas served drink to the pilgrims, and asked for some. Al-Abbas told his son al-Fadl to go to his mother and fetch a drink from the house. “Give me a drink,” said the Prophet ﷺ. Al-Abbas objected that people put their hands in it. He repeated the request, and drank from what everyone else drank.

  At Zamzam, the family of Abd al-Muttalib were hauling up water. “Keep working,” he told them, “for you are doing good work.” Were it not that people would crowd them out of their office, he said, he would get down and put the rope here, and he pointed to his shoulder. They passed him a bucket and he drank. Ibn Abbas remembered giving him Zamzam water, and that he drank it standing.

  Al-Abbas was given leave to spend the nights of Mina in Makkah so that the watering could go on. The well now lies beneath the paved court around the Kaaba, and its water is piped throughout the mosque.
body_ar: |
  في يوم النحر ركب النبي ﷺ من منى إلى الكعبة، فطاف الطواف الذي يلي الوقوف بعرفة، وبه حلّ له كل ما حرم عليه بالإحرام.

  وجاء إلى السقاية، حيث يسقي عمه العباس رضي الله عنه الحجاج، فطلب أن يشرب. فأمر العباس ابنه الفضل رضي الله عنه أن يذهب إلى أمه فيأتي بشراب من عندها. فقال النبي ﷺ: «اسقني». قال العباس إن الناس يجعلون أيديهم فيه، فأعاد طلبه، وشرب مما يشرب منه الناس.

  ثم أتى زمزم وبنو عبد المطلب يستقون منها، فقال: «اعملوا فإنكم على عمل صالح». وأخبرهم أنه لولا أن يغلبهم الناس على سقايتهم لنزل حتى يضع الحبل ها هنا، وأشار إلى عاتقه. فناولوه دلوًا فشرب منه. وذكر ابن عباس رضي الله عنهما أنه سقاه من زمزم فشرب وهو قائم.

  وأذن للعباس أن يبيت بمكة ليالي منى من أجل سقايته. والبئر اليوم تحت صحن المطاف، ويُنقل ماؤها بالأنابيب إلى أرجاء المسجد.
caveat_en: >-
  Jabir says that he prayed the noon prayer that day in Makkah, and Ibn Umar that he prayed it back at Mina. Ikrima, a pupil of Ibn Abbas, held that he was on his camel when he drank. The report of the exchange with al-Abbas gives no date.
caveat_ar: >-
  قال جابر إنه صلى الظهر يومئذ بمكة، وقال ابن عمر إنه صلاها بعد رجوعه إلى منى. وكان عكرمة، تلميذ ابن عباس، يرى أنه كان على بعيره حين شرب. وليس في خبر محاورته العباس رضي الله عنه ذكر لوقتها.
sources:
  - collection: muslim
    reference: '1218'
    search_phrase: فناولوه دلوا فشرب منه
  - collection: muslim
    reference: '1308'
    search_phrase: ثم رجع فصلى الظهر بمنى
  - collection: bukhari
    reference: '1634'
    search_phrase: ليالي منى من أجل سقايته
  - collection: bukhari
    reference: '1635'
    search_phrase: اعملوا فإنكم على عمل صالح
  - collection: bukhari
    reference: '1637'
    search_phrase: من زمزم فشرب وهو قائم
  - collection: bukhari
    reference: '1691'
    search_phrase: وأفاض فطاف بالبيت
