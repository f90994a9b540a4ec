sort_order: 1060
category: life_event
era: conquest
site: hudaybiya
title_en: The Treaty of al-Hudaybiya
title_ar: صلح الحديبية
hijri_text_en: Dhu al-Qa‘da 6 AH
hijri_text_ar: ذو القعدة 6 هـ
greg_text_en: March 628 CE
greg_text_ar: مارس 628 م
aliases: [Hudaibiyah, Sulh, truce, Suhayl ibn Amr, Abu Jandal, سهيل بن عمرو, أبو جندل, الهدنة]
body_en: |
  Quraysh at last sent Suhayl ibn Amr to make peace. He had one firm instruction: the Muslims must go home this year, so that the Arabs could never say that they had entered Makkah by force. When the Prophet ﷺ saw who was coming he took it as a sign that Quraysh wanted a settlement. After long discussion they agreed, and Ali was called to write.

  Suhayl objected to the very first line. He did not know “the Most Merciful”, he said, and wanted the old formula, “In Your name, O God”. The Muslims protested, but the Prophet ﷺ allowed it. Next Suhayl refused the title “Messenger of God”: if Quraysh believed that, they would not have barred him from the Kaaba or fought him. “By God, I am the Messenger of God, even if you deny me,” the Prophet ﷺ replied. “Write: Muhammad ibn Abdullah.” Ali could not bring himself to rub the words out, so the Prophet ﷺ did it with his own hand.

  War was to stop for ten years. The Muslims would turn back now and could come the following year for three days, carrying only sheathed swords. Any man who went from Quraysh to Madinah without his guardian’s consent would be sent back, but nobody who went the other way need be returned. Other tribes could join either side: Khuza‘a at once chose the Prophet ﷺ, and Banu Bakr chose Quraysh.

  The hardest clause was tested before the document was finished. Suhayl’s own son Abu Jandal, who had been tortured for his faith, stumbled into the camp in fetters. Suhayl demanded him back, or there would be no treaty. The Prophet ﷺ asked repeatedly for this one exception and was refused. As Abu Jandal cried out to the Muslims, the Prophet ﷺ told him to be patient, that God would make a way out for him and others like him, and that he had given his word and would not betray it.

  Umar could not contain himself. Were they not in the right, he asked, and had they not been told that they would go round the Kaaba? “Did I tell you that we would come to it this year?” the Prophet ﷺ said. “You will come to it, and you will go round it.” Umar went to Abu Bakr and heard almost the same answer. He said later that he kept giving alms, fasting, praying and freeing slaves to make up for how he had spoken that day.

  The Prophet ﷺ then told the Companions to sacrifice their animals and shave their heads where they were. He said it three times, and nobody moved. He went in to his wife Umm Salama, who advised him to go out and do it himself without a word to anyone. When they saw him do so, they rose and followed, shaving one another in such grief that they nearly did each other harm.
