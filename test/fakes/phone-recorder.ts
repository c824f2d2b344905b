/** VisionCamera's video output and recorder, after their Swift and Kotlin. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Platform } from 'react-native';
import type { CameraOrientation, RecorderSettings } from 'react-native-vision-camera';

import { disk } from './expo-file-system';
import { phone } from './phone-camera';

/** CameraX says "started" before its encoder gives a first frame. AVFoundation says it after. */
const FIRST_FRAME_AFTER_START_MS = Platform.OS === 'android' ? 400 : -150;

export const recorders: Recorder[] = [];

export class VideoOutput {
  outputOrientation: CameraOrientation = 'up';
  codec = Platform.OS === 'ios' ? 'h265' : 'h264';
  /** Set while it is connected. */
  isMirrored?: boolean;
  active?: Recorder;

  constructor(readonly hasSound: boolean) {}

  async setOutputSettings({ codec }: { codec: string }) {
    if (Platform.OS !== 'ios') return;
    if (this.isMirrored === undefined) throw new Error('VideoOutput is not yet connected');
    this.codec = codec;
  }

  async createRecorder({ maxDuration = Infinity }: RecorderSettings) {
    recorders.push(new Recorder(this, maxDuration));
    return recorders.at(-1);
  }
}

class Recorder {
  /** A path, not a URL. */
  filePath = path.join(disk.pathOf('..'), 'Caches', `${recorders.length}.mov`);
  firstFrameMs = NaN;
  /** How the output was set when recording began, which is what the file gets. */
  file?: Pick<VideoOutput, 'codec' | 'hasSound' | 'isMirrored' | 'outputOrientation'>;
  private onFinished!: (filePath: string, reason: string) => void;
  private onError!: (error: Error) => void;

  constructor(
    private output: VideoOutput,
    private maxSeconds: number,
  ) {}

  /** In seconds. */
  get recordedDuration() {
    const writtenMs = phone.nowMs - this.firstFrameMs;
    return this.output.active === this ? Math.max(writtenMs, 0) / 1000 : 0;
  }

  async startRecording(onFinished: Recorder['onFinished'], onError: Recorder['onError']) {
    if (this.output.active) throw new Error('Active recording already in progress!');
    const { codec, hasSound, isMirrored, outputOrientation } = this.output;
    this.file = { codec, hasSound, isMirrored, outputOrientation };
    this.firstFrameMs = phone.nowMs + FIRST_FRAME_AFTER_START_MS;
    this.onFinished = onFinished;
    this.onError = onError;
    this.output.active = this;
    writeFileSync(this.filePath, 'footage');
  }

  async stopRecording() {
    if (Platform.OS === 'android' && this.output.active !== this) {
      throw new Error('Not currently recording!');
    }
    this.output.active?.finish('stopped');
  }

  takeFrame() {
    if (this.recordedDuration >= this.maxSeconds) this.finish('max-duration-reached');
  }

  /** The camera went away under it. */
  cutOff() {
    if (Platform.OS === 'android') return this.finish('stopped');
    this.output.active = undefined;
    this.onError(new Error('Recording Stopped'));
  }

  private finish(reason: string) {
    this.output.active = undefined;
    setImmediate(() => this.onFinished(this.filePath, reason));
  }
}
