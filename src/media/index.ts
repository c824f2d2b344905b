import { startHost } from './host/host';
import type { VideoEngine } from './types';
import { createVideoEngine } from './video-engine';

export const videoEngine: VideoEngine = createVideoEngine(startHost);

export { VideoEngineHost } from './host/host';
export { MAX_PICTURE_SIDE, MAX_VIDEO_MS } from './types';
export type { ExportedVideo, Overlay, VideoEngine, VideoInfo } from './types';
export { VideoError, type VideoErrorReason } from './video-error';
