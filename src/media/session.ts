import type { StartHost } from './host/types';
import { connect, type AppCalls, type EngineCalls, type JobCalls, type Remote } from './protocol';
import { VideoError } from './video-error';

/** A working engine speaks many times a second. This leaves room for a slow phone's cold start. */
export const STALL_SECONDS = 30;
/** An idle engine is stopped to give its memory back. */
export const IDLE_SECONDS = 120;

/** The life of one host, from its start until it dies, stalls or is no longer needed. */
export interface Session {
  isOver: () => boolean;
  /** Waits for the engine to be ready. Rejects if the session ends first. */
  run: <T>(work: (engine: Remote<EngineCalls>) => Promise<T>) => Promise<T>;
}

export function startSession(startHost: StartHost, jobCalls: JobCalls): Session {
  let running = 0;
  let quietSeconds = 0;
  let onReady: () => void;
  let onEnd: (error: VideoError) => void;
  const started = new Promise<void>((resolve, reject) => {
    onReady = resolve;
    onEnd = reject;
  });

  const host = startHost((cause) => end(new VideoError('interrupted', { cause })));
  const calls: AppCalls = {
    ...jobCalls,
    ...host.calls,
    keepAlive() {},
    ready(missing) {
      if (missing.length === 0) onReady();
      else end(new VideoError('missing-capability', { detail: missing.join(', ') }));
    },
  };
  const engine = connect<EngineCalls>(
    {
      post: host.port.post,
      listen: (listener) =>
        host.port.listen((message) => {
          quietSeconds = 0;
          listener(message);
        }),
    },
    calls,
  );

  // Counting ticks, not reading the clock, keeps time spent suspended from looking like a stall.
  const watchdog = setInterval(() => {
    quietSeconds += 1;
    if (quietSeconds >= (running > 0 ? STALL_SECONDS : IDLE_SECONDS)) {
      end(new VideoError('interrupted', { cause: 'The engine stopped answering' }));
    }
  }, 1000);

  function end(error: VideoError): void {
    if (engine.$closed) return;
    clearInterval(watchdog);
    engine.$close(error);
    onEnd(error);
    host.stop();
  }

  return {
    isOver: () => engine.$closed,
    async run(work) {
      if (running++ === 0) quietSeconds = 0;
      try {
        await started;
        return await work(engine);
      } finally {
        running -= 1;
      }
    },
  };
}
