import { Decimal, decimalOrNull, fractionOf } from '@/domain/money';
import type { Plan } from '@/domain/plan';

/** A plan with its amounts parsed, once, before the walk. */
export interface Rules {
  plan: Plan;
  accountSize: Decimal;
  maxDrawdown: Decimal;
  lockLevel: Decimal | null;
  profitTarget: Decimal;
  /** Money on the fixed basis; otherwise a fraction of the opening balance. */
  dailyLoss: Decimal | null;
  /** The best day's allowed share, as a fraction. */
  consistency: Decimal | null;
  minDayProfit: Decimal | null;
}

export function parseRules(plan: Plan): Rules {
  const { dailyLoss, dailyBasis, consistencyPct } = plan;
  return {
    plan,
    accountSize: new Decimal(plan.accountSize),
    maxDrawdown: new Decimal(plan.maxDrawdown),
    lockLevel: decimalOrNull(plan.lockLevel),
    profitTarget: new Decimal(plan.profitTarget),
    dailyLoss:
      dailyLoss === null || dailyBasis === 'fixed' ? decimalOrNull(dailyLoss) : fractionOf(dailyLoss),
    consistency: consistencyPct === null ? null : fractionOf(consistencyPct),
    minDayProfit: decimalOrNull(plan.minDayProfit),
  };
}
