import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { launch, press, resetPhone, storeClip } from '@test/clips/phone';
import { disk, File } from '@test/fakes/expo-file-system';
import { album } from '@test/fakes/expo-media-library';
import { currentPlayer } from '@test/fakes/expo-video';
import { shareSheet } from '@test/fakes/react-native-share';
import { setAccess } from '@test/payments/access';

beforeEach(resetPhone);

const tiles = () =>
  screen
    .getAllByRole('button', { name: /0:12/ })
    .map((tile) => tile.props.accessibilityLabel as string);

async function openClip() {
  await storeClip('a');
  await launch('/clips');
  await press(/^Biscuit/);
  await screen.findByRole('slider');
}

test('the grid is newest first, with each clip’s pet and date', async () => {
  await storeClip('a', { createdAt: '2027-01-02T12:00:00.000Z' });
  await storeClip('b', { createdAt: '2027-03-04T12:00:00.000Z', petId: 'a deleted pet' });
  await launch('/clips');
  expect(tiles()).toEqual([
    expect.stringMatching(/^Unknown pet, Mar [45], 2027/),
    expect.stringMatching(/^Biscuit, Jan [23], 2027/),
  ]);
});

test('of 500 clips only the first screenful is built', async () => {
  for (let i = 0; i < 500; i += 1) await storeClip(String(i));
  await launch('/clips');
  expect(tiles()).toHaveLength(10);
});

test('a clip still plays after an iOS update has moved the app’s folder', async () => {
  await storeClip('a');
  disk.moveContainer();
  await launch('/clip?id=a');
  await screen.findByRole('slider');
  expect(currentPlayer().playing).toBe(true);
  expect(await new File(currentPlayer().source).text()).toBe('video a');
});

test('Share offers a copy that another app can read, and backing out is no error', async () => {
  await openClip();
  shareSheet.isDismissed = true;
  await press('Share');
  await screen.findByRole('button', { name: 'Share', busy: false });
  expect(screen.queryByText(/couldn't/)).toBeNull();

  shareSheet.isDismissed = false;
  await press('Share');
  await screen.findByRole('button', { name: 'Share', busy: false });
  expect(await shareSheet.offered[0].text()).toBe('video a');
});

test('a share that fails on a full disk says so', async () => {
  await openClip();
  disk.freeBytes = 0;
  await press('Share');
  expect(await screen.findByText(/couldn't be shared/)).toBeOnTheScreen();
});

test('Save to album leads to the settings when refused, and saves once allowed', async () => {
  await openClip();
  album.allows = false;
  await press('Save to album');
  await press('Open settings');
  expect(jest.mocked(Linking).openSettings.mock.calls).toHaveLength(1);
  expect(album.videos).toEqual([]);

  album.allows = true;
  await press('Save to album');
  await screen.findByText('Saved to your album.');
  expect(album.videos).toEqual(['video a']);
});

test('with Premium lapsed a clip plays and can be deleted', async () => {
  await setAccess('lapsed');
  await openClip();
  expect(currentPlayer().playing).toBe(true);

  await press('Delete clip');
  await press('Cancel');
  expect(disk.stored()).toHaveLength(2);
  await press('Delete clip');
  await press('Delete');
  await screen.findByText('No clips yet');
  expect(disk.stored()).toEqual([]);
});

test.each(['Share', 'Save to album'])('with Premium lapsed, %s opens Premium', async (button) => {
  await setAccess('lapsed');
  await openClip();
  await press(button);
  await screen.findByText('The Premium screen');
  expect([...shareSheet.offered, ...album.videos]).toEqual([]);
});

test('a clip that will not play says so, and can be deleted', async () => {
  await openClip();
  act(() => currentPlayer().fail());
  expect(screen.getByText("This video can't be opened")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete clip' })).toBeOnTheScreen();
});

test.each(['/clip', '/clip?id=constructor'])('%s leads to the gallery', async (link) => {
  await launch(link);
  expect(await screen.findByText('No clips yet')).toBeOnTheScreen();
});
