sort_order: 993
category: battle
era: conquest
site: madinah
title_en: The expulsion of Banu al-Nadir
title_ar: إجلاء بني النضير
hijri_text_en: Rabi al-Awwal 4 AH
hijri_text_ar: ربيع الأول 4 هـ
greg_text_en: c. August 625 CE
greg_text_ar: نحو أغسطس 625 م
aliases: [Banu Nadir, Bani Nadheer, Surah al-Hashr, Huyayy ibn Akhtab, غزوة بني النضير, سورة الحشر, حيي بن أخطب]
body_en: |
  The Prophet ﷺ went to Banu al-Nadir, a Jewish tribe of Madinah who had a pact with him, to ask their help with the blood money for the two men whom Amr ibn Umayya had killed. They agreed. But Ibn Ishaq relates that, as he sat beside the wall of one of their houses, they plotted to drop a rock on him from the roof. Warned from heaven, he rose and returned to the town.

  Ibn Sa‘d says that he gave them ten days to leave. They had begun to prepare when Abdullah ibn Ubayy sent word that they should stay, promising two thousand men. Huyayy ibn Akhtab, one of their chiefs, then replied that they would not go. The Prophet ﷺ besieged their forts, and had palms of theirs cut down and burned, at which they protested. The promised help never came.

  They surrendered on terms: their lives would be spared, and they could take whatever their camels would carry, except arms and armour. Some pulled down their own houses to carry off the door frames. Huyayy and other leaders settled at Khaybar, while some of the tribe went on to Syria. Two men accepted Islam and kept their property.

  The land that they left was at the Prophet’s ﷺ disposal. He gave most of it to the Emigrants, with a share for two needy Helpers. Umar said that he drew a year’s provision for his family from that property, and spent the remainder on weapons and horses. Ibn Abbas said that Surah al-Hashr was revealed about Banu al-Nadir.
body_ar: |
  خرج النبي ﷺ إلى بني النضير، وهم من يهود المدينة وبينه وبينهم عهد، يستعينهم في دية الرجلين اللذين قتلهما عمرو بن أمية رضي الله عنه، فأجابوه إلى ذلك. لكن ابن إسحاق يروي أنهم تآمروا، وهو جالس إلى جدار بيت من بيوتهم، على أن يلقوا عليه صخرة من فوقه، فأتاه الخبر من السماء، فقام ورجع إلى المدينة.

  ويذكر ابن سعد أنه أمهلهم عشرة أيام ليخرجوا. فأخذوا يتجهزون، ثم أرسل إليهم عبد الله بن أُبيّ أن يقيموا، ووعدهم بألفي رجل، فبعث حيي بن أخطب، وهو من سادتهم، يقول إنهم لن يخرجوا. فحاصرهم النبي ﷺ في حصونهم، وأمر بقطع نخل لهم وتحريقه، فأنكروا ذلك عليه. ولم يأتهم ما وُعدوا به من النصر.

  فنزلوا على أن تُحقن دماؤهم، وأن لهم ما حملت الإبل إلا السلاح والدروع. وكان الرجل منهم يهدم بيته ليحمل خشب بابه. ونزل حيي وغيره من أشرافهم خيبر، وسار بعضهم إلى الشام. وأسلم منهم رجلان فبقيت لهما أموالهما.

  وصارت أرضهم إلى النبي ﷺ يضعها حيث يشاء، فأعطى أكثرها المهاجرين، وقسم منها لرجلين محتاجين من الأنصار. وذكر عمر رضي الله عنه أنه ﷺ كان ينفق من تلك الأموال على أهله نفقة سنة، ويجعل ما بقي في السلاح والخيل. وقال ابن عباس رضي الله عنهما إن سورة الحشر نزلت في بني النضير.
caveat_en: >-
  The date and the story of the rock come from the early biographers, without a complete chain of narrators. A report in Abu Dawud, graded sound, tells instead of a plot involving a meeting with the tribe’s scholars, after Quraysh had threatened them following Badr; some therefore date the event before Uhud. The siege lasted six nights in Ibn Hisham and fifteen days in Ibn Sa‘d.
caveat_ar: >-
  التاريخ وقصة الصخرة من كتب السيرة، وليس لهما فيها إسناد متصل. وعند أبي داود رواية صُحِّح إسنادها تذكر سببًا آخر، هو تدبير الغدر في لقاء مع أحبارهم بعد أن هددتهم قريش عقب بدر، ولذلك يؤرّخ بعضهم الحادثة بما قبل أحد. ومدة الحصار ست ليال عند ابن هشام، وخمسة عشر يومًا عند ابن سعد.
sources:
  - collection: bukhari
    reference: '4882'
    search_phrase: نزلت في بني النضير
  - collection: bukhari
    reference: '4884'
    search_phrase: حرق نخل بني النضير وقطع
  - collection: bukhari
    reference: '4885'
    search_phrase: ينفق على أهله منها نفقة سنته
  - collection: abudawud
    reference: '3004'
    search_phrase: أجمعت بنو النضير بالغدر
    grade: sahih
  - collection: ibn_hisham
    reference: '2/190'
    search_phrase: فيلقي عليه صخرة فيريحنا منه
  - collection: ibn_hisham
    reference: '2/191'
    search_phrase: يهدم بيته عن نجاف بابه
  - collection: ibn_hisham
    reference: '2/192'
    search_phrase: على المهاجرين الأولين دون الأنصار
  - collection: ibn_sad
    reference: '2/43'
    search_phrase: في شهر ربيع الأول سنة أربع
  - collection: ibn_sad
    reference: '2/44'
    search_phrase: وقد أجلتكم عشرا
verses:
  - surah: 59
    ayah: 2
    relation: revealed
    meaning_en: It was He who put the disbelievers among the People of the Scripture out of their homes at the first gathering. You did not expect them to leave, and they expected their forts to keep them safe from God. But God came at them from where they had not reckoned, and cast terror into their hearts, so that they were wrecking their houses with their own hands and the hands of the believers. Take warning, then, you who can see.
  - surah: 59
    ayah: 5
    relation: revealed
    meaning_en: Any palm that you felled, or left upright on its roots, was with God’s permission, and so that He might shame the disobedient.
  - surah: 59
    ayah: 6
    relation: revealed
    meaning_en: As for what God turned over to His Messenger from them, you drove neither horse nor camel to win it. God gives His messengers the upper hand over whom He wishes, and God has power over all things.
