sort_order: 440
category: life_event
era: early_call
site: shuayba
title_en: The first migration to Abyssinia
title_ar: الهجرة الأولى إلى الحبشة
hijri_text_en: Rajab, c. 8 BH
hijri_text_ar: رجب، نحو 8 قبل الهجرة
greg_text_en: c. 615 CE
greg_text_ar: نحو 615 م
aliases: [Ethiopia, Habasha, Uthman, Ruqayya, Ruqayyah, هجرة الحبشة, رقية]
body_en: |
  As the number of believers grew, many in Quraysh turned on the converts of their own clans, imprisoning and tormenting them. The Prophet ﷺ was himself shielded by Abu Talib, but he could not extend that shelter to his followers. Ibn Ishaq relates that he advised them to go to Abyssinia, across the Red Sea. There was a king there, he said, under whom nobody was wronged, and they could stay until God gave them relief.

  A small party slipped out of Makkah in Rajab of the fifth year of his mission: eleven men and four women, by Ibn Sa‘d’s count. Uthman ibn Affan went with his wife Ruqayya, the Prophet’s ﷺ daughter, and Abu Salama with Umm Salama. Abu Hudhayfa, whose father Utba was one of the chiefs of Quraysh, took his wife Sahla, and Amir ibn Rabi‘a took his wife Layla. Al-Zubayr, Mus‘ab ibn Umayr, Abd al-Rahman ibn Awf and Uthman ibn Maz‘un were among the rest.

  Some riding and some on foot, they reached the harbour of al-Shu‘ayba, on the coast south of present-day Jeddah. Two merchant ships happened to be there at that very hour, and carried them over for half a dinar. Quraysh followed their tracks as far as the shore and found them gone.

  It was the first emigration in Islam. Those who made it recalled that in Abyssinia they were safe in their religion, and worshipped God without being harmed or hearing a hateful word.
body_ar: |
  لما كثر المؤمنون ثار كثير من قريش على من أسلم من عشائرهم، فحبسوهم وعذبوهم. وكان النبي ﷺ في حماية أبي طالب، لكنه لا يقدر أن يمنع أصحابه. فيروي ابن إسحاق أنه أشار عليهم بالحبشة، وراء البحر الأحمر، وقال: «فإن بها ملكًا لا يُظلم عنده أحد»، يقيمون عنده حتى يجعل الله لهم فرجًا.

  فتسلل من مكة نفر قليل في رجب من السنة الخامسة للبعثة، عدّتهم عند ابن سعد أحد عشر رجلًا وأربع نسوة. خرج عثمان بن عفان بزوجته رقية بنت رسول الله ﷺ، وأبو سلمة بأم سلمة، وأبو حذيفة، وأبوه عتبة من سادة قريش، بزوجته سهلة، وعامر بن ربيعة بزوجته ليلى. وكان فيهم الزبير، ومصعب بن عمير، وعبد الرحمن بن عوف، وعثمان بن مظعون، رضي الله عنهم جميعًا.

  وبلغوا، بين راكب وماشٍ، مرفأ الشعيبة على الساحل جنوب جدة اليوم، فوافقوا ساعة وصولهم سفينتين للتجار حملتاهم بنصف دينار. وخرجت قريش في آثارهم حتى بلغت البحر، فلم تدرك منهم أحدًا.

  وكانت تلك أول هجرة في الإسلام. وقد ذكر أصحابها أنهم أمنوا في الحبشة على دينهم، وعبدوا الله لا يؤذَون ولا يسمعون ما يكرهون.
caveat_en: >-
  The port and the month come from Ibn Sa‘d, through his teacher al-Waqidi, whose reports hadith scholars treat with caution. The lists of the men vary between ten and twelve names.
caveat_ar: >-
  المرفأ والشهر من رواية ابن سعد عن شيخه الواقدي، وأهل الحديث يتحفظون في رواياته. وتتراوح قوائم الرجال بين عشرة واثني عشر.
sources:
  - collection: ibn_hisham
    reference: '1/293'
    search_phrase: عتبة بن ربيعة وكان سيدا
  - collection: ibn_hisham
    reference: '1/321'
    search_phrase: ملكا لا يظلم عنده أحد
  - collection: ibn_hisham
    reference: '1/322'
    search_phrase: أول هجرة كانت في الإسلام
  - collection: ibn_hisham
    reference: '1/323'
    search_phrase: فكان هؤلاء العشرة أول من خرج
  - collection: ibn_sad
    reference: '1/159'
    search_phrase: حتى انتهوا إلى الشعيبة
  - collection: ibn_sad
    reference: '1/160'
    search_phrase: تسمية القوم الرجال والنساء
