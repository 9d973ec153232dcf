// Figures that cannot be meant. Only the forms ask, so stored data that has such figures still opens.
import { Decimal } from '@/domain/money';
import { type Plan, startingFloorOf } from '@/domain/plan';

import { type Line, linesOf } from './days';
import { isCheckpoint } from './log';
import type { Day, Standing } from './types';

/** A firm closes an account long before it strays this far. */
function reachOf({ maxDrawdown, accountSize }: Plan): Decimal {
  return Decimal.min(Decimal.mul(maxDrawdown, 3), Decimal.div(accountSize, 2));
}

/** Such as a profit or a distance, typed for an account value. */
export function isNoAccountValue({ accountSize }: Plan, value: string, balance: Decimal | string): boolean {
  return Decimal.sub(value, balance).abs().times(2).gt(accountSize);
}

export function isBalanceTooLow(rules: Plan, balance: string): boolean {
  return startingFloorOf(rules).minus(reachOf(rules)).gt(balance);
}

/** Whether the log has all that led up to a date, and no later match has the last word. */
export function isOpeningSure({ days, firstUnlogged, doubts }: Standing, date: string): boolean {
  const matched = days.findLast(({ checkpoint }) => checkpoint);
  if (matched && (matched.date > date || (matched.date === date && !matched.isResultKnown))) return false;
  const isAdrift = doubts.some(({ reason }) => reason === 'payout' || reason === 'partlyMatched');
  return !isAdrift && (firstUnlogged ?? date) >= date;
}

/** `bound` is what the figure passes; with none it is too far away. */
export type Misfit = { figure: 'peak' | 'low'; bound?: Decimal };

/** Where the opening is in doubt, so is the line's balance, and only a figure that is no account value is refused. */
export function misfitsOf(
  rules: Plan,
  day: Day,
  { statement, opening, balance }: Line,
  isSure: boolean,
): Misfit[] {
  if (isCheckpoint(statement)) return [];
  // With a trade open, equity need never have been at the opening or at the balance.
  const isBound = isSure && !day.mayHaveCarried && !day.open;
  const bounds = { peak: Decimal.max(opening, balance), low: balance };
  return (['peak', 'low'] as const).flatMap((figure) => {
    const [value, bound] = [statement[figure], bounds[figure]];
    if (!value || (figure === 'peak' && rules.drawdownType !== 'intradayTrailing')) return [];
    if (!isBound) return isNoAccountValue(rules, value, balance) ? { figure } : [];
    const isPast = figure === 'peak' ? bound.gt(value) : !statement.openPnl && bound.lt(value);
    if (isPast) return { figure, bound };
    const nearest = figure === 'peak' ? bound : Decimal.min(opening, balance);
    return nearest.minus(value).abs().gt(reachOf(rules)) ? { figure } : [];
  });
}

/** Why the plan rules a floor out, with the bound that it passes or, for a distance, the floor that it implies. */
export function floorMisfit(
  rules: Plan,
  balance: string,
  floor: string,
): { kind: 'distance' | 'tooLow' | 'pastLock' | 'pastBalance'; level: Decimal } | null {
  const lowest = startingFloorOf(rules);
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
    const figures = linesOf(day).flatMap((line) =>
      misfitsOf(rules, day, line, true).map(({ figure }) => figure),
    );
    const hasOddMatch = day.matches.some(
      ({ checkpoint: { balance, floor } }) =>
        isBalanceTooLow(rules, balance) ||
        highestBalance.lt(balance) ||
        (floor && rules.drawdownType !== 'static' && floorMisfit(rules, balance, floor)),
    );
    return [...new Set(figures), ...(hasOddMatch ? (['checkpoint'] as const) : [])].map((figure) => ({
      date: day.date,
      figure,
    }));
  });
}

/** Such as the balance, typed as the day's result. */
export function isUnlikelyProfit({ profitTarget, maxDrawdown }: Plan, pnl: string): boolean {
  return Decimal.max(profitTarget ?? 0, maxDrawdown)
    .times(2)
    .lt(pnl);
}

/** A gain so large that it may be a slipped digit. A daily limit can hide it from the room, so the headroom counts too. */
export function unlikelyGain(
  rules: Plan,
  now: Standing,
  after: Standing,
): { figure: string; gain: Decimal } | undefined {
  return (['room', 'headroom'] as const)
    .map((figure) => ({ figure, gain: after[figure].minus(now[figure]) }))
    .find(({ gain }) => gain.times(4).gt(rules.maxDrawdown));
}
