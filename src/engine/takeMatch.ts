import { Decimal, decimalOrNull, lowerOf, nonZero } from '@/domain/money';
import type { Checkpoint } from '@/domain/records';

import { type Account, unloggedSinceMatch } from './account';
import { isAboutFloor } from './doubt';
import { startingTrail, type Trail, trailAfter } from './floor';
import { hitOf, hits, hitsAt, mayPrecedePeak } from './hit';
import { isCheckpoint } from './log';
import { equityOf, stateOpenTrades } from './openTrades';
import { sharesDailyLimit } from './sessions';
import type { Hit, Match, Position, WalkedDay } from './types';

function positionOf({ opening, closedPnl, balance, isResultKnown, open }: WalkedDay): Position {
  return { opening, closedPnl, balance, isResultKnown, open };
}

/** The day becomes the dashboard's. Where no result is given, the logged one stands in. */
function matchDay(account: Account, day: WalkedDay, checkpoint: Checkpoint): Match {
  const { at, dayPnl, equity, openPnl, dailyFloor } = checkpoint;
  const logged = positionOf(day);
  const unlogged = unloggedSinceMatch(account, day.dayNumber);

  day.balance = new Decimal(checkpoint.balance);
  // "No trades" gives way to the later word that the match held some.
  const earlier = day.statements.slice(0, day.statements.indexOf(checkpoint));
  const isGainsaid =
    dayPnl === '0' && earlier.every((said) => !isCheckpoint(said) && said.kind === 'inMatch');
  day.closedPnl = (isGainsaid ? null : decimalOrNull(dayPnl)) ?? logged.closedPnl;
  day.opening = day.balance.minus(day.closedPnl);
  const movedBy = nonZero(day.opening.minus(logged.opening));
  const isResultSaid = dayPnl !== null && !checkpoint.isResultFromLog;
  day.isResultKnown = isResultSaid || (logged.isResultKnown && !movedBy && unlogged.length === 0);
  day.isLogged ||= !day.closedPnl.isZero();
  // The difference may be the short session's.
  if (movedBy && sharesDailyLimit(account.rules, day.date)) day.isSharedLossKnown = false;
  if (dailyFloor ?? checkpoint.payoutIds) day.matchedDailyFloor = dailyFloor;

  stateOpenTrades(day, checkpoint, at ? equity && Decimal.sub(equity, day.balance) : (openPnl ?? '0'));
  // A trade that is first heard of now may have been opened before the reset.
  if (account.facts.holdsOvernight && day.open && earlier.length === 0) day.mayHaveCarried = true;
  if (!at) Object.assign(day, { carried: day.open, mayHaveCarried: day.open !== null });
  return { checkpoint, logged, matched: positionOf(day), movedBy, unlogged };
}

function matchFloor(
  account: Account,
  day: WalkedDay,
  { checkpoint, logged, movedBy, unlogged }: Match,
): void {
  const { rules } = account;
  const { date, balance, opening, closedPnl, isResultKnown } = day;
  const [trails, isIntraday] = [rules.drawdownType !== 'static', rules.drawdownType === 'intradayTrailing'];
  const floor = trails && checkpoint.floor;
  const trailFrom = (high: Decimal): Trail => trailAfter(rules, startingTrail(rules), high);

  let trail = floor ? trailFrom(rules.maxDrawdown.plus(floor)) : account.trail;
  if (isResultKnown) trail = trailAfter(rules, trail, opening);
  // A dashboard's floor can lag the close.
  else if (logged.isResultKnown && unlogged.length === 0)
    trail = trailAfter(rules, trail, lowerOf(opening, logged.opening));
  if (isIntraday) trail = trailAfter(rules, trail, balance);
  day.openingFloor = trail.floor;
  account.trail = trail;

  const mayHaveTraded = !isResultKnown || !closedPnl.isZero() || day.statements[0] !== checkpoint;
  const dayMayHaveRaisedIt = mayHaveTraded && (isIntraday || trail.floor.eq(trailFrom(balance).floor));
  account.floorForLows = dayMayHaveRaisedIt ? lowerOf(account.floorForLows, trail.floor) : trail.floor;

  // A floor never falls, so one that the dashboard shows lower than the log was never higher.
  for (let index = account.days.length - 1; account.days[index]?.floor.gt(trail.floor); index -= 1) {
    (account.days[index] as WalkedDay).floor = trail.floor;
  }

  account.doubts = floor ? [] : account.doubts.filter(isAboutFloor);
  if (trails && !floor && (movedBy ?? checkpoint.at) && !trail.locked)
    account.doubts.push({ date, reason: 'noFloor' });
}

/** An account that is above its floor was not closed by a hit that the log may have had wrong. */
function withdrawHits(
  account: Account,
  { checkpoint, logged, matched, unlogged }: Match,
  before: Pick<Account, 'trail' | 'doubts'>,
): void {
  const { trail, matches, start, facts } = account;
  const hasMoreHeadroom = matched.opening.minus(trail.floor).gt(logged.opening.minus(before.trail.floor));
  // No opening is known before a first match of an older account, or from whenever a payout left.
  const isAdrift =
    checkpoint.payoutIds ?? (matches.length === 0 && (facts.isJoinedMidway || start < facts.startDate));
  const partlyMatched = before.doubts.flatMap(({ date, reason }) => (reason === 'partlyMatched' ? date : []));
  const [unknownAfter] = isAdrift ? [''] : [...unlogged, ...partlyMatched].sort();
  const isWithdrawn = (hit: Hit): boolean =>
    (hit.rule === 'drawdown' && hasMoreHeadroom) ||
    (hit.restsOnOpening && hit.loggedOn > (unknownAfter ?? hit.loggedOn)) ||
    mayPrecedePeak(account, hit);
  account.hits = account.hits.filter((hit) => !isWithdrawn(hit));
}

/** Puts the dashboard's figures in place of the log's. */
export function takeMatch(account: Account, day: WalkedDay, checkpoint: Checkpoint): void {
  const { rules, trail, doubts } = account;
  const match = matchDay(account, day, checkpoint);
  matchFloor(account, day, match);
  const isAboveFloor = !hits(rules, day.balance, account.trail.floor);
  if (isAboveFloor && account.hits.length > 0) withdrawHits(account, match, { trail, doubts });
  day.matches = [...day.matches, match];
  account.matches.push(match);

  // With no instant it gives no equity of its own moment, so the day's total is held against the limits instead.
  if (!checkpoint.at) {
    const contact = { rule: 'drawdown', value: day.balance, level: account.trail.floor } as const;
    if (!isAboveFloor) account.hits.push(hitOf(rules, contact, day.date, checkpoint));
    if (day.statements.some(({ at }) => at === null)) return;
  }
  if (rules.drawdownType === 'intradayTrailing')
    account.trail = trailAfter(rules, account.trail, equityOf(day));
  account.hits.push(...hitsAt(account, day, checkpoint, null));
}
