import type { Plan } from '@/domain/plan';
import { rescaledRules, type SizedRules, type Slip, unlikelyRules } from '@/engine';
import { type Money, percent } from '@/format/money';
import { amountText } from '@/input/amount';

type Rule = keyof Plan;

/** The one tap that mends a slip: its button, and the text that it puts in each field. */
export type Remedy = { label: string; texts: Record<string, string> };
type RuleCaution = { message: string; remedy?: Remedy };
export type RuleCautions = Partial<Record<Rule, RuleCaution>>;

const NAMES: Partial<Record<string, string>> = {
  accountSize: 'account size',
  maxDrawdown: 'max drawdown',
  lockLevel: 'lock level',
  dailyLoss: 'daily limit',
  profitTarget: 'profit target',
  minDayProfit: "day's least profit",
  consistencyPct: 'consistency',
  rollover: 'reset time',
};

function slipCaution(
  rule: Rule,
  { kind, meant }: Slip,
  parts: Partial<Plan>,
  money: Money,
  decimalSign: string,
): RuleCaution {
  const isShare = rule === 'consistencyPct' || (rule === 'dailyLoss' && parts.dailyBasis !== 'fixed');
  const write = kind === 'morning' ? String : isShare ? percent : money.plain;
  const typed = String(kind === 'morning' ? parts.rollover?.time : parts[rule]);
  const why = {
    percentage: `not ${typed}%`,
    low: 'which is unusually low',
    high: rule === 'dailyLoss' ? 'which is above the max drawdown' : 'which is unusually high',
    morning: 'in the morning',
  }[kind];
  const message = `The ${NAMES[rule]} is ${write(typed)}, ${why}.`;
  if (!meant) return { message };
  return {
    message: `${message} Did you mean ${write(meant)}?`,
    remedy: {
      label: `Use ${write(meant)}${kind === 'percentage' ? ` (${typed}%)` : ''}`,
      texts: { [rule]: kind === 'morning' ? meant : amountText(meant, decimalSign) },
    },
  };
}

export function cautionsAbout(
  parts: Partial<Plan>,
  sizeWhenSet: SizedRules,
  money: Money,
  decimalSign: string,
): RuleCautions {
  const rescaled = rescaledRules(parts, sizeWhenSet);
  const cautions: RuleCautions = {};
  for (const [rule, slip] of Object.entries(unlikelyRules(parts)) as [Rule, Slip | null][]) {
    if (slip && !(rule in rescaled)) cautions[rule] = slipCaution(rule, slip, parts, money, decimalSign);
  }
  const outdated = Object.entries(rescaled);
  if (parts.accountSize && outdated.length > 0) {
    cautions.accountSize ??= {
      message: `The size changed, but these did not: ${outdated.map(([rule]) => NAMES[rule]).join(', ')}.`,
      remedy: {
        label: `Scale to ${money.size(parts.accountSize)}`,
        texts: Object.fromEntries(outdated.map(([rule, amount]) => [rule, amountText(amount, decimalSign)])),
      },
    };
  }
  return cautions;
}
