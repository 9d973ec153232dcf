import { challenge, entries, entry, plan, records } from '@tests/support/builders';

import { changeSettings, putEntry, setStatus } from './changes';
import { isReviewDue } from './reviewPrompt';
import { awaitsNextPhase, viewOf } from './selectors';

const NOW = new Date('2027-01-05T04:00:00Z');
const TWO = records({
  challenges: [challenge({ rules: plan({ dailyLoss: '1000', timeLimitDays: 30 }) }), challenge({ id: 'b' })],
  entries: [...entries(['100', '-600']), ...entries(['50'], { challengeId: 'b' })],
  settings: { loggedDayCount: 5 },
});
const views = (data, now = NOW) => data.challenges.map((each) => viewOf(data, each, now));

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
    expect(view.standing).toMatchObject({ today: '2027-01-05', timeIsUp: false });
  });
});

test('an archived pass leads on to the next phase until that is started', () => {
  const first = challenge({ planId: 'ftmo-2-step-50000-1', status: 'archived', outcome: 'passed' });
  const second = challenge({ id: 'b', planId: 'ftmo-2-step-50000-2', createdAt: NOW.toISOString() });
  expect(awaitsNextPhase(records({ challenges: [first] }), first)).toBe(true);
  expect(awaitsNextPhase(records({ challenges: [first, second] }), first)).toBe(false);
  expect(awaitsNextPhase(records(), { ...first, outcome: 'failed' })).toBe(false);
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
    expect(isReviewDue(change(TWO), logged, NOW)).toBe(due);
  });
});
