import { laterOf } from '@/domain/dates';
import { ZERO } from '@/domain/money';
import type { Plan } from '@/domain/plan';

import { blockersOf } from './blockers';
import { assessProfit } from './consistency';
import { deadlinesOf } from './deadlines';
import { startingTrail } from './floor';
import { roomToday } from './room';
import { parseRules } from './rules';
import type { Blocker, ChallengeFacts, Limit, RiskState, Standing } from './types';
import { walk } from './walk';

function stateOf(blockers: Blocker[], paused: boolean, warnedBy: Limit[]): RiskState {
  if (blockers.includes('breach')) return 'breached';
  if (blockers.includes('expired')) return 'expired';
  if (paused) return 'paused';
  return warnedBy.length > 0 ? 'warning' : 'ok';
}

/** Every figure of one challenge, from scratch. */
export function evaluateChallenge(facts: ChallengeFacts): Standing {
  const rules = parseRules(facts.rules);
  const history = walk(rules, facts.entries);
  const { balance, trail, breach, daysTraded, doubts, days } = history;

  // A clock that was set back must not hide the latest entry.
  const lastLogged = days.at(-1)?.date;
  const today = laterOf(facts.today, lastLogged ?? facts.today);
  const paused = history.lastPausedOn === today;

  const deadlines = deadlinesOf(facts.rules, facts.startDate, history.lastTradedOn, today);
  const mayTrade = breach === null && !paused && !deadlines.timeIsUp;
  const room = roomToday(rules, {
    balance,
    floor: trail.floor,
    closedPnl: lastLogged === today ? history.lastPnl : ZERO,
    mayTrade,
    warningPct: facts.warningPct,
  });

  const net = balance.minus(rules.accountSize);
  const profit = assessProfit(rules, net, history.winningDays);
  const daysNeeded = Math.max(0, facts.rules.minDays - daysTraded);
  const blockers = blockersOf({
    breached: breach !== null,
    timeIsUp: deadlines.timeIsUp,
    loggedAfterLastDay:
      lastLogged !== undefined && deadlines.lastDay !== null && lastLogged > deadlines.lastDay,
    targetReached: net.gte(rules.profitTarget),
    enoughDays: daysNeeded === 0,
    consistent: profit.consistencyOk !== false,
  });

  return {
    today,
    state: stateOf(blockers, paused, room.warnedBy),
    balance,
    net,
    highWater: trail.highWater,
    startingFloor: startingTrail(rules).floor,
    floor: trail.floor,
    floorLocked: trail.locked,
    lockedOn: history.lockedOn,
    floorIsBestCase: !trail.locked && doubts.some(({ reason }) => reason === 'noPeak'),
    mayTrade,
    ...room,
    breach,
    targetBalance: rules.accountSize.plus(rules.profitTarget),
    targetProgress: profit.countedProfit.div(rules.profitTarget).clamp(0, 1),
    daysTraded,
    daysNeeded,
    ...profit,
    blockers,
    ...deadlines,
    doubts,
    days,
  };
}

/** How a plan stands before any trade. Its figures do not depend on the date. */
export function firstDayOf(rules: Plan): Standing {
  const anyDate = '2000-01-01';
  return evaluateChallenge({ rules, startDate: anyDate, entries: [], today: anyDate, warningPct: 0 });
}
