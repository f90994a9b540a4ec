import { withContentCache } from '../contentCache';

function createCache() {
  const clock = { timeMs: 0 };
  const repository = {
    findLatestVersion: jest.fn(async () => ({ version: 2, item_count: 3 })),
    findRelease: jest.fn(async (version) => ({ version })),
  };
  return { clock, repository, cache: withContentCache(repository, () => clock.timeMs) };
}

test('queries the latest version once within a second', async () => {
  const { clock, repository, cache } = createCache();
  await cache.findLatestVersion();
  clock.timeMs = 999;
  await cache.findLatestVersion();
  expect(repository.findLatestVersion).toHaveBeenCalledTimes(1);
});

test('retries a failed version query after a second', async () => {
  const { clock, repository, cache } = createCache();
  repository.findLatestVersion.mockRejectedValueOnce(new Error('outage'));
  await expect(cache.findLatestVersion()).rejects.toThrow('outage');
  clock.timeMs = 1000;
  expect(await cache.findLatestVersion()).toMatchObject({ version: 2 });
});

test('loads a release once for concurrent and later requests', async () => {
  const { repository, cache } = createCache();
  await Promise.all([cache.findRelease(2), cache.findRelease(2)]);
  await cache.findRelease(2);
  expect(repository.findRelease).toHaveBeenCalledTimes(1);
});

test('finds a release that was published after a miss', async () => {
  const { repository, cache } = createCache();
  repository.findRelease.mockResolvedValueOnce(null);
  await cache.findRelease(3);
  expect(await cache.findRelease(3)).toEqual({ version: 3 });
});

test('does not cache a failed release query', async () => {
  const { repository, cache } = createCache();
  repository.findRelease.mockRejectedValueOnce(new Error('outage'));
  await expect(cache.findRelease(2)).rejects.toThrow('outage');
  expect(await cache.findRelease(2)).toEqual({ version: 2 });
});

test('keeps only the four highest versions', async () => {
  const { repository, cache } = createCache();
  for (const version of [6, 5, 4, 3, 2]) await cache.findRelease(version);
  repository.findRelease.mockClear();
  for (const version of [2, 3, 4, 5, 6]) await cache.findRelease(version);
  expect(repository.findRelease.mock.calls).toEqual([[2]]);
});
