sort_order: 890
category: life_event
era: conquest
site: madinah
title_en: Brotherhood of Emigrants and Helpers
title_ar: المؤاخاة بين المهاجرين والأنصار
hijri_text_en: c. 1 AH
hijri_text_ar: نحو 1 هـ
greg_text_en: c. 623 CE
greg_text_ar: نحو 623 م
aliases: [Muakhat, Ansar, Muhajirun, Abd al-Rahman ibn Awf, الإخاء, عبد الرحمن بن عوف]
body_en: |
  The Emigrants reached Madinah empty-handed, while their hosts, the Helpers, owned land and palm groves. The Prophet ﷺ joined them in pairs as brothers, pledged to support each other. Anas remembered the pact being made in his family’s house, and Ibn Sa‘d counts ninety men, or a hundred, half from each side. Ibn Ishaq pairs Abu Bakr with Kharija, Umar with Itban ibn Malik and Mus‘ab with Abu Ayyub, and relates that the Prophet ﷺ took Ali’s hand and called him his own brother.

  Abd al-Rahman ibn Awf was given Sa‘d ibn al-Rabi‘, who said that he was the richest of the Helpers and offered him half of all he owned. “May God bless you in your family and your wealth,” Abd al-Rahman replied. “Where is your market?” He came back from it with a profit in dried curds and clarified butter, went again morning after morning, and in time could afford to marry.

  The Helpers also proposed dividing their palms with the newcomers. The Prophet ﷺ refused, and it was agreed that the trees would stay with their owners and the harvest would be shared. At first the brothers even inherited from one another ahead of their own relatives. Ibn Abbas explains that a later revelation returned inheritance to the family, leaving the duty of help and good counsel. The ties lasted: when Umar, as caliph, drew up the army’s registers, Bilal asked to be listed with Abu Ruwayha, the brother whom the Prophet ﷺ had given him.
body_ar: |
  قدم المهاجرون المدينة وليس بأيديهم شيء، وكان الأنصار أهل أرض ونخل. فآخى النبي ﷺ بينهم اثنين اثنين على المواساة. ويذكر أنس رضي الله عنه أن ذلك عُقد في دارهم، ويعدّهم ابن سعد تسعين رجلًا أو مئة، نصفهم من كل فريق. وعند ابن إسحاق أن أبا بكر أخو خارجة، وعمر أخو عتبان بن مالك، ومصعبًا أخو أبي أيوب، وأن النبي ﷺ أخذ بيد علي وسمّاه أخاه، رضي الله عنهم.

  وكان أخو عبد الرحمن بن عوف سعدَ بن الربيع رضي الله عنهما، فأخبره سعد أنه أكثر الأنصار مالًا وعرض عليه نصفه، فقال عبد الرحمن: «بارك الله لك في أهلك ومالك، أين سوقكم؟». فما رجع منها إلا بربح من أَقِط وسمن، ثم تابع الغدوّ إليها حتى تيسّر له أن يتزوج.

  وعرض الأنصار أن يُقسم نخلهم بينهم وبين إخوانهم، فأبى النبي ﷺ، واتفقوا على أن يبقى النخل لأهله ويشتركوا في الثمر. وكان المتآخيان في أول الأمر يتوارثان دون ذوي الرحم، ويبيّن ابن عباس رضي الله عنهما أن الوحي ردّ الميراث بعد ذلك إلى القرابة، وبقي حق النصرة والنصيحة. ودامت هذه الصلات؛ فلما دوّن عمر الدواوين في خلافته طلب بلال أن يُكتب مع أبي رويحة رضي الله عنهما، للأخوّة التي عقدها النبي ﷺ بينهما.
caveat_en: >-
  Ibn Ishaq gives his list of pairs without naming his sources. The verse below praises the Helpers, but was revealed later.
caveat_ar: >-
  أورد ابن إسحاق أسماء المتآخين بلا إسناد. والآية المذكورة في الثناء على الأنصار نزلت بعد ذلك.
sources:
  - collection: bukhari
    reference: '3780'
    search_phrase: بارك الله لك في اهلك ومالك
  - collection: bukhari
    reference: '2294'
    search_phrase: بين قريش والانصار في داري
  - collection: bukhari
    reference: '3782'
    search_phrase: اقسم بيننا وبينهم النخل
  - collection: bukhari
    reference: '2292'
    search_phrase: الا النصر والرفاده والنصيحه
  - collection: bukhari
    reference: '2630'
    search_phrase: وكانت الانصار اهل الارض والعقار
  - collection: ibn_hisham
    reference: '1/505'
    search_phrase: تآخوا في الله أخوين أخوين
  - collection: ibn_hisham
    reference: '1/506'
    search_phrase: ومصعب بن عمير بن هاشم
  - collection: ibn_hisham
    reference: '1/507'
    search_phrase: مع أبي رويحة لا أفارقه
  - collection: ibn_sad
    reference: '1/184'
    search_phrase: وكانوا تسعين رجلا
verses:
  - surah: 59
    ayah: 9
    relation: related
    meaning_en: Those who were settled in the city and in faith before them love those who emigrate to them, and find no wish in their hearts for what the others are given. They put them before themselves even when they are in need. Whoever is saved from the greed of his own soul, it is they who succeed.
