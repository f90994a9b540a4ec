import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationService } from '../notificationService';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'org.example.app' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const CHANNEL_NAME = 'Prayer reminders';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const pendingRequests = new Map();

function createService(platform = 'android', version = 34) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createNotificationService();
}

function createNotification(id, delayMs = 60_000) {
  return { id, time: new Date(Date.now() + delayMs), title: 'Fajr', body: 'It is time for Fajr.' };
}

beforeEach(() => {
  jest.resetAllMocks();
  pendingRequests.clear();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => pendingRequests.clear());
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    pendingRequests.set(request.identifier, request);
  });
});

test('shows and sounds a notification while the app is open', async () => {
  createService();
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

describe('permission', () => {
  test.each([
    [
      'iOS before the prompt',
      'undetermined',
      'ios',
      { status: 'undetermined', granted: false, canAskAgain: true },
    ],
    ['iOS after a denial', 'blocked', 'ios', { status: 'denied', granted: false, canAskAgain: false }],
    ['iOS after consent', 'granted', 'ios', GRANTED],
    [
      'Android 13 before the prompt',
      'denied',
      'android',
      { status: 'denied', granted: false, canAskAgain: true },
    ],
    ['Android with notifications off', 'blocked', 'android', { ...GRANTED, status: 'denied' }],
    ['Android after consent', 'granted', 'android', GRANTED],
  ])('reports %s as %s', async (_, expected, platform, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    expect(await createService(platform).getPermission()).toBe(expected);
  });

  test('reports a disabled Android channel as blocked', async () => {
    Notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });
    expect(await createService().getPermission()).toBe('blocked');
  });

  test('creates the Android channel before the prompt', async () => {
    await createService().requestPermission(CHANNEL_NAME);
    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test('creates no channel on iOS', async () => {
    await createService('ios').requestPermission(CHANNEL_NAME);
    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});

describe('replaceSchedule', () => {
  test('schedules a notification with sound on the reminder channel', async () => {
    const notification = createNotification('fajr');
    await createService().replaceSchedule([notification], CHANNEL_NAME);
    expect(pendingRequests.get('fajr')).toEqual({
      identifier: 'fajr',
      content: { title: 'Fajr', body: 'It is time for Fajr.', sound: true },
      trigger: { type: 'date', date: notification.time, channelId: 'prayer-reminders' },
    });
  });

  test('names the channel in the current language', async () => {
    await createService().replaceSchedule([createNotification('fajr')], 'تذكير الصلاة');
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'prayer-reminders',
      expect.objectContaining({ name: 'تذكير الصلاة' }),
    );
  });

  test('cancels everything for an empty schedule', async () => {
    const service = createService();
    await service.replaceSchedule([createNotification('fajr')], CHANNEL_NAME);
    await service.replaceSchedule([], CHANNEL_NAME);
    expect(pendingRequests.size).toBe(0);
  });

  test('keeps only the last of two overlapping schedules', async () => {
    const service = createService();
    await Promise.all([
      service.replaceSchedule(
        [createNotification('cairo-fajr'), createNotification('cairo-asr')],
        CHANNEL_NAME,
      ),
      service.replaceSchedule([createNotification('makkah-fajr')], CHANNEL_NAME),
    ]);
    expect([...pendingRequests.keys()]).toEqual(['makkah-fajr']);
  });

  test('skips a notification that is already due, which iOS would reject', async () => {
    await createService('ios').replaceSchedule(
      [createNotification('due', 500), createNotification('asr')],
      CHANNEL_NAME,
    );
    expect([...pendingRequests.keys()]).toEqual(['asr']);
  });

  test('applies the next schedule after one that fails', async () => {
    const service = createService();
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
    await expect(service.replaceSchedule([createNotification('fajr')], CHANNEL_NAME)).rejects.toThrow();
    await service.replaceSchedule([createNotification('asr')], CHANNEL_NAME);
    expect([...pendingRequests.keys()]).toEqual(['asr']);
  });
});

describe('exact alarms', () => {
  test.each([
    ['ios', '26.0'],
    ['android', 30],
  ])('offers no setting on %s %s', (platform, version) => {
    expect(createService(platform, version).openExactAlarmSettings).toBeNull();
  });

  test("opens the app's own setting from Android 12", async () => {
    await createService('android', 31).openExactAlarmSettings();
    expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
      data: 'package:org.example.app',
    });
  });
});
