import type { NotificationService } from '../../src/domain/services/notificationService';
import type { LinkService } from '../../src/domain/services/systemServices';
import type { DeviceSimulator } from './deviceSimulator';
import { watchField } from './fakeSensors';

function recordOpenedUrl({ getState, updateState }: DeviceSimulator, url: string): void {
  updateState({ openedUrls: [...getState().openedUrls, url] });
}

export function createFakeLinkService(simulator: DeviceSimulator): LinkService {
  const { getState, updateState } = simulator;
  return {
    get platform() {
      return getState().platform;
    },
    async openUrl(url) {
      if (!getState().hasMapApp) throw new Error(`No app handles url "${url}"`);
      recordOpenedUrl(simulator, url);
    },
    openAppSettings: async () => recordOpenedUrl(simulator, 'settings:app'),
    shareText: async (text) => updateState({ sharedTexts: [...getState().sharedTexts, text] }),
    watchIncomingUrls: (listener) =>
      watchField(simulator, 'incomingUrl', (url) => {
        updateState({ incomingUrl: null });
        listener(url);
      }),
  };
}

export function createFakeNotificationService(simulator: DeviceSimulator): NotificationService {
  const { getState, updateState } = simulator;
  return {
    getPermission: async () => getState().notificationPermission,
    async requestPermission() {
      const { notificationPermission, notificationAnswer } = getState();
      if (notificationPermission !== 'blocked') updateState({ notificationPermission: notificationAnswer });
      return getState().notificationPermission;
    },
    async replaceSchedule(notifications) {
      updateState({
        scheduledNotifications: notifications.map((notification) => ({
          ...notification,
          time: notification.time.toISOString(),
        })),
      });
    },
    get openExactAlarmSettings() {
      return getState().platform === 'android'
        ? async () => recordOpenedUrl(simulator, 'settings:exact-alarm')
        : null;
    },
  };
}
