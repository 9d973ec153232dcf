import { packBackup, unpackBackup } from '@/backup/backupFile';
import { clockAt } from '@/domain/clock';
import { NO_RECORDS } from '@/domain/records';
import { documentText } from '@/storage/document';
import { createDocumentStorage, DOCUMENT_KEY } from '@/storage/documentStorage';
import {
  challenge,
  checkpoint,
  entries,
  entry,
  ledgerItem,
  putTotal,
  records,
} from '@tests/support/builders';

import { changeSettings, inOrder, putChallenge, putLedgerItem, restoreFrom, setStatus } from './changes';
import { putCheckpoint, removeAmount } from './logChanges';
import { createStore } from './store';

const ONE_CHALLENGE = documentText(records({ challenges: [challenge()] }));
const addAnother = putChallenge(challenge({ id: 'b', status: 'archived' }));
const idsIn = ({ challenges }) => challenges.map(({ id }) => id);

async function launch(text, { failFirstRead = false } = {}) {
  const disk = new Map(text === undefined ? [] : [[DOCUMENT_KEY, text]]);
  const device = {
    getItem: jest.fn(async (key) => disk.get(key) ?? null),
    getAllKeys: async () => [...disk.keys()],
    multiRemove: async (keys) => keys.forEach((key) => disk.delete(key)),
    setItem: jest.fn(async (key, value) => {
      await new Promise(setImmediate);
      disk.set(key, value);
    }),
  };
  if (failFirstRead) device.getItem.mockRejectedValueOnce(new Error('busy'));
  let seconds = 0;
  const store = createStore(createDocumentStorage(device, () => new Date(2027, 0, 6, 12, 0, (seconds += 1))));
  await store.load();
  return { store, device, disk, stored: () => JSON.parse(disk.get(DOCUMENT_KEY)) };
}

test('a fresh install is empty and writes nothing', async () => {
  const { store, disk } = await launch();
  expect(store.snapshot()).toEqual({ records: NO_RECORDS, readProblem: null });
  expect(disk.size).toBe(0);
});

test('two quick changes both survive, from one read', async () => {
  const { store, stored, device } = await launch(ONE_CHALLENGE);
  const days = entries(['500', '-500']);
  expect(await Promise.all(days.map((day) => store.save(putTotal(day))))).toEqual(['saved', 'saved']);
  expect(stored().entries).toMatchObject([{ closedPnl: '500' }, { closedPnl: '-500' }]);
  expect(device.getItem).toHaveBeenCalledTimes(1);
});

test('a failed write shows no change, and can be retried', async () => {
  const { store, device, stored } = await launch(ONE_CHALLENGE);
  device.setItem.mockRejectedValueOnce(new Error('disk full'));
  expect(await store.save(addAnother)).toBe('writeFailed');
  expect(idsIn(store.snapshot().records)).toEqual(['a']);
  expect(await store.save(addAnother)).toBe('saved');
  expect(idsIn(stored())).toEqual(['a', 'b']);
});

test.each([
  ['an amount with three decimals', putTotal(entry({ closedPnl: '10.005' }))],
  ['a negative balance', putCheckpoint(checkpoint({ balance: '-5' }))],
  ['a fee of 0', putLedgerItem(ledgerItem({ amount: '0' }))],
  ['a challenge with no firm', putChallenge(challenge({ firmName: '' }))],
  ['a threshold of 101', changeSettings({ warningPct: 101 })],
  ['two entries for a date', (data) => ({ ...data, entries: [...data.entries, entry({ id: 'twin' })] })],
  [
    'one id twice',
    (data) => ({ ...data, entries: [...data.entries, { ...data.entries[0], date: '2027-01-05' }] }),
  ],
  ['an entry of no challenge', (data) => ({ ...data, challenges: [] })],
])('%s could not be read back, so it is not written', async (_, change) => {
  const { store, device } = await launch(
    documentText(records({ challenges: [challenge()], entries: [entry({})] })),
  );
  expect(await store.save(change)).toBe('invalid');
  expect(device.setItem).not.toHaveBeenCalled();
});

test('the free limit is checked as a change is applied', async () => {
  const { store } = await launch(ONE_CHALLENGE);
  const second = putChallenge(challenge({ id: 'b' }));
  expect(await store.save(second)).toBe('needsUnlock');
  expect(await store.save(inOrder(second, setStatus('a', 'archived')))).toBe('saved');
  expect(await store.save(setStatus('a', 'active'))).toBe('needsUnlock');
});

test('an unlock that cannot be written outlasts a reload, and goes out with the next save', async () => {
  const { store, device, stored } = await launch(ONE_CHALLENGE);
  device.setItem.mockRejectedValueOnce(new Error('disk full'));
  expect(await store.remember(changeSettings({ unlocked: true }))).toBe(false);
  await store.load();
  await store.save(addAnother);
  expect(stored().settings.unlocked).toBe(true);
});

