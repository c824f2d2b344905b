export const TEMPORARY_FOLDER = 'tmp';

/** Each launch, and so each tab, has a folder of its own: any other is a leftover or a neighbour's. */
export const LAUNCH_FOLDER = `${TEMPORARY_FOLDER}/${Date.now()}-${Math.random().toString(36).slice(2)}`;

let count = 0;

export function temporaryPath(extension: string): string {
  count += 1;
  return `${LAUNCH_FOLDER}/${count}.${extension}`;
}
