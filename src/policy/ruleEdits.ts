import isEqual from 'fast-deep-equal';

import type { Plan } from '@/domain/plan';

/** A figure means nothing without the rule beside it, so the two move together or not at all. */
const PARTNERS: Partial<Record<keyof Plan, keyof Plan>> = {
  dailyLoss: 'dailyBasis',
  dailyBasis: 'dailyLoss',
  drawdownType: 'lockLevel',
  lockLevel: 'drawdownType',
};

function agreeOn(rule: keyof Plan, first: Plan, second: Plan): boolean {
  return [rule, PARTNERS[rule] ?? rule].every((each) => isEqual(first[each], second[each]));
}

function rulesWhere(plan: Plan, isWanted: (rule: keyof Plan) => boolean): Partial<Plan> {
  return Object.fromEntries(Object.entries(plan).filter(([rule]) => isWanted(rule as keyof Plan)));
}

/** The rules that differ from before. At another size every amount means something else, so then it is all of them. */
export function changedRules(edited: Plan, before: Plan): Partial<Plan> {
  return rulesWhere(
    edited,
    (rule) => !agreeOn(rule, edited, before) || !agreeOn('accountSize', edited, before),
  );
}

/** The trader's edits to one preset that suit another: those to the rules that the two share. */
export function transferableEdits(own: Plan, from: Plan, to: Plan): Partial<Plan> {
  return rulesWhere(own, (rule) => !agreeOn(rule, own, from) && agreeOn(rule, from, to));
}
