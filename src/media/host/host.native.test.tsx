import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { render, waitFor } from '@testing-library/react-native';
import { browserPath } from '@test/e2e/support/browser';
import { disk, File, Paths } from '@test/fakes/expo-file-system';
import { webViews } from '@test/fakes/react-native-webview';
import { ffmpeg, inspect, pictureAt } from '@test/media/ffmpeg';
import { findMarker, HEAD, markerOverlay, NO_OVERLAY } from '@test/media/overlay';
import { compareSound } from '@test/media/sound-lag';
import { clipPath, describeWithShared, sharedPath } from '@test/support/shared';
import type { Sample } from '@/pipeline/types';
import { videoEngine, VideoEngineHost } from '..';
import { IDLE_SECONDS, STALL_SECONDS } from '../session';

const picked = (file: string) => ({ uri: pathToFileURL(file).href });
const format = (name: string) => sharedPath('formats', name);
const DOG = picked(clipPath('dog-kelpie-down-sit-stand'));
const WITH_AAC = format('h264-60fps-short-audio-gps.mp4');

/** Starts to export the dog, and calls `disrupt` once, part of the way through. */
function exportAnd(disrupt: () => void, signal?: AbortSignal) {
  const onProgress = jest.fn().mockReturnValueOnce(undefined).mockImplementationOnce(disrupt);
  return videoEngine.export(DOG, { overlay: NO_OVERLAY, onProgress, signal });
}

async function expectCleanRecovery() {
  expect(disk.stored()).toEqual([]);
  expect(await videoEngine.probe(picked(WITH_AAC))).toMatchObject({ width: 320, height: 240 });
}

