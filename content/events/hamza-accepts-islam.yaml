sort_order: 470
category: life_event
era: early_call
site: safa
title_en: Hamza accepts Islam
title_ar: إسلام حمزة
hijri_text_en: c. 7 BH
hijri_text_ar: نحو 7 قبل الهجرة
greg_text_en: c. 616 CE
greg_text_ar: نحو 616 م
aliases: [Hamzah, Hamza ibn Abd al-Muttalib, Abu Umara, حمزة بن عبد المطلب]
body_en: |
  Ibn Ishaq relates that Abu Jahl came upon the Prophet ﷺ at al-Safa and heaped insults on him and his religion. The Prophet ﷺ did not say a word in reply. Abu Jahl went off to sit with a circle of Quraysh by the Kaaba, but a freedwoman of Abdullah ibn Jud‘an had heard everything from her dwelling.

  Soon afterwards the Prophet’s ﷺ uncle Hamza came by, back from the hunt with his bow slung over his shoulder. He was the most formidable young man in Quraysh. His habit on such days was to circle the Kaaba before going home, stopping to greet and talk with each group that he passed. This time the woman stopped him and told him what his nephew had just endured.

  Hamza stopped for nobody. He strode into the mosque, stood over Abu Jahl and brought the bow down on his head, opening an ugly wound. “Do you insult him,” he said, “when I follow his religion and say what he says? Hit me back if you can.” Men of Abu Jahl’s clan, Makhzum, rose to help him, but he told them to leave Hamza alone, admitting that he had abused his nephew vilely.

  Hamza held to what he had declared in anger. Quraysh saw that the Prophet ﷺ now had a defender who would fight for him, and gave up some of their attacks.
body_ar: |
  يروي ابن إسحاق أن أبا جهل مر بالنبي ﷺ عند الصفا، فآذاه وشتمه وعاب دينه، فلم يكلمه النبي ﷺ بكلمة. ثم انصرف أبو جهل إلى نادٍ لقريش عند الكعبة، وكانت مولاة لعبد الله بن جدعان قد سمعت ذلك كله من مسكنها.

  ولم يلبث أن أقبل حمزة رضي الله عنه، عم النبي ﷺ، راجعًا من الصيد متوشحًا قوسه، وكان أعز فتى في قريش وأشدهم شكيمة. وكان من عادته إذا رجع أن يطوف بالكعبة قبل أن يأتي أهله، ولا يمر بمجلس إلا وقف وسلّم وتحدث. فاستوقفته المرأة وأخبرته بما لقي ابن أخيه.

  فمضى لا يقف على أحد حتى دخل المسجد، وقام على رأس أبي جهل، فضربه بالقوس فشجّه شجة منكرة، وقال: «أتشتمه وأنا على دينه أقول ما يقول؟ فرُدّ ذلك عليّ إن استطعت». وقام رجال من بني مخزوم لينصروا صاحبهم، فأمرهم أبو جهل أن يدعوه، وأقرّ بأنه سب ابن أخيه سبًّا قبيحًا.

  وثبت حمزة على ما أعلنه في غضبه، وعرفت قريش أن النبي ﷺ قد صار له من يمنعه، فكفّت عن بعض ما كانت تناله منه.
caveat_en: >-
  Ibn Ishaq had the story from a man whom he does not name. Hamza’s conversion is dated variously to the second or the sixth year of the mission.
caveat_ar: >-
  روى ابن إسحاق القصة عن رجل لم يسمّه. واختُلف في إسلام حمزة: أكان في السنة الثانية من البعثة أم في السادسة.
sources:
  - collection: ibn_hisham
    reference: '1/291'
    search_phrase: حدثني رجل من أسلم
  - collection: ibn_hisham
    reference: '1/292'
    search_phrase: أتشتمه وأنا على دينه
