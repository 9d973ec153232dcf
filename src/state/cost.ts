import { costItemOf } from '@/domain/ledger';
import { numberIfFree, withNumbers } from '@/domain/numbering';
import type { Challenge, LedgerItem } from '@/domain/records';

import { inOrder, putChallenge, putLedgerItem, removeLedgerItem } from './changes';
import type { Change } from './store';

/** `id` and `type` are for an item that does not exist yet. */
export type Cost = Pick<LedgerItem, 'id' | 'type' | 'amount'>;

/** Saves a challenge with the one ledger item that is its cost, dated at the start unless it was moved. */
export function putChallengeAndCost(challenge: Challenge, cost: Cost | null): Change {
  return (records) => {
    const { id: challengeId, startDate } = challenge;
    const before = records.challenges.find(({ id }) => id === challengeId);
    const old = before && costItemOf(records.ledger, before);
    const date = old && old.date !== before.startDate ? old.date : startDate;
    const item = cost && { ...cost, challengeId, note: '', ...old, amount: cost.amount, date };
    const number = numberIfFree(records.challenges, challenge);
    return inOrder(
      putChallenge({ ...challenge, number, costItemId: item?.id ?? null }),
      (latest) => ({ ...latest, challenges: withNumbers(latest.challenges) }),
      item ? putLedgerItem(item) : old && removeLedgerItem(old),
    )(records);
  };
}
