import * as Location from 'expo-location';

import { createLocationService } from '../locationService';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const HOUR_MS = 3_600_000;
const removeSubscription = jest.fn();

function startWatch() {
  const listener = jest.fn();
  const unsubscribe = createLocationService().watchPosition(listener);
  const [options, callback] = Location.watchPositionAsync.mock.lastCall;
  function emitFix({ ageMs = 0, accuracy = 12 } = {}) {
    callback({ coords: { latitude: 21.42, longitude: 39.82, accuracy }, timestamp: Date.now() - ageMs });
  }
  return { listener, unsubscribe, options, emitFix };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockResolvedValue({ remove: removeSubscription });
});

afterEach(() => jest.useRealTimers());

describe('access', () => {
  test.each([
    ['undetermined', true, 'undetermined'],
    ['granted', true, 'granted'],
    ['denied', true, 'denied'],
    ['denied', false, 'blocked'],
  ])('maps the status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
    expect((await createLocationService().getAccess()).permission).toBe(expected);
  });

  test.each([
    [{ ios: { accuracy: 'full' } }, true],
    [{ ios: { accuracy: 'reduced' } }, false],
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
  ])('reports the precision of %j as %s', async (details, expected) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...details });
    expect((await createLocationService().getAccess()).isPrecise).toBe(expected);
  });

  test('reports that location services are off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect((await createLocationService().getAccess()).areServicesEnabled).toBe(false);
  });

  test('reads the access without a prompt', async () => {
    await createLocationService().getAccess();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('returns the answer to the prompt', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    expect((await createLocationService().requestAccess()).permission).toBe('denied');
  });
});

describe('watchPosition', () => {
  test('emits a current fix', () => {
    const { listener, emitFix } = startWatch();
    emitFix();
    expect(listener).toHaveBeenCalledWith({ lat: 21.42, lng: 39.82, accuracy_m: 12 });
  });

  test("never opens Android's location accuracy dialog", () => {
    expect(startWatch().options.mayShowUserSettingsDialog).toBe(false);
  });

  test('sets no distance filter, so a stationary phone gets more accurate fixes', () => {
    expect(startWatch().options.distanceInterval).toBe(0);
  });

  test('drops a burst of last known positions', () => {
    const { listener, emitFix } = startWatch();
    emitFix({ ageMs: HOUR_MS + 2000 });
    emitFix({ ageMs: HOUR_MS });
    expect(listener).not.toHaveBeenCalled();
  });

  test('drops a last known position that is delivered again', () => {
    const { listener, emitFix } = startWatch();
    emitFix({ ageMs: HOUR_MS });
    jest.advanceTimersByTime(2000);
    emitFix({ ageMs: HOUR_MS + 2000 });
    expect(listener).not.toHaveBeenCalled();
  });

  test('emits from the second fix on a phone whose clock is an hour ahead', () => {
    const { listener, emitFix } = startWatch();
    emitFix({ ageMs: HOUR_MS });
    jest.advanceTimersByTime(2000);
    emitFix({ ageMs: HOUR_MS });
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each([-1, null])('drops a fix whose accuracy is %s', (accuracy) => {
    const { listener, emitFix } = startWatch();
    emitFix({ accuracy });
    expect(listener).not.toHaveBeenCalled();
  });

  test('emits nothing after unsubscribing', () => {
    const { listener, unsubscribe, emitFix } = startWatch();
    unsubscribe();
    emitFix();
    expect(listener).not.toHaveBeenCalled();
  });

  test('removes a watch that was still starting when unsubscribed', async () => {
    startWatch().unsubscribe();
    await jest.runAllTimersAsync();
    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });

  test('emits nothing when the watch fails to start', async () => {
    Location.watchPositionAsync.mockRejectedValue(new Error('Not authorized to use location services'));
    const { listener, unsubscribe } = startWatch();
    await jest.runAllTimersAsync();
    unsubscribe();
    expect(listener).not.toHaveBeenCalled();
  });
});
