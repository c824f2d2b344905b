import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { LAUNCH_FOLDER, TEMPORARY_FOLDER, temporaryPath } from './temporary';
import type { Files } from './types';

/** Writes fail a little before the count reaches zero, and iOS words the error in the user's language. */
const NEARLY_FULL_BYTES = 32_000_000;

const fileAt = (path: string): File => new File(Paths.document, path);
const folderAt = (path: string): Directory => new Directory(Paths.document, path);

async function moveIn(file: File, path: string): Promise<void> {
  const target = fileAt(path);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await file.move(target, { overwrite: true });
}

export const files: Files = {
  temporaryPath,

  async clearTemporary() {
    for (const path of await files.list(TEMPORARY_FOLDER)) {
      if (path !== LAUNCH_FOLDER) await files.remove(path);
    }
  },

  async open(path) {
    const file = fileAt(path);
    if (!file.exists) throw new Error('The file does not exist');
    return { uri: file.uri };
  },

  exists: async (path) => fileAt(path).exists,

  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => `${path}/${entry.name}`) : [];
  },

  move: async (from, to) => moveIn(fileAt(from), to),

  keep: async (file, to) => moveIn(new File(file.uri), to),

  async remove(path) {
    // `exists` is true only for the right kind of entry, and `delete` throws on a missing one.
    [fileAt(path), folderAt(path)].find((entry) => entry.exists)?.delete();
  },

  freeBytes: async () => Paths.availableDiskSpace,

  isOutOfSpace: () => Paths.availableDiskSpace < NEARLY_FULL_BYTES,

  async openReader({ uri }) {
    // The default mode also writes: iOS refuses it in the app bundle, and Android creates a missing file.
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      size: handle.size ?? 0,
      async read(start, end) {
        handle.offset = start;
        return handle.readBytes(end - start);
      },
      close: () => handle.close(),
    };
  },

  async openWriter(path) {
    const file = fileAt(path);
    file.create({ intermediates: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      async write(position, bytes) {
        handle.offset = position;
        handle.writeBytes(bytes);
      },
      close: async () => handle.close(),
    };
  },
};
