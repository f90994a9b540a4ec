sort_order: 150
category: life_event
era: before_hijra
site: busra
title_en: Trading in Syria for Khadija
title_ar: خروجه في تجارة خديجة
hijri_text_en: c. 28 BH
hijri_text_ar: نحو 28 قبل الهجرة
greg_text_en: c. 595 CE
greg_text_ar: نحو 595 م
aliases: [Maysara, Maisarah, Khadijah, caravan, Sham, merchant, ميسرة, رحلة الشام الثانية]
body_en: |
  By the age of twenty-five Muhammad ﷺ was known in Makkah as al-Amin, the trustworthy. Khadija bint Khuwaylid, a merchant of rank and wealth, hired men to trade with her goods for a share of the profit. She heard of his truthfulness and good character, and sent to ask whether he would take her merchandise to Syria, offering more than she paid anyone else. In Ibn Sa‘d’s account Abu Talib had already been urging him to approach her, and greeted the offer as a provision that God had sent his way.

  He set out with her servant Maysara, and his uncles asked the men of the caravan to look after him. At Busra he sold what he had brought and bought goods for the return. It is related that a man who disagreed with him over a sale told him to swear by al-Lat and al-Uzza. “I have never sworn by them,” he replied, and the man took his word.

  Maysara grew devoted to him on the road, and came home with stories: that a monk who saw him resting under a tree had said that none but a prophet ever stopped there, and that in the noon heat two angels had shaded him as he rode.

  At Marr al-Zahran, near the end of the journey, Maysara sent him ahead to give Khadija the news himself. He rode into Makkah at midday, while she was in an upper room. The venture had brought about twice the usual profit, and she paid him double what she had promised.
body_ar: |
  لما بلغ محمد ﷺ الخامسة والعشرين كان يُعرف في مكة بالأمين. وكانت خديجة بنت خويلد رضي الله عنها تاجرة ذات شرف ومال، تستأجر الرجال ليتّجروا في مالها بنصيب من الربح. فلما بلغها صدقه وكرم خلقه عرضت عليه أن يخرج بتجارتها إلى الشام، على أن تعطيه أفضل مما تعطي غيره. وعند ابن سعد أن أبا طالب كان قد حثّه على أن يعرض نفسه عليها، فلما جاء عرضها رآه رزقًا ساقه الله إليه.

  فخرج ومعه غلامها ميسرة، وأوصى به أعمامه أهل القافلة. وفي بصرى باع ما حمله واشترى ما أراد. ويُروى أن رجلًا خالفه في بيع فطلب منه أن يحلف باللات والعزى، فقال: «ما حلفت بهما قط»، فقبل الرجل قوله.

  وأحبه ميسرة في الطريق حبًّا شديدًا، وعاد يحدّث بأن راهبًا رآه نازلًا في ظل شجرة فقال إنه ما نزل تحتها قط إلا نبي، وبأن ملَكين كانا يظلانه على بعيره إذا اشتد حر الظهيرة.

  فلما بلغا مرّ الظهران، قرب نهاية الرحلة، أشار عليه ميسرة أن يسبق ليخبر خديجة بنفسه. فدخل مكة وقت الظهيرة وهي في غرفة عالية لها. وقد ربحت تجارتها نحو ضعف ما كانت تربح، فأعطته ضعف ما سمّت له.
caveat_en: >-
  Ibn Ishaq gives this account without a chain of narrators, and Ibn Sa‘d’s chain is weak. The monk’s words and the shading angels are not soundly reported. Only Ibn Sa‘d names Busra.
caveat_ar: >-
  ساق ابن إسحاق هذا الخبر بلا إسناد، وإسناد ابن سعد ضعيف. ولم يثبت قول الراهب ولا إظلال الملَكين من طريق صحيح. وتسمية بصرى عند ابن سعد دون ابن إسحاق.
sources:
  - collection: ibn_hisham
    reference: '1/183'
    search_phrase: ما اسمه في قومه إلا الأمين
  - collection: ibn_hisham
    reference: '1/187'
    search_phrase: امرأة تاجرة ذات شرف ومال
  - collection: ibn_hisham
    reference: '1/188'
    search_phrase: غلام لها يقال له ميسرة
  - collection: ibn_sad
    reference: '1/103'
    search_phrase: وقد اشتد الزمان علينا
  - collection: ibn_sad
    reference: '1/104'
    search_phrase: حتى قدما بصرى من الشام
  - collection: ibn_sad
    reference: '1/105'
    search_phrase: وأضعفت له ضعف ما سمت له
