sort_order: 230
category: life_event
era: before_hijra
site: cave-of-hira
title_en: True dreams and retreat in Hira
title_ar: الرؤيا الصادقة والخلوة في حراء
hijri_text_en: c. 14–13 BH
hijri_text_ar: نحو 14–13 قبل الهجرة
greg_text_en: c. 609–610 CE
greg_text_ar: نحو 609–610 م
aliases: [tahannuth, seclusion, meditation, التحنث, الرؤيا الصالحة]
body_en: |
  Prophethood began, Aisha said, with true dreams. Whatever Muhammad ﷺ saw in his sleep came about as plainly as the break of day. Then he was given a love of solitude, until nothing was dearer to him than to be alone.

  The place that he chose was a cave on Hira, a tall peak outside Makkah. Al-Azraqi describes the mountain as standing across from Mount Thabir, with the road to Iraq running between the two. He would take provisions and remain there in worship for many nights together. When the food ran out he came down to Khadija, stocked up for as long again, and went back. The reports call this devotion tahannuth, and they do not describe what form it took.

  Such a retreat was not unknown among Quraysh. Ubayd ibn Umayr, whose account Ibn Ishaq records, says that it was one of their acts of piety before Islam, and that Muhammad ﷺ kept it for a month in every year. During that month he fed the poor who came to him. When it was over he did not go straight home: he went first to the Kaaba and walked around it seven times, or as many as God willed, and only then returned to his house.
body_ar: |
  تقول عائشة رضي الله عنها إن أول ما بُدئ به رسول الله ﷺ من الوحي الرؤيا الصادقة، فكان لا يرى في نومه شيئًا إلا وقع واضحًا كضوء الصبح. ثم حُبّبت إليه الخلوة، حتى لم يكن شيء أحب إليه من أن ينفرد بنفسه.

  واختار لذلك غارًا في حراء، وهو جبل عالي القمة خارج مكة، يصفه الأزرقي بأنه يقابل جبل ثبير، وبينهما طريق العراق. فكان يحمل زاده ويقيم فيه متعبدًا ليالي متتابعة، فإذا نفد الزاد نزل إلى خديجة رضي الله عنها فتزوّد لمثلها وعاد. وتسمّي الروايات هذا التعبد «التحنّث»، ولا تصف كيف كان.

  ولم يكن هذا الاعتكاف غريبًا على قريش. فقد ذكر عبيد بن عمير، فيما رواه ابن إسحاق، أنه كان من أعمال البر عندهم في الجاهلية، وأن محمدًا ﷺ كان يجاور في حراء شهرًا من كل سنة، يطعم فيه من جاءه من المساكين. فإذا انقضى الشهر لم يذهب إلى بيته حتى يبدأ بالكعبة، فيطوف بها سبعًا أو ما شاء الله، ثم يرجع إلى أهله.
caveat_en: >-
  The dreams and the retreat are soundly reported. The yearly month and the feeding of the poor come from Ubayd, who belonged to the generation after the Companions and names no source. The reports do not say for how many years he kept this retreat.
caveat_ar: >-
  الرؤيا والخلوة ثابتتان في الصحيح. أما مجاورة الشهر كل سنة وإطعام المساكين فمن رواية عبيد، وهو تابعي لم يسمِّ من حدّثه. ولا تذكر الروايات كم سنة دام على هذه الخلوة.
sources:
  - collection: bukhari
    reference: '3'
    search_phrase: جاءت مثل فلق الصبح
  - collection: muslim
    reference: '160'
    search_phrase: ثم حبب إليه الخلاء
  - collection: ibn_hisham
    reference: '1/234'
    search_phrase: أحب إليه من أن يخلو وحده
  - collection: ibn_hisham
    reference: '1/235'
    search_phrase: في حراء من كل سنة شهرا
  - collection: ibn_hisham
    reference: '1/236'
    search_phrase: يطعم من جاءه من المساكين
  - collection: azraqi
    reference: '2/288'
    search_phrase: محجة العراق بينه وبينه
