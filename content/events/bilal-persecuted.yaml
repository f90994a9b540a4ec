sort_order: 370
category: life_event
era: early_call
site: makkah
location_certainty: unknown
title_en: Bilal is tortured and freed
title_ar: تعذيب بلال وعتقه
hijri_text_en: c. 9 BH
hijri_text_ar: نحو 9 قبل الهجرة
greg_text_en: c. 614 CE
greg_text_ar: نحو 614 م
aliases: [Bilal ibn Rabah, Bilal al-Habashi, Ahad Ahad, Umayya ibn Khalaf, بلال بن رباح, أحد أحد, أمية بن خلف]
body_en: |
  Each clan now turned on the Muslims within it who had no one to protect them, using confinement, beatings, hunger and thirst. Bilal ibn Rabah had been born into slavery among Banu Jumah. Ibn Ishaq relates that Umayya ibn Khalaf would take him out when the noon heat was fiercest, throw him on his back on the valley floor and have a great rock set on his chest. He would stay like that until he died, Umayya told him, unless he renounced the Prophet ﷺ and worshipped al-Lat and al-Uzza. Bilal answered with a single word, over and over: “Ahad, Ahad.” One, One.

  Abu Bakr, whose house was in that clan’s quarter, passed by one day while this was going on. “Do you not fear God over this poor man?” he asked. “How long will it last?” Umayya retorted that Abu Bakr had spoiled him, so he could be the one to rescue him. Abu Bakr offered in exchange a stronger slave who shared Umayya’s religion, took Bilal and set him free. Umar used to say, “Abu Bakr is our master, and he freed our master.”

  Bilal was one of seven enslaved Muslims whom Abu Bakr freed before the Hijra. The others were Amir ibn Fuhayra and five women, among them Zinnira and Umm Ubays. Abu Bakr’s father asked why he spent his money on the weak, when strong men might have defended him. He replied that he did it for God, and the closing verses of Surah al-Layl were said to have been revealed about him.
body_ar: |
  عدَت كل قبيلة على من فيها من ضعفاء المسلمين، تحبسهم وتعذبهم بالضرب والجوع والعطش. وكان بلال بن رباح رضي الله عنه قد وُلد في الرق عند بني جمح. ويروي ابن إسحاق أن أمية بن خلف كان يخرجه إذا حميت الظهيرة، فيطرحه على ظهره في بطحاء مكة، ويأمر بصخرة عظيمة فتوضع على صدره، ويتوعده بأن يبقى كذلك حتى يموت، أو يكفر بالنبي ﷺ ويعبد اللات والعزى. فلا يزيد بلال على كلمة يرددها: «أحد، أحد».

  ومرّ به أبو بكر رضي الله عنه يومًا وهم يعذبونه، وكانت داره في بني جمح، فقال لأمية: «ألا تتقي الله في هذا المسكين؟ حتى متى؟». فردّ بأنه هو الذي أفسده، فلينقذه. فعرض عليه أبو بكر غلامًا أقوى منه على دين أمية، وأخذ بلالًا فأعتقه. وكان عمر رضي الله عنه يقول: «أبو بكر سيدنا، وأعتق سيدنا».

  وبلال واحد من سبعة من المسلمين الأرقّاء أعتقهم أبو بكر قبل الهجرة، والباقون عامر بن فهيرة وخمس نساء، منهن زِنّيرة وأم عُبيس، رضي الله عنهم. وسأل أبو قحافة رضي الله عنه ابنه أبا بكر لمَ يعتق الضعفاء ولا يعتق رجالًا أشداء يدافعون عنه، فأجاب بأنه إنما يريد وجه الله. وكان يقال إن خواتيم سورة الليل نزلت فيه.
caveat_en: >-
  Al-Bukhari confirms that Abu Bakr bought and freed Bilal; the details are Ibn Ishaq’s, and other reports say that the price was paid in money. The date and the exact place are unknown.
caveat_ar: >-
  ثبت عند البخاري أن أبا بكر اشترى بلالًا وأعتقه، رضي الله عنهما، والتفاصيل من رواية ابن إسحاق، وفي روايات أخرى أنه دفع ثمنه مالًا. ولا يُعرف التاريخ ولا الموضع على التحديد.
sources:
  - collection: bukhari
    reference: '3754'
    search_phrase: أبو بكر سيدنا وأعتق سيدنا
  - collection: bukhari
    reference: '3755'
    search_phrase: إن كنت إنما اشتريتني لله
  - collection: ibn_hisham
    reference: '1/317'
    search_phrase: بالضرب والجوع والعطش
  - collection: ibn_hisham
    reference: '1/318'
    search_phrase: ألا تتقي الله في هذا المسكين
  - collection: ibn_hisham
    reference: '1/319'
    search_phrase: إني أراك تعتق رقابا ضعافا
verses:
  - surah: 92
    ayah: 19
    relation: related
    meaning_en: He owes no one a favour that must be repaid;
  - surah: 92
    ayah: 20
    relation: related
    meaning_en: he seeks only the face of his Lord, the Most High,
  - surah: 92
    ayah: 21
    relation: related
    meaning_en: and he will surely be satisfied.
