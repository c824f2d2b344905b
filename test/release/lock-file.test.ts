import { packages } from '../../package-lock.json';

const locked = Object.entries(packages);

test('nothing depends on ffmpeg-kit, whose binaries were withdrawn', () => {
  expect(locked.filter(([folder]) => /ffmpeg-?kit/i.test(folder))).toEqual([]);
});

test('the lock file names no registry, so that it installs from any', () => {
  expect(locked.filter(([, { resolved }]) => resolved)).toEqual([]);
});
