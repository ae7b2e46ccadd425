import { z } from 'zod/v3';
import { parseJson } from '@/utils/parseJson';

export const STORAGE_KEY_PREFIX = 'porchlight:';

const STORAGE_VERSION = 1;
const zStoredValue = z.object({
  version: z.literal(STORAGE_VERSION),
  state: z.record(z.unknown()),
});

export const zTimestamp = z.string().datetime({ offset: true });

/** Returns the AsyncStorage `[key, value]` pair for the state of the store called `name`. */
export function createStorageEntry(name, state) {
  return [STORAGE_KEY_PREFIX + name, JSON.stringify({ version: STORAGE_VERSION, state })];
}

function recoverField(fieldSchema, value, defaultValue) {
  const isRecordList = fieldSchema instanceof z.ZodArray && Array.isArray(value);
  const candidate = isRecordList
    ? value.filter((record) => fieldSchema.element.safeParse(record).success)
    : value;
  return fieldSchema.catch(defaultValue).parse(candidate);
}

/**
 * Validates stored `text` and returns `{ state, isDamaged }`. A missing field takes its default.
 * In a damaged value, every valid field and every valid record of a list is still returned.
 */
export function parseStoredValue(text, { schema, defaults }) {
  if (text === null) return { state: defaults, isDamaged: false };

  const storedValue = zStoredValue.safeParse(parseJson(text));
  if (!storedValue.success) return { state: defaults, isDamaged: true };

  const storedState = { ...defaults, ...storedValue.data.state };
  const result = schema.safeParse(storedState);
  if (result.success) return { state: result.data, isDamaged: false };

  const recoveredFields = Object.entries(schema.shape).map(([field, fieldSchema]) => [
    field,
    recoverField(fieldSchema, storedState[field], defaults[field]),
  ]);
  return { state: Object.fromEntries(recoveredFields), isDamaged: true };
}
