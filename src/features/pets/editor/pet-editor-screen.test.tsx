import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { heading, openApp, savedPets } from '@test/support/app';
import { makePet } from '@test/support/pets';

const newPet = () => openApp('/pet', { pets: [] });
const nameField = () => screen.getByLabelText('Name');
const breedField = () => screen.getByLabelText('Breed (optional)');

test('a new pet with a listed breed is saved, and goes on to the quiz', async () => {
  const { user, press } = await newPet();
  await press('Dog', 'radio');
  await user.paste(nameField(), ' Biscuit ');
  await user.paste(breedField(), 'BEAG');
  await press('Beagle');
  await press('Save');

  expect(await heading('Personality quiz')).toBeOnTheScreen();
  expect(savedPets()).toMatchObject([
    { name: 'Biscuit', species: 'dog', breed: 'Beagle', personality: null },
  ]);
});

test.each([
  ['', "Enter your pet's name."],
  ['🐈'.repeat(32), '2 characters too many. The limit is 30.'],
])('the name %j is refused beside its field, and left as typed', async (name, error) => {
  const { user, press } = await newPet();
  await user.paste(nameField(), name);
  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(error);
  expect(nameField()).toHaveDisplayValue(name);
  expect(savedPets()).toEqual([]);
});

test('a double tap on Save makes one pet', async () => {
  const { user } = await newPet();
  await user.paste(nameField(), 'Mochi');
  const save = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(save);
    fireEvent.press(save);
  });

  expect(await heading('Personality quiz')).toBeOnTheScreen();
  expect(savedPets()).toHaveLength(1);
});

test('a failed save is shown, keeps the form, and can be tried again', async () => {
  const { user, press } = await newPet();
  await user.paste(nameField(), 'Mochi');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be saved/);
  expect(savedPets()).toEqual([]);

  await press('Save');
  expect(savedPets()).toMatchObject([{ name: 'Mochi' }]);
});

test('an edit takes a breed of one’s own and a new personality, and returns to Pets', async () => {
  const { user, press } = await openApp(`/pet?id=${makePet().id}`);
  await user.paste(breedField(), 'Sofa wolf');
  await press('Use “Sofa wolf”');
  await press('Sassy');
  await press(/Shy/, 'radio');
  await press('Save');

  expect(await screen.findByText('Dog · Sofa wolf · Shy')).toBeOnTheScreen();
  expect(savedPets()).toMatchObject([{ id: makePet().id, createdAt: makePet().createdAt }]);
});

test('typed text is not lost without a question', async () => {
  const { user, press } = await openApp('/', { pets: [] });
  await press('Add a pet');
  await user.paste(nameField(), 'Mochi');
  await press('Back');
  await press('Cancel');
  expect(nameField()).toHaveDisplayValue('Mochi');

  await press('Back');
  await press('Discard');
  expect(await heading('Add your first pet')).toBeOnTheScreen();
});

test.each(['/pet?id=gone', '/pet?id=constructor', '/quiz'])(
  '%s explains itself and leads home',
  async (url) => {
    const { press } = await openApp(url);
    expect(screen.getByText(/This pet isn't on this device/)).toBeOnTheScreen();
    await press('Go to your pets');
    expect(await heading('Pets')).toBeOnTheScreen();
  },
);
