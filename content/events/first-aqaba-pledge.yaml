sort_order: 740
category: life_event
era: early_call
site: baya-mosque
title_en: The first pledge of al-Aqaba
title_ar: بيعة العقبة الأولى
hijri_text_en: Dhu al-Hijja, c. 2 BH
hijri_text_ar: ذو الحجة، نحو 2 قبل الهجرة
greg_text_en: c. 621 CE
greg_text_ar: نحو 621 م
aliases: [Aqabah, Bayah, Pledge of the women, Ubada ibn al-Samit, بيعة النساء, عبادة بن الصامت]
body_en: |
  A year after the first meeting with the men of Yathrib, twelve came to the pilgrimage and met the Prophet ﷺ at al-Aqaba. Five of the original six were there, As‘ad ibn Zurara among them. Ten belonged to Khazraj or its allies, and two, Abu al-Haytham ibn al-Tayyihan and Uwaym ibn Sa‘ida, came from Aws. Men of both the warring tribes were giving their word together.

  Ubada ibn al-Samit, one of the twelve, recalled the terms. They would set nothing beside God. They would not steal, commit adultery, kill their children or invent slander, and they would not disobey the Prophet ﷺ in anything right. If they kept their word, he told them, Paradise was theirs. If they failed in any of it, their case would rest with God, who would punish or forgive as He willed.

  There was nothing in it about taking up arms, for fighting had not yet been ordained. The biographers call it “the pledge of the women”, because its terms match those that the Quran later laid down for women who came to give their allegiance.
body_ar: |
  بعد عام من اللقاء الأول بأهل يثرب، وافى الموسمَ منهم اثنا عشر رجلًا، فلقوا النبي ﷺ بالعقبة، وفيهم خمسة من الستة الأوائل، منهم أسعد بن زرارة. وكان عشرة منهم من الخزرج وحلفائها، واثنان من الأوس، هما أبو الهيثم بن التيّهان وعويم بن ساعدة، رضي الله عنهم، فاجتمع رجال من القبيلتين المتحاربتين على عهد واحد.

  وقد حفظ عبادة بن الصامت رضي الله عنه، وهو أحدهم، ما بايعوا عليه: ألا يشركوا بالله شيئًا، ولا يسرقوا، ولا يزنوا، ولا يقتلوا أولادهم، ولا يأتوا ببهتان يفترونه، ولا يعصوا النبي ﷺ في معروف. فإن وفوا فلهم الجنة، وإن أصابوا من ذلك شيئًا فأمرهم إلى الله، إن شاء عذب وإن شاء غفر.

  ولم يكن فيها ذكر للسلاح، إذ لم يكن القتال قد فُرض. ويسميها أهل السيرة «بيعة النساء»، لأن شروطها توافق ما نزل به القرآن بعد ذلك في مبايعة المؤمنات.
caveat_en: >-
  Ibn Ishaq ties these terms to this night. Al-Bukhari has similar words from Ubada, but the later scholar Ibn Hajar held that they belong to a pledge made years afterwards.
caveat_ar: >-
  يربط ابن إسحاق هذه الشروط بتلك الليلة. وروى البخاري نحوها عن عبادة، غير أن الحافظ ابن حجر يرى أنها لبيعة أخرى وقعت بعد سنين.
sources:
  - collection: ibn_hisham
    reference: '1/429'
    search_phrase: ستة نفر من الخزرج
  - collection: ibn_hisham
    reference: '1/430'
    search_phrase: جابر بن عبد الله ابن رئاب
  - collection: ibn_hisham
    reference: '1/431'
    search_phrase: من الأنصار اثنا عشر رجلا
  - collection: ibn_hisham
    reference: '1/432'
    search_phrase: وأبو عبد الرحمن وهو يزيد
  - collection: ibn_hisham
    reference: '1/433'
    search_phrase: كنت فيمن حضر العقبة الأولى
  - collection: bukhari
    reference: '3893'
    search_phrase: إني من النقباء الذين بايعوا
verses:
  - surah: 60
    ayah: 12
    relation: related
    meaning_en: Prophet, when believing women come to pledge to you that they will set nothing beside God, will not steal, commit adultery or kill their children, will bring no slander of their own making, and will not disobey you in what is right, then accept their pledge and ask God to forgive them. God is forgiving and merciful.
