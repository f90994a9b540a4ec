import { act, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import type { HeadingService } from '../domain/services/headingService';
import {
  advanceTime,
  launchApp,
  pressButton,
  selectTab,
  setUpAppTests,
  updateDevice,
} from './support/appDriver';
import { createTestPhone, type TestPhone } from './support/testPhone';

setUpAppTests();

const SAMPLES_PER_SECOND = 50;
const TAB_TRANSITION_MS = 1000;

function listHostElements(root: ReactTestInstance) {
  return root.findAll((element) => typeof element.type === 'string');
}

/** Returns the host elements that `action` rendered: each render gives an element a new props object. */
async function listRenderedElements(action: () => Promise<void>) {
  const previousProps = new Set(listHostElements(screen.root).map((element) => element.props));
  await action();
  return listHostElements(screen.root).filter((element) => !previousProps.has(element.props));
}

function countElementsOutside(container: ReactTestInstance, elements: ReactTestInstance[]) {
  const innerElements = new Set(listHostElements(container));
  return elements.filter((element) => !innerElements.has(element)).length;
}

/** Each sample has its own `act`, so that React cannot batch the commits that samples cause. */
function turnPhone(phone: TestPhone, seconds: number) {
  for (let index = 0; index < seconds * SAMPLES_PER_SECOND; index += 1) {
    act(() => {
      phone.updateState({ heading: { degrees: index, isAccurate: true } });
      jest.advanceTimersByTime(1000 / SAMPLES_PER_SECOND);
    });
  }
}

async function openTab(tabName: string) {
  const phone = await createTestPhone({ locationPermission: 'granted' });
  const { watchHeading } = phone.createServices().heading;
  let subscriptionCount = 0;
  const heading: HeadingService = {
    watchHeading(options, listener) {
      const unsubscribe = watchHeading(options, listener);
      subscriptionCount += 1;
      return () => {
        subscriptionCount -= 1;
        unsubscribe();
      };
    },
  };
  const { onCommit } = await launchApp(phone, { heading });
  await selectTab(tabName);
  await advanceTime(TAB_TRANSITION_MS);
  onCommit.mockClear();
  return { phone, onCommit, getHeadingSubscriptionCount: () => subscriptionCount };
}

it('renders only the countdown on a tick', async () => {
  const { onCommit } = await openTab('Prayer');

  const renderedElements = await listRenderedElements(() => advanceTime(1000));

  expect(onCommit).toHaveBeenCalledTimes(1);
  expect(renderedElements.length).toBeGreaterThan(0);
  expect(countElementsOutside(screen.getByRole('timer'), renderedElements)).toBe(0);
});

it('commits at most 4 times a second for 50 heading samples a second', async () => {
  const { phone, onCommit } = await openTab('Qibla');

  turnPhone(phone, 3);

  expect(onCommit).toHaveBeenCalled();
  expect(onCommit.mock.calls.length).toBeLessThanOrEqual(3 * 4);
});

it('renders only the star of the row that is starred', async () => {
  const { onCommit } = await openTab('Biography');

  const renderedElements = await listRenderedElements(() =>
    pressButton('Add to favourites: The first event'),
  );

  const star = screen.getByRole('button', { name: 'Remove from favourites: The first event' });
  expect(onCommit).toHaveBeenCalledTimes(1);
  expect(renderedElements.length).toBeGreaterThan(0);
  expect(countElementsOutside(star, renderedElements)).toBe(0);
});

describe.each([
  { state: 'while its tab is hidden', deactivate: () => selectTab('More') },
  {
    state: 'in the background',
    deactivate: (phone: TestPhone) => updateDevice(phone, { isForeground: false }),
  },
])('$state', ({ deactivate }) => {
  it.each(['Prayer', 'Qibla'])('%s causes no commit', async (tabName) => {
    const { phone, onCommit } = await openTab(tabName);
    await deactivate(phone);
    await advanceTime(TAB_TRANSITION_MS);
    onCommit.mockClear();

    turnPhone(phone, 1);
    await advanceTime(2 * 60_000);

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('Qibla holds no heading subscription', async () => {
    const { phone, getHeadingSubscriptionCount } = await openTab('Qibla');
    expect(getHeadingSubscriptionCount()).toBe(1);

    await deactivate(phone);

    expect(getHeadingSubscriptionCount()).toBe(0);
  });
});

it('leaves no timer running in the background', async () => {
  const { phone } = await openTab('Qibla');

  await updateDevice(phone, { isForeground: false });
  await advanceTime(TAB_TRANSITION_MS);

  expect(jest.getTimerCount()).toBe(0);
});
