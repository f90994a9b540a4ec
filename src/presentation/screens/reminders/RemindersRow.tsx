import type { ReactElement } from 'react';
import { PRAYER_NAMES } from '../../../core/prayer/prayerTypes';
import { LinkRow } from '../../components/rows/LinkRow';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppNavigation } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { useNotificationPermission } from './useNotificationPermission';

export function RemindersRow(): ReactElement {
  const { t, joinPhrases } = useLocalization();
  const navigation = useAppNavigation();
  const enabledPrayers = useAppSelector((state) => state.settings.reminder_prayers);
  const hasLocation = useAppSelector((state) =>
    Boolean(state.settings.manual_location ?? state.location.throttledFix),
  );
  const { data: permission = 'granted' } = useNotificationPermission();

  function describeStatus(): string {
    if (enabledPrayers.length === 0) return t('reminders.off');
    if (permission !== 'granted') return t('reminders.deniedTitle');
    if (!hasLocation) return t('reminders.stopped');
    return joinPhrases(
      ...PRAYER_NAMES.filter((name) => enabledPrayers.includes(name)).map((name) => t(`times.${name}`)),
    );
  }

  return (
    <LinkRow
      icon="bell"
      title={t('reminders.title')}
      subtitle={describeStatus()}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
