import { amountField } from '@/domain/fields';
import { Decimal, nonZero } from '@/domain/money';
import { type Checkpoint, checkpointSchema, type DayEntry, type Records } from '@/domain/records';
import { replacementQuestion } from '@/editing/deletions';
import type { Proposal } from '@/editing/useSave';
import { floorMisfit, includedPnl, isBalanceTooLow, openingOn, type Standing } from '@/engine';
import { createFieldReader, type FieldReader, type Problems } from '@/input/fieldReader';
import { soleUnknownSession } from '@/policy/matching';
import { inOrder, putCheckpoint, putEntry } from '@/state/changes';
import { standingAfter } from '@/state/selectors';
import type { Change } from '@/state/store';

import { type MatchDraft, matchDraftOf, type MatchTarget } from './matchDraft';
import { payoutQuestion, roomQuestion } from './matchQuestions';
import type { ChallengeProps } from '../shared/forChallenge';

export interface MatchContext {
  view: ChallengeProps;
  target: MatchTarget;
  records: Records;
  decimalSign: string;
  /** For the checkpoint and its entry, and for an earlier session's entry. */
  newIds: [string, string];
  /** What has just left the account. */
  payout: string | undefined;
}

/** How far the dashboard is from the log, where one session alone can explain it. */
export interface Difference {
  amount: Decimal;
  session: string;
  /** What that session's result would be. */
  result: Decimal;
  isResult: boolean | undefined;
}

export interface MatchReading {
  draft: MatchDraft;
  problems: Problems<keyof MatchDraft>;
  /** The floor that a typed distance implies. */
  impliedFloor: Decimal | undefined;
  difference: Difference | undefined;
  asksOpen: boolean;
  /** Null until the figures are sound, like the next two. */
  checkpoint: Checkpoint | null;
  after: Standing | null;
  proposal: Proposal | null;
}

type Reader = FieldReader<keyof MatchDraft>;
type Levels = { balance?: string; floor?: string | null; impliedFloor?: Decimal };

function readLevels(
  draft: MatchDraft,
  read: Reader,
  { view: { challenge, money }, target }: MatchContext,
): Levels {
  const { rules } = challenge;
  const balance = read.amount('balance', amountField, draft.balance);
  const floor = target.asksFloor ? read.amount('floor', amountField, draft.floor) : null;
  if (balance && isBalanceTooLow(rules, balance)) {
    return {
      balance: read.refuse(
        'balance',
        `Enter the whole balance, which began at ${money.plain(rules.accountSize)}`,
      ),
    };
  }

  const misfit = balance && floor && floorMisfit(rules, balance, floor);
  if (!misfit) return { balance, floor };
  const level = money.level(misfit.level);
  const problems = {
    distance: `That is the distance to the floor. It puts the floor at ${level}`,
    tooLow: `This plan's floor is never below ${level}`,
    pastLock: `This plan's floor stops at ${level}`,
    pastBalance: `That is too far above the balance of ${level}`,
  };
  read.refuse('floor', problems[misfit.kind]);
  return { balance, impliedFloor: misfit.kind === 'distance' ? misfit.level : undefined };
}

function differenceOf(
  balance: string,
  dayPnl: string,
  draft: MatchDraft,
  context: MatchContext,
): Difference | undefined {
  const { view, target, payout } = context;
  const session = target.edited ? null : soleUnknownSession(view);
  const amount = nonZero(
    Decimal.add(balance, payout ?? 0)
      .minus(dayPnl)
      .minus(openingOn(view.standing, target.date).opening),
  );
  if (!session || !amount) return undefined;

  const isTradedToday = session === target.date && dayPnl !== '0';
  // More leaves an account than the trader is paid, so there a shortfall is expected.
  if (payout && !isTradedToday) return undefined;
  // On a day with trades a shortfall is a loss unless the trader says otherwise; a surplus is never assumed.
  const presumed = !isTradedToday ? false : amount.isNegative() && !payout ? true : undefined;
  return {
    amount,
    session,
    result: isTradedToday ? amount.plus(dayPnl) : amount,
    isResult: draft.isResult ?? presumed,
  };
}

function blankEntry(id: string, challengeId: string, date: string): DayEntry {
  const unknown = { equityPeak: null, equityLow: null, countsAsTradingDay: null, openPnl: null };
  return { id, challengeId, date, closedPnl: '0', ...unknown, note: '' };
}

