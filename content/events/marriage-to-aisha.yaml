sort_order: 685
category: life_event
era: early_call
site: makkah
location_certainty: unknown
title_en: Marriage to Aisha
title_ar: الزواج من عائشة
hijri_text_en: c. 3 BH
hijri_text_ar: نحو 3 قبل الهجرة
greg_text_en: c. 620 CE
greg_text_ar: نحو 620 م
aliases: [Ayesha, Aishah, Aisha bint Abi Bakr, Mothers of the Believers, عائشة بنت أبي بكر, أمهات المؤمنين]
body_en: |
  Aisha was the daughter of Abu Bakr and Umm Ruman. She could not remember a time when her parents were not Muslims, or a day on which the Prophet ﷺ did not call at their house. He later told her that he had been shown her twice in a dream and told that this was his wife, and had said, “If this is from God, He will bring it about.”

  When he asked for her hand, Abu Bakr said, “But I am your brother.” The Prophet ﷺ replied that they were brothers in God’s religion and His book, which was no bar to the marriage. Her father made the contract in Makkah, in the month of Shawwal, and she went on living with her parents.

  She joined the Prophet’s ﷺ household only after the Hijra, in Madinah, again in Shawwal. She recalled her mother bringing her to a room where women of the Helpers wished her blessings and made her ready. In her own account, recorded by al-Bukhari and Muslim, she was six at the time of the contract and nine when she moved to his house.

  She became one of the chief authorities on his life and teaching, and many events in this history are known through her. Abu Musa al-Ash‘ari said that the Companions never brought her a report that puzzled them without finding that she knew something about it.
body_ar: |
  عائشة هي ابنة أبي بكر وأم رومان رضي الله عنهم. لم تعقل أبويها إلا وهما مسلمان، ولم يكن يمر عليهم يوم إلا زارهم فيه النبي ﷺ. وقد أخبرها فيما بعد أنه أُريها في المنام مرتين وقيل له إنها امرأته، فقال: «إن يك هذا من عند الله يُمضِه».

  ولما خطبها قال له أبو بكر: «إنما أنا أخوك»، فبيّن له النبي ﷺ أنها أخوّة في دين الله وكتابه، لا تمنع الزواج. فعقد له أبوها عليها بمكة في شهر شوال، وبقيت في بيت أبويها.

  ولم تنتقل إلى بيت النبي ﷺ إلا بعد الهجرة، في المدينة، وكان ذلك في شوال أيضًا. وتذكر أن أمها أدخلتها على نسوة من الأنصار، فدعون لها بالخير والبركة وأصلحن من شأنها. وفي حديثها عند البخاري ومسلم أنها كانت بنت ست سنين عند العقد، وبنت تسع حين انتقلت إليه.

  وصارت من أعلم الناس بسيرته وسنته، وعنها يُروى كثير من أحداث هذه السيرة. قال أبو موسى الأشعري رضي الله عنه إن الصحابة ما أشكل عليهم حديث قط فسألوها إلا وجدوا عندها منه علمًا.
caveat_en: >-
  The contract is dated between three years and one year before the Hijra. Ibn Hisham gives her ages as seven, and nine or ten, and one version in Muslim also has seven. Some modern writers argue from indirect evidence that she was older; hadith scholars generally hold to her own account.
caveat_ar: >-
  يؤرَّخ العقد بما بين ثلاث سنين وسنة قبل الهجرة. ويذكر ابن هشام أنها كانت بنت سبع عند العقد، وبنت تسع أو عشر عند انتقالها، وفي رواية لمسلم أيضًا أنها كانت بنت سبع. ويرى بعض المعاصرين، بقرائن غير مباشرة، أنها كانت أكبر من ذلك، وعامة أهل الحديث على ما روته هي.
sources:
  - collection: bukhari
    reference: '3905'
    search_phrase: لم أعقل أبوي قط
  - collection: bukhari
    reference: '3895'
    search_phrase: أريتك في المنام مرتين
  - collection: bukhari
    reference: '5081'
    search_phrase: أنت أخي في دين الله وكتابه
  - collection: bukhari
    reference: '3894'
    search_phrase: فإذا نسوة من الأنصار في البيت
  - collection: bukhari
    reference: '3896'
    search_phrase: فلبث سنتين أو قريبا من ذلك
  - collection: muslim
    reference: '1422'
    search_phrase: فأتتني أم رومان
  - collection: muslim
    reference: '1423'
    search_phrase: وبنى بي في شوال
  - collection: ibn_hisham
    reference: '2/644'
    search_phrase: زوجه إياها أبوها أبو بكر
  - collection: tirmidhi
    reference: '3883'
    search_phrase: إلا وجدنا عندها منه علما
    grade: hasan
