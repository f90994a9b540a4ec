sort_order: 410
category: life_event
era: early_call
site: kaaba
title_en: Harassed while prostrating at the Kaaba
title_ar: إيذاؤه وهو ساجد عند الكعبة
hijri_text_en: c. 8 BH
hijri_text_ar: نحو 8 قبل الهجرة
greg_text_en: c. 615 CE
greg_text_ar: نحو 615 م
aliases: [Fatima, Fatimah, Uqba ibn Abi Muayt, Abu Jahl, سلا الجزور, فاطمة]
body_en: |
  The Prophet ﷺ was praying beside the Kaaba one day while Abu Jahl and his friends sat nearby. A camel had been slaughtered the day before, and Abu Jahl asked which of them would fetch its afterbirth and put it on him when he prostrated himself. Uqba ibn Abi Mu‘ayt went for it. He waited until the Prophet’s ﷺ forehead was on the ground, then dropped it between his shoulders. The men laughed until they were leaning on one another.

  Ibn Mas‘ud saw it happen. He said afterwards that he would have thrown the filth off if he had had anyone to protect him, but he could only stand and watch. The Prophet ﷺ stayed as he was, without lifting his head. Someone went to tell his daughter Fatima, still a young girl, who came running, pulled it from his back and rounded on the men who had done it.

  When he had finished his prayer he raised his voice and said three times, “O God, deal with Quraysh.” The laughter stopped, for they believed that a prayer made in that city was answered. Then he named them, among them Abu Jahl, Utba and Shayba the sons of Rabi‘a, al-Walid ibn Utba, Umayya ibn Khalaf and Uqba. Ibn Mas‘ud swore that he lived to see men named that day lying dead at Badr.
body_ar: |
  كان النبي ﷺ يصلي يومًا عند الكعبة، وأبو جهل وأصحاب له جلوس، وقد نُحرت جزور بالأمس. فقال أبو جهل: أيكم يأتي بسلاها، وهو ما يخرج مع ولد الناقة، فيضعه عليه إذا سجد؟ فقام عقبة بن أبي معيط فجاء به، وانتظر حتى سجد النبي ﷺ فألقاه بين كتفيه، فضحكوا حتى مال بعضهم على بعض.

  وكان ابن مسعود رضي الله عنه قائمًا ينظر، وقد قال بعد ذلك إنه لو كانت له منعة لطرحه عن ظهره. وبقي النبي ﷺ ساجدًا لا يرفع رأسه، حتى ذهب من أخبر ابنته فاطمة رضي الله عنها، وهي يومئذ صغيرة، فجاءت تسعى وألقته عنه، ثم أقبلت على القوم توبخهم.

  فلما قضى صلاته رفع صوته وقال ثلاث مرات: «اللهم عليك بقريش». فذهب عنهم الضحك، وكانوا يرون أن الدعوة في ذلك البلد مستجابة. ثم سمّى رجالًا، منهم أبو جهل، وعتبة وشيبة ابنا ربيعة، والوليد بن عتبة، وأمية بن خلف، وعقبة. وقد أقسم ابن مسعود أنه رأى رجالًا ممن سُمّوا يومئذ صرعى في بدر.
caveat_en: >-
  The report gives no date. Some biographers place it after the death of Abu Talib.
caveat_ar: >-
  لا تذكر الرواية تاريخًا، ومن أهل السيرة من يجعل الحادثة بعد وفاة أبي طالب.
sources:
  - collection: bukhari
    reference: '240'
    search_phrase: أن الدعوة في ذلك البلد مستجابة
  - collection: bukhari
    reference: '520'
    search_phrase: وهي جويرية فأقبلت تسعى
  - collection: bukhari
    reference: '3854'
    search_phrase: جاء عقبة بن أبي معيط
  - collection: muslim
    reference: '1794'
    search_phrase: وقد نحرت جزور بالأمس
