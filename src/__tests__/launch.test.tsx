import { screen } from '@testing-library/react-native';
import { createBundledContent, TEST_CONTENT } from '../../dev/fakes/testContent';
import { selectSearchIndex } from '../presentation/store/selectors';
import {
  advanceTime,
  closeApp,
  enterText,
  launchApp,
  pressButton,
  selectOption,
  setUpAppTests,
} from './support/appDriver';
import { createTestPhone } from './support/testPhone';

setUpAppTests();

const createPendingPromise = () => new Promise<never>(() => undefined);
const queryFirstRow = () => screen.queryByRole('button', { name: /^The first event, / });

describe('the first list', () => {
  it('appears while the content check is unanswered', async () => {
    jest.mocked(fetch).mockImplementation(createPendingPromise);

    await launchApp(await createTestPhone());

    expect(fetch).toHaveBeenCalledTimes(1);
    expect(queryFirstRow()).toBeOnTheScreen();
  });

  it('appears while the location service is unanswered', async () => {
    const phone = await createTestPhone();
    const location = { ...phone.createServices().location, getAccess: createPendingPromise };

    await launchApp(phone, { location });

    expect(queryFirstRow()).toBeOnTheScreen();
  });

  it('appears without loading the city table, even with a live fix', async () => {
    const loadCityTable = jest.fn();

    await launchApp(await createTestPhone({ locationPermission: 'granted' }), { loadCityTable });

    expect(queryFirstRow()).toBeOnTheScreen();
    expect(loadCityTable).not.toHaveBeenCalled();
  });

  it('leaves building the search index to the first search', async () => {
    selectSearchIndex.resetRecomputations();
    await launchApp(await createTestPhone());
    expect(selectSearchIndex.recomputations()).toBe(0);

    await enterText('Search events and mosques', 'zu');
    await advanceTime(250);

    expect(selectSearchIndex.recomputations()).toBe(1);
  });

  it('appears at a later launch without loading the bundled payload', async () => {
    const phone = await createTestPhone();
    await launchApp(phone);
    await closeApp();
    const loadPayload = jest.fn();

    await launchApp(phone, { bundledContent: { ...createBundledContent(TEST_CONTENT), loadPayload } });

    expect(queryFirstRow()).toBeOnTheScreen();
    expect(loadPayload).not.toHaveBeenCalled();
  });
});

it('requests no permission at launch', async () => {
  const phone = await createTestPhone();

  await launchApp(phone);
  await advanceTime(60_000);

  expect(phone.getState()).toMatchObject({
    locationPermission: 'undetermined',
    notificationPermission: 'undetermined',
  });
  expect(screen.queryByText('See what is around you')).toBeNull();
});

describe('the layout direction', () => {
  it('is corrected behind the splash screen when an Urdu phone starts right to left', async () => {
    const phone = await createTestPhone({ languageCode: 'ur', isRightToLeft: true });
    const hideSplashScreen = jest.fn();

    await launchApp(phone, { hideSplashScreen });

    expect(phone.reloadApp).toHaveBeenCalledTimes(1);
    expect(phone.getState().isRightToLeft).toBe(false);
    expect(hideSplashScreen).not.toHaveBeenCalled();
  });

  it('causes no reload when it matches the language', async () => {
    const phone = await createTestPhone({ languageCode: 'ar', isRightToLeft: true });

    await launchApp(phone);

    expect(phone.reloadApp).not.toHaveBeenCalled();
  });

  it('causes no second reload when the first had no effect', async () => {
    const phone = await createTestPhone({ languageCode: 'ur', isRightToLeft: true });
    await launchApp(phone);
    await closeApp();
    phone.updateState({ isRightToLeft: true });

    await launchApp(phone);

    expect(phone.reloadApp).toHaveBeenCalledTimes(1);
    expect(queryFirstRow()).toBeOnTheScreen();
  });
});

describe('the error boundary', () => {
  async function crashMapScreen() {
    function FailingMapView(): never {
      throw new Error('Injected fault: MapView failed to render');
    }
    await launchApp(await createTestPhone(), { MapView: FailingMapView });
    await selectOption('Map');
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockClear();
  }

  it('explains a rendering failure', async () => {
    await crashMapScreen();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('leads back to the first list', async () => {
    await crashMapScreen();

    await pressButton('Back to the start');

    expect(queryFirstRow()).toBeOnTheScreen();
  });
});
