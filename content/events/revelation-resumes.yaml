sort_order: 260
category: revelation
era: early_call
site: jabal-al-nur
location_certainty: approximate
title_en: Revelation resumes with al-Muddaththir
title_ar: عودة الوحي ونزول المدثر
hijri_text_en: c. 13 BH
hijri_text_ar: نحو 13 قبل الهجرة
greg_text_en: c. 610 CE
greg_text_ar: نحو 610 م
aliases: [Muddathir, Mudassir, Fatra, pause in revelation, the cloaked one, فترة الوحي, سورة المدثر]
body_en: |
  After the first verses, revelation stopped for a time, and the silence grieved the Prophet ﷺ. Jabir ibn Abdullah heard him describe how it ended.

  He had completed a stay on Hira and come down into the bed of the valley when he heard himself called. He looked ahead and behind, to the right and to the left, and saw no one. The call came again, and he raised his head. “There was the angel who had come to me at Hira,” he said, “seated on a throne between heaven and earth.” He was so overcome that he fell to the ground. He made his way to Khadija and said, “Cover me, and pour cold water over me.”

  As he lay wrapped in his cloak, the opening of Surah al-Muddaththir came, addressing him just as he was. The words in the cave had told him to read; these told him to get up and warn. He was to declare the greatness of his Lord, keep his clothing pure and stay away from defilement, which one of the narrators explains as the idols. The daily prayers had not yet been prescribed.

  From then on, the report says, revelation grew strong and came in steady succession. Asked in later years how it reached him, he said that sometimes it was like the ringing of a bell, which was the hardest on him, and sometimes the angel took the form of a man and spoke. Aisha saw it come on a bitterly cold day and leave his forehead running with sweat.
body_ar: |
  انقطع الوحي مدة بعد الآيات الأولى، فحزن النبي ﷺ لذلك. وقد روى عنه جابر بن عبد الله رضي الله عنهما كيف انتهت تلك الفترة.

  كان قد أتم مجاورته بحراء ونزل إلى بطن الوادي، فسمع من يناديه، فنظر أمامه وخلفه وعن يمينه وعن شماله فلم يرَ أحدًا. وتكرر النداء فرفع رأسه. قال: «فإذا الملَك الذي جاءني بحراء جالس على كرسي بين السماء والأرض». ففزع منه حتى هوى إلى الأرض. ثم أتى خديجة رضي الله عنها فقال: «دثّروني وصبّوا عليّ ماء باردًا».

  وبينما هو متدثر بثيابه نزل مطلع سورة المدثر يناديه بحاله تلك. وكانت كلمات الغار قد أمرته بالقراءة، أما هذه فأمرته أن يقوم وينذر، وأن يعظّم ربه، ويطهّر ثيابه، ويهجر الرجز، وقد فسّره أحد الرواة بالأوثان. وكان ذلك قبل أن تُفرض الصلاة.

  وتقول الرواية إن الوحي حمي بعد ذلك وتتابع. وقد سئل بعد سنين كيف يأتيه، فذكر أنه يأتيه أحيانًا مثل صلصلة الجرس، وهو أشده عليه، وأحيانًا يتمثل له الملَك رجلًا فيكلمه. ورأته عائشة رضي الله عنها ينزل عليه في اليوم الشديد البرد، فينقضي عنه وجبينه يتصبب عرقًا.
caveat_en: >-
  The length of the pause is disputed; Ibn Sa‘d records that it lasted some days. Jabir considered these the first verses revealed, but the mention of the angel who had come at Hira shows an earlier visit. Ibn Ishaq ends the pause with Surah al-Duha instead.
caveat_ar: >-
  اختُلف في مدة فترة الوحي، وروى ابن سعد أنها كانت أيامًا. وكان جابر رضي الله عنه يرى أن هذه الآيات أول ما نزل، لكن ذكر الملَك الذي جاءه بحراء يدل على لقاء سابق. ويجعل ابن إسحاق نهاية الفترة بنزول سورة الضحى.
sources:
  - collection: bukhari
    reference: '4'
    search_phrase: فحمي الوحي وتتابع
  - collection: bukhari
    reference: '4922'
    search_phrase: دثروني وصبوا علي ماء باردا
  - collection: muslim
    reference: '161'
    search_phrase: فاستبطنت بطن الوادي فنوديت
  - collection: bukhari
    reference: '4953'
    search_phrase: وفتر الوحي فترة حتى حزن
  - collection: bukhari
    reference: '2'
    search_phrase: مثل صلصلة الجرس
  - collection: ibn_sad
    reference: '1/154'
    search_phrase: مكث أياما لا يرى جبريل
  - collection: ibn_hisham
    reference: '1/241'
    search_phrase: فجاءه جبريل بسورة الضحى
verses:
  - surah: 74
    ayah: 1
    relation: revealed
    meaning_en: You who lie wrapped in your cloak,
  - surah: 74
    ayah: 2
    relation: revealed
    meaning_en: get up and give warning.
  - surah: 74
    ayah: 3
    relation: revealed
    meaning_en: Declare the greatness of your Lord,
  - surah: 74
    ayah: 4
    relation: revealed
    meaning_en: keep your clothing pure,
  - surah: 74
    ayah: 5
    relation: revealed
    meaning_en: and stay away from all that defiles.
