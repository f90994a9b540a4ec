import type { PrayerName } from '../../../core/prayer/prayerTypes';
import type { LocalNotification } from '../../../domain/services/notificationService';
import type { AppThunk } from '../store';
import { attemptTask } from './attemptTask';
import { updateSettings } from './settingsThunks';

export function setReminder(prayer: PrayerName, isOn: boolean): AppThunk<Promise<boolean>> {
  return updateSettings(({ reminder_prayers }) => {
    const otherPrayers = reminder_prayers.filter((name) => name !== prayer);
    return { reminder_prayers: isOn ? [...otherPrayers, prayer] : otherPrayers };
  });
}

/** Shows the system's prompt, and turns the reminder on only when permission is granted. */
export function requestReminder(prayer: PrayerName, channelName: string): AppThunk<Promise<boolean>> {
  return attemptTask(async (dispatch, _getState, { notifications }) => {
    const permission = await notifications.requestPermission(channelName);
    if (permission === 'granted') await dispatch(setReminder(prayer, true));
  }, 'remindersFailed');
}

export function replaceSchedule(
  schedule: LocalNotification[],
  channelName: string,
): AppThunk<Promise<boolean>> {
  return attemptTask(
    (_dispatch, _getState, { notifications }) => notifications.replaceSchedule(schedule, channelName),
    'remindersFailed',
  );
}

export function openExactAlarmSettings(): AppThunk<Promise<boolean>> {
  return attemptTask(
    async (_dispatch, _getState, { notifications }) => notifications.openExactAlarmSettings?.(),
    'settingsFailed',
  );
}
