import type { Clock } from '@/domain/clock';
import type { Records } from '@/domain/records';
import type { Money } from '@/format/money';
import type { ChallengeView } from '@/state/selectors';

/** All that a sheet is read against. */
export interface SheetContext {
  view: ChallengeView & { clock: Clock; money: Money };
  records: Records;
  decimalSign: string;
  /** For the record that it may add. */
  newId: string;
}
