sort_order: 1020
category: other
era: conquest
site: madinah
title_en: Thumama’s Umra and the grain of Yamama
title_ar: عمرة ثمامة وحنطة اليمامة
hijri_text_en: c. 6 AH
hijri_text_ar: نحو 6 هـ
greg_text_en: c. 627 CE
greg_text_ar: نحو 627 م
aliases: [Thumamah ibn Uthal, Yamamah, ثمامة بن أثال]
body_en: |
  Horsemen sent towards Najd brought back a prisoner, Thumama ibn Uthal of Banu Hanifa, from the grain country of Yamama. He was tied to a pillar of the mosque. Ibn Hisham adds that the Prophet ﷺ ordered him to be treated well and sent him food from his own household.

  “What have you to say, Thumama?” the Prophet ﷺ asked. He answered that to kill him would be to kill a man whose blood counted, that to spare him would be to spare a grateful one, and that if money was wanted it could be named. The question was put on three successive days, and he held to his answer. On the third the Prophet ﷺ said: “Release Thumama.”

  He walked to some palms nearby, washed, came back and declared his faith. No face on earth had been more hateful to him, he told the Prophet ﷺ, and now none was dearer; and it was the same with his religion and his town. He had been on his way to perform Umra when he was seized, and the Prophet ﷺ told him to go on with it.

  In Makkah he was accused of deserting his religion. He replied that he had become a Muslim, and that not one grain of wheat would reach them from Yamama until the Prophet ﷺ allowed it. According to Ibn Hisham he kept his word, until Quraysh wrote to Madinah appealing to the ties of kinship. The Prophet ﷺ wrote to Thumama to let the supplies through.
body_ar: |
  عادت خيل بُعثت نحو نجد بأسير من بني حنيفة هو ثمامة بن أُثال رضي الله عنه، من أهل اليمامة بلاد الحنطة، فرُبط بسارية من سواري المسجد. ويزيد ابن هشام أن النبي ﷺ أمر بالإحسان إليه، وبعث إليه بطعام من بيته.

  وسأله النبي ﷺ: «ما عندك يا ثمامة؟»، فأجاب بأنه إن قتله قتل رجلًا لدمه شأن، وإن أنعم عليه أنعم على شاكر، وإن أراد المال فليسأل ما شاء. وتكرر السؤال ثلاثة أيام وهو على جوابه، فقال النبي ﷺ في الثالث: «أطلقوا ثمامة».

  فمضى إلى نخل قريب فاغتسل، ثم عاد ونطق بالشهادتين. وقال للنبي ﷺ إنه لم يكن على الأرض وجه أبغض إليه من وجهه، فأصبح أحب الوجوه إليه، وكذلك دينه وبلده. وكانت الخيل قد أخذته وهو يريد العمرة، فأمره النبي ﷺ أن يعتمر.

  فلما قدم مكة اتُّهم بترك دينه، فقال إنه أسلم، وإنه لن تأتيهم من اليمامة حبة حنطة حتى يأذن فيها النبي ﷺ. ويذكر ابن هشام أنه أنفذ وعيده، حتى كتبت قريش إلى المدينة تناشد بصلة الرحم، فكتب النبي ﷺ إلى ثمامة أن يخلّي بينهم وبين الطعام.
caveat_en: >-
  These reports give no date; the year is an estimate.
caveat_ar: >-
  لا تذكر هذه الروايات تاريخًا، والسنة تقديرية.
sources:
  - collection: bukhari
    reference: '4372'
    search_phrase: لا ياتيكم من اليمامه حبه حنطه
  - collection: ibn_hisham
    reference: '2/638'
    search_phrase: ثمامة بن أثال الحنفي أحسنوا إساره
  - collection: ibn_hisham
    reference: '2/639'
    search_phrase: إنك تأمر بصلة الرحم
