sort_order: 600
category: life_event
era: early_call
site: makkah
location_certainty: unknown
title_en: The death of Abu Talib
title_ar: وفاة أبي طالب
hijri_text_en: c. 3 BH
hijri_text_ar: نحو 3 قبل الهجرة
greg_text_en: c. 619 CE
greg_text_ar: نحو 619 م
aliases: [Year of Sorrow, Year of Grief, Am al-Huzn, Abu Taleb, عام الحزن]
body_en: |
  Abu Talib was past eighty when he fell ill, not long after the boycott ended. Hearing that he was failing, the chiefs of Quraysh came to ask him for a last settlement with his nephew, by which each side would leave the other alone. Ibn Ishaq relates that the Prophet ﷺ asked them for one sentence, that there is no god but God, and to give up whatever else they worshipped. They clapped their hands and left.

  Al-Bukhari records the deathbed from al-Musayyab ibn Hazn. The Prophet ﷺ found Abu Jahl there, with Abdullah ibn Abi Umayya. “Uncle,” he pleaded, “say ‘There is no god but God’, a word with which I can argue for you before God.” The two men kept asking whether he would turn from the religion of Abd al-Muttalib, and the last thing he said to them was that he held to it. The Prophet ﷺ said that he would ask forgiveness for him unless he was forbidden. The report links two verses to this: one forbidding such prayers for idolaters, and one telling him that he could not guide whomever he loved.

  The loss of his protector was felt at once. A lout of Quraysh threw dust on the Prophet’s ﷺ head, and he came home with it still on him. One of his daughters wept as she washed it off. “Do not cry, my daughter,” he said. “God will protect your father.”

  Ibn Sa‘d relates that for a few days even Abu Lahab was moved to take his brother’s place, and swore that nobody would reach his nephew while he lived. Abu Jahl and Uqba ibn Abi Mu‘ayt soon turned him, by prompting him to ask about the fate of Abd al-Muttalib, and he became an enemy again.
body_ar: |
  مرض أبو طالب بعد انتهاء الحصار بقليل، وقد جاوز الثمانين. فلما بلغ قريشًا ثقله جاءه أشرافها يسألونه صلحًا أخيرًا مع ابن أخيه، يكفّ به كل فريق عن الآخر. ويروي ابن إسحاق أن النبي ﷺ طلب منهم كلمة واحدة، هي «لا إله إلا الله»، وأن يخلعوا ما يعبدون من دونه، فصفّقوا بأيديهم وانصرفوا.

  ويروي البخاري خبر احتضاره عن المسيّب بن حزن رضي الله عنه: دخل عليه النبي ﷺ وعنده أبو جهل وعبد الله بن أبي أمية، فقال: «أي عم، قل لا إله إلا الله، كلمةً أحاجّ لك بها عند الله». فلم يزل الرجلان يقولان له: أترغب عن ملة عبد المطلب؟ حتى كان آخر ما كلّمهم به أنه عليها. فقال النبي ﷺ: «لأستغفرنّ لك ما لم أُنهَ عنه». وتذكر الرواية في ذلك آيتين: إحداهما في النهي عن الاستغفار للمشركين، والأخرى في أنه لا يملك هداية من أحب.

  وظهر أثر فقد الحامي سريعًا، فقد اعترض النبيَّ ﷺ سفيهٌ من قريش فنثر على رأسه ترابًا، فدخل بيته والتراب عليه، وقامت إحدى بناته تغسله وهي تبكي، فقال لها: «لا تبكي يا بنية، فإن الله مانع أباك».

  ويروي ابن سعد أن أبا لهب نفسه قام مقام أخيه أيامًا، وحلف ألا يصل أحد إلى ابن أخيه ما دام حيًّا. ثم لم يلبث أبو جهل وعقبة بن أبي معيط أن أفسداه عليه، إذ حملاه على أن يسأله عن مصير عبد المطلب، فعاد إلى عداوته.
caveat_en: >-
  Sunni scholars generally follow al-Bukhari’s report; Shia tradition holds that Abu Talib died a believer. Ibn Ishaq has a report, through an unnamed narrator, that al-Abbas heard him whisper the words, and that the Prophet ﷺ said he had not heard. The chiefs’ visit, the dust and Abu Lahab’s protection come from the early biographers, without complete chains of narrators. The name “Year of Sorrow” is not soundly traced to the Prophet ﷺ.
caveat_ar: >-
  يأخذ جمهور أهل السنة برواية البخاري، ويرى الشيعة أن أبا طالب مات مؤمنًا. وعند ابن إسحاق رواية في إسنادها راوٍ لم يُسمَّ، أن العباس سمعه يهمس بالكلمة، فقال النبي ﷺ: «لم أسمع». وأخبار وفد الأشراف ونثر التراب وحماية أبي لهب من كتب السيرة، وأسانيدها غير متصلة. ولم تثبت تسمية «عام الحزن» عن النبي ﷺ.
sources:
  - collection: bukhari
    reference: '3884'
    search_phrase: كلمة أحاج لك بها عند الله
  - collection: ibn_hisham
    reference: '1/416'
    search_phrase: فإن الله مانع أباك
  - collection: ibn_hisham
    reference: '1/417'
    search_phrase: كلمة واحدة تعطونيها
  - collection: ibn_hisham
    reference: '1/418'
    search_phrase: نظر العباس إليه يحرك شفتيه
  - collection: ibn_sad
    reference: '1/100'
    search_phrase: ابن بضع وثمانين سنة
  - collection: ibn_sad
    reference: '1/164'
    search_phrase: خروجهم من الشعب في السنة العاشرة
  - collection: ibn_sad
    reference: '1/165'
    search_phrase: لا برحت لك عدوا أبدا
verses:
  - surah: 28
    ayah: 56
    relation: revealed
    meaning_en: You cannot guide whomever you love. It is God who guides whom He wills, and He knows best who will accept guidance.
  - surah: 9
    ayah: 113
    relation: revealed
    meaning_en: It is not for the Prophet and the believers to ask forgiveness for idolaters, even their close relatives, once it has become clear to them that they are people of the Fire.
