import { clockAt } from '@/domain/clock';
import { challenge, entries, entry, plan, records } from '@tests/support/builders';

import { changeSettings, putEntry, setStatus } from './changes';
import { isReviewDue } from './reviewPrompt';
import { viewOf } from './selectors';
import { successionOf } from './sequels';

const NOW = new Date('2027-01-05T04:00:00Z');
const TWO = records({
  challenges: [challenge({ rules: plan({ dailyLoss: '1000', timeLimitDays: 30 }) }), challenge({ id: 'b' })],
  entries: [...entries(['100', '-600']), ...entries(['50'], { challengeId: 'b' })],
  settings: { loggedDayCount: 5 },
});
const views = (data, now = NOW) => data.challenges.map((each) => viewOf(data, each, clockAt(now)));

describe('a view', () => {
  test('is derived again only for the challenge that changed', () => {
    const [a, b] = views(TWO);
    const [nextA, nextB] = views(putEntry(entry({ challengeId: 'b', closedPnl: '75' }))(TWO));
    expect(nextA).toBe(a);
    expect([b, nextB].map(({ standing }) => standing.balance.toFixed())).toEqual(['50050', '50075']);
  });

  test('follows the day and the warning threshold', () => {
    expect(views(TWO)[0].standing.buffer.toFixed()).toBe('400');
    expect(views(changeSettings({ warningPct: 40 })(TWO))[0].standing.state).toBe('warning');
    expect(views(TWO, new Date('2027-01-06T04:00:00Z'))[0].standing.buffer.toFixed()).toBe('1000');
  });

  test('of a finished challenge stands as of its last entry', () => {
    const [view] = views(setStatus('a', 'failed')(TWO), new Date('2028-01-01'));
    expect(view.standing).toMatchObject({ today: '2027-01-05', timeIsUp: false, doubts: [] });
  });
});

test('an archived challenge leads on until its own sequel is started', () => {
  const first = challenge({ planId: 'ftmo-2-step-50000-1', status: 'archived', outcome: 'passed' });
  const offer = (own, followsId) => {
    const data = records({
      challenges: [own, challenge({ id: 'b', planId: 'ftmo-2-step-50000-2', followsId })],
    });
    return successionOf(data, views(data)[0]);
  };
  expect(offer(first, 'another')).toBe('nextPhase');
  expect(offer(first, 'a')).toBeNull();
  expect(offer({ ...first, outcome: 'failed' }, null)).toBe('again');
});

describe('the review prompt', () => {
  const logged = TWO.entries[1];
  const breach = (challengeId, date) => putEntry(entry({ challengeId, date, closedPnl: '-2500' }));

  test.each([
    ['after five logged days', changeSettings({}), true],
    ['after four', changeSettings({ loggedDayCount: 4 }), false],
    ['89 days after the last', changeSettings({ lastReviewPromptAt: '2026-10-08T04:00:00Z' }), false],
    ['90 days after the last', changeSettings({ lastReviewPromptAt: '2026-10-07T04:00:00Z' }), true],
    ['when this challenge is breached', breach('a', '2026-12-01'), false],
    ['when another was breached today', breach('b', '2027-01-05'), false],
    ['when another was breached last month', breach('b', '2026-12-01'), true],
  ])('%s', (_, change, due) => {
    expect(isReviewDue(change(TWO), logged, clockAt(NOW))).toBe(due);
  });
});
