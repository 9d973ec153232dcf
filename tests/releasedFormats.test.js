// Files written by released versions. Every later version must open them whole, so never edit one.
import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { unpackBackup } from '@/backup/backupFile';
import { viewOf } from '@/state/selectors';
import { createDocumentStorage } from '@/storage/documentStorage';

const zip = new Uint8Array(readFileSync('tests/fixtures/backup-v1.zip'));
const { exportedAt, schemaVersion, ...written } = JSON.parse(strFromU8(unzipSync(zip)['backup.json']));

test('a version 1 backup opens whole, with the same figures', async () => {
  const { records } = await unpackBackup({ size: zip.length, bytes: async () => zip });
  expect(records).toMatchObject(written);
  const rooms = records.challenges.map((each) => [
    each.id,
    viewOf(records, each, new Date(exportedAt)).standing.room.toFixed(),
  ]);
  expect(Object.fromEntries(rooms)).toMatchObject({
    ok: '764.5',
    warning: '200',
    bestCase: '350',
    breached: '0',
    huge: '1234567.89',
  });
});

test('a version 1 store opens whole, from its released key', async () => {
  const disk = { 'challenge-tracker:document': JSON.stringify({ schemaVersion, ...written }) };
  const storage = createDocumentStorage(
    { getItem: async (key) => disk[key] ?? null },
    () => new Date(exportedAt),
  );
  expect(await storage.read()).toMatchObject({ ok: true, records: written });
});
