import { Decimal, decimalOrNull, fractionOf } from '@/domain/money';
import { type Plan, startingFloorOf } from '@/domain/plan';

interface Amounts {
  accountSize: Decimal;
  maxDrawdown: Decimal;
  startingFloor: Decimal;
  lockLevel: Decimal | null;
  /** 0 with no target. */
  profitTarget: Decimal;
  /** Money on the fixed basis; otherwise a fraction of the day's base. */
  dailyLoss: Decimal | null;
  /** No result above this hits the daily limit of a day that opens above the floor. */
  surelyAllowed: Decimal | null;
  /** The best day's allowed share, as a fraction. */
  consistency: Decimal | null;
  minDayProfit: Decimal | null;
}

/** A plan with its amounts parsed, once, before the walk. */
export type ParsedPlan = Omit<Plan, keyof Amounts> & Amounts;

export function parsePlan(rules: Plan): ParsedPlan {
  const { dailyLoss, dailyBasis, consistencyPct } = rules;
  const startingFloor = startingFloorOf(rules);
  const limit =
    dailyLoss === null || dailyBasis === 'fixed' ? decimalOrNull(dailyLoss) : fractionOf(dailyLoss);
  const amounts: Amounts = {
    accountSize: new Decimal(rules.accountSize),
    maxDrawdown: new Decimal(rules.maxDrawdown),
    startingFloor,
    lockLevel: decimalOrNull(rules.lockLevel),
    profitTarget: new Decimal(rules.profitTarget ?? 0),
    dailyLoss: limit,
    surelyAllowed: limit && (dailyBasis === 'fixed' ? limit : limit.times(startingFloor)).neg(),
    consistency: consistencyPct && rules.profitTarget ? fractionOf(consistencyPct) : null,
    minDayProfit: decimalOrNull(rules.minDayProfit),
  };
  // A spread would give each result a shape of its own, which slows every read of it in the walk.
  return Object.assign({}, rules, amounts);
}
