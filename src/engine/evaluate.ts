import { addDays, byDate, dayNumberOf, earlierOf, laterOf } from '@/domain/dates';
import { Decimal, ZERO } from '@/domain/money';
import type { Plan } from '@/domain/plan';
import type { IdleSpan } from '@/domain/records';

import { type Account, unloggedSinceMatch } from './account';
import { blockersOf } from './blockers';
import { assessProfit } from './consistency';
import { dailyLimitOf } from './dailyLimit';
import { withRows } from './days';
import { deadlinesOf, lastDayOf } from './deadlines';
import { doubtsOf, liveDoubtsOf } from './doubt';
import { floorUntilTonight, lastRaiseOf } from './floor';
import { hits } from './hit';
import { countDays } from './minimumDays';
import { equityOf, lessOpenLoss } from './openTrades';
import { parsePlan } from './parsedPlan';
import { leastBufferOf, roomWithin } from './room';
import { stepSession } from './sessions';
import type { Blocker, ChallengeFacts, Limit, RiskState, Standing, WalkedDay } from './types';
import { beginDay, walk } from './walk';

function stateOf(blockers: Blocker[], paused: boolean, warnedBy: Limit[]): RiskState {
  if (blockers.includes('breach')) return 'breached';
  if (blockers.includes('expired')) return 'expired';
  if (paused) return 'paused';
  return warnedBy.length > 0 ? 'warning' : 'ok';
}

function unloggedOf(account: Account): string[] {
  const { rules, start, facts } = account;
  const lastDay = lastDayOf(rules, start);
  return unloggedSinceMatch(
    account,
    dayNumberOf(lastDay ? earlierOf(facts.today, addDays(lastDay, 1)) : facts.today),
  );
}

/** Every figure of one challenge, from scratch. */
export function evaluateChallenge(facts: ChallengeFacts): Standing {
  const { today, warningPct } = facts;
  const rules = parsePlan(facts.rules);
  const account = walk(rules, facts);
  const { start, days, trail } = account;

  // Today, and any date in the future, which must not hide it.
  const current = days.slice(days.findLastIndex(({ date }) => date < today) + 1);
  const last = current.at(-1) ?? beginDay(account, { date: today, entry: null, statements: [] });
  if (current.length === 0) current.push(last);
  const todaysDay = current.find(({ date }) => date === today);
  const { balance, open } = last;

  const lastDate = (holds: (day: WalkedDay) => unknown): string => days.findLast(holds)?.date ?? start;
  const lastMatched = account.matches.at(-1)?.checkpoint.date ?? start;
  const lastTraded = lastDate(({ closedPnl }) => !closedPnl.isZero());
  // A clock that was set back must not bring back time.
  const latest = laterOf(today, last.date);
  const deadlines = deadlinesOf(rules, { start, lastTraded, lastMatched, today: latest });
  const { lastDay, timeIsUp } = deadlines;

  const happened = account.hits
    .filter(({ source, loggedOn }) => source !== 'reset' || loggedOn < today)
    .sort(byDate);
  const breachHit = happened.find(({ isPause }) => !isPause) ?? null;
  const isUsedUp =
    todaysDay?.sharedLoss && hits(rules, todaysDay.opening, dailyLimitOf(rules, todaysDay).dailyFloor);
  const paused = isUsedUp === true || happened.some(({ isPause, date }) => isPause && date >= today);
  const mayTrade = !breachHit && !paused && !timeIsUp;

  const daily = leastBufferOf(rules, current);
  const value = lessOpenLoss(balance, open);
  const headroom = value.minus(trail.floor);
  const room = roomWithin(rules, daily, headroom, mayTrade, warningPct);

  const todayPnl = todaysDay?.isLogged && todaysDay.isResultKnown ? todaysDay.closedPnl : null;
  const profit = value.minus(rules.accountSize);
  const { isBestDayUnknown, ...goal } = assessProfit(rules, profit, days, todayPnl);
  const daysTraded = countDays(rules, days, today).count;
  const hasTarget = !rules.profitTarget.isZero();
  const unmet = {
    breach: breachHit !== null,
    target: !hasTarget || profit.lt(rules.profitTarget),
    days: daysTraded < rules.minDays,
    consistency: goal.consistencyOk === false,
    bestDay: isBestDayUnknown,
  };
  const blockers = blockersOf(
    unmet,
    timeIsUp,
    lastDay !== null && lastDate(({ isLogged }) => isLogged) > lastDay,
  );
  // Closing them is the last step, so it is named only when nothing else is left.
  if (open && blockers.length === 0) blockers.push('openTrades');

  const unlogged = unloggedOf(account);
  const doubts = doubtsOf(account, current);
  const figures: Omit<Standing, 'days'> = {
    start,
    today: latest,
    state: stateOf(blockers, paused, room.warnedBy),
    startingBalance: rules.accountSize,
    balance,
    openPnl: open?.pnl ?? null,
    equity: equityOf(last),
    todayPnl,
    highWater: trail.highWater,
    startingFloor: rules.startingFloor,
    floor: trail.floor,
    floorLocked: trail.locked,
    floorRaisedOn: lastRaiseOf(days, rules.startingFloor, trail.floor),
    floorUntilTonight: floorUntilTonight(rules, todaysDay),
    headroom,
    ...daily,
    stopLevel: Decimal.max(trail.floor, daily.dailyFloor ?? trail.floor),
    hitAtReset: happened.length < account.hits.length,
    mayTrade,
    ...room,
    breach: breachHit && { date: breachHit.date, rule: breachHit.rule },
    breachHit,
    targetBalance: hasTarget ? rules.accountSize.plus(rules.profitTarget) : null,
    profit,
    targetProgress: hasTarget ? goal.countedProfit.div(rules.profitTarget).clamp(0, 1) : ZERO,
    daysTraded,
    daysNeeded: Math.max(0, rules.minDays - daysTraded),
    ...goal,
    blockers,
    ...deadlines,
    unloggedDays: unlogged.length,
    firstUnlogged: unlogged[0] ?? null,
    lastUnlogged: unlogged.at(-1) ?? null,
    doubts,
    liveDoubts: liveDoubtsOf(account, doubts),
  };
  return withRows(figures, account);
}

/** The unlogged sessions, in runs that hold no logged one. */
export function unloggedSpansOf(facts: ChallengeFacts): IdleSpan[] {
  const spans: IdleSpan[] = [];
  for (const date of unloggedOf(walk(parsePlan(facts.rules), facts))) {
    const last = spans.at(-1);
    if (last && stepSession(facts.rules, last.to, 1) === date) last.to = date;
    else spans.push({ from: date, to: date });
  }
  return spans;
}

/** How a plan stands before any trade. Its figures do not depend on the date. */
export function firstDayOf(rules: Plan): Standing {
  const anyDate = '2000-01-01';
  return evaluateChallenge({ rules, startDate: anyDate, entries: [], today: anyDate, warningPct: 0 });
}
