import type { Decimal } from '@/domain/money';

import type { Rules } from './rules';

/** The high-water mark and the floor that hangs from it. */
export interface Trail {
  highWater: Decimal;
  floor: Decimal;
  locked: boolean;
}

/** The mark starts at the account size, so a losing first day cannot sink the floor. */
export function startingTrail({ accountSize, maxDrawdown }: Rules): Trail {
  return { highWater: accountSize, floor: accountSize.minus(maxDrawdown), locked: false };
}

/** The trail once the account has reached `high`. It is the same object when that is no new high. */
export function trailAfter(rules: Rules, trail: Trail, high: Decimal): Trail {
  if (high.lte(trail.highWater)) return trail;
  if (trail.locked || rules.plan.drawdownType === 'static') {
    return { highWater: high, floor: trail.floor, locked: trail.locked };
  }

  const floor = high.minus(rules.maxDrawdown);
  return rules.lockLevel?.lte(floor)
    ? { highWater: high, floor: rules.lockLevel, locked: true }
    : { highWater: high, floor, locked: false };
}
