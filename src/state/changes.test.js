import { challenge, entries, entry, ledgerItem, records } from '@tests/support/builders';

import {
  inOrder,
  putEntry,
  putLedgerItem,
  removeChallenge,
  restoreFrom,
  setCost,
  setStatus,
} from './changes';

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

test('a day before the start moves the start back', () => {
  expect(putEntry(entry({ date: '2026-12-30' }))(BASE).challenges[0].startDate).toBe('2026-12-30');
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

test('the cost is one fee, however often it is set', () => {
  const twice = inOrder(setCost('a', '49', 'first'), setCost('a', '59', 'second'))(BASE);
  expect(twice.ledger).toEqual([ledgerItem({ id: 'first', amount: '59' })]);
  expect(setCost('a', null, 'third')(twice).ledger).toEqual([]);
});

test('deleting a challenge takes its days and costs, and no others', () => {
  const other = { challenges: [challenge({ id: 'b' })], entries: [entry({ challengeId: 'b' })] };
  const both = records({
    challenges: [challenge(), ...other.challenges],
    entries: [...BASE.entries, ...other.entries],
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
