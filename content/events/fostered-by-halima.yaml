sort_order: 50
category: life_event
era: before_hijra
site: bani-sad
location_certainty: unknown
place_name_en: Somewhere in the lands of Banu Sa‘d
place_name_ar: في موضع من ديار بني سعد
title_en: Fostered by Halima among Banu Sa‘d
title_ar: رضاعه عند حليمة في بني سعد
hijri_text_en: c. 53–51 BH
hijri_text_ar: نحو 53–51 قبل الهجرة
greg_text_en: c. 570–572 CE
greg_text_ar: نحو 570–572 م
aliases: [Halimah, Haleema, Halima al-Sadiyya, Shayma, wet nurse, حليمة السعدية, الشيماء]
body_en: |
  In a year of drought, women of Banu Sa‘d ibn Bakr rode into Makkah looking for infants to nurse. Among them was Halima, with her husband al-Harith and a baby son who cried all night from hunger. Her donkey was so thin that it held up the party, and their old she-camel gave no milk.

  Ibn Ishaq tells the story in her voice. Every one of the women was offered Muhammad ﷺ and refused him, for a nurse looked to the father for her reward, and this child had none. When they were ready to leave, only Halima was without a charge. Unwilling to go home empty-handed, she went back for the orphan. “Perhaps God will give us a blessing in him,” said her husband.

  As soon as she took him on her lap her milk came, and both babies drank their fill and slept. Al-Harith went out to the camel and found her udder full. On the road home the donkey outpaced all the others, so that the women asked whether it was the same animal. Halima knew no land more barren than her own, yet her sheep came in each evening fed and heavy with milk, and the neighbours told their herdsmen to graze wherever hers did.

  He grew sturdy there, with her daughter al-Shayma’ helping to mind him. At two he was weaned and taken to Amina, but Halima could not bear to part with him. She urged the danger of Makkah’s sicknesses until his mother let him return to the desert.
body_ar: |
  في سنة مجدبة قدمت مكةَ نسوة من بني سعد بن بكر يلتمسن الرضعاء، وفيهن حليمة رضي الله عنها، ومعها زوجها الحارث وابن لها رضيع يبكي الليل كله من الجوع. وكانت أتانها من الهزال بحيث أخّرت الركب، وناقتهم المسنّة لا تدرّ قطرة.

  ويسوق ابن إسحاق القصة على لسانها: عُرض محمد ﷺ على النسوة جميعًا فأبينه، لأن المرضعة إنما ترجو المعروف من أبي الصبي، وهذا يتيم. فلما عزمن على الرحيل لم يبقَ منهن بلا رضيع غير حليمة، فكرهت أن ترجع خالية اليدين، وعادت إلى اليتيم فأخذته، وقال لها زوجها: «عسى الله أن يجعل لنا فيه بركة».

  فما إن وضعته في حجرها حتى درّ لبنها، فشرب الطفلان حتى رويا وناما. وقام الحارث إلى الناقة فإذا ضرعها ممتلئ. وفي طريق العودة سبقت الأتان الركب كله، حتى سألتها صواحبها أهي التي خرجت عليها. ولم تكن حليمة تعرف أرضًا أجدب من أرضها، ومع ذلك كانت غنمها تعود كل مساء شباعًا حافلة باللبن، حتى صار قومها يأمرون رعاتهم أن يسرحوا حيث يسرح راعيها.

  ونشأ هناك قويًّا، تشارك في حضانته ابنتها الشيماء رضي الله عنها. فلما أتم سنتين فطمته وقدمت به على آمنة، وهي أحرص ما تكون على بقائه عندها، فما زالت تخوّفها عليه وباء مكة حتى ردّته معها إلى البادية.
caveat_en: >-
  His fostering among Banu Sa‘d is well known, but Halima’s detailed account has a gap in its chain of narrators. The sources do not say where her family camped, and the village shown to visitors south of Ta’if is a disputed identification.
caveat_ar: >-
  رضاعه في بني سعد مشهور، لكن في إسناد حديث حليمة المفصّل انقطاعًا. ولا تحدد المصادر منازل أهلها، والقرية التي يقصدها الزوار جنوب الطائف مختلف في نسبتها.
sources:
  - collection: ibn_hisham
    reference: '1/160'
    search_phrase: حليمة ابنة أبي ذؤيب
  - collection: ibn_hisham
    reference: '1/161'
    search_phrase: الشيماء كانت تحضنه مع أمها
  - collection: ibn_hisham
    reference: '1/162'
    search_phrase: وذلك في سنة شهباء
  - collection: ibn_hisham
    reference: '1/163'
    search_phrase: يجعل لنا فيه بركة
  - collection: ibn_hisham
    reference: '1/164'
    search_phrase: حتى مضت سنتاه وفصلته
