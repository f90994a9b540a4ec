sort_order: 1310
category: battle
era: conquest
site: awtas
location_certainty: unknown
place_name_en: Awtas, somewhere beyond Hunayn
place_name_ar: أوطاس، في موضع وراء حنين
title_en: The pursuit to Awtas
title_ar: سرية أوطاس
hijri_text_en: Shawwal 8 AH
hijri_text_ar: شوال 8 هـ
greg_text_en: c. February 630 CE
greg_text_ar: نحو فبراير 630 م
aliases: [Autas, Abu Amir al-Ashari, Abu Musa al-Ashari, أبو عامر الأشعري, أبو موسى الأشعري]
body_en: |
  The beaten army broke up. Malik ibn Awf made for Ta’if, some went towards Nakhla, and others camped in the valley of Awtas. The Prophet ﷺ sent a force after these under Abu Amir, and with it went Abu Amir’s nephew, Abu Musa al-Ash‘ari, who tells the story.

  The enemy were routed, but an arrow lodged in Abu Amir’s knee. He pointed out the archer, and Abu Musa chased the man, shaming him into standing to fight, and killed him. When he came back, Abu Amir asked him to pull out the arrow. Fluid gushed from the wound. “Nephew,” he said, “give the Prophet ﷺ my greeting, and ask him to pray for my forgiveness.” He handed Abu Musa the command, and died a little later.

  Abu Musa found the Prophet ﷺ on a bed of woven cord that had left its marks on his back and sides, and gave him the news and the message. He called for water, made his ablution and raised his hands so high that the white of his armpits showed. He asked God to forgive Abu Amir and to set him above many of His creatures on the Day of Resurrection. “And for me,” said Abu Musa. The Prophet ﷺ prayed that he too be forgiven and given an honourable welcome on that day.
body_ar: |
  تفرّق الجيش المنهزم، فقصد مالك بن عوف الطائف، وتوجّه بعضهم نحو نخلة، وعسكر آخرون بوادي أوطاس. فبعث النبي ﷺ إلى هؤلاء جيشًا عليه أبو عامر، ومعه ابن أخيه أبو موسى الأشعري راوي الخبر، رضي الله عنهما.

  فهُزم العدو، لكن سهمًا ثبت في ركبة أبي عامر. فأشار إلى من رماه، فلحقه أبو موسى وجعل يعيّره بالفرار حتى وقف له، فقتله. ولما رجع طلب منه أبو عامر أن ينزع السهم، فنزعه فتدفق الماء من الجرح. فقال: يا ابن أخي، أقرئ النبي ﷺ السلام وقل له يستغفر لي. ثم استخلفه على الناس، ومكث يسيرًا ومات.

  ودخل أبو موسى على النبي ﷺ وهو على سرير منسوج بالحبال قد أثّرت في ظهره وجنبيه، فأخبره الخبر وبلّغه الرسالة. فدعا بماء فتوضأ، ورفع يديه حتى رُئي بياض إبطيه، وسأل الله أن يغفر لأبي عامر وأن يجعله يوم القيامة فوق كثير من خلقه. فقال أبو موسى: «ولي فاستغفر». فدعا له بالمغفرة وبأن يُدخله الله يوم القيامة مدخلًا كريمًا.
caveat_en: >-
  The Prophet ﷺ was not at the fighting. The location of Awtas is uncertain, so the pin marks Hunayn.
caveat_ar: >-
  لم يشهد النبي ﷺ هذا القتال. وموقع أوطاس غير محقق، فالعلامة على الخريطة عند حنين.
sources:
  - collection: bukhari
    reference: '4323'
    search_phrase: بعث أبا عامر على جيش
  - collection: ibn_hisham
    reference: '2/453'
    search_phrase: وعسكر بعضهم بأوطاس
