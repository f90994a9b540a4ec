import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { EventSummary } from '../../../core/content/contentSchema';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppNavigation } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { selectEvents } from '../../store/selectors';

function AdjacentEventCard({
  event,
  position,
}: {
  event: EventSummary;
  position: 'previous' | 'next';
}): ReactElement {
  const { t, selectText } = useLocalization();
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      // Replacing keeps the back arrow one step from the list, however far the reader goes.
      onPress={() => navigation.replace('EventDetail', { eventId: event.id })}
      className="flex-1 rounded-2xl border border-border bg-card px-3.5 py-2.5 active:opacity-60"
    >
      <View className="flex-row items-center gap-1.5">
        {position === 'previous' && <Icon name="arrow-left" size={11} color="secondary" />}
        <Text variant="caption" color="secondary">
          {t(`event.${position}`)}
        </Text>
        {position === 'next' && <Icon name="arrow-right" size={11} color="secondary" />}
      </View>
      <Text variant="label" isStrong>
        {selectText(event.title_en, event.title_ar)}
      </Text>
    </Pressable>
  );
}

export function AdjacentEvents({ event }: { event: EventSummary }): ReactElement {
  const events = useAppSelector(selectEvents);
  const index = events.indexOf(event);
  const previousEvent = events[index - 1];
  const nextEvent = events[index + 1];
  return (
    <View className="flex-row gap-2">
      {previousEvent && <AdjacentEventCard event={previousEvent} position="previous" />}
      {nextEvent && <AdjacentEventCard event={nextEvent} position="next" />}
    </View>
  );
}
