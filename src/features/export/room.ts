import { msg } from '@lingui/core/macro';

import { files } from '@/platform/files';

const MIN_FREE_BYTES = 200_000_000;

export const NO_ROOM = msg`A clip needs 200 MB of free space. Free some up, then try again.`;

export async function hasRoomToExport(): Promise<boolean> {
  return (await files.freeBytes()) >= MIN_FREE_BYTES;
}
