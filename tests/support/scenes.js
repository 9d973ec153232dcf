// One challenge in each state of the Gauge, as of NOW.
import { findFirm, findPlan } from '@/presets';

import { challenge, checkpoint, entries, ledgerItem, plan, records } from './builders';

/** Tuesday 12 January, 10:00 in New York. */
export const NOW = '2027-01-12T15:00:00Z';

export function presetChallenge(planId, overrides) {
  const firm = findFirm(planId.split('-')[0]);
  return challenge({
    presetId: firm.id,
    firmName: firm.name,
    planId,
    rules: findPlan(planId).rules,
    ...overrides,
  });
}

const wave = (count, drift) =>
  Array.from({ length: count }, (_, day) =>
    (Math.sin(day * 1.7) * 420 + Math.sin(day / 60) * 40 + drift).toFixed(2),
  );

const HUGE = plan({
  accountSize: '25000000',
  maxDrawdown: '2500000',
  dailyLoss: '1234567.89',
  profitTarget: '2000000',
  consistencyPct: '40',
});

const SCENES = {
  empty: [presetChallenge('fundednext-stellar-2-step-100000-1', { startDate: '2027-01-12' }), []],
  ok: [
    presetChallenge('topstep-combine-daily-limit-50000-1'),
    ['640', '-310', '825.5', '410', '-520', '690', '380', '-140', '-235.5'],
  ],
  month: [
    presetChallenge('ftmo-1-step-100000-1', { startDate: '2026-12-13', nickname: 'Swing' }),
    wave(30, 160),
  ],
  warning: [presetChallenge('apex-eod-rithmic-50000-1', { startDate: '2027-01-12' }), ['-800']],
  bestCase: [
    presetChallenge('apex-intraday-rithmic-50000-1', { startDate: '2026-12-16' }),
    [{ closedPnl: '300', equityPeak: '50900' }, '-450', '-600'],
  ],
  paused: [presetChallenge('myfundedfutures-builder-50000-1', { startDate: '2027-01-11' }), ['400', '-1000']],
  breached: [
    presetChallenge('ftmo-2-step-100000-1'),
    ['1800', '900', { closedPnl: '-5500', note: 'Held through the news' }, '2100'],
  ],
  expired: [presetChallenge('apex-eod-tradovate-100000-1', { startDate: '2026-12-01' }), ['900', '-300']],
  safe: [presetChallenge('hyrotrader-one-step-8-5000-1'), ['180', '150', '-40', '190', '60']],
  unlogged: [presetChallenge('topstep-combine-daily-limit-50000-1', { nickname: 'Main' }), ['640', '-310']],
  matched: [
    presetChallenge('topstep-combine-50000-1', { nickname: 'Joined late' }),
    ['300', '-120'],
    [{ date: '2027-01-12', balance: '51240.5', floor: '49860' }],
  ],
  openLoss: [
    presetChallenge('ftmo-2-step-80000-1', { startDate: '2027-01-11', currency: 'EUR', nickname: 'Euro' }),
    ['900', { closedPnl: '3000', openPnl: '-4500' }],
  ],
  future: [presetChallenge('fundingpips-2-step-pro-10000-1', { startDate: '2027-01-12' }), ['-50', '120']],
  bestDay: [presetChallenge('topstep-combine-50000-1', { startDate: '2027-01-11' }), ['900', '2200']],
  earned: [
    presetChallenge('apex-eod-tradovate-25000-1', {
      startDate: '2026-12-07',
      idleSpans: [{ from: '2026-12-09', to: '2027-01-05' }],
    }),
    ['900', '700'],
  ],
  lastDays: [
    presetChallenge('apex-eod-tradovate-150000-1', {
      startDate: '2026-12-15',
      idleSpans: [{ from: '2026-12-17', to: '2027-01-11' }],
    }),
    ['900', '700'],
  ],
  passed: [presetChallenge('ftmo-2-step-50000-1', { status: 'passed' }), ['1500', '1400', '-300', '2600']],
  archived: [
    presetChallenge('breakout-classic-25000-1', { status: 'archived', outcome: 'failed' }),
    ['200', '-900'],
  ],
  huge: [
    challenge({
      firmName: 'Internationale Handelsgesellschaft für Termingeschäfte',
      nickname: 'The second account, bought in the sale',
      rules: HUGE,
    }),
    ['1234567.89'],
  ],
  long: [
    challenge({ startDate: '2020-03-10', rules: plan({ drawdownType: 'eodTrailing', maxDrawdown: '5000' }) }),
    wave(2500, 2),
  ],
};

export const SCENE_NAMES = Object.keys(SCENES);

/** Each challenge's id is its scene's name. */
export function sceneRecords(names = SCENE_NAMES, settings = {}) {
  return records({
    challenges: names.map((id) => ({ ...SCENES[id][0], id, costItemId: id })),
    entries: names.flatMap((id) =>
      entries(SCENES[id][1], { challengeId: id, from: SCENES[id][0].startDate }),
    ),
    checkpoints: names.flatMap(
      (id) => SCENES[id][2]?.map((each) => checkpoint({ challengeId: id, ...each })) ?? [],
    ),
    ledger: names.map((id) => ledgerItem({ id, challengeId: id, amount: '49' })),
    settings,
  });
}
