import * as z from 'zod';

import {
  amountField,
  currencyField,
  dateField,
  firmNameField,
  idField,
  instantField,
  nicknameField,
  noteField,
  signedAmountField,
  warningPctField,
} from './fields';
import { planFields, planSchema } from './plan';

export const challengeSchema = z.object({
  id: idField,
  presetId: idField.nullable(),
  planId: idField.nullable().default(null),
  firmName: firmNameField,
  nickname: nicknameField.default(''),
  /** The challenge's own copy, which no preset update changes. */
  rules: planSchema,
  startDate: dateField,
  status: z.enum(['active', 'passed', 'failed', 'archived']),
  /** How an archived challenge had ended. */
  outcome: z.enum(['passed', 'failed']).nullable().default(null),
  createdAt: instantField,
  /** Every session up to this date that has no entry had no trade. */
  confirmedTo: dateField.nullable().default(null),
  /** Only a label: nothing is converted. */
  currency: currencyField.default('USD'),
  /** The ledger item that is its cost. */
  costItemId: idField.nullable().default(null),
  /** The phase or the attempt before it. */
  followsId: idField.nullable().default(null),
  // The rest have no default, which would swell a full store of an earlier version.
  /** Tells it from challenges of the same name. Once given, it stays. */
  number: z.int().min(1).optional(),
  /** It was already being traded when it was added, so its starting balance says nothing. */
  isJoinedMidway: z.boolean().optional(),
  /** Null until the trader is asked. */
  holdsOvernight: z.boolean().nullish(),
  /** The challenges that its last amount was also logged for. */
  alsoLogIds: z.array(idField).optional(),
});

export const entrySchema = z.object({
  id: idField,
  challengeId: idField,
  date: dateField,
  closedPnl: signedAmountField,
  equityPeak: amountField.nullable(),
  equityLow: amountField.nullable().default(null),
  countsAsTradingDay: z.boolean().nullable().default(null),
  /** The P&L of the trades left open. It has no default, which would swell a full store of version 1. */
  openPnl: signedAmountField.nullish(),
  note: noteField,
});

/** What the firm's dashboard showed at one moment. */
export const checkpointSchema = z.object({
  id: idField,
  challengeId: idField,
  date: dateField,
  balance: amountField,
  /** How much of that balance was made that day. */
  dayPnl: signedAmountField,
  floor: amountField.nullable().default(null),
  /** The P&L of the trades that were open when that day began. */
  openPnl: signedAmountField.nullable().default(null),
  bestDay: signedAmountField.regex(/^\d/, 'Must be 0 or more').nullable().default(null),
  daysTraded: planFields.minDays.nullable().default(null),
});

export const ledgerItemSchema = z.object({
  id: idField,
  challengeId: idField,
  type: z.enum(['fee', 'reset', 'payout', 'refund']),
  amount: amountField,
  date: dateField,
  note: noteField,
});

export const settingsSchema = z.object({
  warningPct: warningPctField,
  unlocked: z.boolean(),
  lastReviewPromptAt: instantField.nullable(),
  loggedDayCount: z.int().min(0),
  disclaimerAcceptedAt: instantField.nullable().default(null),
});

export type Challenge = z.infer<typeof challengeSchema>;
export type Outcome = NonNullable<Challenge['outcome']>;
export type DayEntry = z.infer<typeof entrySchema>;
export type Checkpoint = z.infer<typeof checkpointSchema>;
export type Currency = Challenge['currency'];
export type LedgerItem = z.infer<typeof ledgerItemSchema>;
export type Settings = z.infer<typeof settingsSchema>;

/** Everything that is stored. Every figure is derived from it. */
export interface Records {
  challenges: Challenge[];
  entries: DayEntry[];
  checkpoints: Checkpoint[];
  ledger: LedgerItem[];
  settings: Settings;
}

export const NO_RECORDS: Records = {
  challenges: [],
  entries: [],
  checkpoints: [],
  ledger: [],
  settings: {
    warningPct: 25,
    unlocked: false,
    lastReviewPromptAt: null,
    loggedDayCount: 0,
    disclaimerAcceptedAt: null,
  },
};

export function outcomeOf({ status, outcome }: Challenge): Outcome | null {
  if (status === 'archived') return outcome;
  return status === 'active' ? null : status;
}
