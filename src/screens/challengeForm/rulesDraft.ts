import { amountField, percentField, timeField } from '@/domain/fields';
import { canLock, type DrawdownType, type Plan, planConflicts, planFields, planSchema } from '@/domain/plan';
import { amountText } from '@/format/amount';
import { createFieldReader, type Problems, withoutPercentSign } from '@/format/fieldReader';

type Chosen = 'dailyBasis' | 'touchBreaches' | 'dailyAction' | 'consistencyBasis';
export type TypedRule = Exclude<keyof Plan, Chosen | 'drawdownType'>;

/** A plan as the form holds it. `rollover` is the typed time of day. */
export type RulesDraft = Record<TypedRule, string> &
  Pick<Plan, Chosen> & { drawdownType: DrawdownType | undefined; rolloverZone: string | null };

export type RuleProblems = Problems<keyof Plan>;

/** No drawdown type is assumed: the wrong one would show room that is not there. */
export function rulesDraftOf(plan: Plan | undefined, decimalSign: string): RulesDraft {
  const amount = (value: string | null = null): string => amountText(value, decimalSign);
  return {
    accountSize: amount(plan?.accountSize),
    dailyLoss: amount(plan?.dailyLoss),
    dailyBasis: plan?.dailyBasis ?? 'fixed',
    maxDrawdown: amount(plan?.maxDrawdown),
    drawdownType: plan?.drawdownType,
    lockLevel: amount(plan?.lockLevel),
    profitTarget: amount(plan?.profitTarget),
    minDays: String(plan?.minDays ?? 0),
    consistencyPct: amount(plan?.consistencyPct),
    touchBreaches: planFields.touchBreaches.parse(plan?.touchBreaches),
    dailyAction: planFields.dailyAction.parse(plan?.dailyAction),
    consistencyBasis: planFields.consistencyBasis.parse(plan?.consistencyBasis),
    minDayProfit: amount(plan?.minDayProfit),
    timeLimitDays: String(plan?.timeLimitDays ?? ''),
    inactivityDays: String(plan?.inactivityDays ?? ''),
    rollover: plan?.rollover?.time ?? '00:00',
    rolloverZone: plan?.rollover?.zone ?? null,
  };
}

/** A number pad has no colon, so "1800", "18.00" and "18" all mean 18:00. */
function clockText(text: string): string {
  const [, hours, minutes = '00'] = /^(\d{1,2}?)(?:[:.,]?(\d\d))?$/.exec(text.trim()) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : text;
}

export interface RulesReading {
  /** Null while there is any problem. */
  plan: Plan | null;
  /** The rules that could be read so far. */
  parts: Partial<Plan>;
  problems: RuleProblems;
}

export function readRules(draft: RulesDraft, decimalSign: string): RulesReading {
  const read = createFieldReader<keyof Plan>(decimalSign);
  const { dailyBasis, touchBreaches, dailyAction, consistencyBasis, rolloverZone: zone } = draft;
  const dailyLoss = dailyBasis === 'fixed' ? draft.dailyLoss : withoutPercentSign(draft.dailyLoss);
  const time = zone === null ? undefined : read.value('rollover', timeField, clockText(draft.rollover));

  const parts: Partial<Plan> = {
    accountSize: read.amount('accountSize', amountField, draft.accountSize),
    dailyLoss: read.optionalAmount('dailyLoss', amountField, dailyLoss),
    dailyBasis,
    maxDrawdown: read.amount('maxDrawdown', amountField, draft.maxDrawdown),
    drawdownType: read.value('drawdownType', planFields.drawdownType, draft.drawdownType),
    lockLevel: canLock(draft.drawdownType)
      ? read.optionalAmount('lockLevel', amountField, draft.lockLevel)
      : null,
    profitTarget: read.amount('profitTarget', amountField, draft.profitTarget),
    minDays: read.count('minDays', planFields.minDays, draft.minDays.trim() || '0'),
    consistencyPct: read.optionalAmount(
      'consistencyPct',
      percentField,
      withoutPercentSign(draft.consistencyPct),
    ),
    touchBreaches,
    dailyAction,
    consistencyBasis,
    minDayProfit: read.optionalAmount('minDayProfit', amountField, draft.minDayProfit),
    timeLimitDays: read.count('timeLimitDays', planFields.timeLimitDays, draft.timeLimitDays),
    inactivityDays: read.count('inactivityDays', planFields.inactivityDays, draft.inactivityDays),
    rollover: zone && time ? { time, zone } : null,
  };

  const problems = { ...planConflicts(parts), ...read.problems };
  return { plan: Object.keys(problems).length === 0 ? planSchema.parse(parts) : null, parts, problems };
}
