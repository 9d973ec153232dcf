import isEqual from 'fast-deep-equal';

import type { Plan } from '@/domain/plan';

/** A figure means nothing without the rule beside it, so the two move together or not at all. */
const PARTNERS: Partial<Record<keyof Plan, keyof Plan>> = {
  dailyLoss: 'dailyBasis',
  dailyBasis: 'dailyLoss',
  drawdownType: 'lockLevel',
  lockLevel: 'drawdownType',
};

/** What transfers from one preset to another: the trader's own value of each rule that the two share. */
export function transferableEdits(own: Plan, from: Plan, to: Plan): Partial<Plan> {
  const isShared = (rule: keyof Plan): boolean => isEqual(from[rule], to[rule]);
  const shared = (Object.keys(to) as (keyof Plan)[]).filter(
    (rule) => isShared(rule) && isShared(PARTNERS[rule] ?? rule),
  );
  return Object.fromEntries(shared.map((rule) => [rule, own[rule]]));
}
