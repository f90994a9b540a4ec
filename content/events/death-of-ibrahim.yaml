sort_order: 1385
category: life_event
era: conquest
site: baqi
title_en: The death of Ibrahim and the eclipse
title_ar: وفاة إبراهيم وكسوف الشمس
hijri_text_en: 10 AH
hijri_text_ar: 10 هـ
greg_text_en: c. January 632 CE
greg_text_ar: نحو يناير 632 م
aliases: [Solar eclipse, Kusuf, Mariya, Maria the Copt, Son of the Prophet, صلاة الكسوف, مارية القبطية]
body_en: |
  At the end of the eighth year, Mariya the Copt bore the Prophet ﷺ a son. “A boy was born to me last night,” he announced, “and I have named him after my father Ibrahim.” The child was put out to nurse with a blacksmith’s wife in the upper part of Madinah. Anas, who said that he never saw anyone more tender to children, used to go there with him. The house would be full of smoke from the forge, and he would go in, pick up his son, kiss him and come home.

  Ibrahim is said to have lived sixteen or eighteen months. On their final visit the child was dying, and his father’s eyes filled with tears. “You too, Messenger of God?” said Abd al-Rahman ibn Awf. “It is mercy,” he answered, and then: “The eye weeps and the heart grieves, and we say only what pleases our Lord. We are grieved at parting from you, Ibrahim.” Ibn Sa‘d relates that the child was carried to al-Baqi‘ on a small bier. Seeing a gap in the bricks of the grave, the Prophet ﷺ had it filled, saying that it did neither harm nor good but would comfort the living.

  The sun was eclipsed that day, and people said that it was because Ibrahim had died. The Prophet ﷺ led them in a very long prayer until the light returned. Then he told them that the sun and the moon are two of God’s signs, and are not eclipsed for anyone’s death or life.
body_ar: |
  في آخر السنة الثامنة ولدت مارية القبطية رضي الله عنها للنبي ﷺ ابنًا، فقال: «وُلد لي الليلة غلام فسمّيته باسم أبي إبراهيم». ودفعه إلى مرضعة زوجها حدّاد في عوالي المدينة. وكان أنس رضي الله عنه يذهب معه إليه، ويقول إنه ما رأى أحدًا أرحم بالعيال منه؛ يدخل البيت وقد امتلأ بدخان الكير، فيأخذ ابنه ويقبّله ثم يرجع.

  ويُروى أن إبراهيم عاش ستة عشر شهرًا أو ثمانية عشر. وفي الزيارة الأخيرة كان يجود بنفسه، فذرفت عينا أبيه. فقال عبد الرحمن بن عوف رضي الله عنه: وأنت يا رسول الله؟ فقال: «إنها رحمة»، ثم قال: «إن العين تدمع والقلب يحزن، ولا نقول إلا ما يرضي ربنا، وإنا بفراقك يا إبراهيم لمحزونون». ويروي ابن سعد أنه حُمل إلى البقيع على سرير صغير، وأن النبي ﷺ رأى فرجة في لَبِن القبر فأمر بسدّها، وأخبر أنها لا تضر ولا تنفع، ولكنها تقرّ عين الحي.

  وكسفت الشمس في ذلك اليوم، فقال الناس إنها كسفت لموت إبراهيم. فصلى بهم النبي ﷺ صلاة طويلة حتى انجلت، ثم أخبرهم أن الشمس والقمر آيتان من آيات الله، لا ينكسفان لموت أحد ولا لحياته.
caveat_en: >-
  Ibn Sa‘d dates the death to 10 Rabi al-Awwal 10 AH, in June 631. The date shown follows astronomical calculation, which gives a solar eclipse visible from Madinah on 27 January 632; the child would then have been younger than the reports say. The pin marks the cemetery.
caveat_ar: >-
  يؤرخ ابن سعد الوفاة بالعاشر من ربيع الأول سنة 10 هـ، أي في يونيو 631 م. والتاريخ المعروض مبني على الحساب الفلكي الذي يدل على كسوف رُئي في المدينة في 27 يناير 632 م، وعليه يكون عمر الطفل أقل مما في الروايات. والعلامة على الخريطة عند المقبرة.
sources:
  - collection: bukhari
    reference: '1303'
    search_phrase: وإنا بفراقك يا إبراهيم لمحزونون
  - collection: bukhari
    reference: '1043'
    search_phrase: كسفت الشمس لموت إبراهيم
  - collection: bukhari
    reference: '1044'
    search_phrase: آيتان من آيات الله
  - collection: muslim
    reference: '2315'
    search_phrase: فسميته باسم أبي إبراهيم
  - collection: muslim
    reference: '2316'
    search_phrase: كان أرحم بالعيال
  - collection: ibn_sad
    reference: '1/108'
    search_phrase: في ذي الحجة سنة ثمان
  - collection: ibn_sad
    reference: '1/112'
    search_phrase: وهو ابن ستة عشر شهرا
  - collection: ibn_sad
    reference: '1/114'
    search_phrase: وهو ابن ثمانية عشر شهرا
  - collection: ibn_sad
    reference: '1/115'
    search_phrase: ولكن تقر عين الحي
