sort_order: 320
category: revelation
era: early_call
site: makkah
location_certainty: unknown
title_en: Warning his nearest kin
title_ar: إنذار عشيرته الأقربين
hijri_text_en: c. 10 BH
hijri_text_ar: نحو 10 قبل الهجرة
greg_text_en: c. 613 CE
greg_text_ar: نحو 613 م
aliases: [relatives, Banu Hashim, Safiyya, Surah al-Shuara, وأنذر عشيرتك الأقربين, بنو هاشم]
body_en: |
  For three years, by Ibn Ishaq’s reckoning, the message had passed from one person to another in private. Then a verse of Surah al-Shu‘ara’ told the Prophet ﷺ to warn his closest relatives, and the next told him to be gentle with the believers who followed him.

  Abu Hurayra relates that he called Quraysh together and spoke to them in narrowing circles. He began with the descendants of their distant ancestor Ka‘b ibn Lu’ayy, went on to those of Murra, then Abd Shams and Abd Manaf, then Hashim, then Abd al-Muttalib. To each he said the same: “Save yourselves from the Fire.”

  At last he named individuals. He told his uncle al-Abbas, and then his aunt Safiyya, that he could be of no help to them against God. He ended with his own daughter: “Fatima, ask me for whatever you wish of my wealth; I can be of no help to you against God.” In Aisha’s account he made the same offer to all the descendants of Abd al-Muttalib: they could ask for what they liked of his wealth, but he had no power to do anything for them against God. Yet he did not disown them. They had a bond of blood with him, he said, and he would keep it watered, meaning that he would go on honouring it.
body_ar: |
  مضت ثلاث سنين، فيما يذكر ابن إسحاق، والدعوة تنتقل سرًّا من فرد إلى فرد. ثم نزلت آية من سورة الشعراء تأمر النبي ﷺ أن ينذر أقرب الناس إليه، وتلتها آية تأمره باللين لمن اتبعه من المؤمنين.

  ويروي أبو هريرة رضي الله عنه أنه دعا قريشًا فاجتمعوا، فعمّ ثم خصّ. بدأ ببني جدهم البعيد كعب بن لؤي، ثم بني مرة، ثم بني عبد شمس وبني عبد مناف، ثم بني هاشم، ثم بني عبد المطلب، يقول لكل منهم: «أنقذوا أنفسكم من النار».

  ثم نادى أفرادًا بأسمائهم، فقال لعمه العباس ثم لعمته صفية رضي الله عنهما إنه لا يغني عنهما من الله شيئًا. وختم بابنته فاطمة رضي الله عنها فقال لها: «سليني ما شئت من مالي، لا أغني عنك من الله شيئًا». وفي حديث عائشة رضي الله عنها أنه قال مثل ذلك لبني عبد المطلب جميعًا: «لا أملك لكم من الله شيئًا، سلوني من مالي ما شئتم». على أنه لم يتبرأ منهم، بل قال: «غير أن لكم رحمًا سأبلّها ببلالها»، أي سأصلها.
caveat_en: >-
  This may be the same occasion as the call from al-Safa, where Aisha’s report in Muslim places it. A version in which he names a successor at a family meal is not in al-Bukhari or Muslim; Sunni hadith critics reject its chain of narrators, while Shia scholars accept it.
caveat_ar: >-
  قد تكون هذه الواقعة هي نداء الصفا نفسه، ففي حديث عائشة رضي الله عنها عند مسلم أنها كانت على الصفا. أما الرواية التي يسمّي فيها خليفة له على طعام جمع عليه أهله فليست في الصحيحين، ويردّ نقاد الحديث من أهل السنة إسنادها، ويقبلها علماء الشيعة.
sources:
  - collection: bukhari
    reference: '4771'
    search_phrase: سليني ما شئت من مالي
  - collection: muslim
    reference: '204'
    search_phrase: لكم رحما سأبلها ببلالها
  - collection: muslim
    reference: '205'
    search_phrase: لا أملك لكم من الله شيئا
  - collection: muslim
    reference: '206'
    search_phrase: اشتروا أنفسكم من الله
  - collection: ibn_hisham
    reference: '1/262'
    search_phrase: بإظهار دينه ثلاث سنين
  - collection: ibn_hisham
    reference: '1/263'
    search_phrase: واخفض جناحك لمن اتبعك
verses:
  - surah: 26
    ayah: 214
    relation: revealed
    meaning_en: Warn the members of your clan who are closest to you,
  - surah: 26
    ayah: 215
    relation: revealed
    meaning_en: and be gentle and humble with the believers who follow you.
  - surah: 26
    ayah: 216
    relation: related
    meaning_en: If they disobey you, say, “I am not answerable for what you do.”
