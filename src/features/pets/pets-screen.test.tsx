import { act, screen } from '@testing-library/react-native';

import { clips, getClips } from '@/features/clips/store';
import { useSettings } from '@/features/settings/store';
import { heading, openApp, savedPets } from '@test/support/app';
import { renderScreen } from '@test/support/render';

import { PetSwitcherSheet } from './pet-switcher-sheet';

const pets = [{ id: 'biscuit' }, { id: 'mochi', name: 'Mochi', species: 'cat' as const }];

const giveClip = (id: string, petId: string) =>
  act(() =>
    clips.put(id, {
      id,
      petId,
      source: 'live',
      fileUri: `clips/${id}.mp4`,
      thumbnailUri: `clips/${id}.jpg`,
      durationMs: 1000,
      createdAt: '2027-01-02T12:00:00.000Z',
    }),
  );

test('a tap makes a pet the active one and opens Live Camera', async () => {
  const { press } = await openApp('/', { pets });
  expect(screen.getByText('Dog · Beagle · Sassy')).toBeOnTheScreen();
  await press('Mochi, Cat · Sassy');

  expect(await heading('Live Camera')).toBeOnTheScreen();
  expect(useSettings.getState().activePetId).toBe('mochi');
});

test('a long press offers Edit', async () => {
  const { user, press } = await openApp('/', { pets });
  await user.longPress(screen.getByRole('button', { name: /^Mochi,/ }));
  await press('Edit');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Mochi');
});

test.each([
  ['Cancel', ['Biscuit', 'Mochi'], 'mochi'],
  ['Delete', ['Biscuit'], null],
])('Delete asks first, and %s leaves %j', async (answer, left, active) => {
  const { press } = await openApp('/', { pets, settings: { activePetId: 'mochi' } });
  await press('Edit or delete Mochi');
  await press('Delete');
  expect(await heading('Delete Mochi?')).toBeOnTheScreen();
  await press(answer);

  expect(savedPets().map(({ name }) => name)).toEqual(left);
  expect(useSettings.getState().activePetId).toBe(active);
});

test.each([
  ['Delete pet, keep clips', ['a', 'b', 'c']],
  ['Delete pet and clips', ['c']],
])('"%s" leaves the clips %j', async (answer, left) => {
  const { press } = await openApp('/', { pets });
  await giveClip('a', 'mochi');
  await giveClip('b', 'mochi');
  await giveClip('c', 'biscuit');
  await press('Edit or delete Mochi');
  await press('Delete');
  expect(screen.getByText(/This pet has 2 clips/)).toBeOnTheScreen();
  await press(answer);

  expect(savedPets()).toMatchObject([{ id: 'biscuit' }]);
  expect(getClips().map(({ id }) => id)).toEqual(left);
});

test('a double tap on Delete does not also confirm it', async () => {
  const { user, press } = await openApp('/', { pets });
  await press('Edit or delete Mochi');
  await user.press(screen.getByRole('button', { name: 'Delete' }));
  await press('Delete');

  expect(await heading('Delete Mochi?')).toBeOnTheScreen();
  expect(savedPets()).toHaveLength(2);
});

test('the switcher changes the active pet and closes', async () => {
  await openApp('/', { pets });
  screen.unmount();
  const onClose = jest.fn();
  const { user } = await renderScreen(<PetSwitcherSheet visible onClose={onClose} />);
  expect(screen.getByRole('radio', { name: /Biscuit/ })).toBeChecked();
  await user.press(screen.getByRole('radio', { name: /Mochi/ }));

  expect(useSettings.getState().activePetId).toBe('mochi');
  expect(onClose).toHaveBeenCalledTimes(1);
});
