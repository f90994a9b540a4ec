sort_order: 430
category: revelation
era: early_call
site: makkah
location_certainty: unknown
title_en: The blind man and Surah Abasa
title_ar: ابن أم مكتوم وسورة عبس
hijri_text_en: c. 8 BH
hijri_text_ar: نحو 8 قبل الهجرة
greg_text_en: c. 615 CE
greg_text_ar: نحو 615 م
aliases: [Ibn Umm Maktum, Ibn Umm Maktoom, He frowned, عبس وتولى, الأعمى]
body_en: |
  The Prophet ﷺ was deep in conversation with one of the great men of Quraysh, whom Ibn Ishaq names as al-Walid ibn al-Mughira, and had begun to hope that he might believe. Just then a blind man, Ibn Umm Maktum, came up and said, “Messenger of God, guide me.” He asked to be taught some of the Quran, and kept on asking.

  Aisha related that the Prophet ﷺ turned away from him and gave his attention to the chief, asking whether he saw any harm in what he was saying. In Ibn Ishaq’s account the interruptions wearied him, and in the end he frowned and left the blind man where he stood.

  The opening of Surah Abasa, “He frowned”, came down about that moment. It reproaches him for attending to a man who felt no need of the message while neglecting one who had come eagerly and in fear of God. Ibn Ishaq explains the point: the message was not meant for some people rather than others, and was not to be kept from anyone who sought it.

  Ibn Umm Maktum later called the dawn prayer in Madinah, and the Prophet ﷺ twice left him in charge of the city.
body_ar: |
  كان النبي ﷺ يكلّم رجلًا من عظماء قريش، يسميه ابن إسحاق الوليد بن المغيرة، وقد طمع في إسلامه. فجاءه في تلك الساعة ابن أم مكتوم رضي الله عنه، وكان أعمى، فجعل يقول: «يا رسول الله، أرشدني»، ويسأله أن يقرئه القرآن، ويكثر عليه.

  وتروي عائشة رضي الله عنها أن النبي ﷺ جعل يعرض عنه ويقبل على الآخر يسأله: «أترى بما أقول بأسًا؟». وفي رواية ابن إسحاق أن إلحاحه شقّ عليه، فانصرف عنه عابسًا وتركه.

  فنزل في ذلك مطلع سورة عبس، يعاتبه على إقباله على من استغنى، وانشغاله عمن جاءه يسعى وهو يخشى الله. ويبيّن ابن إسحاق المعنى بأن الرسالة لم يُخصّ بها أحد دون أحد، فلا تُمنع ممن طلبها.

  وقد صار ابن أم مكتوم بعد ذلك يؤذّن للفجر في المدينة، واستخلفه النبي ﷺ عليها مرتين.
caveat_en: >-
  Neither the date nor the place is recorded, and reports differ on which chief was being addressed.
caveat_ar: >-
  لم يُذكر تاريخ الحادثة ولا موضعها، وتختلف الروايات في الرجل الذي كان يكلمه.
sources:
  - collection: tirmidhi
    reference: '3331'
    search_phrase: يا رسول الله أرشدني
    grade: sahih
  - collection: ibn_hisham
    reference: '1/363'
    search_phrase: وقد طمع في إسلامه
  - collection: ibn_hisham
    reference: '1/364'
    search_phrase: وجعل يستقرئه القرآن
  - collection: bukhari
    reference: '617'
    search_phrase: حتى ينادي ابن أم مكتوم
  - collection: abudawud
    reference: '2931'
    search_phrase: على المدينة مرتين
    grade: sahih
verses:
  - surah: 80
    ayah: 1
    relation: revealed
    meaning_en: He gave a frown and turned aside
  - surah: 80
    ayah: 2
    relation: revealed
    meaning_en: when the blind man approached him.
  - surah: 80
    ayah: 3
    relation: revealed
    meaning_en: How could you know? He might grow in purity,
  - surah: 80
    ayah: 4
    relation: revealed
    meaning_en: or be reminded, and be the better for it.
