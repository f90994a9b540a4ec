import type { MobilePlatform } from '../../src/core/links/externalMapUrl';
import type { HeadingSample } from '../../src/domain/services/headingService';
import type { Position } from '../../src/domain/services/locationService';
import type { PermissionStatus } from '../../src/domain/services/permissionStatus';
import type { Unsubscribe } from '../../src/domain/services/subscription';

/** The simulated phone. The control panel and tests change it, and the fake services follow it. */
export interface DeviceState {
  locationPermission: PermissionStatus;
  /** What the simulated user answers to the system's location prompt. */
  locationAnswer: PermissionStatus;
  isLocationPrecise: boolean;
  areLocationServicesEnabled: boolean;
  /** Null for no signal. */
  position: Position | null;
  /** Null for a phone without a compass. */
  heading: HeadingSample | null;
  clockOffsetMs: number;
  timeZone: string;
  languageCode: string;
  isRightToLeft: boolean;
  platform: MobilePlatform;
  isOnline: boolean;
  isForeground: boolean;
  isStorageFailing: boolean;
  hasMapApp: boolean;
  notificationPermission: PermissionStatus;
  notificationAnswer: PermissionStatus;
  /** Delivered to the app, then reset to null. */
  incomingUrl: string | null;
  /** Read at launch. */
  bundledContent: 'shipped' | 'test';
  /** Read at launch. */
  fontScale: number;
  /** Read at launch. Null selects the server that `npm run dev` started. */
  apiUrl: string | null;

  // What the app did to the phone.
  openedUrls: string[];
  sharedTexts: string[];
  hapticCount: number;
  scheduledNotifications: { id: string; time: string; title: string; body: string }[];
}

export const POSITIONS = {
  makkah: { lat: 21.4301, lng: 39.8303, accuracy_m: 10 },
  kaaba: { lat: 21.4226, lng: 39.8263, accuracy_m: 8 },
  haramIndoors: { lat: 21.4232, lng: 39.8262, accuracy_m: 120 },
  mina: { lat: 21.4154, lng: 39.8925, accuracy_m: 10 },
  cairo: { lat: 30.0444, lng: 31.2357, accuracy_m: 10 },
  london: { lat: 51.5074, lng: -0.1278, accuracy_m: 10 },
  tromso: { lat: 69.6492, lng: 18.9553, accuracy_m: 10 },
} satisfies Record<string, Position>;

export const DEFAULT_DEVICE_STATE: DeviceState = {
  locationPermission: 'undetermined',
  locationAnswer: 'granted',
  isLocationPrecise: true,
  areLocationServicesEnabled: true,
  position: POSITIONS.makkah,
  heading: { degrees: 170, isAccurate: true },
  clockOffsetMs: 0,
  timeZone: 'Asia/Riyadh',
  languageCode: 'en',
  isRightToLeft: false,
  platform: 'android',
  isOnline: true,
  isForeground: true,
  isStorageFailing: false,
  hasMapApp: true,
  notificationPermission: 'undetermined',
  notificationAnswer: 'granted',
  incomingUrl: null,
  bundledContent: 'shipped',
  fontScale: 1,
  apiUrl: null,
  openedUrls: [],
  sharedTexts: [],
  hapticCount: 0,
  scheduledNotifications: [],
};

export interface DeviceSimulator {
  getState: () => DeviceState;
  updateState: (patch: Partial<DeviceState>) => void;
  subscribe: (onChange: () => void) => Unsubscribe;
}

export function createDeviceSimulator(initialState: Partial<DeviceState> = {}): DeviceSimulator {
  let state = { ...DEFAULT_DEVICE_STATE, ...initialState };
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    updateState(patch) {
      state = { ...state, ...patch };
      for (const listener of [...listeners]) listener();
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => void listeners.delete(onChange);
    },
  };
}
