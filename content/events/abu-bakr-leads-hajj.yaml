sort_order: 1380
category: other
era: conquest
site: mina
title_en: Abu Bakr leads the Hajj
title_ar: حجّ أبي بكر بالناس
hijri_text_en: Dhu al-Hijja 9 AH
hijri_text_ar: ذو الحجة 9 هـ
greg_text_en: c. March 631 CE
greg_text_ar: نحو مارس 631 م
aliases: [Baraa, Surah al-Tawba, Ali, براءة, سورة التوبة]
body_en: |
  In the ninth year the Prophet ﷺ stayed in Madinah and sent Abu Bakr to lead the Hajj. Idolaters still came to it and kept their old customs. One of these, Urwa explained, was that a pilgrim from outside Quraysh and its kin circled the Kaaba naked unless one of them gave him clothes.

  After Abu Bakr had left, the opening of Surah al-Tawba was revealed, ending the general pact with the idolaters. Ibn Ishaq relates that the Prophet ﷺ wanted a man of his own household to deliver it, and sent Ali, lending him his she-camel. When Ali caught up, Abu Bakr asked, “In command, or under command?” “Under command,” said Ali, and they went on together.

  On the Day of Sacrifice, Abu Bakr sent criers through Mina, Abu Hurayra among them, and Ali proclaimed the verses alongside them. After that year no idolater was to make the Hajj, and no one was to circle the House naked. Anyone who had a treaty with the Prophet ﷺ for a fixed term would have it honoured to its end. The rest had four months from that day to return to their own lands in safety, after which no pact would cover them.

  So it was that when the Prophet ﷺ came the next year, only Muslims made the pilgrimage with him.
body_ar: |
  في السنة التاسعة أقام النبي ﷺ بالمدينة وبعث أبا بكر رضي الله عنه أميرًا على الحج. وكان المشركون ما زالوا يحجون على عاداتهم، ومنها، كما بيّن عروة، أن الحاج من غير قريش ومن ولدت يطوف بالكعبة عريانًا إن لم يعطه أحدهم ثيابًا.

  وبعد خروج أبي بكر نزل صدر سورة التوبة بإنهاء العهد العام مع المشركين. ويروي ابن إسحاق أن النبي ﷺ أراد أن يبلّغه عنه رجل من أهل بيته، فبعث عليًّا رضي الله عنه وحمله على ناقته. فلما لحق بالركب سأله أبو بكر: «أأمير أم مأمور؟» قال: «بل مأمور»، ومضيا معًا.

  وفي يوم النحر بعث أبو بكر منادين في منى، منهم أبو هريرة رضي الله عنه، ونادى معهم علي بالآيات. وكان النداء ألا يحج بعد العام مشرك، ولا يطوف بالبيت عريان. ومن كان له عند النبي ﷺ عهد إلى أجل فعهده إلى مدته، ولسائرهم أربعة أشهر من ذلك اليوم يرجعون فيها إلى بلادهم آمنين، ثم لا عهد لهم.

  فلما قدم النبي ﷺ في العام التالي لم يحج معه إلا المسلمون.
caveat_en: >-
  The sending of Ali and the proclamation are in al-Bukhari. The reason for choosing him and his exchange with Abu Bakr are given here from Ibn Ishaq, whose chain of narrators is incomplete.
caveat_ar: >-
  بعثُ علي رضي الله عنه والنداء ثابتان في صحيح البخاري. أما سبب اختياره وحواره مع أبي بكر رضي الله عنه فمنقولان هنا عن ابن إسحاق بإسناد غير متصل.
sources:
  - collection: bukhari
    reference: '4655'
    search_phrase: بعثهم يوم النحر يؤذنون بمنى
  - collection: bukhari
    reference: '1665'
    search_phrase: فمن لم يعطه الحمس طاف
  - collection: ibn_hisham
    reference: '2/543'
    search_phrase: بعث أبا بكر أميرا على الحج
  - collection: ibn_hisham
    reference: '2/545'
    search_phrase: إلا رجل من أهل بيتي
  - collection: ibn_hisham
    reference: '2/546'
    search_phrase: أأمير أم مأمور
verses:
  - surah: 9
    ayah: 1
    relation: recited
    meaning_en: A declaration from God and His Messenger, ending their obligations to the idolaters with whom you made treaties.
  - surah: 9
    ayah: 2
    relation: recited
    meaning_en: So move about the land for four months. Understand that you cannot put yourselves beyond God’s reach, and that God will bring shame on the disbelievers.
  - surah: 9
    ayah: 3
    relation: recited
    meaning_en: 'And here is an announcement from God and His Messenger to everyone, on the day of the greater Hajj: God has no tie with the idolaters, and nor has His Messenger. Repenting would be the better course for you. If you turn away, understand that you cannot put yourselves beyond God’s reach. And tell those who disbelieve that a painful punishment is coming.'
