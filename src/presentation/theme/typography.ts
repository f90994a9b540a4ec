import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import FontAwesome5 from '@expo/vector-icons/FontAwesome5';

/** The icon fonts load with the rest, because a map marker is drawn only once. */
export const FONT_ASSETS = {
  Amiri_400Regular,
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
  IBMPlexSansArabic_700Bold,
  ...FontAwesome5.font,
};

const REGULAR = 'IBMPlexSansArabic_400Regular';
const BOLD = 'IBMPlexSansArabic_700Bold';
const NASKH = 'Amiri_400Regular';

export const SEMIBOLD_FONT = 'IBMPlexSansArabic_600SemiBold';

export const TEXT_VARIANTS = {
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 18 },
  label: { fontFamily: REGULAR, fontSize: 14, lineHeight: 21 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 24 },
  heading: { fontFamily: BOLD, fontSize: 18, lineHeight: 27 },
  title: { fontFamily: BOLD, fontSize: 22, lineHeight: 33 },
  largeTitle: { fontFamily: BOLD, fontSize: 28, lineHeight: 40 },
  countdown: { fontFamily: BOLD, fontSize: 48, lineHeight: 64 },
  readingEnglish: { fontFamily: REGULAR, fontSize: 17, lineHeight: 27 },
  readingArabic: { fontFamily: NASKH, fontSize: 20, lineHeight: 38 },
  verse: { fontFamily: NASKH, fontSize: 25, lineHeight: 54 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;
