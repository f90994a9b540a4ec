sort_order: 1270
category: conquest
era: conquest
site: shib-amir
title_en: The people of Makkah give their pledge
title_ar: بيعة أهل مكة
hijri_text_en: Ramadan 8 AH
hijri_text_ar: رمضان 8 هـ
greg_text_en: January 630 CE
greg_text_ar: يناير 630 م
aliases: [Qarn Masqala, Hind bint Utba, Bayah, قرن مسقلة, هند بنت عتبة, سوق الغنم]
body_en: |
  The Prophet ﷺ stayed in Makkah for fifteen nights according to Ibn Ishaq, or nineteen days according to Ibn Abbas, and its people came to give him their allegiance. Al-Azraqi preserves the memory of one who was there, al-Aswad ibn Khalaf. He saw the Prophet ﷺ at Qarn Masqala, a spur of rock by the sheep market in the upper town. Men and women came, young and old, and he took their pledge to Islam and to the testimony that there is no god but God and that Muhammad ﷺ is His servant and Messenger. Aisha said that he took women’s pledges by word alone, never by the hand.

  The pledge was no longer to emigrate. When Mujashi‘ brought his brother after the Conquest to promise just that, he was told that the Emigrants had already taken the reward of emigration. The Prophet ﷺ would accept his pledge instead to Islam, faith and striving in God’s cause.

  Among the old enemies who came was Hind bint Utba, the wife of Abu Sufyan. There had been no household on earth, she told him, that she had more wished to see humbled than his, and now there was none that she more wished to see honoured.

  By al-Azraqi’s day only a remnant of the spur was left, near the ravine of Ibn Amir, with a mosque beside it.
body_ar: |
  أقام النبي ﷺ بمكة خمس عشرة ليلة في رواية ابن إسحاق، وتسعة عشر يومًا في قول ابن عباس رضي الله عنهما، وجاءه أهلها يبايعونه. وقد حفظ الأزرقي شهادة رجل حضر ذلك، هو الأسود بن خلف رضي الله عنه، إذ رأى النبي ﷺ عند قرن مسقلة، وهو نتوء من الجبل عند سوق الغنم بأعلى مكة، وقد جاءه الرجال والنساء والصغار والكبار، فبايعهم على الإسلام وشهادة أن لا إله إلا الله وأن محمدًا عبده ورسوله. وأخبرت عائشة رضي الله عنها أنه كان يبايع النساء بالكلام ولا يصافحهن.

  ولم تعد البيعة على الهجرة. فلما جاء مجاشع بأخيه رضي الله عنهما بعد الفتح ليبايع عليها، قال له النبي ﷺ: «ذهب أهل الهجرة بما فيها»، وأخبره أنه يبايعه على الإسلام والإيمان والجهاد.

  وكان ممن جاءه من خصوم الأمس هند بنت عتبة رضي الله عنها، زوج أبي سفيان، فقالت إنه لم يكن على ظهر الأرض أهل بيت أحب إليها أن يذلّوا من أهل بيته، ثم ما أصبح على ظهرها أهل بيت أحب إليها أن يعزّوا منهم.

  ولم يكن قد بقي من القرن في زمن الأزرقي إلا بقية قرب شعب ابن عامر، وعندها مسجد.
caveat_en: >-
  The site is al-Azraqi’s; other accounts place the pledge at al-Safa. Al-Bukhari gives no place for the visits of Mujashi‘ and Hind, and no date for hers. The verse gives the terms of the women’s pledge but was revealed earlier.
caveat_ar: >-
  تحديد الموضع من رواية الأزرقي، وفي روايات أخرى أن البيعة كانت عند الصفا. ولم يذكر البخاري مكان مجيء مجاشع وهند ولا تاريخ مجيئها. والآية تبيّن شروط بيعة النساء، وقد نزلت قبل الفتح.
sources:
  - collection: azraqi
    reference: '2/201'
    search_phrase: فبايعهم على الإسلام والشهادة
  - collection: azraqi
    reference: '2/270'
    search_phrase: قد بقيت منه بقية بأعلى مكة
  - collection: azraqi
    reference: '2/271'
    search_phrase: فجاءه الناس يبايعونه بأعلى مكة
  - collection: bukhari
    reference: '4305'
    search_phrase: ذهب أهل الهجرة بما فيها
  - collection: bukhari
    reference: '3825'
    search_phrase: جاءت هند بنت عتبة
  - collection: bukhari
    reference: '4891'
    search_phrase: ما مست يده يد امرأة
  - collection: ibn_hisham
    reference: '2/437'
    search_phrase: بعد فتحها خمس عشرة ليلة
  - collection: bukhari
    reference: '4298'
    search_phrase: بمكة تسعة عشر يوما
verses:
  - surah: 60
    ayah: 12
    relation: related
    meaning_en: Prophet, believing women may come to give you their word that they will worship nothing alongside God, will not steal or have unlawful sex, will not kill their children, will not bring forward a falsehood made up between their own hands and feet, and will not defy you in anything right. When they do, take their word and ask God’s pardon for them. God is forgiving and merciful.
