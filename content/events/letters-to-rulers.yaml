sort_order: 1090
category: other
era: conquest
site: madinah
title_en: Letters to the rulers
title_ar: الرسائل إلى الملوك
hijri_text_en: Late 6 or early 7 AH
hijri_text_ar: أواخر 6 أو أوائل 7 هـ
greg_text_en: c. 628 CE
greg_text_ar: نحو 628 م
aliases: [Heraclius, Chosroes, Kisra, Muqawqis, Abu Sufyan, seal, هرقل, كسرى, المقوقس, خاتم النبي]
body_en: |
  With the truce in place, the Prophet ﷺ wrote to the rulers of the surrounding lands, inviting them to Islam. Told that they would read only a sealed letter, he had a silver ring made, engraved “Muhammad, Messenger of God”. Ibn Sa‘d says that six envoys left on one day. The Persian emperor tore his letter up. The Muqawqis of Alexandria did not convert, but answered courteously and sent a mule, clothing and two slave women, one of whom, Mariya, later bore the Prophet’s ﷺ son Ibrahim.

  Dihya al-Kalbi carried the letter for the Byzantine emperor Heraclius. Abu Sufyan, still an enemy, was trading in Syria, and was summoned to Jerusalem to be questioned. His companions were placed behind him to contradict any lie. He had to admit that Muhammad ﷺ was of good family, that no ancestor of his had been a king, that he had never been accused of lying, and that his followers were the weak, were growing in number and did not leave him. Did he break his word? No, said Abu Sufyan, but there was a truce now, and who knew what he would do? It was the only doubt that he managed to slip in. What did he teach? To worship God alone, to pray, to be truthful and chaste, and to keep the ties of kinship.

  “If what you say is true,” said Heraclius, “he will rule the ground under my feet.” The letter was read out, the court broke into uproar and the Makkans were shown the door. Heraclius later sounded out his nobles, and drew back when they recoiled. Abu Sufyan said that from that day he was certain that the Prophet ﷺ would prevail.
body_ar: |
  لما استقرت الهدنة كتب النبي ﷺ إلى ملوك البلاد من حوله يدعوهم إلى الإسلام. وقيل له إنهم لا يقرؤون كتابًا إلا مختومًا، فاتخذ خاتمًا من فضة نقشه «محمد رسول الله». ويذكر ابن سعد أن ستة رسل خرجوا في يوم واحد. فأما كسرى فمزّق الكتاب، وأما المقوقس صاحب الإسكندرية فلم يسلم، لكنه أحسن الرد وأهدى بغلة وكسوة وجاريتين، إحداهما مارية رضي الله عنها التي ولدت للنبي ﷺ ابنه إبراهيم.

  وحمل دحية الكلبي رضي الله عنه الكتاب الموجّه إلى هرقل ملك الروم. وكان أبو سفيان، وهو يومئذ على عداوته، في تجارة بالشام، فاستُدعي إلى بيت المقدس ليُسأل، وجُعل أصحابه خلفه ليكذّبوه إن كذب. فأقرّ بأن محمدًا ﷺ ذو نسب، وأنه لم يكن في آبائه ملك، ولم يُتهم بكذب قط، وأن أتباعه الضعفاء، يزيدون ولا يرتدّون. وسُئل: هل يغدر؟ فقال: لا، ونحن منه في هدنة لا ندري ما هو فاعل فيها. ولم يجد مغمزًا يدسّه غير هذا. وسُئل عما يأمر به، فذكر عبادة الله وحده، والصلاة والصدق والعفاف والصلة.

  فقال هرقل: «فإن كان ما تقول حقًّا فسيملك موضع قدميّ هاتين». ثم قُرئ الكتاب، فعلا الصخب في المجلس وأُخرج المكيون. وعرض هرقل الأمر بعد ذلك على عظماء قومه، فلما نفروا تراجع. وذكر أبو سفيان أنه ما زال من يومئذ موقنًا بأن أمر النبي ﷺ سيظهر.
caveat_en: >-
  The letters were probably not all sent at once. Several museums hold documents presented as the originals; their authenticity is disputed.
caveat_ar: >-
  الأرجح أن الرسائل لم تُبعث كلها في وقت واحد. وفي بعض المتاحف وثائق تُعرض على أنها أصولها، وفي صحتها خلاف.
sources:
  - collection: bukhari
    reference: '7'
    search_phrase: فسيملك موضع قدمي هاتين
  - collection: bukhari
    reference: '65'
    search_phrase: فاتخذ خاتما من فضه
  - collection: bukhari
    reference: '4424'
    search_phrase: فلما قراه مزقه
  - collection: muslim
    reference: '1774'
    search_phrase: كتب الي كسري والي قيصر
  - collection: ibn_hisham
    reference: '2/607'
    search_phrase: فبعث دحية بن خليفة الكلبي
  - collection: ibn_sad
    reference: '1/198'
    search_phrase: فخرج ستة نفر منهم
  - collection: ibn_sad
    reference: '1/200'
    search_phrase: وقد أهديت لك كسوة وبغلة
verses:
  - surah: 3
    ayah: 64
    relation: related
    meaning_en: 'Say: “People of the Scripture, come to a word that is common to us and you: that we worship none but God, set up no partner with Him, and do not take one another as lords besides God.” If they turn away, say: “Bear witness that we have submitted to Him.”'
