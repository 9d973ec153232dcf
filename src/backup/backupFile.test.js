import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';

import { clockAt } from '@/domain/clock';
import { evaluateChallenge } from '@/engine';
import { UnreadableError } from '@/storage/document';
import { anyEntries, anyPlan, dollars, SEEDED } from '@tests/support/arbitraries';
import {
  challenge,
  checkpoint,
  entries,
  entry,
  ledgerItem,
  plan,
  records,
  START,
} from '@tests/support/builders';

import { packBackup, unpackBackup } from './backupFile';

const NOW = new Date('2027-01-06T12:00:00Z');
const DATA = records({
  challenges: [challenge()],
  entries: entries(['1250.5', { closedPnl: '-300', note: 'Späte Eröffnung' }]),
  checkpoints: [checkpoint({ balance: '51240.5', floor: '49860' })],
  ledger: [ledgerItem()],
});
const DOCUMENT = { schemaVersion: 3, exportedAt: NOW.toISOString(), ...DATA };
const TEXT = JSON.stringify(DOCUMENT);
const BACKUP = packBackup(DATA, clockAt(NOW)).bytes;

const open = (bytes) => unpackBackup({ size: bytes.length, bytes: async () => bytes });
const zipOf = (text, options) => zipSync({ 'backup.json': strToU8(text) }, options);
const zipWith = (changes) => zipOf(JSON.stringify({ ...DOCUMENT, ...changes }));
const withDay = (fields) => zipWith({ entries: [entry(fields)] });
const withRules = (rules) => zipWith({ challenges: [challenge({ rules: plan(rules) })] });

/** With the sizes and the CRC after the content, as Finder writes them. */
function streamed(text) {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  const file = new ZipDeflate('backup.json');
  zip.add(file);
  file.push(strToU8(text), true);
  zip.end();
  return Buffer.concat(chunks);
}

function claimingSize(zip, size) {
  const view = new DataView(zip.buffer);
  view.setUint32(view.getUint32(zip.length - 6, true) + 24, size, true);
  return zip;
}

test('a backup is the document, as backup.json in a zip', () => {
  expect(JSON.parse(strFromU8(unzipSync(BACKUP)['backup.json']))).toEqual(DOCUMENT);
});

test('any stored data survives export and restore with identical figures', () => {
  const text = fc.string({ unit: 'binary', maxLength: 40 });
  const item = fc.record({
    type: fc.constantFrom('fee', 'reset', 'payout', 'refund'),
    amount: fc.integer({ min: 1, max: 99_999_999_999 }).map(dollars),
    note: text,
  });
  const status = fc.constantFrom('active', 'passed', 'failed', 'archived');
  const attempt = fc.record({
    rules: anyPlan,
    days: anyEntries,
    items: fc.array(item, { maxLength: 3 }),
    text,
    status,
  });
  const figures = (data) =>
    data.challenges.map(({ id, rules, startDate }) => {
      const own = data.entries.filter(({ challengeId }) => challengeId === id);
      return evaluateChallenge({
        rules,
        startDate,
        entries: own,
        today: START,
        warningPct: data.settings.warningPct,
      });
    });

  const property = fc.asyncProperty(
    fc.array(attempt, { maxLength: 4 }),
    fc.nat(100),
    async (attempts, warningPct) => {
      const owned = (list, owner) =>
        list.map((record, at) => ({ ...record, id: `${owner}-${at}`, challengeId: `${owner}` }));
      const data = records({
        challenges: attempts.map((each, at) =>
          challenge({ id: `${at}`, rules: each.rules, nickname: each.text, status: each.status }),
        ),
        entries: attempts.flatMap((each, at) =>
          owned(
            each.days.map((day) => ({ ...day, note: each.text })),
            at,
          ),
        ),
        ledger: attempts.flatMap((each, at) => owned(each.items.map(ledgerItem), at)),
        settings: { warningPct },
      });
      const restored = (await open(packBackup(data, clockAt(NOW)).bytes)).records;
      expect(restored).toEqual(data);
      expect(figures(restored)).toEqual(figures(data));
    },
  );
  return fc.assert(property, { ...SEEDED, numRuns: 100 });
});

test('every truncation and every flipped bit is refused, or changes nothing', async () => {
  const damaged = Array.from(BACKUP, (_, at) => [
    BACKUP.slice(0, at),
    ...Array.from({ length: 8 }, (__, bit) =>
      BACKUP.map((byte, index) => (index === at ? byte ^ (1 << bit) : byte)),
    ),
  ]).flat();
  for (const bytes of damaged) {
    const result = await open(bytes).catch((error) => error);
    if (!(result instanceof UnreadableError))
      expect(result).toEqual({ exportedAt: DOCUMENT.exportedAt, records: DATA });
  }
});

