sort_order: 1230
category: conquest
era: conquest
site: kaaba
title_en: The amnesty for Quraysh
title_ar: العفو عن قريش
hijri_text_en: Ramadan 8 AH
hijri_text_ar: رمضان 8 هـ
greg_text_en: January 630 CE
greg_text_ar: يناير 630 م
aliases: [Go you are free, Pardon, Tulaqa, Ikrima, Safwan ibn Umayya, اذهبوا فأنتم الطلقاء, العفو العام]
body_en: |
  The people who had persecuted the Muslims and fought them at Badr, Uhud and the Trench were now in their power. The Prophet ﷺ had declared safe anyone who laid down his weapons or shut his door, and Ibn Sa‘d records that no spoils were taken from the town.

  Ibn Ishaq, citing a scholar whom he does not name, describes a speech at the door of the Kaaba. In it the Prophet ﷺ cancelled old claims of blood and privilege, except the keeping of the House and the watering of pilgrims, and said that God had taken away the pride of Quraysh in their ancestors: all people are from Adam, and Adam from dust. He asked what they thought he would do with them. “Good,” they said, “a noble brother and a noble brother’s son.” The reply in this report is, “Go, for you are free.”

  A few people were excepted by name, some for murder and renouncing Islam, others for abuse of the Prophet ﷺ. Ibn Sa‘d lists six men and four women, and names three of the men as put to death; Ibn Ishaq adds one of the women. Others on the list were pardoned when someone spoke for them. Ikrima, the son of Abu Jahl, fled to Yemen; his wife Umm Hakim obtained his safety and fetched him back, and he accepted Islam.

  Safwan ibn Umayya, who had run for the coast, was overtaken as he was about to sail by a friend carrying the turban of the Prophet ﷺ as a token of safety. He returned and asked for two months to make up his mind about Islam. He was given four.
body_ar: |
  صار الذين آذوا المسلمين وقاتلوهم في بدر وأحد والخندق في قبضتهم. وكان النبي ﷺ قد أمّن من ألقى سلاحه ومن أغلق بابه، ويذكر ابن سعد أنه لم تؤخذ من البلد غنائم.

  ويروي ابن إسحاق، عن عالم لم يسمّه، خطبة على باب الكعبة أبطل فيها النبي ﷺ دعاوى الدماء والمفاخر القديمة إلا سدانة البيت وسقاية الحاج، وأخبر قريشًا أن الله أذهب عنهم التعاظم بالآباء، فالناس من آدم وآدم من تراب. ثم سألهم ما يظنون أنه فاعل بهم، فقالوا: «خيرًا، أخ كريم وابن أخ كريم». وجوابه في هذه الرواية: «اذهبوا فأنتم الطلقاء».

  واستُثني نفر بأسمائهم، بعضهم لقتل وردّة، وبعضهم لإيذائهم النبي ﷺ. يعدّهم ابن سعد ستة رجال وأربع نسوة، ويسمّي ثلاثة رجال قُتلوا منهم، ويزيد ابن إسحاق امرأة. وعُفي عن آخرين منهم حين طُلب لهم الأمان. فقد هرب عكرمة بن أبي جهل إلى اليمن، فأخذت له زوجته أم حكيم الأمان ولحقت به حتى ردّته، فأسلم، رضي الله عنهما.

  أما صفوان بن أمية ففرّ إلى الساحل، فأدركه صاحب له وهو يهمّ بركوب البحر، ومعه عمامة النبي ﷺ علامةً على الأمان. فرجع وسأل أن يُمهَل شهرين ينظر في أمر الإسلام، فأُمهل أربعة أشهر.
caveat_en: >-
  The amnesty is soundly reported. The famous words “Go, for you are free” are not: their chain of narrators is incomplete. Lists of those excepted differ; a report in Abu Dawud has four men and two women. The words about ancestors and the recital of the verse are also in al-Tirmidhi, graded good.
caveat_ar: >-
  الأمان لأهل مكة ثابت، أما العبارة المشهورة «اذهبوا فأنتم الطلقاء» فإسنادها منقطع لا يثبت. وتختلف الروايات في عدد من استُثني، ففي سنن أبي داود أنهم أربعة رجال وامرأتان. أما ذمّ التعاظم بالآباء وتلاوة الآية فقد رواهما الترمذي أيضًا في حديث حُكم بحسنه.
sources:
  - collection: muslim
    reference: '1780'
    search_phrase: ومن ألقى السلاح فهو آمن
  - collection: abudawud
    reference: '2683'
    search_phrase: إلا أربعة نفر وامرأتين
    grade: sahih
  - collection: ibn_hisham
    reference: '2/409'
    search_phrase: قد عهد في نفر سماهم
  - collection: ibn_hisham
    reference: '2/410'
    search_phrase: فأما عكرمة فهرب إلى اليمن
  - collection: ibn_hisham
    reference: '2/411'
    search_phrase: وأما سارة فاستؤمن لها
  - collection: ibn_hisham
    reference: '2/412'
    search_phrase: اذهبوا فأنتم الطلقاء
  - collection: ibn_hisham
    reference: '2/417'
    search_phrase: عمامته التي دخل فيها مكة
  - collection: ibn_hisham
    reference: '2/418'
    search_phrase: أنت بالخيار فيه أربعة أشهر
  - collection: ibn_sad
    reference: '2/103'
    search_phrase: ستة نفر وأربع نسوة
  - collection: ibn_sad
    reference: '2/104'
    search_phrase: ولا يحل لنا من غنائمها شيء
  - collection: ibn_sad
    reference: '2/108'
    search_phrase: هل غنموا يوم الفتح شيئا
  - collection: tirmidhi
    reference: '3270'
    search_phrase: خطب الناس يوم فتح مكة
    grade: hasan
verses:
  - surah: 49
    ayah: 13
    relation: recited
    meaning_en: People, We made you all from one man and one woman, and formed you into peoples and tribes so that you would come to know each other. Those of you who stand highest with God are those who are most mindful of Him. God knows everything and nothing escapes Him.
