sort_order: 290
category: life_event
era: early_call
site: makkah
location_certainty: unknown
place_name_en: The ravines around Makkah
place_name_ar: في شعاب مكة
title_en: Praying in secret in the ravines
title_ar: الصلاة خفية في الشعاب
hijri_text_en: c. 12 BH
hijri_text_ar: نحو 12 قبل الهجرة
greg_text_en: c. 611 CE
greg_text_ar: نحو 611 م
aliases: [first prayer, salah, salat, wudu, ablution, الوضوء, أول صلاة]
body_en: |
  The Muslims prayed long before the five daily prayers were fixed. Ibn Ishaq relates that Jibril came to the Prophet ﷺ in the upper part of Makkah and struck the side of the valley with his heel, and a spring broke out. The angel washed while he watched, to show him how to purify himself, and then led him in prayer. The Prophet ﷺ went home and taught Khadija in the same way.

  When the time for prayer came he would go out to the ravines with Ali, who was keeping it from his father and his uncles, and they would return at evening. One day Abu Talib came upon them and asked what religion this was. The Prophet ﷺ told him that it was the religion of God, of His angels and messengers, and of their father Ibrahim, and that no one had a better right to be invited to it. Abu Talib said that he could not leave the way of his forefathers, but swore that no harm would reach his nephew while he lived. To Ali he is said to have added, “He has called you to nothing but good, so stay with him.”

  The Companions hid their prayers in the ravines too. Once a party of idolaters discovered a group of them, and went from jeering to blows. Sa‘d ibn Abi Waqqas struck one of the attackers with a camel’s jawbone and cut his head. It was, says Ibn Ishaq, the first blood shed in Islam.
body_ar: |
  عرف المسلمون الصلاة قبل أن تُفرض الصلوات الخمس بزمن. ويروي ابن إسحاق أن جبريل عليه السلام أتى النبي ﷺ بأعلى مكة، فضرب بعقبه ناحية الوادي فانفجرت عين، فتوضأ والنبي ﷺ ينظر ليريه كيف يتطهر، ثم صلى به. فرجع النبي ﷺ إلى خديجة رضي الله عنها فعلّمها كما عُلّم.

  وكان إذا حضرت الصلاة خرج إلى الشعاب ومعه علي رضي الله عنه، مستخفيًا من أبيه وأعمامه، فإذا أمسيا رجعا. وعثر عليهما أبو طالب يومًا فسأل عن هذا الدين، فأخبره النبي ﷺ أنه دين الله وملائكته ورسله، ودين أبيهم إبراهيم عليه السلام، وأن عمه أحق من يُدعى إليه. فقال أبو طالب إنه لا يستطيع أن يفارق دين آبائه، لكنه أقسم ألا يصل إلى ابن أخيه مكروه ما دام حيًّا. ويُذكر أنه قال لعلي: «أما إنه لم يدعُك إلا إلى خير، فالزمه».

  وكان الصحابة كذلك يستخفون بصلاتهم في الشعاب. فاطّلع نفر من المشركين مرة على جماعة منهم، فعابوا عليهم صنيعهم حتى قاتلوهم، فضرب سعد بن أبي وقاص رضي الله عنه رجلًا منهم بعظم فكّ بعير فشجّه. قال ابن إسحاق: فكان أول دم أُريق في الإسلام.
caveat_en: >-
  Ibn Ishaq gives these reports without full chains of narrators and without dates. Scholars differ on what prayers were required before the Night Journey.
caveat_ar: >-
  ساق ابن إسحاق هذه الأخبار بلا أسانيد متصلة ولا تواريخ. واختلف العلماء فيما كان مفروضًا من الصلاة قبل الإسراء.
sources:
  - collection: ibn_hisham
    reference: '1/244'
    search_phrase: فهمز له بعقبه في ناحية الوادي
  - collection: ibn_hisham
    reference: '1/246'
    search_phrase: خرج إلى شعاب مكة
  - collection: ibn_hisham
    reference: '1/247'
    search_phrase: لم يدعك إلا إلى خير فالزمه
  - collection: ibn_hisham
    reference: '1/263'
    search_phrase: أول دم هريق في الإسلام
