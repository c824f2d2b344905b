import { POSTURES } from '@/pipeline/types';

/** Means with their counts, by row and column. */
export class Tally {
  private readonly rows = new Map<string, Map<string, number[]>>();

  add(row: string, column: string, value: boolean | number): void {
    const cells = this.rows.get(row) ?? new Map<string, number[]>();
    const values = cells.get(column) ?? [];
    values.push(Number(value));
    this.rows.set(row, cells.set(column, values));
  }

  /** Each cell as a percentage, then its count in brackets. */
  table(): Record<string, Record<string, string>> {
    const describe = (values: number[]): string =>
      `${(100 * meanOf(values)).toFixed(1)}% (${values.length})`;
    return Object.fromEntries(
      [...this.rows]
        .sort(([a], [b]) => a.localeCompare(b))
        .map(([row, cells]) => [
          row,
          {
            ...Object.fromEntries([...cells].map(([column, values]) => [column, describe(values)])),
            all: describe([...cells.values()].flat()),
          },
        ]),
    );
  }
}

export function meanOf(values: (boolean | number)[]): number {
  return values.reduce<number>((sum, value) => sum + Number(value), 0) / values.length;
}

/** Counts of each label (a row) against what was read (a column). */
export function confusionOf(
  pairs: [label: string, read: string | null][],
): Record<string, Record<string, number>> {
  const emptyRow = (): Record<string, number> =>
    Object.fromEntries([...POSTURES, 'none'].map((name) => [name, 0]));
  const matrix = Object.fromEntries(POSTURES.map((name) => [name, emptyRow()]));
  for (const [label, read] of pairs) matrix[label][read ?? 'none']++;
  return matrix;
}
