import { type Challenge, outcomeOf, type Records } from '@/domain/records';
import { findFirm, findPlan } from '@/presets';

/** Version 1 took any later challenge on the next plan to follow a pass. Here each follows one, the likeliest. */
function linkPhases(challenges: Challenge[]): Map<string, string> {
  const follows = new Map<string, string>();
  let awaiting: Challenge[] = [];
  for (const challenge of challenges) {
    const candidates = awaiting.filter(({ planId }) => findPlan(planId)?.nextPlanId === challenge.planId);
    const passed = candidates.find(({ nickname }) => nickname === challenge.nickname) ?? candidates[0];
    if (passed) {
      follows.set(challenge.id, passed.id);
      awaiting = awaiting.filter((each) => each !== passed);
    }
    const isArchivedPass = challenge.status === 'archived' && outcomeOf(challenge) === 'passed';
    if (isArchivedPass && findPlan(challenge.planId)?.nextPlanId) awaiting.unshift(challenge);
  }
  return follows;
}

/** Version 2 only adds to version 1, so its schema reads both. This fills in what a default cannot. */
export function fromVersion1(records: Records): Records {
  const follows = linkPhases(records.challenges);
  const fees = records.ledger.filter(({ type }) => type === 'fee');
  const firstFees = new Map(fees.reverse().map((fee) => [fee.challengeId, fee]));

  const challenges = records.challenges.map((challenge) => {
    const { dailyStart, weekends } = findFirm(challenge.presetId) ?? challenge.rules;
    // The Cost field wrote a fee with no note. One with a note is the trader's own, which Cost must not rewrite.
    const fee = firstFees.get(challenge.id);
    return {
      ...challenge,
      rules: { ...challenge.rules, dailyStart, weekends },
      costItemId: fee?.note === '' ? fee.id : null,
      followsId: follows.get(challenge.id) ?? null,
    };
  });
  return { ...records, challenges };
}
