import { Decimal, fractionOf } from '@/domain/money';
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

export interface FirmPreset extends Omit<FirmSource, 'terms' | 'programmes'> {
  plans: PresetPlan[];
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

function figureFor(figure: Terms['maxDrawdown'], size: number): string {
  const found = typeof figure === 'string' ? figure : figure[size];
  if (found === undefined) throw new Error(`A preset lacks a figure for size ${size}`);
  return found;
}

function dollars(figure: Terms['maxDrawdown'], size: number): string {
  const found = figureFor(figure, size);
  return found.endsWith('%') ? fractionOf(found.slice(0, -1)).times(size).toFixed() : found;
}

function dailyRules(terms: Terms, size: number): Pick<Plan, 'dailyLoss' | 'dailyBasis' | 'dailyAction'> {
  const { dailyLoss, dailyBasis, dailyAction } = terms;
  if (dailyLoss === null) return { dailyLoss, dailyBasis: 'fixed', dailyAction: 'breach' };
  const limit =
    dailyBasis === 'fixed' ? dollars(dailyLoss, size) : figureFor(dailyLoss, size).replace('%', '');
  return { dailyLoss: limit, dailyBasis, dailyAction };
}

function rulesFor(terms: Terms, size: number, target: string): Plan {
  const lockAbove = terms.lockAboveSize === 'target' ? target : terms.lockAboveSize;
  return {
    accountSize: String(size),
    ...dailyRules(terms, size),
    maxDrawdown: dollars(terms.maxDrawdown, size),
    drawdownType: terms.drawdownType,
    lockLevel: lockAbove && new Decimal(dollars(lockAbove, size)).plus(size).toFixed(),
    profitTarget: dollars(target, size),
    minDays: terms.minDays,
    consistencyPct: terms.consistencyPct,
    touchBreaches: terms.touchBreaches,
    consistencyBasis: terms.consistencyBasis,
    minDayProfit: terms.minDayProfit && dollars(terms.minDayProfit, size),
    timeLimitDays: terms.timeLimitDays,
    inactivityDays: terms.inactivityDays,
    rollover: terms.rollover,
  };
}

/** One plan for each programme, size and phase. A programme's terms override its firm's. */
export function expandFirm({ terms: firmTerms, programmes, ...firm }: FirmSource): FirmPreset {
  const plans = programmes.flatMap(({ id, name, ...ownTerms }) => {
    const terms = { ...USUAL_TERMS, ...firmTerms, ...ownTerms } as Terms;
    return terms.sizes.flatMap((size) => {
      const planId = (phase: number): string => `${firm.id}-${id}-${size}-${phase}`;
      return terms.targets.map((target, index) => ({
        id: planId(index + 1),
        programme: name,
        size: String(size),
        phase: index + 1,
        nextPlanId: index + 1 < terms.targets.length ? planId(index + 2) : null,
        rules: rulesFor(terms, terms.phaseSizes?.[index] ?? size, target),
      }));
    });
  });
  return { ...firm, plans };
}