describe.each([
  ['malformed', '{"schemaVersion":1,"chall', /damaged/],
  ['newer', '{"schemaVersion":4}', /newer version/],
  ['invalid', ONE_CHALLENGE.replace('"50000"', '"NaN"'), /account size/],
])('a %s document', (_, text, cause) => {
  test('opens empty with its cause, and is not overwritten unasked', async () => {
    const { store, device } = await launch(text);
    expect(store.snapshot()).toEqual({ records: NO_RECORDS, readProblem: expect.stringMatching(cause) });
    await store.remember(changeSettings({ disclaimerAcceptedAt: '2027-01-06T12:00:00Z' }));
    expect(await store.save(addAnother)).toBe('unreadable');
    expect(device.setItem).not.toHaveBeenCalled();
    expect(store.snapshot().records.settings.disclaimerAcceptedAt).not.toBeNull();
  });

  test('is kept aside before it is overwritten', async () => {
    const { store, disk, device, stored } = await launch(text);
    device.setItem.mockRejectedValueOnce(new Error('disk full'));
    expect(await store.save(addAnother, { overwriteUnreadable: true })).toBe('writeFailed');
    expect([...disk.values()]).toEqual([text]);

    expect(await store.save(addAnother, { overwriteUnreadable: true })).toBe('saved');
    expect(await store.unreadableTexts()).toEqual([text]);
    expect(idsIn(stored())).toEqual(['b']);
    expect(store.snapshot().readProblem).toBeNull();
  });

  test('is set aside once, however often the write is retried, and can be deleted', async () => {
    const { store, disk, device } = await launch(text);
    const write = device.setItem.getMockImplementation();
    device.setItem.mockImplementation((key, value) =>
      key === DOCUMENT_KEY ? Promise.reject(new Error('full')) : write(key, value),
    );
    for (let tries = 0; tries < 6; tries += 1) await store.save(addAnother, { overwriteUnreadable: true });
    expect(disk.size).toBe(2);
    await store.deleteSetAside();
    expect([...disk.keys()]).toEqual([DOCUMENT_KEY]);
  });
});

test('set-aside text that cannot be fetched blocks neither a save nor an export, and can be deleted', async () => {
  const { store, device, disk } = await launch('{"cut');
  const hugeKey = `${DOCUMENT_KEY}:unreadable:2027-01-01T00:00:00.000Z`;
  disk.set(hugeKey, 'huge');
  device.getItem.mockImplementation(async (key) =>
    key === hugeKey ? Promise.reject(new Error('Row too big')) : disk.get(key),
  );
  expect(await store.hasSetAside()).toBe(true);
  expect(await store.save(addAnother, { overwriteUnreadable: true })).toBe('saved');
  expect(await store.unreadableTexts()).toEqual(['{"cut']);
  await store.deleteSetAside();
  expect(await store.hasSetAside()).toBe(false);
});

describe('after a read that fails once', () => {
  test('the first save keeps both the stored data and the change', async () => {
    const { store, stored } = await launch(ONE_CHALLENGE, { failFirstRead: true });
    expect(await store.save(addAnother)).toBe('saved');
    expect(idsIn(stored())).toEqual(['a', 'b']);
  });

  test('a restore shows the stored data and replaces none of it', async () => {
    const { store, device } = await launch(ONE_CHALLENGE, { failFirstRead: true });
    expect(await store.save(restoreFrom(records()), { replacesAll: true })).toBe('recovered');
    expect(idsIn(store.snapshot().records)).toEqual(['a']);
    expect(device.setItem).not.toHaveBeenCalled();
  });
});

describe("the store's limit", () => {
  const withDays = (count) =>
    records({ challenges: [challenge()], entries: entries(Array(count).fill({ note: '€'.repeat(200) })) });

  test('counts bytes, not characters', async () => {
    const { store } = await launch(ONE_CHALLENGE);
    expect(await store.save(() => withDays(2300))).toBe('saved');
    expect(await store.save(() => withDays(2500))).toBe('full');
    expect(store.snapshot().records.entries).toHaveLength(2300);
  });

  test('never shuts out the backup of a store that is full to the byte', async () => {
    const data = records({ ...withDays(2300), settings: { unlocked: true } });
    const spare = 2_000_000 - Buffer.byteLength(documentText(data));
    const filler = (note, index) => ledgerItem({ id: String(index).padStart(4, '0'), note });
    const itemBytes = JSON.stringify(filler('', 0)).length + 1;
    const notes = Array(Math.floor((spare + 1) / itemBytes)).fill('');
    data.ledger = notes.fill('n'.repeat((spare + 1) % itemBytes), 0, 1).map(filler);
    expect(Buffer.byteLength(documentText(data))).toBe(2_000_000);

    const { bytes } = packBackup(data, clockAt(new Date('2027-01-06')));
    const backup = await unpackBackup({ size: bytes.length, bytes: async () => bytes });
    const { store } = await launch(documentText(records()));
    expect(await store.save(restoreFrom(backup.records), { replacesAll: true })).toBe('saved');
  });

  test('never stops a mark, an archive or a delete', async () => {
    const { store } = await launch(documentText(withDays(2500)));
    expect(await store.save(putTotal(entry({ date: '2026-01-01' })))).toBe('full');
    expect(await store.save(setStatus('a', 'passed'))).toBe('saved');
    expect(await store.save(setStatus('a', 'archived'))).toBe('saved');
    expect(await store.save(removeAmount(entry({}), { at: null }))).toBe('saved');
  });
});
