sort_order: 1300
category: battle
era: conquest
site: hunayn
title_en: The Battle of Hunayn
title_ar: غزوة حنين
hijri_text_en: Shawwal 8 AH
hijri_text_ar: شوال 8 هـ
greg_text_en: c. February 630 CE
greg_text_ar: نحو فبراير 630 م
aliases: [Hunain, Hawazin, Malik ibn Awf, هوازن, مالك بن عوف, حمي الوطيس]
body_en: |
  The fall of Makkah alarmed Hawazin and Thaqif, the great tribes to its east. They gathered under Malik ibn Awf, a thirty-year-old chief, who brought along the women, children and herds so that each man would have them at his back. Old Durayd ibn al-Simma asked him whether anything turns back a man who is running, but the families stayed. The Prophet ﷺ marched out with twelve thousand, two thousand of them Makkans, and a hundred coats of mail borrowed from Safwan ibn Umayya. Someone remarked that they would not be beaten that day for lack of numbers.

  Jabir described how they went down into the valley of Hunayn in the half-light of dawn. The enemy had got there first and hidden in its side ravines and narrows, and they charged as one man. Under a hail of arrows the army turned and fled, no one stopping for anyone else.

  The Prophet ﷺ urged his white mule towards the enemy, calling, “I am the Prophet, it is no lie; I am the son of Abd al-Muttalib.” A handful stayed with him, among them Abu Bakr, Umar and Ali, with al-Abbas holding the bridle. He told al-Abbas, who had a powerful voice, to call the men who had pledged under the tree at al-Hudaybiya. They came back, al-Abbas said, like cows to their calves. Those who could not turn their camels jumped down and made for the voice on foot.

  “Now the oven is hot,” said the Prophet ﷺ as he watched the fighting. He threw a few pebbles towards the enemy, and from that moment al-Abbas saw their attack lose its edge. By the time the last of those who had fled returned, the prisoners were already bound.
body_ar: |
  أفزع فتح مكة هوازن وثقيفًا، وهما من كبريات القبائل في شرقها، فاجتمعوا على مالك بن عوف وهو ابن ثلاثين سنة، فساق معهم النساء والأبناء والأموال ليقاتل كل رجل عمّن وراءه. وقال له الشيخ دريد بن الصمة: «وهل يردّ المنهزم شيء؟» لكن الأهل بقوا مع الجيش. وخرج النبي ﷺ في اثني عشر ألفًا، منهم ألفان من أهل مكة، واستعار من صفوان بن أمية مئة درع. وقال قائل: لن نُغلب اليوم من قلة.

  ووصف جابر رضي الله عنه انحدارهم في وادي حنين في غبش الصبح، وقد سبقهم العدو فكمن في شعابه ومضايقه، ثم شدّ عليهم شدة رجل واحد. ورشقتهم النبال، فانكشف الناس لا يلوي أحد على أحد.

  وجعل النبي ﷺ يدفع بغلته البيضاء نحو العدو ويقول: «أنا النبي لا كذب، أنا ابن عبد المطلب». وثبت معه نفر منهم أبو بكر وعمر وعلي، والعباس آخذ بلجام البغلة، رضي الله عنهم. فأمر العباسَ، وكان جهير الصوت، أن ينادي الذين بايعوا تحت الشجرة في الحديبية، فعطفوا، كما قال، عطفة البقر على أولادها. وكان الرجل يعجز عن ردّ بعيره فيقفز عنه ويقصد الصوت راجلًا.

  ونظر النبي ﷺ إلى القتال فقال: «هذا حين حمي الوطيس»، ثم رمى بحصيات في وجوه العدو، فما زال العباس يرى بأسهم يضعف. ولم يرجع آخر المنهزمين إلا والأسرى مكتّفون.
caveat_en: >-
  The valley is usually identified with al-Shara’i‘, east of Makkah, but the exact ground is disputed. The sources differ on who made the remark about numbers.
caveat_ar: >-
  يُحدَّد الوادي عادة بمنطقة الشرائع شرق مكة، وموضع القتال نفسه مختلف فيه. وتختلف المصادر في صاحب مقالة «لن نُغلب اليوم من قلة».
sources:
  - collection: bukhari
    reference: '4315'
    search_phrase: أنا النبي لا كذب
  - collection: muslim
    reference: '1775'
    search_phrase: عطفة البقر على أولادها
  - collection: ibn_hisham
    reference: '2/438'
    search_phrase: وهل يرد المنهزم شيء
  - collection: ibn_hisham
    reference: '2/440'
    search_phrase: فكانوا اثني عشر ألفا
  - collection: ibn_hisham
    reference: '2/442'
    search_phrase: فكمنوا لنا في شعابه
  - collection: ibn_hisham
    reference: '2/443'
    search_phrase: لا يلوي أحد على أحد
  - collection: ibn_hisham
    reference: '2/444'
    search_phrase: لن نغلب اليوم من قلة
  - collection: ibn_hisham
    reference: '2/445'
    search_phrase: حتى وجدوا الأسارى مكتفين
  - collection: ibn_sad
    reference: '2/114'
    search_phrase: وهو يومئذ ابن ثلاثين سنة
verses:
  - surah: 9
    ayah: 25
    relation: related
    meaning_en: God has brought you victory in many places, and He did so on the day of Hunayn. Your numbers had made you proud, yet they did nothing for you. The land, wide as it is, grew too narrow for you, and you turned your backs and ran.
  - surah: 9
    ayah: 26
    relation: related
    meaning_en: After that God let His calm settle on His Messenger and on the believers. He sent down troops that you did not see, and He punished the people who disbelieved. That is how disbelievers are repaid.
