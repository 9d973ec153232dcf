import type * as z from 'zod';

import { integrityProblem } from '@/domain/integrity';
import {
  challengeSchema,
  checkpointSchema,
  entrySchema,
  ledgerItemSchema,
  type Records,
  settingsSchema,
} from '@/domain/records';

import { bytesIn, documentText, FULL_BYTES, leanText, MAX_BYTES } from './document';

/** A restore keeps this phone's settings, which must not shut out the backup of a store that is full to the byte. */
const SETTINGS_BYTES = 50;

function changedIn<Item>(before: Item[], after: Item[]): Item[] {
  if (before === after) return [];
  const unchanged = new Set(before);
  return after.filter((item) => !unchanged.has(item));
}

/** Whether records could be read back after a change. Only what the change could have broken is checked. */
export function readsBack(before: Records, after: Records): boolean {
  const challenges = changedIn(before.challenges, after.challenges);
  const entries = changedIn(before.entries, after.entries);
  const checkpoints = changedIn(before.checkpoints, after.checkpoints);
  const ledger = changedIn(before.ledger, after.ledger);
  const checks: [z.ZodType, unknown[]][] = [
    [challengeSchema, challenges],
    [entrySchema, entries],
    [checkpointSchema, checkpoints],
    [ledgerItemSchema, ledger],
    [settingsSchema, [after.settings]],
  ];
  if (!checks.every(([schema, list]) => list.every((record) => schema.safeParse(record).success)))
    return false;

  // Entries are the one long list. While every challenge stays, one can clash only by its id or its date.
  const keys = new Set(entries.flatMap(({ id, date }) => [id, date]));
  const mayClash =
    after.challenges === before.challenges
      ? after.entries.filter(({ id, date }) => keys.has(date) || keys.has(id))
      : after.entries;
  return integrityProblem({ ...after, entries: mayClash }) === null;
}

function countOf({ challenges, entries, checkpoints, ledger }: Records): number {
  return challenges.length + entries.length + checkpoints.length + ledger.length;
}

/** Null if it does not fit. A full store takes no more records, but can still mark, correct and delete its own. */
export function textToStore(before: Records, after: Records, isRestore = false): string | null {
  const text = documentText(after);
  if (bytesIn(text) <= FULL_BYTES) return text;
  if (!isRestore && countOf(after) > countOf(before)) return null;
  const lean = leanText(after);
  return bytesIn(lean) <= MAX_BYTES + (isRestore ? SETTINGS_BYTES : 0) ? lean : null;
}
