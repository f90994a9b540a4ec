sort_order: 10
category: other
era: before_hijra
site: mughammas
title_en: The Year of the Elephant
title_ar: عام الفيل
hijri_text_en: c. 53 BH
hijri_text_ar: نحو 53 قبل الهجرة
greg_text_en: c. 570 CE
greg_text_ar: نحو 570 م
aliases: [Abraha, Surah al-Fil, Ababil, Am al-Fil, أبرهة, أصحاب الفيل, سورة الفيل]
body_en: |
  Abraha, the Abyssinian ruler of Yemen, had built a great church at San‘a and meant to draw the pilgrimage of the Arabs to it. When a man of Kinana defiled the building, Ibn Ishaq relates, he swore to pull down the Kaaba. He marched north with an army and an elephant, and camped at al-Mughammas, east of Makkah.

  His horsemen drove off the herds of the district, among them two hundred camels of Abd al-Muttalib, the chief of Quraysh. Abd al-Muttalib came to the camp and asked for them back. Abraha was astonished that he should plead for camels and say nothing of the shrine of his forefathers. “I am the lord of the camels,” he replied, “and the House has a Lord who will defend it.” Knowing that Quraysh could not fight, he sent them up into the hills, and prayed holding the ring of the Kaaba’s door before he followed.

  In the morning the elephant was turned towards Makkah, and it knelt. Blows would not move it. Faced towards Yemen, Syria or the east it rose and hurried on; faced towards Makkah it knelt again. Then birds came from the sea, each with three stones the size of chickpeas and lentils, and whoever was struck died. The army fled, falling along the road, and Abraha was carried back to die in San‘a.

  Surah al-Fil reminds Quraysh of that deliverance. Some sixty years later, on the conquest of Makkah, the Prophet ﷺ recalled it too: “God held the elephant back from Makkah.” The year took its name from the event, and it is remembered as the year of his birth.
body_ar: |
  بنى أبرهة الحبشي، حاكم اليمن، كنيسة عظيمة بصنعاء، وأراد أن يصرف إليها حج العرب. ويروي ابن إسحاق أن رجلًا من كنانة دنّسها، فحلف أبرهة ليهدمنّ الكعبة، وسار شمالًا بجيشه ومعه الفيل، حتى نزل المغمّس شرقي مكة.

  واستاقت خيله أنعام أهل تلك الناحية، وفيها مئتا بعير لعبد المطلب سيد قريش. فجاء عبد المطلب إلى المعسكر يطلب ردّها، فعجب أبرهة أن يكلمه في الإبل ويسكت عن بيت هو دينه ودين آبائه، فقال: «إني أنا رب الإبل، وإن للبيت ربًّا سيمنعه». وكان يعلم أن قريشًا لا طاقة لها بالقتال، فأمرهم أن يحتموا بالجبال، وأخذ بحلقة باب الكعبة يدعو، ثم لحق بهم.

  فلما أصبحوا وجّهوا الفيل إلى مكة فبرك، وضربوه فلم يقم. وكانوا إذا وجّهوه إلى اليمن أو الشام أو المشرق قام يهرول، وإذا ردّوه إلى مكة برك. ثم أقبلت طير من جهة البحر، مع كل طائر ثلاثة أحجار في حجم الحمّص والعدس، لا تصيب أحدًا إلا هلك. ففرّ الجيش يتساقط في الطريق، وحُمل أبرهة إلى صنعاء فمات بها.

  وسورة الفيل تذكّر قريشًا بتلك النجاة. وذكرها النبي ﷺ بعد نحو ستين سنة، حين فُتحت مكة، فقال: «إن الله حبس عن مكة الفيل». وقد سُمّي العام بهذه الحادثة، واشتهر بأنه عام مولده.
caveat_en: >-
  The Quran and sound hadith attest the event; the details are Ibn Ishaq’s, given without a full chain of narrators. The year 570 is conventional: 571 is also used, and many modern historians place the campaign earlier. Some later writers put the army’s destruction in Wadi Muhassir, near Mina.
caveat_ar: >-
  أصل الحادثة ثابت في القرآن والحديث الصحيح، وتفاصيلها من رواية ابن إسحاق بلا إسناد متصل. وسنة 570 م هي المشهورة، وقيل 571 م، ويقدّم كثير من المؤرخين المعاصرين الحملة على ذلك. ويجعل بعض المتأخرين هلاك الجيش في وادي محسّر قرب منى.
sources:
  - collection: muslim
    reference: '1355'
    search_phrase: إن الله حبس عن مكة الفيل
  - collection: ibn_hisham
    reference: '1/43'
    search_phrase: بنى القليس بصنعاء
  - collection: ibn_hisham
    reference: '1/45'
    search_phrase: ليسيرن إلى البيت حتى يهدمه
  - collection: ibn_hisham
    reference: '1/48'
    search_phrase: حتى أنزله المغمس
  - collection: ibn_hisham
    reference: '1/49'
    search_phrase: يرد علي الملك مائتي بعير
  - collection: ibn_hisham
    reference: '1/50'
    search_phrase: وإن للبيت ربا سيمنعه
  - collection: ibn_hisham
    reference: '1/52'
    search_phrase: ووجهوه إلى مكة فبرك
  - collection: ibn_hisham
    reference: '1/53'
    search_phrase: أمثال الحمص والعدس
  - collection: ibn_hisham
    reference: '1/54'
    search_phrase: حتى قدموا به صنعاء
  - collection: ibn_hisham
    reference: '1/158'
    search_phrase: ربيع الأول عام الفيل
verses:
  - surah: 105
    ayah: 1
    relation: related
    meaning_en: Have you not seen what your Lord did to the people of the elephant?
  - surah: 105
    ayah: 2
    relation: related
    meaning_en: Did He not cause their scheme to miscarry,
  - surah: 105
    ayah: 3
    relation: related
    meaning_en: and send birds against them, flock upon flock,
  - surah: 105
    ayah: 4
    relation: related
    meaning_en: striking them with stones of hardened clay,
  - surah: 105
    ayah: 5
    relation: related
    meaning_en: until they lay like stalks that cattle have grazed?
