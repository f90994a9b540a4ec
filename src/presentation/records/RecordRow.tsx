import { memo, type ReactElement } from 'react';
import type { EventSummary, Mosque, Target } from '../../core/content/contentSchema';
import { PHRASE_SEPARATORS } from '../../core/format/localizedText';
import { LinkRow } from '../components/rows/LinkRow';
import { Text } from '../components/Text';
import { useLocalization } from '../i18n/LocalizationProvider';
import { openTarget, useAppNavigation } from '../routes';
import type { ContentRecord } from '../store/selectors';
import { CATEGORY_STYLES, getMosqueStyle } from '../theme/recordStyles';
import { DistanceText } from './DistanceText';
import { FavouriteButton } from './FavouriteButton';
import { HighlightedText } from './HighlightedText';

interface RowOptions {
  /** Its matches are highlighted. */
  query?: string;
  hasStar?: boolean;
  /** Replaces opening the record's screen. */
  onSelect?(target: Target): void;
}

function useSelectHandler(target: Target, onSelect: RowOptions['onSelect']): () => void {
  const navigation = useAppNavigation();
  return () => (onSelect ? onSelect(target) : openTarget(navigation, target));
}

function EventRow({
  event,
  query = '',
  hasStar,
  onSelect,
}: RowOptions & { event: EventSummary }): ReactElement {
  const { selectText, joinPhrases } = useLocalization();
  const target = { target_type: 'event', target_id: event.id } as const;
  const title = selectText(event.title_en, event.title_ar);
  const subtitle = joinPhrases(
    selectText(event.place_name, event.place_name_ar),
    selectText(event.greg_text, event.greg_text_ar),
  );
  return (
    <LinkRow
      {...CATEGORY_STYLES[event.category]}
      title={<HighlightedText text={title} query={query} />}
      subtitle={<HighlightedText text={subtitle} query={query} />}
      accessory={hasStar && <FavouriteButton {...target} title={title} />}
      onPress={useSelectHandler(target, onSelect)}
    />
  );
}

export const MosqueRow = memo(function MosqueRow(props: RowOptions & { mosque: Mosque }): ReactElement {
  const { mosque, query = '', hasStar, onSelect } = props;
  const { t, language, selectText } = useLocalization();
  const target = { target_type: 'mosque', target_id: mosque.id } as const;
  const title = selectText(mosque.name_en, mosque.name_ar);
  const district = selectText(mosque.district, mosque.district_ar);
  return (
    <LinkRow
      {...getMosqueStyle(mosque)}
      title={<HighlightedText text={title} query={query} />}
      subtitle={
        mosque.is_historic ? (
          <>
            {district && district + PHRASE_SEPARATORS[language]}
            <Text variant="label" isStrong color="gold">
              {t('mosques.historic')}
            </Text>
          </>
        ) : (
          district
        )
      }
      value={<DistanceText target={mosque} />}
      accessory={hasStar && <FavouriteButton {...target} title={title} />}
      onPress={useSelectHandler(target, onSelect)}
    />
  );
});

export function RecordRow({ record, ...options }: RowOptions & { record: ContentRecord }): ReactElement {
  return record.target_type === 'event' ? (
    <EventRow event={record.event} {...options} />
  ) : (
    <MosqueRow mosque={record.mosque} {...options} />
  );
}
