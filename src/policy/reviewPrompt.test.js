import { clockAt } from '@/domain/clock';
import { changeSettings } from '@/state/changes';
import { challenge, entries, entry, putTotal, records } from '@tests/support/builders';

import { isReviewDue } from './reviewPrompt';

const NOW = new Date('2027-01-05T04:00:00Z');
const TWO = records({
  challenges: [challenge(), challenge({ id: 'b' })],
  entries: [...entries(['100', '-600']), ...entries(['50'], { challengeId: 'b' })],
  settings: { loggedDayCount: 5 },
});

describe('the review prompt', () => {
  const logged = TWO.entries[1];
  const breach = (challengeId, date) => putTotal(entry({ challengeId, date, closedPnl: '-2500' }));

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
