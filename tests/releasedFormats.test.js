// Files written by released versions. Every later version must open them whole, so never edit one.
import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { unpackBackup } from '@/backup/backupFile';
import { clockAt } from '@/domain/clock';
import { viewOf } from '@/state/selectors';
import { recordsFrom } from '@/storage/document';
import { createDocumentStorage } from '@/storage/documentStorage';

import { checkpoint, entries, ledgerItem } from './support/builders';

const ROOMS_IN_1 = { ok: '764.5', warning: '200', bestCase: '350', breached: '0', huge: '1234567.89' };
const ROOMS_IN_2 = { ...ROOMS_IN_1, matched: '1380.5', openLoss: '2500' };
const ROOMS_IN_3 = { ...ROOMS_IN_2, scalper: '1224.75', swing: '3000' };

const open = (bytes) => unpackBackup({ size: bytes.length, bytes: async () => bytes });
const zipOf = (version) => new Uint8Array(readFileSync(`tests/fixtures/backup-v${version}.zip`));
const contentOf = (version) => JSON.parse(strFromU8(unzipSync(zipOf(version))['backup.json']));

describe.each([
  [1, ROOMS_IN_1],
  [2, ROOMS_IN_2],
  [3, ROOMS_IN_3],
])('version %i', (version, expectedRooms) => {
  const { exportedAt, schemaVersion, ...written } = contentOf(version);
  // What a migration replaces has its own tests below.
  const stored = JSON.stringify({ schemaVersion, ...written });
  for (const challenge of written.challenges) {
    delete challenge.confirmedTo;
    if (!challenge.rules.dailyLoss) delete challenge.rules.dailyAction;
  }

  test('a backup opens whole, with the same figures', async () => {
    const { records } = await open(zipOf(version));
    expect(schemaVersion).toBe(version);
    expect(records).toMatchObject(written);
    const clock = clockAt(new Date(exportedAt));
    const rooms = records.challenges.map((each) => [
      each.id,
      viewOf(records, each, clock).standing.room.toFixed(),
    ]);
    expect(Object.fromEntries(rooms)).toMatchObject(expectedRooms);
  });

  test('a store opens whole, from its released key', async () => {
    const disk = { 'challenge-tracker:document': stored };
    const storage = createDocumentStorage(
      { getItem: async (key) => disk[key] ?? null },
      () => new Date(exportedAt),
    );
    expect(await storage.read()).toMatchObject({ ok: true, records: written });
  });
});

describe('the migration from version 1', () => {
  const old = contentOf(1);
  const challenge = (id, fields) => ({ ...old.challenges[0], id, ...fields });
  const migrate = (challenges, ledger = []) =>
    recordsFrom({ ...old, challenges, entries: [], ledger }).challenges;

  test("gives a challenge its firm's daily start and weekends", () => {
    const firms = ['fundingpips', 'hyrotrader', 'topstep', null];
    expect(migrate(firms.map((presetId) => challenge(`${presetId}`, { presetId })))).toMatchObject([
      { rules: { dailyStart: 'higher', weekends: false }, currency: 'USD' },
      { rules: { dailyStart: 'equity', weekends: true } },
      { rules: { dailyStart: 'balance', weekends: false } },
      { rules: { dailyStart: 'balance', weekends: false } },
    ]);
  });

  test('links the first fee as the cost, unless the trader named it', () => {
    const ledger = [
      ledgerItem({ id: 'cost' }),
      ledgerItem({ id: 'second month' }),
      ledgerItem({ id: 'feed', challengeId: 'b', note: 'Data feed' }),
    ];
    expect(migrate([challenge('a'), challenge('b')], ledger).map(({ costItemId }) => costItemId)).toEqual([
      'cost',
      null,
    ]);
  });

  test('links a second phase to the one pass that it follows', () => {
    const passed = { planId: 'ftmo-2-step-50000-1', status: 'archived', outcome: 'passed' };
    const challenges = [
      challenge('a', { ...passed, nickname: 'Swing' }),
      challenge('b', passed),
      challenge('c', { planId: 'ftmo-2-step-50000-2', nickname: 'Swing' }),
    ];
    expect(migrate(challenges).map(({ followsId }) => followsId)).toEqual([null, null, 'a']);
  });

  test('takes the backup of a store that was full', async () => {
    const challenges = Array.from({ length: 800 }, (_, index) => challenge(`${index}`));
    const days = challenges.flatMap(({ id }) =>
      entries(Array(12).fill({ openPnl: undefined }), { challengeId: id }),
    );
    const full = { ...old, challenges, entries: days, ledger: [] };
    while (JSON.stringify(full).length > 1_800_000) days.length -= 100;
    expect(JSON.stringify(full).length).toBeGreaterThan(1_780_000);
    expect((await open(Buffer.from(JSON.stringify(full)))).records.entries).toHaveLength(days.length);
  });
});

describe('the migration from version 2', () => {
  const old = contentOf(2);
  const rulesAfter = (presetId, rules) => {
    const challenge = { ...old.challenges[0], presetId, rules: { ...old.challenges[0].rules, ...rules } };
    return recordsFrom({ ...old, challenges: [challenge], entries: [], checkpoints: [], ledger: [] })
      .challenges[0].rules;
  };

  test.each([
    ['apex', 'result', 'futuresJoined'],
    ['topstep', 'result', 'futures'],
    ['ftmo', 'opening', 'none'],
    ['the5ers', 'reset', 'none'],
    [null, 'result', 'none'],
  ])('gives %s its way of counting days', (presetId, dayCounting, holidays) => {
    expect(rulesAfter(presetId)).toMatchObject({ dayCounting, holidays });
  });

  test('keeps each figure of a match whose entry was deleted, and each idle day', () => {
    const challenge = { ...old.challenges[0], id: 'a', startDate: '2027-01-04', confirmedTo: '2027-01-08' };
    const checkpoints = ['2027-01-05', '2027-01-06'].map((date) => checkpoint({ date, dayPnl: '-600' }));
    const days = entries(['-600'], { from: '2027-01-06' });
    expect(
      recordsFrom({ ...old, challenges: [challenge], entries: days, checkpoints, ledger: [] }),
    ).toMatchObject({
      challenges: [
        {
          idleSpans: [
            { from: '2027-01-04', to: '2027-01-05' },
            { from: '2027-01-07', to: '2027-01-08' },
          ],
        },
      ],
      checkpoints: [{ dayPnl: '0' }, { dayPnl: '-600' }],
    });
  });

  test("moves The5%ers' Athens reset to New York, and no other", () => {
    const [athens, own] = ['00:00', '01:00'].map((time) => ({ time, zone: 'Europe/Athens' }));
    expect(rulesAfter('the5ers', { rollover: athens }).rollover).toEqual({
      time: '17:00',
      zone: 'America/New_York',
    });
    expect(rulesAfter('the5ers', { rollover: own }).rollover).toEqual(own);
    expect(rulesAfter('fundingpips', { rollover: athens }).rollover).toEqual(athens);
  });

  test('lets a daily limit that is added to a futures plan pause, and leaves one that is there', () => {
    expect(rulesAfter('apex', { dailyLoss: null, dailyAction: 'breach' }).dailyAction).toBe('pause');
    expect(rulesAfter('apex', { dailyLoss: '500', dailyAction: 'breach' }).dailyAction).toBe('breach');
  });
});
