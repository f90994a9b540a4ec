import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import type { Action } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { CONTENT_CLASS_NAME } from '../../components/layout/contentWidth';
import { Text } from '../../components/Text';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppNavigation } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { selectEventsById, selectJourneys, selectSitesWithEvents } from '../../store/selectors';
import { NearbySites } from './NearbySites';

const MIN_READING_WIDTH = 120;

/** Always shown, so that opening the first event does not shift the list under the returning reader. */
function ReadingShortcut(): ReactElement | null {
  const { t, selectText } = useLocalization();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const lastReadEvent = useAppSelector((state) =>
    selectEventsById(state).get(state.settings.last_read_event_id ?? ''),
  );
  const event = useAppSelector((state) => lastReadEvent ?? state.content.events[0]);
  if (!event) return null;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      className="min-h-[60px] shrink grow-[100] basis-0 justify-center rounded-2xl bg-primaryTint px-3.5 py-2 active:opacity-70"
      style={{ minWidth: MIN_READING_WIDTH * fontScale }}
    >
      <Text variant="caption" isStrong color="primary">
        {t(lastReadEvent ? 'biography.continueReading' : 'biography.startReading')}
      </Text>
      <Text variant="label" isStrong numberOfLines={1}>
        {selectText(event.title_en, event.title_ar)}
      </Text>
    </Pressable>
  );
}

function ShortcutTile({ icon, label, onPress }: Action & { icon: IconName }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-[60px] min-w-[70px] grow items-center justify-center gap-0.5 rounded-2xl border border-border bg-card px-2 pt-1 active:opacity-70"
    >
      <Icon name={icon} color="gold" />
      <Text variant="caption" isStrong>
        {label}
      </Text>
    </Pressable>
  );
}

export function BiographyShortcuts(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const hasJourneys = useAppSelector((state) => selectJourneys(state).length > 0);
  const hasSites = useAppSelector((state) => selectSitesWithEvents(state).length > 0);
  return (
    <View className={CONTENT_CLASS_NAME}>
      <View className="flex-row flex-wrap gap-2 px-4 pt-1">
        <ReadingShortcut />
        {hasJourneys && (
          <ShortcutTile
            icon="route"
            label={t('journeys.title')}
            onPress={() => navigation.navigate('Journeys')}
          />
        )}
        {hasSites && (
          <ShortcutTile
            icon="map-marked-alt"
            label={t('sites.title')}
            onPress={() => navigation.navigate('Sites')}
          />
        )}
      </View>
      <NearbySites />
    </View>
  );
}
