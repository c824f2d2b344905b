export const CLIPS_FOLDER = 'clips';

/** The name is what friends receive, and it dates a clip whose record is lost. */
export function videoPathFor(id: string, createdAt: Date): string {
  return `${CLIPS_FOLDER}/pet-camera-${createdAt.getTime()}-${id.slice(0, 8)}.mp4`;
}

/** Undefined for any file but a clip's video. */
export function dateOfVideo(path: string): Date | undefined {
  const stamp = /\/pet-camera-(\d+)-[\w-]+\.mp4$/.exec(path);
  return stamp ? new Date(Number(stamp[1])) : undefined;
}

export const thumbnailPathOf = (videoPath: string): string => videoPath.replace(/mp4$/, 'jpg');

export const fileNameOf = (path: string): string => path.slice(CLIPS_FOLDER.length + 1);
