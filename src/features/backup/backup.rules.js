import { z } from 'zod/v3';
import { zTimestamp } from '@/lib/storage/storedValue';
import { parseJson } from '@/utils/parseJson';

export const EXPORT_FORMAT = 'porchlight-progress';
export const MAX_EXPORT_BYTES = 2 * 1024 * 1024;

const EXPORT_VERSION = 1;

export function serializeExport(records, now) {
  const exportedAt = new Date(now).toISOString();
  return JSON.stringify({ format: EXPORT_FORMAT, version: EXPORT_VERSION, exportedAt, records });
}

/** Returns `{ exportedAt, records }`, or `{ error }`: 'wrongFile', 'newerVersion' or 'damaged'. */
export function parseExport(text, recordsSchema) {
  // trim() also removes a byte order mark.
  const file = parseJson(text.trim());
  const isTruncated = file === undefined && text.includes(`"${EXPORT_FORMAT}"`);
  if (isTruncated) return { error: 'damaged' };
  if (file?.format !== EXPORT_FORMAT) return { error: 'wrongFile' };
  if (file.version > EXPORT_VERSION) return { error: 'newerVersion' };

  const fileSchema = z.object({
    version: z.literal(EXPORT_VERSION),
    exportedAt: zTimestamp,
    records: recordsSchema,
  });
  return fileSchema.safeParse(file).data ?? { error: 'damaged' };
}

export function countRecords({ quickCheck, fixes, guideProgress, children }) {
  return {
    results: quickCheck.results.length,
    fixes: fixes.progress.length,
    guides: guideProgress.progress.length,
    profiles: children.profiles.length,
  };
}
