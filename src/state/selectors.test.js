import { clockAt } from '@/domain/clock';
import { challenge, entries, entry, plan, putTotal, records } from '@tests/support/builders';

import { changeSettings, setStatus } from './changes';
import { viewOf } from './selectors';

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
    const [nextA, nextB] = views(putTotal(entry({ challengeId: 'b', closedPnl: '75' }))(TWO));
    expect(nextA).toBe(a);
    expect([b, nextB].map(({ standing }) => standing.balance.toFixed())).toEqual(['50050', '50075']);
  });

  test('follows the day and the warning threshold', () => {
    expect(views(TWO)[0].standing.buffer.toFixed()).toBe('400');
    expect(views(changeSettings({ warningPct: 40 })(TWO))[0].standing.state).toBe('warning');
    expect(views(TWO, new Date('2027-01-06T04:00:00Z'))[0].standing.buffer.toFixed()).toBe('1000');
  });

  test('of a finished challenge stands as of the reset after its last entry', () => {
    const [view] = views(setStatus('a', 'failed')(TWO), new Date('2028-01-01'));
    expect(view.standing).toMatchObject({ today: '2027-01-06', timeIsUp: false, doubts: [] });
  });
});
