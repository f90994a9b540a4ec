sort_order: 1240
category: conquest
era: conquest
site: kaaba
title_en: Bilal calls to prayer from the Kaaba
title_ar: بلال يؤذّن فوق الكعبة
hijri_text_en: Ramadan 8 AH
hijri_text_ar: رمضان 8 هـ
greg_text_en: January 630 CE
greg_text_ar: يناير 630 م
aliases: [Adhan, Azan, Bilal ibn Rabah, Attab ibn Asid, أذان بلال, بلال بن رباح]
body_en: |
  When the time of the noon prayer came on the day of the Conquest, the early historians relate, the Prophet ﷺ told Bilal to give the call from the roof of the Kaaba. Bilal had been a slave in this town, and Umayya ibn Khalaf had tortured him in it. Al-Azraqi says that he raised his voice as high as it would go, while people of Quraysh listened from the hilltops.

  Some took it hard. They asked one another how a black slave could stand on the Kaaba, and one said that if it angered God, He would change it. A report in al-Azraqi connects their words with the verse that makes mindfulness of God the only measure of nobility.

  Ibn Hisham tells of three men sitting in the courtyard. Attab ibn Asid said that God had been kind to his father in letting him die before he heard this. Al-Harith ibn Hisham said that if he knew Muhammad ﷺ to be right he would follow him. Abu Sufyan said, “I say nothing. If I spoke, these pebbles would report it.” The Prophet ﷺ then came out and repeated to them what they had said. Attab and al-Harith declared him to be God’s Messenger, since no one had been with them who could have told him.
body_ar: |
  يروي أصحاب الأخبار أنه لما حانت صلاة الظهر يوم الفتح أمر النبي ﷺ بلالًا رضي الله عنه أن يؤذّن فوق ظهر الكعبة. وكان بلال عبدًا في هذا البلد، وفيه عذّبه أمية بن خلف. ويذكر الأزرقي أنه رفع صوته كأشد ما يكون، وناس من قريش يسمعون من رؤوس الجبال.

  وشقّ ذلك على بعضهم، فاستنكروا أن يعلو الكعبةَ عبد أسود، وقال قائل منهم: إن كان هذا يسخط الله فسيغيّره. وتربط رواية عند الأزرقي بين مقالتهم والآية التي تجعل التقوى وحدها ميزان الكرامة.

  ويحكي ابن هشام خبر ثلاثة كانوا جلوسًا بفناء الكعبة. قال عتّاب بن أسيد إن الله أكرم أباه إذ مات قبل أن يسمع هذا. وقال الحارث بن هشام إنه لو علم أن محمدًا ﷺ على حق لاتبعه. وقال أبو سفيان رضي الله عنه: «لا أقول شيئًا، لو تكلمت لأخبرت عني هذه الحصى». فخرج عليهم النبي ﷺ وأعاد عليهم ما قالوا، فشهد عتّاب والحارث رضي الله عنهما أنه رسول الله، إذ لم يكن معهم أحد ينقل إليه كلامهم.
caveat_en: >-
  These reports come from the biographers and from al-Azraqi without complete chains of narrators, and they differ on who said what. The link with the verse rests on such a report.
caveat_ar: >-
  هذه الأخبار من رواية أصحاب السير والأزرقي بأسانيد غير متصلة، وهي تختلف في نسبة الأقوال إلى قائليها. وربط الآية بالحادثة من هذا القبيل.
sources:
  - collection: ibn_hisham
    reference: '2/413'
    search_phrase: لأخبرت عني هذه الحصى
  - collection: azraqi
    reference: '1/274'
    search_phrase: رفع صوته كأشد ما يكون
  - collection: azraqi
    reference: '1/275'
    search_phrase: وأمية الذي كان يعذبه
  - collection: ibn_sad
    reference: '2/104'
    search_phrase: فأذن بلال فوق ظهر الكعبة
verses:
  - surah: 49
    ayah: 13
    relation: related
    meaning_en: People, We made you all from one man and one woman, and formed you into peoples and tribes so that you would come to know each other. Those of you who stand highest with God are those who are most mindful of Him. God knows everything and nothing escapes Him.
