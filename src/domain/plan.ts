import * as z from 'zod';

import { amountField, countField, percentField, problemWith, timeField } from './fields';
import { Decimal } from './money';
import { isKnownZone } from './zones';

const MOST_DAYS = 9999;

/** A field with a default may be absent from a backup; the default is the plainest reading of the rule. */
export const planFields = {
  accountSize: amountField,
  /** Money on the `fixed` basis, a percentage on `startOfDayBalance`. */
  dailyLoss: amountField.nullable(),
  dailyBasis: z.enum(['fixed', 'startOfDayBalance']),
  maxDrawdown: amountField,
  drawdownType: z.enum(['static', 'eodTrailing', 'intradayTrailing', 'locking'], 'Choose a drawdown type'),
  lockLevel: amountField.nullable(),
  /** Null on a funded account, which has nothing to pass. */
  profitTarget: amountField.nullable(),
  minDays: countField(0, MOST_DAYS),
  consistencyPct: percentField.nullable(),
  touchBreaches: z.boolean().default(false),
  dailyAction: z.enum(['breach', 'pause']).default('breach'),
  consistencyBasis: z.enum(['netProfit', 'winningDays', 'targetCap']).default('netProfit'),
  minDayProfit: amountField.nullable().default(null),
  timeLimitDays: countField(1, MOST_DAYS).nullable().default(null),
  inactivityDays: countField(1, MOST_DAYS).nullable().default(null),
  rollover: z
    .object({ time: timeField, zone: z.string().refine(isKnownZone, 'Use a known time zone') })
    .nullable()
    .default(null),
  /** What the daily limit is measured from: the opening balance, the opening equity or the higher. */
  dailyStart: z.enum(['balance', 'equity', 'higher']).default('balance'),
  /** Saturday and Sunday are sessions too. */
  weekends: z.boolean().default(false),
  /** What makes a trading day: its closed result, opening a position, or its result once the day has reset. */
  dayCounting: z.enum(['result', 'opening', 'reset']).default('result'),
  /** Whose closed days are no sessions. On `futuresJoined` a short session shares the next one's daily limit. */
  holidays: z.enum(['none', 'futures', 'futuresJoined']).default('none'),
};

const planShape = z.object(planFields);

export type Plan = z.infer<typeof planShape>;
export type DrawdownType = Plan['drawdownType'];
export type PlanProblems = Partial<Record<keyof Plan, string>>;

export function canLock(drawdownType: DrawdownType | null | undefined): boolean {
  return drawdownType === 'locking' || drawdownType === 'intradayTrailing';
}

/** Where the floor stands before any trade. It takes a plan as stored or as parsed. */
export function startingFloorOf(plan: Record<'accountSize' | 'maxDrawdown', Decimal | string>): Decimal {
  return Decimal.sub(plan.accountSize, plan.maxDrawdown);
}

/** Rules that span fields. It takes a part of a plan, so that a form can check whatever is valid so far. */
export function planConflicts(plan: Partial<Plan>): PlanProblems {
  const { accountSize, maxDrawdown, drawdownType, lockLevel, dailyLoss, dailyBasis } = plan;
  const problems: PlanProblems = {};

  const percentProblem =
    dailyBasis === 'startOfDayBalance' && dailyLoss && problemWith(percentField, dailyLoss);
  if (percentProblem) problems.dailyLoss = percentProblem;

  if (accountSize && maxDrawdown) {
    const startingFloor = startingFloorOf({ accountSize, maxDrawdown });
    if (startingFloor.lte(0)) problems.maxDrawdown = 'Must be smaller than the account size';
    else if (lockLevel && startingFloor.gte(lockLevel)) {
      problems.lockLevel = 'Must be above the starting floor (account size less max drawdown)';
    }
  }

  if (drawdownType === 'locking' && lockLevel === null)
    problems.lockLevel = 'A locking floor needs a lock level';
  if (lockLevel && !canLock(drawdownType))
    problems.lockLevel = 'Only a locking or intraday floor has a lock level';
  return problems;
}

export const planSchema = planShape.superRefine((plan, context) => {
  for (const [field, message] of Object.entries(planConflicts(plan))) {
    context.addIssue({ code: 'custom', path: [field], message });
  }
});
