import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Verse } from '../../../core/content/contentSchema';
import { Text } from '../../components/Text';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useReadingScale } from '../../records/ReadingText';

function VerseText({ verse }: { verse: Verse }): ReactElement {
  const { t, language, selectText, joinPhrases } = useLocalization();
  const scale = useReadingScale();
  const citation = t('event.verseCitation', {
    name: selectText(verse.surah_name_en, verse.surah_name_ar),
    surah: verse.surah,
    ayah: verse.ayah,
  });
  return (
    <View className="gap-1">
      <Text
        variant="verse"
        scale={scale}
        isCentered
        accessibilityLanguage="ar"
        style={{ writingDirection: 'rtl' }}
      >
        {verse.text_ar}
      </Text>
      {language === 'en' && (
        <Text scale={scale} isCentered>
          {t('event.meaning', { meaning: verse.meaning_en })}
        </Text>
      )}
      <Text variant="caption" isStrong color="gold" isCentered>
        {joinPhrases(t(`event.relations.${verse.relation}`), citation)}
      </Text>
    </View>
  );
}

export function VerseCard({ verses }: { verses: Verse[] }): ReactElement {
  return (
    <View className="gap-3 rounded-2xl bg-goldTint p-4">
      {verses.map((verse, index) => (
        <Fragment key={`${verse.surah}:${verse.ayah}`}>
          {index > 0 && <View className="h-px w-16 self-center bg-gold opacity-30" />}
          <VerseText verse={verse} />
        </Fragment>
      ))}
    </View>
  );
}
