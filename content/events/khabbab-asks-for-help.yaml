sort_order: 390
category: life_event
era: early_call
site: kaaba
title_en: Khabbab asks for relief
title_ar: خباب يشكو ما يلقى المسلمون
hijri_text_en: c. 8 BH
hijri_text_ar: نحو 8 قبل الهجرة
greg_text_en: c. 615 CE
greg_text_ar: نحو 615 م
aliases: [Khabab ibn al-Aratt, Sanaa, Hadramawt, خباب بن الأرت, ولكنكم تستعجلون]
body_en: |
  Khabbab ibn al-Aratt was a smith who made swords, and his faith cost him money that he had earned. When he went to collect a debt from al-As ibn Wa’il, he was told that he would not be paid until he disowned the Prophet ﷺ. Not until al-As had died and been raised again, Khabbab answered. “Then leave me until I die and am raised,” al-As sneered. “I shall be given wealth and children, and I will pay you.” A passage of Surah Maryam was revealed about that boast.

  The Muslims had suffered much at the idolaters’ hands when Khabbab and some others came to the Prophet ﷺ. They found him lying in the shade of the Kaaba, with his cloak for a pillow. “Will you not ask for help for us?” they said. “Will you not pray to God for us?”

  He sat up, his face flushed. Among the believers before them, he said, a man would be stood in a pit and sawn in two from the head down, or have his flesh raked from the bone with iron combs, and it would not turn him from his religion. Then he made them a promise: “By God, this matter will be brought to completion, until a rider travels from San‘a to Hadramawt fearing nothing but God, or the wolf for his sheep. But you are in a hurry.”

  Khabbab lived to see easier days, and they troubled him. Visitors to his sickbed heard him speak of the friends who had gone before, with nothing of their reward spent in this world.
body_ar: |
  كان خباب بن الأرتّ رضي الله عنه حدّادًا يصنع السيوف، وقد مُنع حقَّه بسبب إيمانه. فقد جاء يتقاضى دينًا له على العاص بن وائل، فأبى أن يعطيه حتى يكفر بالنبي ﷺ. فقال خباب إنه لن يكفر حتى يموت العاص ثم يُبعث. فقال العاص ساخرًا: «دعني حتى أموت وأُبعث، فسأوتى مالًا وولدًا فأقضيك». فنزلت في قوله هذا آيات من سورة مريم.

  وكان المسلمون قد لقوا من المشركين شدة حين جاء خباب في نفر إلى النبي ﷺ، فوجدوه متوسدًا بردة له في ظل الكعبة، فقالوا: «ألا تستنصر لنا؟ ألا تدعو الله لنا؟».

  فقعد وقد احمرّ وجهه، وأخبرهم أن الرجل ممن كان قبلهم كان يُحفر له في الأرض، ويوضع المنشار على رأسه فيُشق نصفين، ويُمشط لحمه عن عظمه بأمشاط الحديد، فلا يصده ذلك عن دينه. ثم وعدهم فقال: «والله ليَتمّنّ هذا الأمر، حتى يسير الراكب من صنعاء إلى حضرموت لا يخاف إلا الله أو الذئب على غنمه، ولكنكم تستعجلون».

  وعاش خباب حتى أدرك أيام السعة، فكانت تقلقه. وقد سمعه عوّاده في مرضه يذكر أصحابه الذين مضوا قبله ولم تنقص الدنيا من أجرهم شيئًا.
caveat_en: >-
  These reports are sound but undated, and the order of the debt and the plea is not known.
caveat_ar: >-
  هذه الأحاديث صحيحة وليس فيها تاريخ، ولا يُعرف أي الواقعتين أسبق: قصة الدَّين أم الشكوى.
sources:
  - collection: bukhari
    reference: '3612'
    search_phrase: ألا تستنصر لنا
  - collection: bukhari
    reference: '3852'
    search_phrase: فقعد وهو محمر وجهه
  - collection: bukhari
    reference: '2091'
    search_phrase: على العاص بن وائل دين
  - collection: bukhari
    reference: '5672'
    search_phrase: مضوا ولم تنقصهم الدنيا
  - collection: ibn_hisham
    reference: '1/357'
    search_phrase: قينا بمكة يعمل السيوف
verses:
  - surah: 19
    ayah: 77
    relation: revealed
    meaning_en: What do you make of the man who denied Our signs and then said, “Wealth and children are sure to be granted to me”?
