import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { disk, File, Paths } from '@test/fakes/expo-file-system';
import { files } from './files.native';

function store(stored: string, text = stored) {
  fs.mkdirSync(path.dirname(disk.pathOf(stored)), { recursive: true });
  fs.writeFileSync(disk.pathOf(stored), text);
}

const textOf = async (stored: string) =>
  fs.readFileSync(fileURLToPath((await files.open(stored)).uri), 'utf8');

beforeEach(disk.reset);

test('writes at any position, and reads ranges back', async () => {
  const temporary = files.temporaryPath('mp4');
  const writer = await files.openWriter(temporary);
  await writer.write(0, Uint8Array.of(0, 0, 3, 4, 5));
  await writer.write(0, Uint8Array.of(1, 2));
  await writer.close();

  const reader = await files.openReader(await files.open(temporary));
  expect(reader.size).toBe(5);
  expect(await reader.read(3, 99)).toEqual(Uint8Array.of(4, 5));
  expect(await reader.read(1, 3)).toEqual(Uint8Array.of(2, 3));
  reader.close();
  expect(disk.openHandles).toBe(0);
});

test('moves a file into a new folder, and over an older file', async () => {
  store('a', 'first');
  store('b', 'second');
  await files.move('a', 'clips/2027/clip.mp4');
  await files.move('b', 'clips/2027/clip.mp4');
  expect(disk.stored()).toEqual(['clips/2027/clip.mp4']);
  expect(await textOf('clips/2027/clip.mp4')).toBe('second');
});

test('takes a recording out of the cache', async () => {
  const recording = new File(Paths.cache, 'from the camera.mov');
  recording.write('footage');
  await files.keep({ uri: recording.uri }, 'recordings/1.mov');
  expect(await textOf('recordings/1.mov')).toBe('footage');
  expect(recording.exists).toBe(false);
});

test('finds stored files after an update has moved the container', async () => {
  store('clips/1.mp4', 'clip');
  const before = await files.open('clips/1.mp4');
  disk.moveContainer();
  expect(await files.open('clips/1.mp4')).not.toEqual(before);
  expect(await files.list('clips')).toEqual(['clips/1.mp4']);
  expect(await textOf('clips/1.mp4')).toBe('clip');
});

test('removes files and folders, and takes missing ones calmly', async () => {
  ['clips/1.mp4', 'clips/2.mp4', 'recordings/1.mov'].forEach((stored) => store(stored));
  await Promise.all(['clips/1.mp4', 'recordings', 'nothing/here'].map(files.remove));
  expect(disk.stored()).toEqual(['clips/2.mp4']);
  expect(await files.list('recordings')).toEqual([]);
  expect(await files.exists('clips/1.mp4')).toBe(false);
  await expect(files.open('clips/1.mp4')).rejects.toThrow();
});

test("clears earlier launches' temporary files, and nothing else", async () => {
  const current = files.temporaryPath('mp4');
  ['clips/1.mp4', 'tmp/crashed/1.mp4', current].forEach((stored) => store(stored));
  await files.clearTemporary();
  expect(disk.stored()).toEqual(['clips/1.mp4', current]);
});
