import { Decimal, ZERO } from './money';
import type { Challenge, Currency, LedgerItem } from './records';

export function isCost({ type }: Pick<LedgerItem, 'type'>): boolean {
  return type === 'fee' || type === 'reset';
}

/** Positive for money received, negative for money spent. */
export function cashFlowOf(item: LedgerItem): Decimal {
  return isCost(item) ? new Decimal(item.amount).neg() : new Decimal(item.amount);
}

/** Payouts less costs, for each currency that the challenges use. */
export function netsOf(challenges: Challenge[], ledger: LedgerItem[]): Map<Currency, Decimal> {
  const currencies = new Map(challenges.map(({ id, currency }) => [id, currency]));
  const nets = new Map(challenges.map(({ currency }) => [currency, ZERO]));
  for (const item of ledger) {
    const currency = currencies.get(item.challengeId);
    if (currency) nets.set(currency, cashFlowOf(item).plus(nets.get(currency) ?? ZERO));
  }
  return nets.size > 0 ? nets : new Map([['USD', ZERO]]);
}

export function costItemOf(ledger: LedgerItem[], { id, costItemId }: Challenge): LedgerItem | undefined {
  return ledger.find((item) => item.id === costItemId && item.challengeId === id && isCost(item));
}

/** A challenge's fees and resets, apart from the one that is its cost. */
export function otherCostsOf(ledger: LedgerItem[], { id, costItemId }: Challenge): LedgerItem[] {
  return ledger.filter((item) => item.id !== costItemId && item.challengeId === id && isCost(item));
}