/** The day's entry, with its result as matched. Trades logged after a checkpoint outlast its correction. */
function entryFor(
  dayPnl: string,
  openPnl: string | undefined,
  { view, target, newIds }: MatchContext,
): DayEntry | null {
  const { date, entry, edited } = target;
  if (dayPnl === '0' && (edited || !entry)) return null;
  const since = edited && entry ? Decimal.sub(entry.closedPnl, includedPnl(edited, entry)) : 0;
  return {
    ...(entry ?? blankEntry(newIds[0], view.challenge.id, date)),
    closedPnl: Decimal.add(dayPnl, since).toFixed(),
    ...(openPnl && { openPnl: openPnl === '0' ? null : openPnl }),
  };
}

export function readMatch(typed: Partial<MatchDraft>, context: MatchContext): MatchReading {
  const { view, target, records, decimalSign, newIds } = context;
  const { challenge, clock } = view;
  const { date, entry, edited } = target;
  const draft = matchDraftOf(typed, target, view, decimalSign);
  const read = createFieldReader<keyof MatchDraft>(decimalSign);
  const preview = (change: Change): Standing | null => standingAfter(change, records, challenge.id, clock);

  const { balance, floor = null, impliedFloor } = readLevels(draft, read, context);
  const stated = read.signed(['daySign', 'day'], draft.daySign, draft.day, 'Choose how the day stands');
  const difference =
    balance && (stated || !draft.daySign) ? differenceOf(balance, stated ?? '0', draft, context) : undefined;
  if (difference && difference.isResult === undefined) read.refuse('isResult', 'Choose where it came from');

  const asksOpen =
    !edited &&
    (entry ? Boolean(nonZero(entry.openPnl)) : target.asksCarried && (draft.daySign ?? 'none') !== 'none');
  const carried = read.signed(
    ['carriedSign', 'carried'],
    draft.carriedSign,
    draft.carried,
    'Say whether any were open',
  );
  const open = asksOpen
    ? read.signed(['openSign', 'open'], draft.openSign, draft.open, 'Say whether any are still open')
    : undefined;
  const { shape } = checkpointSchema;
  const bestDay = read.optionalAmount('bestDay', shape.bestDay.unwrap().unwrap(), draft.bestDay);
  const daysTraded = read.count('daysTraded', shape.daysTraded, draft.daysTraded);

  const reading = { draft, problems: read.problems, impliedFloor, difference, asksOpen };
  if (!balance || !stated || !carried || read.hasProblems())
    return { ...reading, checkpoint: null, after: null, proposal: null };

  const explained = difference?.isResult
    ? { date: difference.session, closedPnl: difference.result.toFixed() }
    : null;
  const dayPnl = explained?.date === date ? explained.closedPnl : stated;
  const logged = entryFor(dayPnl, open, context);
  const logDays = inOrder(
    explained &&
      explained.date !== date &&
      putEntry({ ...blankEntry(newIds[1], challenge.id, date), ...explained }),
    logged && putEntry(logged),
  );

  // A second match of one day replaces the first, and must not lose what only the first was told.
  const kept = edited ? undefined : target.earlier;
  const keptDays = typeof kept?.daysTraded === 'number' && dayPnl !== '0' ? preview(logDays) : kept;
  const checkpoint: Checkpoint = {
    id: target.earlier?.id ?? newIds[0],
    challengeId: challenge.id,
    date,
    balance,
    dayPnl,
    floor,
    openPnl: carried === '0' ? null : carried,
    bestDay: bestDay ?? kept?.bestDay ?? null,
    daysTraded: daysTraded ?? keptDays?.daysTraded ?? null,
  };
  const change = inOrder(logDays, putCheckpoint(checkpoint));
  const after = preview(change);
  const isRetyped = entry && logged && !explained && !new Decimal(entry.closedPnl).eq(logged.closedPnl);
  const questions = [
    isRetyped ? replacementQuestion(entry, logged, view) : null,
    (after && roomQuestion(checkpoint, after, view)) ?? payoutQuestion(checkpoint, context.payout, view),
  ];
  return { ...reading, checkpoint, after, proposal: { change, questions } };
}
