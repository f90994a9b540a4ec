sort_order: 270
category: life_event
era: early_call
site: makkah
location_certainty: unknown
title_en: The first believers
title_ar: أول من آمن
hijri_text_en: c. 13 BH
hijri_text_ar: نحو 13 قبل الهجرة
greg_text_en: c. 610 CE
greg_text_ar: نحو 610 م
aliases: [first Muslims, first converts, Khadijah, Ali, Zaid, Abu Bakr, السابقون الأولون, الدعوة السرية]
body_en: |
  At first the Prophet ﷺ spoke of his mission privately, to those he could trust, and the first to believe were under his own roof. Khadija came before everyone. Ibn Ishaq says that God lightened his burden through her: whenever he was contradicted or called a liar and came home saddened, she steadied him, affirmed what he said and made people’s treatment of him seem a small thing. Jibril would one day bring her a greeting of peace from her Lord, with news of a house in Paradise free from noise and weariness.

  Next, in Ibn Ishaq’s order, came Ali, a boy of ten, and then Zayd ibn Haritha. From outside the household came Abu Bakr, son of Abu Quhafa, of the clan of Taym. The Prophet ﷺ is reported to have said that everyone he invited to Islam held back and thought it over, except Abu Bakr, who did not hesitate. He reminded the Companions of it long afterwards: “God sent me to you, and you said, ‘You are lying,’ while Abu Bakr said, ‘He has told the truth,’ and supported me with his life and his wealth.”

  For a while those known to follow him were very few. Ammar ibn Yasir remembered seeing the Prophet ﷺ when he had no one with him but five slaves, two women and Abu Bakr. Amr ibn Abasa of Sulaym, who already doubted the idols, rode to Makkah and found him keeping out of sight. He asked what he had been sent with, and was told: to keep the ties of kinship, to break the idols, and that God be worshipped alone. When he offered to stay and follow him, the Prophet ﷺ said that Amr could not do so yet, and should go home and return on hearing that he had prevailed. Amr next saw him in Madinah, and was recognised.
body_ar: |
  كان النبي ﷺ أول الأمر يذكر رسالته سرًّا لمن يطمئن إليه، فكان أول المؤمنين من أهل بيته. وسبقت خديجة رضي الله عنها الناس جميعًا. ويقول ابن إسحاق إن الله خفف بها عنه؛ فما سمع ردًّا أو تكذيبًا يحزنه ثم رجع إليها إلا ثبّتته وصدّقته وهوّنت عليه أمر الناس. وقد جاء جبريل عليه السلام فيما بعد يقرئها السلام من ربها، ويبشرها ببيت في الجنة لا صخب فيه ولا تعب.

  وتلاها، على ترتيب ابن إسحاق، علي رضي الله عنه وهو ابن عشر سنين، ثم زيد بن حارثة رضي الله عنه. ومن خارج البيت أسلم أبو بكر بن أبي قحافة التيمي رضي الله عنه. ويُروى أن النبي ﷺ قال إنه ما دعا أحدًا إلى الإسلام إلا توقف ونظر، غير أبي بكر فإنه لم يتردد. وذكّر أصحابه بذلك بعد زمن طويل فقال: «إن الله بعثني إليكم فقلتم: كذبت، وقال أبو بكر: صدق، وواساني بنفسه وماله».

  ومضت مدة لا يُعرف من أتباعه فيها إلا نفر قليل. فقد ذكر عمار بن ياسر رضي الله عنهما أنه رأى رسول الله ﷺ وما معه إلا خمسة أعبد وامرأتان وأبو بكر. وقدم مكةَ عمرو بن عبسة السُّلمي رضي الله عنه، وكان يرى عبادة الأوثان ضلالة، فوجده مستخفيًا، فسأله بأي شيء أُرسل، فقال: «أرسلني بصلة الأرحام، وكسر الأوثان، وأن يوحَّد الله لا يُشرك به شيء». فلما عرض أن يبقى معه ويتبعه أخبره النبي ﷺ أنه لا يستطيع ذلك يومئذ، وأمره أن يرجع إلى أهله ويأتيه إذا سمع بظهوره. فلقيه بعد ذلك بالمدينة فعرفه.
caveat_en: >-
  Who came first after Khadija has been debated since the earliest generations: al-Tirmidhi records one view naming Ali and another naming Abu Bakr. Many scholars reconcile them by calling Abu Bakr the first free man, Ali the first child and Zayd the first freed slave. Amr’s visit is undated, and may have come somewhat later.
caveat_ar: >-
  الخلاف في أول من أسلم بعد خديجة قديم؛ فقد روى الترمذي قولًا بأنه علي، وآخر بأنه أبو بكر. وجمع كثير من العلماء بينهما بأن أبا بكر أول الرجال الأحرار، وعليًّا أول الصبيان، وزيدًا أول الموالي، رضي الله عنهم. وليس لقدوم عمرو تاريخ، ولعله تأخر عن ذلك قليلًا.
sources:
  - collection: bukhari
    reference: '3857'
    search_phrase: خمسة أعبد وامرأتان وأبو بكر
  - collection: bukhari
    reference: '3661'
    search_phrase: وواساني بنفسه وماله
  - collection: muslim
    reference: '832'
    search_phrase: أرسلني بصلة الأرحام وكسر الأوثان
  - collection: bukhari
    reference: '3820'
    search_phrase: لا صخب فيه ولا نصب
  - collection: tirmidhi
    reference: '3735'
    search_phrase: أول من أسلم علي
    grade: sahih
  - collection: ibn_hisham
    reference: '1/240'
    search_phrase: وتهون عليه أمر الناس
  - collection: ibn_hisham
    reference: '1/243'
    search_phrase: سرا إلى من يطمئن إليه
  - collection: ibn_hisham
    reference: '1/245'
    search_phrase: وهو يومئذ ابن عشر سنين
  - collection: ibn_hisham
    reference: '1/247'
    search_phrase: ثم أسلم زيد بن حارثة
  - collection: ibn_hisham
    reference: '1/249'
    search_phrase: ثم أسلم أبو بكر
  - collection: ibn_hisham
    reference: '1/252'
    search_phrase: ما عكم عنه حين ذكرته له