test.each([
  [
    'zipped again by Finder',
    zipSync({
      'b/': new Uint8Array(),
      'b/backup.json': strToU8(TEXT),
      '__MACOSX/b/._backup.json': strToU8('x'),
    }),
  ],
  ['zipped again by Explorer', zipSync({ 'my backup\\backup.json': strToU8(TEXT) })],
  ['zipped as a stream', streamed(TEXT)],
  ['unzipped by a tap', strToU8(TEXT)],
  [
    'whose one JSON file was renamed',
    zipSync({ 'backup 2.JSON': strToU8(TEXT), 'notes.txt': strToU8('hi') }),
  ],
  ['stored without compression', zipOf(TEXT, { level: 0 })],
  [
    'saved with a BOM, CRLF and indentation',
    zipOf(`\ufeff${JSON.stringify(DOCUMENT, null, 2).replaceAll('\n', '\r\n')}`),
  ],
])('a backup %s restores the same', async (_, bytes) => {
  expect((await open(bytes)).records).toEqual(DATA);
});

test('a field that this app adds takes its default when it is absent', async () => {
  const added =
    /^(planId|nickname|outcome|touchBreaches|dailyAction|consistencyBasis|minDayProfit|timeLimitDays|inactivityDays|rollover|disclaimerAcceptedAt)$/;
  const bare = JSON.stringify(DOCUMENT, (key, value) => (added.test(key) ? undefined : value));
  expect((await open(zipOf(bare))).records).toEqual(
    records({ ...DATA, settings: { disclaimerAcceptedAt: null } }),
  );
});

test.each([
  ['is empty', new Uint8Array(), /empty/],
  ['is truncated', BACKUP.slice(0, -30), /truncated/],
  ['is some other file', strToU8('%PDF-1.7'), /not this app's data/],
  ['holds another file', zipSync({ 'notes.txt': strToU8('hi') }), /no backup/],
  [
    'holds two backups',
    zipSync({ 'a/backup.json': strToU8(TEXT), 'b/backup.json': strToU8(TEXT) }),
    /more than one/,
  ],
  ['is not JSON', zipOf('hello'), /not this app's data/],
  ['is not UTF-8', zipSync({ 'backup.json': strToU8(TEXT, true) }), /UTF-8/],
  ['is some other JSON', zipOf('[1]'), /not this app's data/],
  ['lacks a list', zipWith({ entries: undefined }), /^Its list of logged days: Missing.$/],
  [
    'has an unknown status',
    zipWith({ challenges: [challenge({ status: 'won' })] }),
    /status \(won\): Damaged.$/,
  ],
  [
    'matches a day twice',
    zipWith({ checkpoints: [checkpoint({}), checkpoint({ id: 'b' })] }),
    /two dashboard matches/,
  ],
  ['has a newer schema', zipWith({ schemaVersion: 4 }), /newer version/],
  ['has no date', zipWith({ exportedAt: 'soon' }), /Its date \(soon\)/],
  ['has NaN', withDay({ closedPnl: 'NaN' }), /Logged day 1, result \(NaN\)/],
  ['has an exponent', withDay({ closedPnl: '1e9' }), /result \(1e9\)/],
  ['has a float', withDay({ closedPnl: 0.1 }), /result \(0.1\)/],
  ['has an impossible date', withDay({ date: '2026-02-30' }), /real date/],
  ['has a negative fee', zipWith({ ledger: [ledgerItem({ amount: '-5' })] }), /more than 0/],
  ['has a drawdown of the whole account', withRules({ maxDrawdown: '50000' }), /smaller than the account/],
  ['has a drawdown that is no number', withRules({ maxDrawdown: 'lots' }), /max drawdown \(lots\)/],
  [
    'has a lock below the floor',
    withRules({ drawdownType: 'locking', lockLevel: '48000' }),
    /starting floor/,
  ],
  ['has a locking floor with no lock', withRules({ drawdownType: 'locking' }), /needs a lock level/],
  ['has a daily limit over 100%', withRules({ dailyBasis: 'startOfDayBalance', dailyLoss: '101' }), /100%/],
  ['has a consistency rule of 0%', withRules({ consistencyPct: '0' }), /more than 0/],
  ['has an unknown zone', withRules({ rollover: { time: '18:00', zone: 'Mars/Base' } }), /time zone/],
  ['repeats an id', zipWith({ challenges: [challenge(), challenge()] }), /same id/],
  ['repeats a day', zipWith({ entries: [entry({}), entry({ id: 'other' })] }), /two entries for 2027-01-04/],
  ['has a day of a missing challenge', withDay({ challengeId: 'gone' }), /missing challenge/],
  [
    'has a fee of a missing challenge',
    zipWith({ ledger: [ledgerItem({ challengeId: 'gone' })] }),
    /missing challenge/,
  ],
  ['holds over 8 MB', zipOf(' '.repeat(8_000_001)), /8 MB/],
  ['holds more than it claims', claimingSize(zipOf(' '.repeat(9_000_000)), 100), /damaged/],
  [
    "is past the store's limit",
    zipWith({ entries: entries(Array(6000).fill({ note: 'n'.repeat(200) })) }),
    /2 MB/,
  ],
])('a backup that %s is refused with its cause', async (_, bytes, cause) => {
  const error = await open(bytes).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(UnreadableError);
  expect(error.message).toMatch(cause);
});

test('a file over 5 MB is refused unread', async () => {
  const bytes = jest.fn();
  await expect(unpackBackup({ size: 5_000_001, bytes })).rejects.toThrow('5 MB');
  expect(bytes).not.toHaveBeenCalled();
});
