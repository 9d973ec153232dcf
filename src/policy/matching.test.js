import { clockAt } from '@/domain/clock';
import { inOrder, putCheckpoint, putEntry, removeEntry } from '@/state/changes';
import { standingAfter } from '@/state/selectors';
import { challenge, checkpoint, entries, records } from '@tests/support/builders';

import { checkpointsHolding } from './matching';

const CLOCK = clockAt(new Date('2027-01-08T04:00Z'));
// Tuesday was matched at −600, and has since lost 250 more: the balance is 49,450.
const [MONDAY, TUESDAY] = entries(['300', '-850']);
const MATCHED = records({
  challenges: [challenge()],
  entries: [MONDAY, TUESDAY],
  checkpoints: [checkpoint({ date: TUESDAY.date, balance: '49700', dayPnl: '-600' })],
});

/** The balance when the trader says that the match had the change, and when not. Null when nothing is asked. */
function balancesAfter(saved, data = MATCHED) {
  const after = (...changes) => standingAfter(inOrder(...changes), data, 'a', CLOCK);
  const holding = checkpointsHolding(after(), saved).map(putCheckpoint);
  return holding.length === 0
    ? null
    : [holding, []].map((more) => after(putEntry(saved), ...more).balance.toFixed());
}

test.each([
  ['a new total for its day', { ...TUESDAY, closedPnl: '-700' }, ['49450', '49600']],
  ['an earlier day moved past it', { ...MONDAY, date: '2027-01-07' }, ['49450', '49750']],
  ['an earlier day moved onto it', { ...MONDAY, date: TUESDAY.date }, ['49450', '50600']],
  ['its own day moved later', { ...TUESDAY, date: '2027-01-07' }, ['49450', '48850']],
  ['a note on its day', { ...TUESDAY, note: 'Chased it' }, null],
  ['a new total for an earlier day', { ...MONDAY, closedPnl: '900' }, null],
  ['a later day', { ...MONDAY, id: 'new', date: '2027-01-07' }, null],
])('a checkpoint and %s', (_, saved, balances) => {
  expect(balancesAfter(saved)).toEqual(balances);
});

test('its day, deleted and logged again, counts only as the trader says', () => {
  const again = { ...TUESDAY, id: 'new', closedPnl: '-500' };
  expect(balancesAfter(again, removeEntry(TUESDAY)(MATCHED))).toEqual(['49700', '49200']);
});
