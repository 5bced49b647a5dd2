import type { FieldTimestamps } from '../../../db/fieldTimestamps';

interface MergeableRecord {
  fields: Record<string, unknown>;
  updatedAt?: Record<string, string>;
}

function getFieldTimestamp({ updatedAt }: MergeableRecord, field: string): string {
  return updatedAt?.[field] ?? updatedAt?.default ?? '';
}

/**
 * Merges two copies of an editable record. The copy with the newer `deletedAt` timestamp wins whole; otherwise
 * each field takes the value with the newer timestamp. Returns `stored` itself when `incoming` has nothing newer.
 */
export function mergeRecord<Copy extends MergeableRecord>(stored: Copy, incoming: Copy): Copy {
  const isNewer = (field: string): boolean =>
    getFieldTimestamp(incoming, field) > getFieldTimestamp(stored, field);
  const selectNewerCopy = (field: string): Copy => (isNewer(field) ? incoming : stored);

  if (
    'deletedAt' in stored.fields &&
    getFieldTimestamp(stored, 'deletedAt') !== getFieldTimestamp(incoming, 'deletedAt')
  ) {
    return selectNewerCopy('deletedAt');
  }
  const fieldNames = Object.keys(stored.fields);
  if (!isNewer('default') && !fieldNames.some(isNewer)) return stored;

  const fields: Record<string, unknown> = {};
  const updatedAt: FieldTimestamps = { default: getFieldTimestamp(selectNewerCopy('default'), 'default') };
  for (const field of fieldNames) {
    const newerCopy = selectNewerCopy(field);
    const timestamp = getFieldTimestamp(newerCopy, field);
    fields[field] = newerCopy.fields[field];
    if (timestamp !== updatedAt.default) updatedAt[field] = timestamp;
  }
  return { ...stored, fields, updatedAt };
}
