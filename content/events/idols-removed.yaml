sort_order: 1220
category: conquest
era: conquest
site: kaaba
title_en: The Kaaba is cleared of idols
title_ar: تطهير الكعبة من الأصنام
hijri_text_en: Ramadan 8 AH
hijri_text_ar: رمضان 8 هـ
greg_text_en: January 630 CE
greg_text_ar: يناير 630 م
aliases: [Hubal, 360 idols, Key of the Kaaba, Uthman ibn Talha, تحطيم الأصنام, هبل, مفتاح الكعبة, عثمان بن طلحة]
body_en: |
  Once the town was calm, the Prophet ﷺ rode down from upper Makkah to the mosque and circled the Kaaba seven times on his camel, touching the corner of the Black Stone with a crooked staff. Ibn Mas‘ud said that three hundred and sixty idols stood around the House. The Prophet ﷺ thrust at them with a stick as he passed, reciting that truth had come and falsehood had vanished. The greatest of them, Ibn Sa‘d notes, was Hubal.

  He would not enter the Kaaba while there were idols in it, and ordered them carried out. With them came images of Ibrahim and Isma‘il holding divining arrows. Those who made them, he said, knew very well that the two had never drawn lots in that way.

  He went in with Usama ibn Zayd, Bilal and Uthman ibn Talha, whose family were the Kaaba’s doorkeepers, and stayed a long while. When he came out people raced for the door. Abdullah ibn Umar was first through it, found Bilal standing behind it and asked where the Prophet ﷺ had prayed. Bilal showed him the spot. “I forgot to ask him how many prostrations he had made,” Ibn Umar said afterwards.

  Ibn Ishaq relates that Ali asked for the doorkeeping to be given to their own clan, which already supplied the pilgrims’ water. The Prophet ﷺ called for Uthman ibn Talha instead: “Here is your key, Uthman. Today is a day of kindness and of keeping faith.” The same clan, known as Banu Shayba, holds the key today.
body_ar: |
  لما اطمأن الناس أقبل النبي ﷺ من أعلى مكة إلى المسجد، فطاف بالكعبة سبعًا على راحلته يستلم الركن بعصا معقوفة في يده. وأخبر ابن مسعود رضي الله عنه أنه كان حول البيت ثلاثمئة وستون صنمًا، فجعل النبي ﷺ يطعنها بعود وهو يتلو أن الحق جاء والباطل زهق. ويذكر ابن سعد أن أعظمها كان هبل.

  وأبى أن يدخل الكعبة وفيها الأصنام، فأمر بها فأُخرجت، وأُخرجت معها صورة إبراهيم وإسماعيل عليهما السلام وفي أيديهما الأزلام، فأخبر أن من صوّروهما قد علموا أنهما ما استقسما بها قط.

  ثم دخل ومعه أسامة بن زيد وبلال وعثمان بن طلحة، وهو من حجبة البيت، رضي الله عنهم، فمكث طويلًا. فلما خرج تسابق الناس إلى الباب، فكان عبد الله بن عمر رضي الله عنهما أول من دخل، فوجد بلالًا قائمًا وراء الباب، فسأله أين صلى النبي ﷺ، فأشار إلى الموضع. قال ابن عمر: «فنسيت أن أسأله كم صلى من سجدة».

  ويروي ابن إسحاق أن عليًّا رضي الله عنه سأل أن تُجمع لقومه الحجابة مع سقاية الحاج، فدعا النبي ﷺ عثمان بن طلحة وقال: «هاك مفتاحك يا عثمان، اليوم يوم برّ ووفاء». وما زال المفتاح في أهل هذا البيت، ويُعرفون ببني شيبة.
caveat_en: >-
  Bilal says that the Prophet ﷺ prayed inside the Kaaba, and Ibn Abbas that he only glorified God there; al-Bukhari records both. The words spoken on returning the key come without a complete chain of narrators.
caveat_ar: >-
  في صحيح البخاري عن بلال أن النبي ﷺ صلى داخل الكعبة، وفيه عن ابن عباس أنه كبّر في نواحيها ولم يصلِّ. أما الكلمات التي قيلت عند ردّ المفتاح فمروية بغير إسناد متصل.
sources:
  - collection: bukhari
    reference: '4287'
    search_phrase: ستون وثلاثمائة نصب
  - collection: bukhari
    reference: '4288'
    search_phrase: أبى أن يدخل البيت وفيه الآلهة
  - collection: bukhari
    reference: '4289'
    search_phrase: فوجد بلالا وراء الباب قائما
  - collection: ibn_hisham
    reference: '2/411'
    search_phrase: يستلم الركن بمحجن في يده
  - collection: ibn_hisham
    reference: '2/412'
    search_phrase: هاك مفتاحك يا عثمان
  - collection: ibn_sad
    reference: '2/104'
    search_phrase: وكان أعظمها هبل
verses:
  - surah: 17
    ayah: 81
    relation: recited
    meaning_en: 'And say: The truth is here, and what is false has perished. What is false never lasts.'
  - surah: 34
    ayah: 49
    relation: recited
    meaning_en: "Say: Truth has come, and falsehood can neither begin anything nor bring anything back."
