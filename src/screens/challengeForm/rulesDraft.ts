import * as z from 'zod';

import { amountField, timeField } from '@/domain/fields';
import { percentOf } from '@/domain/money';
import { canLock, type DrawdownType, type Plan, planConflicts, planFields } from '@/domain/plan';
import type { Currency } from '@/domain/records';
import { isWholeAccount, SIZED_RULES, type SizedRules } from '@/engine';
import { moneyIn } from '@/format/money';
import { amountText, parseAmount, tidy } from '@/input/amount';
import { createFieldReader, hasPercentSign, type Problems } from '@/input/fieldReader';

import { cautionsAbout, type RuleCautions } from './ruleCautions';

/** The rules that are a choice with a default. Parsing picks them out of a plan or a draft. */
const choices = z.object(planFields).pick({
  dailyBasis: true,
  touchBreaches: true,
  dailyAction: true,
  consistencyBasis: true,
  dailyStart: true,
  weekends: true,
  dayCounting: true,
  holidays: true,
});

export type ChosenRule = keyof z.infer<typeof choices>;
export type TypedRule = Exclude<keyof Plan, ChosenRule | 'drawdownType'>;

/** A plan as the form holds it. `rollover` is the typed time of day, and a null zone is the phone's midnight. */
export type RulesDraft = Record<TypedRule, string> &
  Pick<Plan, ChosenRule> & {
    drawdownType: DrawdownType | undefined;
    rolloverZone: string | null | undefined;
    /** What the account size read when each amount was set. */
    sizeWhenSet: SizedRules;
  };

export type RuleProblems = Problems<keyof RulesDraft>;

/** Neither the drawdown type nor the reset is assumed: the wrong one would show room that is not there. */
export function rulesDraftOf(plan: Plan | undefined, decimalSign: string): RulesDraft {
  const amount = (value?: string | null): string => amountText(value, decimalSign);
  return {
    ...choices.parse({ dailyBasis: 'fixed', ...plan }),
    accountSize: amount(plan?.accountSize),
    dailyLoss: amount(plan?.dailyLoss),
    maxDrawdown: amount(plan?.maxDrawdown),
    drawdownType: plan?.drawdownType,
    lockLevel: amount(plan?.lockLevel),
    profitTarget: amount(plan?.profitTarget),
    minDays: String(plan?.minDays ?? 0),
    consistencyPct: amount(plan?.consistencyPct),
    minDayProfit: amount(plan?.minDayProfit),
    timeLimitDays: String(plan?.timeLimitDays ?? ''),
    inactivityDays: String(plan?.inactivityDays ?? ''),
    rollover: plan?.rollover?.time ?? '',
    rolloverZone: plan && (plan.rollover?.zone ?? null),
    sizeWhenSet: Object.fromEntries(SIZED_RULES.map((rule) => [rule, amount(plan?.accountSize)])),
  };
}

export function withRuleChanges(draft: RulesDraft, changes: Partial<RulesDraft>): RulesDraft {
  const sizes = SIZED_RULES.map((rule) => [
    rule,
    rule in changes ? draft.accountSize : draft.sizeWhenSet[rule],
  ]);
  return { ...draft, ...changes, sizeWhenSet: Object.fromEntries(sizes) };
}

/** A number pad has no colon, so "1800", "18.00" and "18" all mean 18:00, as does "6pm". */
function clockText(text: string): string {
  const [, hours, minutes = '00', half] =
    /^(\d{1,2}?)(?:[:.,]?(\d\d))? ?(?:([ap])\.?m?\.?)?$/.exec(tidy(text).toLowerCase()) ?? [];
  if (!hours || (half && Number(hours) > 12)) return text;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : hours;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** An amount that was typed as a percentage follows the size by itself. */
function sizesWhenSet(draft: RulesDraft, decimalSign: string): SizedRules {
  const sizes = SIZED_RULES.filter((rule) => draft.sizeWhenSet[rule] !== draft.accountSize).map((rule) => {
    const size = parseAmount(draft.sizeWhenSet[rule] ?? '', decimalSign);
    return [rule, size.ok && !hasPercentSign(draft[rule]) ? size.value : undefined];
  });
  return Object.fromEntries(sizes);
}

export interface RulesReading {
  /** Null while there is any problem. */
  plan: Plan | null;
  /** The rules that could be read so far. */
  parts: Partial<Plan>;
  problems: RuleProblems;
  cautions: RuleCautions;
}

export function readRules(draft: RulesDraft, decimalSign: string, currency: Currency): RulesReading {
  const read = createFieldReader<keyof RulesDraft>(decimalSign, currency);
  const { dailyBasis, rolloverZone: zone } = draft;
  const accountSize = read.amount('accountSize', amountField, draft.accountSize);

  /** An amount, or a percentage of the account size. */
  function sum(rule: TypedRule, kind: 'limit' | 'goal'): string | undefined {
    if (!hasPercentSign(draft[rule])) return read.amount(rule, amountField, draft[rule]);
    const share = read.percent(rule, draft[rule]);
    return share && accountSize && read.value(rule, amountField, percentOf(accountSize, share, kind));
  }

  function dailyLoss(): string | null | undefined {
    if (read.isNone(draft.dailyLoss)) return null;
    if (dailyBasis !== 'fixed') return read.percent('dailyLoss', draft.dailyLoss);
    const limit = sum('dailyLoss', 'limit');
    const isTooLarge = limit && accountSize && isWholeAccount(limit, accountSize);
    return isTooLarge ? read.refuse('dailyLoss', 'Must be smaller than the account size') : limit;
  }

  function rollover(): Plan['rollover'] | undefined {
    if (zone === undefined) return read.refuse('rolloverZone', "Choose when the firm's day resets");
    if (zone === null) return null;
    const time = read.value('rollover', timeField, clockText(draft.rollover));
    return time === undefined ? undefined : { time, zone };
  }

  const all: { [Rule in keyof Plan]: Plan[Rule] | undefined } = {
    ...choices.parse(draft),
    accountSize,
    dailyLoss: dailyLoss(),
    maxDrawdown: sum('maxDrawdown', 'limit'),
    drawdownType: read.value('drawdownType', planFields.drawdownType, draft.drawdownType),
    lockLevel: canLock(draft.drawdownType)
      ? read.optionalAmount('lockLevel', amountField, draft.lockLevel)
      : null,
    profitTarget: draft.profitTarget.trim() === '' ? null : sum('profitTarget', 'goal'),
    minDays: read.count('minDays', planFields.minDays, draft.minDays.trim() || '0'),
    consistencyPct:
      draft.consistencyPct.trim() === '' ? null : read.percent('consistencyPct', draft.consistencyPct),
    minDayProfit: read.optionalAmount('minDayProfit', amountField, draft.minDayProfit),
    timeLimitDays: read.count('timeLimitDays', planFields.timeLimitDays, draft.timeLimitDays),
    inactivityDays: read.count('inactivityDays', planFields.inactivityDays, draft.inactivityDays),
    rollover: rollover(),
  };

  const parts: Partial<Plan> = Object.fromEntries(
    Object.entries(all).filter(([, value]) => value !== undefined),
  );
  const problems = { ...planConflicts(parts), ...read.problems };
  // Each part is undefined only where a problem has been noted.
  const plan = Object.keys(problems).length === 0 ? (parts as Plan) : null;
  const cautions = cautionsAbout(parts, sizesWhenSet(draft, decimalSign), moneyIn(currency), decimalSign);
  return { plan, parts, problems, cautions };
}
