sort_order: 380
category: life_event
era: early_call
site: makkah
location_certainty: unknown
title_en: The ordeal of Yasir, Sumayya and Ammar
title_ar: محنة آل ياسر
hijri_text_en: c. 8 BH
hijri_text_ar: نحو 8 قبل الهجرة
greg_text_en: c. 615 CE
greg_text_ar: نحو 615 م
aliases: [Sumayyah, Sumaya, Ammar ibn Yasir, Yasser, first martyr, سمية, عمار بن ياسر, أول شهيدة]
body_en: |
  Ammar, his father Yasir and his mother Sumayya had all accepted Islam. Ibn Ishaq relates that Banu Makhzum would take the three of them out at the height of noon and torture them on the scorching ground of Makkah. The Prophet ﷺ would pass by them and say, “Patience, family of Yasir. Your meeting place is Paradise.” Sumayya refused everything but Islam, and they killed her. She is remembered as its first martyr.

  The man who urged Quraysh on was Abu Jahl, and he suited his methods to his victim. If a convert had rank and protectors, he shamed him for deserting his father’s religion and promised to destroy his good name. If he was a merchant, he threatened to ruin his trade. If he was weak, he beat him and set others on him.

  Not everyone could hold out. Ibn Abbas was once asked whether the torture had been enough to excuse those who gave way. Yes, by God, he said: a man would be beaten, starved and denied water until he could not sit upright, and would then agree to anything to make it stop, even that a passing beetle was his god. A verse of Surah al-Nahl lifts the blame from anyone forced to deny the faith while the heart remains sure of it, and commentators on the Quran connect it with Ammar. He survived, and was among those who built the mosque in Madinah.
body_ar: |
  أسلم عمار وأبوه ياسر وأمه سمية رضي الله عنهم جميعًا. ويروي ابن إسحاق أن بني مخزوم كانوا يخرجون بهم إذا حميت الظهيرة، فيعذبونهم على رمضاء مكة. وكان النبي ﷺ يمر بهم فيقول: «صبرًا آل ياسر، موعدكم الجنة». وأبت سمية إلا الإسلام فقتلوها، وهي تُعرف بأنها أول شهيدة فيه.

  وكان أبو جهل هو الذي يحرّض قريشًا، ويختار لكل مسلم ما يؤذيه. فإن كان ذا شرف ومنعة عيّره بترك دين أبيه، وتوعده بأن يضع من قدره. وإن كان تاجرًا هدده بكساد تجارته. وإن كان ضعيفًا ضربه وأغرى به غيره.

  ولم يكن كل أحد يقوى على الاحتمال. فقد سئل ابن عباس رضي الله عنهما: أبلغ العذاب بهم ما يُعذرون به؟ فقال: نعم والله، كانوا يضربون أحدهم ويجيعونه ويعطشونه حتى لا يقدر أن يستوي جالسًا، فيعطيهم ما سألوا ليفتدي نفسه، حتى لو قالوا له عن خنفساء تمر بهم إنها إلهه. وفي سورة النحل آية ترفع الإثم عمّن أُكره على الكفر وقلبه ثابت على الإيمان، ويذكر المفسرون أنها في عمار. وقد نجا عمار، وكان ممن بنوا المسجد بالمدينة.
caveat_en: >-
  Ibn Ishaq gives the family’s story without a chain of narrators, though other early writers also report it. He names no spot more exact than the hot ground of Makkah, and no date. The link between the verse and Ammar comes from Quran commentaries, and Sumayya’s title of first martyr from other early works; neither is in the sources cited here.
caveat_ar: >-
  ساق ابن إسحاق خبر آل ياسر بلا إسناد، وهو مروي في كتب متقدمة أخرى. ولم يحدد موضعًا سوى رمضاء مكة، ولم يذكر تاريخًا. وربط الآية بعمار رضي الله عنه من كتب التفسير، ووصف سمية رضي الله عنها بأول شهيدة من كتب متقدمة أخرى، وليسا في المصادر المذكورة هنا.
sources:
  - collection: ibn_hisham
    reference: '1/319'
    search_phrase: بنو مخزوم يخرجون بعمار بن ياسر
  - collection: ibn_hisham
    reference: '1/320'
    search_phrase: صبرا آل ياسر موعدكم الجنة
  - collection: ibn_hisham
    reference: '1/496'
    search_phrase: وقد أثقلوه باللبن
  - collection: ibn_hisham
    reference: '1/497'
    search_phrase: ويح ابن سمية
verses:
  - surah: 16
    ayah: 106
    relation: related
    meaning_en: Those who reject God after believing in Him, and willingly open their hearts to unbelief, have God’s anger on them and a great punishment ahead. It is not so for anyone who is forced while his heart rests firm in faith.
