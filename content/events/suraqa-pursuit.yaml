sort_order: 850
category: life_event
era: early_call
site: qudayd
title_en: Suraqa’s pursuit
title_ar: سراقة في أثر الركب
hijri_text_en: Rabi al-Awwal 1 AH
hijri_text_ar: ربيع الأول 1 هـ
greg_text_en: September 622 CE
greg_text_ar: سبتمبر 622 م
aliases: [Suraqah ibn Malik, Suraka, Hijra, سراقة بن مالك, الهجرة]
body_en: |
  Messengers from Quraysh had carried word of the reward to the tribes along the road. Suraqa ibn Malik was sitting with his people, Banu Mudlij, when a man reported seeing figures by the coast who might be Muhammad ﷺ and his companions. Suraqa, who tells the story himself, knew at once that they were. He said that they were only some men of their acquaintance, waited a while, and then left by the back of his house with his spear held low.

  As he closed on them his horse stumbled and threw him. He drew lots with his divining arrows, disliked the answer and rode on regardless. He came near enough to hear the Prophet ﷺ reciting; the Prophet ﷺ never turned round, while Abu Bakr kept looking back. Then the horse’s forelegs sank into the ground up to the knees. When it struggled free, dust rose from the spot like smoke. Suraqa was now sure that this man’s cause would prevail, and he called out that they had nothing to fear from him.

  He told them what people were planning and offered provisions. They took nothing, and the Prophet ﷺ asked only that he keep their route secret. Suraqa wanted a written promise of safety, and Amir ibn Fuhayra wrote one on a piece of leather. On his way home he turned back every searcher he met. Anas said that he began the day hunting the Prophet ﷺ and ended it guarding him. Eight years later he came to al-Ji‘rana holding up that document, and became a Muslim.
body_ar: |
  بلّغت رسل قريش خبر الجائزة قبائلَ الطريق. وكان سراقة بن مالك رضي الله عنه، ولم يكن أسلم بعد، جالسًا في قومه بني مدلج حين أخبرهم رجل أنه رأى أشخاصًا بالساحل يظنهم محمدًا ﷺ وأصحابه. وعرف سراقة، وهو راوي القصة، أنهم هم، لكنه زعم أنهم رجال يعرفونهم، ثم تمهّل قليلًا وخرج من ظهر بيته خافضًا رمحه.

  فلما دنا منهم عثرت به فرسه فسقط، فاستقسم بالأزلام فخرج له ما يكره، فعصاها ومضى. واقترب حتى سمع قراءة النبي ﷺ وهو لا يلتفت، وأبو بكر رضي الله عنه يكثر الالتفات، فساخت يدا الفرس في الأرض إلى الركبتين، ولما نهضت ارتفع من موضعهما غبار كالدخان. فأيقن سراقة أن أمر هذا الرجل سيظهر، وناداهم بالأمان.

  وأخبرهم بما يريده الناس بهم وعرض عليهم الزاد، فلم يأخذوا شيئًا، ولم يسأله النبي ﷺ إلا أن يكتم خبرهم. وطلب سراقة كتاب أمان، فكتبه له عامر بن فهيرة رضي الله عنه في رقعة من جلد. ثم رجع يردّ كل من لقيه من الطالبين، حتى ذكر أنس رضي الله عنه أنه كان أول النهار يطارد النبي ﷺ وصار آخره حارسًا له. وبعد ثماني سنين جاء الجعرانة رافعًا ذلك الكتاب، فأسلم.
caveat_en: >-
  The popular story that Suraqa was promised the Persian emperor’s bracelets is not in these reports, and is passed on without an unbroken chain of narrators. In Ibn Ishaq’s version it is Abu Bakr who writes the document. Ibn Sa‘d places the pursuit just after Qudayd; the spot is not known.
caveat_ar: >-
  ما اشتهر من وعد سراقة بسواري كسرى ليس في هذه الروايات، وإنما يُروى بإسناد غير متصل. وفي رواية ابن إسحاق أن كاتب الكتاب أبو بكر. ويجعل ابن سعد المطاردة بُعيد قُديد، وموضعها غير معروف على التحديد.
sources:
  - collection: bukhari
    reference: '3906'
    search_phrase: ساخت يدا فرسي في الارض
  - collection: bukhari
    reference: '3615'
    search_phrase: فلا يلقي احدا الا رده
  - collection: bukhari
    reference: '3911'
    search_phrase: وكان اخر النهار مسلحه له
  - collection: ibn_hisham
    reference: '1/490'
    search_phrase: فلقيته بالجعرانة
  - collection: ibn_sad
    reference: '1/179'
    search_phrase: فلما راحوا منها عرض لهم سراقة
