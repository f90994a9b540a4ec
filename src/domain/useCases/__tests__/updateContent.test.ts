import { createBundledContent, createTestEvent, TEST_CONTENT } from '../../../../dev/fakes/testContent';
import { startHttpServer, startPublisherServer } from '../../../data/__tests__/loopbackServers';
import { applyPayload, createTestDevice } from '../../../data/__tests__/testDevice';
import { createHttpPublisherApi } from '../../../data/http/httpPublisherApi';
import { downloadNewerContent, installBundledContent } from '../updateContent';

const CORRECTED_CONTENT = { ...TEST_CONTENT, events: [createTestEvent('first', { title_en: 'Corrected' })] };
const INVALID_CONTENT = { ...TEST_CONTENT, version: 2, events: [] };

let device;
let content;

beforeEach(async () => {
  device = await createTestDevice();
  content = device.content;
});

describe('installBundledContent', () => {
  test('installs the bundled content at first launch', async () => {
    await installBundledContent(content, createBundledContent(TEST_CONTENT, 'hash'));
    expect(await content.getVersion()).toMatchObject({ version: 1, item_count: 6, bundle_hash: 'hash' });
  });

  test('does not load the payload at a later launch', async () => {
    await installBundledContent(content, createBundledContent(TEST_CONTENT));
    const loadPayload = jest.fn();
    await installBundledContent(device.openRepositories().content, {
      ...createBundledContent(TEST_CONTENT),
      loadPayload,
    });
    expect(loadPayload).not.toHaveBeenCalled();
  });

  test("applies a new build's content as a download would, deleting stale favourites", async () => {
    await installBundledContent(content, createBundledContent(TEST_CONTENT));
    await device.favourites.toggleFavourite({ target_type: 'event', target_id: 'last' });
    await installBundledContent(content, createBundledContent({ ...CORRECTED_CONTENT, version: 2 }));
    expect((await content.getVersion()).version).toBe(2);
    expect(await device.favourites.listFavourites()).toEqual([]);
  });

  test('applies the same version with a different hash', async () => {
    await installBundledContent(content, createBundledContent(TEST_CONTENT, 'old'));
    await installBundledContent(content, createBundledContent(CORRECTED_CONTENT, 'new'));
    expect((await content.findEvent('first')).title_en).toBe('Corrected');
  });

  test('does not replace a newer download', async () => {
    await applyPayload(content, { ...CORRECTED_CONTENT, version: 2 });
    await installBundledContent(content, createBundledContent(TEST_CONTENT));
    expect((await content.findEvent('first')).title_en).toBe('Corrected');
  });

  test('rejects when it fails at first launch', async () => {
    await expect(installBundledContent(content, createBundledContent(INVALID_CONTENT))).rejects.toThrow(
      'one valid event',
    );
  });

  test('keeps the stored content when it fails at a later launch', async () => {
    await installBundledContent(content, createBundledContent(TEST_CONTENT));
    await installBundledContent(content, createBundledContent(INVALID_CONTENT));
    expect((await content.getVersion()).version).toBe(1);
  });
});

describe('downloadNewerContent', () => {
  let initialSnapshot;

  beforeEach(async () => {
    await installBundledContent(content, createBundledContent(TEST_CONTENT));
    initialSnapshot = await content.getSnapshot();
  });

  async function createPublisherApi(faults, timeoutMs) {
    const server = await startPublisherServer();
    await server.setFaults(faults);
    return createHttpPublisherApi(server.url, timeoutMs);
  }

  test('applies a newer version', async () => {
    expect(await downloadNewerContent(content, await createPublisherApi({ content: 'newer' }))).toBe(true);
    expect(await content.getVersion()).toMatchObject({ version: 2, bundle_hash: null });
    expect((await content.findEvent('first')).title_en).toBe('The first event (updated)');
  });

  test('applies the published version when nothing is stored', async () => {
    const emptyDevice = await createTestDevice();
    expect(await downloadNewerContent(emptyDevice.content, await createPublisherApi({}))).toBe(true);
  });

  test.each([1, 5])('does not download version 1 when version %d is stored', async (version) => {
    await applyPayload(content, { ...TEST_CONTENT, version });
    const api = await createPublisherApi({ content: 'current' });
    const fetchContentPayload = jest.spyOn(api, 'fetchContentPayload');
    expect(await downloadNewerContent(content, api)).toBe(false);
    expect(fetchContentPayload).not.toHaveBeenCalled();
  });

  test.each([
    ['too many invalid records', { content: 'invalid' }, 'records are invalid'],
    ['a 500', { content: 'newer', response: '500' }, 'HTTP status is 500'],
    ['a 400', { content: 'newer', response: '400' }, 'HTTP status is 400'],
  ])('keeps the stored content after %s', async (_title, faults, message) => {
    await expect(downloadNewerContent(content, await createPublisherApi(faults))).rejects.toThrow(message);
    expect(await content.getSnapshot()).toEqual(initialSnapshot);
  });

  test('keeps the stored content after a timeout', async () => {
    const api = await createPublisherApi({ content: 'newer', response: 'timeout' }, 50);
    await expect(downloadNewerContent(content, api)).rejects.toThrow('timeout');
    expect(await content.getSnapshot()).toEqual(initialSnapshot);
  });

  test.each([
    ['the connection drops', (response, text) => response.write(text, () => response.destroy())],
    ['the response ends early', (response, text) => response.end(text)],
  ])('keeps the stored content after a download truncated because %s', async (_title, sendTruncatedBody) => {
    const url = await startHttpServer((request, response) => {
      if (request.url === '/content/version') response.end('{"version":2,"item_count":6}');
      else sendTruncatedBody(response, JSON.stringify({ ...TEST_CONTENT, version: 2 }).slice(0, -100));
    });
    await expect(downloadNewerContent(content, createHttpPublisherApi(url))).rejects.toThrow(
      /terminated|JSON/,
    );
    expect(await content.getSnapshot()).toEqual(initialSnapshot);
  });
});
