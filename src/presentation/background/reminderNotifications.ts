import type { ActiveLocation } from '../../core/location/activeLocation';
import { buildReminderSchedule, type ReminderScheduleInput } from '../../core/reminders/reminderSchedule';
import type { LocalNotification } from '../../domain/services/notificationService';
import { formatLocationName } from '../hooks/useActiveLocation';
import type { Localization } from '../i18n/formatters';

export function buildReminderNotifications(
  input: ReminderScheduleInput & { location: ActiveLocation },
  localization: Localization,
): LocalNotification[] {
  const { t, joinPhrases, formatTime } = localization;
  const { reminders, expiryNotice } = buildReminderSchedule(input);
  const notifications = reminders.map(({ id, time, prayer, prayerTime, isEstimated }) => ({
    id,
    time,
    title:
      input.leadMinutes === 0
        ? t('reminders.dueTitle', { prayer: t(`times.${prayer}`) })
        : t('reminders.leadTitle', {
            prayer: t(`times.${prayer}`),
            duration: t('units.minutes', { count: input.leadMinutes }),
          }),
    body: joinPhrases(
      formatTime(prayerTime, input.location.tz),
      isEstimated && t('prayer.remarks.estimated'),
      formatLocationName(input.location, localization),
    ),
  }));
  if (!expiryNotice) return notifications;
  return [
    ...notifications,
    { ...expiryNotice, title: t('reminders.expiryTitle'), body: t('reminders.expiryBody') },
  ];
}
