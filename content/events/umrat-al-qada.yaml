sort_order: 1110
category: life_event
era: conquest
site: masjid-al-haram
title_en: The make-up Umra
title_ar: عمرة القضاء
hijri_text_en: Dhu al-Qa‘da 7 AH
hijri_text_ar: ذو القعدة 7 هـ
greg_text_en: March 629 CE
greg_text_ar: مارس 629 م
aliases: [Umrat al-Qada, Umrah, Qadiyya, raml, عمرة القضية, عمرة القصاص, الرمل]
body_en: |
  A year to the month after they had been turned back, the Prophet ﷺ and those who had been with him at al-Hudaybiya came to Makkah as the treaty allowed, with their swords sheathed. It was his first sight of the city since the Hijra. Ibn Ishaq relates that he rode in with Abdullah ibn Rawaha holding his camel’s halter and chanting verses. The Companions screened him so that nobody could do him harm.

  Many Makkans had left the town. Others gathered to watch from the side facing the Hijr, having told one another that the fever of Yathrib had worn the Muslims out. The Prophet ﷺ bared his right upper arm and told his Companions to trot for the first three circuits of the Kaaba, walking only between the Yemeni corner and the Black Stone, where they were out of view. Ibn Abbas said that it was only to spare them that he did not make it all seven. The onlookers remarked that these people were tougher than they had been told. He kept the same brisk pace at the Farewell Hajj, and pilgrims still do.

  When the three days were up, Quraysh told Ali that his companion must go, and the Prophet ﷺ left. Hamza’s young daughter ran after him calling “Uncle, uncle!” Ali, Ja‘far and Zayd each claimed the right to bring her up. The Prophet ﷺ gave her into the care of Ja‘far’s wife, her mother’s sister, saying, “A mother’s sister is in the place of a mother”, and had a word of affection for each of the three men.
body_ar: |
  في الشهر نفسه الذي صُدّوا فيه قبل عام، قدم النبي ﷺ ومن كان معه في الحديبية مكة كما نصّ الصلح، وسيوفهم في أغمادها. وكانت أول مرة يراها منذ الهجرة. ويروي ابن إسحاق أنه دخلها وعبد الله بن رواحة رضي الله عنه آخذ بخطام ناقته يرتجز. وكان الصحابة يسترونه لئلا يؤذيه أحد.

  وخرج كثير من أهل مكة عنها، واجتمع آخرون ينظرون من جهة الحِجر، وقد تحدثوا بأن حمّى يثرب أنهكت المسلمين. فكشف النبي ﷺ عضده اليمنى، وأمر أصحابه أن يرمُلوا، أي يسرعوا الخطى، في الأشواط الثلاثة الأولى، ويمشوا بين الركن اليماني والحجر الأسود حيث لا يراهم القوم. وذكر ابن عباس رضي الله عنهما أنه لم يمنعه أن يأمرهم بالرمل في الأشواط كلها إلا الرفق بهم. فقال الناظرون إن هؤلاء أجلد مما قيل لهم. ثم رمل في حجة الوداع أيضًا، وما زال الطائفون يفعلونه.

  فلما انقضت الأيام الثلاثة طلبت قريش من علي رضي الله عنه أن يبلغ صاحبه أن يرحل، فخرج النبي ﷺ. وتبعته ابنة حمزة رضي الله عنهما تنادي: «يا عم، يا عم!». فتنازع في كفالتها علي وجعفر وزيد رضي الله عنهم، فقضى بها لخالتها زوجة جعفر، وقال: «الخالة بمنزلة الأم»، وطيّب نفس كل من الثلاثة بكلمة.
sources:
  - collection: bukhari
    reference: '4251'
    search_phrase: الخاله بمنزله الام
  - collection: bukhari
    reference: '4255'
    search_phrase: سترناه من غلمان المشركين
  - collection: bukhari
    reference: '4256'
    search_phrase: ان يرملوا الاشواط الثلاثه
  - collection: muslim
    reference: '1266'
    search_phrase: فجلسوا مما يلي الحجر
  - collection: ibn_hisham
    reference: '2/370'
    search_phrase: معتمرا عمرة القضاء
  - collection: ibn_hisham
    reference: '2/371'
    search_phrase: وأخرج عضده اليمنى
verses:
  - surah: 48
    ayah: 27
    relation: related
    meaning_en: 'God has made His Messenger’s vision come true: you will enter the Sacred Mosque, God willing, in safety, with your heads shaved or your hair cut short, and without fear. He knew what you did not know, and has granted before that a victory near at hand.'
