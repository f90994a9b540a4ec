sort_order: 310
category: life_event
era: early_call
site: dar-al-arqam
title_en: Gathering in the house of al-Arqam
title_ar: الاجتماع في دار الأرقم
hijri_text_en: c. 10 BH
hijri_text_ar: نحو 10 قبل الهجرة
greg_text_en: c. 613 CE
greg_text_ar: نحو 613 م
aliases: [Darul Arqam, Arkam, Dar al-Khayzuran, الأرقم بن أبي الأرقم, دار الخيزران]
body_en: |
  Men and women were entering Islam in small groups, and it was beginning to be talked about in Makkah. The believers needed somewhere to be with the Prophet ﷺ out of sight. They found it in the house of al-Arqam ibn Abi al-Arqam, one of the earliest Muslims. He belonged to Makhzum, the clan of Abu Jahl, and his house stood by the hill of al-Safa, a short walk from the Kaaba.

  Al-Azraqi records that the Prophet ﷺ stayed hidden there. Ibn Ishaq, telling of a later day, speaks of the Companions assembled in a house at al-Safa, nearly forty men and women, with the Prophet ﷺ among them. It was there that Umar would come to declare his Islam. Teaching went on in other homes as well. Khabbab ibn al-Aratt, for one, used to visit Umar’s sister Fatima to teach her the Quran, while she and her husband kept their faith secret.

  By al-Azraqi’s time, in the third century after the Hijra, the property was known as the house of al-Khayzuran and contained a mosque. It was removed in the modern enlargement of al-Masjid al-Haram, and no building marks it now.
body_ar: |
  أخذ الناس يدخلون في الإسلام جماعات صغيرة من الرجال والنساء، وبدأ ذكره يفشو بمكة. واحتاج المؤمنون إلى مكان يلقون فيه النبي ﷺ بعيدًا عن الأعين، فوجدوه في دار الأرقم بن أبي الأرقم رضي الله عنه، وهو من السابقين إلى الإسلام. وكان من بني مخزوم، رهط أبي جهل، وداره عند الصفا على مقربة من الكعبة.

  ويذكر الأزرقي أن النبي ﷺ كان مختبئًا فيها. ويتحدث ابن إسحاق في خبر لاحق عن اجتماع الصحابة في بيت عند الصفا، وهم قريب من أربعين بين رجال ونساء، ومعهم النبي ﷺ. وإليها سيأتي عمر رضي الله عنه ليعلن إسلامه. وكان التعليم يجري في بيوت أخرى أيضًا؛ فكان خباب بن الأرتّ رضي الله عنه يتردد على فاطمة أخت عمر رضي الله عنها يقرئها القرآن، وهي وزوجها يكتمان إسلامهما.

  وفي زمن الأزرقي، في القرن الثالث الهجري، كانت الدار تُعرف بدار الخيزران وفيها مسجد. ثم أُزيلت في توسعة المسجد الحرام الحديثة، وليس في موضعها اليوم بناء يدل عليها.
caveat_en: >-
  When the meetings began is disputed, and some place them after the public call. Ibn Ishaq says only “a house at al-Safa”; the name comes from al-Azraqi and other historians. The map marks al-Safa, beside which the house stood.
caveat_ar: >-
  اختُلف في بداية الاجتماع فيها، ومنهم من يجعله بعد الجهر بالدعوة. ولم يقل ابن إسحاق إلا «بيت عند الصفا»، وتسميتها عند الأزرقي وغيره من المؤرخين. والخريطة تشير إلى الصفا الذي كانت الدار بجواره.
sources:
  - collection: azraqi
    reference: '2/200'
    search_phrase: يقال لها دار الخيزران
  - collection: ibn_hisham
    reference: '1/253'
    search_phrase: والأرقم بن أبي الأرقم
  - collection: ibn_hisham
    reference: '1/262'
    search_phrase: أرسالا من الرجال والنساء
  - collection: ibn_hisham
    reference: '1/265'
    search_phrase: وكان يكنى أبا الحكم
  - collection: ibn_hisham
    reference: '1/343'
    search_phrase: اجتمعوا في بيت عند الصفا
