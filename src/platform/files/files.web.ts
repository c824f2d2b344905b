import { LAUNCH_FOLDER, TEMPORARY_FOLDER, temporaryPath } from './temporary';
import type { Files, LocalFile } from './types';

declare global {
  /** All three browser engines have this in the origin's private file system. */
  interface FileSystemFileHandle {
    move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

/** One URL a file, so that callers have nothing to release and images stay cached. */
const opened = new Map<string, LocalFile>();

function forget(path: string): void {
  for (const [key, { uri }] of opened) {
    if (key !== path && !key.startsWith(`${path}/`)) continue;
    URL.revokeObjectURL(uri);
    opened.delete(key);
  }
}

async function locate(path: string, create = false): Promise<[FileSystemDirectoryHandle, string]> {
  const names = path.split('/');
  let folder = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create });
  return [folder, names[names.length - 1]];
}

async function fileAt(path: string, create = false): Promise<FileSystemFileHandle> {
  const [folder, name] = await locate(path, create);
  return folder.getFileHandle(name, { create });
}

const isNamed = (error: unknown, name: string): boolean =>
  error instanceof DOMException && error.name === name;

async function unlessMissing<T>(work: () => Promise<T>): Promise<T | undefined> {
  try {
    return await work();
  } catch (error) {
    if (isNamed(error, 'NotFoundError')) return undefined;
    throw error;
  }
}

const contentsOf = async ({ uri, blob }: LocalFile): Promise<Blob> =>
  blob ?? (await fetch(uri)).blob();

let launchLock: Promise<void> | undefined;

/** The browser releases the lock when the tab closes or crashes, which marks its folder as a leftover. */
function claimLaunchFolder(): Promise<void> {
  return (launchLock ??= new Promise((held, refused) => {
    navigator.locks.request(LAUNCH_FOLDER, () => new Promise(() => held())).catch(refused);
  }));
}

async function createTemporary(path: string): Promise<FileSystemWritableFileStream> {
  await claimLaunchFolder();
  return (await fileAt(path, true)).createWritable();
}

export const files: Files = {
  temporaryPath,

  async clearTemporary() {
    for (const path of await files.list(TEMPORARY_FOLDER)) {
      await navigator.locks.request(path, { ifAvailable: true }, async (lock) => {
        if (lock) await files.remove(path);
      });
    }
  },

  async open(path) {
    const blob = await (await fileAt(path)).getFile();
    const file = opened.get(path) ?? { uri: URL.createObjectURL(blob), blob };
    opened.set(path, file);
    return file;
  },

  exists: async (path) => (await unlessMissing(() => fileAt(path))) !== undefined,

  async list(path) {
    const paths: string[] = [];
    await unlessMissing(async () => {
      const [parent, name] = await locate(path);
      const folder = await parent.getDirectoryHandle(name);
      for await (const entry of folder.keys()) paths.push(`${path}/${entry}`);
    });
    return paths;
  },

  async move(from, to) {
    await (await fileAt(from)).move(...(await locate(to, true)));
    [from, to].forEach(forget);
    // Otherwise the browser may evict the user's clips when the disk runs low.
    void navigator.storage.persist();
  },

  async keep(file, to) {
    const path = temporaryPath('part');
    try {
      const stream = await createTemporary(path);
      await stream.write(await contentsOf(file));
      await stream.close();
      await files.move(path, to);
    } finally {
      await files.remove(path);
    }
  },

  async remove(path) {
    await unlessMissing(async () => {
      const [folder, name] = await locate(path);
      await folder.removeEntry(name, { recursive: true });
    });
    forget(path);
  },

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  isOutOfSpace: (error) => isNamed(error, 'QuotaExceededError'),

  async openReader(file) {
    const blob = await contentsOf(file);
    return {
      size: blob.size,
      read: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
      close() {},
    };
  },

  async openWriter(path) {
    const stream = await createTemporary(path);
    return {
      write: (position, data) => stream.write({ type: 'write', position, data }),
      close: () => stream.close(),
    };
  },
};
