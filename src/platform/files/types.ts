/** A file that can be played and read: one that the app stores, or one just picked or recorded. */
export interface LocalFile {
  /** For players and images. `file://` on phones, `blob:` in the browser. Never store it. */
  uri: string;
  /** The contents, in the browser. */
  blob?: Blob;
}

export interface RangeReader {
  size: number;
  /** Stops short at the end of the file. */
  read: (start: number, end: number) => Promise<Uint8Array<ArrayBuffer>>;
  close: () => void;
}

export interface RangeWriter {
  write: (position: number, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Only after this is the file sure to hold what was written. */
  close: () => Promise<void>;
}

/**
 * The app's own files. Paths are relative, like `clips/a.mp4`, because an iOS update moves the
 * document directory. Folders are made as needed.
 */
export interface Files {
  /** A new name that `clearTemporary` clears at a later launch. Nothing is created yet. */
  temporaryPath: (extension: string) => string;
  /** Removes the temporary files of earlier launches, and spares those of other open tabs. */
  clearTemporary: () => Promise<void>;
  /** Rejects if there is no such file. */
  open: (path: string) => Promise<LocalFile>;
  exists: (path: string) => Promise<boolean>;
  /** The paths of what lies directly in the folder, which need not exist. */
  list: (folder: string) => Promise<string[]>;
  /** A rename: `to` never holds part of a file. */
  move: (from: string, to: string) => Promise<void>;
  /** Takes a recording in, whole or not at all. Afterwards use `open(to)`, not `file`. */
  keep: (file: LocalFile, to: string) => Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove: (path: string) => Promise<void>;
  freeBytes: () => Promise<number>;
  /** Whether a full disk explains an error that a write has just thrown. */
  isOutOfSpace: (error: unknown) => boolean;
  openReader: (file: LocalFile) => Promise<RangeReader>;
  /** Creates the file at a path that `temporaryPath` gave. */
  openWriter: (path: string) => Promise<RangeWriter>;
}
