sort_order: 1410
category: life_event
era: conquest
site: masjid-al-haram
title_en: Tawaf, al-Safa and al-Marwa
title_ar: طواف القدوم والسعي
hijri_text_en: 4 Dhu al-Hijja 10 AH
hijri_text_ar: 4 ذي الحجة 10 هـ
greg_text_en: March 632 CE
greg_text_ar: مارس 632 م
aliases: [Sai, Saee, Tawaf al-Qudum, Maqam Ibrahim, Farewell Pilgrimage, الصفا والمروة, مقام إبراهيم, حجة الوداع]
body_en: |
  On reaching the Kaaba, Jabir said, the Prophet ﷺ touched the corner of the Black Stone, went round three times at a quick pace and walked the other four. He made his way to Maqam Ibrahim, recited the verse that names it, and prayed two units with the Maqam between himself and the House. He touched the Stone again and went out towards al-Safa.

  As he neared it he recited the verse about the two hills, and said, “I begin with what God began with.” He climbed until he could see the Kaaba, faced it, and three times declared that there is no god but God, who had kept His promise, helped His servant and alone defeated the confederates. Between these he prayed. Then he went down, ran across the bed of the valley, walked up to al-Marwa and did the same there.

  At the end of the last crossing he told everyone who had brought no sacrificial animal to leave the state of pilgrimage and count what they had done as an Umra. Had he known at the start what he now knew, he said, he would have done so himself. Suraqa ibn Malik asked whether this was for that year or for ever. The Prophet ﷺ laced his fingers together and said that Umra had entered into Hajj for ever.

  He camped in upper Makkah, near al-Hajun. Ali joined him from Yemen with more camels for the sacrifice, and on the eighth they all set out for Mina. The course between the hills is now a gallery of the mosque, where green lights mark the old valley bed.
body_ar: |
  قال جابر رضي الله عنه إن النبي ﷺ لما أتى البيت استلم الركن، فأسرع الخطى ثلاثة أشواط ومشى أربعة. ثم تقدم إلى مقام إبراهيم عليه السلام، وقرأ الآية التي تذكره، وصلى ركعتين والمقام بينه وبين البيت. ثم عاد إلى الركن فاستلمه وخرج إلى الصفا.

  فلما دنا منه قرأ آية الصفا والمروة وقال: «أبدأ بما بدأ الله به». فرقي حتى رأى الكعبة فاستقبلها، ووحّد الله الذي أنجز وعده ونصر عبده وهزم الأحزاب وحده، قال ذلك ثلاث مرات ودعا بينها. ثم نزل فسعى في بطن الوادي، ومشى صاعدًا إلى المروة، ففعل عليها مثل ذلك.

  وفي آخر شوط أمر من لم يسق الهدي أن يحلّ ويجعلها عمرة، وأخبر أنه لو استقبل من أمره ما استدبر لفعل مثلهم. فسأله سراقة بن مالك رضي الله عنه: ألعامنا هذا أم للأبد؟ فشبّك النبي ﷺ أصابعه، وأخبر أن العمرة دخلت في الحج إلى الأبد.

  ونزل بأعلى مكة عند الحجون. وقدم عليه علي رضي الله عنه من اليمن ببقية الهدي، وفي اليوم الثامن توجهوا جميعًا إلى منى. والمسعى اليوم رواق من أروقة المسجد، تدل فيه أضواء خضراء على موضع بطن الوادي.
caveat_en: >-
  Jabir quotes only a few words of each verse; they are shown here whole.
caveat_ar: >-
  لم ينقل جابر رضي الله عنه من كل آية إلا كلمات، والآيتان معروضتان هنا كاملتين.
sources:
  - collection: muslim
    reference: '1218'
    search_phrase: أبدأ بما بدأ الله به
  - collection: bukhari
    reference: '1691'
    search_phrase: ثم خب ثلاثة أطواف
  - collection: bukhari
    reference: '1545'
    search_phrase: نزل بأعلى مكة عند الحجون
verses:
  - surah: 2
    ayah: 125
    relation: recited
    meaning_en: "And when We made the House a place for people to return to, and a place of safety: “Take the place where Ibrahim stood as a place of prayer.” And We charged Ibrahim and Isma‘il: “Purify My House for those who circle it, those who stay in it to worship, and those who bow and prostrate themselves.”"
  - surah: 2
    ayah: 158
    relation: recited
    meaning_en: Al-Safa and al-Marwa are among the sacred markers of God. So whoever makes Hajj to the House, or Umra, does no wrong in going between them. And if anyone does good of his own accord, God rewards it and knows all things.
