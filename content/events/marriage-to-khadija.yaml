sort_order: 160
category: life_event
era: before_hijra
site: khadija-house
title_en: Marriage to Khadija
title_ar: زواجه من خديجة
hijri_text_en: c. 28 BH
hijri_text_ar: نحو 28 قبل الهجرة
greg_text_en: c. 595 CE
greg_text_ar: نحو 595 م
aliases: [Khadijah bint Khuwaylid, Khadeeja, wedding, Nafisa, خديجة بنت خويلد, أم المؤمنين]
body_en: |
  Khadija was a resolute and intelligent woman, among the noblest and richest of Quraysh, and the men of her people would gladly have married her. After the journey to Syria she made her own choice. Ibn Ishaq relates that she sent to Muhammad ﷺ and told him that she wished to marry him for their kinship, his standing among his people, his trustworthiness, his good character and his truthful speech.

  In Ibn Sa‘d’s account she first sent Nafisa bint Munya to sound him out. Nafisa asked what kept him from marrying. “I have nothing to marry with,” he said. And if that were taken care of, and he were invited to beauty, wealth and honour? He asked whom she meant, and on hearing the name, how such a thing could be. “Leave that to me,” she said.

  He came with his uncles at the hour that Khadija set, and her uncle Amr ibn Asad gave her in marriage. Ibn Hisham says that the bridal gift was twenty young camels and that the groom was twenty-five. She was his first wife, and he took no other while she lived. Long after her death he spoke of her so often that Aisha, who had never seen her, was more jealous of her than of any other wife; sometimes he would slaughter a sheep and send portions to Khadija’s friends.

  They lived in her house, which remained his home until the Hijra. Al-Azraqi records that the caliph Mu‘awiya later bought it and made it a mosque. It no longer stands, and its site is within the precincts of al-Masjid al-Haram.
body_ar: |
  كانت خديجة رضي الله عنها امرأة حازمة لبيبة، من أشرف نساء قريش وأكثرهن مالًا، وكان رجال قومها حريصين على الزواج منها. لكنها اختارت لنفسها بعد رحلة الشام. فيروي ابن إسحاق أنها بعثت إلى محمد ﷺ تخبره برغبتها فيه، لقرابته ومكانته في قومه وأمانته وحسن خلقه وصدق حديثه.

  وعند ابن سعد أنها أرسلت أولًا نفيسة بنت مُنية رضي الله عنها تستطلع رأيه، فسألته عما يمنعه من الزواج، فقال: «ما بيدي ما أتزوج به». قالت: فإن كُفيت ذلك، ودُعيت إلى الجمال والمال والشرف؟ فسألها عمّن تعني، فلما سمّتها سأل كيف له بذلك، فتكفّلت له بالأمر.

  فجاء مع أعمامه في الساعة التي حددتها خديجة، وزوّجها عمها عمرو بن أسد. ويذكر ابن هشام أنه أصدقها عشرين ناقة فتيّة، وأنه كان ابن خمس وعشرين سنة. وهي أولى زوجاته، ولم يتزوج عليها حتى ماتت. وظل يكثر ذكرها بعد وفاتها، حتى إن عائشة رضي الله عنها لم تغَر من إحدى نسائه غيرتها منها، وهي لم ترها؛ وكان ربما ذبح الشاة فبعث بأعضائها إلى صديقات خديجة.

  وسكنا دارها، فبقيت منزله إلى الهجرة. ويذكر الأزرقي أن معاوية رضي الله عنه اشتراها في خلافته وجعلها مسجدًا. وليست الدار قائمة اليوم، وموضعها داخل في ساحات المسجد الحرام.
caveat_en: >-
  The marriage is certain; the details of the proposal and wedding come from the early biographers. Ibn Sa‘d gives Khadija’s age as forty and another report as twenty-eight, and neither is soundly established. Ibn Ishaq has her father give her in marriage, but Ibn Sa‘d records that he had already died.
caveat_ar: >-
  الزواج ثابت، وتفاصيل الخطبة والعقد من رواية أهل السيرة. وكانت سن خديجة رضي الله عنها أربعين سنة عند ابن سعد، وثمانيًا وعشرين في رواية أخرى، ولم يصح أي منهما. وعند ابن إسحاق أن أباها هو الذي زوّجها، ونقل ابن سعد أنه كان قد مات.
sources:
  - collection: bukhari
    reference: '3818'
    search_phrase: ثم يبعثها في صدائق خديجة
  - collection: muslim
    reference: '2436'
    search_phrase: على خديجة حتى ماتت
  - collection: ibn_hisham
    reference: '1/187'
    search_phrase: خمسا وعشرين سنة تزوج خديجة
  - collection: ibn_hisham
    reference: '1/189'
    search_phrase: إني قد رغبت فيك لقرابتك
  - collection: ibn_hisham
    reference: '1/190'
    search_phrase: وكانت أول امرأة تزوجها
  - collection: ibn_sad
    reference: '1/105'
    search_phrase: ما بيدي ما أتزوج به
  - collection: azraqi
    reference: '2/199'
    search_phrase: وفيه ابتنى بخديجة
