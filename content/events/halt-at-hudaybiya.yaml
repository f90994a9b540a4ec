sort_order: 1040
category: life_event
era: conquest
site: hudaybiya
title_en: The camel kneels and the well fills
title_ar: بروك القصواء وبئر الحديبية
hijri_text_en: Dhu al-Qa‘da 6 AH
hijri_text_ar: ذو القعدة 6 هـ
greg_text_en: March 628 CE
greg_text_ar: مارس 628 م
aliases: [Qaswa, Hudaibiyah, Urwa ibn Masud, Budayl, عروة بن مسعود, بديل بن ورقاء]
body_en: |
  At the pass that leads down towards Makkah, the Prophet’s ﷺ camel al-Qaswa’ knelt and would not get up. People said that she had turned stubborn. That was not her nature, he replied: “The One who held back the elephant has held her back.” He swore to accept any proposal from Quraysh that honoured what God had made sacred. Then he roused her, turned aside and camped at the far end of al-Hudaybiya.

  The water there was soon used up. When the people complained of thirst, he took an arrow from his quiver and had it put into the well, which gushed until they left. Al-Bara’ ibn Azib remembered him sitting at its rim, praying and pouring in water from his ablutions, after which there was enough for everyone and their mounts.

  Budayl ibn Warqa’ of Khuza‘a came to warn him that Quraysh meant to fight. The Prophet ﷺ said that he had come for Umra, and offered them a truce, though he would fight if they refused. Next came Urwa ibn Mas‘ud of Thaqif, who predicted that the Muslims would run away, but watched them closely as he talked. He reported to Quraysh that he had visited the rulers of Byzantium, Persia and Abyssinia and had never seen a king so revered by his men, and he advised them to accept. A chief of Kinana, met by the garlanded camels and the pilgrims’ chant, went back saying that such people should not be kept from the Kaaba.

  Al-Hudaybiya is identified with al-Shumaysi, at the edge of the sanctuary on the old road to Jeddah.
body_ar: |
  عند الثنية التي يُهبط منها نحو مكة بركت القصواء ناقة النبي ﷺ وأبت أن تقوم، فقال الناس إنها حَرَنت، فأخبرهم أن ذلك ليس من خُلقها، «ولكن حبسها حابس الفيل». وأقسم ألا تسأله قريش خطة تعظّم فيها حرمات الله إلا أعطاها إياها. ثم زجرها فوثبت، وعدل عن القوم حتى نزل بأقصى الحديبية.

  وما لبث ماؤها القليل أن نفد، فلما شكا الناس العطش نزع سهمًا من كنانته وأمر أن يُجعل في البئر، فما زالت تفور بالماء حتى رحلوا. ويذكر البراء بن عازب رضي الله عنهما أنه جلس على حافتها ودعا وصبّ فيها من وَضوئه، فكفتهم هم وركابهم.

  وجاء بُديل بن ورقاء الخزاعي ينذره أن قريشًا عازمة على قتاله، فأخبره النبي ﷺ أنه جاء معتمرًا، وعرض عليهم هدنة، فإن أبوا قاتلهم. ثم جاء عروة بن مسعود الثقفي فزعم أن المسلمين سيفرّون، وجعل يرمقهم وهو يتكلم. فلما رجع قال لقريش إنه وفد على قيصر وكسرى والنجاشي فما رأى ملكًا يعظّمه أصحابه هذا التعظيم، ونصحهم بالقبول. وأقبل سيد من كنانة، فاستقبلته البُدن المقلَّدة والناس يلبّون، فعاد يقول إنه لا ينبغي لهؤلاء أن يُصدّوا عن البيت.

  والحديبية هي الموضع المعروف اليوم بالشميسي، عند حدّ الحرم على طريق جدة القديم.
caveat_en: >-
  The exact place of the camp and the well is not known. The two accounts of the well are both in al-Bukhari, and may describe one occasion or two.
caveat_ar: >-
  لا يُعرف موضع المعسكر والبئر على التحديد. وخبرا البئر كلاهما في البخاري، وقد يكونان حادثة واحدة أو حادثتين.
sources:
  - collection: bukhari
    reference: '2731'
    search_phrase: ولكن حبسها حابس الفيل
  - collection: bukhari
    reference: '4150'
    search_phrase: فجلس علي شفيرها
  - collection: ibn_hisham
    reference: '2/310'
    search_phrase: فأخرج سهما من كنانته
  - collection: ibn_hisham
    reference: '2/312'
    search_phrase: وكان يومئذ سيد الأحابيش
  - collection: ibn_hisham
    reference: '2/313'
    search_phrase: عروة بن مسعود الثقفي
