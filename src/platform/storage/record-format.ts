import * as z from 'zod/mini';

export interface RecordFormat<Value> {
  /** Raise it when an older app would misread the value. `schema` must go on reading the old ones. */
  version: number;
  schema: z.core.$ZodType<Value>;
}

export type StoredRecord<Value> =
  { state: 'sound'; value: Value } | { state: 'missing' | 'damaged' | 'newer' };

const envelopeSchema = z.looseObject({ version: z.int() });

export function encodeRecord<Value>(
  value: Value,
  { version, schema }: RecordFormat<Value>,
): string {
  return JSON.stringify({ version, value: z.parse(schema, value) });
}

export function decodeRecord<Value>(
  text: string | null,
  format: RecordFormat<Value>,
): StoredRecord<Value> {
  if (text === null) return { state: 'missing' };
  try {
    const { version, value } = envelopeSchema.parse(JSON.parse(text));
    if (version > format.version) return { state: 'newer' };
    return { state: 'sound', value: z.parse(format.schema, value) };
  } catch {
    return { state: 'damaged' };
  }
}
