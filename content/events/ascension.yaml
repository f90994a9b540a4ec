sort_order: 720
category: revelation
era: early_call
site: aqsa
title_en: The Ascension and the five prayers
title_ar: المعراج وفرض الصلوات الخمس
hijri_text_en: c. 2 BH
hijri_text_ar: نحو 2 قبل الهجرة
greg_text_en: c. 621 CE
greg_text_ar: نحو 621 م
aliases: [Miraj, Meraj, Isra and Miraj, Sidrat al-Muntaha, Salah, الإسراء والمعراج, سدرة المنتهى]
body_en: |
  From Jerusalem, the Prophet ﷺ related, Jibril took him up to the lowest heaven and asked for its gate to be opened. He was asked who he was, who was with him, and whether his companion had been sent for. The same questions were put at each of the seven heavens, and in each a prophet welcomed him.

  In the first was Adam, who greeted him as a righteous son. In the second were the cousins Yahya and Isa, in the third Yusuf, in the fourth Idris, in the fifth Harun and in the sixth Musa. In the seventh he found Ibrahim, leaning against the Frequented House, which seventy thousand angels enter each day and never return to.

  Abu Dharr’s version describes Adam seated between two great crowds, the souls of his descendants. When he looked to his right, at the people of Paradise, he laughed, and when he looked to his left, at the people of the Fire, he wept.

  He was taken on to the Lote Tree of the Utmost Boundary, with leaves like elephants’ ears and fruit like great jars. When God’s command covered it, he said, it was transformed, and no creature could describe its beauty. He reached a height where he could hear the scratching of pens. There fifty prayers a day were laid on him and his community.

  On the way down Musa asked what he had been commanded. He had tried people before, he said, and had struggled hard with the Children of Israel; the Prophet’s ﷺ followers would never manage fifty. He should go back and ask for less. The Prophet ﷺ went back and forth between Musa and his Lord until the fifty had become five. Musa urged him to return once more. “I have asked my Lord until I am ashamed,” he answered. “I am content, and I submit.”

  The five, he was told, would each count as ten, and so would still be fifty. Ibn Mas‘ud said that the Prophet ﷺ was given three things that night: the five daily prayers, the closing verses of Surah al-Baqara, and forgiveness of grave sins for those of his community who set nothing beside God.
body_ar: |
  حدّث النبي ﷺ أن جبريل عليه السلام عرج به من بيت المقدس إلى السماء الدنيا فاستفتح، فسُئل من هو، ومن معه، وهل أُرسل إليه. وتكرر السؤال عند كل سماء من السبع، وفي كل واحدة نبي يرحب به.

  فلقي في الأولى آدم، فرحّب به ودعاه بالابن الصالح، وفي الثانية ابنَي الخالة يحيى وعيسى، وفي الثالثة يوسف، وفي الرابعة إدريس، وفي الخامسة هارون، وفي السادسة موسى، وفي السابعة إبراهيم، عليهم السلام. وكان إبراهيم مسندًا ظهره إلى البيت المعمور، الذي يدخله كل يوم سبعون ألف ملك لا يعودون إليه.

  وفي حديث أبي ذر رضي الله عنه أنه رأى آدم قاعدًا بين جمعين عظيمين، هما أرواح بنيه، فإذا نظر عن يمينه إلى أهل الجنة ضحك، وإذا نظر عن شماله إلى أهل النار بكى.

  ثم ذُهب به إلى سدرة المنتهى، فإذا ورقها كآذان الفيلة وثمرها كالقلال، فلما غشيها من أمر الله ما غشي تغيّرت، فما يستطيع أحد من الخلق أن يصف حسنها. وبلغ مستوى يسمع فيه صريف الأقلام، وفُرضت عليه وعلى أمته خمسون صلاة كل يوم.

  فلما نزل سأله موسى عما أُمر به، وأخبره أنه جرّب الناس قبله وعالج بني إسرائيل أشد المعالجة، وأن أمته لا تطيق ذلك، وأشار عليه أن يسأل ربه التخفيف. فلم يزل يرجع بين ربه وبين موسى حتى صارت خمسًا. وحثّه موسى على الرجوع مرة أخرى، فقال: «سألت ربي حتى استحييت، ولكن أرضى وأسلّم».

  وأُخبر أن كل صلاة منها بعشر، فهي خمسون في الأجر. وذكر ابن مسعود رضي الله عنه أنه ﷺ أُعطي تلك الليلة ثلاثًا: الصلوات الخمس، وخواتيم سورة البقرة، ومغفرة الكبائر لمن لم يشرك بالله من أمته شيئًا.
caveat_en: >-
  The date is as uncertain as that of the Night Journey. The versions differ on which prophet was in which heaven, and on the steps by which the prayers were reduced.
caveat_ar: >-
  الخلاف في تاريخه كالخلاف في تاريخ الإسراء. وتختلف الروايات في منازل بعض الأنبياء من السماوات، وفي مقدار ما خُفف من الصلوات كل مرة.
sources:
  - collection: bukhari
    reference: '3887'
    search_phrase: سألت ربي حتى استحييت
  - collection: bukhari
    reference: '349'
    search_phrase: أسمع فيه صريف الأقلام
  - collection: muslim
    reference: '162'
    search_phrase: مسندا ظهره إلى البيت المعمور
  - collection: muslim
    reference: '173'
    search_phrase: وأعطي خواتيم سورة البقرة
verses:
  - surah: 53
    ayah: 14
    relation: related
    meaning_en: Beside the lote tree that marks the final limit,
  - surah: 53
    ayah: 15
    relation: related
    meaning_en: close to the Garden where the blessed find their home,
  - surah: 53
    ayah: 16
    relation: related
    meaning_en: when the tree was covered by what covered it,
  - surah: 53
    ayah: 17
    relation: related
    meaning_en: his gaze did not swerve, nor did it go too far.
  - surah: 53
    ayah: 18
    relation: related
    meaning_en: What he saw was truly among his Lord’s mightiest signs.
