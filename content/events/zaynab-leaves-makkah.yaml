sort_order: 960
category: life_event
era: conquest
site: tanim
location_certainty: approximate
title_en: Zaynab’s necklace and her departure
title_ar: قلادة زينب وهجرتها
hijri_text_en: c. Shawwal 2 AH
hijri_text_ar: نحو شوال 2 هـ
greg_text_en: c. April 624 CE
greg_text_ar: نحو أبريل 624 م
aliases: [Zainab, Abu al-As, Yajaj, أبو العاص بن الربيع, يأجج]
body_en: |
  The Prophet’s ﷺ daughter Zaynab had remained in Makkah with her husband, Khadija’s nephew Abu al-As. He had not accepted Islam, but had refused when Quraysh urged him to divorce her. He marched with them to Badr and was captured. Among the things that Zaynab sent as his ransom was a necklace that Khadija had given her for her wedding. Aisha said that the Prophet ﷺ was deeply moved when he saw it. He asked the Companions whether they would free her prisoner and return her property, and they agreed.

  Abu al-As promised in return to let Zaynab go to Madinah, and Zayd ibn Haritha was sent with one of the Helpers to wait for her in the valley of Ya’jaj, outside Makkah. Ibn Ishaq relates that her brother-in-law Kinana led her camel out in broad daylight. Men of Quraysh overtook them at Dhu Tuwa, and Habbar ibn al-Aswad threatened her with a spear. She is said to have been pregnant and to have lost the child. Kinana knelt, spread out his arrows and swore to shoot anyone who came closer.

  Abu Sufyan talked him round. Quraysh had no wish to keep her from her father, he said, but so public a departure just after their defeat would look like weakness. She went back for a few nights, and was then taken out after dark and handed over to Zayd. Years later, shortly before the Conquest, Abu al-As returned everything that the Makkans had entrusted to him, declared his faith and rejoined her in Madinah.
body_ar: |
  بقيت زينب بنت النبي ﷺ، رضي الله عنها، في مكة مع زوجها أبي العاص، ابن أخت خديجة رضي الله عنها. ولم يكن قد أسلم، لكنه أبى أن يطلّقها حين ألحّت عليه قريش. ثم خرج معهم إلى بدر فأُسر، فبعثت زينب في فدائه بمال فيه قلادة أهدتها إليها خديجة يوم زفافها. تقول عائشة رضي الله عنها إن النبي ﷺ لما رآها رقّ لها رقة شديدة، وسأل أصحابه إن رأوا أن يطلقوا لها أسيرها ويردّوا عليها مالها، ففعلوا.

  ووعد أبو العاص أن يخلّي سبيلها إلى المدينة، فبعث النبي ﷺ زيد بن حارثة رضي الله عنه ورجلًا من الأنصار ينتظرانها ببطن يأجج خارج مكة. ويروي ابن إسحاق أن كنانة أخا زوجها خرج يقود بعيرها نهارًا، فأدركهما رجال من قريش بذي طوى، وروّعها هبّار بن الأسود بالرمح، ويقال إنها كانت حاملًا فأسقطت. فجثا كنانة ونثر سهامه، وأقسم أن يرمي كل من يدنو.

  وأقنعه أبو سفيان بالرجوع، وقال إنه لا حاجة لقريش بحبسها عن أبيها، غير أن خروجها علانية عقب هزيمتهم سيُعدّ ضعفًا منهم. فأقامت ليالي، ثم أخرجها كنانة ليلًا وسلّمها إلى زيد. وبعد سنين، قبيل الفتح، ردّ أبو العاص رضي الله عنه إلى أهل مكة أماناتهم كلها، وأعلن إسلامه، ولحق بها في المدينة.
caveat_en: >-
  The necklace and the meeting place are in Abu Dawud. The pursuit is from Ibn Ishaq, through a narrator who does not name his source. Ya’jaj is pinned approximately, at nearby al-Tan‘im.
caveat_ar: >-
  خبر القلادة وموضع اللقاء عند أبي داود، أما المطاردة فمن رواية ابن إسحاق عن راوٍ لم يسمّ من حدّثه. وعلامة يأجج تقريبية، وُضعت عند التنعيم لقربه منه.
sources:
  - collection: abudawud
    reference: '2692'
    search_phrase: رق لها رقه شديده
    grade: hasan
  - collection: ibn_hisham
    reference: '1/651'
    search_phrase: وكانت خديجة خالته
  - collection: ibn_hisham
    reference: '1/652'
    search_phrase: إني لا أفارق صاحبتي
  - collection: ibn_hisham
    reference: '1/653'
    search_phrase: كونا ببطن يأجج
  - collection: ibn_hisham
    reference: '1/654'
    search_phrase: حتى أدركوها بذي طوى
  - collection: ibn_hisham
    reference: '1/655'
    search_phrase: حتى أسلمها إلى زيد
  - collection: ibn_hisham
    reference: '1/657'
    search_phrase: حتى إذا كان قبيل الفتح
  - collection: ibn_hisham
    reference: '1/658'
    search_phrase: فقد وجدناك وفيا كريما
  - collection: ibn_hisham
    reference: '1/659'
    search_phrase: زينب على النكاح الأول
