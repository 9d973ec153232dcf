// A store that an earlier release filled, and that grows past Android's limit as it is migrated.
import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { packBackup, unpackBackup } from '@/backup/backupFile';
import { clockAt } from '@/domain/clock';
import { putLedgerItem, removeChallenge, removeLedgerItem, restoreFrom, setStatus } from '@/state/changes';
import { createStore } from '@/state/store';
import { documentText } from '@/storage/document';
import { createDocumentStorage } from '@/storage/documentStorage';

import { challenge, entries, ledgerItem, records } from './support/builders';

const NOW = new Date('2027-01-12T14:00:00Z');
const idOf = (index) => String(index).padStart(36, '0');

/** Like Android's, it takes a value of any size, and cannot give back one over 2 MB. */
function phoneWith(text) {
  return {
    getItem: async () =>
      Buffer.byteLength(text) > 2_000_000 ? Promise.reject(new Error('Row too big')) : text,
    setItem: async (_, written) => void (text = written),
  };
}

async function launch(phone) {
  const store = createStore(createDocumentStorage(phone, () => NOW));
  await store.load();
  return store;
}

/** Nearly all challenges, since they are what grows. */
function filledTo(bytes, version) {
  const zip = readFileSync(`tests/fixtures/backup-v${version}.zip`);
  const released = JSON.parse(strFromU8(unzipSync(zip)['backup.json']));
  const ledger = [ledgerItem({ challengeId: idOf(0) })];
  const full = { ...released, challenges: [], entries: [], checkpoints: [], ledger };
  for (let index = 0, size = JSON.stringify(full).length; size < bytes - 1000; index += 1) {
    const next = { ...released.challenges[index % released.challenges.length], id: idOf(index) };
    full.challenges.push(next);
    size += Buffer.byteLength(JSON.stringify(next)) + 1;
  }
  return JSON.stringify(full);
}

describe.each([
  [1, 1_800_000],
  [2, 2_000_000],
])('a store of version %i with %i bytes', (version, bytes) => {
  const text = filledTo(bytes, version);

  test.each([
    ['deleting a challenge', removeChallenge(idOf(1))],
    ['deleting a fee', removeLedgerItem(ledgerItem({ challengeId: idOf(0) }))],
    ['archiving', setStatus(idOf(0), 'archived')],
  ])('can be read back whole after %s', async (_, change) => {
    const phone = phoneWith(text);
    const store = await launch(phone);
    expect(await store.save(change)).toBe('saved');
    expect(documentText(store.snapshot().records).length).toBeGreaterThan(2_000_000);
    const reopened = (await launch(phone)).snapshot();
    expect(reopened.readProblem).toBeNull();
    expect(reopened.records).toEqual(store.snapshot().records);
  });

  test('takes no more records', async () => {
    const store = await launch(phoneWith(text));
    expect(await store.save(putLedgerItem(ledgerItem({ id: 'more', challengeId: idOf(0) })))).toBe('full');
  });

  test('moves to another phone in a backup', async () => {
    const before = (await launch(phoneWith(text))).snapshot().records;
    const zip = packBackup(before, clockAt(NOW)).bytes;
    const backup = await unpackBackup({ size: zip.length, bytes: async () => zip });
    const phone = phoneWith(documentText(records()));
    expect(await (await launch(phone)).save(restoreFrom(backup.records), { replacesAll: true })).toBe(
      'saved',
    );
    expect((await launch(phone)).snapshot().records.challenges).toEqual(before.challenges);
  });
});

test('not even a restore writes what could not be read back', async () => {
  const days = entries(Array(6000).fill({ note: 'n'.repeat(200) }));
  const tooMuch = restoreFrom(records({ challenges: [challenge()], entries: days }));
  const store = await launch(phoneWith(documentText(records())));
  expect(await store.save(tooMuch, { replacesAll: true })).toBe('full');
});
