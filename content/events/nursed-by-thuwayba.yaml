sort_order: 40
category: life_event
era: before_hijra
site: makkah
location_certainty: unknown
title_en: Nursed by Thuwayba
title_ar: إرضاع ثويبة له
hijri_text_en: c. 53 BH
hijri_text_ar: نحو 53 قبل الهجرة
greg_text_en: c. 570 CE
greg_text_ar: نحو 570 م
aliases: [Thuwaybah, Suwaiba, wet nurse, Masruh, ثويبة الأسلمية, مرضعات النبي]
body_en: |
  For a few days, before a nurse was found for him in the desert, the newborn was suckled by Thuwayba, a woman who had come into his uncle Abu Lahab’s household as a slave. She had a baby of her own, Masruh. Ibn Sa‘d relates that she had earlier nursed Hamza, and afterwards nursed Abu Salama of the clan of Makhzum, so that both were milk brothers of the Prophet ﷺ.

  Milk made a lasting kinship. Decades later, when it was rumoured that he meant to marry Abu Salama’s daughter, he answered that she was his niece by nursing: “Thuwayba nursed me and Abu Salama.”

  He did not forget her. In Makkah he gave her gifts and Khadija treated her with honour, and after the Hijra he went on sending her presents and clothing. News of her death reached him in 7 AH, as he returned from Khaybar. He asked after Masruh, and was told that the son had died before his mother and that none of her family was left.
body_ar: |
  قبل أن تأتي الوليدَ مرضعةٌ من البادية أرضعته ثويبة أيامًا، وهي مولاة عمه أبي لهب، وكان لها رضيع اسمه مسروح. ويروي ابن سعد أنها كانت قد أرضعت قبل النبي ﷺ حمزة رضي الله عنه، وأرضعت بعده أبا سلمة المخزومي رضي الله عنه، فكانا أخوَيه من الرضاعة.

  وكان الرضاع قرابة باقية. فبعد عقود، حين تحدّث الناس أنه يريد الزواج من ابنة أبي سلمة، أجاب بأنها ابنة أخيه من الرضاعة، وقال: «أرضعتني وأبا سلمة ثويبة».

  ولم ينسَ لها صنيعها؛ فكان يصلها وهو بمكة، وكانت خديجة رضي الله عنها تكرمها، وظل بعد الهجرة يبعث إليها بالعطاء والكسوة. وبلغه خبر وفاتها سنة سبع، عند رجوعه من خيبر، فسأل عن مسروح، فقيل له إنه مات قبلها، ولم يبقَ من قرابتها أحد.
caveat_en: >-
  The nursing is soundly reported; the other details are Ibn Sa‘d’s. Reports differ on whether Abu Lahab freed her before it or only after the Hijra. The well-known dream in which he was given relief for freeing her is a remark of the later narrator Urwa, not a saying of the Prophet ﷺ.
caveat_ar: >-
  إرضاعها له ثابت في الصحيح، وسائر التفاصيل من رواية ابن سعد. واختُلف هل أعتقها أبو لهب قبل الإرضاع أو بعد الهجرة. والرؤيا المشهورة في التخفيف عنه بعتقها من كلام التابعي عروة، وليست من قول النبي ﷺ.
sources:
  - collection: bukhari
    reference: '5101'
    search_phrase: أرضعتني وأبا سلمة ثويبة
  - collection: bukhari
    reference: '2645'
    search_phrase: هي بنت أخي من الرضاعة
  - collection: ibn_sad
    reference: '1/87'
    search_phrase: يقال له مسروح
