sort_order: 360
category: life_event
era: early_call
site: maqam-ibrahim
title_en: Ibn Mas‘ud recites aloud at the Maqam
title_ar: ابن مسعود يجهر بالقرآن عند المقام
hijri_text_en: c. 9 BH
hijri_text_ar: نحو 9 قبل الهجرة
greg_text_en: c. 614 CE
greg_text_ar: نحو 614 م
aliases: [Abdullah ibn Masud, Ibn Masood, Surah al-Rahman, عبد الله بن مسعود, سورة الرحمن]
body_en: |
  The Companions were together one day when someone remarked that Quraysh had never heard the Quran recited aloud to them. Who would make them hear it? Abdullah ibn Mas‘ud said that he would. The others objected: they wanted a man with a clan to defend him if he was attacked. “Let me,” he said. “God will defend me.”

  The next day, in mid-morning, when Quraysh were sitting in their circles around the Kaaba, he walked to Maqam Ibrahim, stood there and began Surah al-Rahman at the top of his voice. They stared, and asked one another what the son of Umm Abd, as they called him, was saying. When they realised that it was some of what the Prophet ﷺ had brought, they got up and began hitting him in the face. He went on reciting for as long as God willed.

  He returned to his friends with the marks on him. This, they said, was what they had feared. He answered that God’s enemies had never seemed smaller to him, and offered to do the same in the morning. “No, that is enough,” they said. “You have made them hear what they hate.” Urwa ibn al-Zubayr, who tells the story, calls him the first after the Prophet ﷺ to recite the Quran publicly in Makkah. In later years the Prophet ﷺ named him first among four men from whom it should be learned.

  The Maqam, the stone on which Ibrahim stood, is kept today in a case of glass and gilded metal, a short distance from the Kaaba’s door.
body_ar: |
  اجتمع الصحابة يومًا فذكروا أن قريشًا لم تسمع القرآن يُجهر لها به قط، فمن يُسمعهم إياه؟ فقال عبد الله بن مسعود رضي الله عنه: أنا. فاعترضوا بأنهم يريدون رجلًا له عشيرة تحميه إن أراده القوم بسوء، فقال: «دعوني، فإن الله سيمنعني».

  فغدا في الضحى، وقريش في أنديتها حول الكعبة، حتى قام عند مقام إبراهيم عليه السلام، وافتتح سورة الرحمن رافعًا بها صوته. فتأملوه وجعلوا يتساءلون: ماذا يقول ابن أم عبد؟ فلما عرفوا أنه يتلو بعض ما جاء به النبي ﷺ قاموا إليه يضربون وجهه، وهو ماضٍ في قراءته حتى بلغ منها ما شاء الله.

  ثم رجع إلى أصحابه وأثر الضرب في وجهه، فقالوا: هذا الذي خشينا عليك. فقال إن أعداء الله لم يكونوا قط أهون عليه منهم الآن، وعرض أن يعود إليهم بمثلها غدًا. قالوا: «لا، حسبك، قد أسمعتهم ما يكرهون». ويعدّه عروة بن الزبير، راوي الخبر، أول من جهر بالقرآن بمكة بعد رسول الله ﷺ. وقد بدأ به النبي ﷺ فيما بعد حين سمّى أربعة يؤخذ عنهم القرآن.

  والمقام، وهو الحجر الذي قام عليه إبراهيم، محفوظ اليوم في مقصورة من الزجاج والمعدن المذهّب، على مقربة من باب الكعبة.
caveat_en: >-
  Urwa was born long after the event and does not name his source. The report gives no date.
caveat_ar: >-
  وُلد عروة بعد الواقعة بزمن طويل، ولم يسمِّ من حدّثه بها. وليس في الرواية تاريخ.
sources:
  - collection: ibn_hisham
    reference: '1/314'
    search_phrase: دعوني فإن الله سيمنعني
  - collection: ibn_hisham
    reference: '1/315'
    search_phrase: قد أسمعتهم ما يكرهون
  - collection: bukhari
    reference: '3808'
    search_phrase: خذوا القرآن من أربعة
  - collection: bukhari
    reference: '3364'
    search_phrase: جاء بهذا الحجر فوضعه له
verses:
  - surah: 55
    ayah: 1
    relation: recited
    meaning_en: The Most Merciful
  - surah: 55
    ayah: 2
    relation: recited
    meaning_en: has taught the Quran.
