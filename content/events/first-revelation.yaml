sort_order: 240
category: revelation
era: early_call
site: cave-of-hira
title_en: The first revelation
title_ar: نزول الوحي
hijri_text_en: Ramadan, 13 BH
hijri_text_ar: رمضان، 13 قبل الهجرة
greg_text_en: c. 610 CE
greg_text_ar: نحو 610 م
aliases: [Iqra, Gabriel, Jibreel, Surah al-Alaq, Laylat al-Qadr, Night of Power, بدء الوحي, اقرأ, البعثة, سورة العلق]
body_en: |
  Muhammad ﷺ was forty years old. Ramadan had come, and he had gone up to Hira as he did each year, to worship away from the town. There, in Aisha’s words, the truth came upon him unawares. Her account of what happened in the cave, much of it in his own voice, stands in the opening pages of al-Bukhari’s collection.

  The angel came to him and said, “Read.” He answered, “I am not one who reads.” The Prophet ﷺ later described what followed: “He took hold of me and pressed me until I could bear no more. Then he let me go and said, ‘Read.’” He gave the same answer, and was seized and pressed a second time until his strength was spent. The command came again, and again he said that he was not one who reads.

  The angel pressed him a third time, released him, and spoke the five short verses that now open Surah al-Alaq. They tell him to read in the name of his Lord, who created the human being from a clinging clot, and who in His generosity taught by the pen what people had not known. These were the first words of the Quran to be revealed. The rest of the surah came later.

  Ibn Ishaq preserves another telling, which Ubayd ibn Umayr gave before Abdullah ibn al-Zubayr. In it the words stayed with the Prophet ﷺ as though they had been written on his heart. He went out, and halfway along the mountainside heard a voice from the sky call him by name: “You are the Messenger of God, and I am Jibril.” Looking up, he saw the angel in the form of a man, his feet set on the horizon. Whichever way he turned his face, the figure was there. He stood without taking a step forward or back for so long that the people whom Khadija sent to look for him reached the upper end of Makkah and returned.

  The Quran itself names Ramadan as the month in which it was sent down, and speaks of its coming on the Night of Decree. The day was a Monday: asked in later years about fasting on that day, the Prophet ﷺ said that on it he was born and on it revelation came to him. Thirteen years in Makkah and ten in Madinah lay ahead. For now he made his way home, carrying the verses, his heart trembling.

  The cave is a narrow hollow among the rocks just below the summit of the mountain now called Jabal al-Nur, the Mountain of Light, north-east of al-Masjid al-Haram. It holds only a few people at a time, and is reached by a steep path of steps.
body_ar: |
  بلغ محمد ﷺ الأربعين، وأقبل شهر رمضان، فصعد إلى حراء كعادته كل عام ليتعبّد بعيدًا عن الناس. وهناك فجِئه الحق، كما تقول عائشة رضي الله عنها. وحديثها عمّا جرى في الغار، وكثير منه بلفظ النبي ﷺ نفسه، من أوائل ما افتتح به البخاري صحيحه.

  جاءه الملَك فقال: «اقرأ»، فقال: «ما أنا بقارئ». ووصف النبي ﷺ ما كان بعد ذلك فقال: «فأخذني فغطّني حتى بلغ مني الجهد، ثم أرسلني فقال: اقرأ»، والغطّ الضمّ الشديد. فأجاب بجوابه الأول، فأخذه الملَك وضمّه ثانية حتى أجهده، ثم أعاد عليه الأمر، فأعاد أنه ليس بقارئ.

  ثم ضمّه الثالثة وأرسله، وتلا عليه الآيات الخمس القصار التي تُفتتح بها سورة العلق. وفيها يؤمر بأن يقرأ باسم ربه الذي أنشأ الإنسان من علقة، وتكرّم عليه فعلّمه بالقلم ما كان يجهله. فكانت أول ما نزل من القرآن، ونزلت بقية السورة بعد ذلك.

  وحفظ ابن إسحاق رواية أخرى حدّث بها عبيد بن عمير في مجلس عبد الله بن الزبير رضي الله عنهما، وفيها أن الكلمات ثبتت في قلب النبي ﷺ كأنما كُتبت فيه. فخرج، حتى إذا توسّط الجبل سمع صوتًا من السماء يناديه باسمه: «أنت رسول الله وأنا جبريل». فرفع رأسه فإذا جبريل عليه السلام في صورة رجل قد صفّ قدميه في الأفق، لا يصرف وجهه إلى ناحية إلا رآه فيها. وطال وقوفه لا يتقدم ولا يتأخر، حتى إن الذين بعثتهم خديجة رضي الله عنها في طلبه بلغوا أعلى مكة ورجعوا.

  والقرآن نفسه يسمّي رمضان شهرًا لنزوله، ويذكر أنه أُنزل في ليلة القدر. وكان اليوم يوم اثنين؛ فقد سئل النبي ﷺ بعد سنين عن صومه فقال: «فيه وُلدت وفيه أُنزل عليّ». وكانت أمامه ثلاث عشرة سنة في مكة وعشر في المدينة، أما في ساعته تلك فقد رجع بالآيات إلى بيته يرجف فؤاده.

  والغار فجوة ضيقة بين الصخور دون قمة الجبل الذي يُعرف اليوم بجبل النور، في الشمال الشرقي من المسجد الحرام. ولا يتسع إلا لبضعة أشخاص، ويُصعد إليه في درج شديد الانحدار.
