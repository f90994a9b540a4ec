sort_order: 1390
category: life_event
era: conquest
site: dhu-al-hulayfa
title_en: Setting out on the Farewell Pilgrimage
title_ar: الخروج إلى حجة الوداع
hijri_text_en: c. 25 Dhu al-Qa‘da 10 AH
hijri_text_ar: نحو 25 ذي القعدة 10 هـ
greg_text_en: February 632 CE
greg_text_ar: فبراير 632 م
aliases: [Hajjat al-Wada, Farewell Hajj, Talbiya, Ihram, Miqat, التلبية, الإحرام, الميقات]
body_en: |
  For nine years in Madinah the Prophet ﷺ had not made the Hajj. In the tenth it was announced that he would, and people poured into the town, all wanting to follow him and do as he did. The fullest account is by Jabir ibn Abdullah, who told it in his blind old age to a great-grandson of Ali.

  With five days of Dhu al-Qa‘da left, the Prophet ﷺ combed and oiled his hair, put on a waist wrap and a cloak, and left after the noon prayer. He prayed the afternoon prayer, shortened, at Dhu al-Hulayfa and spent the night there. Asma’ bint Umays, the wife of Abu Bakr, gave birth at the camp and sent to ask what she should do. He told her to wash, bind herself with a cloth and enter the state of pilgrimage.

  The next day he prayed in the mosque, garlanded his sacrificial camels and mounted his she-camel, al-Qaswa’. When she stood with him on the open plain, Jabir looked about him. There were people riding and walking as far as he could see, in front, to the right, to the left and behind. The Prophet ﷺ raised his voice: “Here I am, O God, here I am. Here I am, You have no partner, here I am. Praise, blessing and dominion are Yours. You have no partner.”

  Dhu al-Hulayfa, also called Abyar Ali, is still where pilgrims from Madinah enter the state of pilgrimage.
body_ar: |
  مكث النبي ﷺ بالمدينة تسع سنين لم يحج، ثم أُعلن في العاشرة أنه حاجّ، فقدم المدينة خلق كثير، كلهم يريد أن يأتمّ به ويعمل مثل عمله. وأوفى وصف لهذه الحجة حديث جابر بن عبد الله رضي الله عنهما، رواه لأحد أحفاد علي رضي الله عنه بعد أن كبر وكُفّ بصره.

  ولخمس بقين من ذي القعدة سرّح النبي ﷺ شعره وادّهن، ولبس إزاره ورداءه، وخرج بعد صلاة الظهر، فصلى العصر ركعتين بذي الحليفة وبات بها. وهناك ولدت أسماء بنت عميس زوج أبي بكر رضي الله عنهما، فأرسلت تسأل كيف تصنع، فأمرها أن تغتسل وتشدّ عليها ثوبًا وتحرم.

  وفي الغد صلى في المسجد، وقلّد هديه، وركب ناقته القصواء. فلما استوت به على البيداء نظر جابر، فإذا الناس مدّ بصره بين راكب وماشٍ، من أمامه وعن يمينه وعن يساره ومن خلفه. ورفع النبي ﷺ صوته: «لبيك اللهم لبيك، لبيك لا شريك لك لبيك، إن الحمد والنعمة لك والملك، لا شريك لك».

  وما زال ذو الحليفة، ويسمّى أيضًا أبيار علي، الموضع الذي يحرم منه القادمون من المدينة.
caveat_en: >-
  Sound reports differ on whether he set out for Hajj alone or for Hajj and Umra together. The figures often given for the crowd are later estimates.
caveat_ar: >-
  تختلف الروايات الصحيحة في إحرامه: أكان بالحج وحده أم بالحج والعمرة معًا. والأعداد التي تُذكر للحجاج تقديرات متأخرة.
sources:
  - collection: muslim
    reference: '1218'
    search_phrase: مكث تسع سنين لم يحج
  - collection: bukhari
    reference: '1545'
    search_phrase: لخمس بقين من ذي القعدة
  - collection: bukhari
    reference: '1551'
    search_phrase: والعصر بذي الحليفة ركعتين
  - collection: ibn_hisham
    reference: '2/601'
    search_phrase: لخمس ليال بقين من ذي القعدة
  - collection: muslim
    reference: '1243'
    search_phrase: وقلدها نعلين ثم ركب راحلته
