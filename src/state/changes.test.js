import {
  challenge,
  checkpoint,
  entries,
  entry,
  ledgerItem,
  putTotal,
  records,
} from '@tests/support/builders';

import { inOrder, putLedgerItem, removeChallenge, restoreFrom, setStatus } from './changes';

const BASE = records({
  challenges: [challenge()],
  entries: entries(['500']),
  settings: { loggedDayCount: 1 },
});

test('only a new day counts as logged, and one before the start leaves the stored start alone', () => {
  const after = (day) => putTotal(entry(day))(BASE);
  expect(after({ date: '2026-12-30' }).settings.loggedDayCount).toBe(2);
  expect(after({ date: '2026-12-30' }).challenges).toBe(BASE.challenges);
  expect(after({ id: 'new', closedPnl: '7' })).toMatchObject({
    entries: [{ closedPnl: '7', amounts: [{ at: null, pnl: '500' }, { pnl: '7' }] }],
    settings: BASE.settings,
  });
});

test('nothing is recorded for a challenge that is gone', () => {
  const change = inOrder(
    putTotal(entry({ challengeId: 'gone' })),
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