body_ar: |
  أرسلت قريش آخر الأمر سهيل بن عمرو ليعقد الصلح، وشرطت عليه أمرًا واحدًا: أن يرجع المسلمون عامهم هذا، حتى لا تتحدث العرب أنهم دخلوا مكة عنوة. فلما رآه النبي ﷺ مقبلًا علم أن القوم يريدون الصلح. وبعد كلام طويل تمّ الاتفاق، ودُعي علي رضي الله عنه ليكتب.

  واعترض سهيل على السطر الأول، فقال إنه لا يعرف «الرحمن»، وطلب أن يُكتب «باسمك اللهم» على عادتهم، فأبى المسلمون وقبل النبي ﷺ. ثم رفض أن يُكتب «رسول الله»، لأن قريشًا لو أقرّت بذلك ما صدّته عن البيت ولا قاتلته، فقال النبي ﷺ: «والله إني لرسول الله وإن كذّبتموني، اكتب: محمد بن عبد الله». ولم تطب نفس علي بمحوها، فمحاها النبي ﷺ بيده.

  ونصّ الصلح على وضع الحرب عشر سنين، وأن يرجع المسلمون الآن ويأتوا في العام التالي ثلاثة أيام ليس معهم إلا السيوف في أغمادها، وأن يُردّ إلى قريش من جاء المدينة من رجالها بغير إذن وليّه، ولا تردّ هي من جاءها من المسلمين. وللقبائل أن تحالف أي الفريقين شاءت، فبادرت خزاعة إلى عهد النبي ﷺ، ودخلت بنو بكر في عهد قريش.

  وامتُحن أشدّ الشروط قبل أن يُفرغ من الكتاب؛ إذ دخل المعسكر أبو جندل رضي الله عنه، ابن سهيل نفسه، يتعثّر في قيوده وقد عُذّب في دينه. فطالب سهيل بردّه وإلا فلا صلح، وسأله النبي ﷺ مرارًا أن يستثنيه فأبى. وجعل أبو جندل يستصرخ المسلمين، فأمره النبي ﷺ بالصبر، وبشّره بأن الله جاعل له ولأمثاله فرجًا ومخرجًا، وأخبره أنه أعطى القوم عهدًا ولن يغدر بهم.

  ولم يملك عمر رضي الله عنه نفسه، فسأل: أليسوا على الحق؟ أولم يحدّثهم أنهم سيطوفون بالبيت؟ فقال النبي ﷺ: «فأخبرتك أنّا نأتيه العام؟»، ثم قال: «فإنك آتيه ومطوّف به». ومضى عمر إلى أبي بكر رضي الله عنه فسمع منه الجواب نفسه أو يكاد. وذكر بعد ذلك أنه ما زال يتصدق ويصوم ويصلي ويعتق تكفيرًا عن كلامه يومئذ.

  ثم أمر النبي ﷺ أصحابه أن ينحروا هديهم ويحلقوا رؤوسهم في مكانهم، وكرّر ذلك ثلاثًا فلم يقم أحد. فدخل على زوجه أم سلمة رضي الله عنها، فأشارت عليه أن يخرج فيفعل ذلك بنفسه ولا يكلّم أحدًا. فلما رأوه قاموا فنحروا، وجعل بعضهم يحلق بعضًا حتى كاد يؤذيه من شدة الغم.
caveat_en: >-
  The ten-year term and the clause on alliances come through Ibn Ishaq, not from these reports in al-Bukhari and Muslim. In his account Umar goes to Abu Bakr first.
caveat_ar: >-
  مدة السنين العشر وشرط الأحلاف من رواية ابن إسحاق، وليسا في هذه الأحاديث عند البخاري ومسلم. وفي روايته أن عمر أتى أبا بكر أولًا.
sources:
  - collection: bukhari
    reference: '2731'
    search_phrase: والله اني لرسول الله وان كذبتموني
  - collection: muslim
    reference: '1783'
    search_phrase: ما انا بالذي امحاه
  - collection: muslim
    reference: '1784'
    search_phrase: اكتب ما نعرف باسمك اللهم
  - collection: abudawud
    reference: '2766'
    search_phrase: وضع الحرب عشر سنين
    grade: hasan
  - collection: ibn_hisham
    reference: '2/316'
    search_phrase: قد أراد القوم الصلح
  - collection: ibn_hisham
    reference: '2/317'
    search_phrase: ما زلت أتصدق وأصوم
  - collection: ibn_hisham
    reference: '2/318'
    search_phrase: يا أبا جندل اصبر واحتسب
verses:
  - surah: 48
    ayah: 25
    relation: related
    meaning_en: >-
      It was they who disbelieved, barred you from the Sacred Mosque and kept the offerings from reaching their place. God would have let you fight, were it not for believing men and women, unknown to you, whom you might have trampled, bringing blame on yourselves unawares. He held you back so as to bring whom He wills into His mercy. Had those believers stood apart, We would have given the disbelievers among them a painful punishment.
  - surah: 48
    ayah: 26
    relation: related
    meaning_en: When the disbelievers filled their hearts with fierce pride, the pride of the age of ignorance, God sent down His calm on His Messenger and the believers and held them to the word of piety. They had the better right to it and were worthy of it. God knows all things.
