sort_order: 970
category: other
era: conquest
site: hijr
title_en: Umayr’s plot in the Hijr
title_ar: مؤامرة عمير وصفوان في الحِجر
hijri_text_en: 2 AH, after Badr
hijri_text_ar: 2 هـ، بعد بدر
greg_text_en: 624 CE
greg_text_ar: 624 م
aliases: [Umair ibn Wahb, Safwan ibn Umayya, عمير بن وهب, صفوان بن أمية]
body_en: |
  Soon after Badr two men sat in the Hijr, beside the Kaaba, talking of the dead. Safwan ibn Umayya said that life was not worth living without them. Umayr ibn Wahb, an old tormentor of the Muslims, agreed. But for his debts and his children, he said, he would ride to Madinah and kill Muhammad ﷺ; he even had a pretext, since his son was a prisoner there. Safwan at once took on the debts and promised to keep the children with his own. They agreed to tell nobody.

  Umayr had his sword sharpened and poisoned. Umar saw him dismount at the door of the mosque, and led him in by the sword strap round his neck. The Prophet ﷺ told Umar to let go, and asked the visitor why he had come. For the prisoner, he said. And the sword? Umayr answered that swords had done his people little good. Pressed for the truth, he kept to his story. The Prophet ﷺ then repeated to him what he and Safwan had said in the Hijr, debts, children and all.

  Nobody else had been there, said Umayr, and only God could have told him. He declared his faith on the spot. The Prophet ﷺ told the Companions to teach their brother his religion and the Quran, and to free his son. In Makkah, Safwan had been promising people news that would make them forget Badr. Instead Umayr came home preaching Islam, and many accepted it through him.
body_ar: |
  جلس رجلان في الحِجر عند الكعبة بُعيد بدر يذكران القتلى. فقال صفوان بن أمية إنه لا خير في العيش بعدهم، فصدّقه عمير بن وهب، وكان ممن يؤذي المسلمين بمكة، وقال إنه لولا دَين عليه وعيال يخشى ضياعهم لركب إلى المدينة فقتل محمدًا ﷺ، وله حجة في قدومها لأن ابنه أسير هناك. فاغتنمها صفوان، وتكفّل بدينه وبأن يجعل عياله مع عياله، وتعاهدا على الكتمان.

  وشحذ عمير سيفه وسمّه. ورآه عمر رضي الله عنه ينيخ على باب المسجد، فأدخله آخذًا بحمالة سيفه في عنقه. فأمره النبي ﷺ أن يتركه، وسأل القادم عما جاء به، فقال إنه جاء لأجل الأسير. فسأله عن السيف، فقال إن السيوف لم تغنِ عنهم شيئًا. وطلب منه أن يصدقه فأصرّ على قوله، فأعاد عليه النبي ﷺ ما دار بينه وبين صفوان في الحِجر، حتى ذكر الدَّين والعيال.

  فقال عمير رضي الله عنه إن هذا أمر لم يحضره غيرهما، وما أخبره به إلا الله، وأسلم في مكانه. فأمر النبي ﷺ أصحابه أن يفقّهوا أخاهم في دينه ويقرئوه القرآن ويطلقوا ابنه. وكان صفوان في مكة يبشّر الناس بخبر ينسيهم بدرًا، فإذا بعمير يعود داعيًا إلى الإسلام، فأسلم على يديه ناس كثير.
caveat_en: >-
  Ibn Ishaq has this from Urwa ibn al-Zubayr, who was born after these events and does not say who told him.
caveat_ar: >-
  رواها ابن إسحاق بسنده عن عروة بن الزبير، وقد وُلد بعد هذه الأحداث ولم يذكر من حدّثه بها.
sources:
  - collection: ibn_hisham
    reference: '1/661'
    search_phrase: لولا دين علي ليس له
  - collection: ibn_hisham
    reference: '1/662'
    search_phrase: بل قعدت أنت وصفوان
  - collection: ibn_hisham
    reference: '1/663'
    search_phrase: فأسلم على يديه ناس كثير
