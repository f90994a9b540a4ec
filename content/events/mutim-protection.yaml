sort_order: 660
category: life_event
era: early_call
site: masjid-al-haram
title_en: Return under al-Mut‘im’s protection
title_ar: دخول مكة في جوار المطعم بن عدي
hijri_text_en: c. 3 BH
hijri_text_ar: نحو 3 قبل الهجرة
greg_text_en: c. 619 CE
greg_text_ar: نحو 619 م
aliases: [Mutim ibn Adi, Mutim bin Adiy, جوار المطعم]
body_en: |
  The Prophet ﷺ now had to re-enter a city where he had no protector. Ibn Sa‘d relates that Zayd asked how he could go back among people who had driven him out. He replied that God would provide relief and a way through, and would give victory to His religion.

  He halted at Hira and sent messages into Makkah, asking for the formal protection that an Arab chief could grant. Al-Akhnas ibn Shariq answered that he was only an ally of Quraysh, and an ally could not give it. Suhayl ibn Amr said that his clan, Banu Amir, could not protect a man against Banu Ka‘b. The third request went to al-Mut‘im ibn Adi, who was not a Muslim, and he agreed.

  Al-Mut‘im told his sons and kinsmen to arm themselves and stand at the corners of the Kaaba. From the back of his camel he announced to Quraysh that Muhammad ﷺ was under his protection and that none of them was to trouble him. The Prophet ﷺ came in, touched the Black Stone, prayed, and walked home with al-Mut‘im and his sons around him.

  Al-Mut‘im was dead by the time of Badr. Speaking of the prisoners taken there, the Prophet ﷺ said that if al-Mut‘im had been alive and had pleaded for them, he would have let them go for his sake.
body_ar: |
  كان على النبي ﷺ أن يعود إلى بلد لم يبقَ له فيه من يحميه. ويروي ابن سعد أن زيدًا رضي الله عنه سأله كيف يدخل على قوم أخرجوه، فقال: «يا زيد، إن الله جاعل لما ترى فرجًا ومخرجًا، وإن الله ناصر دينه».

  فلما بلغ حراء أرسل إلى رجال من مكة يطلب الجوار على عادة العرب. فاعتذر الأخنس بن شريق بأنه حليف، والحليف لا يجير، واعتذر سهيل بن عمرو بأن قومه بني عامر لا يجيرون على بني كعب. ثم أرسل إلى المطعم بن عدي، ولم يكن مسلمًا، فأجابه.

  وأمر المطعم بنيه وقومه أن يلبسوا السلاح ويقفوا عند أركان البيت، ثم نادى من فوق راحلته في قريش أنه قد أجار محمدًا ﷺ فلا يتعرضنّ له أحد. فدخل النبي ﷺ، واستلم الركن وصلى، وانصرف إلى بيته والمطعم وولده محيطون به.

  ومات المطعم قبل بدر، فقال النبي ﷺ في أسراها إنه لو كان حيًّا ثم كلّمه فيهم لتركهم له.
caveat_en: >-
  The account of the return comes from Ibn Hisham and Ibn Sa‘d without an unbroken chain of narrators. Al-Bukhari records only the later tribute to al-Mut‘im.
caveat_ar: >-
  خبر الجوار عند ابن هشام وابن سعد بغير إسناد متصل، ولم يروِ البخاري إلا ما قاله النبي ﷺ في المطعم بعد بدر.
sources:
  - collection: ibn_hisham
    reference: '1/381'
    search_phrase: أنا حليف والحليف لا يجير
  - collection: ibn_sad
    reference: '1/165'
    search_phrase: تلبسوا السلاح وكونوا عند أركان البيت
  - collection: bukhari
    reference: '3139'
    search_phrase: لو كان المطعم بن عدي حيا
