import type { ReactElement } from 'react';
import type { ActiveLocation } from '../../../core/location/activeLocation';
import { buildReminderSchedule } from '../../../core/reminders/reminderSchedule';
import { Notice } from '../../components/Notice';
import { formatLocationName } from '../../hooks/useActiveLocation';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useChooseCityAction } from '../../location/useLocationPrompt';
import { useDependencies } from '../../services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPrayerOptions } from '../../store/selectors';
import { openExactAlarmSettings } from '../../store/thunks/reminderThunks';

/** Says how far the reminders reach, and what could keep them from arriving. */
export function ScheduleNotices({
  location,
  now,
}: {
  location: ActiveLocation | null;
  now: Date;
}): ReactElement {
  const dispatch = useAppDispatch();
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const { notifications } = useDependencies();
  const chooseCityAction = useChooseCityAction();
  const options = useAppSelector(selectPrayerOptions);
  const enabledPrayers = useAppSelector((state) => state.settings.reminder_prayers);
  const leadMinutes = useAppSelector((state) => state.settings.reminder_lead_minutes);
  if (!location)
    return (
      <Notice icon="map-marked-alt" message={t('reminders.needsLocation')} actions={[chooseCityAction]} />
    );

  const lastReminder = buildReminderSchedule({
    location,
    now,
    options,
    enabledPrayers,
    leadMinutes,
  }).reminders.pop();
  return (
    <>
      {lastReminder && (
        <Notice
          icon="calendar-check"
          tone="primary"
          title={t('reminders.scheduledUntil', {
            location: formatLocationName(location, localization),
            date: formatDate(lastReminder.date, 'date'),
          })}
          message={t('reminders.renewal')}
        />
      )}
      {notifications.openExactAlarmSettings && (
        <Notice
          icon="stopwatch"
          title={t('reminders.exactTitle')}
          message={t('reminders.exactMessage')}
          actions={[{ label: t('reminders.exactAction'), onPress: () => dispatch(openExactAlarmSettings()) }]}
        />
      )}
    </>
  );
}
