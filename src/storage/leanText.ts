import type * as z from 'zod';

import { planFields } from '@/domain/plan';
import { challengeSchema, type Records } from '@/domain/records';

import { documentText } from './document';

function dropsDefaultsOf(fields: Record<string, z.ZodType>): <Item extends object>(record: Item) => Item {
  const defaults = new Map(
    Object.entries(fields).map(([key, field]) => [key, field.safeParse(undefined).data]),
  );
  return (record) =>
    Object.fromEntries(
      Object.entries(record).filter(([key, value]) => value !== defaults.get(key)),
    ) as typeof record;
}

/** The document without its challenges' defaults, which makes room for what migrating a full store adds to them. */
export function leanText(records: Records): string {
  const leanChallenge = dropsDefaultsOf(challengeSchema.shape);
  const leanPlan = dropsDefaultsOf(planFields);
  const challenges = records.challenges.map((each) =>
    leanChallenge({ ...each, rules: leanPlan(each.rules) }),
  );
  return documentText({ ...records, challenges });
}
