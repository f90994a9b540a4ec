import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import type { DeviceState } from '../../../dev/fakes/deviceSimulator';
import { App } from '../../App';
import type { Services } from '../../presentation/services';
import type { TestPhone } from './testPhone';

/** Noon in Makkah. */
const START_TIME = new Date('2027-01-10T09:00:00Z');
/** Effects start timers only when `act` exits, so each step runs one more link of a chain of timers. */
const FLUSH_STEP_COUNT = 3;
/** React Native loads components on first use, so with a cold cache the first test also compiles them. */
const TEST_TIMEOUT_MS = 60_000;

/** Gives each test fake timers and an unreachable server, and fails it on a console error or warning. */
export function setUpAppTests() {
  jest.setTimeout(TEST_TIMEOUT_MS);

  beforeEach(() => {
    jest.useFakeTimers({ now: START_TIME });
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(console, 'warn').mockImplementation();
  });

  afterEach(() => {
    const messages = [...jest.mocked(console.error).mock.calls, ...jest.mocked(console.warn).mock.calls];
    for (const spy of [fetch, console.error, console.warn]) jest.mocked(spy).mockRestore();
    jest.clearAllTimers();
    expect(messages).toEqual([]);
  });
}

async function runTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs the work that is already due, without moving the clock. */
async function flushTasks() {
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) await runTimers(0);
}

export async function advanceTime(durationMs: number) {
  await runTimers(durationMs);
  await flushTasks();
}

/** `onCommit` is called for each React commit anywhere in the app. */
export async function launchApp(phone: TestPhone, overrides: Partial<Services> = {}) {
  const onCommit = jest.fn();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={{ ...phone.createServices(), ...overrides }} />
    </Profiler>,
  );
  await flushTasks();
  return { onCommit };
}

export async function closeApp() {
  screen.unmount();
  await flushTasks();
}

export async function updateDevice(phone: TestPhone, patch: Partial<DeviceState>) {
  await act(async () => phone.updateState(patch));
  await flushTasks();
}

async function pressElement(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushTasks();
}

export const pressButton = (name: string | RegExp) => pressElement('button', name);
export const selectOption = (name: string | RegExp) => pressElement('radio', name);
/** jest-expo renders for iOS, where a tab has the button role. */
export const selectTab = pressButton;

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushTasks();
}
