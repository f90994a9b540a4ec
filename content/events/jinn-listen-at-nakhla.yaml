sort_order: 650
category: revelation
era: early_call
site: nakhla-yamaniyya
title_en: The jinn listen at Nakhla
title_ar: استماع الجن بنخلة
hijri_text_en: c. 3 BH
hijri_text_ar: نحو 3 قبل الهجرة
greg_text_en: c. 619 CE
greg_text_ar: نحو 619 م
aliases: [Surah al-Jinn, Djinn, Nusaybin, سورة الجن, جن نصيبين]
body_en: |
  The road back from Ta’if ran through the valley of Nakhla. Ibn Ishaq relates that the Prophet ﷺ rose there in the depth of the night to pray, and that a party of jinn passed by as he recited: seven of them, he was told, from Nusaybin in upper Mesopotamia. They stayed to listen, believed what they heard, and when the prayer ended went off to warn their own people. Ibn Sa‘d adds that the Prophet ﷺ did not know they had been there until a verse of Surah al-Ahqaf told him.

  Ibn Abbas, in al-Bukhari, describes a listening at the same place in other circumstances. The devils had found themselves shut off from the news of heaven and pelted with shooting stars. Sure that something new must have happened on earth, they scattered east and west to look for it. Those who headed for Tihama came upon the Prophet ﷺ at Nakhla, leading some Companions in the dawn prayer on their way to the fair of Ukaz.

  On hearing the Quran they knew that this was what had barred them from the sky. They went home and announced that they had heard something wonderful and believed in it. Their words were then revealed to the Prophet ﷺ at the opening of Surah al-Jinn.
body_ar: |
  كان طريق العودة من الطائف يمر بوادي نخلة. ويروي ابن إسحاق أن النبي ﷺ قام هناك يصلي في جوف الليل، فمر به نفر من الجن، ذُكر له أنهم سبعة من جن نصيبين في الجزيرة الفراتية. فاستمعوا لقراءته وآمنوا بما سمعوا، فلما فرغ من صلاته انصرفوا ينذرون قومهم. ويزيد ابن سعد أنه ﷺ لم يشعر بهم حتى أخبرته بهم آية من سورة الأحقاف.

  ويصف ابن عباس رضي الله عنهما، فيما رواه البخاري، استماعًا في الموضع نفسه على حال أخرى: فقد حيل بين الشياطين وبين خبر السماء وأُرسلت عليهم الشهب، فأيقنوا أن أمرًا قد حدث، وتفرقوا في مشارق الأرض ومغاربها يبحثون عنه. فوجد الذين توجهوا نحو تهامة النبيَّ ﷺ بنخلة يصلي الفجر بطائفة من أصحابه، وهم في طريقهم إلى سوق عكاظ.

  فلما سمعوا القرآن عرفوا أنه الذي حال بينهم وبين خبر السماء، ورجعوا إلى قومهم يخبرونهم أنهم سمعوا كلامًا عجبًا فآمنوا به. ثم أوحي إلى النبي ﷺ قولهم في مطلع سورة الجن.
caveat_en: >-
  The date follows Ibn Ishaq. The hadith in al-Bukhari has Companions present and a journey to Ukaz, and may describe an earlier occasion. Two valleys are called Nakhla, and the exact place is not known.
caveat_ar: >-
  التاريخ على رواية ابن إسحاق. أما حديث البخاري ففيه أن معه أصحابه وأنهم يقصدون عكاظ، ولعله يصف واقعة أسبق. ونخلة اسم لواديين، ولا يُعرف الموضع بعينه.
sources:
  - collection: ibn_hisham
    reference: '1/422'
    search_phrase: حتى إذا كان بنخلة قام
  - collection: ibn_sad
    reference: '1/165'
    search_phrase: سبعة من أهل نصيبين
  - collection: bukhari
    reference: '773'
    search_phrase: عامدين إلى سوق عكاظ
verses:
  - surah: 46
    ayah: 29
    relation: revealed
    meaning_en: Remember when We turned a group of jinn towards you to hear the Quran. Once they were in its presence they said, “Be quiet and listen.” When it was finished, they went back to their people to warn them.
  - surah: 72
    ayah: 1
    relation: revealed
    meaning_en: Say, it has been revealed to me that a group of jinn listened, and then said, “We have heard a wonderful recitation.
  - surah: 72
    ayah: 2
    relation: revealed
    meaning_en: It shows the way to what is right, so we have believed in it, and we will never set anyone beside our Lord.”
