import { strFromU8, strToU8, zipSync } from 'fflate';
import * as z from 'zod';

import type { Clock } from '@/domain/clock';
import { instantField } from '@/domain/fields';
import type { Records } from '@/domain/records';
import {
  bytesIn,
  checked,
  documentText,
  leanText,
  MAX_BYTES,
  parseJson,
  recordsFrom,
  TOO_MUCH_DATA,
  UnreadableError,
} from '@/storage/document';

import { extract, filesIn } from './zip';

export const BACKUP_NAME = 'challenge-tracker-backup';
export const CONTENT_NAME = 'backup.json';
const MAX_FILE_BYTES = 5_000_000;
const MAX_CONTENT_BYTES = 8_000_000;

export interface Backup {
  /** Absent from a stored document that was exported as unreadable and then repaired. */
  exportedAt?: string;
  records: Records;
}

export interface OutgoingFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface IncomingFile {
  size: number;
  bytes(): Promise<Uint8Array>;
}

const exportedAtSchema = z.object({ exportedAt: instantField.optional() });

function zipOf(name: string, texts: [string, string][], { now, date }: Clock): OutgoingFile {
  const files = Object.fromEntries(texts.map(([path, text]) => [path, strToU8(text)]));
  return {
    name: `${name}-${date}.zip`,
    bytes: zipSync(files, { level: 1, mtime: now }) as Uint8Array<ArrayBuffer>,
  };
}

export function packBackup(records: Records, clock: Clock): OutgoingFile {
  return zipOf(BACKUP_NAME, [[CONTENT_NAME, documentText(records, clock.now.toISOString())]], clock);
}

export function packUnreadable(texts: string[], clock: Clock): OutgoingFile {
  return zipOf(
    'challenge-tracker-unreadable',
    texts.map((text, index) => [`unreadable-${index + 1}.json`, text]),
    clock,
  );
}

const baseName = (path: string): string => path.replace(/.*[\\/]/, '').toLowerCase();

/** Finder and Explorer put it in a folder when they zip it again, and a Mac adds a "._" twin of each file. */
function contentOf(zip: Uint8Array): Uint8Array {
  const jsonFiles = filesIn(zip).filter(
    ({ name }) => /^(?!\._).*\.json$/.test(baseName(name)) && !name.includes('__MACOSX'),
  );
  const named = jsonFiles.filter(({ name }) => baseName(name) === CONTENT_NAME);
  const [file, another] = named.length > 0 ? named : jsonFiles;
  if (!file) throw new UnreadableError('The zip has no backup in it.');
  if (another) throw new UnreadableError('The zip has more than one backup in it.');
  if (file.originalSize > MAX_CONTENT_BYTES)
    throw new UnreadableError('Its content is over the limit of 8 MB.');
  return extract(zip, file);
}

/** Drops a byte order mark, and refuses another encoding where a lenient decoder would garble the notes. */
function decodeText(content: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new UnreadableError('It is not a backup, or it was saved again as other text than UTF-8.');
  }
}

/** Takes a zip or its JSON. Throws an `UnreadableError` unless the whole backup is sound and fits the store. */
export async function unpackBackup(file: IncomingFile): Promise<Backup> {
  if (file.size > MAX_FILE_BYTES) throw new UnreadableError('The file is over the limit of 5 MB.');
  const bytes = await file.bytes();
  if (bytes.length === 0) throw new UnreadableError('The file is empty.');
  const isZip = strFromU8(bytes.subarray(0, 2), true) === 'PK';
  const json = parseJson(decodeText(isZip ? contentOf(bytes) : bytes));
  const records = recordsFrom(json);
  if (bytesIn(leanText(records)) > MAX_BYTES) throw new UnreadableError(TOO_MUCH_DATA);
  return { ...checked(exportedAtSchema, json), records };
}
