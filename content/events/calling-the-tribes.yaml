sort_order: 690
category: life_event
era: early_call
site: mina
title_en: Calling the tribes at the pilgrimage
title_ar: عرض نفسه على القبائل في الموسم
hijri_text_en: c. 3 BH
hijri_text_ar: نحو 3 قبل الهجرة
greg_text_en: c. 620 CE
greg_text_ar: نحو 620 م
aliases: [Arab tribes, Abu Lahab, Dhu al-Majaz, Majanna, Banu Amir, دعوة القبائل, ذو المجاز]
body_en: |
  Every year the pilgrimage brought the tribes of Arabia to Makkah, and the Prophet ﷺ went round their camps, at Mina and at the fairs of Ukaz, Majanna and Dhu al-Majaz. He was asking for shelter as well as belief. Jabir reported his words: “Is there no man who will take me to his people? Quraysh have prevented me from delivering the words of my Lord.”

  Rabi‘a ibn Ibad saw him at Mina as a youth. The Prophet ﷺ would stop at each camp, address the tribe by name and call it to worship God alone. Behind him came a handsome man with a squint and two braids, in a cloak from Aden, who waited until he had finished and then told the people not to listen. Rabi‘a asked his father who that was. It was the Prophet’s ﷺ uncle, Abu Lahab. The tribes drew their conclusion: his own family knew him best, and they did not follow him.

  Kinda and Kalb refused, and Banu Hanifa gave the rudest answer of all. A man of Banu Amir saw an opportunity, and asked whether, if they backed him and he won, power would pass to them after him. “The matter is God’s,” said the Prophet ﷺ. “He places it where He wills.” The man said that they would not bare their throats to the Arabs for someone else’s gain. When they told an elder at home what they had turned down, he put his hands to his head and asked where their judgement had been.

  He also sought out any visitor of note. Suwayd ibn Samit of Yathrib told him that he had something similar of his own, a scroll of the wisdom of Luqman. The Prophet ﷺ asked to hear it. “These are fine words,” he said, “and what I have is better.” He recited from the Quran, and Suwayd admired it. He was killed soon after his return, and some of his people believed that he died a Muslim.
body_ar: |
  كان موسم الحج يجمع قبائل العرب إلى مكة كل عام، فكان النبي ﷺ يتتبع منازلهم بمنى وفي أسواق عكاظ ومجنّة وذي المجاز، يسألهم الإيواء مع الإيمان. وقد روى جابر رضي الله عنه قوله: «ألا رجل يحملني إلى قومه؟ فإن قريشًا قد منعوني أن أبلّغ كلام ربي».

  ورآه ربيعة بن عِباد رضي الله عنه بمنى وهو غلام شاب، يقف على كل قبيلة فيناديها باسمها ويدعوها إلى عبادة الله وحده، وخلفه رجل أحول وضيء له ضفيرتان، عليه حلة عدنية، ينتظر حتى يفرغ ثم ينهى الناس عن السماع منه. فسأل الغلام أباه عنه، فقال: هذا عمه أبو لهب. فكانت القبائل تقول له إن عشيرته أعلم به، وهي لم تتبعه.

  وأبت عليه كندة وكلب، وكان بنو حنيفة أقبح العرب ردًّا. ورأى فيه رجل من بني عامر فرصة، فسأله: إن بايعوه ثم ظهر، أيكون لهم الأمر من بعده؟ فقال ﷺ: «الأمر إلى الله، يضعه حيث يشاء». فقال الرجل إنهم لن يعرّضوا نحورهم للعرب ليكون الأمر لغيرهم. فلما رجعوا وأخبروا شيخًا لهم بما ردّوا، وضع يديه على رأسه وسألهم أين كان رأيهم.

  وكان لا يسمع بقادم له اسم وشرف إلا تصدى له. ومن هؤلاء سويد بن صامت من أهل يثرب، قال له إن معه مثل الذي معه، يعني صحيفة فيها حكمة لقمان. فطلب النبي ﷺ أن يعرضها عليه، ثم قال: «إن هذا لكلام حسن، والذي معي أفضل من هذا»، وتلا عليه القرآن فاستحسنه. ولم يلبث سويد أن قُتل بعد رجوعه، وكان رجال من قومه يرون أنه مات مسلمًا.
caveat_en: >-
  These approaches went on over many seasons and in several places. The exchanges with particular tribes come from Ibn Ishaq, mostly without unbroken chains of narrators.
caveat_ar: >-
  تكرر ذلك في مواسم كثيرة ومواضع عدة. وأخبار القبائل بأعيانها من رواية ابن إسحاق، وأكثرها غير متصل الإسناد.
sources:
  - collection: abudawud
    reference: '4734'
    search_phrase: ألا رجل يحملني إلى قومه
    grade: sahih
  - collection: ibn_hisham
    reference: '1/423'
    search_phrase: وخلفه رجل أحول وضيء
  - collection: ibn_hisham
    reference: '1/424'
    search_phrase: أقبح عليه ردا منهم
  - collection: ibn_hisham
    reference: '1/425'
    search_phrase: الأمر إلى الله يضعه حيث يشاء
  - collection: ibn_sad
    reference: '1/168'
    search_phrase: بعكاظ ومجنة وذي المجاز
  - collection: ibn_hisham
    reference: '1/427'
    search_phrase: والذي معي أفضل من هذا