(browserPath ? describeWithShared : describe.skip)('the page that ships, in a web view', () => {
  beforeEach(() => {
    // Only the watchdog's interval is faked: the page runs in real time.
    jest.useFakeTimers({
      doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick', 'queueMicrotask'],
    });
    disk.reset();
    webViews.reset();
    // iOS before 26 has no audio codecs, and Android's fetch refuses files.
    webViews.without = ['AudioDecoder', 'AudioEncoder', 'AudioData', 'EncodedAudioChunk', 'fetch'];
    render(<VideoEngineHost />);
    // The engine mounts its web view from a promise, outside any `act`.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  });

  afterEach(async () => {
    jest.advanceTimersByTime(IDLE_SECONDS * 1000);
    jest.useRealTimers();
    await waitFor(() => expect(webViews.mounted).toHaveLength(0));
    expect(disk.openHandles).toBe(0);
    expect(webViews.longestMessage).toBeLessThan(1_000_000);
  });

  test('reads a dog with the real models, and loads nothing but itself', async () => {
    const samples: Sample[] = [];
    videoEngine.warmUp();
    await videoEngine.analyse(DOG, { onSamples: (batch) => samples.push(...batch) });

    expect(samples).toHaveLength(137);
    expect(samples.filter(({ pose }) => pose).length).toBeGreaterThan(samples.length / 2);
    expect(samples.some(({ posture }) => posture)).toBe(true);
    expect(webViews.requests.filter((url) => !/^(blob|data):/.test(url))).toEqual([
      expect.stringMatching(/^file:.*\/page\.html$/),
    ]);
  });

  test('exports bubbles, copies the sound without an audio codec, and makes a thumbnail', async () => {
    const overlay = await markerOverlay([300, 1200]);
    const onProgress = jest.fn();
    const { path } = await videoEngine.export(picked(WITH_AAC), { overlay, onProgress });
    const clip = disk.pathOf(path);

    expect(onProgress).toHaveBeenLastCalledWith(1);
    expect(findMarker(await pictureAt(clip, 0.2))).toBeNull();
    expect(findMarker(await pictureAt(clip, 1))?.left.y).toBeLessThan(HEAD.y - HEAD.radiusY);
    expect(await compareSound(WITH_AAC, clip)).toMatchObject({
      lagMs: 0,
      likeness: expect.closeTo(1),
    });

    const thumbnail = await videoEngine.thumbnail(picked(clip), { atMs: 1000 });
    expect(findMarker(await pictureAt(disk.pathOf(thumbnail), 0))).not.toBeNull();
  });

  test('encodes plain sound as AAC by itself, and names sound that it cannot decode', async () => {
    const source = fileURLToPath(new File(Paths.cache, 'pcm.mov').uri);
    await ffmpeg`-i ${WITH_AAC} -c:v copy -c:a pcm_s16le ${source}`;
    const { path } = await videoEngine.export(picked(source), { overlay: NO_OVERLAY });
    expect((await inspect(disk.pathOf(path))).audio).toMatchObject({ codec_name: 'aac' });
    expect((await compareSound(source, disk.pathOf(path))).likeness).toBeGreaterThan(0.9);

    await expect(
      videoEngine.export(picked(format('mediarecorder-vp8-opus.webm')), { overlay: NO_OVERLAY }),
    ).rejects.toMatchObject({ reason: 'unsupported-sound', detail: 'OPUS' });
    expect(disk.stored()).toEqual([path]);
  });

  test('a cancelled export leaves no file', async () => {
    const controller = new AbortController();
    await expect(exportAnd(() => controller.abort(), controller.signal)).rejects.toMatchObject({
      name: 'AbortError',
    });
    await expectCleanRecovery();
  });

  test('a disk that fills is named as the cause', async () => {
    await expect(exportAnd(() => (disk.freeBytes = 1000))).rejects.toMatchObject({
      reason: 'no-space',
    });
    await expectCleanRecovery();
  });

  test('a web view that dies fails its job and is replaced', async () => {
    await expect(exportAnd(() => webViews.mounted[0].crash())).rejects.toMatchObject({
      reason: 'interrupted',
    });
    await expectCleanRecovery();
  });

  test('a web view that falls silent times out and is replaced', async () => {
    const stalled = exportAnd(() => {
      webViews.answering = false;
      jest.advanceTimersByTime(STALL_SECONDS * 1000);
    });
    await expect(stalled).rejects.toMatchObject({ reason: 'interrupted' });
    webViews.answering = true;
    await expectCleanRecovery();
  });

  test('Lockdown Mode is blamed, not the video', async () => {
    webViews.without = ['VideoDecoder', 'VideoEncoder', 'VideoFrame', 'WebAssembly'];
    await expect(videoEngine.probe(DOG)).rejects.toMatchObject({
      reason: 'missing-capability',
      detail: 'VideoDecoder, WebAssembly',
    });
  });

  test('a missing encoder is named, and so is a decoder that fails on what it claims', async () => {
    webViews.without = ['VideoEncoder'];
    await expect(videoEngine.export(DOG, { overlay: NO_OVERLAY })).rejects.toMatchObject({
      reason: 'no-encoder',
    });

    await webViews.mounted[0].evaluate(`void (VideoDecoder.prototype.decode = () => {
      throw new DOMException('Decoder failure', 'EncodingError');
    })`);
    await expect(videoEngine.probe(DOG)).rejects.toMatchObject({
      reason: 'unsupported-codec',
      detail: 'H.264, 640 × 360',
    });
  });

  test('a file that has gone is unreadable', async () => {
    await expect(videoEngine.probe(new File(Paths.cache, 'gone.mp4'))).rejects.toMatchObject({
      reason: 'unreadable',
    });
  });

  test('can reach no network', async () => {
    const onConnection = jest.fn();
    const server = createServer(onConnection).listen(0, '127.0.0.1').unref();
    await once(server, 'listening');
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
    webViews.without = [];
    await videoEngine.probe(DOG);

    const [view] = webViews.mounted;
    const blocked = await view.evaluate(`new Promise((resolve) => {
      const blocked = [];
      addEventListener('securitypolicyviolation', (event) => {
        if (blocked.push(event.effectiveDirective) === 6) resolve(blocked.sort().join());
      });
      fetch('${url}fetch').catch(() => {});
      navigator.sendBeacon('${url}beacon');
      new WebSocket('${url}socket');
      for (const tag of ['img', 'script', 'video']) {
        document.body.append(Object.assign(document.createElement(tag), { src: '${url}' + tag }));
      }
    })`);
    server.close();

    expect(blocked).toBe('connect-src,connect-src,connect-src,img-src,media-src,script-src-elem');
    expect(view.navigationTo(url)).toBe('refused');
    expect(onConnection).not.toHaveBeenCalled();
  });
});
