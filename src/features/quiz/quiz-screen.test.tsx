import { screen } from '@testing-library/react-native';

import { heading, openApp, savedPets } from '@test/support/app';

const openQuiz = (species: 'cat' | 'dog' = 'cat') =>
  openApp('/quiz?petId=mochi', {
    pets: [{ id: 'mochi', name: 'Mochi', species, personality: null }],
  });

test('five answers lead to a result with a sample line, which Done saves', async () => {
  const { press } = await openQuiz();
  for (const answer of [
    /half an eye/,
    /room service/,
    /for science/,
    /asleep before/,
    /big solo/,
  ]) {
    await press(answer, 'radio');
  }
  expect(await heading('Lazy')).toBeOnTheScreen();
  expect(await screen.findByTestId('sample-line')).toHaveTextContent(/Mochi/);

  await press('Done');
  expect(await heading('Pets')).toBeOnTheScreen();
  expect(savedPets()).toMatchObject([{ personality: 'lazy' }]);
});

test('a dog gets questions of its own, and Back shows the answer given', async () => {
  const { press } = await openQuiz('dog');
  await press("Assumes it's a fan", 'radio');
  expect(await heading('You throw a ball. Your dog…')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Question 2 of 5' })).toBeOnTheScreen();

  await press('Back');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName("Assumes it's a fan");
});

test('a double tap answers one question', async () => {
  const { user, press } = await openQuiz();
  await user.press(screen.getByRole('radio', { name: 'Judges their outfit' }));
  await press('Judges their outfit', 'radio');
  expect(screen.getByRole('progressbar')).toHaveAccessibleName('Question 2 of 5');
});

test('a personality can be picked from the list, and Retake starts afresh', async () => {
  const { press } = await openQuiz();
  await press('Judges their outfit', 'radio');
  await press('Pick from a list instead');
  await press(/Grumpy/, 'radio');
  expect(await heading('Grumpy')).toBeOnTheScreen();

  await press('Retake');
  expect(screen.getByRole('progressbar')).toHaveAccessibleName('Question 1 of 5');
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});
