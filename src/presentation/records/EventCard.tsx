import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { EventSummary } from '../../core/content/contentSchema';
import { IconTile } from '../components/IconTile';
import { Text } from '../components/Text';
import { TimelineItem } from '../components/TimelineItem';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useAppNavigation } from '../routes';
import { CATEGORY_STYLES } from '../theme/recordStyles';
import { FavouriteButton } from './FavouriteButton';
import { PlaceLine } from './PlaceLine';

interface EventCardProps {
  event: EventSummary;
  isFirst: boolean;
  isLast: boolean;
}

/** An event on a timeline. */
export const EventCard = memo(function EventCard({ event, isFirst, isLast }: EventCardProps): ReactElement {
  const { t, selectText, joinPhrases } = useLocalization();
  const navigation = useAppNavigation();
  const title = selectText(event.title_en, event.title_ar);
  const placeName = selectText(event.place_name, event.place_name_ar);
  const period = joinPhrases(t(`eras.${event.era}.name`), selectText(event.greg_text, event.greg_text_ar));
  return (
    <TimelineItem
      marker={<IconTile {...CATEGORY_STYLES[event.category]} size={34} isRound />}
      isFirst={isFirst}
      isLast={isLast}
    >
      <View className="flex-row items-center rounded-2xl border border-border bg-card pe-1">
        <Pressable
          role="button"
          aria-label={[title, t(`categories.${event.category}`), placeName, period].join(', ')}
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
          className="flex-1 py-2.5 ps-3.5 active:opacity-60"
        >
          <Text variant="caption" color="secondary">
            {period}
          </Text>
          <Text isStrong>{title}</Text>
          <PlaceLine text={placeName} />
        </Pressable>
        <FavouriteButton target_type="event" target_id={event.id} title={title} />
      </View>
    </TimelineItem>
  );
});

/** A short timeline inside a scrolling screen. */
export function EventTimeline({ events }: { events: EventSummary[] }): ReactElement {
  return (
    <View>
      {events.map((event, index) => (
        <EventCard key={event.id} event={event} isFirst={index === 0} isLast={index === events.length - 1} />
      ))}
    </View>
  );
}
