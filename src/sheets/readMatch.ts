import type { Question } from '@/components/Dialog';
import { amountField } from '@/domain/fields';
import type { Decimal } from '@/domain/money';
import { type Checkpoint, checkpointSchema, type LedgerItem } from '@/domain/records';
import { questionAbout } from '@/editing/cautions';
import type { Proposal } from '@/editing/useSave';
import {
  expectedBalance,
  floorMisfit,
  impliedResult,
  isBalanceTooLow,
  isNoAccountValue,
  type Standing,
  surplusOf,
  unlikelyGain,
} from '@/engine';
import { floorMisfitWords } from '@/format/misfitWords';
import { createFieldReader, type FieldReader, type Problems } from '@/input/fieldReader';
import { readSigned, signedText } from '@/input/signed';
import { type Dispute, noteHolding, previewOf } from '@/policy/asking';
import type { MatchBasis } from '@/policy/matchBasis';
import { inOrder } from '@/state/changes';
import { putCheckpoint } from '@/state/logChanges';
import type { Change } from '@/state/store';

import type { SheetContext } from './context';
import type { DayResult, MatchSheet } from './matchSheet';

export interface MatchContext extends SheetContext {
  basis: MatchBasis;
  /** One that has just left the account. */
  payout?: LedgerItem;
}

type Field = keyof MatchSheet | 'resultSign';

export interface MatchReading {
  problems: Problems<Field>;
  /** As given, or as the log has it where nothing else is possible. */
  result: DayResult;
  /** What the typed figures suggest: a floor for a distance, this day's result, and the one unlogged session's. */
  likely: Partial<Record<'floor' | 'result' | 'session', Decimal | null>>;
  /** Those that it must ask about. */
  pendingPayouts: LedgerItem[];
  /** The first question below the balance and the floor that has no answer. */
  lacks?: string;
  dispute?: Dispute;
  checkpoint?: Checkpoint;
  after?: Standing | null;
  /** Absent until all is sound. */
  proposal?: Proposal;
}

type Levels = Partial<Pick<Checkpoint, 'balance' | 'floor' | 'equity' | 'dailyFloor'>>;

function levelsOf(
  sheet: MatchSheet,
  read: FieldReader<Field>,
  { view, basis }: MatchContext,
): [Levels, Decimal | null] {
  const {
    challenge: { rules },
    money,
  } = view;
  let balance = read.amount('balance', amountField, sheet.balance);
  if (balance && isBalanceTooLow(rules, balance)) {
    balance = read.refuse(
      'balance',
      `Enter the whole balance, which began at ${money.plain(rules.accountSize)}`,
    );
  }
  const floor = rules.drawdownType === 'static' ? null : read.amount('floor', amountField, sheet.floor);
  const misfit = balance && floor ? floorMisfit(rules, balance, floor) : null;
  if (misfit) read.refuse('floor', floorMisfitWords(misfit, money));

  function accountValue(name: Field, text: string): string | undefined {
    const value = read.optionalAmount(name, amountField, text) ?? undefined;
    const isOdd = value && balance && isNoAccountValue(rules, value, balance);
    return isOdd ? read.refuse(name, 'Enter an account value, near the balance') : value;
  }
  if (basis.asksEquity === 'required' && sheet.equity?.trim() === '')
    read.refuse('equity', 'Enter the equity, or tap Same as balance');
  const equity = sheet.equity === null ? balance : accountValue('equity', sheet.equity);
  const dailyFloor = sheet.dailyFloor === null ? 'usual' : accountValue('dailyFloor', sheet.dailyFloor);
  return [{ balance, floor, equity, dailyFloor }, misfit?.kind === 'distance' ? misfit.level : null];
}

/** A slipped digit here would be fatal, and a dashboard can take days to show a payout. */
function questionOf(
  { balance, floor, dayPnl }: Checkpoint,
  after: Standing,
  paid: LedgerItem[],
  { view, basis }: MatchContext,
): Question | null {
  const { challenge, standing, money } = view;
  const leap = unlikelyGain(challenge.rules, standing, after);
  if (leap) {
    return {
      title: `Add ${money.amount(leap.gain)} of ${leap.figure}?`,
      message: `Check each digit against your dashboard.\n\nBalance ${money.amount(balance)}${floor ? `\nFloor ${money.level(floor)}` : ''}`,
      yes: 'They match',
      no: 'Keep editing',
    };
  }
  const expected = expectedBalance(
    basis,
    dayPnl,
    paid.map(({ amount }) => amount),
  );
  if (paid.length === 0 || expected.gte(balance)) return null;
  return questionAbout([
    `Your log less this payout is ${money.amount(expected)}. Has the dashboard taken it off yet?`,
  ]);
}

