// The versioned document that both the store and a backup hold.
import * as z from 'zod';

import { integrityProblem } from '@/domain/integrity';
import { planFields } from '@/domain/plan';
import {
  challengeSchema,
  checkpointSchema,
  entrySchema,
  ledgerItemSchema,
  type Records,
  settingsSchema,
} from '@/domain/records';

import { causeOf, plainProblem } from './causes';
import { migrate } from './migration';

const DOCUMENT_VERSION = 3;

/** Android writes a value over about 2 MB and can then never read it. */
export const MAX_BYTES = 2_000_000;
/** Past this no record is added, which leaves room to change those that are there, and to migrate them. */
export const FULL_BYTES = 1_800_000;

/** More than can fit. It stops a huge list before each of its records is checked. */
const MAX_RECORDS = 25_000;

/** Its message is for the trader, and names the cause. */
export class UnreadableError extends Error {}

export const TOO_MUCH_DATA = 'It holds more data than this app can store (2 MB).';
export const NEWER_VERSION = 'It comes from a newer version of the app. Update the app.';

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
  checkpoints: listOf(checkpointSchema).default([]),
  ledger: listOf(ledgerItemSchema),
  settings: settingsSchema,
});

export function checked<Value>(schema: z.ZodType<Value>, json: unknown): Value {
  const result = schema.safeParse(json, { reportInput: true, error: plainProblem });
  if (!result.success) throw new UnreadableError(result.error.issues.slice(0, 1).map(causeOf).join());
  return result.data;
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new UnreadableError("It is damaged, or is not this app's data.");
  }
}

export function recordsFrom(json: unknown): Records {
  const version = versionSchema.safeParse(json).data?.schemaVersion;
  if (version === undefined) throw new UnreadableError("It is not this app's data.");
  if (version > DOCUMENT_VERSION) throw new UnreadableError(NEWER_VERSION);

  const records = checked(recordsSchema, json);
  const problem = integrityProblem(records);
  if (problem) throw new UnreadableError(problem);
  return migrate(records, version);
}

/** Only a backup has `exportedAt`. */
export function documentText(records: Records, exportedAt?: string): string {
  return JSON.stringify({ schemaVersion: DOCUMENT_VERSION, exportedAt, ...records });
}

/** The document without its challenges' defaults, which makes room for what migrating a full store adds to them. */
export function leanText(records: Records): string {
  const fields = Object.entries({ ...challengeSchema.shape, ...planFields });
  const defaults = new Map(fields.map(([key, field]) => [key, field.safeParse(undefined).data]));
  const dropDefault = (key: string, value: unknown): unknown =>
    value === defaults.get(key) ? undefined : value;
  return documentText({
    ...records,
    challenges: JSON.parse(JSON.stringify(records.challenges, dropDefault)),
  });
}

export function bytesIn(text: string): number {
  return new TextEncoder().encode(text).length;
}
