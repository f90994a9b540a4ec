sort_order: 760
category: life_event
era: early_call
site: baya-mosque
title_en: The second pledge of al-Aqaba
title_ar: بيعة العقبة الثانية
hijri_text_en: Dhu al-Hijja, 1 BH
hijri_text_ar: ذو الحجة، 1 قبل الهجرة
greg_text_en: June 622 CE
greg_text_ar: يونيو 622 م
aliases: [Aqabah, Bayah, Great pledge, Ansar, Umm Umara, Kab ibn Malik, بيعة العقبة الكبرى, النقباء, الأنصار]
body_en: |
  The Muslims of Yathrib had begun to ask one another how long they would leave the Prophet ﷺ to be hounded and frightened in the hills of Makkah. At the next pilgrimage they travelled with the idolaters of their own town, and secretly arranged to meet him at al-Aqaba midway through the days at Mina that follow the sacrifice.

  Ka‘b ibn Malik was there. They lay down among their people, he said, and when a third of the night had gone they crept out as quietly as sandgrouse and gathered in the ravine. They were seventy-three men and two women, Nusayba bint Ka‘b and Asma bint Amr. The Prophet ﷺ came with his uncle al-Abbas, who still followed the old religion but wanted to be sure of his nephew’s safety. Al-Abbas spoke first. If they meant to give him up once he had come to them, he said, they had better leave him now, among kin who protected him.

  The Prophet ﷺ recited from the Quran and stated his terms: “I take your pledge that you will defend me as you defend your women and children.” Al-Bara ibn Ma‘rur grasped his hand and said that they would, for they had been bred to war. Abu al-Haytham broke in. They would be cutting their ties with the Jews of Yathrib; if God then gave him victory, would he go back to his own people and leave them? The Prophet ﷺ smiled. “I am of you and you are of me,” he said. “I fight whom you fight and make peace with whom you make peace.”

  One of them warned the rest that this could cost them their wealth and their best men. They asked what they would have in return if they kept faith. “Paradise,” said the Prophet ﷺ. They told him to hold out his hand, and gave their pledge. At his request they put forward twelve leaders to answer for their clans, nine from Khazraj and three from Aws. One man offered to fall on the camp at Mina with their swords in the morning. “We have not been commanded to do that,” said the Prophet ﷺ, and sent them back to their camp.

  At daybreak the chiefs of Quraysh came asking about a rumour. The idolaters of Yathrib swore, in good faith, that nothing had happened, while the Muslims looked at one another. By the time Quraysh knew better, the pilgrims had left, and the pursuers seized only Sa‘d ibn Ubada.

  They tied Sa‘d’s hands to his neck and dragged him into Makkah by the hair, beating him as they went. A bystander took pity and asked whether he had no claim on anyone in Quraysh. He had in fact protected the merchants of two Makkans in his own country. He called out their names, and they came and freed him.

  Ka‘b said long afterwards that he would not exchange that night for having been at Badr. Al-Bay‘a Mosque, first built in Abbasid times, marks the traditional spot, a short way from Jamrat al-Aqaba.
body_ar: |
  أخذ مسلمو يثرب يتساءلون: حتى متى ندع رسول الله ﷺ يُطرد في جبال مكة ويُخاف؟ فلما جاء الموسم التالي خرجوا مع حجاج قومهم من المشركين، وواعدوه سرًّا عند العقبة في أوسط أيام التشريق.

  يقول كعب بن مالك رضي الله عنه إنهم ناموا مع قومهم، حتى إذا مضى ثلث الليل تسللوا تسلل القطا واجتمعوا في الشعب، وهم ثلاثة وسبعون رجلًا وامرأتان، هما نسيبة بنت كعب وأسماء بنت عمرو رضي الله عنهما. وجاء النبي ﷺ ومعه عمه العباس، وهو يومئذ على دين قومه، لكنه أحب أن يتوثق لابن أخيه. فكان أول من تكلم، وقال لهم إنهم إن كانوا سيسلمونه بعد خروجه إليهم فليدعوه من الآن، فهو في منعة من قومه.

  وتلا النبي ﷺ القرآن، ثم قال: «أبايعكم على أن تمنعوني مما تمنعون منه نساءكم وأبناءكم». فأخذ البراء بن معرور رضي الله عنه بيده وأجابه إلى ذلك، وقال إنهم أبناء الحروب. واعترض أبو الهيثم رضي الله عنه بأنهم سيقطعون ما بينهم وبين يهود يثرب، فهل يرجع إلى قومه ويدعهم إذا أظهره الله؟ فتبسم ﷺ وقال: «أنا منكم وأنتم مني، أحارب من حاربتم، وأسالم من سالمتم».

  ونبّههم رجل منهم إلى أن ذلك قد يكلفهم أموالهم وأشرافهم، فسألوا عما لهم إن وفوا، فقال النبي ﷺ: «الجنة». قالوا: ابسط يدك، فبايعوه. وأخرجوا بطلبه اثني عشر نقيبًا يكفلون قومهم، تسعة من الخزرج وثلاثة من الأوس. وعرض أحدهم أن يميلوا غدًا على أهل منى بأسيافهم، فقال ﷺ: «لم نؤمر بذلك»، وردّهم إلى رحالهم.

  وفي الصباح جاء أشراف قريش يسألون عما بلغهم، فحلف مشركو يثرب أنه لم يكن شيء، وهم لا يعلمون، والمسلمون ينظر بعضهم إلى بعض. ولم تتحقق قريش من الخبر إلا وقد نفر الحجاج، فلم يظفر طالبوهم إلا بسعد بن عبادة رضي الله عنه.

  فربطوا يديه إلى عنقه، وأدخلوه مكة يضربونه ويجذبونه بشعره. فرقّ له رجل منهم وسأله: أما بينه وبين أحد من قريش عهد؟ وكان سعد يحمي في بلده تجّار رجلين من أهل مكة، فهتف باسميهما، فجاءا وخلّصاه من أيديهم.

  وقال كعب بعد زمن طويل إنه ما يحب أن له بتلك الليلة مشهد بدر. ويقوم في الموضع المتوارث، قريبًا من جمرة العقبة، مسجد البيعة الذي يرجع بناؤه إلى العصر العباسي.
caveat_en: >-
  The mosque was built well over a century after the event. Jabir’s account gives the number present as seventy.
caveat_ar: >-
  بُني المسجد بعد البيعة بأكثر من قرن. وفي رواية جابر أن الحاضرين كانوا سبعين رجلًا.
sources:
  - collection: bukhari
    reference: '3889'
    search_phrase: حين تواثقنا على الإسلام
  - collection: ibn_hisham
    reference: '1/438'
    search_phrase: من أوسط أيام التشريق
  - collection: ibn_hisham
    reference: '1/441'
    search_phrase: نتسلل تسلل القطا مستخفين
  - collection: ibn_hisham
    reference: '1/442'
    search_phrase: أنا منكم وأنتم مني
  - collection: ibn_hisham
    reference: '1/443'
    search_phrase: تسعة من الخزرج وثلاثة من الأوس
  - collection: ibn_hisham
    reference: '1/446'
    search_phrase: فبسط يده فبايعوه
  - collection: ibn_hisham
    reference: '1/448'
    search_phrase: لم نؤمر بذلك
  - collection: ibn_hisham
    reference: '1/449'
    search_phrase: فأدركوا سعد بن عبادة
  - collection: azraqi
    reference: '2/206'
    search_phrase: يطرد في جبال مكة ويخاف
  - collection: ibn_hisham
    reference: '1/450'
    search_phrase: فخلصا سعدا من أيديهم
