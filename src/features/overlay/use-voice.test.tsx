import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';

import type { Locale } from '@/pipeline/types';
import { makePet } from '@test/support/pets';

import { forgetDeck } from './deck-store';
import { useVoice } from './use-voice';

const pet = makePet({ name: 'Miso', species: 'cat' });
const storedDeck = async () =>
  JSON.parse(`${await AsyncStorage.getItem(`pet-camera/decks/${pet.id}`)}`);

async function open() {
  const hook = renderHook((locale: Locale) => useVoice({ ...pet }, locale), { initialProps: 'en' });
  await waitFor(() => expect(hook.result.current).not.toBeNull());
  return hook;
}

test('two screens deal from one stored deck, until the pet is forgotten', async () => {
  const screens = [await open(), await open()];
  const ids = Array.from(
    { length: 20 },
    (_, turn) => screens[turn % 2].result.current!.say('lying', 'cat').templateId,
  );

  expect(new Set(ids).size).toBe(20);
  await waitFor(async () =>
    expect(await storedDeck()).toEqual({
      version: 1,
      value: { dealt: ids, recent: ids.slice(-5) },
    }),
  );
  await forgetDeck(pet.id);
  expect(await storedDeck()).toBeNull();
});

test('the voice changes with the language and not with each render', async () => {
  const { result, rerender } = await open();
  const english = result.current;
  rerender('en');
  expect(result.current).toBe(english);

  rerender('ja');
  await waitFor(() => expect(result.current).not.toBe(english));
  expect(result.current!.linesFor('lying', 'cat')[0].templateId).toMatch(/^ja\./);
});
