import { challenge, checkpoint, entries, entry, ledgerItem, records } from '@tests/support/builders';

import {
  confirmIdle,
  inOrder,
  putCheckpoint,
  putEntry,
  putLedgerItem,
  removeChallenge,
  removeCheckpoint,
  removeEntry,
  restoreFrom,
  setStatus,
} from './changes';
import { putChallengeAndCost } from './cost';

const BASE = records({
  challenges: [challenge()],
  entries: entries(['500']),
  settings: { loggedDayCount: 1 },
});

test('a new day counts as logged; an edit or a move does not', () => {
  const after = (day) => putEntry(entry(day))(BASE);
  expect(after({ date: '2027-01-05' }).settings.loggedDayCount).toBe(2);
  expect(after({ id: 'new', closedPnl: '7' })).toMatchObject({
    entries: [{ closedPnl: '7' }],
    settings: BASE.settings,
  });
  expect(after({ id: 'a-2027-01-04', date: '2027-01-05' })).toMatchObject({
    entries: [{ date: '2027-01-05' }],
    settings: BASE.settings,
  });
});

test('a day before the start leaves the stored start alone', () => {
  expect(putEntry(entry({ date: '2026-12-30' }))(BASE).challenges).toBe(BASE.challenges);
});

describe('a confirmation of idle days does not come to cover', () => {
  const [day, matched] = [entry({ date: '2027-01-06' }), checkpoint({ date: '2027-01-06' })];
  const confirmed = inOrder(putEntry(day), putCheckpoint(matched), confirmIdle('a', '2027-01-11'))(BASE);

  test.each([
    ['a deleted day', removeEntry(day), '2027-01-05'],
    ['the date that a day moved from', putEntry({ ...day, date: '2027-01-08' }), '2027-01-05'],
    ['what a deleted checkpoint covered', removeCheckpoint(matched), null],
    [
      'an earlier start',
      putChallengeAndCost({ ...confirmed.challenges[0], startDate: '2026-12-28' }, null),
      null,
    ],
  ])('%s', (_, change, confirmedTo) => {
    expect(change(confirmed).challenges[0].confirmedTo).toBe(confirmedTo);
  });
});

test('nothing is recorded for a challenge that is gone', () => {
  const change = inOrder(
    putEntry(entry({ challengeId: 'gone' })),
    putLedgerItem(ledgerItem({ challengeId: 'gone' })),
  );
  expect(change(BASE)).toBe(BASE);
});

test('archiving remembers the outcome, and reopening forgets it', () => {
  const archived = inOrder(setStatus('a', 'passed'), setStatus('a', 'archived'))(BASE);
  expect(archived.challenges[0]).toMatchObject({ status: 'archived', outcome: 'passed' });
  expect(setStatus('a', 'active')(archived).challenges[0]).toMatchObject({ status: 'active', outcome: null });
});

test('deleting a challenge takes its days and costs, and no others', () => {
  const other = { challenges: [challenge({ id: 'b' })], entries: [entry({ challengeId: 'b' })] };
  const both = records({
    challenges: [challenge(), ...other.challenges],
    entries: [...BASE.entries, ...other.entries],
    checkpoints: [checkpoint({})],
    ledger: [ledgerItem()],
  });
  expect(removeChallenge('a')(both)).toEqual(records(other));
});

test.each([true, false])('a restore leaves the unlock %s and keeps the later review prompt', (unlocked) => {
  const lastReviewPromptAt = '2027-01-02T00:00:00.000Z';
  const backup = records({ ...BASE, settings: { unlocked: !unlocked, warningPct: 40 } });
  const restored = restoreFrom(backup)(records({ settings: { unlocked, lastReviewPromptAt } }));
  expect(restored).toEqual(records({ ...BASE, settings: { unlocked, lastReviewPromptAt, warningPct: 40 } }));
});
