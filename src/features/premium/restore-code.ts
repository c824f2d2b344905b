import { subscriptionIdSchema } from './subscription';

/** A subscription id as people see it, in groups of four. */
export function formatRestoreCode(id: string): string {
  return id.replace(/(.{4})(?=.)/g, '$1-');
}

/** The id in a typed or pasted code, forgiving case, spacing, full-width and look-alike letters. */
export function parseRestoreCode(typed: string): string | null {
  const id = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return subscriptionIdSchema.safeParse(id).data ?? null;
}
