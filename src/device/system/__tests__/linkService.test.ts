import { Linking, Platform, Share } from 'react-native';

import { createLinkService } from '../linkService';

const EVENT_URL = 'makkahheritage://event/birth';
const removeListener = jest.fn();

async function watchUrls(service = createLinkService()) {
  const listener = jest.fn();
  const unsubscribe = service.watchIncomingUrls(listener);
  await new Promise(setImmediate);
  return { listener, unsubscribe };
}

beforeEach(() => {
  jest.resetAllMocks();
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockReturnValue({ remove: removeListener });
});

afterEach(() => jest.restoreAllMocks());

test.each(['ios', 'android'])('reports the platform %s', (platform) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(createLinkService().platform).toBe(platform);
});

test('opens a URL without calling canOpenURL', async () => {
  await createLinkService().openUrl('geo:21.4,39.8');
  expect(Linking.openURL).toHaveBeenCalledWith('geo:21.4,39.8');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));
  await expect(createLinkService().openUrl('geo:21.4,39.8')).rejects.toThrow('No Activity found');
});

test("opens the app's page in the system settings", async () => {
  await createLinkService().openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await createLinkService().shareText('The birth');
  expect(share).toHaveBeenCalledWith({ message: 'The birth' });
});

test('emits the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue(EVENT_URL);
  const { listener } = await watchUrls();
  expect(listener.mock.calls).toEqual([[EVENT_URL]]);
});

test('emits nothing for a launch without a URL', async () => {
  const { listener } = await watchUrls();
  expect(listener).not.toHaveBeenCalled();
});

test('does not emit the launch URL to a second subscriber', async () => {
  Linking.getInitialURL.mockResolvedValue(EVENT_URL);
  const service = createLinkService();
  await watchUrls(service);
  const { listener } = await watchUrls(service);
  expect(listener).not.toHaveBeenCalled();
});

test('emits a URL that arrives while the app runs', async () => {
  const { listener } = await watchUrls();
  const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;
  emitUrlEvent({ url: EVENT_URL });
  expect(listener).toHaveBeenCalledWith(EVENT_URL);
});

test('removes its listener on unsubscribing', async () => {
  const { unsubscribe } = await watchUrls();
  unsubscribe();
  expect(removeListener).toHaveBeenCalled();
});
