- id: first-revelation-and-early-call
  illustration: mountain
  title_en: The first revelation and the early call
  title_ar: بدء الوحي وأول الدعوة
  summary_en: >-
    From the quiet of the cave of Hira to the house of al-Arqam, the call from al-Safa and the hard years in the ravine of Abu Talib.
  summary_ar: >-
    من خلوة غار حراء إلى دار الأرقم، ثم النداء من فوق الصفا، وسنوات الشدة في شعب أبي طالب.
  event_ids:
    - retreat-in-hira
    - first-revelation
    - khadija-and-waraqa
    - revelation-resumes
    - dar-al-arqam
    - call-from-safa
    - ibn-masud-recites
    - umar-accepts-islam
    - years-in-the-shib

- id: journey-to-taif
  illustration: oasis
  title_en: The journey to Ta’if
  title_ar: الرحلة إلى الطائف
  summary_en: >-
    In his year of grief the Prophet ﷺ seeks support in Ta’if, is driven out, and returns to Makkah still hoping for his people.
  summary_ar: >-
    في عام الحزن يخرج النبي ﷺ إلى الطائف يلتمس النصرة، فيردّه أهلها، ويعود إلى مكة وهو يرجو الهداية لقومه.
  event_ids:
    - death-of-khadija
    - journey-to-taif
    - addas-and-the-orchard
    - angel-of-the-mountains
    - jinn-listen-at-nakhla
    - mutim-protection

- id: hijra
  illustration: desert_road
  title_en: The Hijra
  title_ar: الهجرة
  summary_en: >-
    From the pledge at al-Aqaba to three nights in the cave of Thawr, and north along the coast to Quba and Madinah.
  summary_ar: >-
    من بيعة العقبة إلى ثلاث ليالٍ في غار ثور، ثم شمالًا على طريق الساحل إلى قباء والمدينة.
  event_ids:
    - second-aqaba-pledge
    - plot-at-dar-al-nadwa
    - leaving-home
    - preparing-at-abu-bakr-house
    - cave-of-thawr
    - umm-mabad
    - suraqa-pursuit
    - arrival-at-quba
    - entering-madinah

- id: hudaybiya-to-the-conquest
  illustration: valley
  title_en: From al-Hudaybiya to the Conquest
  title_ar: من الحديبية إلى الفتح
  summary_en: >-
    Turned back at the edge of the sanctuary, the Muslims accept a truce. Within two years they enter Makkah, and Bilal calls to prayer from the Kaaba.
  summary_ar: >-
    يُصَدّ المسلمون عند حدود الحرم فيقبلون الصلح، وفي أقل من عامين يدخلون مكة، ويؤذّن بلال فوق الكعبة.
  event_ids:
    - setting-out-for-umra
    - halt-at-hudaybiya
    - pledge-of-ridwan
    - treaty-of-hudaybiya
    - umrat-al-qada
    - march-to-makkah
    - abu-sufyan-accepts-islam
    - conquest-of-makkah
    - idols-removed
    - general-amnesty
    - bilal-calls-from-kaaba

- id: farewell-pilgrimage
  illustration: kaaba
  title_en: The Farewell Pilgrimage
  title_ar: حجة الوداع
  summary_en: >-
    Follow the Hajj of the Prophet ﷺ from Dhu al-Hulayfa to the Kaaba, Arafat, Muzdalifa and Mina, the way that pilgrims still take.
  summary_ar: >-
    تتبّع حجة النبي ﷺ من ذي الحليفة إلى الكعبة، ثم عرفات ومزدلفة ومنى، على الطريق الذي لا يزال الحجاج يسلكونه.
  event_ids:
    - farewell-pilgrimage-begins
    - night-at-dhu-tuwa
    - farewell-tawaf-and-say
    - arafat-sermon
    - religion-perfected
    - night-at-muzdalifa
    - day-of-sacrifice
    - drinking-at-zamzam
    - prayer-at-al-khayf
    - leaving-makkah
