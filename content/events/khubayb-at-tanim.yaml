sort_order: 990
category: other
era: conquest
site: tanim
title_en: Al-Raji‘ and the martyrdom of Khubayb
title_ar: يوم الرجيع واستشهاد خبيب
hijri_text_en: c. Safar 4 AH
hijri_text_ar: نحو صفر 4 هـ
greg_text_en: c. July 625 CE
greg_text_ar: نحو يوليو 625 م
aliases: [Khubaib ibn Adi, Raji, Asim ibn Thabit, Zayd ibn al-Dathinna, خبيب بن عدي, عاصم بن ثابت]
body_en: |
  Some months after Uhud the Prophet ﷺ sent out ten scouts under Asim ibn Thabit. Between Usfan and Makkah, archers of Banu Lihyan found the stones of Madinan dates at one of their halts, tracked them down and surrounded them on a hill, near the watering place of al-Raji‘. Asim refused an offer of safety, and was one of seven who died there. Three came down on the strength of the promise and were tied up with bowstrings. One resisted and was killed. The others, Khubayb ibn Adi and Zayd ibn al-Dathinna, were sold in Makkah to families who wanted revenge for Badr.

  While waiting for death Khubayb borrowed a razor. A small child of the house wandered over to him, and the mother was terrified to find the boy on his lap and the blade in his hand. “Are you afraid that I will kill him?” he said. “I would not do that.” She used to say that she had never seen a better prisoner, and that she had seen him eating grapes, in chains, when there was no fruit in Makkah.

  They took him outside the sanctuary to al-Tan‘im. He asked to pray two rak‘as, and said that he would have prayed longer but for their thinking him afraid. He prayed against his killers, and declared in verse that, dying as a Muslim, he did not care on which side he fell.

  Zayd was killed at the same place. Ibn Ishaq relates that Abu Sufyan asked whether he would not rather be at home, with Muhammad ﷺ there in his stead. He replied that he would not have him pricked by a thorn for it. Abu Sufyan said that he had never seen anyone so loved.
body_ar: |
  بعد أحد بأشهر بعث النبي ﷺ عشرة يستطلعون الأخبار، وأمّر عليهم عاصم بن ثابت رضي الله عنه. فلما كانوا بين عسفان ومكة وجد رماة من بني لحيان نوى تمر المدينة في منزل نزلوه، فاقتصّوا أثرهم وأحاطوا بهم على مرتفع قرب ماء الرجيع. فرفض عاصم أمانهم وقُتل في سبعة، ونزل ثلاثة على العهد فرُبطوا بأوتار القسي. وامتنع أحدهم فقتلوه، وباعوا الآخرَين، خبيب بن عدي وزيد بن الدَّثِنة رضي الله عنهما، بمكة لمن يطلب ثأر بدر.

  واستعار خبيب موسى للحلاقة وهو ينتظر القتل، فدرج إليه صبي من أهل البيت، وفزعت أمه حين رأته على فخذه والموسى في يده، فقال: «أتخشين أن أقتله؟ ما كنت لأفعل ذاك». وكانت تقول إنها ما رأت أسيرًا خيرًا منه، وإنها رأته يأكل عنبًا وهو موثق في الحديد وما بمكة يومئذ ثمرة.

  ثم خرجوا به من الحرم إلى التنعيم، فاستأذنهم أن يصلي ركعتين، وقال إنه لولا أن يظنوا به الجزع لزاد. ودعا على قاتليه، وأنشد أنه لا يبالي حين يُقتل مسلمًا على أي جنب كان مصرعه.

  وقُتل زيد في الموضع نفسه. ويروي ابن إسحاق أن أبا سفيان سأله: أيحب أن يكون في أهله ومحمد ﷺ مكانه؟ فأجاب أنه لا يحب أن تصيبه شوكة وهو جالس في أهله. فقال أبو سفيان إنه ما رأى أحدًا يُحَبّ مثل هذا الحب.
caveat_en: >-
  This follows al-Bukhari. In Ibn Ishaq they are six men, sent as teachers at the request of two tribes that then betrayed them. Al-Bukhari says only that Khubayb was killed outside the sanctuary; Ibn Ishaq names al-Tan‘im. Some date the ambush to late 3 AH.
caveat_ar: >-
  هذا سياق البخاري. وعند ابن إسحاق أنهم ستة بُعثوا معلّمين بطلب من قبيلتين غدرتا بهم. ولا يذكر البخاري إلا أن خبيبًا قُتل خارج الحرم، وابن إسحاق هو الذي سمّى التنعيم. ويؤرّخ بعضهم الحادثة بأواخر السنة الثالثة.
sources:
  - collection: bukhari
    reference: '4086'
    search_phrase: دعوني اصلي ركعتين
  - collection: bukhari
    reference: '3045'
    search_phrase: عشره رهط سريه عينا
  - collection: ibn_hisham
    reference: '2/169'
    search_phrase: رهط من عضل والقارة
  - collection: ibn_hisham
    reference: '2/170'
    search_phrase: على الرجيع ماء لهذيل
  - collection: ibn_hisham
    reference: '2/172'
    search_phrase: تصيبه شوكة تؤذيه
  - collection: ibn_hisham
    reference: '2/173'
    search_phrase: جاءوا به إلى التنعيم
  - collection: ibn_sad
    reference: '2/42'
    search_phrase: إلى الرجيع في صفر
