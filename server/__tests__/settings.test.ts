import { parseServerSettings } from '../settings';

const DATABASE_URL = 'postgresql://guide@localhost/guide';

test('listens on loopback and trusts no proxy by default', () => {
  expect(parseServerSettings({ DATABASE_URL })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: undefined,
  });
});

test('treats an empty variable as unset', () => {
  expect(parseServerSettings({ DATABASE_URL, PORT: '' }).port).toBe(3000);
});

test('splits TRUSTED_PROXIES at commas', () => {
  const settings = parseServerSettings({ DATABASE_URL, TRUSTED_PROXIES: '::1, 10.0.0.0/8' });
  expect(settings.trustedProxies).toEqual(['::1', '10.0.0.0/8']);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/guide'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['FEEDBACK_PER_MINUTE', '0'],
  ['LOG_LEVEL', 'trace'],
])('names %s when its value is %s', (name, value) => {
  expect(() => parseServerSettings({ DATABASE_URL, [name]: value })).toThrow(`${name}: `);
});
