import { clockAt } from '@/domain/clock';
import { evaluateChallenge } from '@/engine';
import { checkpoint, entries, plan, START } from '@tests/support/builders';
import { NOW, sceneRecords } from '@tests/support/scenes';

import { shelvesOf } from './shelves';
import { statusOf } from './status';

const INTRADAY = { drawdownType: 'intradayTrailing' };

test.each([
  ['a complete log', {}, ['100'], 'ok', undefined],
  ['an unlogged session', {}, [], 'check', 'unlogged'],
  ['a missing peak', INTRADAY, ['100'], 'check', 'noPeak'],
  ['a low under the raised floor', INTRADAY, [{ equityPeak: '51000', equityLow: '48500' }], 'check', 'low'],
  ['a day in the future', {}, ['1', '2', '3'], 'check', 'future'],
  [
    'a loss held to the reset',
    { dailyLoss: '500' },
    ['1', { closedPnl: '600', openPnl: '-600' }],
    'check',
    'hitAtReset',
  ],
  ['four days left', { timeLimitDays: 5 }, ['1'], 'ok', undefined],
  ['three days left', { timeLimitDays: 4 }, ['1'], 'check', 'lastDay'],
  ['a pass earned in time', { timeLimitDays: 1 }, ['3000'], 'check', 'passEarned'],
  ['a trade due', { inactivityDays: 4 }, ['1'], 'check', 'tradeBy'],
  ['a trade overdue', { inactivityDays: 1 }, ['1'], 'check', 'idle'],
  ['a warning and a missing peak', INTRADAY, ['-1600'], 'warning', 'noPeak'],
  ['a breach and a missing peak', INTRADAY, ['-2600'], 'breached', undefined],
])('%s', (_, rules, days, status, kind) => {
  const facts = {
    rules: plan(rules),
    startDate: START,
    entries: entries(days),
    today: '2027-01-05',
    warningPct: 25,
  };
  const found = statusOf(evaluateChallenge(facts));
  expect([found.status, (found.concern ?? found.deadline)?.kind]).toEqual([status, kind]);
});

test('a matched balance with no floor is in question', () => {
  const facts = { rules: plan(INTRADAY), startDate: START, entries: [], today: START, warningPct: 25 };
  const standing = evaluateChallenge({ ...facts, checkpoints: [checkpoint({ balance: '50500' })] });
  expect(statusOf(standing)).toMatchObject({ status: 'check', concern: { kind: 'noFloor' } });
});

test('the list is in order of danger', () => {
  const data = sceneRecords([
    'warning',
    'unlogged',
    'ok',
    'empty',
    'breached',
    'expired',
    'passed',
    'archived',
  ]);
  const { open } = shelvesOf(data, clockAt(new Date(NOW)));
  expect(open.map(({ id }) => id)).toEqual([
    'warning',
    'unlogged',
    'ok',
    'empty',
    'expired',
    'breached',
    'passed',
  ]);
});
