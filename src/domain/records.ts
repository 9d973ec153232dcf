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

/** When something was said. In UTC and of one length, so that instants sort as text. */
const saidAtField = z.iso.datetime({ precision: 3, error: 'Use a real date and time' });

/** Sessions on which the trader says that there was no trade, or none since that date's last match. */
const idleSpanSchema = z.object({ from: dateField, to: dateField, at: saidAtField.optional() });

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
  /** Only in version 2. The migration makes it an idle span. */
  confirmedTo: dateField.nullish(),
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
  idleSpans: z.array(idleSpanSchema).optional(),
  /** The challenges that its last amount was also logged for. */
  alsoLogIds: z.array(idField).optional(),
});

/** One save of Log day. A figure that is absent was not given. */
const amountSchema = z.object({
  /** One more trade, the day's total, a trade that a match holds in whole or in part, or no closed trade. */
  kind: z.enum(['trade', 'total', 'inMatch', 'partlyInMatch', 'none']),
  /** Null for the total of an entry from before version 3. */
  at: saidAtField.nullable(),
  /** The instant of the match that holds it, or that alone holds the trades before it. */
  matchAt: saidAtField.optional(),
  pnl: signedAmountField,
  peak: amountField.optional(),
  low: amountField.optional(),
  /** Of the trades left open; 0 is none. */
  openPnl: signedAmountField.optional(),
  /** The account never stood where the day's earlier amounts put it. */
  corrects: z.boolean().optional(),
});

export const entrySchema = z.object({
  id: idField,
  challengeId: idField,
  date: dateField,
  closedPnl: signedAmountField,
  equityPeak: amountField.nullable(),
  equityLow: amountField.nullish(),
  countsAsTradingDay: z.boolean().nullish(),
  /** The P&L of the trades left open. */
  openPnl: signedAmountField.nullish(),
  note: noteField,
  /** What was said. The figures above then only sum it up; without it they are the day's final total. */
  amounts: z.array(amountSchema).min(1).optional(),
});

/** What the firm's dashboard showed at one moment. */
export const checkpointSchema = z.object({
  id: idField,
  challengeId: idField,
  date: dateField,
  at: saidAtField.optional(),
  balance: amountField,
  /** How much of that balance was made that day, or null when that was not said. */
  dayPnl: signedAmountField.nullable(),
  /** The sheet filled that in, so it holds only while the log still leads to this balance. */
  isResultFromLog: z.boolean().optional(),
  floor: amountField.nullable().default(null),
  equity: amountField.optional(),
  /** `usual`: measured from the opening balance. */
  dailyFloor: amountField.or(z.literal('usual')).optional(),
  /** With no instant: the P&L of the trades that were open when that day began. */
  openPnl: signedAmountField.nullish(),
  bestDay: signedAmountField.regex(/^\d/, 'Must be 0 or more').nullable().default(null),
  daysTraded: planFields.minDays.nullable().default(null),
  /** The one unlogged session whose result is its difference from the log. */
  explains: dateField.optional(),
  /** The payouts that it is the first to follow. */
  payoutIds: z.array(idField).optional(),
  corrects: amountSchema.shape.corrects,
});

export const ledgerItemSchema = z.object({
  id: idField,
  challengeId: idField,
  type: z.enum(['fee', 'reset', 'payout', 'refund']),
  amount: amountField,
  date: dateField,
  note: noteField,
  /** A payout that comes out of the account's balance. It is pending until a checkpoint follows it. */
  leavesAccount: z.boolean().optional(),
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
export type IdleSpan = z.infer<typeof idleSpanSchema>;
export type Amount = z.infer<typeof amountSchema>;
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
