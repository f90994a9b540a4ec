sort_order: 820
category: life_event
era: early_call
site: masjid-al-haram
location_certainty: approximate
title_en: “You are the best of God’s land”
title_ar: «والله إنك لخير أرض الله»
hijri_text_en: c. 1 AH
hijri_text_ar: نحو 1 هـ
greg_text_en: c. 622 CE
greg_text_ar: نحو 622 م
aliases: [Hazwara, farewell to Makkah, الحزورة, وداع مكة]
body_en: |
  Makkah was where the Prophet ﷺ had been born and had lived for more than fifty years, and he did not leave it by choice. Abdullah ibn Adi of the clan of Zuhra saw him standing at a place called al-Hazwara and heard him speak to the city itself: “By God, you are the best of God’s land, and the land that God loves most. Had I not been driven out of you, I would not have left.”

  Ibn Abbas passed on similar words, in which the Prophet ﷺ tells Makkah how good a town it is and how dear to him, and says that he would have lived nowhere else if his people had not forced him out.

  Al-Hazwara was Makkah’s marketplace. Al-Azraqi records several opinions on where it lay, and prefers the one best known among the Makkans: in front of the house of Umm Hani, Abu Talib’s daughter, by the grain sellers. By his day that ground had already become part of the Sacred Mosque.
body_ar: |
  في مكة وُلد النبي ﷺ وعاش أكثر من خمسين سنة، ولم يفارقها مختارًا. وقد رآه عبد الله بن عدي الزهري رضي الله عنه واقفًا في موضع يقال له الحَزْوَرة، وسمعه يخاطب البلد نفسه: «والله إنك لخير أرض الله، وأحب أرض الله إلى الله، ولولا أني أُخرجت منك ما خرجت».

  وروى ابن عباس رضي الله عنهما كلامًا قريبًا منه، يذكر فيه النبي ﷺ طيب مكة وحبّه لها، وأنه ما كان ليسكن غيرها لولا أن قومه أخرجوه منها.

  والحزورة سوق مكة القديمة. نقل الأزرقي أقوالًا في موضعها، ورجّح أشهرها عند أهل مكة، وهو أنها كانت بفناء دار أم هانئ بنت أبي طالب رضي الله عنها عند باعة الحنطة. وكانت تلك البقعة قد دخلت في المسجد الحرام في زمنه.
caveat_en: >-
  Al-Tirmidhi’s reports give no date. The words are usually told with the Hijra, but some scholars place them at the make-up Umra or the Conquest of Makkah.
caveat_ar: >-
  لا تذكر روايتا الترمذي تاريخًا. وتُروى هذه الكلمات عادةً مع خبر الهجرة، ويجعلها بعض العلماء في عمرة القضاء أو فتح مكة.
sources:
  - collection: tirmidhi
    reference: '3925'
    search_phrase: والله انك لخير ارض الله
    grade: sahih
  - collection: tirmidhi
    reference: '3926'
    search_phrase: ما اطيبك من بلد
    grade: hasan
  - collection: azraqi
    reference: '2/294'
    search_phrase: وهي كانت سوق مكة
  - collection: azraqi
    reference: '2/295'
    search_phrase: وقد دخلت الحزورة في المسجد الحرام
