import type { Challenge } from '@/domain/records';
import { findPlan } from '@/presets';

/** Its place among the challenges that would bear the same name, or null when it is the only one. */
export function attemptNumberOf(challenges: Challenge[], challenge: Challenge): number | null {
  const alike = challenges.filter(
    ({ nickname, firmName, rules, planId }) =>
      nickname === challenge.nickname &&
      firmName === challenge.firmName &&
      rules.accountSize === challenge.rules.accountSize &&
      (planId === challenge.planId || findPlan(planId)?.phase === findPlan(challenge.planId)?.phase),
  );
  return alike.length > 1 ? alike.indexOf(challenge) + 1 : null;
}
