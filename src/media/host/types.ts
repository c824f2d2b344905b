import type { ModelCalls, Port } from '../protocol';

/** A running copy of the engine: a worker in the browser, a page in a web view on phones. */
export interface Host {
  port: Port;
  /** What this kind of host serves besides the jobs' own calls. */
  calls?: ModelCalls;
  stop: () => void;
}

/** `onDeath` is called later, if the host fails to load or its process is killed. */
export type StartHost = (onDeath: (cause?: unknown) => void) => Host;
