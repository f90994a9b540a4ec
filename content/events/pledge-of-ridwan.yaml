sort_order: 1050
category: life_event
era: conquest
site: hudaybiya
title_en: The pledge under the tree
title_ar: بيعة الرضوان
hijri_text_en: Dhu al-Qa‘da 6 AH
hijri_text_ar: ذو القعدة 6 هـ
greg_text_en: March 628 CE
greg_text_ar: مارس 628 م
aliases: [Ridwan, Rizwan, Bayat al-Ridwan, Uthman, Hudaibiyah, بيعة الشجرة, عثمان بن عفان]
body_en: |
  The Prophet ﷺ wanted the leaders of Quraysh to hear his purpose from an envoy of his own. Ibn Ishaq relates that the first man he sent had his camel hamstrung and barely escaped with his life. Umar pointed out that none of his own clan was left in Makkah to protect him, and suggested Uthman, who had more standing there. Uthman delivered the message. Quraysh told him that he was free to go round the Kaaba, and he said that he would not do so before the Prophet ﷺ did. They kept him in the city, and word reached the camp that he had been killed.

  The Prophet ﷺ said that they would not leave without confronting Quraysh, and called the people to give their pledge. He received it under an acacia tree, with Umar holding his hand and Ma‘qil ibn Yasar lifting a branch clear of his head. Jabir said that they promised not to flee; Salama ibn al-Akwa‘ said that they pledged themselves to death. Only one man held back, hiding by his camel. The Prophet ﷺ then held out his own right hand, said, “This is Uthman’s hand”, and struck it on the other. The report of the killing proved false.

  He told them that day: “You are the best people on earth.” The pledge is named al-Ridwan, God’s good pleasure, after the verse that speaks of it. The tree itself was soon lost. Al-Musayyab, who had been there, said that when they came back the next year they could not tell which one it was.
body_ar: |
  أراد النبي ﷺ أن يسمع أشراف قريش مقصده من رسول يبعثه هو. ويروي ابن إسحاق أنهم عقروا جمل أول من أرسله وكادوا يقتلونه. واعتذر عمر رضي الله عنه بأنه ليس بمكة من عشيرته من يحميه، ودلّ على عثمان رضي الله عنه لأنه أعزّ بها. فبلّغ عثمان الرسالة، وأذنت له قريش أن يطوف بالبيت، فأبى أن يطوف قبل رسول الله ﷺ. ثم احتبسوه عندهم، وشاع في المعسكر أنه قُتل.

  فقال النبي ﷺ إنهم لن يبرحوا حتى يناجزوا القوم، ودعا الناس إلى البيعة. فبايعوه تحت شجرة سَمُر، وعمر آخذ بيده، ومعقل بن يسار رضي الله عنه يرفع غصنًا عن رأسه. وذكر جابر أنهم بايعوه على ألا يفرّوا، وذكر سلمة بن الأكوع أنهم بايعوه على الموت، رضي الله عنهما. ولم يتخلف إلا رجل واحد اختبأ عند بعيره. ثم مدّ النبي ﷺ يمينه وقال: «هذه يد عثمان»، وضرب بها على يده الأخرى. وتبيّن بعد ذلك أن خبر القتل باطل.

  وقال لهم يومئذ: «أنتم خير أهل الأرض». وسُمّيت بيعة الرضوان للآية التي أخبرت برضا الله عن أهلها. أما الشجرة فسرعان ما خفي مكانها؛ فقد ذكر المسيّب رضي الله عنه، وكان ممن بايع، أنهم رجعوا في العام التالي فلم يعرفوها.
caveat_en: >-
  The pin marks the area of al-Hudaybiya. No tree or spot there can be identified as the place of the pledge.
caveat_ar: >-
  تشير العلامة إلى منطقة الحديبية، ولا يمكن تعيين شجرة أو بقعة فيها موضعًا للبيعة.
sources:
  - collection: bukhari
    reference: '3698'
    search_phrase: هذه يد عثمان
  - collection: bukhari
    reference: '4154'
    search_phrase: انتم خير اهل الارض
  - collection: bukhari
    reference: '4163'
    search_phrase: نسيناها فلم نقدر عليها
  - collection: bukhari
    reference: '4169'
    search_phrase: يوم الحديبيه قال علي الموت
  - collection: muslim
    reference: '1856'
    search_phrase: تحت الشجره وهي سمره
  - collection: muslim
    reference: '1858'
    search_phrase: وانا رافع غصنا من اغصانها
  - collection: ibn_hisham
    reference: '2/314'
    search_phrase: دعا خراش بن أمية الخزاعي
  - collection: ibn_hisham
    reference: '2/315'
    search_phrase: لا نبرح حتى نناجز القوم
  - collection: ibn_hisham
    reference: '2/316'
    search_phrase: من أمر عثمان باطل
verses:
  - surah: 48
    ayah: 10
    relation: related
    meaning_en: Those who pledge themselves to you are pledging themselves to God. God’s hand is over their hands. Whoever breaks his pledge breaks it to his own loss, and whoever keeps what he has promised God will be given a great reward by Him.
  - surah: 48
    ayah: 18
    relation: related
    meaning_en: God was pleased with the believers when they pledged themselves to you under the tree. He knew what was in their hearts, so He sent down calm upon them and rewarded them with a victory near at hand.