export function readMatch(sheet: MatchSheet, context: MatchContext): MatchReading {
  const { view, records, decimalSign, basis, payout } = context;
  const { challenge, money } = view;
  const { logged, unlogged, isLogComplete, asksResult, holdsOvernight } = basis;
  const read = createFieldReader<Field>(decimalSign, challenge.currency);
  const [{ balance, floor = null, ...levels }, likelyFloor] = levelsOf(sheet, read, context);

  if (holdsOvernight === undefined) read.refuse('holdsOvernight', 'Say whether you hold trades overnight');
  const pendingPayouts =
    view.facts.pendingPayouts?.filter(({ id }) => !sheet.corrected && id !== payout?.id) ?? [];
  if (pendingPayouts.some(({ id }) => sheet.hasLeft?.[id] === undefined))
    read.refuse('hasLeft', 'Say whether the payout has left');
  const paid = pendingPayouts.filter(({ id }) => sheet.hasLeft?.[id]).concat(payout ?? []);
  const payoutIds = paid.length > 0 ? paid.map(({ id }) => id) : basis.checkpoint.payoutIds;

  const isAsLogged = !asksResult || (isLogComplete && !payoutIds && balance && logged.balance.eq(balance));
  const result = sheet.result ?? signedText(isAsLogged ? logged.closedPnl : null, decimalSign);
  const isSkipped = asksResult === 'optional' && !result.sign;
  const dayPnl = isSkipped
    ? null
    : readSigned(read, ['resultSign', 'result'], result, 'Choose how the day stands');

  const { shape } = checkpointSchema;
  const bestDay = read.optionalAmount('bestDay', shape.bestDay.unwrap().unwrap(), sheet.bestDay) ?? null;
  const daysTraded = read.count('daysTraded', shape.daysTraded, sheet.daysTraded) ?? null;

  // More leaves an account than the trader is paid, so beside a payout a difference is no day's result.
  const isTrading = balance && !payoutIds;
  const likely = {
    floor: likelyFloor,
    result: isTrading && isLogComplete ? impliedResult(challenge.rules, basis, balance, floor) : null,
    session: isTrading && unlogged.length === 1 ? surplusOf(basis, balance, dayPnl ?? null) : null,
  };
  const lacks = (read.problems.balance ?? read.problems.floor) ? undefined : Object.values(read.problems)[0];
  const reading = { problems: read.problems, result, likely, pendingPayouts, lacks };
  if (!balance || dayPnl === undefined || read.hasProblems()) return reading;

  const explains = likely.session ? sheet.explains : undefined;
  const checkpoint = {
    ...basis.checkpoint,
    ...(balance !== basis.checkpoint.balance || dayPnl !== basis.checkpoint.dayPnl
      ? basis.onceRetyped
      : undefined),
    ...levels,
    balance,
    floor,
    dayPnl,
    isResultFromLog: Boolean(asksResult && isAsLogged && !sheet.result) || undefined,
    bestDay,
    daysTraded,
    explains,
    payoutIds,
  };
  const changeFor = (corrects?: true): Change =>
    inOrder(noteHolding(challenge, holdsOvernight), putCheckpoint({ ...checkpoint, corrects }));
  const { date, wasReal } = sheet;
  const { change, after, dispute } = previewOf(
    { date, at: checkpoint.at, wasReal, changeFor },
    records,
    view,
  );
  if (dispute && wasReal === undefined) read.refuse('wasReal', 'Say whether the account really got there');

  const questions = [after && questionOf(checkpoint, after, paid, context)];
  const proposal = read.hasProblems()
    ? undefined
    : { change, questions, done: `Matched at ${money.amount(balance)}` };
  return { ...reading, lacks: read.problems.wasReal, dispute, checkpoint, after, proposal };
}
