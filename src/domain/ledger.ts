import { Decimal, ZERO } from './money';
import type { LedgerItem } from './records';

/** Positive for money received, negative for money spent. */
export function cashFlowOf({ type, amount }: LedgerItem): Decimal {
  return type === 'payout' || type === 'refund' ? new Decimal(amount) : new Decimal(amount).neg();
}

export function netOf(ledger: LedgerItem[]): Decimal {
  return ledger.reduce((net, item) => net.plus(cashFlowOf(item)), ZERO);
}

/** A challenge's cost is the first fee recorded for it. */
export function costItemOf(ledger: LedgerItem[], challengeId: string): LedgerItem | undefined {
  return ledger.find((item) => item.challengeId === challengeId && item.type === 'fee');
}
