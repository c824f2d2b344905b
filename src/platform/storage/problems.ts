import { create } from 'zustand';

export type StorageProblem = 'read-failed' | 'write-failed' | 'newer-version';

/** The problem that the user has yet to be told of. */
export const useStorageProblem = create<StorageProblem | null>(() => null);

export function reportProblem(problem: StorageProblem | null): void {
  useStorageProblem.setState(problem, true);
}
