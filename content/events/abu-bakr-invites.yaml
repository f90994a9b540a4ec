sort_order: 280
category: life_event
era: early_call
site: makkah
location_certainty: unknown
title_en: Abu Bakr brings five men to Islam
title_ar: إسلام خمسة بدعوة أبي بكر
hijri_text_en: c. 13 BH
hijri_text_ar: نحو 13 قبل الهجرة
greg_text_en: c. 610 CE
greg_text_ar: نحو 610 م
aliases: [Uthman, Othman, Zubayr, Talha, Saad ibn Abi Waqqas, Abd al-Rahman ibn Awf, عثمان بن عفان, الزبير بن العوام, طلحة, سعد بن أبي وقاص, عبد الرحمن بن عوف]
body_en: |
  Abu Bakr was well placed to pass on what he believed. Ibn Ishaq describes him as an easy, well-liked man, a merchant known for his kindness, who understood the genealogy of Quraysh and their history, good and bad, better than anyone. People sought him out for his knowledge, his trade and the pleasure of his company. He began to speak about Islam to those of his visitors whom he trusted.

  Five responded: Uthman ibn Affan, al-Zubayr ibn al-Awwam, Abd al-Rahman ibn Awf, Sa‘d ibn Abi Waqqas and Talha ibn Ubaydullah. He brought them to the Prophet ﷺ, and they accepted Islam and prayed. They belonged to four different clans, so that with them the faith entered several houses of Quraysh. With Ali, Zayd and Abu Bakr himself, they make up the eight men whom Ibn Ishaq counts as having gone before all others. Sa‘d remembered how few they had seemed to him: “For seven days I was a third of Islam.” All five were among the ten whom the Prophet ﷺ later named as destined for Paradise.

  Others soon followed, among them Abu Ubayda ibn al-Jarrah, Abu Salama, al-Arqam, Uthman ibn Maz‘un with his two brothers, and Sa‘id, son of the Zayd ibn Amr who had searched for the religion of Ibrahim.
body_ar: |
  كان أبو بكر رضي الله عنه مهيّأً لأن ينقل إلى غيره ما آمن به. يصفه ابن إسحاق بأنه رجل سهل محبَّب، تاجر ذو خلق ومعروف، أعلم قريش بأنسابها وبما كان فيها من خير وشر. وكان قومه يقصدونه لعلمه وتجارته وحسن مجالسته، فجعل يدعو إلى الإسلام من يثق به من جلسائه.

  فاستجاب له خمسة: عثمان بن عفان، والزبير بن العوام، وعبد الرحمن بن عوف، وسعد بن أبي وقاص، وطلحة بن عبيد الله، رضي الله عنهم. فجاء بهم إلى النبي ﷺ فأسلموا وصلّوا. وكانوا من أربعة بطون، فدخل الإسلام بهم بيوتًا شتى من قريش. وهم مع علي وزيد رضي الله عنهما وأبي بكر نفسه الثمانية الذين عدّهم ابن إسحاق أسبق الرجال إلى الإسلام. وقد وصف سعد قلّتهم فيما كان يعلم فقال: «لقد مكثت سبعة أيام وإني لثلث الإسلام». والخمسة جميعًا من العشرة الذين بشّرهم النبي ﷺ بعد ذلك بالجنة.

  ثم لحق بهم آخرون، منهم أبو عبيدة بن الجراح، وأبو سلمة، والأرقم، وعثمان بن مظعون وأخواه، وسعيد بن زيد، رضي الله عنهم، ووالد سعيد هو زيد بن عمرو الذي كان يطلب دين إبراهيم عليه السلام.
caveat_en: >-
  The list has no chain of narrators, and Ibn Hisham notes that the words crediting Abu Bakr’s invitation come from a source other than Ibn Ishaq. Sa‘d’s own words are soundly reported, and are usually taken to reflect what he knew at a time when believers hid their faith.
caveat_ar: >-
  هذه الأسماء مروية بلا إسناد، ونبّه ابن هشام على أن لفظ «بدعائه» عن غير ابن إسحاق. أما قول سعد رضي الله عنه فصحيح، ويُحمل عادة على ما بلغه علمه في وقت كان المسلمون يخفون فيه إسلامهم.
sources:
  - collection: bukhari
    reference: '3727'
    search_phrase: وإني لثلث الإسلام
  - collection: tirmidhi
    reference: '3747'
    search_phrase: وطلحة في الجنة والزبير في الجنة
    grade: sahih
  - collection: ibn_hisham
    reference: '1/250'
    search_phrase: وكان أنسب قريش لقريش
  - collection: ibn_hisham
    reference: '1/251'
    search_phrase: وطلحة بن عبيد الله
  - collection: ibn_hisham
    reference: '1/252'
    search_phrase: النفر الثمانية الذين سبقوا الناس
  - collection: ibn_hisham
    reference: '1/253'
    search_phrase: والأرقم بن أبي الأرقم
