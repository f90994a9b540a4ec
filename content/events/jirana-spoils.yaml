sort_order: 1330
category: life_event
era: conquest
site: jirana
title_en: The spoils and the address to the Helpers
title_ar: قسمة الغنائم وخطبة الأنصار
hijri_text_en: Dhu al-Qa‘da 8 AH
hijri_text_ar: ذو القعدة 8 هـ
greg_text_en: c. March 630 CE
greg_text_ar: نحو مارس 630 م
aliases: [Ansar, Spoils of Hunayn, المؤلفة قلوبهم, غنائم حنين]
body_en: |
  From Ta’if the Prophet ﷺ came down to al-Ji‘rana, where the herds taken at Hunayn were to be divided. He gave most generously to chiefs who had only just submitted, to win them and their people. Abu Sufyan received a hundred camels, and so did his son Mu‘awiya, Safwan ibn Umayya and several leaders of the desert tribes. The Helpers received none of these gifts.

  Some of their young men said, “He gives to Quraysh and leaves us out, while our swords are still dripping with their blood.” Sa‘d ibn Ubada brought him the complaint. Asked where he stood himself, he said that he was only one of his people. The Prophet ﷺ had them gathered by themselves.

  Had he not found them astray, he asked, and God guided them through him; divided, and God united them; poor, and God enriched them? To each question they said that the favour of God and His Messenger was greater. Then, in Abu Sa‘id al-Khudri’s account, he gave them the answer that they could truthfully have made: you came to us called a liar and we believed you, abandoned and we helped you, driven out and we sheltered you.

  He had used a little of this world to win over others, he said, and had trusted the Helpers to their Islam. “Are you not content that people should go off with sheep and camels, and you go home with God’s Messenger?” If everyone took one valley and the Helpers another, he would take theirs. They wept until their beards were wet, and said that they were content with God’s Messenger as their share.
body_ar: |
  انصرف النبي ﷺ من الطائف إلى الجعرانة، وفيها قُسمت الأنعام التي غُنمت في حنين. فأجزل العطاء لسادة حديثي عهد بالطاعة، يتألّفهم ويتألّف بهم أقوامهم، فأعطى أبا سفيان مئة بعير، ومثلها ابنه معاوية وصفوان بن أمية، رضي الله عنهم، وعددًا من رؤساء القبائل. ولم يعطِ الأنصار من ذلك شيئًا.

  فقال بعض شبابهم: «يعطي قريشًا ويتركنا، وسيوفنا تقطر من دمائهم». وحمل سعد بن عبادة رضي الله عنه عتبهم إليه، فلما سأله أين هو من ذلك قال: ما أنا إلا من قومي. فأمر النبي ﷺ أن يُجمعوا وحدهم.

  وسألهم: ألم يجدهم ضُلّالًا فهداهم الله به، ومتفرقين فألّفهم، وفقراء فأغناهم؟ وهم يقولون في كل مرة: الله ورسوله أمنّ. ثم ذكر لهم، في رواية أبي سعيد الخدري رضي الله عنه، الجواب الذي لو قالوه لصدقوا: «أتيتنا مكذَّبًا فصدّقناك، ومخذولًا فنصرناك، وطريدًا فآويناك».

  وبيّن أنه تألّف قومًا بشيء يسير من الدنيا، ووكل الأنصار إلى إسلامهم، وقال: «ألا ترضون يا معشر الأنصار أن يذهب الناس بالشاة والبعير، وترجعوا برسول الله إلى رحالكم؟» وأخبرهم أنه لو سلك الناس واديًا وسلكوا واديًا لسلك واديهم. فبكوا حتى ابتلّت لحاهم، وقالوا: «رضينا برسول الله قسمًا وحظًّا».
sources:
  - collection: bukhari
    reference: '4330'
    search_phrase: ألم أجدكم ضلالا فهداكم الله
  - collection: bukhari
    reference: '4331'
    search_phrase: وسيوفنا تقطر من دمائهم
  - collection: ibn_hisham
    reference: '2/488'
    search_phrase: حتى نزل الجعرانة
  - collection: ibn_hisham
    reference: '2/492'
    search_phrase: يتألفهم ويتألف بهم قومهم
  - collection: ibn_hisham
    reference: '2/493'
    search_phrase: وأعطى ابنه معاوية مائة بعير
  - collection: ibn_hisham
    reference: '2/498'
    search_phrase: فدخل عليه سعد بن عبادة
  - collection: ibn_hisham
    reference: '2/499'
    search_phrase: أتيتنا مكذبا فصدقناك
  - collection: ibn_hisham
    reference: '2/500'
    search_phrase: حتى أخضلوا لحاهم
