import type { Checkpoint, LedgerItem } from './records';

/** The match that first showed the account without a payout. */
export function matchAfter(checkpoints: Checkpoint[], { id }: LedgerItem): Checkpoint | undefined {
  return checkpoints.find(({ payoutIds }) => payoutIds?.includes(id));
}
