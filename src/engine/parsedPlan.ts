import { Decimal, decimalOrNull, fractionOf } from '@/domain/money';
import type { Plan } from '@/domain/plan';

interface Amounts {
  accountSize: Decimal;
  maxDrawdown: Decimal;
  lockLevel: Decimal | null;
  /** 0 with no target. */
  profitTarget: Decimal;
  /** Money on the fixed basis; otherwise a fraction of the day's base. */
  dailyLoss: Decimal | null;
  /** The best day's allowed share, as a fraction. */
  consistency: Decimal | null;
  minDayProfit: Decimal | null;
}

/** A plan with its amounts parsed, once, before the walk. */
export type ParsedPlan = Omit<Plan, keyof Amounts> & Amounts;

export function parsePlan(rules: Plan): ParsedPlan {
  const { dailyLoss, dailyBasis, consistencyPct } = rules;
  return {
    ...rules,
    accountSize: new Decimal(rules.accountSize),
    maxDrawdown: new Decimal(rules.maxDrawdown),
    lockLevel: decimalOrNull(rules.lockLevel),
    profitTarget: new Decimal(rules.profitTarget ?? 0),
    dailyLoss:
      dailyLoss === null || dailyBasis === 'fixed' ? decimalOrNull(dailyLoss) : fractionOf(dailyLoss),
    consistency: consistencyPct && rules.profitTarget ? fractionOf(consistencyPct) : null,
    minDayProfit: decimalOrNull(rules.minDayProfit),
  };
}
