// How a challenge stands against each condition of a pass.
import type { Plan } from '@/domain/plan';
import { type Blocker, raisedGoalOf, type Standing, uncountedDaysOf } from '@/engine';
import { type Concern, statusOf } from '@/policy/status';

import { type Money, percent, sharePercent } from './money';

const BASE_NAMES = { netProfit: 'profit', winningDays: 'wins', targetCap: 'target' };

/** What would settle a pass that meets every rule by the log, but rests on something in question. */
const SETTLED_BY: Partial<Record<Concern['kind'], string>> = {
  unlogged: 'log the missing days',
  future: 'correct the future date',
  futureIdle: 'correct the future date',
};

function daysVerdict(standing: Standing, rules: Plan): string {
  const { isLowerBound, awaitsReset } = uncountedDaysOf(rules, standing);
  if (awaitsReset && standing.daysNeeded === 1) return 'Not yet: today counts once it has ended';
  return isLowerBound ? 'Not yet: trading days unknown' : 'Not yet: minimum trading days not met';
}

export function verdictOf(standing: Standing, rules: Plan): string {
  const verdicts: Record<Exclude<Blocker, 'days'>, string> = {
    breach: 'Not safe: a limit was breached',
    expired: 'Not safe: time limit has passed',
    target: 'Not yet: profit target not reached',
    consistency: `Not safe: best day exceeds ${rules.consistencyPct && percent(rules.consistencyPct)}`,
    bestDay: 'Not yet: best day unknown',
    openTrades: 'Not yet: close your open trades',
  };
  const [first] = standing.blockers;
  if (first) return first === 'days' ? daysVerdict(standing, rules) : verdicts[first];
  const { concern } = statusOf(standing);
  return concern ? `Not yet: ${SETTLED_BY[concern.kind] ?? 'match the dashboard'}` : 'Safe to request pass';
}

export function tradingDaysWords(standing: Standing, rules: Plan): string {
  const { daysTraded } = standing;
  const { minDays } = rules;
  const { isLowerBound } = uncountedDaysOf(rules, standing);
  const count = isLowerBound ? `At least ${daysTraded}` : daysTraded;
  if (isLowerBound && daysTraded === 0) return minDays > 0 ? `Unknown, ${minDays} needed` : 'No minimum';
  if (minDays === 0) return `${count}, no minimum`;
  return daysTraded > minDays ? `${count}, minimum met` : `${count} of ${minDays}`;
}

export function bestDayWords(
  { bestDay, bestDayShare, blockers }: Standing,
  rules: Plan,
  money: Money,
): string {
  if (blockers.includes('bestDay')) return bestDay.isZero() ? 'Unknown' : `At least ${money.plain(bestDay)}`;
  if (bestDayShare) return `${sharePercent(bestDayShare)} of ${BASE_NAMES[rules.consistencyBasis]}`;
  return bestDay.isZero() ? 'None yet' : money.plain(bestDay);
}

/** Why a full bar can still leave profit to make. */
export function raisedGoalWords(standing: Standing, rules: Plan, money: Money): string | null {
  const goal = raisedGoalOf(rules, standing);
  if (!goal || !rules.consistencyPct) return null;
  const sum = `best day ${money.plain(standing.bestDay)} ÷ ${percent(rules.consistencyPct)}`;
  const causes = {
    netProfit: sum,
    winningDays: `wins must reach ${sum}`,
    targetCap: `a day counts up to ${percent(rules.consistencyPct)} of the target`,
  };
  return `Goal raised to ${money.plain(goal)}: ${causes[rules.consistencyBasis]}`;
}
