sort_order: 250
category: life_event
era: early_call
site: khadija-house
title_en: Khadija’s comfort and the visit to Waraqa
title_ar: تثبيت خديجة ولقاء ورقة بن نوفل
hijri_text_en: c. 13 BH
hijri_text_ar: نحو 13 قبل الهجرة
greg_text_en: c. 610 CE
greg_text_ar: نحو 610 م
aliases: [Waraqah ibn Nawfal, Warqa, Khadijah, Zammiluni, Namus, زملوني, الناموس]
body_en: |
  The Prophet ﷺ came in to Khadija shaking. “Wrap me up, wrap me up,” he said, and they covered him until the terror had passed. Then he told her what had happened, and said, “I feared for myself.”

  Her answer, as Aisha relates it, rested on the man she had known through fifteen years of marriage. “No, take heart! By God, He will never disgrace you. You keep the ties of kinship, you speak the truth, you carry those who cannot carry themselves, you provide for the destitute, you welcome the guest and you help people through their misfortunes.”

  She took him to her cousin Waraqa ibn Nawfal, who had become a Christian before Islam and used to copy out passages of the Gospel. He was by now very old, and blind. “Cousin, listen to your brother’s son,” she said. Waraqa heard him out, and declared that this was the Namus, the bearer of revelation whom God had sent to Musa. “If only I were young,” he went on. “If only I could be alive when your people drive you out.”

  “Will they drive me out?” asked the Prophet ﷺ. Yes, said Waraqa: no man had ever brought what he had brought without meeting enmity. He promised that if he lived to see that day he would support him with all his strength. But Waraqa died soon afterwards.
body_ar: |
  دخل النبي ﷺ على خديجة رضي الله عنها وهو يرتجف، فقال: «زمّلوني، زمّلوني»، فغطّوه حتى ذهب عنه الفزع. ثم أخبرها بما جرى، وقال: «لقد خشيت على نفسي».

  فأجابته، كما تروي عائشة رضي الله عنها، بما عرفته منه في خمس عشرة سنة من الزواج: «كلا، أبشر، فوالله لا يخزيك الله أبدًا، فوالله إنك لتصل الرحم، وتصدق الحديث، وتحمل الكَلّ، وتكسب المعدوم، وتقري الضيف، وتعين على نوائب الحق». والكَلّ هو العاجز عن القيام بأمره.

  ثم انطلقت به إلى ابن عمها ورقة بن نوفل، وكان قد تنصّر في الجاهلية، وكان يكتب من الإنجيل، وقد صار شيخًا كبيرًا وكُفّ بصره. فقالت له: «يا ابن عم، اسمع من ابن أخيك». فلما سمع منه قال إن هذا هو الناموس، أي صاحب الوحي، الذي أنزله الله على موسى عليه السلام. ثم تمنّى لو عاد شابًّا، وقال: «ليتني أكون حيًّا إذ يخرجك قومك».

  فقال النبي ﷺ: «أوَمُخرجيّ هم؟». قال: نعم، فما جاء رجل قط بمثل ما جاء به إلا عُودي. ووعده إن أدرك ذلك اليوم أن ينصره نصرًا قويًّا. غير أن ورقة لم يلبث أن توفي.
caveat_en: >-
  Al-Bukhari and Muslim do not say where Waraqa received them, so the map shows Khadija’s house. In Ibn Ishaq’s version she first goes to him alone, and he later meets the Prophet ﷺ at the Kaaba.
caveat_ar: >-
  لم يذكر البخاري ومسلم أين كان لقاء ورقة، فالخريطة تشير إلى دار خديجة رضي الله عنها. وفي رواية ابن إسحاق أنها ذهبت إليه وحدها أولًا، ثم لقي النبي ﷺ عند الكعبة.
sources:
  - collection: bukhari
    reference: '3'
    search_phrase: لقد خشيت على نفسي
  - collection: bukhari
    reference: '4953'
    search_phrase: لتصل الرحم وتصدق الحديث
  - collection: muslim
    reference: '160'
    search_phrase: هذا الناموس الذي أنزل على موسى
  - collection: ibn_hisham
    reference: '1/238'
    search_phrase: وهو يطوف بالكعبة
