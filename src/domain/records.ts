import * as z from 'zod';

import {
  amountField,
  dateField,
  firmNameField,
  idField,
  instantField,
  nicknameField,
  noteField,
  signedAmountField,
  warningPctField,
} from './fields';
import { planSchema } from './plan';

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
});

export const entrySchema = z.object({
  id: idField,
  challengeId: idField,
  date: dateField,
  closedPnl: signedAmountField,
  equityPeak: amountField.nullable(),
  equityLow: amountField.nullable().default(null),
  countsAsTradingDay: z.boolean().nullable().default(null),
  note: noteField,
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
export type LedgerItem = z.infer<typeof ledgerItemSchema>;
export type Settings = z.infer<typeof settingsSchema>;

/** Everything that is stored. Every figure is derived from it. */
export interface Records {
  challenges: Challenge[];
  entries: DayEntry[];
  ledger: LedgerItem[];
  settings: Settings;
}

export const NO_RECORDS: Records = {
  challenges: [],
  entries: [],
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