caveat_en: >-
  The day of Ramadan is disputed: Ibn Sa‘d records the 17th, and the 21st and 24th are also given. In Ibn Ishaq’s telling the angel first came while the Prophet ﷺ slept. The scene in the cave is told here from the stronger account of al-Bukhari and Muslim, which does not say that he was asleep.
caveat_ar: >-
  اختُلف في تعيين اليوم من رمضان؛ فروى ابن سعد أنه السابع عشر، وقيل الحادي والعشرون، وقيل الرابع والعشرون. وفي رواية ابن إسحاق أن الملَك جاء النبي ﷺ أول الأمر وهو نائم، وقد اعتمدنا في خبر الغار رواية البخاري ومسلم، وهي أصح، وليس فيها أنه كان نائمًا.
sources:
  - collection: bukhari
    reference: '3'
    search_phrase: ما أنا بقارئ
  - collection: bukhari
    reference: '4953'
    search_phrase: فجئه الحق وهو في غار حراء
  - collection: muslim
    reference: '160'
    search_phrase: فغطني حتى بلغ مني الجهد
  - collection: bukhari
    reference: '3902'
    search_phrase: فمكث بمكة ثلاث عشرة سنة
  - collection: muslim
    reference: '1162'
    search_phrase: فيه ولدت وفيه أنزل علي
  - collection: ibn_hisham
    reference: '1/235'
    search_phrase: وهو بحراء في شهر رمضان
  - collection: ibn_hisham
    reference: '1/236'
    search_phrase: يجاور ذلك الشهر من كل سنة
  - collection: ibn_hisham
    reference: '1/237'
    search_phrase: أنت رسول الله وأنا جبريل
  - collection: ibn_hisham
    reference: '1/239'
    search_phrase: بالتنزيل في شهر رمضان
  - collection: ibn_hisham
    reference: '1/240'
    search_phrase: إنا أنزلناه في ليلة القدر
  - collection: ibn_sad
    reference: '1/152'
    search_phrase: لسبع عشرة خلت من شهر رمضان
  - collection: ibn_sad
    reference: '1/154'
    search_phrase: ثم نزل آخرها بعد ذلك
verses:
  - surah: 96
    ayah: 1
    relation: revealed
    meaning_en: Read in the name of your Lord, who created.
  - surah: 96
    ayah: 2
    relation: revealed
    meaning_en: He created the human being from a clinging clot.
  - surah: 96
    ayah: 3
    relation: revealed
    meaning_en: Read, for your Lord is the most generous,
  - surah: 96
    ayah: 4
    relation: revealed
    meaning_en: the One who gave knowledge through the pen,
  - surah: 96
    ayah: 5
    relation: revealed
    meaning_en: who taught people what they did not know.
