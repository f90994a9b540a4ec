import type { ReactElement } from 'react';
import { splitParagraphs } from '../../core/format/localizedText';
import { Text } from '../components/Text';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useAppSelector } from '../store/hooks';

export function useReadingScale(): number {
  return useAppSelector((state) => state.settings.reading_size_percent / 100);
}

export function ReadingText({ text }: { text: string }): ReactElement {
  const { language } = useLocalization();
  const scale = useReadingScale();
  return (
    <>
      {splitParagraphs(text).map((paragraph, index) => (
        <Text
          key={index}
          selectable
          variant={language === 'ar' ? 'readingArabic' : 'readingEnglish'}
          scale={scale}
        >
          {paragraph}
        </Text>
      ))}
    </>
  );
}
