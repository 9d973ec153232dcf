import isEqual from 'fast-deep-equal';

import { addDays, earlierOf } from '@/domain/dates';
import { withNumbers } from '@/domain/numbering';
import { ownedBy } from '@/domain/ownership';
import { type Challenge, outcomeOf, type Records } from '@/domain/records';
import { unloggedSpansOf } from '@/engine';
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

/** Version 2 confirmed every session up to a date that had no entry. A span names only those sessions. */
function withIdleSpans({ confirmedTo, ...challenge }: Challenge, records: Records): Challenge {
  const entries = ownedBy(records.entries, challenge.id);
  const startDate = ownedBy(records.checkpoints, challenge.id)
    .map(({ date }) => date)
    .reduce(earlierOf, challenge.startDate);
  const today = confirmedTo && addDays(confirmedTo, 1);
  const idleSpans = today ? unloggedSpansOf({ ...challenge, startDate, entries, today, warningPct: 0 }) : [];
  return idleSpans.length > 0 ? { ...challenge, idleSpans } : challenge;
}

function fromVersion2(records: Records): Records {
  const challenges = records.challenges.map((each) => withIdleSpans(withFirmsCounting(each), records));
  // Version 2 read a checkpoint's result as 0 where its date had no entry.
  const checkpoints = records.checkpoints.map((each) =>
    ownedBy(records.entries, each.challengeId).some(({ date }) => date === each.date)
      ? each
      : { ...each, dayPnl: '0' },
  );
  return { ...records, challenges: withNumbers(challenges), checkpoints };
}

/** Each version only adds to the one before, so one schema reads them all. This fills in what a default cannot. */
export function migrate(records: Records, version: number): Records {
  return [fromVersion1, fromVersion2].slice(version - 1).reduce((older, step) => step(older), records);
}
