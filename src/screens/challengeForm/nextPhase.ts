import { Decimal } from '@/domain/money';
import type { Plan } from '@/domain/plan';
import { describePlan } from '@/format/planSentences';

function isSame(first: Plan[keyof Plan], second: Plan[keyof Plan]): boolean {
  const comparable = (value: Plan[keyof Plan]): string =>
    typeof value === 'string' && /^\d/.test(value) ? new Decimal(value).toFixed() : JSON.stringify(value);
  return comparable(first) === comparable(second);
}

/** The next phase's rules, keeping the trader's edits to any rule that the two phases share. */
export function carryEdits(own: Plan, preset: Plan, next: Plan): Plan {
  const shared = (Object.keys(next) as (keyof Plan)[]).filter((rule) => isSame(preset[rule], next[rule]));
  return { ...next, ...Object.fromEntries(shared.map((rule) => [rule, own[rule]])) };
}

/** The sentences in which the trader's rules differ from their preset's. */
export function editedSentences(own: Plan, preset: Plan): string[] {
  const unedited = describePlan(preset);
  return describePlan(own).filter((sentence) => !unedited.includes(sentence));
}
