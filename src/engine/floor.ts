import type { Decimal } from '@/domain/money';

import type { ParsedPlan } from './parsedPlan';
import type { WalkedDay } from './types';

/** The high-water mark and the floor that hangs from it. */
export interface Trail {
  highWater: Decimal;
  floor: Decimal;
  locked: boolean;
}

/** The mark starts at the account size, so a losing first day cannot sink the floor. */
export function startingTrail({ accountSize, startingFloor }: ParsedPlan): Trail {
  return { highWater: accountSize, floor: startingFloor, locked: false };
}

/** The trail once the account has reached `high`. It is the same object when that is no new high. */
export function trailAfter(rules: ParsedPlan, trail: Trail, high: Decimal): Trail {
  if (high.lte(trail.highWater)) return trail;
  if (trail.locked || rules.drawdownType === 'static') {
    return { highWater: high, floor: trail.floor, locked: trail.locked };
  }

  const floor = high.minus(rules.maxDrawdown);
  return rules.lockLevel?.lte(floor)
    ? { highWater: high, floor: rules.lockLevel, locked: true }
    : { highWater: high, floor, locked: false };
}

/** The date on which the floor reached its present level, or null if it has never risen. */
export function lastRaiseOf(days: WalkedDay[], startingFloor: Decimal, floor: Decimal): string | null {
  if (floor.eq(startingFloor)) return null;
  let first = days.length - 1;
  // Days share one Decimal while the floor stands still, which spares most comparisons.
  while (days[first - 1]?.floor === floor || days[first - 1]?.floor.eq(floor)) first -= 1;
  return days[first]?.date ?? null;
}

export function floorUntilTonight(
  { drawdownType }: ParsedPlan,
  today: WalkedDay | undefined,
): Decimal | null {
  return drawdownType !== 'intradayTrailing' && today?.floor.gt(today.openingFloor)
    ? today.openingFloor
    : null;
}
