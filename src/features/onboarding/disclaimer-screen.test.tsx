import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { heading, openApp } from '@test/support/app';

const FRESH = { pets: [], settings: { disclaimerAccepted: false } };

test.each(['/', '/live', '/pet', '/settings', '/nowhere'])(
  'opening %s shows the disclaimer, and accepting it leads to Pets',
  async (url) => {
    const { press } = await openApp(url, FRESH);
    expect(screen.getByText('For entertainment only')).toBeOnTheScreen();
    expect(screen.getByText('Video stays on your device')).toBeOnTheScreen();
    await press('I understand');
    expect(await heading('Add your first pet')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  },
);

test('a link that arrives while it shows does not get past it', async () => {
  await openApp('/', FRESH);
  await act(async () => router.push('/live'));
  expect(screen.queryByText('Live Camera', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

test('once accepted it is not shown again', async () => {
  await openApp('/disclaimer');
  expect(await heading('Pets')).toBeOnTheScreen();
});
