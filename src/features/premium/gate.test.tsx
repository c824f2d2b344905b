import { act, renderHook } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { setAccess } from '@test/payments/access';

import { requirePremium, useIsPremium } from './gate';

const blank = () => null;
const openApp = () => renderRouter({ _layout: () => <Stack />, index: blank, premium: blank });

test.each(['free', 'lapsed'] as const)(
  'a double tap by a %s user opens one Premium screen',
  async (access) => {
    await setAccess(access);
    const app = openApp();
    act(() => expect(requirePremium()).toBe(false));
    act(() => expect(requirePremium()).toBe(false));
    expect(app.getPathname()).toBe('/premium');
    act(() => router.back());
    expect(app.getPathname()).toBe('/');
  },
);

test('a Premium user passes', async () => {
  await setAccess('premium');
  const app = openApp();
  act(() => expect(requirePremium()).toBe(true));
  expect(app.getPathname()).toBe('/');
});

test('screens follow a change of access', async () => {
  const { result } = renderHook(useIsPremium);
  for (const access of ['free', 'premium', 'lapsed'] as const) {
    await act(() => setAccess(access));
    expect(result.current).toBe(access === 'premium');
  }
});
