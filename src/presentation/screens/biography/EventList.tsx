import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Era, EventSummary } from '../../../core/content/contentSchema';
import { Badge } from '../../components/Badge';
import { CONTENT_CLASS_NAME } from '../../components/layout/contentWidth';
import { Text } from '../../components/Text';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { EventCard } from '../../records/EventCard';
import { BiographyShortcuts } from './BiographyShortcuts';

/** The era names overlap, so each header states its span. */
function EraHeader({ era }: { era: Era }): ReactElement {
  const { t } = useLocalization();
  return (
    <View className="pb-1 pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="heading">
          {t(`eras.${era}.name`)}
        </Text>
        <Badge label={t(`eras.${era}.years`)} />
      </View>
      <Text variant="label" color="secondary">
        {t(`eras.${era}.span`)}
      </Text>
    </View>
  );
}

export function EventList({
  events,
  hasShortcuts,
}: {
  events: EventSummary[];
  hasShortcuts: boolean;
}): ReactElement {
  function renderEvent({ item: event, index }: { item: EventSummary; index: number }): ReactElement {
    const isFirstOfEra = events[index - 1]?.era !== event.era;
    const isLastOfEra = events[index + 1]?.era !== event.era;
    return (
      <View className={`${CONTENT_CLASS_NAME} px-4`}>
        {isFirstOfEra && <EraHeader era={event.era} />}
        <EventCard event={event} isFirst={isFirstOfEra} isLast={isLastOfEra} />
      </View>
    );
  }
  return (
    <FlashList
      data={events}
      keyExtractor={(event) => event.id}
      renderItem={renderEvent}
      ListHeaderComponent={hasShortcuts ? BiographyShortcuts : null}
      contentContainerStyle={{ paddingBottom: 16 }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
