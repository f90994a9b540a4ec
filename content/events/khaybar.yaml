sort_order: 1100
category: conquest
era: conquest
site: khaybar
title_en: The conquest of Khaybar
title_ar: فتح خيبر
hijri_text_en: Early 7 AH
hijri_text_ar: أوائل 7 هـ
greg_text_en: c. May–June 628 CE
greg_text_ar: نحو مايو–يونيو 628 م
aliases: [Khaibar, Safiyya, Ali and the banner, return of Jafar, غزوة خيبر, صفية, قدوم جعفر]
body_en: |
  Khaybar was a rich, fortified Jewish oasis north of Madinah, allied with Ghatafan. Among its leaders were men of Banu al-Nadir who had helped to raise the armies of the Trench. Within two months of returning from al-Hudaybiya the Prophet ﷺ marched on it, camping where he could cut it off from its allies. He arrived by night and waited for morning, when the farmers came out with their spades and baskets and saw the army.

  The forts were taken one by one. One evening he said: “Tomorrow I will give this banner to a man at whose hands God will grant victory, who loves God and His Messenger, and whom God and His Messenger love.” Everyone hoped to be chosen. In the morning he asked for Ali, who had sore eyes; he put his saliva on them and prayed, and they were healed. He told him to go calmly and invite the defenders to Islam first, for one man guided through him would be better than a herd of red camels. The fort fell to Ali.

  Fighting men were killed and women and children taken captive. One of the captives was Safiyya, the daughter of Huyayy, whom the Prophet ﷺ freed and married. The last two forts surrendered in return for their people’s lives. The inhabitants asked to stay and work the land for half its crop, and he agreed, for as long as the Muslims wished; they remained until Umar’s caliphate. After the fighting a woman served him a poisoned sheep, and he ate some of it but survived.

  At Khaybar he was joined by Ja‘far and the last of the emigrants to Abyssinia. He is reported to have embraced him and said that he did not know which pleased him more, the victory or Ja‘far’s return.
body_ar: |
  كانت خيبر واحة يهودية غنية ذات حصون شمال المدينة، تظاهرها غطفان، ومن زعمائها رجال من بني النضير سعوا في جمع الأحزاب يوم الخندق. فسار إليها النبي ﷺ ولم يمضِ شهران على رجوعه من الحديبية، ونزل حيث يحول بينها وبين حلفائها. وبلغها ليلًا فانتظر الصباح، فخرج أهلها بمساحيهم ومكاتلهم فإذا الجيش أمامهم.

  وفُتحت الحصون واحدًا بعد آخر. وقال ذات ليلة: «لأعطين هذه الراية غدًا رجلًا يفتح الله على يديه، يحب الله ورسوله، ويحبه الله ورسوله». فبات كل منهم يرجوها. فلما أصبح سأل عن علي رضي الله عنه، وكان يشتكي عينيه، فتفل فيهما ودعا له فبرأ. وأمره أن يمضي على مهل ويدعوهم إلى الإسلام أولًا، فلأن يهدي الله به رجلًا واحدًا خير له من حُمر النَّعَم. ففُتح الحصن على يديه.

  وقُتل مقاتلون وسُبيت نساء وذرية، وكان في السبي صفية بنت حيي رضي الله عنها، فأعتقها النبي ﷺ وتزوجها. واستسلم آخر حصنين على حقن الدماء. وسأل أهل خيبر أن يبقوا في الأرض يعملون فيها على نصف ثمرها، فأقرّهم ما شاء المسلمون، فبقوا إلى خلافة عمر رضي الله عنه. وبعد القتال أهدت إليه امرأة شاة مسمومة، فأكل منها وسلم.

  وفي خيبر قدم عليه جعفر رضي الله عنه وبقية مهاجري الحبشة، ويُروى أنه عانقه وقال إنه لا يدري بأيهما هو أسرّ: بفتح خيبر أم بقدوم جعفر.
caveat_en: >-
  The story that Ali used a gate as a shield, which eight men could not turn over, comes through an unnamed narrator and is weak. It is commentators who connect the verse below with Khaybar; the verse does not name it.
caveat_ar: >-
  قصة تترّس علي بباب عجز ثمانية رجال عن قلبه في إسنادها راوٍ لم يُسمَّ، وهي ضعيفة. وربط الآية المذكورة بخيبر من قول المفسرين، وليس فيها تصريح باسمها.
sources:
  - collection: bukhari
    reference: '4210'
    search_phrase: لاعطين هذه الرايه غدا
  - collection: bukhari
    reference: '4209'
    search_phrase: فاعطاه ففتح عليه
  - collection: bukhari
    reference: '4197'
    search_phrase: خرجت اليهود بمساحيهم ومكاتلهم
  - collection: bukhari
    reference: '4200'
    search_phrase: فجعل عتقها صداقها
  - collection: bukhari
    reference: '2338'
    search_phrase: نقركم بها علي ذلك ما شئنا
  - collection: bukhari
    reference: '2617'
    search_phrase: بشاه مسمومه فاكل منها
  - collection: bukhari
    reference: '4230'
    search_phrase: حين افتتح خيبر
  - collection: ibn_hisham
    reference: '2/191'
    search_phrase: فلما نزلوها دان لهم أهلها
  - collection: ibn_hisham
    reference: '2/214'
    search_phrase: وكنانة بن أبي الحقيق النضري
  - collection: ibn_hisham
    reference: '2/328'
    search_phrase: في بقية المحرم إلى خيبر
  - collection: ibn_hisham
    reference: '2/330'
    search_phrase: ويفتتحها حصنا حصنا
  - collection: ibn_hisham
    reference: '2/331'
    search_phrase: صفية بنت حيي بن أخطب
  - collection: ibn_hisham
    reference: '2/335'
    search_phrase: فترس به عن نفسه
  - collection: ibn_hisham
    reference: '2/337'
    search_phrase: في حصنيهم الوطيح والسلالم
  - collection: ibn_hisham
    reference: '2/359'
    search_phrase: بفتح خيبر أم بقدوم جعفر
verses:
  - surah: 48
    ayah: 20
    relation: related
    meaning_en: God has promised you many gains that you will take. He has given you this one early and held people’s hands back from you, so that it may be a sign for the believers, and so that He may guide you on a straight path.
