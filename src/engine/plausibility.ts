// Figures that cannot be meant. Only the forms ask, so stored data that has such figures still opens.
import { Decimal } from '@/domain/money';
import type { Plan } from '@/domain/plan';

import type { Day } from './types';

/** A firm closes an account long before it strays this far. */
function reachOf({ maxDrawdown, accountSize }: Plan): Decimal {
  return Decimal.min(Decimal.mul(maxDrawdown, 3), Decimal.div(accountSize, 2));
}

function misfitOf(rules: Plan, distance: Decimal): 'wrongSide' | 'tooFar' | null {
  if (distance.lt(0)) return 'wrongSide';
  return distance.gt(reachOf(rules)) ? 'tooFar' : null;
}

export function peakMisfit(rules: Plan, { balance }: Day, peak?: string | null): ReturnType<typeof misfitOf> {
  return peak && rules.drawdownType === 'intradayTrailing'
    ? misfitOf(rules, Decimal.sub(peak, balance))
    : null;
}

export function lowMisfit(rules: Plan, { equity }: Day, low?: string | null): ReturnType<typeof misfitOf> {
  return low ? misfitOf(rules, equity.minus(low)) : null;
}

export function isBalanceTooLow(rules: Plan, balance: string): boolean {
  return Decimal.sub(rules.accountSize, rules.maxDrawdown).minus(reachOf(rules)).gt(balance);
}

/** Why the plan rules a floor out, with the bound that it passes or, for a distance, the floor that it implies. */
export function floorMisfit(
  rules: Plan,
  balance: string,
  floor: string,
): { kind: 'distance' | 'tooLow' | 'pastLock' | 'pastBalance'; level: Decimal } | null {
  const lowest = Decimal.sub(rules.accountSize, rules.maxDrawdown);
  const highest = new Decimal(rules.lockLevel ?? Infinity);
  if (lowest.gt(floor)) {
    const implied = Decimal.sub(balance, floor);
    const isDistance = implied.gte(lowest) && implied.lte(highest);
    return isDistance ? { kind: 'distance', level: implied } : { kind: 'tooLow', level: lowest };
  }
  if (highest.lt(floor)) return { kind: 'pastLock', level: highest };
  return reachOf(rules).plus(balance).lt(floor) ? { kind: 'pastBalance', level: new Decimal(balance) } : null;
}

/** The logged account values that do not fit a plan, as after a change of size. */
export function misfitsIn(
  rules: Plan,
  days: Day[],
): { date: string; figure: 'peak' | 'low' | 'checkpoint' }[] {
  const highestBalance = Decimal.sum(
    rules.accountSize,
    Decimal.mul(rules.profitTarget ?? Infinity, 2),
    reachOf(rules),
  );
  return days.flatMap((day) => {
    const { balance, floor } = day.checkpoint ?? {};
    const misfits = {
      peak: peakMisfit(rules, day, day.entry?.equityPeak),
      low: lowMisfit(rules, day, day.entry?.equityLow),
      checkpoint:
        balance &&
        (isBalanceTooLow(rules, balance) ||
          highestBalance.lt(balance) ||
          (floor && rules.drawdownType !== 'static' && floorMisfit(rules, balance, floor))),
    };
    return (['peak', 'low', 'checkpoint'] as const)
      .filter((figure) => misfits[figure])
      .map((figure) => ({ date: day.date, figure }));
  });
}

/** Such as the balance, typed as the day's result. */
export function isUnlikelyProfit({ profitTarget, maxDrawdown }: Plan, pnl: string): boolean {
  return Decimal.max(profitTarget ?? 0, maxDrawdown)
    .times(2)
    .lt(pnl);
}
