sort_order: 1010
category: battle
era: conquest
site: madinah
title_en: The siege of Banu Qurayza
title_ar: غزوة بني قريظة
hijri_text_en: Late 5 AH
hijri_text_ar: أواخر 5 هـ
greg_text_en: c. April 627 CE
greg_text_ar: نحو أبريل 627 م
aliases: [Qurayzah, Quraiza, Sad ibn Muadh, سعد بن معاذ, حصار بني قريظة]
body_en: |
  Banu Qurayza, a Jewish tribe of Madinah, had a pact with the Prophet ﷺ. Ibn Ishaq relates that during the siege of the Trench their chief, Ka‘b ibn Asad, at first refused to break it, but was talked round by Huyayy ibn Akhtab of Banu al-Nadir. Envoys sent to check were told that no treaty existed.

  Aisha said that the Prophet ﷺ had just returned from the trench and laid down his arms when Jibril directed him to Banu Qurayza. He ordered that nobody should pray the afternoon prayer until they arrived there. Some took him literally, others prayed on the road, and he blamed neither group.

  After twenty-five nights under siege the tribe surrendered. Their old allies, al-Aws, pleaded for them, and the decision was given to that tribe’s chief, Sa‘d ibn Mu‘adh, who lay wounded by an arrow from the Trench. He was brought on a donkey, his people urging him to be lenient. He ruled that the fighting men should be killed, the women and children taken captive and the property divided. The Prophet ﷺ said that he had judged by God’s judgement.

  The men were executed in the marketplace of Madinah, Ka‘b and Huyayy among them. Boys who had not reached puberty were spared, and Ibn Umar reports that some of the tribe came over to the Prophet ﷺ, were granted safety and accepted Islam. Soon afterwards Sa‘d’s wound reopened, and he died of it.
body_ar: |
  كان بين النبي ﷺ وبني قريظة، وهم من يهود المدينة، عهد. ويروي ابن إسحاق أن سيدهم كعب بن أسد أبى أول الأمر أن ينقضه أيام حصار الخندق، فما زال به حيي بن أخطب النضري حتى نقضه. ولما جاءهم من يستوثق من الخبر قالوا إنه لا عهد بينهم وبين المسلمين.

  وتذكر عائشة رضي الله عنها أن النبي ﷺ ما إن رجع من الخندق ووضع السلاح حتى أتاه جبريل عليه السلام يوجّهه إلى بني قريظة. فأمر ألا يصلي أحد العصر إلا عندهم، فأخذ بعض الناس بظاهر الأمر، وصلى آخرون في الطريق، فلم يعنّف أحدًا من الفريقين.

  وبعد حصار دام خمسًا وعشرين ليلة استسلموا. فشفع فيهم حلفاؤهم الأوس، فجُعل الحكم إلى سيد الأوس سعد بن معاذ رضي الله عنه، وكان جريحًا من سهم أصابه يوم الخندق. فجيء به على حمار وقومه يسألونه أن يحسن إليهم، فحكم بأن يُقتل المقاتلة، وتُسبى النساء والذرية، وتُقسم الأموال. فقال النبي ﷺ إنه قضى بحكم الله.

  وقُتل الرجال في سوق المدينة، وفيهم كعب وحيي، وتُرك من لم يبلغ من الغلمان. ويروي ابن عمر رضي الله عنهما أن بعضهم لحقوا بالنبي ﷺ فأمّنهم وأسلموا. ولم يلبث جرح سعد أن انفجر فمات منه.
caveat_en: >-
  Al-Bukhari and Muslim give no number for those killed. A report in al-Tirmidhi says 400; Ibn Ishaq says 600 or 700, and mentions estimates of up to 900. Some modern historians question these figures. All the surviving accounts come from Muslim sources.
caveat_ar: >-
  لا يذكر البخاري ولا مسلم عدد القتلى. وفي رواية عند الترمذي أنهم أربعمئة، وعند ابن إسحاق ستمئة أو سبعمئة، ونقل من يبلغ بهم تسعمئة. ويشكّك بعض المؤرخين المعاصرين في هذه الأعداد. وكل ما وصلنا من أخبار الحادثة مصادره إسلامية.
sources:
  - collection: bukhari
    reference: '4117'
    search_phrase: واشار الي بني قريظه
  - collection: bukhari
    reference: '4119'
    search_phrase: فلم يعنف واحدا منهم
  - collection: bukhari
    reference: '4121'
    search_phrase: قضيت بحكم الله
  - collection: bukhari
    reference: '4122'
    search_phrase: ان تقتل المقاتله
  - collection: muslim
    reference: '1766'
    search_phrase: فامنهم واسلموا واجلي
  - collection: tirmidhi
    reference: '1582'
    search_phrase: وكانوا اربعمائه فلما فرغ
    grade: sahih
  - collection: ibn_hisham
    reference: '2/220'
    search_phrase: فلست بناقض ما بيني وبينه
  - collection: ibn_hisham
    reference: '2/221'
    search_phrase: فنقض كعب بن أسد عهده
  - collection: ibn_hisham
    reference: '2/222'
    search_phrase: لا عهد بيننا وبين محمد
  - collection: ibn_hisham
    reference: '2/235'
    search_phrase: خمسا وعشرين ليلة
  - collection: ibn_hisham
    reference: '2/239'
    search_phrase: أن يحكم فيهم رجل منكم
  - collection: ibn_hisham
    reference: '2/241'
    search_phrase: وهم ست مائة أو سبع مائة
  - collection: ibn_hisham
    reference: '2/244'
    search_phrase: فوجدوني لم أنبت
verses:
  - surah: 33
    ayah: 26
    relation: related
    meaning_en: He brought down from their strongholds those People of the Scripture who had backed them, and cast terror into their hearts. Some you killed, and some you took captive.
  - surah: 33
    ayah: 27
    relation: related
    meaning_en: He made you heirs to their land, their homes and their wealth, and to a land that you had not trodden. God has power over all things.
