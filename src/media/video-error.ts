export type VideoErrorReason =
  /** The file has no bytes. */
  | 'empty'
  /** It is no MP4, QuickTime, WebM or Matroska file. */
  | 'not-a-video'
  /** It is cut short, or its contents make no sense. */
  | 'damaged'
  /** It holds only sound. */
  | 'no-picture'
  /** This device cannot decode its picture. `detail` names the codec. */
  | 'unsupported-codec'
  /** A side is over `MAX_PICTURE_SIDE`. `detail` gives the size. */
  | 'too-large'
  /** It has gone, or the system refuses to read it. */
  | 'unreadable'
  /** Its sound can be neither copied nor decoded here. `detail` names the codec. */
  | 'unsupported-sound'
  /** This device cannot encode H.264. */
  | 'no-encoder'
  | 'no-space'
  /** Lockdown Mode or an old web view. `detail` names what is missing. */
  | 'missing-capability'
  /** The engine died or stalled. The next job starts a new one. */
  | 'interrupted'
  | 'failed';

export class VideoError extends Error {
  override readonly name = 'VideoError';
  readonly reason: VideoErrorReason;
  /** A short technical name that can be shown in any language. */
  readonly detail?: string;

  constructor(
    reason: VideoErrorReason,
    { detail, cause }: { detail?: string; cause?: unknown } = {},
  ) {
    super(detail ? `${reason}: ${detail}` : reason, { cause });
    this.reason = reason;
    this.detail = detail;
  }

  /** Gives a reason to an error that has none yet. */
  static from(error: unknown, reason: VideoErrorReason): VideoError {
    return error instanceof VideoError ? error : new VideoError(reason, { cause: error });
  }
}

/** For `catch`: rethrows an error as a `VideoError`, with this reason unless it has its own. */
export function failAs(reason: VideoErrorReason): (error: unknown) => never {
  return (error) => {
    throw VideoError.from(error, reason);
  };
}
