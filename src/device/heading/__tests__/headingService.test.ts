import { watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { createHeadingService } from '../headingService';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));
jest.mock('expo-sensors', () => {
  function createFakeSensor() {
    const listeners = new Set();
    return {
      listeners,
      setUpdateInterval: jest.fn(),
      addListener(listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      emit: (measurement) => listeners.forEach((listener) => listener(measurement)),
    };
  }
  return { Accelerometer: createFakeSensor(), Magnetometer: createFakeSensor() };
});

// In 2027 the World Magnetic Model gives New York a declination of 12.4° west and a field of 51 µT.
const NEW_YORK = { lat: 40.7128, lng: -74.0059 };
const FIELD_FACING_EAST = { x: -21, y: 0, z: -46 };
const TRUE_HEADING_FACING_EAST = expect.closeTo(77.6, 0);
const IOS_FACE_UP = { x: 0, y: 0, z: -1 };
const removeSubscription = jest.fn();

function startWatch({ hasLocationPermission, coordinates = NEW_YORK }) {
  const listener = jest.fn();
  const options = { hasLocationPermission, getCoordinates: () => coordinates };
  const unsubscribe = createHeadingService().watchHeading(options, listener);
  const [emitHeading, emitError] = watchHeadingAsync.mock.lastCall ?? [];
  return { listener, unsubscribe, emitHeading, emitError };
}

function emitSensors(acceleration = IOS_FACE_UP, field = FIELD_FACING_EAST) {
  Accelerometer.emit(acceleration);
  Magnetometer.emit(field);
}

function countSensorListeners() {
  return Accelerometer.listeners.size + Magnetometer.listeners.size;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-15') });
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  Accelerometer.listeners.clear();
  Magnetometer.listeners.clear();
  watchHeadingAsync.mockResolvedValue({ remove: removeSubscription });
});

afterEach(() => jest.useRealTimers());

describe('with location permission', () => {
  test.each([
    [0, false],
    [1, false],
    [2, true],
    [3, true],
  ])('emits the true heading at accuracy level %i with isAccurate %s', (accuracy, isAccurate) => {
    const { listener, emitHeading } = startWatch({ hasLocationPermission: true });
    emitHeading({ trueHeading: 119, magHeading: 131, accuracy });
    expect(listener).toHaveBeenCalledWith({ degrees: 119, isAccurate });
  });

  test("normalizes Android's negative true heading", () => {
    const { listener, emitHeading } = startWatch({ hasLocationPermission: true });
    emitHeading({ trueHeading: -7, magHeading: 5, accuracy: 3 });
    expect(listener).toHaveBeenCalledWith({ degrees: 353, isAccurate: true });
  });

  test("replaces Android's declination once a position is known", () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { listener, emitHeading } = startWatch({ hasLocationPermission: true });
    emitHeading({ trueHeading: 94, magHeading: 90, accuracy: 3 });
    expect(listener).toHaveBeenCalledWith({ degrees: TRUE_HEADING_FACING_EAST, isAccurate: true });
  });

  test('adds the declination to the magnetic heading while the true heading is -1', () => {
    const { listener, emitHeading } = startWatch({ hasLocationPermission: true });
    emitHeading({ trueHeading: -1, magHeading: 90, accuracy: 3 });
    expect(listener).toHaveBeenCalledWith({ degrees: TRUE_HEADING_FACING_EAST, isAccurate: true });
  });

  test('marks a heading inaccurate while the declination is unknown', () => {
    const { listener, emitHeading } = startWatch({ hasLocationPermission: true, coordinates: null });
    emitHeading({ trueHeading: -1, magHeading: 90, accuracy: 3 });
    expect(listener).toHaveBeenCalledWith({ degrees: 90, isAccurate: false });
  });

  test('reads the sensors while expo-location is silent', () => {
    const { listener } = startWatch({ hasLocationPermission: true });
    emitSensors();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reads the sensors when expo-location fails to start', async () => {
    watchHeadingAsync.mockRejectedValue(new Error('Location permission is required'));
    const { listener } = startWatch({ hasLocationPermission: true });
    await jest.runAllTimersAsync();
    emitSensors();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('stops the sensors once expo-location emits', () => {
    startWatch({ hasLocationPermission: true }).emitHeading({ trueHeading: 1, magHeading: 13, accuracy: 3 });
    expect(countSensorListeners()).toBe(0);
  });

  test('returns to the sensors when iOS ends the stream with an error', () => {
    const { emitHeading, emitError } = startWatch({ hasLocationPermission: true });
    emitHeading({ trueHeading: 1, magHeading: 13, accuracy: 3 });
    emitError('Heading updates not available');
    expect(countSensorListeners()).toBe(2);
  });

  test('leaves nothing running after unsubscribing, even if an error follows', async () => {
    const { unsubscribe, emitError } = startWatch({ hasLocationPermission: true });
    unsubscribe();
    emitError('Heading updates not available');
    await jest.runAllTimersAsync();
    expect(removeSubscription).toHaveBeenCalledTimes(1);
    expect(countSensorListeners()).toBe(0);
  });
});

describe('without location permission', () => {
  test('does not call expo-location', () => {
    startWatch({ hasLocationPermission: false });
    expect(watchHeadingAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['ios', 'flat', IOS_FACE_UP, FIELD_FACING_EAST],
    ['android', 'flat', { x: 0, y: 0, z: 1 }, FIELD_FACING_EAST],
    ['ios', 'raised by 30°', { x: 0, y: -0.5, z: -0.866 }, { x: -21, y: -23, z: -39.84 }],
    ['android', 'raised by 30°', { x: 0, y: 0.5, z: 0.866 }, { x: -21, y: -23, z: -39.84 }],
  ])('gives the true heading of an %s phone that is %s', (platform, _, acceleration, field) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { listener } = startWatch({ hasLocationPermission: false });
    emitSensors(acceleration, field);
    expect(listener).toHaveBeenCalledWith({ degrees: TRUE_HEADING_FACING_EAST, isAccurate: true });
  });

  test('marks a heading inaccurate near a magnet', () => {
    const { listener } = startWatch({ hasLocationPermission: false });
    emitSensors(IOS_FACE_UP, { x: -90, y: 0, z: -46 });
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ isAccurate: false }));
  });

  test('emits nothing before the first accelerometer sample', () => {
    const { listener } = startWatch({ hasLocationPermission: false });
    Magnetometer.emit(FIELD_FACING_EAST);
    expect(listener).not.toHaveBeenCalled();
  });

  test('emits nothing on an Android phone without a magnetometer', () => {
    const { listener } = startWatch({ hasLocationPermission: false });
    Accelerometer.emit({ x: 0, y: 0, z: 1 });
    expect(listener).not.toHaveBeenCalled();
  });

  test('emits nothing for the zero field of an uncalibrated iOS magnetometer', () => {
    const { listener } = startWatch({ hasLocationPermission: false });
    emitSensors(IOS_FACE_UP, { x: 0, y: 0, z: 0 });
    expect(listener).not.toHaveBeenCalled();
  });

  test('stops both sensors on unsubscribing', () => {
    startWatch({ hasLocationPermission: false }).unsubscribe();
    expect(countSensorListeners()).toBe(0);
  });
});
