import { fireEvent, screen } from '@testing-library/react-native';
import { POSITIONS, type DeviceState } from '../../dev/fakes/deviceSimulator';
import { HOUR_MS } from '../core/time/duration';
import {
  advanceTime,
  enterText,
  launchApp,
  selectTab,
  setUpAppTests,
  updateDevice,
} from './support/appDriver';
import { createTestPhone, type TestPhone } from './support/testPhone';

setUpAppTests();

async function openTab(tabName: string, deviceState: Partial<DeviceState> = {}) {
  const phone = await createTestPhone({ locationPermission: 'granted', ...deviceState });
  await launchApp(phone);
  await selectTab(tabName);
  return phone;
}

describe('without a fix', () => {
  it('offers the city list after 10 s', async () => {
    await openTab('Prayer', { position: null });

    await advanceTime(9999);
    expect(screen.getByRole('heading', { name: 'Finding your location…' })).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.getByRole('heading', { name: 'No location signal yet' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a city' })).toBeOnTheScreen();
  });

  it('still accepts a fix that arrives after the timeout', async () => {
    const phone = await openTab('Prayer', { position: null });
    await advanceTime(20_000);

    await updateDevice(phone, { position: POSITIONS.makkah });

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});

describe('with a live fix', () => {
  it('marks it as cached 60 s after the signal is lost', async () => {
    const phone = await openTab('Prayer');
    await updateDevice(phone, { position: null });

    await advanceTime(59_999);
    expect(screen.getByRole('button', { name: 'Location: Makkah' })).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.getByRole('button', { name: 'Location: Makkah · cached' })).toBeOnTheScreen();
  });

  it('keeps it live while positions arrive', async () => {
    await openTab('Prayer');

    await advanceTime(61_000);

    expect(screen.getByRole('button', { name: 'Location: Makkah' })).toBeOnTheScreen();
  });
});

it('searches 250 ms after the last keystroke', async () => {
  await openTab('Biography');
  await enterText('Search events and mosques', 'zu');
  await advanceTime(200);
  await enterText('Search events and mosques', 'zub');

  await advanceTime(249);
  expect(screen.queryByText(/^\d+ results?$/)).toBeNull();
  await advanceTime(1);
  expect(screen.getByText('1 result')).toBeOnTheScreen();
});

describe('the compass in Cairo, where the qibla is at 136°', () => {
  const openCompass = () => openTab('Qibla', { position: POSITIONS.cairo });

  async function holdHeading(phone: TestPhone, degrees: number, durationMs: number, isAccurate = true) {
    await updateDevice(phone, { heading: { degrees, isAccurate } });
    await advanceTime(durationMs);
  }

  it('asks for calibration only after accuracy has been low for over a second', async () => {
    const phone = await openCompass();

    await holdHeading(phone, 170, 1000, false);
    expect(screen.queryByText('Calibrate')).toBeNull();
    await advanceTime(500);
    expect(screen.getByText('Calibrate')).toBeOnTheScreen();
  });

  it('does not add up separate periods of low accuracy', async () => {
    const phone = await openCompass();

    await holdHeading(phone, 170, 900, false);
    await holdHeading(phone, 170, 20);
    await holdHeading(phone, 170, 900, false);

    expect(screen.queryByText('Calibrate')).toBeNull();
  });

  it('plays one haptic on entering alignment, however the heading jitters at its edge', async () => {
    const phone = await openCompass();

    for (const degrees of [150, 140, 142, 140, 143, 136]) await holdHeading(phone, degrees, 500);

    expect(screen.getByRole('heading', { name: 'You are facing the qibla' })).toBeOnTheScreen();
    expect(phone.getState().hapticCount).toBe(1);
  });

  it('plays another haptic on returning to alignment', async () => {
    const phone = await openCompass();

    for (const degrees of [136, 170, 136]) await holdHeading(phone, degrees, 500);

    expect(phone.getState().hapticCount).toBe(2);
  });

  it('plays no haptic for an inaccurate heading', async () => {
    const phone = await openCompass();
    await holdHeading(phone, 170, 1500, false);

    await holdHeading(phone, 136, 500, false);

    expect(phone.getState().hapticCount).toBe(0);
  });
});

describe('Prayer', () => {
  it('moves to the new day at midnight', async () => {
    jest.setSystemTime(new Date('2027-02-07T23:59:58+03:00'));
    await openTab('Prayer');

    await advanceTime(1999);
    expect(screen.getByText('Sunday, 7 February 2027')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.getByText('Monday, 8 February 2027')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '1 Ramadan 1448' })).toBeOnTheScreen();
  });

  it('counts down to the following prayer once a time has come', async () => {
    jest.setSystemTime(new Date('2027-02-08T18:14:59+03:00'));
    await openTab('Prayer');
    expect(screen.getByRole('timer', { name: 'Maghrib in 1 minute' })).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByRole('timer', { name: 'Isha in 2 hours' })).toBeOnTheScreen();
  });

  it('shows the right countdown on returning from the background', async () => {
    jest.setSystemTime(new Date('2027-02-08T17:45:00+03:00'));
    const phone = await openTab('Prayer');
    await updateDevice(phone, { isForeground: false });
    jest.setSystemTime(Date.now() + 2 * HOUR_MS);

    await updateDevice(phone, { isForeground: true });

    expect(screen.getByRole('timer', { name: 'Isha in 30 minutes' })).toBeOnTheScreen();
  });
});

describe('the mosque list', () => {
  const BESIDE_AL_AMIN = { lat: 21.47, lng: 39.801, accuracy_m: 10 };

  /** FlashList recycles its cells, so their order on screen is that of `top`, not that of the tree. */
  function getOffset(name: string) {
    let element = screen.getByText(name);
    while (element.props.style?.top === undefined) element = element.parent;
    return element.props.style.top;
  }

  function getTopMosque() {
    const names = ['Masjid Bilal', 'Zubayr Mosque', 'Al-Amin Mosque'];
    return names.sort((first, second) => getOffset(first) - getOffset(second))[0];
  }

  async function moveWhileTouching() {
    const phone = await openTab('Mosques', { position: POSITIONS.kaaba });
    fireEvent(screen.getByText('Masjid Bilal'), 'touchStart');
    await updateDevice(phone, { position: BESIDE_AL_AMIN });
  }

  it('keeps its order under a finger', async () => {
    await moveWhileTouching();

    expect(getTopMosque()).toBe('Masjid Bilal');
  });

  it('sorts again once the finger lifts', async () => {
    await moveWhileTouching();

    fireEvent(screen.getByText('Masjid Bilal'), 'touchEnd');
    await advanceTime(0);

    expect(getTopMosque()).toBe('Al-Amin Mosque');
  });
});
