// The versioned document that both the store and a backup hold.
import * as z from 'zod';

import { integrityProblem } from '@/domain/integrity';
import {
  challengeSchema,
  entrySchema,
  ledgerItemSchema,
  type Records,
  settingsSchema,
} from '@/domain/records';

const DOCUMENT_VERSION = 1;

/** Android writes a value over about 2 MB and can then never read it. */
const MAX_DOCUMENT_BYTES = 1_800_000;

/** More than can fit. It stops a huge list before each of its records is checked. */
const MAX_RECORDS = 25_000;

/** Its message is for the trader, and names the cause. */
export class UnreadableError extends Error {}

export const TOO_MUCH_DATA = 'It holds more data than this app can store (1.8 MB).';

function listOf<Item>(record: z.ZodType<Item>): z.ZodType<Item[]> {
  // Compiled, the same schema checks a long list about ten times faster.
  return z
    .array(z.unknown())
    .max(MAX_RECORDS, TOO_MUCH_DATA)
    .pipe(z.compile(z.array(record)));
}

const versionSchema = z.object({ schemaVersion: z.int().min(1) });

const recordsSchema = z.object({
  challenges: listOf(challengeSchema),
  entries: listOf(entrySchema),
  ledger: listOf(ledgerItemSchema),
  settings: settingsSchema,
});

const RECORD_NAMES: Record<string, string> = {
  challenges: 'Challenge',
  entries: 'Logged day',
  ledger: 'Ledger item',
};

function describeIssue({ path, input, message }: z.core.$ZodIssue): string {
  const [list, index, ...field] = path;
  const place = typeof index === 'number' ? [`${RECORD_NAMES[String(list)]} ${index + 1}`, ...field] : path;
  const value =
    typeof input === 'string' || typeof input === 'number' ? ` (${String(input).slice(0, 30)})` : '';
  return `${place.join(', ')}${value}: ${message.replace(/\.$/, '')}.`;
}

export function checked<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const result = schema.safeParse(json, { reportInput: true });
  if (!result.success) throw new UnreadableError(result.error.issues.slice(0, 1).map(describeIssue).join());
  return result.data;
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new UnreadableError('Its content is not valid JSON.');
  }
}

export function recordsFrom(json: unknown): Records {
  const version = versionSchema.safeParse(json).data?.schemaVersion;
  if (version === undefined)
    throw new UnreadableError("It has no schema version, so it is not this app's data.");
  if (version > DOCUMENT_VERSION) {
    throw new UnreadableError(
      `It comes from a newer version of the app (schema ${version}). Update the app.`,
    );
  }

  const records = checked(recordsSchema, json);
  const problem = integrityProblem(records);
  if (problem) throw new UnreadableError(problem);
  return records;
}

/** Only a backup has `exportedAt`. */
export function documentText(records: Records, exportedAt?: string): string {
  return JSON.stringify({ schemaVersion: DOCUMENT_VERSION, exportedAt, ...records });
}

/** 0 for a document that fits. */
export function bytesOverLimit(text: string): number {
  return Math.max(0, new TextEncoder().encode(text).length - MAX_DOCUMENT_BYTES);
}
