sort_order: 570
category: life_event
era: early_call
site: misfala
title_en: Abu Bakr gives up a chief’s protection
title_ar: أبو بكر وجوار ابن الدغنة
hijri_text_en: c. 5 BH
hijri_text_ar: نحو 5 قبل الهجرة
greg_text_en: c. 618 CE
greg_text_ar: نحو 618 م
aliases: [Ibn al-Daghina, Ibn ad-Dughunna, Bark al-Ghimad, House of Abu Bakr, برك الغماد, دار أبي بكر]
body_en: |
  Life in Makkah became so hard that even Abu Bakr set out for Abyssinia. His daughter Aisha relates that he had got as far as Bark al-Ghimad when he met Ibn al-Daghina, chief of the tribe of al-Qara. His people had driven him out, he explained, and he meant to travel the earth and worship his Lord. The chief would not hear of it. A man who provided for the destitute, kept faith with his kin and fed his guests should neither leave nor be made to leave. He took Abu Bakr back under his own protection.

  Quraysh accepted this on condition that he pray and recite only indoors, for they feared the effect on their women and children. For a while he complied. Then he built a small place of prayer in the yard of his house. He was a man who could not hold back his tears when he recited the Quran, and the women and children of the idolaters crowded round to watch him in wonder.

  The alarmed chiefs sent for Ibn al-Daghina, who asked Abu Bakr either to keep to the terms or to release him. He did not want the Arabs to hear that a pledge of his had been violated. “I return your protection to you,” said Abu Bakr, “and I am content with the protection of God.”

  Ibn Ishaq adds a sequel. On his way to the Kaaba, now unprotected, Abu Bakr had dust thrown over his head by a lout. He pointed this out to a passing chief, who told him that he had brought it on himself. Abu Bakr only repeated, three times, “Lord, how forbearing You are.”
body_ar: |
  ضاقت مكة بالمسلمين حتى خرج أبو بكر رضي الله عنه نفسه مهاجرًا نحو الحبشة. وتروي ابنته عائشة رضي الله عنها أنه لما بلغ برك الغماد لقيه ابن الدغنة، سيد قبيلة القارة، فأخبره أن قومه أخرجوه، وأنه يريد أن يسيح في الأرض ويعبد ربه. فقال ابن الدغنة إن مثله لا يَخرج ولا يُخرج، وهو الذي يكسب المعدوم ويصل الرحم ويقري الضيف، ورجع به إلى مكة في جواره.

  وقبلت قريش الجوار على ألا يصلي ولا يقرأ إلا داخل داره، خوفًا على نسائها وأبنائها. فلبث على ذلك مدة، ثم بدا له فبنى مسجدًا بفناء داره. وكان رجلًا بكّاءً لا يملك عينيه إذا قرأ القرآن، فكان نساء المشركين وأبناؤهم يزدحمون عليه، ينظرون إليه ويعجبون منه.

  ففزع أشراف قريش وأرسلوا إلى ابن الدغنة، فخيّر أبا بكر بين أن يلتزم الشرط وأن يردّ إليه ذمته، لأنه لا يحب أن تسمع العرب أن عهده نُقض. فقال أبو بكر: «فإني أردّ إليك جوارك، وأرضى بجوار الله عز وجل».

  ويزيد ابن إسحاق أن سفيهًا من قريش لقيه بعد ذلك وهو ذاهب إلى الكعبة، فحثا على رأسه ترابًا. ومر به أحد أشرافهم، فقال له أبو بكر: ألا ترى ما يصنع هذا؟ فأجابه بأنه هو الذي فعل ذلك بنفسه. فلم يزد على أن قال ثلاث مرات: «أي ربّ، ما أحلمك!».
caveat_en: >-
  The episode is undated. Abu Bakr’s house, in the quarter of Banu Jumah, no longer stands; tradition places it in al-Misfala.
caveat_ar: >-
  لا يُعرف تاريخ الحادثة. وكانت دار أبي بكر في بني جمح، ولم تعد قائمة، والمتوارث أنها كانت بالمسفلة.
sources:
  - collection: bukhari
    reference: '3905'
    search_phrase: فابتنى مسجدا بفناء داره
  - collection: ibn_hisham
    reference: '1/373'
    search_phrase: عند باب داره في بني جمح
  - collection: ibn_hisham
    reference: '1/374'
    search_phrase: أي رب ما أحلمك
