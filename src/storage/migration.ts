import isEqual from 'fast-deep-equal';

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

function fromVersion1(records: Records): Records {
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

/** Release 1.0.0 gave The5%ers this reset, which brings the buffer back early for some weeks of the year. */
const WRONG_RESET = { firmId: 'the5ers', rollover: { time: '00:00', zone: 'Europe/Athens' } };

function withFirmsCounting(challenge: Challenge): Challenge {
  const firm = findFirm(challenge.presetId);
  if (!firm) return challenge;
  const { rules } = challenge;
  const isWrongReset = isEqual({ firmId: firm.id, rollover: rules.rollover }, WRONG_RESET);
  return {
    ...challenge,
    rules: {
      ...rules,
      dayCounting: firm.dayCounting,
      holidays: firm.holidays,
      rollover: (isWrongReset && firm.terms.rollover) || rules.rollover,
      // With no daily limit it was never the trader's choice, and it applies as soon as one is added.
      dailyAction: (!rules.dailyLoss && firm.terms.dailyAction) || rules.dailyAction,
    },
  };
}

function fromVersion2(records: Records): Records {
  return { ...records, challenges: records.challenges.map(withFirmsCounting) };
}

/** Each version only adds to the one before, so one schema reads them all. This fills in what a default cannot. */
export function migrate(records: Records, version: number): Records {
  return [fromVersion1, fromVersion2].slice(version - 1).reduce((older, step) => step(older), records);
}
