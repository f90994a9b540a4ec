import { useEffect, useRef, type ReactElement } from 'react';
import { useActiveLocation } from '../hooks/useActiveLocation';
import { useIsForeground } from '../hooks/useDeviceState';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useDependencies } from '../services';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectLocationStatus, selectPrayerOptions } from '../store/selectors';
import { replaceSchedule } from '../store/thunks/reminderThunks';
import { showErrorToast } from '../store/uiSlice';
import { buildReminderNotifications } from './reminderNotifications';

function ReminderScheduler(): null {
  const dispatch = useAppDispatch();
  const { clock } = useDependencies();
  const localization = useLocalization();
  const isForeground = useIsForeground();
  const location = useActiveLocation();
  const options = useAppSelector(selectPrayerOptions);
  const enabledPrayers = useAppSelector((state) => state.settings.reminder_prayers);
  const leadMinutes = useAppSelector((state) => state.settings.reminder_lead_minutes);
  // A one-time permission that expires reads as a denial, which deletes the cached fix.
  const isLocationLost = useAppSelector(
    (state) => !location && ['denied', 'blocked'].includes(selectLocationStatus(state)),
  );
  const appliedSchedule = useRef<string | null>(null);

  useEffect(() => {
    if (!isForeground) {
      // Permissions can change in the phone's settings, so each return schedules again.
      appliedSchedule.current = null;
      return;
    }
    const schedule = location
      ? buildReminderNotifications(
          { location, now: clock.getNow(), options, enabledPrayers, leadMinutes },
          localization,
        )
      : [];
    // Walking changes the location every 50 m, but seldom changes a time.
    const serializedSchedule = JSON.stringify(schedule);
    if (serializedSchedule === appliedSchedule.current) return;
    appliedSchedule.current = serializedSchedule;
    void dispatch(replaceSchedule(schedule, localization.t('reminders.title')));
  }, [dispatch, clock, localization, isForeground, location, options, enabledPrayers, leadMinutes]);

  useEffect(() => {
    if (isLocationLost) dispatch(showErrorToast('remindersNeedLocation'));
  }, [dispatch, isLocationLost]);

  return null;
}

function ReminderCanceller(): null {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(replaceSchedule([], '')), [dispatch]);
  return null;
}

/** Keeps the phone's pending notifications equal to the settings. With reminders off, it loads no city table. */
export function ReminderSync(): ReactElement {
  const isEnabled = useAppSelector((state) => state.settings.reminder_prayers.length > 0);
  return isEnabled ? <ReminderScheduler /> : <ReminderCanceller />;
}
