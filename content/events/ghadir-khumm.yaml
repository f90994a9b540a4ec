sort_order: 1490
category: life_event
era: conquest
site: ghadir-khumm
title_en: The address at Ghadir Khumm
title_ar: خطبة غدير خم
hijri_text_en: 18 Dhu al-Hijja 10 AH
hijri_text_ar: 18 ذي الحجة 10 هـ
greg_text_en: March 632 CE
greg_text_ar: مارس 632 م
aliases: [Ghadeer, Thaqalayn, Ahl al-Bayt, Ali, حديث الثقلين, أهل البيت, من كنت مولاه]
body_en: |
  On the road between Makkah and Madinah the Prophet ﷺ stood to speak at a watering place called Khumm. Zayd ibn Arqam told the story as an old man, warning his visitors that he had forgotten some of what he once knew.

  The Prophet ﷺ praised God and exhorted the people. He was only a human being, he said, and his Lord’s messenger would soon come and he would answer. He was leaving two weighty things among them. The first was the Book of God, in which there is guidance and light, and he urged them to hold fast to it. Then he said, “And the people of my house. I remind you of God concerning the people of my house,” and he said it three times. Asked who they were, Zayd said that the wives of the Prophet ﷺ were of his house, but that those meant were the relatives who may not receive alms: the families of Ali, Aqil, Ja‘far and al-Abbas.

  Another saying is widely reported from the same occasion, and al-Tirmidhi records its words: “Whoever has me as his mawla has Ali as his mawla.” The word can mean friend, ally, protector or master. Ibn Ishaq relates that during this pilgrimage men who had served under Ali in Yemen complained of his strictness, and that the Prophet ﷺ spoke in his defence.
body_ar: |
  في الطريق بين مكة والمدينة قام النبي ﷺ خطيبًا عند ماء يُدعى خُمًّا. روى ذلك زيد بن أرقم رضي الله عنه وقد كبرت سنه، ونبّه زائريه إلى أنه نسي بعض ما كان يحفظ.

  حمد النبي ﷺ الله ووعظ الناس، وأخبرهم أنه بشر يوشك أن يأتيه رسول ربه فيجيب، وأنه تارك فيهم ثَقَلين: أولهما كتاب الله، فيه الهدى والنور، وحثّهم على الاستمساك به. ثم قال: «وأهل بيتي، أذكّركم الله في أهل بيتي»، قالها ثلاثًا. وسُئل زيد عن أهل بيته، فقال إن نساء النبي ﷺ من أهل بيته، ولكن المراد من حُرموا الصدقة بعده، وهم آل علي وآل عقيل وآل جعفر وآل العباس.

  واشتهر من هذه المناسبة قول آخر أخرج الترمذي لفظه: «من كنت مولاه فعلي مولاه». ولفظ المولى يأتي بمعنى المحب والحليف والناصر والسيد. ويروي ابن إسحاق أن رجالًا كانوا مع علي رضي الله عنه في اليمن شكوا شدته في هذه الحجة، فدافع عنه النبي ﷺ.
caveat_en: >-
  Sunni Muslims understand these words as a call to love and honour Ali and the family of the Prophet ﷺ; Shia Muslims understand them as naming Ali his successor. The date is the customary one: the two hadiths cited give none, and al-Tirmidhi’s names no place. In another of Muslim’s versions, Zayd answers that the wives are not the ones meant.
caveat_ar: >-
  يفهم أهل السنة هذه الكلمات دعوةً إلى محبة علي وآل البيت وتوقيرهم، ويفهمها الشيعة نصًّا على خلافته. والتاريخ هو المشهور، وليس في الحديثين المذكورين تاريخ، ولا في رواية الترمذي ذكر للمكان. وفي رواية أخرى عند مسلم أن زيدًا سُئل: أهم نساؤه؟ فقال: لا.
sources:
  - collection: muslim
    reference: '2408'
    search_phrase: بماء يدعى خما
  - collection: tirmidhi
    reference: '3713'
    search_phrase: من كنت مولاه فعلي مولاه
    grade: sahih
  - collection: ibn_hisham
    reference: '2/603'
    search_phrase: لا تشكوا عليا
