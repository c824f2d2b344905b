import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { clipPath, describeWithShared, sharedPath } from '@test/support/shared';

import type { Analysis } from './analyze-frames';

type Line = Analysis & { file: string; error?: string };

describeWithShared('npm run analyze', () => {
  const DOG = clipPath('dog-kelpie-down-sit-stand');
  const PHOTO = 'ポチ: 100%d asleep.jpg';
  let folder: string;
  let status: number | null;
  let lines: Line[];

  beforeAll(() => {
    folder = mkdtempSync(path.join(tmpdir(), 'analyze-'));
    const still = execFileSync('ffmpeg', [
      '-v',
      'error',
      '-ss',
      '3',
      '-i',
      DOG,
      '-frames:v',
      '1',
      '-f',
      'mjpeg',
      '-',
    ]);
    writeFileSync(path.join(folder, PHOTO), still);
    writeFileSync(path.join(folder, 'notes.txt'), 'Walk at six.\n'.repeat(200));
    const files = [
      'gone.mp4',
      'notes.txt',
      sharedPath('formats/audio-only.mp4'),
      PHOTO,
      DOG,
      clipPath('none-empty-flat'),
    ];
    const result = spawnSync(
      'npm',
      ['--prefix', process.cwd(), 'run', '-s', 'analyze', '--', '--locale', 'es', ...files],
      {
        cwd: folder,
        encoding: 'utf8',
        maxBuffer: Infinity,
      },
    );
    status = result.status;
    lines = result.stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line) as Line);
  }, 180_000);

  afterAll(() => rmSync(folder, { recursive: true }));

  test('names why a file cannot be read, goes on, and exits with 1', () => {
    expect(lines.map(({ error }) => error)).toEqual([
      'No such file or directory',
      expect.stringMatching(/^Not a photo or video/),
      'It has no picture',
      undefined,
      undefined,
      undefined,
    ]);
    expect(status).toBe(1);
  });

  test('reads a photo as one second of still video', () => {
    const { file, samples, captions } = lines[3];
    expect([file, samples.length, samples[14].t]).toEqual([PHOTO, 15, 933]);
    expect(samples[14].pose?.keypoints).toHaveLength(20);
    expect(captions.map(({ templateId }) => templateId)).toEqual([
      expect.stringMatching(/^es\.lying\.sassy\./),
    ]);
  });

  test('follows a real dog from lying to sitting to standing', () => {
    const at = (t: number) => lines[4].samples.find((sample) => sample.t >= t)!;
    // Each rise settles as getting up first, which delays the next posture by 0.4 s.
    expect([4000, 7400, 9000].map((t) => at(t).posture)).toEqual(['lying', 'sitting', 'standing']);
    expect(at(7000).pose?.species).toBe('dog');
  });

  test('says nothing in an empty room', () => {
    expect(lines[5].samples.length).toBeGreaterThan(70);
    expect(lines[5].captions).toEqual([]);
  });
});
