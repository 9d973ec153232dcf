import { addDays, earlierOf, laterOf } from '@/domain/dates';
import { Decimal, lowerOf, ZERO } from '@/domain/money';
import type { Plan } from '@/domain/plan';

import { blockersOf } from './blockers';
import { assessProfit } from './consistency';
import { startDay } from './dailyLimit';
import { dayOn, daysAfter, lastDayThat } from './days';
import { deadlinesOf } from './deadlines';
import { liveDoubtsOf } from './doubt';
import { floorUntilTonight, lastRaiseOf, startingTrail } from './floor';
import { countDaysTraded } from './minimumDays';
import { parsePlan } from './parsedPlan';
import { leastBufferOf, roomWithin } from './room';
import { unloggedSessions } from './sessions';
import type { Blocker, ChallengeFacts, Day, Limit, RiskState, Standing } from './types';
import { walk } from './walk';

function stateOf(blockers: Blocker[], paused: boolean, warnedBy: Limit[]): RiskState {
  if (blockers.includes('breach')) return 'breached';
  if (blockers.includes('expired')) return 'expired';
  if (paused) return 'paused';
  return warnedBy.length > 0 ? 'warning' : 'ok';
}

/** Every figure of one challenge, from scratch. */
export function evaluateChallenge(facts: ChallengeFacts): Standing {
  const { startDate, confirmedTo, today, warningPct } = facts;
  const yesterday = addDays(today, -1);
  const rules = parsePlan(facts.rules);
  const { balance, openPnl, trail, days, hits, doubts } = walk(rules, facts);
  const equity = openPnl ? balance.plus(openPnl) : balance;
  const startingFloor = startingTrail(rules).floor;

  const start = earlierOf(startDate, days[0]?.date ?? startDate);
  const lastDate = (holds: (day: Day) => unknown): string => lastDayThat(days, holds)?.date ?? start;
  const lastMatched = lastDate(({ checkpoint }) => checkpoint);
  const lastTraded = lastDate(({ closedPnl }) => !closedPnl.isZero());
  // A clock that was set back must not bring back time.
  const latest = laterOf(today, days.at(-1)?.date ?? today);
  const deadlines = deadlinesOf(rules, { start, lastTraded, lastMatched, today: latest });
  const { lastDay, timeIsUp } = deadlines;

  const happened = hits.filter(({ source, loggedOn }) => source !== 'reset' || loggedOn < today);
  const breachHit = happened.find(({ isPause }) => !isPause) ?? null;
  const paused = happened.some(({ isPause, date }) => isPause && date >= today);
  const mayTrade = !breachHit && !paused && !timeIsUp;

  const current = daysAfter(days, yesterday);
  const daily = leastBufferOf(
    current.length > 0 ? current : [{ ...startDay(rules, balance, openPnl), equity }],
  );
  const headroom = lowerOf(balance, equity).minus(trail.floor);
  const room = roomWithin(rules, daily, headroom, mayTrade, warningPct);

  const todaysDay = dayOn({ days }, today);
  const todayPnl = todaysDay?.entry ? todaysDay.closedPnl : null;
  const profit = lowerOf(balance, equity).minus(rules.accountSize);
  const { isBestDayUnknown, ...goal } = assessProfit(rules, profit, days, todayPnl);
  const daysTraded = countDaysTraded(rules, days);
  const hasTarget = !rules.profitTarget.isZero();
  const unmet = {
    breach: breachHit !== null,
    target: !hasTarget || profit.lt(rules.profitTarget),
    days: daysTraded < rules.minDays,
    consistency: goal.consistencyOk === false,
    bestDay: isBestDayUnknown,
  };
  const blockers = blockersOf(unmet, timeIsUp, lastDay !== null && lastDate(({ entry }) => entry) > lastDay);

  const unknownFrom = confirmedTo ? laterOf(lastMatched, addDays(confirmedTo, 1)) : lastMatched;
  return {
    start,
    today: latest,
    state: stateOf(blockers, paused, room.warnedBy),
    startingBalance: rules.accountSize,
    balance,
    openPnl,
    equity,
    todayPnl,
    highWater: trail.highWater,
    startingFloor,
    floor: trail.floor,
    floorLocked: trail.locked,
    floorRaisedOn: lastRaiseOf(days, startingFloor, trail.floor),
    floorUntilTonight: floorUntilTonight(rules, todaysDay),
    headroom,
    ...daily,
    stopLevel: Decimal.max(trail.floor, daily.dailyFloor ?? trail.floor),
    hitAtReset: happened.length < hits.length,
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
    ...unloggedSessions(rules, days, unknownFrom, earlierOf(yesterday, lastDay ?? today)),
    doubts,
    liveDoubts: liveDoubtsOf(rules, doubts, days, trail),
    days,
  };
}

/** How a plan stands before any trade. Its figures do not depend on the date. */
export function firstDayOf(rules: Plan): Standing {
  const anyDate = '2000-01-01';
  return evaluateChallenge({ rules, startDate: anyDate, entries: [], today: anyDate, warningPct: 0 });
}
