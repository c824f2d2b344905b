import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';

import AppLayout from '@/app/(app)/_layout';
import Pets from '@/app/(app)/index';
import PetEditor from '@/app/(app)/pet';
import Quiz from '@/app/(app)/quiz';
import Settings from '@/app/(app)/settings';
import NotFound from '@/app/+not-found';
import RootLayout from '@/app/_layout';
import Disclaimer from '@/app/disclaimer';
import { petCollection } from '@/features/pets/store';
import { changeSettings, dropUnsavedSettings } from '@/features/settings/store';
import { eraseCollections } from '@/platform/storage/collection';

import { makePets } from './pets';
import type { AppState } from './stored-state';

jest.mock('@/features/shell/use-warm-up', () => ({ useWarmUp() {} }));

const ROUTES = {
  _layout: RootLayout,
  disclaimer: Disclaimer,
  '+not-found': NotFound,
  '(app)/_layout': AppLayout,
  '(app)/index': Pets,
  '(app)/pet': PetEditor,
  '(app)/quiz': Quiz,
  '(app)/settings': Settings,
  '(app)/live': () => <Text role="heading">Live Camera</Text>,
};

/** Starts the app's real layouts and router, without the camera, at `url`. */
export async function openApp(url: string, { pets = [{}], settings }: AppState = {}) {
  // The router's own render switches to fake timers, and leaves them on.
  jest.useRealTimers();
  await eraseCollections();
  dropUnsavedSettings();
  for (const pet of makePets(pets)) await petCollection.put(pet.id, pet);
  await changeSettings({ disclaimerAccepted: true, ...settings });

  renderRouter(ROUTES, { initialUrl: url });
  await screen.findAllByRole('heading');
  const user = userEvent.setup();
  return {
    user,
    /** Presses a control, and lets what it starts play out. */
    async press(name: string | RegExp, role = 'button') {
      await user.press(await screen.findByRole(role, { name }));
      await act(() => jest.advanceTimersByTimeAsync(1000));
    },
  };
}

export const savedPets = () => Object.values(petCollection.useStore.getState().records);

export const heading = (name: string | RegExp) => screen.findByRole('heading', { name });
