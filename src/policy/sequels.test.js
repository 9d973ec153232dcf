import { clockAt } from '@/domain/clock';
import { viewOf } from '@/state/selectors';
import { challenge, records } from '@tests/support/builders';

import { successionOf } from './sequels';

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
