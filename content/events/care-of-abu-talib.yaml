sort_order: 90
category: life_event
era: before_hijra
site: makkah
location_certainty: unknown
title_en: Abu Talib becomes his guardian
title_ar: في كفالة عمه أبي طالب
hijri_text_en: c. 45 BH
hijri_text_ar: نحو 45 قبل الهجرة
greg_text_en: c. 578 CE
greg_text_ar: نحو 578 م
aliases: [Abu Taleb, uncle, death of Abd al-Muttalib, أبو طالب, وفاة عبد المطلب]
body_en: |
  Abd al-Muttalib died when Muhammad ﷺ was eight. Knowing that the end was near, he called his six daughters and asked to hear the laments that they would make for him. He was buried at al-Hajun, and Umm Ayman remembered seeing the boy weeping behind the bier.

  He had entrusted the child to Abu Talib, who was Abdullah’s full brother: both were sons of Fatima bint Amr of the clan of Makhzum. Abu Talib had no wealth, but Ibn Sa‘d relates that he loved his nephew more than his own children. The boy slept at his side and went out when he went out. The family noticed that a meal which left them hungry when they ate by themselves was more than enough when he shared it, so Abu Talib would make them wait until he came. “You are blessed,” he told him.

  He was watchful too. Ibn Ishaq tells of a reader of omens to whom the men of Quraysh brought their sons. The man glanced at the boy, was distracted, and then demanded to see him again with such eagerness that Abu Talib hid him and slipped away. The protection that began in these years lasted more than four decades, until Abu Talib’s own death.
body_ar: |
  توفي عبد المطلب ومحمد ﷺ ابن ثماني سنين. ولما أحسّ بدنوّ أجله جمع بناته الست، وطلب أن يسمع ما سيرثينه به. ودُفن بالحجون، وذكرت أم أيمن رضي الله عنها أنها رأت الصبي يومئذ يبكي خلف نعشه.

  وكان قد أوصى به أبا طالب، لأنه شقيق عبد الله، فأمهما فاطمة بنت عمرو المخزومية. ولم يكن لأبي طالب مال، لكن ابن سعد يروي أنه أحب ابن أخيه حبًّا لم يحبه أولاده، فكان ينام إلى جنبه، ويخرج معه إذا خرج. ولاحظ أهل البيت أن الطعام الذي لا يشبعهم وحدهم يفضل عنهم إذا أكل معهم، فكان أبو طالب يأمرهم بالانتظار حتى يحضر، ويقول له: «إنك لمبارك».

  وكان شديد الحذر عليه. فيحكي ابن إسحاق أن رجلًا من أهل العيافة كان رجال قريش يأتونه بغلمانهم، فنظر إلى الصبي ثم شُغل عنه، ثم عاد يطلبه بإلحاح، فلما رأى أبو طالب حرصه غيّبه عنه وانصرف. وقد دامت الحماية التي بدأت في تلك السنين أكثر من أربعة عقود، إلى أن مات أبو طالب.
caveat_en: >-
  The guardianship is not in doubt, but these details come from the early biographers without a sound chain of narrators.
caveat_ar: >-
  كفالة أبي طالب له لا خلاف فيها، أما هذه التفاصيل فمن رواية أهل السيرة بلا إسناد صحيح.
sources:
  - collection: ibn_hisham
    reference: '1/169'
    search_phrase: وكن ست نسوة
  - collection: ibn_hisham
    reference: '1/179'
    search_phrase: أخوان لأب وأم
  - collection: ibn_hisham
    reference: '1/180'
    search_phrase: حرصه عليه غيبه عنه
  - collection: ibn_sad
    reference: '1/95'
    search_phrase: يبكي خلف سرير عبد المطلب
  - collection: ibn_sad
    reference: '1/96'
    search_phrase: وكان أبو طالب لا مال له
  - collection: ibn_sad
    reference: '1/97'
    search_phrase: ويعضده وينصره إلى أن مات
