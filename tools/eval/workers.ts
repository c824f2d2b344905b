import { availableParallelism } from 'node:os';

import { Worker, type JestWorkerFarm } from 'jest-worker';

import type * as jobs from './worker';

export type Workers = JestWorkerFarm<typeof jobs>;

/** Lends one process a core, each with its own models. */
export async function withWorkers(work: (workers: Workers) => Promise<unknown>): Promise<void> {
  const workers = new Worker(require.resolve('./worker'), {
    numWorkers: availableParallelism(),
  }) as Workers;
  try {
    await work(workers);
  } finally {
    await workers.end();
  }
}
