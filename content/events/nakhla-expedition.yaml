sort_order: 920
category: battle
era: conquest
site: nakhla-yamaniyya
title_en: The expedition to Nakhla
title_ar: سرية نخلة
hijri_text_en: Rajab 2 AH
hijri_text_ar: رجب 2 هـ
greg_text_en: January 624 CE
greg_text_ar: يناير 624 م
aliases: [Nakhlah raid, Abdullah ibn Jahsh, sacred month, سرية عبد الله بن جحش, الشهر الحرام]
body_en: |
  The Prophet ﷺ sent Abdullah ibn Jahsh out with eight Emigrants and a letter that he was not to open for two days. It told him to go on to Nakhla, between Makkah and Ta’if, to watch Quraysh and bring back news, and he was to force nobody to come with him. All chose to go, though two fell behind looking for a strayed camel.

  At Nakhla a caravan of Quraysh came by with raisins and leather. It was the last day of Rajab, one of the sacred months in which the Arabs did not fight. If the Muslims waited a night, the caravan would be safe inside Makkah’s sanctuary; if they attacked, they would break the sacred month. They hesitated, and then attacked. An arrow killed Amr ibn al-Hadrami, the first man to die at Muslim hands, and two others were taken prisoner.

  “I did not order you to fight in the sacred month,” the Prophet ﷺ said when they returned, and he would not touch the goods or the captives. Their fellow Muslims reproached them, Quraysh spread the story, and the men thought that they were ruined. Then a verse was revealed. It called fighting in that month a grave matter, but said that barring people from God’s path and driving them from the Sacred Mosque was graver still.

  The Prophet ﷺ now took charge of the caravan, and accepted ransom for the prisoners once his two missing men were safely home. One of the prisoners, al-Hakam ibn Kaysan, became a Muslim and stayed in Madinah.
body_ar: |
  بعث النبي ﷺ عبد الله بن جحش رضي الله عنه في ثمانية من المهاجرين، وأعطاه كتابًا لا يفتحه إلا بعد مسير يومين. فإذا فيه أن يمضي إلى نخلة بين مكة والطائف، فيرصد قريشًا ويأتي بأخبارها، وكان قد نُهي أن يُكره أحدًا من أصحابه. فمضوا معه جميعًا، ثم تخلّف اثنان في طلب بعير ضلّ.

  ومرّت بهم في نخلة قافلة لقريش تحمل زبيبًا وجلودًا، وذلك في آخر يوم من رجب، وهو من الأشهر الحرم التي لا تقاتل فيها العرب. فإن أمهلوها ليلة دخلت الحرم وامتنعت به، وإن هاجموها قاتلوا في الشهر الحرام. فترددوا ثم أقدموا، فقُتل عمرو بن الحضرمي بسهم، وهو أول من قتله المسلمون، وأُسر رجلان.

  فلما رجعوا قال النبي ﷺ: «ما أمرتكم بقتال في الشهر الحرام»، وأبى أن يأخذ من القافلة والأسيرين شيئًا. ولامهم إخوانهم، وأذاعت قريش الخبر، حتى ظنوا أنهم هلكوا. ثم نزلت آية تقرّر أن القتال في ذلك الشهر أمر عظيم، وأن الصدّ عن سبيل الله وإخراج أهل المسجد الحرام منه أعظم.

  عندئذ قبض النبي ﷺ القافلة، وقبل فداء الأسيرين بعد أن عاد صاحباه الغائبان سالمين. وأسلم أحد الأسيرين، وهو الحكم بن كيسان رضي الله عنه، وأقام بالمدينة.
caveat_en: >-
  The Prophet ﷺ was not present. Ibn Ishaq’s account goes back to Urwa ibn al-Zubayr, who belonged to the next generation and was not a witness.
caveat_ar: >-
  لم يشهد النبي ﷺ هذه السرية. ورواية ابن إسحاق تنتهي إلى عروة بن الزبير، وهو تابعي لم يحضر الحادثة.
sources:
  - collection: ibn_hisham
    reference: '1/601'
    search_phrase: ثمانية رهط من المهاجرين
  - collection: ibn_hisham
    reference: '1/602'
    search_phrase: نخلة بين مكة والطائف
  - collection: ibn_hisham
    reference: '1/603'
    search_phrase: ما أمرتكم بقتال في الشهر الحرام
  - collection: ibn_hisham
    reference: '1/604'
    search_phrase: وعنفهم إخوانهم من المسلمين
  - collection: ibn_hisham
    reference: '1/605'
    search_phrase: فأما الحكم بن كيسان فأسلم
verses:
  - surah: 2
    ayah: 217
    relation: revealed
    meaning_en: 'They ask you about fighting in the sacred month. Say: fighting in it is grave, but barring people from God’s path, disbelieving in Him, barring them from the Sacred Mosque and expelling its people are graver in God’s sight, and persecution is graver than killing. They will not stop fighting you until they turn you from your religion, if they can. If any of you turn from their religion and die as disbelievers, their deeds come to nothing in this world and the next. They are the people of the Fire, and will remain in it.'
  - surah: 2
    ayah: 218
    relation: revealed
    meaning_en: Those who believe, and those who have emigrated and striven in God’s cause, can hope for God’s mercy. God is forgiving and merciful.
