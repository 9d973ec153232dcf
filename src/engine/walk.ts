// The one pass over what a trader has said: by date, and within a date by time.
import { dayNumberOf } from '@/domain/dates';
import { Decimal, nonZero, ZERO } from '@/domain/money';

import { type Account, openAccount, unloggedBetween } from './account';
import { trailAfter } from './floor';
import { passReset } from './hit';
import { type DatedStatements, type ExplainedSession, isCheckpoint, isWholeDay, timelineOf } from './log';
import type { ParsedPlan } from './parsedPlan';
import { firstJoinedSession } from './sessions';
import { takeAmount } from './takeAmount';
import { takeMatch } from './takeMatch';
import type { ChallengeFacts, Match, Statement, WalkedDay } from './types';

const NO_MATCHES: Match[] = [];
/** A session's worked-out result comes after all that was said of it. */
const LAST_INSTANT = '9999-12-31T00:00:00.000Z';

/** A loss on a short session counts against the next one's limit too. A profit carries nothing over. */
function shareShortSessions(account: Account, day: WalkedDay, first: number, knownFrom: number): void {
  const joined = account.days.slice(first - day.dayNumber).filter(({ dayNumber }) => dayNumber >= first);
  day.sharedLoss = nonZero(
    joined.reduce((loss, { closedPnl }) => Decimal.max(0, loss.minus(closedPnl)), ZERO),
  );
  day.isSharedLossKnown = unloggedBetween(account, Math.max(first, knownFrom), day.dayNumber).length === 0;
}

/** A date as it begins, after the days walked so far. */
export function beginDay(account: Account, { date, entry, statements }: DatedStatements): WalkedDay {
  const { rules, facts, days, trail } = account;
  const previous = days[days.length - 1];
  const balance = previous?.balance ?? rules.accountSize;
  const open = previous?.open ?? null;
  const dayNumber = dayNumberOf(date);
  const day: WalkedDay = {
    date,
    dayNumber,
    entry,
    statements,
    matches: NO_MATCHES,
    isLogged: false,
    opening: balance,
    closedPnl: ZERO,
    balance,
    isResultKnown: true,
    carried: open,
    mayHaveCarried: open !== null || previous?.isOpenKnown === false,
    open,
    isOpenKnown: true,
    sharedLoss: null,
    isSharedLossKnown: true,
    matchedDailyFloor: undefined,
    lowest: balance,
    openingFloor: trail.floor,
    floor: trail.floor,
  };

  const firstJoined = firstJoinedSession(rules, dayNumber);
  if (!facts.holdsOvernight && firstJoined === dayNumber) return day;
  // An account that is first heard of through a match may be older than its start date.
  const mayBeOlder = !previous && statements.slice(0, 1).some(isCheckpoint);
  const start = dayNumberOf(account.start);
  if (firstJoined < dayNumber) shareShortSessions(account, day, firstJoined, mayBeOlder ? 0 : start);
  if (facts.holdsOvernight) {
    day.mayHaveCarried ||=
      mayBeOlder || unloggedBetween(account, previous?.dayNumber ?? start, dayNumber).length > 0;
  }
  return day;
}

/** Whether an amount is partly in a match, or leans on one that is gone, with no later word on the whole day. */
function awaitsMatch(statements: Statement[]): boolean {
  return statements.some((said) => {
    const since = !isCheckpoint(said) && (said.kind === 'partlyInMatch' ? said.at : said.matchAt);
    return since && !statements.some((later) => isWholeDay(later) && (later.at ?? '') >= since);
  });
}

function walkDay(account: Account, dated: DatedStatements): void {
  const day = beginDay(account, dated);
  const { date, statements } = day;
  account.floorForLows = day.floor;

  const correction = statements.length > 1 ? statements.findLast(({ corrects }) => corrects) : undefined;
  let isCorrected = correction !== undefined;
  for (const statement of statements) {
    if (statement === correction) isCorrected = false;
    if (isCheckpoint(statement)) takeMatch(account, day, statement);
    else takeAmount(account, day, statement, isCorrected);
  }
  if (awaitsMatch(statements)) account.doubts.push({ date, reason: 'partlyMatched' });

  // An end-of-day floor follows only the day's last balance.
  const mayHaveRisen = day.closedPnl.isPositive() && account.rules.drawdownType !== 'intradayTrailing';
  if (mayHaveRisen || day.matches.length > 0) {
    account.trail = trailAfter(account.rules, account.trail, day.balance);
  }
  day.floor = account.trail.floor;
  account.days.push(day);
  // A match with no instant says what was open as its day began, not as it ended.
  if (day.open?.date === date && (day.entry ?? day.open.statement.at)) passReset(account, day, day.open);
}

function walkOnce(rules: ParsedPlan, facts: ChallengeFacts, explained: ExplainedSession[]): Account {
  const timeline = timelineOf([...(facts.checkpoints ?? []), ...explained, ...facts.entries]);
  const account = openAccount(rules, facts, timeline[0]?.date);
  for (const dated of timeline) walkDay(account, dated);
  return account;
}

/** It holds only while that session is the one that the log lacks. */
function sessionExplainedBy({ checkpoint, unlogged, movedBy }: Match): ExplainedSession | [] {
  const { explains: date } = checkpoint;
  if (!date || unlogged.join() !== date) return [];
  return {
    date,
    amount: { kind: 'trade', at: LAST_INSTANT, pnl: movedBy?.toFixed() ?? '0', explainedBy: checkpoint },
  };
}

export function walk(rules: ParsedPlan, facts: ChallengeFacts): Account {
  const asLogged = walkOnce(rules, facts, []);
  const explained = asLogged.matches.flatMap(sessionExplainedBy);
  return explained.length > 0 ? walkOnce(rules, facts, explained) : asLogged;
}
