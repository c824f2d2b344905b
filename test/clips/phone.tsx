import { screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot, Stack } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { thumbnailPathOf, videoPathFor } from '@/features/clips/clip-files';
import { ClipScreen } from '@/features/clips/clip-screen';
import { ClipsScreen } from '@/features/clips/clips-screen';
import { clips, type Clip } from '@/features/clips/store';
import { ExportScreen } from '@/features/export/export-screen';
import { UnfinishedRecordings } from '@/features/export/unfinished-recordings';
import { petCollection } from '@/features/pets/store';
import { VideoScreen } from '@/features/video/video-screen';
import { eraseCollections } from '@/platform/storage/collection';

import { disk } from '../fakes/expo-file-system';
import { picker } from '../fakes/expo-image-picker';
import { album } from '../fakes/expo-media-library';
import { shareSheet } from '../fakes/react-native-share';
import { setAccess } from '../payments/access';
import { makePet } from '../support/pets';
import { renderScreen } from '../support/render';
import { scriptEngine, writeStored } from './scripted-engine';

export const biscuit = makePet();
export let engine: ReturnType<typeof scriptEngine>;

/** A Premium user's phone with one pet and no clips. */
export async function resetPhone() {
  disk.reset();
  picker.outcome = 'picks';
  Object.assign(album, { allows: true, videos: [] });
  Object.assign(shareSheet, { isDismissed: false, offered: [] });
  engine = scriptEngine();
  await eraseCollections();
  await petCollection.put(biscuit.id, biscuit);
  await setAccess('premium');
}

/** The video screens in the real router, over a home screen that has only their row. */
export function launch(location = '/') {
  const context = getMockContext({
    _layout: () => <Stack screenOptions={{ headerShown: false }} />,
    index: UnfinishedRecordings,
    video: VideoScreen,
    export: ExportScreen,
    clips: ClipsScreen,
    clip: ClipScreen,
    premium: () => <Text>The Premium screen</Text>,
  });
  return renderScreen(<ExpoRoot context={context} location={location} />);
}

export async function press(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function storeClip(id: string, changes: Partial<Clip> = {}) {
  const { createdAt = '2027-01-05T12:00:00.000Z' } = changes;
  const fileUri = writeStored(videoPathFor(id, new Date(createdAt)), `video ${id}`);
  const thumbnailUri = writeStored(thumbnailPathOf(fileUri), 'thumbnail');
  const clip: Clip = {
    id,
    petId: biscuit.id,
    source: 'live',
    durationMs: 12_000,
    createdAt,
    fileUri,
    thumbnailUri,
    ...changes,
  };
  await clips.put(id, clip);
  return clip;
}
