import { Decimal, percentOf } from '@/domain/money';
import type { Plan } from '@/domain/plan';

import type { FirmSource, Terms } from './schema';

export interface PresetPlan {
  /** Stored in challenges, so it never changes. */
  id: string;
  programme: string;
  /** The size that the firm sells. A phase may trade a smaller account. */
  size: string;
  phase: number;
  nextPlanId: string | null;
  rules: Plan;
}

export interface Programme {
  /** What the ids of its plans begin with. */
  id: string;
  name: string;
  isRetired: boolean;
  /** The sizes sold. */
  sizes: string[];
  /** Those of its largest tier. Tiers differ only in their figures. */
  terms: Terms;
  /** All its terms are percentages, so it has plans at any size. */
  isScalable: boolean;
  /** One for each phase, worked out on first use. None at a size that it cannot have. */
  plansAt(size: string): PresetPlan[];
}

const USUAL_TERMS: Partial<Terms> = {
  phaseSizes: null,
  lockAboveSize: null,
  dailyLoss: null,
  dailyBasis: 'fixed',
  dailyAction: 'breach',
  minDays: 0,
  minDayProfit: null,
  consistencyPct: null,
  consistencyBasis: 'netProfit',
  touchBreaches: true,
  timeLimitDays: null,
  inactivityDays: null,
};

function figureFor(figure: Terms['maxDrawdown'], size: string): string {
  const found = typeof figure === 'string' ? figure : figure[size];
  if (found === undefined) throw new Error(`A preset lacks a figure for size ${size}`);
  return found;
}

function amountFor(figure: Terms['maxDrawdown'], size: string, kind: 'limit' | 'goal'): string {
  const found = figureFor(figure, size);
  return found.endsWith('%') ? percentOf(size, found.slice(0, -1), kind) : found;
}

function dailyRules(terms: Terms, size: string): Pick<Plan, 'dailyLoss' | 'dailyBasis' | 'dailyAction'> {
  const { dailyLoss, dailyBasis, dailyAction } = terms;
  if (dailyLoss === null) return { dailyLoss, dailyBasis: 'fixed', dailyAction };
  const limit =
    dailyBasis === 'fixed'
      ? amountFor(dailyLoss, size, 'limit')
      : figureFor(dailyLoss, size).replace('%', '');
  return { dailyLoss: limit, dailyBasis, dailyAction };
}

function rulesFor(firm: FirmSource, terms: Terms, size: string, target: string): Plan {
  const lockAbove = terms.lockAboveSize === 'target' ? target : terms.lockAboveSize;
  return {
    accountSize: size,
    ...dailyRules(terms, size),
    maxDrawdown: amountFor(terms.maxDrawdown, size, 'limit'),
    drawdownType: terms.drawdownType,
    lockLevel: lockAbove && new Decimal(amountFor(lockAbove, size, 'goal')).plus(size).toFixed(),
    profitTarget: amountFor(target, size, 'goal'),
    minDays: terms.minDays,
    consistencyPct: terms.consistencyPct,
    touchBreaches: terms.touchBreaches,
    consistencyBasis: terms.consistencyBasis,
    minDayProfit: terms.minDayProfit && amountFor(terms.minDayProfit, size, 'goal'),
    timeLimitDays: terms.timeLimitDays,
    inactivityDays: terms.inactivityDays,
    rollover: terms.rollover,
    dailyStart: firm.dailyStart,
    weekends: firm.weekends,
    dayCounting: firm.dayCounting,
    holidays: firm.holidays,
  };
}

function isAllPercentages(terms: Terms): boolean {
  const { targets, maxDrawdown, dailyLoss, minDayProfit, lockAboveSize, phaseSizes } = terms;
  return [...targets, maxDrawdown, dailyLoss, minDayProfit, lockAboveSize, phaseSizes].every(
    (figure) => figure === null || (typeof figure === 'string' && figure.endsWith('%')),
  );
}

/** A programme's terms override its firm's. Those listed under one name are its tiers, smallest sizes first. */
export function expandProgrammes(firm: FirmSource): Programme[] {
  return [...new Map(firm.programmes.map((each) => [each.name, each])).values()].map((largest) => {
    const termsOf = (own: Partial<Terms>): Terms => ({ ...USUAL_TERMS, ...firm.terms, ...own }) as Terms;
    const { name } = largest;
    const id = `${firm.id}-${largest.id}`;
    const listed = firm.programmes.filter((each) => each.name === name);
    const tiers = listed.map(termsOf);
    const sizes = tiers.flatMap((tier) => tier.sizes.map(String));
    const isScalable = tiers.every(isAllPercentages);
    const bySize = new Map<string, PresetPlan[]>();

    function expandAt(size: string): PresetPlan[] {
      const terms = tiers.find((tier) => Decimal.max(...tier.sizes).gte(size)) ?? termsOf(largest);
      return terms.targets.map((target, index) => ({
        id: `${id}-${size}-${index + 1}`,
        programme: name,
        size,
        phase: index + 1,
        nextPlanId: index + 1 < terms.targets.length ? `${id}-${size}-${index + 2}` : null,
        rules: rulesFor(firm, terms, String(terms.phaseSizes?.[index] ?? size), target),
      }));
    }

    return {
      id,
      name,
      isRetired: listed.some(({ retired }) => retired),
      sizes,
      terms: termsOf(largest),
      isScalable,
      plansAt(size) {
        const plans = bySize.get(size) ?? (isScalable || sizes.includes(size) ? expandAt(size) : []);
        bySize.set(size, plans);
        return plans;
      },
    };
  });
}
