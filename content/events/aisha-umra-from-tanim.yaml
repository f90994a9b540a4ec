sort_order: 1470
category: life_event
era: conquest
site: tanim
title_en: Aisha’s Umra from al-Tan‘im
title_ar: عمرة عائشة من التنعيم
hijri_text_en: Eve of 14 Dhu al-Hijja 10 AH
hijri_text_ar: ليلة 14 ذي الحجة 10 هـ
greg_text_en: March 632 CE
greg_text_ar: مارس 632 م
aliases: [Masjid Aisha, Ayesha, Taneem, Umrah, Farewell Pilgrimage, مسجد التنعيم, حجة الوداع]
body_en: |
  Aisha had set out from Madinah hoping to make an Umra, but at Sarif, a short way from Makkah, her period began. The Prophet ﷺ found her in tears and asked what was wrong. It would do her no harm, he told her: she was one of the daughters of Adam, and God had decreed for her what He had decreed for them all. She should go on with her Hajj, and perhaps God would yet grant her the Umra. She performed every rite except the tawaf, and made that once she was able.

  When the days at Mina were over, it still troubled her. “Are you all to go home with an Umra and a Hajj,” she said, “and I with only a Hajj?” The Prophet ﷺ called her brother Abd al-Rahman and told him to take her out of the sacred territory so that she could begin an Umra from there. He would wait for them at the camp at al-Muhassab.

  Abd al-Rahman mounted her behind him and rode by night to al-Tan‘im. She entered the state of pilgrimage, went back into Makkah, completed the rites and reached the camp before dawn. “This is in place of your Umra,” the Prophet ﷺ told her.

  Al-Tan‘im, on the Madinah road, is the nearest point to the Kaaba outside the sacred territory. Its mosque is known by her name, and many who are staying in Makkah begin an Umra there.
body_ar: |
  خرجت عائشة رضي الله عنها من المدينة ترجو العمرة، فلما كانت بسرف، قريبًا من مكة، حاضت. فدخل عليها النبي ﷺ وهي تبكي، فسألها عما بها، ثم أخبرها أن ذلك لا يضرها، فإنما هي امرأة من بنات آدم كتب الله عليها ما كتب عليهن، وأمرها أن تمضي في حجها، فعسى الله أن يرزقها العمرة. فأدّت المناسك كلها إلا الطواف، ثم طافت حين طهرت.

  وانقضت أيام منى وفي نفسها من ذلك شيء، فقالت: «أتنطلقون بعمرة وحجة وأنطلق بالحج؟» فدعا النبي ﷺ أخاها عبد الرحمن رضي الله عنه، وأمره أن يخرج بها من الحرم لتُهلّ بعمرة، وأخبرهما أنه ينتظرهما حيث نزل بالمحصّب.

  فأردفها عبد الرحمن وسار بها ليلًا إلى التنعيم، فأحرمت ودخلت مكة وأتمّت نسكها، ورجعت إليه وقت السحر. وقال لها النبي ﷺ: «هذه مكان عمرتك».

  والتنعيم، على طريق المدينة، أقرب الحِلّ إلى الكعبة. ويُعرف مسجده باسمها، ومنه يحرم بالعمرة كثير من المقيمين بمكة.
sources:
  - collection: bukhari
    reference: '1560'
    search_phrase: امرأة من بنات آدم
  - collection: bukhari
    reference: '1556'
    search_phrase: هذه مكان عمرتك
  - collection: bukhari
    reference: '1784'
    search_phrase: ويعمرها من التنعيم
  - collection: bukhari
    reference: '1785'
    search_phrase: أتنطلقون بعمرة وحجة
  - collection: ibn_hisham
    reference: '2/602'
    search_phrase: حتى إذا كانت ليلة الحصبة
