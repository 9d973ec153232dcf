import type { Question } from '@/components/Dialog';
import { amountField, noteField, signedAmountField } from '@/domain/fields';
import { Decimal } from '@/domain/money';
import type { DayEntry, Records } from '@/domain/records';
import { questionAbout } from '@/editing/cautions';
import { replacementQuestion } from '@/editing/deletions';
import type { Proposal } from '@/editing/useSave';
import { type Day, dayOn, isUnlikelyProfit, lowMisfit, peakMisfit, type Standing } from '@/engine';
import { dayName } from '@/format/dates';
import { createFieldReader, type FieldReader, type Problems } from '@/input/fieldReader';
import { checkpointsHolding } from '@/policy/matching';
import { inOrder, putCheckpoint, putEntry } from '@/state/changes';
import { standingAfter } from '@/state/selectors';

import { type DayDraft, dayDraftOf } from './dayDraft';
import type { DayTarget } from './dayTarget';
import type { ChallengeProps } from '../shared/forChallenge';

interface DayContext {
  view: ChallengeProps;
  target: DayTarget;
  records: Records;
  decimalSign: string;
  newId: string;
}

export interface DayReading {
  draft: DayDraft;
  problems: Problems<keyof DayDraft>;
  caution?: string;
  /** The date of a checkpoint that may already have this change. */
  matchedOn?: string;
  /** Null until the figures are sound, like the next two. */
  entry: DayEntry | null;
  after: Standing | null;
  proposal: Proposal | null;
}

type Reader = FieldReader<keyof DayDraft>;

function extremeOf(which: 'min' | 'max', ...amounts: (string | null | undefined)[]): string | null {
  const given = amounts.filter((amount) => typeof amount === 'string');
  return given.length > 0 ? Decimal[which](...given).toFixed() : null;
}

function entryOf(draft: DayDraft, read: Reader, { view, target, newId }: DayContext): DayEntry | null {
  const { shown, date } = target;
  const soFar = draft.isTrade ? shown : undefined;
  const result = read.signed(['sign', 'amount'], draft.sign, draft.amount, 'Choose Profit or Loss');
  const closedPnl =
    result && read.value('amount', signedAmountField, Decimal.add(result, soFar?.closedPnl ?? 0).toFixed());
  const openPnl = read.signed(
    ['openSign', 'open'],
    draft.openSign,
    draft.open,
    'Say whether any are still open',
  );
  const peak = read.optionalAmount('peak', amountField, draft.peak);
  const low = read.optionalAmount('low', amountField, draft.low);
  const note = read.value('note', noteField, draft.note.trim());
  // Dropping the earlier peak would lower the floor, and keeping it unasked could hide a higher one.
  if (
    soFar?.equityPeak &&
    peak === null &&
    view.challenge.rules.drawdownType === 'intradayTrailing' &&
    !view.standing.floorLocked
  ) {
    read.refuse('peak', "Enter the day's peak again");
  }
  if (!date || !closedPnl || note === undefined || read.hasProblems()) return null;

  return {
    id: shown?.id ?? newId,
    challengeId: view.challenge.id,
    date,
    closedPnl,
    equityPeak: extremeOf('max', peak, soFar?.equityPeak),
    equityLow: extremeOf('min', low, soFar?.equityLow),
    countsAsTradingDay: draft.countsAsTradingDay,
    openPnl: openPnl === '0' ? null : openPnl,
    note,
  };
}

/** Only what was typed is held to account, so a stored figure that no longer fits blocks no other edit. */
function checkExtremes(
  day: Day,
  typed: Partial<DayDraft>,
  read: Reader,
  { challenge, money }: ChallengeProps,
): void {
  const close = `the day's close of ${money.amount(day.balance)}`;
  const peak = peakMisfit(challenge.rules, day, read.optionalAmount('peak', amountField, typed.peak ?? ''));
  const low = lowMisfit(challenge.rules, day, read.optionalAmount('low', amountField, typed.low ?? ''));
  if (peak === 'wrongSide')
    read.refuse('peak', `The peak is an account value, not a profit, so it cannot be below ${close}`);
  if (peak === 'tooFar') read.refuse('peak', `That is too far above ${close}`);
  if (low === 'wrongSide')
    read.refuse('low', `The lowest value cannot be above the day's close of ${money.amount(day.equity)}`);
  if (low === 'tooFar')
    read.refuse('low', `Enter the account's value, not the loss. That is too far below ${close}`);
}

function replaceQuestion(
  entry: DayEntry,
  { view, target: { replaced, left, isMove } }: DayContext,
): Question | null {
  if (!replaced) return null;
  const fate = left && (isMove ? 'is left with no entry' : `keeps its ${view.money.signed(left.closedPnl)}`);
  return replacementQuestion(replaced, entry, view, left && ` ${dayName(left.date, view.clock)} ${fate}.`);
}

export function readDay(typed: Partial<DayDraft>, context: DayContext): DayReading {
  const { view, target, records, decimalSign } = context;
  const { challenge, standing, money, clock } = view;
  const draft = dayDraftOf(typed, target, standing, decimalSign);
  const read = createFieldReader<keyof DayDraft>(decimalSign);
  const unsound = { draft, problems: read.problems, entry: null, after: null, proposal: null };

  if (target.mayAddTrade && typed.amount !== undefined && draft.isTrade === undefined) {
    read.refuse('isTrade', 'Choose what this amount is');
  }
  const entry = entryOf(draft, read, context);
  if (!entry || target.isMove === undefined) return unsound;

  const holding = draft.isTrade ? [] : checkpointsHolding(standing, entry);
  const matchedOn = holding.at(-1)?.date;
  if (matchedOn && draft.wasMatched === undefined) read.refuse('wasMatched', 'Choose Yes or No');
  const change = inOrder(putEntry(entry), ...(draft.wasMatched ? holding.map(putCheckpoint) : []));
  const after = standingAfter(change, records, challenge.id, clock);
  const day = after && dayOn(after, entry.date);
  if (day) checkExtremes(day, typed, read, view);
  if (read.hasProblems()) return { ...unsound, matchedOn };

  const caution =
    typed.amount && isUnlikelyProfit(challenge.rules, entry.closedPnl)
      ? `${money.signed(entry.closedPnl)} is a very large day. Enter the day's result, not the balance.`
      : undefined;
  const isUnasked = target.isFromElsewhere && draft.isTrade === undefined;
  const questions = [questionAbout({ caution }), isUnasked ? replaceQuestion(entry, context) : null];
  return {
    draft,
    problems: read.problems,
    caution,
    matchedOn,
    entry,
    after,
    proposal: { change, questions },
  };
}
