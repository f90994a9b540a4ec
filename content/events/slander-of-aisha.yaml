sort_order: 995
category: revelation
era: conquest
site: madinah
title_en: Banu al-Mustaliq and the slander of Aisha
title_ar: غزوة بني المصطلق وحادثة الإفك
hijri_text_en: Sha‘ban 5 or 6 AH
hijri_text_ar: شعبان 5 أو 6 هـ
greg_text_en: c. 627 CE
greg_text_ar: نحو 627 م
aliases: [Ifk, Ayesha, Muraysi, Juwayriya, Surah al-Nur, براءة عائشة, المريسيع, جويرية]
body_en: |
  Hearing that Banu al-Mustaliq were gathering against him, the Prophet ﷺ marched out and defeated them at their well of al-Muraysi‘. Many were taken captive. When he married their chief’s daughter Juwayriya, the Muslims freed a hundred households, saying that these were now his in-laws.

  Aisha had come on the expedition. At a night halt on the way home she went back to look for a lost necklace, and the men loaded her curtained litter without noticing that it was empty. She returned to a deserted camp and waited there. In the morning Safwan ibn al-Mu‘attal, who was travelling behind the army, found her, gave her his camel and led it on foot until they caught up. Out of this a rumour of adultery was made, chiefly by Abdullah ibn Ubayy.

  Aisha was ill for a month and knew nothing, except that the Prophet ﷺ was less tender than usual. When she found out, she wept for two nights and a day. No revelation came. He made enquiries, and said from the pulpit that he knew only good of his wife and of the man. At last he came to her at her parents’ house and said that God would clear her if she was innocent, and that if she had sinned she should repent. She answered that they would not believe her denial, and that she could only be patient, like the father of Yusuf.

  Before anyone had left the room, the revelation came over him. He emerged from it smiling: “Aisha, God has declared you innocent.” Her mother told her to go to him, but she said that she would thank nobody but God. Ten verses of Surah al-Nur had been revealed. Abu Bakr swore to stop supporting Mistah, a poor relative who had repeated the story, until another verse urged forgiveness, and he restored the allowance.
body_ar: |
  بلغ النبي ﷺ أن بني المصطلق يجمعون له، فخرج إليهم وهزمهم على مائهم المريسيع، وسُبي منهم كثير. فلما تزوج بنت سيدهم جويرية رضي الله عنها أعتق المسلمون مئة أهل بيت، وقالوا إنهم صاروا أصهاره.

  وكانت عائشة رضي الله عنها معه في هذه الغزوة. وفي منزل نزلوه ليلًا في طريق العودة رجعت تلتمس عقدًا فقدته، فحمل الرجال هودجها وهم يحسبونها فيه. وعادت فلم تجد أحدًا، فلزمت مكانها. وفي الصباح وجدها صفوان بن المعطَّل رضي الله عنه، وكان يسير وراء الجيش، فأركبها راحلته وقادها ماشيًا حتى لحقا بالناس. فاختُلقت من ذلك تهمة الفاحشة، وتولّى كِبرها عبد الله بن أُبيّ.

  ومرضت عائشة شهرًا لا تعلم شيئًا، غير أنها لم تجد من النبي ﷺ اللطف الذي تعهده. فلما علمت بكت ليلتين ويومًا. وأبطأ الوحي، فسأل النبي ﷺ عن الأمر، وأعلن على المنبر أنه ما علم على أهله ولا على الرجل إلا خيرًا. ثم جاءها في بيت أبويها، فقال إن الله سيبرّئها إن كانت بريئة، وإن كانت ألمّت بذنب فلتتب. فأجابت بأنهم لن يصدّقوها إن أنكرت، وأنها لا تملك إلا الصبر كما صبر أبو يوسف عليهما السلام.

  وما خرج أحد من البيت حتى نزل عليه الوحي، ثم سُرّي عنه وهو يضحك، وقال: «يا عائشة، أما الله فقد برّأك». فأمرتها أمها أن تقوم إليه، فقالت إنها لا تحمد إلا الله. ونزلت في ذلك عشر آيات من سورة النور. وحلف أبو بكر رضي الله عنه ألا ينفق على مِسطح رضي الله عنه، وهو قريب له فقير خاض في الحديث، فنزلت آية تحثّ على العفو، فردّ إليه نفقته.
caveat_en: >-
  Ibn Sa‘d dates the expedition to 5 AH and Ibn Ishaq to 6 AH. It is placed before the Trench here because Sa‘d ibn Mu‘adh, who died just after that siege, appears in Aisha’s account. Ibn Ishaq describes a battle; Ibn Umar, in al-Bukhari, a surprise attack.
caveat_ar: >-
  كانت الغزوة سنة خمس عند ابن سعد وسنة ست عند ابن إسحاق. وقُدّمت هنا على الخندق لأن سعد بن معاذ، وقد توفي عقب ذلك الحصار، مذكور في حديث عائشة. ويصف ابن إسحاق قتالًا بين الفريقين، وفي حديث ابن عمر عند البخاري أنها كانت غارة مباغتة.
sources:
  - collection: bukhari
    reference: '4141'
    search_phrase: اما الله فقد براك
  - collection: bukhari
    reference: '2541'
    search_phrase: اغار علي بني المصطلق
  - collection: ibn_hisham
    reference: '2/289'
    search_phrase: في شعبان سنة ست
  - collection: ibn_hisham
    reference: '2/290'
    search_phrase: يقال له المريسيع
  - collection: ibn_hisham
    reference: '2/295'
    search_phrase: مائة أهل بيت من بني المصطلق
  - collection: ibn_hisham
    reference: '2/297'
    search_phrase: فلما كانت غزوة بني المصطلق
  - collection: ibn_sad
    reference: '2/48'
    search_phrase: في شعبان سنة خمس
verses:
  - surah: 24
    ayah: 11
    relation: revealed
    meaning_en: Those who brought the lie are a group from among you. Do not think it bad for you; it is good for you. Each of them bears the sin that he has earned, and the one who took the greatest part in it will have a terrible punishment.
  - surah: 24
    ayah: 12
    relation: revealed
    meaning_en: When you heard it, why did the believing men and women not think well of their own people and say, “This is a plain lie”?
  - surah: 24
    ayah: 22
    relation: revealed
    meaning_en: Those of you who have been given favour and plenty should not swear to stop giving to relatives, the poor and those who emigrated in God’s cause. Let them pardon and overlook. Would you not love God to forgive you? God is forgiving and merciful.
