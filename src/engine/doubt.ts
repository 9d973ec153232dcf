import type { Decimal } from '@/domain/money';

import type { Trail } from './floor';
import { hits } from './hit';
import type { Rules } from './rules';
import type { Doubt } from './types';

/** Why a day's figures cannot prove that an intraday floor held, or null when they can. */
export function doubtAbout(
  rules: Rules,
  hasPeak: boolean,
  low: Decimal | null,
  atOpen: Trail,
  atClose: Trail,
): Doubt['reason'] | null {
  if (!hasPeak && !atOpen.locked) return 'noPeak';
  return low !== null && hits(rules, low, atClose.floor) ? 'low' : null;
}
