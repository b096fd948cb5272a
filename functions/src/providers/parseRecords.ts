import { z } from 'zod';

function isEmptyRecord(record: unknown): boolean {
  return record === null || (typeof record === 'object' && Object.keys(record).length === 0);
}

/**
 * Parses each record on its own, so that a malformed one is logged and dropped instead of failing
 * the response. Throws when all are malformed: that is a changed format, not an empty list.
 */
export function parseRecords<Output>(
  schema: z.ZodType<Output>,
  records: readonly unknown[],
  recordName: string,
): Output[] {
  const candidates = records.filter((record) => !isEmptyRecord(record));
  const outputs = candidates.flatMap((record, index) => {
    const result = schema.safeParse(record);
    if (result.success) return [result.data];
    console.warn(`Dropped ${recordName} at index ${index}: ${z.prettifyError(result.error)}`);
    return [];
  });
  if (candidates.length > 0 && outputs.length === 0) {
    throw new Error(`All ${candidates.length} ${recordName} records are malformed`);
  }
  return outputs;
}

/** An optional field whose absence, null or wrong type costs only that field. */
export function lenient<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}
