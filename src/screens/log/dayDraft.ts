import { earlierOf } from '@/domain/dates';
import { amountField, noteField, signedAmountField } from '@/domain/fields';
import { Decimal } from '@/domain/money';
import type { Challenge, DayEntry } from '@/domain/records';
import { type DayFigures, evaluateChallenge, type Standing } from '@/engine';
import { amountText, type Sign } from '@/format/amount';
import { createFieldReader, type Problems } from '@/format/fieldReader';
import { money } from '@/format/money';

export interface DayDraft {
  sign: Sign | undefined;
  amount: string;
  peak: string;
  low: string;
  countsAsTradingDay: boolean | null;
  note: string;
}

export type DayProblems = Problems<keyof DayDraft | 'date'>;

function dayDraftOf(entry: DayEntry | undefined, decimalSign: string): DayDraft {
  const pnl = entry && new Decimal(entry.closedPnl);
  return {
    sign: !pnl || pnl.isZero() ? undefined : pnl.isPositive() ? 'profit' : 'loss',
    amount: amountText(pnl?.abs().toFixed() ?? null, decimalSign),
    peak: amountText(entry?.equityPeak ?? null, decimalSign),
    low: amountText(entry?.equityLow ?? null, decimalSign),
    countsAsTradingDay: entry?.countsAsTradingDay ?? null,
    note: entry?.note ?? '',
  };
}

export interface DayContext {
  challenge: Challenge;
  entries: DayEntry[];
  /** The entry being replaced or moved. */
  stored: DayEntry | undefined;
  date: string | undefined;
  today: string;
  warningPct: number;
  decimalSign: string;
}

export interface DayReading {
  /** What was typed, over the stored entry. */
  draft: DayDraft;
  problems: DayProblems;
  /** Null while there is any problem. */
  day: (DayFigures & { note: string }) | null;
  /** As it would be after saving. Null until the figures are sound. */
  outlook: { standing: Standing; close: Decimal } | null;
}

export function readDay(typed: Partial<DayDraft>, context: DayContext): DayReading {
  const { challenge, entries, stored, date, today, warningPct, decimalSign } = context;
  const draft = { ...dayDraftOf(stored, decimalSign), ...typed };
  const { rules } = challenge;
  const read = createFieldReader<keyof DayProblems>(decimalSign);
  const { problems } = read;

  const amount = read.amount('amount', signedAmountField, draft.amount);
  const size = amount === undefined ? undefined : new Decimal(amount).abs();
  if (!draft.sign && !size?.isZero()) read.refuse('sign', 'Choose Profit or Loss');
  const equityPeak = read.optionalAmount('peak', amountField, draft.peak);
  const equityLow = read.optionalAmount('low', amountField, draft.low);
  const note = read.value('note', noteField, draft.note.trim());
  if (!date || !size || problems.sign || equityPeak === undefined || equityLow === undefined) {
    return { draft, problems, day: null, outlook: null };
  }

  const closedPnl = (draft.sign === 'loss' ? size.neg() : size).toFixed();
  const figures = { date, closedPnl, equityPeak, equityLow, countsAsTradingDay: draft.countsAsTradingDay };
  const startDate = earlierOf(challenge.startDate, date);
  const standing = evaluateChallenge({
    rules,
    startDate,
    entries: [...entries.filter((entry) => entry !== stored), figures],
    today,
    warningPct,
  });
  const close = standing.days.find((day) => day.date === date)?.balance ?? standing.balance;

  if (rules.drawdownType === 'intradayTrailing' && equityPeak !== null && close.gt(equityPeak)) {
    read.refuse(
      'peak',
      `The peak is the account's highest value, not a profit, so it cannot be below the day's close of ${money(close)}`,
    );
  }
  if (equityLow !== null && close.lt(equityLow)) {
    read.refuse('low', `The account's lowest value cannot be above the day's close of ${money(close)}`);
  }
  if (problems.peak || problems.low) return { draft, problems, day: null, outlook: null };
  return {
    draft,
    problems,
    day: note === undefined ? null : { ...figures, note },
    outlook: { standing, close },
  };
}
