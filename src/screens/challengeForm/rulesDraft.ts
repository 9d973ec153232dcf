import { amountField, timeField } from '@/domain/fields';
import { Decimal, percentOf } from '@/domain/money';
import { canLock, type DrawdownType, type Plan, planConflicts, planFields } from '@/domain/plan';
import { unlikelyRules } from '@/engine';
import { type Money, percent } from '@/format/money';
import { amountText, tidy } from '@/input/amount';
import { createFieldReader, hasPercentSign, type Problems } from '@/input/fieldReader';

export type ChosenRule =
  | 'dailyBasis'
  | 'touchBreaches'
  | 'dailyAction'
  | 'consistencyBasis'
  | 'dailyStart'
  | 'weekends'
  | 'dayCounting'
  | 'holidays';
export type TypedRule = Exclude<keyof Plan, ChosenRule | 'drawdownType'>;

/** A plan as the form holds it. `rollover` is the typed time of day, and a null zone is the phone's midnight. */
export type RulesDraft = Record<TypedRule, string> &
  Pick<Plan, ChosenRule> & {
    drawdownType: DrawdownType | undefined;
    rolloverZone: string | null | undefined;
  };

export type RuleProblems = Problems<keyof RulesDraft>;

/** Neither the drawdown type nor the reset is assumed: the wrong one would show room that is not there. */
export function rulesDraftOf(plan: Plan | undefined, decimalSign: string): RulesDraft {
  const amount = (value?: string | null): string => amountText(value, decimalSign);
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
    dailyStart: planFields.dailyStart.parse(plan?.dailyStart),
    weekends: planFields.weekends.parse(plan?.weekends),
    dayCounting: planFields.dayCounting.parse(plan?.dayCounting),
    holidays: planFields.holidays.parse(plan?.holidays),
    minDayProfit: amount(plan?.minDayProfit),
    timeLimitDays: String(plan?.timeLimitDays ?? ''),
    inactivityDays: String(plan?.inactivityDays ?? ''),
    rollover: plan?.rollover?.time ?? '',
    rolloverZone: plan && (plan.rollover?.zone ?? null),
  };
}

/** A number pad has no colon, so "1800", "18.00" and "18" all mean 18:00. */
function clockText(text: string): string {
  const [, hours, minutes = '00'] = /^(\d{1,2}?)(?:[:.,]?(\d\d))?$/.exec(tidy(text)) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : text;
}

function cautionsAbout(parts: Partial<Plan>, money: Money): RuleProblems {
  const names = { maxDrawdown: 'max drawdown', dailyLoss: 'daily limit', profitTarget: 'profit target' };
  const cautions = unlikelyRules(parts).map(({ rule, kind, meant }) => {
    const figure = parts[rule] ?? '0';
    const typed = `The ${names[rule]} is ${money.plain(figure)}`;
    const caution = {
      percentage: `${typed}, not ${percent(figure)}, which would be ${money.plain(meant)}.`,
      level: `${typed}, which looks like ${rule === 'maxDrawdown' ? 'the floor' : 'a balance'}. Did you mean ${money.plain(meant)}?`,
      aboveDrawdown: `The daily limit is above the max drawdown of ${money.plain(meant)}.`,
    }[kind];
    return [rule, caution];
  });
  return Object.fromEntries(cautions);
}

export interface RulesReading {
  /** Null while there is any problem. */
  plan: Plan | null;
  /** The rules that could be read so far. */
  parts: Partial<Plan>;
  problems: RuleProblems;
  cautions: RuleProblems;
}

export function readRules(draft: RulesDraft, decimalSign: string, money: Money): RulesReading {
  const read = createFieldReader<keyof RulesDraft>(decimalSign);
  const {
    dailyBasis,
    touchBreaches,
    dailyAction,
    consistencyBasis,
    dailyStart,
    weekends,
    dayCounting,
    holidays,
    rolloverZone: zone,
  } = draft;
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
    const isWholeAccount = limit && accountSize && new Decimal(limit).gte(accountSize);
    return isWholeAccount ? read.refuse('dailyLoss', 'Must be smaller than the account size') : limit;
  }

  function rollover(): Plan['rollover'] | undefined {
    if (zone === undefined) return read.refuse('rolloverZone', "Choose when the firm's day resets");
    if (zone === null) return null;
    const time = read.value('rollover', timeField, clockText(draft.rollover));
    return time === undefined ? undefined : { time, zone };
  }

  const all: { [Rule in keyof Plan]: Plan[Rule] | undefined } = {
    accountSize,
    dailyLoss: dailyLoss(),
    dailyBasis,
    maxDrawdown: sum('maxDrawdown', 'limit'),
    drawdownType: read.value('drawdownType', planFields.drawdownType, draft.drawdownType),
    lockLevel: canLock(draft.drawdownType)
      ? read.optionalAmount('lockLevel', amountField, draft.lockLevel)
      : null,
    profitTarget: sum('profitTarget', 'goal'),
    minDays: read.count('minDays', planFields.minDays, draft.minDays.trim() || '0'),
    consistencyPct:
      draft.consistencyPct.trim() === '' ? null : read.percent('consistencyPct', draft.consistencyPct),
    touchBreaches,
    dailyAction,
    consistencyBasis,
    minDayProfit: read.optionalAmount('minDayProfit', amountField, draft.minDayProfit),
    timeLimitDays: read.count('timeLimitDays', planFields.timeLimitDays, draft.timeLimitDays),
    inactivityDays: read.count('inactivityDays', planFields.inactivityDays, draft.inactivityDays),
    rollover: rollover(),
    dailyStart,
    weekends,
    dayCounting,
    holidays,
  };

  const parts: Partial<Plan> = Object.fromEntries(
    Object.entries(all).filter(([, value]) => value !== undefined),
  );
  const problems = { ...planConflicts(parts), ...read.problems };
  // Each part is undefined only where a problem has been noted.
  const plan = Object.keys(problems).length === 0 ? (parts as Plan) : null;
  return { plan, parts, problems, cautions: cautionsAbout(parts, money) };
}
