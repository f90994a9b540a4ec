sort_order: 300
category: revelation
era: early_call
site: makkah
location_certainty: unknown
title_en: Surah al-Duha is revealed
title_ar: نزول سورة الضحى
hijri_text_en: c. 12 BH
hijri_text_ar: نحو 12 قبل الهجرة
greg_text_en: c. 611 CE
greg_text_ar: نحو 611 م
aliases: [Duha, Dhuha, Ad-Duha, Zuha, morning light, والضحى]
body_en: |
  The Prophet ﷺ used to rise at night to pray. Jundub ibn Sufyan relates that he once fell ill and did not get up for two or three nights. A woman came and taunted him: she hoped, she said, that his devil had left him, for she had not seen it come near him in all that time. In another wording of the report Jibril was slow in coming, and the idolaters put it about that he had been abandoned.

  The reply was Surah al-Duha, eleven short verses addressed to him alone. It opens with an oath by the brightness of morning and the stillness of night, and assures him that his Lord has neither left him nor turned against him. What lies ahead will be better than what has gone before, and he will be given so much that he is satisfied.

  Then it turns to his own life for proof. He had been an orphan and was sheltered, had not known the way and was guided, had been in need and was provided for. Three duties answer the three gifts: he must not oppress the orphan or drive away the one who asks, and he must speak of his Lord’s favour. Ibn Ishaq understands that favour as prophethood, and says that he went on to tell of it quietly to those of his family with whom he felt safe.
body_ar: |
  كان النبي ﷺ يقوم من الليل يصلي. ويروي جندب بن سفيان رضي الله عنه أنه مرض مرة فلم يقم ليلتين أو ثلاثًا، فجاءته امرأة شامتة تقول إنها ترجو أن يكون شيطانه قد تركه، فإنها لم تره قربه في تلك الليالي. وفي لفظ آخر أن جبريل عليه السلام أبطأ عليه، فأشاع المشركون أنه قد تُرك.

  فجاء الجواب في سورة الضحى، وهي إحدى عشرة آية قصيرة تخاطبه وحده. تبدأ بالقسم بضياء النهار وسكون الليل، وتطمئنه إلى أن ربه لم يتركه ولم يبغضه، وأن ما ينتظره خير مما مضى، وأنه سيُعطى حتى يرضى.

  ثم تستشهد بحياته هو: فقد كان يتيمًا فآواه الله، ولم يكن يعرف الطريق فهداه، وكان محتاجًا فأغناه. وتقابل النعمَ الثلاث وصايا ثلاث: ألا يظلم اليتيم، وألا يزجر السائل، وأن يتحدث بفضل ربه. ويفسّر ابن إسحاق هذا الفضل بالنبوة، ويقول إنه جعل يذكرها سرًّا لمن يطمئن إليه من أهله.
caveat_en: >-
  The reports give no date. Ibn Ishaq connects the surah with the first pause in revelation, but al-Bukhari and Muslim describe a gap of only a few nights, which is usually taken to be a separate, later one.
caveat_ar: >-
  لا تذكر الروايات تاريخًا. ويربط ابن إسحاق السورة بفترة الوحي الأولى، لكن الذي عند البخاري ومسلم انقطاع ليالٍ قليلة، والمشهور أنه انقطاع آخر وقع بعدها.
sources:
  - collection: bukhari
    reference: '4950'
    search_phrase: فلم يقم ليلتين أو ثلاثا
  - collection: muslim
    reference: '1797'
    search_phrase: فقال المشركون قد ودع محمد
  - collection: ibn_hisham
    reference: '1/241'
    search_phrase: فجاءه جبريل بسورة الضحى
  - collection: ibn_hisham
    reference: '1/243'
    search_phrase: سرا إلى من يطمئن إليه
verses:
  - surah: 93
    ayah: 1
    relation: revealed
    meaning_en: By the bright light of morning,
  - surah: 93
    ayah: 2
    relation: revealed
    meaning_en: and by the night when it settles into stillness,
  - surah: 93
    ayah: 3
    relation: revealed
    meaning_en: your Lord has not left you, and He has not come to hate you.
  - surah: 93
    ayah: 4
    relation: revealed
    meaning_en: What comes last will be better for you than what came first,
  - surah: 93
    ayah: 5
    relation: revealed
    meaning_en: and your Lord will give to you until you are satisfied.
