sort_order: 60
category: life_event
era: before_hijra
site: bani-sad
location_certainty: unknown
place_name_en: Somewhere in the lands of Banu Sa‘d
place_name_ar: في موضع من ديار بني سعد
title_en: The opening of the chest
title_ar: حادثة شق الصدر
hijri_text_en: c. 51–48 BH
hijri_text_ar: نحو 51–48 قبل الهجرة
greg_text_en: c. 572–575 CE
greg_text_ar: نحو 572–575 م
aliases: [Shaqq al-Sadr, splitting of the chest, washing of the heart, شرح الصدر, غسل القلب]
body_en: |
  Anas ibn Malik relates that Jibril came to Muhammad ﷺ while he was playing with other boys. The angel laid him down, opened his chest and took out his heart. From it he drew a clot, saying, “This was Satan’s share of you.” He washed the heart with Zamzam water in a basin of gold, closed it up and put it back. The boys ran to his foster mother, crying that he had been killed, and when people reached him the colour had left his face. Anas, who knew him as a grown man, said that he used to see the mark of the stitching on his chest.

  In Halima’s telling, which Ibn Ishaq records, it happened behind the family’s tents, where the child was out with his foster brother among the lambs. The brother raced in with news of two men in white. She and her husband found the boy standing, pale, and held him close. Fearing that some harm had touched him, her husband urged her to take him back to his family.

  Amina wondered why a nurse who had begged to keep him should bring him home, and pressed her until she told the truth. Was it the devil that she feared for him? Halima admitted that it was. “No, by God,” said Amina. “The devil has no way to him. My little son has a great future.” She kept the boy, and sent Halima on her way with a kind word.
body_ar: |
  يروي أنس بن مالك رضي الله عنه أن جبريل عليه السلام أتى محمدًا ﷺ وهو يلعب مع الغلمان، فأضجعه وشقّ صدره واستخرج قلبه، وأخرج منه علقة وقال: «هذا حظ الشيطان منك». ثم غسله بماء زمزم في طست من ذهب، ولأَمه وأعاده إلى مكانه. وأسرع الغلمان إلى مرضعته يصيحون أنه قُتل، فاستقبلوه وقد تغيّر لونه. وذكر أنس، وقد عرفه كبيرًا، أنه كان يرى أثر المِخيَط في صدره.

  وفي حديث حليمة رضي الله عنها عند ابن إسحاق أن ذلك وقع خلف بيوتهم، وهو مع أخيه من الرضاعة في صغار الغنم، فجاء أخوه يعدو بخبر رجلين عليهما ثياب بيض. فخرجت هي وزوجها فوجداه قائمًا شاحب الوجه، فضمّاه إليهما. وخشي زوجها أن يكون قد أصابه شيء، فأشار عليها أن تردّه إلى أهله.

  وعجبت آمنة أن تعيده مَن كانت حريصة على بقائه عندها، وألحّت عليها حتى صدَقتها الخبر. فسألتها: أتخوّفتِ عليه الشيطان؟ قالت: نعم. فقالت آمنة: «كلا، والله ما للشيطان عليه من سبيل، وإن لبُنيّ لشأنًا». ثم استبقته عندها، وصرفت حليمة بكلمة طيبة.
caveat_en: >-
  Muslim’s report is sound but gives no place or age. Ibn Ishaq puts it among Banu Sa‘d some months after the child turned two; Ibn Sa‘d makes him four, and others five. A second opening of the chest is reported on the Night Journey.
caveat_ar: >-
  حديث مسلم صحيح، وليس فيه ذكر المكان ولا السن. وعند ابن إسحاق أن ذلك كان في بني سعد بعد تمام السنتين بأشهر، وعند ابن سعد أنه كان ابن أربع، وقيل ابن خمس. ورُوي شق الصدر مرة أخرى ليلة الإسراء.
sources:
  - collection: muslim
    reference: '162'
    search_phrase: هذا حظ الشيطان منك
  - collection: ibn_hisham
    reference: '1/164'
    search_phrase: رجلان عليهما ثياب بيض
  - collection: ibn_hisham
    reference: '1/165'
    search_phrase: ما للشيطان عليه من سبيل
  - collection: ibn_sad
    reference: '1/90'
    search_phrase: ولما بلغ أربع سنين كان يغدو
