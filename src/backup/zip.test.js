// One backup, zipped again by real tools. Each row says how its file was made.
import { readFileSync } from 'node:fs';

import { unpackBackup } from './backupFile';

function open(name) {
  const bytes = readFileSync(`tests/fixtures/zips/${name}.zip`);
  return unpackBackup({ size: bytes.length, bytes: async () => bytes });
}

test.each([
  ['zip-fd', 'zip -fd, with the first zip beside backup.json'],
  ['repaired', 'zip -fd, after a zip whose backup.json has another balance'],
  ['zip64', 'zip -fz, with the first zip'],
  ['bsdtar-stored', 'bsdtar with zip:compression=store, with the first zip'],
  ['python-stored', "Python's zipfile into a pipe, with the first zip"],
  ['apple-double', 'zip of ._mine.json and mine.json'],
])('%s opens: %s', async (name) => {
  expect((await open(name)).records).toMatchObject({
    challenges: [{ nickname: 'Joined late' }],
    entries: [{ closedPnl: '300' }, { closedPnl: '-120' }],
    checkpoints: [{ balance: '51240.5', floor: '49860' }],
    ledger: [{ amount: '49' }],
  });
});

test.each([
  ['bzip2', 'zip -Z bzip2', 'The zip uses an unsupported compression method.'],
  ['python-lzma', "Python's ZIP_LZMA", 'The zip uses an unsupported compression method.'],
  ['password', 'zip -P', 'The zip has a password.'],
  ['aes', 'bsdtar with zip:encryption=aes256', 'The zip has a password.'],
])('%s is refused with its cause: %s', (name, _, cause) => expect(open(name)).rejects.toThrow(cause));
