import type { ReactElement } from 'react';
import type { BiographyEvent } from '../../../core/content/contentSchema';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { ReadingText } from '../../records/ReadingText';
import { formatCaveat } from './eventTexts';
import { VerseCard } from './VerseCard';

export function EventStory({ event }: { event: BiographyEvent }): ReactElement {
  const localization = useLocalization();
  const { t, selectText } = localization;
  const caveat = formatCaveat(event, localization);
  return (
    <>
      <ReadingText text={selectText(event.body_en, event.body_ar)} />
      {caveat ? <Notice icon="balance-scale" tone="blue" title={t('event.caveat')} message={caveat} /> : null}
      {event.verses?.length ? (
        <Section title={t('event.verses')}>
          <VerseCard verses={event.verses} />
        </Section>
      ) : null}
    </>
  );
}
