sort_order: 450
category: revelation
era: early_call
site: makkah
location_certainty: unknown
title_en: The prostration at Surah al-Najm
title_ar: السجود في سورة النجم
hijri_text_en: Ramadan, c. 8 BH
hijri_text_ar: رمضان، نحو 8 قبل الهجرة
greg_text_en: c. 615 CE
greg_text_ar: نحو 615 م
aliases: [An-Najm, The Star, Sajda, Gharaniq, سجدة النجم]
body_en: |
  Surah al-Najm, “The Star”, ends with a command to bow down before God. Ibn Mas‘ud said that it was the first surah revealed with such a prostration in it. The Prophet ﷺ recited it in Makkah and prostrated himself, and those around him did the same. According to Ibn Abbas, the idolaters went down along with the Muslims.

  One old man stayed upright. He scooped up a handful of pebbles or dust, lifted it to his forehead and said, “This is enough for me.” Ibn Mas‘ud, who later saw him killed still an unbeliever, is the source of the story, and one version names the man as Umayya ibn Khalaf.

  Word of the scene crossed the sea, and by the time it reached the refugees in Abyssinia it had become a report that Makkah had accepted Islam. They set out for home, arriving, Ibn Sa‘d says, in Shawwal, only three months after they had left. Close to the city they learned that the news was false. Having come so far they went on, but none could enter except in secret or under someone’s protection, and their clans soon treated them harshly.

  Abu Salama was sheltered by Abu Talib, his mother’s brother. Uthman ibn Maz‘un had the protection of al-Walid ibn al-Mughira, but Ibn Ishaq relates that he could not bear to walk about in safety while his fellow believers suffered, and publicly gave it back. He was soon struck in the eye in a quarrel. When al-Walid remarked that he could have been spared that, he replied that his good eye was in need of what had befallen its sister in God’s cause.
body_ar: |
  تُختم سورة النجم بالأمر بالسجود لله، وقد ذكر ابن مسعود رضي الله عنه أنها أول سورة أُنزلت فيها سجدة. قرأها النبي ﷺ بمكة فسجد، وسجد من حوله، ويروي ابن عباس رضي الله عنهما أن المشركين سجدوا مع المسلمين.

  وبقي شيخ واحد لم يسجد، بل أخذ كفًّا من حصى أو تراب فرفعه إلى جبهته وقال: «يكفيني هذا». قال ابن مسعود إنه رآه بعد ذلك قُتل كافرًا، وفي إحدى الروايات أنه أمية بن خلف.

  وعبر خبر السجدة البحر، فبلغ المهاجرين في الحبشة أن أهل مكة قد أسلموا. فخرجوا راجعين، وقدموا فيما يذكر ابن سعد في شوال، بعد ثلاثة أشهر من خروجهم. فلما دنوا من مكة علموا أن الخبر باطل، فمضوا إليها، ولم يدخلها أحد منهم إلا مستخفيًا أو في جوار، ثم اشتدت عليهم عشائرهم وآذتهم.

  ودخل أبو سلمة رضي الله عنه في جوار خاله أبي طالب. ودخل عثمان بن مظعون رضي الله عنه في جوار الوليد بن المغيرة، لكن ابن إسحاق يروي أنه لم يطق أن يغدو ويروح آمنًا وأهل دينه يلقون الأذى، فردّ عليه جواره علانية. ولم يلبث أن لطمه رجل في خصومة فأصاب عينه، فلما قال له الوليد إنه كان في غنى عن ذلك، أجابه: «بل والله إن عيني الصحيحة لفقيرة إلى مثل ما أصاب أختها في الله».
caveat_en: >-
  Some early books, Ibn Sa‘d’s among them, add that words praising the idols were slipped into the recitation (the story of the “cranes”, or “satanic verses”). It has no sound, unbroken chain of narrators, is absent from al-Bukhari’s reports and from Ibn Hisham, and is rejected by most Muslim scholars. The month, and the link between the prostration and the refugees’ return, come from Ibn Sa‘d.
caveat_ar: >-
  تزيد بعض الكتب المبكرة، ومنها طبقات ابن سعد، أن كلمات في مدح الأصنام أُلقيت في التلاوة، وهي «قصة الغرانيق». وليس لها إسناد صحيح متصل، ولا ذكر لها في روايات البخاري ولا عند ابن هشام، وقد ردّها أكثر علماء المسلمين. وتحديد الشهر، وربط عودة المهاجرين بالسجدة، عن ابن سعد.
sources:
  - collection: bukhari
    reference: '1067'
    search_phrase: أخذ كفا من حصى أو تراب
  - collection: bukhari
    reference: '4862'
    search_phrase: وسجد معه المسلمون والمشركون
  - collection: bukhari
    reference: '4863'
    search_phrase: أول سورة أنزلت فيها سجدة
  - collection: ibn_hisham
    reference: '1/364'
    search_phrase: إلا بجوار أو مستخفيا
  - collection: ibn_sad
    reference: '1/160'
    search_phrase: تلك الغرانيق العلى
  - collection: ibn_sad
    reference: '1/161'
    search_phrase: وكانت السجدة في شهر رمضان
  - collection: ibn_hisham
    reference: '1/369'
    search_phrase: دخل بجوار من الوليد
  - collection: ibn_hisham
    reference: '1/370'
    search_phrase: فاردد علي جواري علانية
  - collection: ibn_hisham
    reference: '1/371'
    search_phrase: إن عيني الصحيحة لفقيرة
verses:
  - surah: 53
    ayah: 59
    relation: recited
    meaning_en: Is it at these words that you wonder,
  - surah: 53
    ayah: 60
    relation: recited
    meaning_en: and laugh instead of weeping,
  - surah: 53
    ayah: 61
    relation: recited
    meaning_en: lost in your own distractions?
  - surah: 53
    ayah: 62
    relation: recited
    meaning_en: Then bow down to God, and worship.
