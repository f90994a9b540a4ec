sort_order: 210
category: life_event
era: before_hijra
site: jabal-al-rahma
location_certainty: approximate
title_en: Standing at Arafat before Islam
title_ar: وقوفه بعرفة قبل البعثة
hijri_text_en: Before 13 BH
hijri_text_ar: قبل البعثة (13 قبل الهجرة)
greg_text_en: Before 610 CE
greg_text_ar: قبل 610 م
aliases: [Hums, Jubayr ibn Mutim, Arafah, الحمس, جبير بن مطعم, عرفات]
body_en: |
  The Arabs still made the pilgrimage that they traced to Ibrahim, but Quraysh had altered it in their own favour. As guardians of the Kaaba they called themselves the Hums, the strict, and reasoned that if they honoured any place outside the sanctuary, the other tribes would think less of them. Arafat lies outside it. So, although they acknowledged that standing there was part of Ibrahim’s rite, they left it to everyone else, and went no further than Muzdalifa.

  Jubayr ibn Mut‘im, a man of Quraysh, lost a camel one year and went looking for it on the day of Arafat. There among the crowds he saw Muhammad ﷺ. “By God, this is one of the Hums,” he said to himself. “What is he doing here?” In the version that Ibn Ishaq records, Jubayr says that this was before any revelation had come. He saw him mounted on his camel, alone of his tribe, staying with the people until they moved off and leaving when they left. Looking back, he put it down to God’s guidance.

  Islam later did away with the privilege. Aisha explained that the verse telling pilgrims to set out from the place where the people set out was revealed about the Hums, who from then on had to go to Arafat with all the rest.
body_ar: |
  ظلت العرب تحج الحج الذي ورثته عن إبراهيم عليه السلام، لكن قريشًا غيّرت فيه لتتميز عن غيرها. فقد سمّوا أنفسهم، وهم ولاة البيت، الحُمْس، أي المتشددين في دينهم، ورأوا أنهم إن عظّموا موضعًا خارج الحرم استخفّت العرب بحرمتهم. وعرفة خارج الحرم، فتركوا الوقوف بها لسائر الناس، مع إقرارهم بأنه من دين إبراهيم، وصاروا لا يجاوزون مزدلفة.

  وأضلّ جبير بن مطعم رضي الله عنه، وهو من قريش، بعيرًا له في إحدى السنين، فذهب يطلبه يوم عرفة، فرأى محمدًا ﷺ واقفًا مع الناس، فقال: «هذا والله من الحمس، فما شأنه ها هنا؟». وفي رواية ابن إسحاق يصرّح جبير بأن ذلك كان قبل نزول الوحي، وأنه رآه على بعيره، منفردًا بذلك من بين قومه، يقف مع الناس حتى يدفع معهم. وقد عدّ ذلك فيما بعد توفيقًا من الله له.

  ثم أبطل الإسلام هذا الامتياز. فقد بيّنت عائشة رضي الله عنها أن الآية التي تأمر الحجاج بالإفاضة من الموضع الذي يفيض منه الناس نزلت في الحمس، فصاروا يقفون بعرفات مع غيرهم.
caveat_en: >-
  Al-Bukhari and Muslim record what Jubayr saw but give no date. Only Ibn Ishaq’s version says that it came before the revelation. Where on the plain he stood is not stated.
caveat_ar: >-
  روى البخاري ومسلم ما رآه جبير رضي الله عنه دون تاريخ، والتصريح بأنه كان قبل الوحي في رواية ابن إسحاق دونهما. ولم يُذكر موضع وقوفه من عرفة.
sources:
  - collection: bukhari
    reference: '1664'
    search_phrase: هذا والله من الحمس
  - collection: muslim
    reference: '1220'
    search_phrase: واقفا مع الناس بعرفة
  - collection: bukhari
    reference: '1665'
    search_phrase: هذه الآية نزلت في الحمس
  - collection: ibn_hisham
    reference: '1/199'
    search_phrase: فتركوا الوقوف على عرفة
  - collection: ibn_hisham
    reference: '1/204'
    search_phrase: لواقف على بعير له بعرفات
verses:
  - surah: 2
    ayah: 199
    relation: related
    meaning_en: Then move on from the place where the people move on, and ask God to forgive you. God is forgiving and merciful.
