import { files, type LocalFile } from '@/platform/files';
import type { StartHost } from './host/types';
import type { EngineCalls, JobCalls, Remote, RemoteFile } from './protocol';
import { startSession, type Session } from './session';
import { failAs } from './video-error';

/** One job's answers to the engine: `JobCalls` without the job's number. */
type Handlers = {
  [Name in keyof JobCalls]?: JobCalls[Name] extends (job: number, ...args: infer A) => infer R
    ? (...args: A) => R
    : never;
};

interface Job<T> extends Handlers {
  file: LocalFile;
  signal: AbortSignal | undefined;
  start: (engine: Remote<EngineCalls>, file: RemoteFile) => Promise<T>;
}

export interface JobRunner {
  warmUp: () => void;
  /** Holds the file open for the engine while the job runs. A cancelled job rejects at once. */
  run: <T>(job: Job<T>) => Promise<T>;
}

// React Native's AbortSignal has neither `reason` nor `throwIfAborted`.
function rejectOnAbort<T>(signal: AbortSignal | undefined, work: () => Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const abort = (): void => reject(Object.assign(new Error('Cancelled'), { name: 'AbortError' }));
    if (signal?.aborted) return abort();
    signal?.addEventListener('abort', abort);
    void work()
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', abort));
  });
}

export function createJobRunner(startHost: StartHost): JobRunner {
  const jobs = new Map<number, Handlers>();
  let jobCount = 0;
  let session: Session | undefined;

  function handler<Name extends keyof Handlers>(job: number, name: Name): Required<Handlers>[Name] {
    const found = jobs.get(job)?.[name];
    if (!found) throw new Error('The job is over');
    return found as Required<Handlers>[Name];
  }

  const calls: JobCalls = {
    read: (job, ...args) => handler(job, 'read')(...args),
    write: (job, ...args) => handler(job, 'write')(...args),
    bubble: (job, ...args) => handler(job, 'bubble')(...args),
    samples: (job, ...args) => handler(job, 'samples')(...args),
    progress: (job, ...args) => handler(job, 'progress')(...args),
  };

  const withEngine: Session['run'] = async (work) => {
    if (!session || session.isOver()) session = startSession(startHost, calls);
    return session.run(work);
  };

  return {
    warmUp() {
      // Whatever fails now fails again in the job that needs it, which can tell the user.
      withEngine((engine) => engine.warmUp()).catch(() => {});
    },

    async run({ file, signal, start, ...handlers }) {
      const reader = await files.openReader(file).catch(failAs('unreadable'));
      const job = ++jobCount;
      jobs.set(job, {
        ...handlers,
        read: (from, to) => reader.read(from, to).catch(failAs('unreadable')),
      });
      let startedOn: Remote<EngineCalls> | undefined;
      try {
        return await rejectOnAbort(signal, () =>
          withEngine(async (engine) => {
            startedOn = engine;
            return start(engine, { job, size: reader.size });
          }).catch(failAs('failed')),
        );
      } finally {
        // A job that was cancelled before the engine was ready ends at its first read.
        if (signal?.aborted && startedOn?.$closed === false) void startedOn.cancel.asEvent(job);
        jobs.delete(job);
        reader.close();
      }
    },
  };
}
