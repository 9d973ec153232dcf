import { clockAt } from '@/domain/clock';
import { findPlan } from '@/presets';
import { removeChallenge } from '@/state/changes';
import { viewOf } from '@/state/selectors';
import { challenge, plan, records } from '@tests/support/builders';
import { presetChallenge } from '@tests/support/scenes';

import { createChallenge, sequelOf, successionOf, templateOf } from './sequels';

const CLOCK = clockAt(new Date('2027-01-05T04:00:00Z'));

test('an archived challenge leads on until its own sequel is started', () => {
  const first = challenge({ planId: 'ftmo-2-step-50000-1', status: 'archived', outcome: 'passed' });
  const offer = (own, followsId) => {
    const data = records({
      challenges: [own, challenge({ id: 'b', planId: 'ftmo-2-step-50000-2', followsId })],
    });
    return successionOf(data, viewOf(data, own, CLOCK));
  };
  expect(offer(first, 'another')).toBe('nextPhase');
  expect(offer(first, 'a')).toBeNull();
  expect(offer({ ...first, outcome: 'failed' }, null)).toBe('again');
});

const [PHASE_1, PHASE_2] = [1, 2].map((phase) => `ftmo-2-step-100000-${phase}`);
const sequelTo = (kind, ...challenges) => sequelOf(records({ challenges }), challenges[0].id, kind, CLOCK);

/** Saves a sequel's form as it opens. */
function start(kind, sourceId, id, data) {
  const sequel = sequelOf(data, sourceId, kind, CLOCK);
  const { presetId, planId, firmName, nickname, rules, startDate, currency } = templateOf(sequel);
  const details = { presetId, planId, firmName, nickname, rules, startDate, currency };
  return createChallenge({ id, details, cost: null, isUntraded: false, sequel }, CLOCK)(data);
}

describe('Start again', () => {
  test('after phase 2 is phase 1, with the edits that suit it', () => {
    const rules = { ...findPlan(PHASE_2).rules, dailyLoss: '4000' };
    expect(
      templateOf(sequelTo('again', presetChallenge(PHASE_2, { status: 'failed', rules }))),
    ).toMatchObject({
      planId: PHASE_1,
      rules: { dailyLoss: '4000', profitTarget: '10000' },
    });
  });

  test('after an account that a pass earned is the evaluation', () => {
    const funded = challenge({
      status: 'failed',
      followsId: 'b',
      nickname: 'Main',
      rules: plan({ profitTarget: null }),
    });
    const passed = { id: 'b', status: 'archived', outcome: 'passed' };
    expect(templateOf(sequelTo('again', funded, presetChallenge(PHASE_2, passed)))).toMatchObject({
      planId: PHASE_1,
      nickname: 'Main',
    });
    // A backup edited by hand can link two challenges in a ring.
    expect(templateOf(sequelTo('again', funded, challenge({ ...passed, followsId: 'a' }))).rules).toEqual(
      plan(),
    );
  });
});

describe('numbers', () => {
  const numbersIn = ({ challenges }) => Object.fromEntries(challenges.map(({ id, number }) => [id, number]));

  test('stay through a deletion, and the next copy counts on', () => {
    const two = start('duplicate', 'a', 'b', records({ challenges: [challenge()] }));
    expect(numbersIn(two)).toEqual({ a: 1, b: 2 });
    expect(numbersIn(start('duplicate', 'b', 'c', removeChallenge('a')(two)))).toEqual({ b: 2, c: 3 });
  });

  test('follow each account into its next phase, whichever passes first', () => {
    const challenges = ['a', 'b'].map((id, index) =>
      presetChallenge(PHASE_1, { id, number: index + 1, status: 'passed' }),
    );
    const after = start('nextPhase', 'a', 'a2', start('nextPhase', 'b', 'b2', records({ challenges })));
    expect(numbersIn(after)).toEqual({ a: 1, b: 2, a2: 1, b2: 2 });
  });
});

describe('the next account', () => {
  const nextAfter = (planId) =>
    templateOf(sequelTo('nextAccount', presetChallenge(planId, { status: 'passed' })));

  test('follows a pass with no next plan, Custom included, and archives it', () => {
    expect(sequelTo('nextAccount', presetChallenge(PHASE_1, { status: 'passed' }))).toBeUndefined();
    expect(sequelTo('nextAccount', challenge())).toBeUndefined();
    expect(
      start('nextAccount', 'a', 'b', records({ challenges: [challenge({ status: 'passed' })] })).challenges,
    ).toMatchObject([
      { status: 'archived', outcome: 'passed' },
      { status: 'active', followsId: 'a', rules: plan({ profitTarget: null }) },
    ]);
  });

  test.each([PHASE_2, 'apex-eod-rithmic-50000-1', 'topstep-combine-50000-1'])(
    'after %s keeps the size and the reset, and nothing of the evaluation',
    (planId) => {
      const { accountSize, rollover } = findPlan(planId).rules;
      expect(nextAfter(planId)).toMatchObject({
        planId: null,
        rules: {
          accountSize,
          rollover,
          profitTarget: null,
          minDays: 0,
          consistencyPct: null,
          timeLimitDays: null,
        },
      });
    },
  );

  test('has the size that was sold, where the last phase traded less', () => {
    expect(nextAfter('the5ers-bootcamp-100000-3').rules.accountSize).toBe('100000');
  });
});
