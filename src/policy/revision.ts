import { costItemOf } from '@/domain/ledger';
import type { Challenge } from '@/domain/records';
import { type Cost, putChallengeAndCost } from '@/state/cost';
import type { Change } from '@/state/store';

import { changedRules } from './ruleEdits';
import type { ChallengeResult } from './sequels';

/** Applies only what the trader changed since the form opened, because another tab may have saved meanwhile. */
export function reviseChallenge(
  opened: { challenge: Challenge; costAmount: string | undefined },
  { rules, ...details }: ChallengeResult['details'],
  cost: Cost | null,
): Change {
  const before = opened.challenge;
  const { presetId, planId, firmName, nickname } = details;
  const edits: Partial<Challenge> = {
    ...Object.fromEntries(
      Object.entries(details).filter(([key, value]) => value !== before[key as keyof Challenge]),
    ),
    ...(planId !== before.planId && { presetId, planId, firmName, rules }),
    // A number tells namesakes apart, so it belongs to the old name.
    ...(nickname !== before.nickname && { number: undefined }),
  };
  return (records) => {
    const latest = records.challenges.find(({ id }) => id === before.id);
    if (!latest) return records;
    return putChallengeAndCost(
      { ...latest, rules: { ...latest.rules, ...changedRules(rules, before.rules) }, ...edits },
      cost?.amount === opened.costAmount ? (costItemOf(records.ledger, latest) ?? null) : cost,
    )(records);
  };
}
