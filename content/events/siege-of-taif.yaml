sort_order: 1320
category: battle
era: conquest
site: taif
title_en: The siege of Ta’if
title_ar: حصار الطائف
hijri_text_en: Shawwal 8 AH
hijri_text_ar: شوال 8 هـ
greg_text_en: c. February 630 CE
greg_text_ar: نحو فبراير 630 م
aliases: [Taif, Thaqif, Abu Bakra, غزوة الطائف, ثقيف, أبو بكرة]
body_en: |
  Thaqif fell back on Ta’if, where they had repaired their fortress and stored a year’s provisions, and shut the gates. The Prophet ﷺ followed by way of Nakhla and Qarn. His first camp lay within bowshot of the wall, and the arrows came down like a swarm of locusts. After men had been killed he moved to the place where the town’s mosque was later built.

  The biographers say that he set up a catapult. A party crept up to the wall under a movable shelter to breach it, but the defenders dropped red-hot iron on them and shot them as they ran out. He ordered the vineyards cut, then stopped when Thaqif begged him to leave them for the sake of God and kinship. A crier announced that any slave who came out would be free, and twenty-three did so, among them Abu Bakra.

  The town held. Ibn Umar said that when the Prophet ﷺ announced that they would go home, the men protested at leaving it untaken. “Then go out and fight in the morning,” he said. They did, and came back wounded. When he said again that they would leave the next day, they were delighted, and he laughed.

  As they set off, someone asked him to curse Thaqif. According to Ibn Ishaq he said, “O God, guide Thaqif and bring them.” The Mosque of Ibn Abbas, in the centre of Ta’if, is held to mark the camp.
body_ar: |
  لجأت ثقيف إلى الطائف وأغلقت أبوابها، وكانت قد رمّمت حصنها وادّخرت فيه مؤونة سنة. وتبعهم النبي ﷺ على طريق نخلة وقرن، فعسكر أول الأمر في مرمى السهام من السور، فانهال النبل كأنه سرب جراد. فلما قُتل ناس من أصحابه تحوّل إلى الموضع الذي بُني فيه مسجد الطائف من بعد.

  ويذكر أصحاب السير أنه نصب المنجنيق. وزحف نفر إلى السور تحت دبابة، وهي آلة يحتمون بها، ليخرقوه، فألقى عليهم المدافعون الحديد المحمى، ورموهم بالنبل حين خرجوا من تحتها. وأمر بقطع الأعناب، ثم كفّ حين سألته ثقيف أن يدعها لله وللرحم. ونادى مناديه أن من خرج من العبيد فهو حر، فخرج ثلاثة وعشرون، منهم أبو بكرة رضي الله عنه.

  وامتنع البلد. قال ابن عمر رضي الله عنهما إن النبي ﷺ لما أعلن الرجوع ثقل على الناس أن يذهبوا ولم يفتحوه، فقال: «اغدوا على القتال». فغدوا فأصابتهم جراح، فلما قال إنهم راجعون غدًا أعجبهم ذلك، فضحك.

  وسأله رجل عند الرحيل أن يدعو على ثقيف، فقال فيما يرويه ابن إسحاق: «اللهم اهدِ ثقيفًا وائتِ بهم». ويُذكر أن مسجد ابن عباس في وسط الطائف قائم في موضع المعسكر.
caveat_en: >-
  The siege is variously said to have lasted seventeen, eighteen, over twenty or forty days. Twenty-three is al-Bukhari’s figure for those who came out; Ibn Sa‘d says fewer than twenty. The details of the fighting and the closing prayer come from the biographers, without complete chains of narrators. Al-Tirmidhi has a shorter form of the prayer, whose strength is disputed.
caveat_ar: >-
  قيل في مدة الحصار سبعة عشر يومًا، وثمانية عشر، وبضعة وعشرون، وأربعون. والذين خرجوا ثلاثة وعشرون عند البخاري، وبضعة عشر عند ابن سعد. وتفاصيل القتال والدعاء الأخير من رواية أصحاب السير بأسانيد غير متصلة، وعند الترمذي لفظ أقصر للدعاء اختُلف في ثبوته.
sources:
  - collection: bukhari
    reference: '4325'
    search_phrase: اغدوا على القتال
  - collection: bukhari
    reference: '4326'
    search_phrase: ثالث ثلاثة وعشرين من الطائف
  - collection: ibn_hisham
    reference: '2/482'
    search_phrase: فحاصرهم بضعا وعشرين ليلة
  - collection: ibn_hisham
    reference: '2/483'
    search_phrase: سكك الحديد محماة بالنار
  - collection: ibn_hisham
    reference: '2/488'
    search_phrase: اللهم اهد ثقيفا
  - collection: ibn_sad
    reference: '2/120'
    search_phrase: فإني أدعها لله وللرحم
  - collection: ibn_sad
    reference: '2/121'
    search_phrase: على أهل الطائف أربعين يوما
  - collection: muslim
    reference: '1059'
    search_phrase: فحاصرناهم أربعين ليلة
  - collection: tirmidhi
    reference: '3942'
    search_phrase: اللهم اهد ثقيفا
    grade: daif
