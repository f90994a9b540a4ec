sort_order: 770
category: other
era: early_call
site: makkah
location_certainty: unknown
title_en: The Companions leave for Madinah
title_ar: هجرة الصحابة إلى المدينة
hijri_text_en: Year of the Hijra, 1 AH
hijri_text_ar: عام الهجرة، 1 هـ
greg_text_en: 622 CE
greg_text_ar: 622 م
aliases: [Muhajirun, Emigrants, Suhayb al-Rumi, Ayyash, Hijra of Umar, المهاجرون, صهيب, هجرة عمر]
body_en: |
  The Prophet ﷺ told the Muslims that he had been shown the place to which they would emigrate, a land of palm trees between two fields of lava. After the pledge the persecution grew worse, and he directed them to Yathrib, saying that God had given them brothers and a home where they would be safe. They left in small groups, hiding their preparations, and the Helpers took them into their houses.

  Whole families went. Utba ibn Rabi‘a, passing the house of Banu Jahsh, sighed to see its doors swinging with nobody inside. Suhayb was stopped, Ibn Hisham relates, and told that he had come to Makkah penniless and would not leave it rich. He asked whether they would let him go if he gave them everything, and they agreed. “Suhayb has made a profit,” said the Prophet ﷺ when he heard.

  Umar arranged to meet Ayyash ibn Abi Rabi‘a and Hisham ibn al-As outside the city at dawn; if one failed to appear, the others were to take it that he had been caught and go on. Hisham did not come. Ayyash reached Quba, but his half-brother Abu Jahl followed with a tale that their mother had vowed not to comb her hair or sit in the shade until she saw him. Against Umar’s advice he turned back, and was brought into Makkah in bonds.

  Both men gave way under pressure, and it was widely thought that no repentance could undo that. When verses were later revealed telling those who had wronged themselves not to despair of God’s mercy, Umar wrote them out in his own hand and sent them to Hisham. He read them over and over at Dhu Tuwa until he understood that they were meant for people like him.

  In the end, apart from the imprisoned, the sick and the weak, only the Prophet ﷺ, Abu Bakr and Ali remained. The Prophet ﷺ was waiting for permission to leave.
body_ar: |
  أخبر النبي ﷺ المسلمين أنه أُري دار هجرتهم، أرضًا ذات نخل بين حرّتين. ولما اشتد عليهم الأذى بعد البيعة وجّههم إلى يثرب، وقال: «إن الله عز وجل قد جعل لكم إخوانًا ودارًا تأمنون بها». فخرجوا جماعة بعد جماعة يخفون أمرهم، وآواهم الأنصار في دورهم.

  ورحلت أسر بأكملها، حتى مر عتبة بن ربيعة بدار بني جحش فتنفس الصعداء حين رأى أبوابها تخفق وليس فيها ساكن. ويروي ابن هشام أن قريشًا اعترضت صهيبًا رضي الله عنه، وقالت إنه جاءها فقيرًا فلن يخرج بماله. فسألهم: أيخلّون سبيله إن جعله لهم؟ قالوا: نعم. فلما بلغ ذلك النبي ﷺ قال: «ربح صهيب».

  وتواعد عمر وعياش بن أبي ربيعة وهشام بن العاص رضي الله عنهم أن يصبحوا في موضع خارج مكة، فمن لم يأتِ فقد حُبس، وليمضِ صاحباه. فحُبس هشام، وبلغ عياش قباء، فلحقه أبو جهل، وهو أخوه لأمه، وزعم له أن أمه نذرت ألا تمتشط ولا تستظل حتى تراه. فرجع معه مخالفًا نصيحة عمر، فأُدخل مكة موثقًا.

  وفُتن الرجلان تحت الأذى، وكان الناس يرون أن من افتتن لا توبة له. فلما نزلت بعد ذلك آيات تنهى الذين أسرفوا على أنفسهم عن القنوط من رحمة الله، كتبها عمر بيده في صحيفة وبعث بها إلى هشام، فجعل يرددها بذي طوى حتى فهم أنها نزلت فيه وفي أمثاله.

  ولم يبقَ بمكة آخر الأمر، سوى المحبوس والمريض والضعيف، إلا النبي ﷺ وأبو بكر وعلي رضي الله عنهما، والنبي ﷺ ينتظر أن يؤذن له في الخروج.
caveat_en: >-
  A popular story has Umar leaving openly and daring Quraysh to follow. It is weakly attested, and his own account in Ibn Hisham describes a secret rendezvous. The story of Suhayb comes there without a full chain of narrators.
caveat_ar: >-
  يشيع أن عمر هاجر علانية وتحدى قريشًا أن تتبعه، وهي رواية ضعيفة، وحديثه عن نفسه عند ابن هشام يصف موعدًا سريًّا. وخبر صهيب عنده بإسناد غير متصل.
sources:
  - collection: bukhari
    reference: '3905'
    search_phrase: إني أريت دار هجرتكم
  - collection: ibn_hisham
    reference: '1/468'
    search_phrase: إخوانا ودارا تأمنون بها
  - collection: ibn_hisham
    reference: '1/470'
    search_phrase: فغلقت دار بني جحش هجرة
  - collection: ibn_hisham
    reference: '1/471'
    search_phrase: تخفق أبوابها يبابا
  - collection: ibn_hisham
    reference: '1/474'
    search_phrase: أينا لم يصبح عندها فقد حبس
  - collection: ibn_hisham
    reference: '1/475'
    search_phrase: لا يمس رأسها مشط
  - collection: ibn_hisham
    reference: '1/477'
    search_phrase: ربح صهيب ربح صهيب
  - collection: ibn_sad
    reference: '1/175'
    search_phrase: أو مفتون محبوس أو مريض
  - collection: ibn_hisham
    reference: '1/476'
    search_phrase: فكتبتها بيدي في صحيفة
verses:
  - surah: 39
    ayah: 53
    relation: revealed
    meaning_en: Say, “My servants who have gone too far, to your own harm, do not give up hope of God’s mercy. God forgives every sin. He is the forgiving, the merciful.”
