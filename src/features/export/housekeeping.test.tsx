import AsyncStorage from '@react-native-async-storage/async-storage';

import { clips, deleteClipsOfPet, getClips, type Clip } from '@/features/clips/store';
import { VideoError } from '@/media';
import { files } from '@/platform/files';
import { sharing } from '@/platform/share';
import { biscuit, engine, resetPhone, storeClip } from '@test/clips/phone';
import { writeStored } from '@test/clips/scripted-engine';
import { disk, Paths } from '@test/fakes/expo-file-system';

import { deleteAllFootage, tidyFootage } from './housekeeping';
import { footagePathOf, recordings } from './recordings';

beforeEach(resetPhone);

const ID = '3f2a9c1b-0000-4000-8000-000000000000';
const filesOf = (clip: Clip) => [clip.thumbnailUri, clip.fileUri];

/** As a launch finds it when the clip's record is damaged, or from a newer version. */
async function storeUnreadableClip(record: string) {
  const clip = await storeClip('a');
  await AsyncStorage.setItem('pet-camera/clips/a', record);
  clips.useStore.setState({ records: {}, unreadable: 1 });
  return clip;
}

test('leftovers of a crash go, and clips stay', async () => {
  const clip = await storeClip('a');
  const halfDeleted = await storeClip('b');
  await files.remove(halfDeleted.fileUri);
  writeStored('tmp/earlier-launch/1.mp4', 'half an export');
  writeStored(footagePathOf(ID), 'footage with no captions');

  await tidyFootage();
  expect(getClips()).toEqual([clip]);
  expect(disk.stored()).toEqual(filesOf(clip));
});

test.each(['{"version":1,"val', '{"version":2,"value":{}}'])(
  'a clip with the record %s comes back once, with its date, and that record is untouched',
  async (record) => {
    const { fileUri, createdAt } = await storeUnreadableClip(record);
    await tidyFootage();
    await tidyFootage();
    expect(getClips()).toMatchObject([{ fileUri, createdAt, petId: '', durationMs: 12_000 }]);
    expect(await AsyncStorage.getItem('pet-camera/clips/a')).toBe(record);
  },
);

test('its files stay even when it cannot be opened', async () => {
  const clip = await storeUnreadableClip('{');
  engine.calls.probe.mockRejectedValue(new VideoError('damaged'));
  await tidyFootage();
  expect(disk.stored()).toEqual(filesOf(clip));
});

test('a video that was moved in just before a crash gets its thumbnail', async () => {
  const clip = await storeClip('a');
  await clips.remove('a');
  await files.remove(clip.thumbnailUri);
  await tidyFootage();
  expect(getClips().flatMap(filesOf)).toEqual(filesOf(clip));
  expect(disk.stored()).toEqual(filesOf(clip));
});

test('footage stays while any recording’s record is unreadable', async () => {
  writeStored(footagePathOf(ID), 'footage');
  recordings.useStore.setState({ unreadable: 1 });
  await tidyFootage();
  expect(disk.stored()).toEqual([footagePathOf(ID)]);
});

test('a recording that became a clip just before a crash is not offered again', async () => {
  const clip = await storeClip(ID);
  writeStored(footagePathOf(ID), 'footage');
  await recordings.put(ID, { ...clip, timeline: { captions: [], heads: [] } });
  await tidyFootage();
  expect(recordings.useStore.getState().records).toEqual({});
  expect(disk.stored()).toEqual(filesOf(clip));
});

test('deleting a pet’s clips spares the others', async () => {
  await storeClip('a');
  await storeClip('b');
  const other = await storeClip('c', { petId: 'another pet' });
  await deleteClipsOfPet(biscuit.id);
  expect(getClips()).toEqual([other]);
  expect(disk.stored()).toEqual(filesOf(other));
});

test('deleting all data leaves no file, not even a shared copy', async () => {
  const clip = await storeUnreadableClip('{');
  writeStored(footagePathOf(ID), 'footage');
  await sharing.shareVideo(await files.open(clip.fileUri), 'clip.mp4');
  await deleteAllFootage();
  expect(disk.stored()).toEqual([]);
  expect(Paths.cache.list()).toEqual([]);
});
