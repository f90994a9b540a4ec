sort_order: 640
category: life_event
era: early_call
site: qarn-al-manazil
title_en: The angel of the mountains
title_ar: ملك الجبال
hijri_text_en: c. 3 BH
hijri_text_ar: نحو 3 قبل الهجرة
greg_text_en: c. 619 CE
greg_text_ar: نحو 619 م
aliases: [Akhshabayn, Qarn al-Thaalib, Gabriel, الأخشبان, قرن الثعالب]
body_en: |
  Years later, in Madinah, Aisha asked the Prophet ﷺ whether he had ever lived through a day harder than the battle of Uhud. He told her that he had suffered much from her people, and that the worst was the day he put his cause to the son of Abd Yalil and was refused. He had walked away so weighed down that he took no notice of where he was going, and came to himself only at a place called Qarn al-Tha‘alib.

  There he looked up and found that a cloud was shading him, and in it was Jibril. God, the angel called out, had heard what his people had said and how they had answered him, and had sent the angel of the mountains to do with them whatever he commanded. That angel greeted him and made the offer plain: if he wished, he would bring the Akhshaban, the two mountains that flank Makkah, together on top of them.

  The Prophet ﷺ declined. “Rather,” he said, “I hope that God will bring from their descendants people who worship God alone and set nothing beside Him.”
body_ar: |
  سألت عائشة رضي الله عنها النبي ﷺ بعد سنين، وهما في المدينة: هل أتى عليه يوم أشد من يوم أحد؟ فأخبرها أنه لقي من قومها ما لقي، وأن أشد ذلك يوم عرض نفسه على ابن عبد ياليل فلم يجبه إلى ما أراد، فانطلق مهمومًا على وجهه، ولم يستفق إلا وهو بموضع يقال له قرن الثعالب.

  وهناك رفع رأسه فإذا سحابة قد أظلته، وإذا فيها جبريل عليه السلام يناديه بأن الله قد سمع قول قومه وما ردّوا به عليه، وأنه بعث إليه ملك الجبال ليأمره فيهم بما شاء. ثم سلّم عليه ملك الجبال، وعرض عليه أن يُطبق عليهم الأخشبين، وهما الجبلان اللذان يكتنفان مكة.

  فأبى النبي ﷺ ذلك وقال: «بل أرجو أن يُخرج الله من أصلابهم من يعبد الله وحده لا يشرك به شيئًا».
caveat_en: >-
  The hadith calls this “the day of al-Aqaba” and does not name Ta’if, though it is usually placed on the way back from there. Qarn al-Tha‘alib is identified either with Qarn al-Manazil, shown here, or with a hill at Mina.
caveat_ar: >-
  يسمّي الحديث ذلك اليوم «يوم العقبة» ولا يذكر الطائف، والمشهور أنه كان في طريق العودة منها. واختُلف في قرن الثعالب: أهو قرن المنازل المبيّن هنا، أم جبل صغير بمنى.
sources:
  - collection: bukhari
    reference: '3231'
    search_phrase: أن أطبق عليهم الأخشبين
