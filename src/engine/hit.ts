import type { Decimal } from '@/domain/money';

import type { Rules } from './rules';

/** A level is hit by a value below it, or on it where touching counts. */
export function hits(rules: Rules, value: Decimal, level: Decimal): boolean {
  return rules.plan.touchBreaches ? value.lte(level) : value.lt(level);
}
