sort_order: 620
category: life_event
era: early_call
site: taif
title_en: The journey to Ta’if
title_ar: الخروج إلى الطائف
hijri_text_en: Shawwal, c. 3 BH
hijri_text_ar: شوال، نحو 3 قبل الهجرة
greg_text_en: c. 619 CE
greg_text_ar: نحو 619 م
aliases: [Taif, Thaqif, Zayd ibn Haritha, رحلة الطائف, ثقيف]
body_en: |
  With Abu Talib dead, Quraysh dared to treat the Prophet ﷺ as they never had while his uncle lived. He looked beyond Makkah for the backing he had lost, and chose Ta’if, the highland town of the tribe of Thaqif. He hoped that its people would accept his message and shield him from his own. Ibn Sa‘d dates the journey to the last nights of Shawwal in the tenth year of his mission, and says that Zayd ibn Haritha went with him.

  Ibn Ishaq relates that he sat down with three brothers who were then the chiefs of Thaqif: Abd Yalil, Mas‘ud and Habib, the sons of Amr ibn Umayr. He called them to God and asked them to stand by him. The first said that he would tear the coverings of the Kaaba if God had really sent him. The second asked, “Could God find nobody to send but you?” The third refused to speak to him at all: a true messenger was too great to be answered back, and a liar did not deserve an answer.

  As he rose to leave, the Prophet ﷺ asked them at least to keep the meeting to themselves, for the news would only embolden Quraysh. They did not. In Ibn Sa‘d’s account he stayed ten days and approached every notable in the town, until they grew afraid that their young men would listen and ordered him out.

  They set their slaves and their rabble on him. A crowd followed him, shouting abuse and throwing stones until his feet bled. Zayd put his own body in the way and was wounded in the head several times. The Prophet ﷺ left Ta’if in grief, without one man or woman having answered his call.
body_ar: |
  لما مات أبو طالب اجترأت قريش على النبي ﷺ، ونالت منه ما لم تكن تناله في حياة عمه. فالتمس خارج مكة النصرة التي فقدها، وقصد الطائف، بلدة ثقيف في أعالي الجبال، يرجو أن يقبل أهلها دعوته ويمنعوه من قومه. ويؤرخ ابن سعد خروجه بليالٍ بقين من شوال سنة عشر من البعثة، ويذكر أن زيد بن حارثة رضي الله عنه كان معه.

  ويروي ابن إسحاق أنه جلس إلى ثلاثة إخوة هم يومئذ سادة ثقيف: عبد ياليل ومسعود وحبيب، أبناء عمرو بن عمير، فدعاهم إلى الله وسألهم أن يقوموا معه. فقال أولهم إنه يمزق ثياب الكعبة إن كان الله أرسله، وقال الثاني: «أما وجد الله أحدًا يرسله غيرك؟»، وأبى الثالث أن يكلمه أصلًا: فإن كان رسولًا حقًّا فهو أعظم من أن يُردّ عليه، وإن كان كاذبًا فليس أهلًا للكلام.

  فقام النبي ﷺ من عندهم وسألهم أن يكتموا ما جرى، لئلا يبلغ قريشًا فتزداد جرأة عليه، فلم يفعلوا. وفي رواية ابن سعد أنه أقام عشرة أيام لم يدع فيها شريفًا من أشرافهم إلا كلمه، حتى خافوا على شبابهم أن يستجيبوا له، فأمروه بالخروج من بلدهم.

  وأغروا به عبيدهم وسفهاءهم، فتبعوه يسبّونه ويرمونه بالحجارة حتى دميت قدماه، وزيد يقيه بنفسه حتى أصابته في رأسه جراح. وانصرف ﷺ عن الطائف محزونًا، لم يستجب له فيها رجل ولا امرأة.
caveat_en: >-
  The details come from the early biographers, whose chains of narrators are incomplete. Ibn Ishaq says that he went alone, and Ibn Sa‘d that Zayd was with him. The month is uncertain, since another of Ibn Sa‘d’s reports would put it before Khadija’s death. Al-Bukhari records his rejection by a son of Abd Yalil without naming the town.
caveat_ar: >-
  التفاصيل من كتب السيرة المبكرة، وأسانيدها غير متصلة. ويذكر ابن إسحاق أنه خرج وحده، ويذكر ابن سعد أن زيدًا كان معه. والشهر غير مقطوع به، إذ تقتضي رواية أخرى عند ابن سعد أن يكون قبل وفاة خديجة. وروى البخاري ردّ ابن عبد ياليل له دون أن يسمّي البلدة.
sources:
  - collection: ibn_sad
    reference: '1/100'
    search_phrase: وتوفيت خديجة بعده بشهر
  - collection: ibn_hisham
    reference: '1/419'
    search_phrase: يلتمس النصرة من ثقيف
  - collection: ibn_hisham
    reference: '1/420'
    search_phrase: وأغروا به سفهاءهم وعبيدهم
  - collection: ibn_sad
    reference: '1/165'
    search_phrase: فأقام بالطائف عشرة أيام
  - collection: bukhari
    reference: '3231'
    search_phrase: عرضت نفسي على ابن عبد ياليل
