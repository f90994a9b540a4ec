import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

import { createForegroundStatus, createOnlineStatus } from '../deviceStatus';

function emitConnectivity(isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
}

// NetInfo's JavaScript runs for real. Its first read stays pending, so each test emits the first report.
beforeEach(() => {
  NativeModules.RNCNetInfo.getCurrentState.mockReturnValue(new Promise(() => undefined));
});

afterEach(() => jest.restoreAllMocks());

describe('foreground status', () => {
  test.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ])('maps the app state %s to %s', (appState, expected) => {
    AppState.currentState = appState;
    expect(createForegroundStatus().getValue()).toBe(expected);
  });

  test('notifies a subscriber of a change', () => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    const onChange = jest.fn();
    createForegroundStatus().subscribe(onChange);
    expect(addEventListener).toHaveBeenCalledWith('change', onChange);
  });

  test('removes its listener on unsubscribing', () => {
    const remove = jest.fn();
    jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
    const unsubscribe = createForegroundStatus().subscribe(jest.fn());
    unsubscribe();
    expect(remove).toHaveBeenCalled();
  });
});

describe('online status', () => {
  test('is online before the first report', () => {
    expect(createOnlineStatus().getValue()).toBe(true);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to %s', (isConnected, expected) => {
    const status = createOnlineStatus();
    emitConnectivity(isConnected);
    expect(status.getValue()).toBe(expected);
  });

  test('holds the new value when it notifies a subscriber', () => {
    const status = createOnlineStatus();
    const values = [];
    status.subscribe(() => values.push(status.getValue()));
    emitConnectivity(false);
    expect(values).toEqual([false]);
  });

  test('stops notifying after unsubscribing', () => {
    const onChange = jest.fn();
    const unsubscribe = createOnlineStatus().subscribe(onChange);
    unsubscribe();
    emitConnectivity(false);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('sends no reachability request', () => {
    const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));
    createOnlineStatus();
    emitConnectivity(true);
    expect(fetch).not.toHaveBeenCalled();
  });
});
