sort_order: 330
category: revelation
era: early_call
site: safa
title_en: The public call from al-Safa
title_ar: الجهر بالدعوة على الصفا
hijri_text_en: c. 10 BH
hijri_text_ar: نحو 10 قبل الهجرة
greg_text_en: c. 613 CE
greg_text_ar: نحو 613 م
aliases: [Abu Lahab, Surah al-Masad, Surah Lahab, open preaching, أبو لهب, سورة المسد, الدعوة الجهرية]
body_en: |
  The command had come to proclaim the message openly. Ibn Abbas relates that the Prophet ﷺ went out, climbed the hill of al-Safa and raised the cry with which Arabs warned of a dawn raid: “Ya sabahah!” People asked one another who was shouting. He called the clans of Quraysh by name, Banu Fihr, Banu Adi and the rest, until they had gathered below him. Any man who could not come sent someone to find out what was the matter.

  “Tell me,” he said, “if I informed you that there were horsemen in the valley, about to attack you, would you believe me?” They said that they would: they had never known him to tell anything but the truth. “Then I am a warner to you,” he said, “before a severe punishment.”

  The answer came from his own uncle. “May you perish for the rest of the day!” said Abu Lahab. “Is this what you gathered us for?” And he got up to go. Surah al-Masad was revealed in reply, turning the curse back on him and declaring that his wealth would not save him. Ibn Sa‘d counts him as one of the three most persistent enemies of the Prophet ﷺ in Makkah, with Abu Jahl and Uqba ibn Abi Mu‘ayt.

  Al-Safa is now inside al-Masjid al-Haram. Its bare rock can still be seen at the southern end of the gallery where pilgrims walk to and from al-Marwa.
body_ar: |
  جاء الأمر بإعلان الدعوة. ويروي ابن عباس رضي الله عنهما أن النبي ﷺ خرج حتى صعد الصفا، وهتف بالصيحة التي تنذر بها العرب من غارة الصباح: «يا صباحاه!». فتساءل الناس من الذي يهتف. وجعل ينادي بطون قريش بأسمائها، بني فهر وبني عدي وغيرهم، حتى اجتمعوا إليه، ومن لم يستطع الخروج أرسل من ينظر له ما الخبر.

  فقال: «أرأيتكم لو أخبرتكم أن خيلًا بالوادي تريد أن تغير عليكم، أكنتم مصدقيّ؟». قالوا: نعم، ما جرّبنا عليك إلا صدقًا. قال: «فإني نذير لكم بين يدي عذاب شديد».

  وجاءه الرد من عمه أبي لهب، إذ قال: «تبًّا لك سائر اليوم! ألهذا جمعتنا؟»، ثم قام. فنزلت سورة المسد تردّ عليه دعاءه، وتخبر أن ماله لن ينفعه. ويعدّه ابن سعد أحد ثلاثة هم أشد أهل مكة عداوة للنبي ﷺ، مع أبي جهل وعقبة بن أبي معيط.

  والصفا اليوم داخل المسجد الحرام، ولا يزال صخره ظاهرًا في الطرف الجنوبي من المسعى، حيث يسعى الحجاج بينه وبين المروة.
caveat_en: >-
  The scene is soundly reported, but its date rests on the biographers’ figure of three years of private preaching. Ibn Abbas connects it with the command to warn the nearest kin, so the two may be one occasion.
caveat_ar: >-
  الواقعة ثابتة في الصحيح، وتاريخها مبني على قول أهل السيرة إن الدعوة السرية دامت ثلاث سنين. ويربطها ابن عباس رضي الله عنهما بالأمر بإنذار الأقربين، فقد تكونان واقعة واحدة.
sources:
  - collection: bukhari
    reference: '4770'
    search_phrase: أن خيلا بالوادي تريد أن تغير
  - collection: bukhari
    reference: '4971'
    search_phrase: صعد الصفا فهتف يا صباحاه
  - collection: muslim
    reference: '208'
    search_phrase: من هذا الذي يهتف
  - collection: ibn_hisham
    reference: '1/262'
    search_phrase: أن يصدع بما جاءه منه
  - collection: ibn_sad
    reference: '1/157'
    search_phrase: والذين كانت تنتهي عداوة رسول الله
verses:
  - surah: 15
    ayah: 94
    relation: related
    meaning_en: So announce openly what you have been commanded, and turn away from those who give God partners.
  - surah: 111
    ayah: 1
    relation: revealed
    meaning_en: Ruin to both of Abu Lahab’s hands! And ruin has overtaken him.
  - surah: 111
    ayah: 2
    relation: revealed
    meaning_en: His wealth and all that he has earned are of no use to him.
