import { screen } from '@testing-library/react-native';
import type { DeviceState } from '../../dev/fakes/deviceSimulator';
import { HOUR_MS, MINUTE_MS } from '../core/time/duration';
import {
  advanceTime,
  closeApp,
  enterText,
  launchApp,
  pressButton,
  selectTab,
  setUpAppTests,
  updateDevice,
} from './support/appDriver';
import { createTestPhone } from './support/testPhone';

setUpAppTests();

const BACKOFF_MINUTES = [1, 2, 4, 8];

function countAttempts() {
  return jest.mocked(fetch).mock.calls.filter(([url]) => String(url).endsWith('/feedback')).length;
}

/** The server is unreachable, so each attempt fails. */
async function submitFeedback(deviceState: Partial<DeviceState> = {}) {
  const phone = await createTestPhone(deviceState);
  await launchApp(phone);
  await selectTab('More');
  await pressButton('Send feedback');
  await enterText('Your message', 'Please add the well of Tuwa.');
  await pressButton('Send');
  return phone;
}

async function exhaustAttempts() {
  for (const minutes of BACKOFF_MINUTES) await advanceTime(minutes * MINUTE_MS);
}

it('waits 1, 2, 4 and 8 minutes between attempts', async () => {
  await submitFeedback();

  for (const [index, minutes] of BACKOFF_MINUTES.entries()) {
    await advanceTime(minutes * MINUTE_MS - 1);
    expect(countAttempts()).toBe(index + 1);
    await advanceTime(1);
    expect(countAttempts()).toBe(index + 2);
  }
});

it('stops at the fifth failure and marks the message as failed', async () => {
  await submitFeedback();

  await exhaustAttempts();
  await advanceTime(HOUR_MS);

  expect(countAttempts()).toBe(5);
  expect(screen.getByText('Failed')).toBeOnTheScreen();
});

it('restarts the backoff when the user retries a failed message', async () => {
  await submitFeedback();
  await exhaustAttempts();

  await pressButton('Try again');
  await advanceTime(MINUTE_MS);

  expect(countAttempts()).toBe(5 + 2);
});

it('makes no attempt while offline', async () => {
  await submitFeedback({ isOnline: false });

  await advanceTime(HOUR_MS);

  expect(countAttempts()).toBe(0);
  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

it('sends an untried message on reconnecting', async () => {
  const phone = await submitFeedback({ isOnline: false });

  await updateDevice(phone, { isOnline: true });

  expect(countAttempts()).toBe(1);
});

it('does not shorten the backoff on reconnecting', async () => {
  const phone = await submitFeedback();

  await updateDevice(phone, { isOnline: false });
  await updateDevice(phone, { isOnline: true });

  expect(countAttempts()).toBe(1);
});

it('keeps the schedule across a restart', async () => {
  const phone = await submitFeedback();
  await advanceTime(MINUTE_MS / 2);
  await closeApp();

  await launchApp(phone);

  await advanceTime(MINUTE_MS / 2 - 1);
  expect(countAttempts()).toBe(1);
  await advanceTime(1);
  expect(countAttempts()).toBe(2);
});
