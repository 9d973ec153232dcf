import * as fc from 'fast-check';

import { SEEDED } from '@tests/support/arbitraries';
import { challenge, checkpoint, entries, entry, ledgerItem, records } from '@tests/support/builders';

import { undoOf } from './undo';

/** As after another tab's write, when every record is read afresh. */
const reread = (all) => JSON.parse(JSON.stringify(all));

const listOf = (build, fields, ids) =>
  fc.uniqueArray(fc.record({ id: fc.constantFrom(...ids), ...fields }, { requiredKeys: ['id'] }).map(build), {
    selector: ({ id }) => id,
    maxLength: ids.length,
  });
const word = fc.constantFrom('1', '2', '3');

const recordsWith = (ids) =>
  fc
    .record({
      challenges: listOf(challenge, { nickname: word, number: fc.nat(2), alsoLogIds: fc.array(word) }, ids),
      entries: listOf(entry, { closedPnl: word, note: word }, ids),
      checkpoints: listOf(checkpoint, { balance: word }, ids),
      ledger: listOf(ledgerItem, { amount: word }, ids),
      settings: fc.record({ loggedDayCount: fc.nat(2), warningPct: fc.nat(2) }),
    })
    .map(records);

const anyRecords = recordsWith([...'abcde']);

test('any save is undone exactly, order and absent fields included, and a second Undo changes nothing', () => {
  fc.assert(
    fc.property(anyRecords, anyRecords, (before, after) => {
      const undo = undoOf(before, after);
      for (const latest of [after, reread(after), undo(after)]) expect(undo(latest)).toStrictEqual(before);
    }),
    SEEDED,
  );
});

test('records and settings that came meanwhile stay', () => {
  fc.assert(
    fc.property(anyRecords, anyRecords, recordsWith([...'xyz']), (before, after, others) => {
      const meanwhile = ({ settings, ...lists }) => ({
        ...Object.fromEntries(
          Object.entries(lists).map(([name, list]) => [name, [...list, ...others[name]]]),
        ),
        settings: { ...settings, unlocked: true, lastReviewPromptAt: '2027-01-12T14:00:00.000Z' },
      });
      expect(undoOf(before, after)(reread(meanwhile(after)))).toStrictEqual(meanwhile(before));
    }),
    SEEDED,
  );
});

test('another field of the same record keeps its later value, and a record deleted since stays deleted', () => {
  const both = (fields) => records({ challenges: [challenge(fields), challenge({ id: 'b', ...fields })] });
  const undo = undoOf(both(), both({ status: 'failed' }));
  const latest = records({ challenges: [challenge({ status: 'failed', nickname: 'Main' })] });
  expect(undo(latest).challenges).toEqual([challenge({ nickname: 'Main' })]);
});

test('of 7,000 entries, those untouched stay the same objects, so none is checked or worked out again', () => {
  const before = records({ challenges: [challenge()], entries: entries(Array(7000).fill('1')) });
  const after = { ...before, entries: before.entries.slice(1) };
  expect(undoOf(before, after)(after).entries).toBe(before.entries);

  const undone = undoOf(before, after)({ ...after, entries: after.entries.slice(0, -1) });
  expect(undone.challenges).toBe(before.challenges);
  expect(undone.entries.filter((each, index) => each === before.entries[index])).toHaveLength(6999);
});
