sort_order: 780
category: other
era: early_call
site: tanim
title_en: Umm Salama’s separation and journey
title_ar: محنة أم سلمة وهجرتها
hijri_text_en: c. 1 AH
hijri_text_ar: نحو 1 هـ
greg_text_en: c. 622 CE
greg_text_ar: نحو 622 م
aliases: [Umm Salamah, Abu Salama, Uthman ibn Talha, أبو سلمة, عثمان بن طلحة]
body_en: |
  Abu Salama had been the first to leave for Yathrib, a year before the second pledge. His wife Umm Salama told what it cost them. He had seated her on his camel with their small son Salama in her lap when the men of her clan stopped him. He could do as he liked with himself, they said, but he would not take her, and they snatched the halter from his hand. His own clan, enraged, said that in that case she would not keep the boy. The two sides pulled at the child until his arm was dislocated. Her husband went on alone, his people took her son, and hers kept her.

  Every morning for about a year she went out to al-Abtah and sat weeping until evening. At last a cousin took pity on her and shamed her clan into letting her go, and the boy was given back. She set out on her camel with him and nobody else.

  At al-Tan‘im, just outside Makkah, she met Uthman ibn Talha, who was not yet a Muslim. He asked whether anyone was with her. “Only God and this little son of mine,” she said. He took the halter and led her the whole way. At each halt he made the camel kneel and stood back while she dismounted, then lay down under a tree at a distance. When Quba came into view he told her that her husband was in that village, and turned back to Makkah.

  She used to say that she knew of no family in Islam that had suffered what Abu Salama’s did, and had never seen a nobler travelling companion than Uthman ibn Talha.
body_ar: |
  كان أبو سلمة رضي الله عنه أول من هاجر إلى يثرب، قبل البيعة الثانية بسنة. وتحكي زوجته أم سلمة رضي الله عنها أنه حملها على بعيره وابنهما سلمة في حجرها، فقام إليه رجال من قومها وقالوا إنه غلبهم على نفسه، أما هي فلن يتركوه يسير بها، ونزعوا الخطام من يده. فغضب رهطه وأبوا أن يتركوا الصبي عندها، فتجاذبه الفريقان حتى خلعوا يده. ومضى زوجها وحده، وأخذ قومه ابنها، وحبسها قومها عندهم.

  فكانت تخرج كل صباح إلى الأبطح، فتجلس تبكي حتى تمسي، سنةً أو قريبًا منها، إلى أن رقّ لها رجل من بني عمها، فلام قومها حتى أذنوا لها، ورُدّ إليها ابنها. فركبت بعيرها وخرجت به وليس معها أحد.

  فلما بلغت التنعيم، على مشارف مكة، لقيت عثمان بن طلحة، ولم يكن قد أسلم بعد، فسألها: أوَما معك أحد؟ قالت: «لا والله، إلا الله وبُنيّ هذا». فأخذ بخطام البعير وقاده الطريق كله. وكان إذا بلغ منزلًا أناخ بها وتأخر عنها حتى تنزل، ثم تنحّى إلى شجرة فاضطجع تحتها. فلما رأى قباء أخبرها أن زوجها في تلك القرية، وانصرف راجعًا إلى مكة.

  وكانت تقول: «والله ما أعلم أهل بيت في الإسلام أصابهم ما أصاب آل أبي سلمة، وما رأيت صاحبًا قط كان أكرم من عثمان بن طلحة».
caveat_en: >-
  The separation began more than a year before the Prophet’s ﷺ own Hijra; the date shown is that of her journey. The account is hers, as Ibn Ishaq had it from her family.
caveat_ar: >-
  بدأ الفراق قبل هجرة النبي ﷺ بأكثر من سنة، والتاريخ المذكور تاريخ رحلتها. والخبر من حديثها، رواه ابن إسحاق من طريق بعض ذريتها.
sources:
  - collection: ibn_hisham
    reference: '1/468'
    search_phrase: قبل بيعة أصحاب العقبة بسنة
  - collection: ibn_hisham
    reference: '1/469'
    search_phrase: حتى إذا كنت بالتنعيم لقيت
  - collection: ibn_hisham
    reference: '1/470'
    search_phrase: أكرم من عثمان بن طلحة
