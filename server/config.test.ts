import { readServerConfig } from './config';

const DATABASE_URL = 'postgres://localhost/lake';

test('by default the server listens on loopback and trusts no proxy', () => {
  const config = readServerConfig({ DATABASE_URL });
  expect([config.HOST, config.TRUSTED_PROXIES]).toEqual(['127.0.0.1', undefined]);
});

test('an empty variable counts as unset', () => {
  expect(readServerConfig({ DATABASE_URL, PORT: '' }).PORT).toBe(3_000);
});

test('TRUSTED_PROXIES is a comma-separated list', () => {
  const config = readServerConfig({ DATABASE_URL, TRUSTED_PROXIES: 'loopback, 10.0.0.0/8,::1' });
  expect(config.TRUSTED_PROXIES).toEqual(['loopback', '10.0.0.0/8', '::1']);
});

test.each([
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['HYDROLOGY_URL', 'localhost'],
  ['TRUSTED_PROXIES', 'loopback,localhost'],
  ['DATABASE_URL', 'mysql://localhost/lake'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readServerConfig({ DATABASE_URL, [name]: value })).toThrow(`${name} is invalid`);
});

test('an error does not repeat the password', () => {
  expect(() => readServerConfig({ DATABASE_URL: 'user:secret@host' })).toThrow(/^(?!.*secret)/);
});
