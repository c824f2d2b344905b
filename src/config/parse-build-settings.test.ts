import { parseBuildSettings } from './parse-build-settings';

test('with nothing set, the plan costs USD 2.99 and no address is known', () => {
  const defaults = { backendUrl: undefined, price: 2.99, currency: 'USD', sentryDsn: undefined };
  expect(parseBuildSettings({})).toStrictEqual(defaults);
  expect(parseBuildSettings({ EXPO_PUBLIC_PRICE: '', EXPO_PUBLIC_BACKEND_URL: '' })).toStrictEqual(
    defaults,
  );
});

test('reads every setting', () => {
  expect(
    parseBuildSettings({
      EXPO_PUBLIC_BACKEND_URL: 'https://pay.example.com/v1',
      EXPO_PUBLIC_PRICE: '450',
      EXPO_PUBLIC_CURRENCY: 'JPY',
      EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.example.com/7',
    }),
  ).toEqual({
    backendUrl: 'https://pay.example.com/v1',
    price: 450,
    currency: 'JPY',
    sentryDsn: 'https://key@sentry.example.com/7',
  });
});

test.each(['/api', 'http://127.0.0.1:8787'])('takes %s as the backend', (address) => {
  expect(parseBuildSettings({ EXPO_PUBLIC_BACKEND_URL: address }).backendUrl).toBe(address);
});

test.each([
  ['EXPO_PUBLIC_BACKEND_URL', 'pay.example.com'],
  ['EXPO_PUBLIC_BACKEND_URL', 'localhost:8787'],
  ['EXPO_PUBLIC_BACKEND_URL', '//pay.example.com'],
  ['EXPO_PUBLIC_PRICE', '2,99'],
  ['EXPO_PUBLIC_PRICE', '-1'],
  ['EXPO_PUBLIC_CURRENCY', '$'],
  ['EXPO_PUBLIC_SENTRY_DSN', 'key'],
])('names %s when it is %s', (name, value) => {
  expect(() => parseBuildSettings({ [name]: value })).toThrow(name);
});
