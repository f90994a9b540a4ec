import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, NotificationService } from '../../domain/services/notificationService';
import type { PermissionStatus } from '../../domain/services/permissionStatus';
import { createTaskQueue } from '../../domain/taskQueue';
import { convertPermission } from '../location/convertPermission';

const CHANNEL_ID = 'prayer-reminders';
/** Android 12, from which a notification arrives on time only with "Alarms & reminders" allowed. */
const EXACT_ALARM_API_LEVEL = 31;
/** iOS truncates the time to seconds and throws unless the result is in the future. */
const MIN_DELAY_MS = 2_000;

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Creates Android's channel, or renames it after a change of language. */
async function saveChannel(name: string): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      showBadge: false,
    });
  }
}

async function isChannelDisabled(): Promise<boolean> {
  const channel =
    Platform.OS === 'android' ? await Notifications.getNotificationChannelAsync(CHANNEL_ID) : null;
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function resolvePermission(
  response: Notifications.NotificationPermissionsStatus,
): Promise<PermissionStatus> {
  // Android reports `granted` with the status 'denied' when notifications are off despite the permission.
  if (response.granted && (response.status === 'denied' || (await isChannelDisabled()))) {
    return 'blocked';
  }
  return convertPermission(response);
}

async function requestPermission(channelName: string): Promise<PermissionStatus> {
  // Android 13 shows the prompt only once the app has a channel.
  await saveChannel(channelName);
  const response = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return resolvePermission(response);
}

async function applySchedule(notifications: LocalNotification[], channelName: string): Promise<void> {
  if (notifications.length > 0) {
    await saveChannel(channelName);
  }
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, time, title, body } of notifications) {
    if (time.getTime() - Date.now() >= MIN_DELAY_MS) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL_ID },
      });
    }
  }
}

/** Resolves when the user returns. Alarms that are already set stay inexact until they are replaced. */
async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}

export function createNotificationService(): NotificationService {
  // Without a handler, a notification that arrives while the app is open is discarded.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  const needsExactAlarmPermission = Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_API_LEVEL;
  const enqueueTask = createTaskQueue();

  return {
    getPermission: async () => resolvePermission(await Notifications.getPermissionsAsync()),
    requestPermission,
    replaceSchedule: (notifications, channelName) =>
      enqueueTask(() => applySchedule(notifications, channelName)),
    openExactAlarmSettings: needsExactAlarmPermission ? openExactAlarmSettings : null,
  };
}
