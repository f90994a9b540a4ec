sort_order: 220
category: life_event
era: before_hijra
site: makkah
location_certainty: unknown
title_en: The stone that greeted him
title_ar: تسليم الحجر عليه
hijri_text_en: c. 14 BH
hijri_text_ar: نحو 14 قبل الهجرة
greg_text_en: c. 609 CE
greg_text_ar: نحو 609 م
aliases: [signs of prophethood, salam, دلائل النبوة, إرهاصات النبوة]
body_en: |
  As he neared forty, signs of what was coming began to reach Muhammad ﷺ. He spoke of one of them many years later, in words that Jabir ibn Samura passed on: “I know a stone in Makkah that used to greet me before I was sent. I know it even now.” The wording in al-Tirmidhi places the greeting in the nights when his mission began. He did not say where the stone was.

  Ibn Ishaq has a fuller account from unnamed scholars. In those days, when Muhammad ﷺ went out he would walk until the houses were out of sight and he was among the ravines and valley beds around the town. Every rock and tree that he passed would say, “Peace be upon you, Messenger of God.” He would turn to the right and the left and look behind him, and find nothing there but trees and stones. He went on seeing and hearing such things for as long as God willed, until Jibril came to him.
body_ar: |
  لما قارب محمد ﷺ الأربعين بدأت تأتيه بوادر ما ينتظره. وقد حدّث بواحدة منها بعد سنين طويلة، فقال فيما رواه جابر بن سمرة رضي الله عنه: «إني لأعرف حجرًا بمكة كان يسلّم عليّ قبل أن أُبعث، إني لأعرفه الآن». وفي لفظ الترمذي أن ذلك كان ليالي بُعث. ولم يذكر أين كان ذلك الحجر.

  وعند ابن إسحاق خبر أوسع عن بعض أهل العلم لم يسمّهم: أن محمدًا ﷺ كان في تلك الأيام إذا خرج أبعد حتى تغيب عنه البيوت، ويصير إلى شعاب مكة وبطون أوديتها، فلا يمر بحجر ولا شجر إلا قال: «السلام عليك يا رسول الله». فيلتفت عن يمينه وشماله وخلفه، فلا يرى إلا الشجر والحجارة. وبقي كذلك يرى ويسمع ما شاء الله، حتى جاءه جبريل عليه السلام.
caveat_en: >-
  The saying about the single stone is sound. No reliable report identifies it, and the wider account of rocks and trees lacks a full chain of narrators. The year is an estimate.
caveat_ar: >-
  حديث الحجر صحيح، ولم يثبت في تعيينه شيء. أما الخبر الأوسع في تسليم الحجارة والشجر فليس له إسناد متصل. والسنة تقديرية.
sources:
  - collection: muslim
    reference: '2277'
    search_phrase: كان يسلم علي قبل أن أبعث
  - collection: tirmidhi
    reference: '3624'
    search_phrase: كان يسلم علي ليالي بعثت
    grade: sahih
  - collection: ibn_hisham
    reference: '1/234'
    search_phrase: ويفضي إلى شعاب مكة
  - collection: ibn_hisham
    reference: '1/235'
    search_phrase: فلا يرى إلا الشجر والحجارة
