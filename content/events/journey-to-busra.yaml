sort_order: 110
category: life_event
era: before_hijra
site: busra
title_en: Journey to Syria and the monk Bahira
title_ar: رحلة الشام وخبر بحيرى الراهب
hijri_text_en: c. 41 BH
hijri_text_ar: نحو 41 قبل الهجرة
greg_text_en: c. 582 CE
greg_text_ar: نحو 582 م
aliases: [Baheera, Buhaira, Sham, Bostra, seal of prophethood, بحيرا, خاتم النبوة]
body_en: |
  The early biographers tell that when Abu Talib was about to leave for Syria with a trading caravan, his nephew, then twelve, clung to him, and he could not bring himself to leave the boy behind. They halted at Busra, near the cell of a learned Christian monk named Bahira.

  The monk had let many caravans of Quraysh go by without a word. This time, the story goes, he saw a cloud shading one of the travellers and the branches of a tree bending over him. He prepared a meal and invited them all, young and old, slave and free. They came, leaving the youngest with the baggage, and Bahira insisted that he be fetched.

  After the meal he questioned the boy, appealing to him by al-Lat and al-Uzza as he had heard Quraysh do. Muhammad ﷺ is said to have told him not to ask in their name, since he hated nothing more. Asked in God’s name, he answered freely about his sleep and his affairs. The monk then looked between his shoulders and found the mark described in his books, the seal of prophethood. When Abu Talib called the boy his son, Bahira replied that this child’s father could not be living. He told him that a great future awaited his nephew, and urged him to take him home before anyone who might harm him recognised him. Abu Talib finished his trading and hurried back.

  Busra lies in the south of present-day Syria, where much of the Roman and Byzantine town still stands.
body_ar: |
  يحكي أهل السيرة أن أبا طالب لما تهيأ للخروج إلى الشام في قافلة تجارية تعلّق به ابن أخيه، وهو ابن اثنتي عشرة سنة، فرقّ له ولم يطق فراقه. ونزل الركب بصرى، قريبًا من صومعة راهب من علماء النصارى يقال له بحيرى.

  وكانت قوافل قريش تمر به كثيرًا فلا يكلمهم. وتقول القصة إنه رأى هذه المرة غمامة تظل واحدًا من الركب، وأغصان شجرة تميل عليه. فصنع طعامًا ودعاهم جميعًا، صغيرهم وكبيرهم وعبدهم وحرّهم، فحضروا وتركوا أصغرهم عند الرحال، فأصرّ بحيرى على أن يُدعى.

  فلما فرغوا أقبل على الغلام يسأله، واستحلفه باللات والعزى كما سمع قريشًا تحلف. فيُروى أن محمدًا ﷺ نهاه أن يسأله بهما، لأنه لم يبغض شيئًا بغضهما. فلما سأله بالله أجابه عن نومه وسائر أحواله. ثم نظر الراهب بين كتفيه فرأى خاتم النبوة على الصفة التي في كتبه. ولما قال أبو طالب إنه ابنه ردّ بحيرى بأن هذا الغلام لا ينبغي أن يكون أبوه حيًّا، وأخبره أن لابن أخيه شأنًا عظيمًا، وحثّه على الرجوع به قبل أن يعرفه من يريد به شرًّا. ففرغ أبو طالب من تجارته وأسرع به إلى مكة.

  وتقع بصرى في جنوب سورية اليوم، ولا يزال كثير من آثارها الرومانية والبيزنطية قائمًا.
caveat_en: >-
  This story is disputed. Ibn Ishaq gives no chain of narrators for it. Al-Tirmidhi judged a different version fair, while noting that it has only one chain; that version mentions Abu Bakr and Bilal, who were too young to have been there, and al-Dhahabi rejected it. In Ibn Ishaq the monk fears harm from Jews, in al-Tirmidhi from the Byzantines.
caveat_ar: >-
  هذه القصة مختلف في ثبوتها. ساقها ابن إسحاق بلا إسناد، وحسّن الترمذي رواية أخرى لها ونبّه على أنها لا تُعرف إلا من طريق واحد، وفيها ذكر أبي بكر وبلال رضي الله عنهما، وسنّهما لا تحتمل ذلك، وقد أنكرها الذهبي. وخوف الراهب عند ابن إسحاق من اليهود، وعند الترمذي من الروم.
sources:
  - collection: ibn_hisham
    reference: '1/180'
    search_phrase: فلما نزل الركب بصرى
  - collection: ibn_hisham
    reference: '1/181'
    search_phrase: راهب يقال له بحيرى
  - collection: ibn_hisham
    reference: '1/182'
    search_phrase: فرأى خاتم النبوة بين كتفيه
  - collection: ibn_hisham
    reference: '1/183'
    search_phrase: حين فرغ من تجارته بالشام
  - collection: ibn_sad
    reference: '1/97'
    search_phrase: ونزلوا بالراهب بحيرا
  - collection: tirmidhi
    reference: '3620'
    search_phrase: خرج أبو طالب إلى الشام
    grade: daif
