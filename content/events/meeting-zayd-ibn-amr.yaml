sort_order: 140
category: life_event
era: before_hijra
site: dhu-tuwa
location_certainty: unknown
place_name_en: The valley of Baldah, west of Makkah
place_name_ar: وادي بلدح غربي مكة
title_en: Meeting Zayd ibn Amr
title_ar: لقاؤه زيد بن عمرو بن نفيل
hijri_text_en: Before 13 BH
hijri_text_ar: قبل البعثة (13 قبل الهجرة)
greg_text_en: Before 610 CE
greg_text_ar: قبل 610 م
aliases: [Zaid ibn Amr ibn Nufayl, Hanif, Baldah, الحنفاء, الحنيفية, بلدح]
body_en: |
  Not everyone in Makkah accepted its idols. Zayd ibn Amr ibn Nufayl had given them up and gone to Syria in search of a religion. He questioned a Jewish scholar and a Christian one, and each in the end pointed him to the way of Ibrahim, who worshipped God alone. Zayd went out, raised his hands and called God to witness that this was his faith.

  Abdullah ibn Umar relates that Muhammad ﷺ met him in the lower part of Baldah, a valley on the road to Jeddah, before any revelation had come. A meal was set out, and Zayd would not eat. He ate nothing slaughtered at the sacrificial stones, he explained, and only meat over which God’s name had been spoken. He used to reproach Quraysh for it: God created the sheep, sent down water for it from the sky and made the earth grow its food, and then they killed it in another’s name.

  Asma’, the daughter of Abu Bakr, remembered him leaning against the Kaaba and telling Quraysh that he alone among them followed the religion of Ibrahim. When a man meant to kill his infant daughter, Zayd would take her and bear the cost of raising her, then offer her back when she had grown. In Ibn Ishaq’s account he would say that if he knew how God best liked to be worshipped he would worship Him so, and would bow down on the palm of his hand. He was killed on his way home from Syria, without seeing the coming of Islam.
body_ar: |
  لم يكن أهل مكة كلهم راضين بأصنامها. فقد اعتزلها زيد بن عمرو بن نفيل، وخرج إلى الشام يبحث عن الدين، فسأل عالمًا من اليهود وآخر من النصارى، فدلّه كلاهما آخر الأمر على دين إبراهيم عليه السلام الذي لم يعبد إلا الله. فخرج زيد ورفع يديه يُشهد الله أنه على ذلك الدين.

  ويروي عبد الله بن عمر رضي الله عنهما أن محمدًا ﷺ لقيه بأسفل بلدح، وهو وادٍ على طريق جدة، قبل أن ينزل عليه الوحي. فقُدّمت سفرة، فأبى زيد أن يأكل منها، وقال إنه لا يأكل مما يُذبح على الأنصاب، ولا يأكل إلا ما ذُكر اسم الله عليه. وكان يعيب على قريش ذبائحهم، ويقول إن الشاة خلقها الله، وأنزل لها الماء من السماء، وأنبت لها من الأرض، ثم هم يذبحونها على غير اسمه.

  وذكرت أسماء بنت أبي بكر رضي الله عنهما أنها رأته مسندًا ظهره إلى الكعبة يقول لقريش إنه ليس فيهم على دين إبراهيم غيره. وكان إذا أراد رجل قتل ابنته أخذها وتكفّل بنفقتها، فإذا كبرت عرض على أبيها أن يردّها إليه. وعند ابن إسحاق أنه كان يقول إنه لو علم أحبّ وجوه العبادة إلى الله لعبده به، ثم يسجد على راحته. وقُتل وهو عائد من الشام، ولم يدرك الإسلام.
caveat_en: >-
  Al-Bukhari says only that the meeting came before the revelation, so its place in this list is an estimate. The map marks Dhu Tuwa, which al-Azraqi names beside Baldah; the spot itself is unknown.
caveat_ar: >-
  لم يذكر البخاري إلا أن اللقاء كان قبل الوحي، فموضعه في هذا الترتيب تقديري. والخريطة تشير إلى ذي طوى، وقد ذكره الأزرقي بجوار بلدح، أما مكان اللقاء نفسه فغير معروف.
sources:
  - collection: bukhari
    reference: '3826'
    search_phrase: بن نفيل بأسفل بلدح
  - collection: bukhari
    reference: '3827'
    search_phrase: أشهد أني على دين إبراهيم
  - collection: bukhari
    reference: '3828'
    search_phrase: وكان يحيي الموءودة
  - collection: bukhari
    reference: '5499'
    search_phrase: سفرة فيها لحم فأبى أن يأكل
  - collection: ibn_hisham
    reference: '1/224'
    search_phrase: فاعتزل الأوثان والميتة والدم
  - collection: ibn_hisham
    reference: '1/225'
    search_phrase: ثم يسجد على راحته
  - collection: ibn_hisham
    reference: '1/232'
    search_phrase: بلاد لخم عدوا عليه فقتلوه
  - collection: azraqi
    reference: '2/298'
    search_phrase: الوادي الذي تطأه في طريق جده
