import { useState, type ReactElement } from 'react';
import type { BiographyEvent } from '../../../core/content/contentSchema';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/rows/RowGroup';
import { Footnote, Section } from '../../components/Section';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { formatReviewStatus } from './eventTexts';
import { SourceRow } from './SourceRow';

const COLLAPSED_SOURCE_COUNT = 3;

export function EventSources({ event }: { event: BiographyEvent }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { sources = [] } = event;
  // The button takes a row itself, so it never hides just one source.
  const [isCollapsed, setIsCollapsed] = useState(sources.length > COLLAPSED_SOURCE_COUNT + 1);
  const reviewStatus = <Footnote>{formatReviewStatus(event, localization)}</Footnote>;
  if (sources.length === 0) return reviewStatus;
  return (
    <Section title={t('event.sources')}>
      <RowGroup>
        {(isCollapsed ? sources.slice(0, COLLAPSED_SOURCE_COUNT) : sources).map((source, index) => (
          <SourceRow key={index} source={source} />
        ))}
        {isCollapsed && (
          <Button
            variant="plain"
            label={t('event.allSources', { total: sources.length })}
            onPress={() => setIsCollapsed(false)}
          />
        )}
      </RowGroup>
      {reviewStatus}
    </Section>
  );
}
