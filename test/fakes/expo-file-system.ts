/**
 * expo-file-system over a real temporary folder. It refuses what FileSystemPath, FileSystemFile and
 * FileSystemFileHandle refuse in Swift or in Kotlin, whichever is stricter.
 */
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const PLENTY_BYTES = 50e9;
const home = path.join(tmpdir(), `pet-camera-phone-${process.pid}`);
let container = path.join(home, 'First Container');

export const disk = {
  /** Falls with each write. A write that does not fit throws. */
  freeBytes: PLENTY_BYTES,
  openHandles: 0,
  /** Where a path under the document directory really is. */
  pathOf: (stored: string) => path.join(container, 'Documents', stored),
  /** Every file under the document directory, as sorted relative paths. */
  stored: () =>
    fs
      .readdirSync(disk.pathOf(''), { recursive: true, encoding: 'utf8' })
      .filter((name) => fs.statSync(disk.pathOf(name)).isFile())
      .sort(),
  /** What an iOS update does. */
  moveContainer() {
    const moved = `${container} moved`;
    fs.renameSync(container, moved);
    container = moved;
  },
  reset() {
    fs.rmSync(home, { recursive: true, force: true });
    for (const name of ['Documents', 'Caches']) {
      fs.mkdirSync(path.join(container, name), { recursive: true });
    }
    Object.assign(disk, { freeBytes: PLENTY_BYTES, openHandles: 0 });
  },
};
disk.reset();

function spend(bytes: number) {
  if (bytes > disk.freeBytes) throw new Error('No space left on device');
  disk.freeBytes -= bytes;
}

export enum FileMode {
  ReadWrite = 'rw',
  ReadOnly = 'r',
  WriteOnly = 'w',
}

abstract class Entry {
  protected location: string;

  constructor(first: string | Entry, ...names: string[]) {
    // Throws for a bare path, as iOS does.
    const base = fileURLToPath(typeof first === 'string' ? first : first.uri);
    this.location = path.resolve(path.join(base, ...names));
  }

  get uri() {
    return pathToFileURL(this.location).href;
  }

  get name() {
    return path.basename(this.location);
  }

  get parentDirectory() {
    return new Directory(this, '..');
  }

  protected get stat() {
    return fs.statSync(this.location, { throwIfNoEntry: false });
  }

  delete() {
    fs.rmSync(this.location, { recursive: true });
  }
}

export class Directory extends Entry {
  override get uri() {
    return `${pathToFileURL(this.location).href}/`;
  }

  get exists() {
    return this.stat?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.stat) throw new Error('It already exists');
    fs.mkdirSync(this.location, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.location, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export class File extends Entry {
  get exists() {
    return this.stat?.isFile() ?? false;
  }

  get size() {
    return this.stat?.size ?? 0;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.location), { recursive: true });
    fs.writeFileSync(this.location, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content: string | Uint8Array) {
    spend(content.length);
    fs.writeFileSync(this.location, content);
  }

  async text() {
    return fs.readFileSync(this.location, 'utf8');
  }

  private destination(to: Entry, overwrite: boolean) {
    const target = to instanceof File ? to : new File(to, this.name);
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    return target.location;
  }

  async copy(to: Entry, { overwrite = false } = {}) {
    spend(this.size);
    await fs.promises.copyFile(this.location, this.destination(to, overwrite));
  }

  async move(to: Entry, { overwrite = false } = {}) {
    const target = this.destination(to, overwrite);
    await fs.promises.rename(this.location, target);
    this.location = target;
  }

  open(mode = FileMode.ReadWrite) {
    const { O_RDONLY, O_RDWR, O_WRONLY } = fs.constants;
    const descriptor = fs.openSync(this.location, { r: O_RDONLY, w: O_WRONLY, rw: O_RDWR }[mode]);
    let closed = false;
    disk.openHandles += 1;
    const live = () => {
      if (closed) throw new Error('file handle is closed');
      return descriptor;
    };
    return {
      offset: 0,
      get size() {
        return closed ? null : fs.fstatSync(descriptor).size;
      },
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(live(), bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.slice(0, count);
      },
      writeBytes(bytes: Uint8Array) {
        spend(bytes.length);
        this.offset += fs.writeSync(live(), bytes, 0, bytes.length, this.offset);
      },
      close() {
        fs.closeSync(live());
        closed = true;
        disk.openHandles -= 1;
      },
    };
  }
}

const folder = (name: string) => new Directory(pathToFileURL(container).href, name);

export const Paths = {
  get document() {
    return folder('Documents');
  },
  get cache() {
    return folder('Caches');
  },
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
