sort_order: 1420
category: life_event
era: conquest
site: namira-mosque
title_en: The sermon at Arafat
title_ar: خطبة عرفة
hijri_text_en: 9 Dhu al-Hijja 10 AH
hijri_text_ar: 9 ذي الحجة 10 هـ
greg_text_en: March 632 CE
greg_text_ar: مارس 632 م
aliases: [Farewell Sermon, Last Sermon, Khutbat al-Wada, Farewell Pilgrimage, خطبة الوداع, حجة الوداع, بطن عرنة]
body_en: |
  The Prophet ﷺ spent the night before the ninth at Mina, and set out after sunrise, having ordered a tent of hair to be pitched at Namira. Quraysh had no doubt that he would halt at Muzdalifa, as they had always done, leaving the journey to Arafat to other pilgrims. He rode on past it. He rested in the tent until the sun had passed its height, then had al-Qaswa’ saddled, rode down into the bed of the valley and spoke.

  In Ibn Ishaq’s version he began, “People, listen to my words, for I do not know whether I shall ever meet you in this place after this year.” Ibn Ishaq also relates that Rabi‘a ibn Umayya stood by at Arafat, shouting his words out to the crowd.

  Jabir gives the substance. “Your blood and your property are sacred to you,” he said, “as sacred as this day of yours, in this month of yours, in this town of yours.” Everything belonging to the age of ignorance was under his feet. Its blood feuds were cancelled, and he began with his own family’s claim, for a small son of his cousin Rabi‘a ibn al-Harith, killed by Hudhayl while out at nurse. Its usury was cancelled, and again he began at home, with all the interest owed to his uncle al-Abbas.

  He told the men to fear God in their treatment of women, whom they had taken under God’s protection and married by God’s word. Husbands had the right that their wives admit no one they disliked to their beds, and he allowed a striking that was not severe if they did so. Wives had the right to be decently fed and clothed. Ibn Ishaq’s version adds that anything held in trust must be returned, and that Muslims are brothers, so that none may take what is another’s unless it is willingly given.

  “I have left among you something that will keep you from going astray if you hold fast to it,” he said, “the Book of God.” Then he told them that they would be asked about him, and asked what they would say. They answered, “We bear witness that you have delivered the message, done your duty and given sincere counsel.” He lifted his forefinger to the sky and brought it down towards the people, saying three times, “O God, bear witness.”

  The call to prayer was given, and he led the noon and afternoon prayers one after the other, with nothing between them. Namira Mosque stands on the traditional site, at the western edge of Arafat. Every year, on the same day, a sermon is preached there and the two prayers are joined.
body_ar: |
  بات النبي ﷺ ليلة التاسع بمنى، وسار بعد طلوع الشمس، وقد أمر أن تُضرب له قبة من شعر بنمرة. ولم تشكّ قريش في أنه سيقف بمزدلفة كما كانت تصنع، إذ كانت تترك عرفات لسائر الحجاج، لكنه جاوزها. ونزل في القبة حتى زالت الشمس، ثم أمر بالقصواء فرُحلت له، فأتى بطن الوادي وخطب الناس.

  وفي رواية ابن إسحاق أنه بدأ بقوله: «أيها الناس، اسمعوا قولي، فإني لا أدري لعلي لا ألقاكم بعد عامي هذا بهذا الموقف أبدًا». ويروي ابن إسحاق أيضًا أن ربيعة بن أمية كان يصرخ في الناس بكلامه في عرفة.

  وينقل جابر رضي الله عنه مضمون الخطبة. قال ﷺ: «إن دماءكم وأموالكم حرام عليكم كحرمة يومكم هذا، في شهركم هذا، في بلدكم هذا». وأعلن أن كل شيء من أمر الجاهلية موضوع تحت قدميه. فأبطل دماءها، وبدأ بدم من دماء أهله، هو دم طفل لابن عمه ربيعة بن الحارث كان مسترضعًا فقتلته هذيل. وأبطل رباها، وبدأ بأهله كذلك، فوضع ربا عمه العباس رضي الله عنه كله.

  وأمر الرجال أن يتقوا الله في النساء، فقد أخذوهن بأمان الله وتزوجوهن بكلمة الله. وجعل لهم عليهن ألا يوطئن فرشهم أحدًا يكرهونه، وأذن إن فعلن في ضرب غير مبرّح، وجعل لهن عليهم رزقهن وكسوتهن بالمعروف. وتزيد رواية ابن إسحاق الأمر بأداء الأمانات، وأن المسلمين إخوة، فلا يحل لأحد من مال أخيه إلا ما أعطاه عن طيب نفس.

  وقال: «وقد تركت فيكم ما لن تضلوا بعده إن اعتصمتم به: كتاب الله». ثم أخبرهم أنهم سيُسألون عنه، وسألهم ما هم قائلون، فقالوا: «نشهد أنك قد بلّغت وأدّيت ونصحت». فجعل يرفع سبابته إلى السماء ويشير بها إلى الناس ويقول: «اللهم اشهد»، ثلاث مرات.

  ثم أُذّن للصلاة، فصلى الظهر ثم العصر ولم يصلِّ بينهما شيئًا. ويقوم مسجد نمرة في الموضع المتعارف عليه، عند الطرف الغربي لعرفات، وفيه تُلقى الخطبة وتُجمع الصلاتان في اليوم نفسه من كل عام.
caveat_en: >-
  Popular texts of the “Farewell Sermon” merge several speeches; the saying that no Arab is superior to a non-Arab is reported elsewhere, from the days at Mina. After “the Book of God”, Ibn Ishaq’s version adds the practice of His Prophet, and al-Tirmidhi’s adds his family. Ibn Ishaq gives his text of the sermon without a chain of narrators, and does not say where in the pilgrimage it was spoken.
caveat_ar: >-
  تجمع النصوص الشائعة لخطبة الوداع بين خطب عدة، وعبارة «لا فضل لعربي على أعجمي» مروية في مصادر أخرى من خطبة أيام منى. وبعد «كتاب الله» تزيد رواية ابن إسحاق «وسنة نبيه»، وتزيد رواية الترمذي «وعترتي أهل بيتي». وقد ساق ابن إسحاق نص الخطبة بغير إسناد، ولم يحدد في أي مواضع الحج قيلت.
sources:
  - collection: muslim
    reference: '1218'
    search_phrase: نشهد أنك قد بلغت وأديت ونصحت
  - collection: bukhari
    reference: '1665'
    search_phrase: يفيض جماعة الناس من عرفات
  - collection: tirmidhi
    reference: '3786'
    search_phrase: كتاب الله وعترتي أهل بيتي
    grade: sahih
  - collection: ibn_hisham
    reference: '2/603'
    search_phrase: لعلي لا ألقاكم بعد عامي هذا
  - collection: ibn_hisham
    reference: '2/604'
    search_phrase: وأن المسلمين إخوة
  - collection: ibn_hisham
    reference: '2/605'
    search_phrase: ربيعة بن أمية بن خلف
