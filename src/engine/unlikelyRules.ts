import { Decimal, fractionOf } from '@/domain/money';
import type { Plan } from '@/domain/plan';

type Amount = 'maxDrawdown' | 'dailyLoss' | 'profitTarget';

/** `meant` is the likelier figure, or the drawdown that a daily limit exceeds. */
type Unlikely = { rule: Amount; kind: 'percentage' | 'level' | 'aboveDrawdown'; meant: Decimal };

/** Rules that are possible, but more likely a slip. */
export function unlikelyRules(parts: Partial<Plan>): Unlikely[] {
  const { accountSize, maxDrawdown, profitTarget, dailyLoss, dailyBasis } = parts;
  if (!accountSize) return [];
  const size = new Decimal(accountSize);
  const asPercentage = (figure: string): Decimal => size.times(fractionOf(figure));
  const found: Unlikely[] = [];

  const amounts = { maxDrawdown, profitTarget, dailyLoss: dailyBasis === 'fixed' ? dailyLoss : null };
  for (const [rule, amount] of Object.entries(amounts) as [Amount, string | null | undefined][]) {
    if (amount && Decimal.min(25, size.div(200)).gte(amount)) {
      found.push({ rule, kind: 'percentage', meant: asPercentage(amount) });
    }
  }
  if (maxDrawdown && size.div(2).lt(maxDrawdown) && size.gt(maxDrawdown)) {
    found.push({ rule: 'maxDrawdown', kind: 'level', meant: size.minus(maxDrawdown) });
  }
  if (profitTarget && size.lt(profitTarget)) {
    found.push({ rule: 'profitTarget', kind: 'level', meant: Decimal.sub(profitTarget, size) });
  }
  const dailyLimit = dailyLoss && (dailyBasis === 'fixed' ? new Decimal(dailyLoss) : asPercentage(dailyLoss));
  if (dailyLimit && maxDrawdown && dailyLimit.gt(maxDrawdown)) {
    found.push({ rule: 'dailyLoss', kind: 'aboveDrawdown', meant: new Decimal(maxDrawdown) });
  }
  return found;
}
