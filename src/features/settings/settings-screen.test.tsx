import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { files } from '@/platform/files';
import { setDeviceLanguages } from '@test/fakes/expo-localization';
import { heading, openApp, savedPets } from '@test/support/app';

import { useSettings } from './store';

afterEach(() => setDeviceLanguages('en-US'));

test.each([
  [['pt-BR'], 'Português'],
  [['ko-KR'], 'English'],
  [['ko-KR', 'ja-JP'], '日本語'],
])('a device set to %j gives %s', async (languages, name) => {
  setDeviceLanguages(...languages);
  await openApp('/settings');
  expect(screen.getByText(name)).toBeOnTheScreen();
});

test('choosing a language changes the interface at once, and is saved', async () => {
  const { press } = await openApp('/settings');
  await press(/Language/);
  await press('Deutsch', 'radio');

  expect(await heading('Einstellungen')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('pet-camera/settings/locale')).toBe(
    '{"version":1,"value":{"locale":"de"}}',
  );
});

test('captions are calm and crash reports off until switched', async () => {
  const { press } = await openApp('/settings');
  expect(screen.getByRole('radio', { name: /Calm/ })).toBeChecked();
  expect(screen.getByRole('switch')).not.toBeChecked();
  await press(/Chatty/, 'radio');
  await press(/crash reports/, 'switch');

  expect(useSettings.getState()).toMatchObject({ frequency: 'chatty', crashReports: true });
});

test('crash reports go off even when that cannot be saved, and the user is told', async () => {
  const { press } = await openApp('/settings', { settings: { crashReports: true } });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await press(/crash reports/, 'switch');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be saved/);
});

describe('Delete all data', () => {
  const SUBSCRIPTION_KEY = 'pet-camera-kept/subscription/id';
  const removeFile = jest.spyOn(files, 'remove');

  test('asks, wipes all but the subscription, and returns to first launch', async () => {
    const { press } = await openApp('/settings', { settings: { frequency: 'chatty' } });
    await AsyncStorage.setItem(SUBSCRIPTION_KEY, 'paid');
    await press('Delete all data');
    await press('Cancel');
    expect(savedPets()).toHaveLength(1);

    await press('Delete all data');
    await press('Delete everything');
    expect(await screen.findByRole('button', { name: 'I understand' })).toBeOnTheScreen();
    expect(await AsyncStorage.getAllKeys()).toEqual([SUBSCRIPTION_KEY]);
    expect(useSettings.getState().frequency).toBe('calm');
    expect(removeFile).toHaveBeenCalledWith('clips');
  });

  test('does not pretend to be done while videos remain', async () => {
    const { press } = await openApp('/settings');
    await press('Delete all data');
    removeFile.mockRejectedValueOnce(new Error('busy'));
    await press('Delete everything');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be deleted/);
    expect(savedPets()).toHaveLength(1);
  });
});
