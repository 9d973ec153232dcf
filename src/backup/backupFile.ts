import { strToU8, zipSync } from 'fflate';
import * as z from 'zod';

import { phoneDateOf } from '@/domain/dates';
import { instantField } from '@/domain/fields';
import { NO_RECORDS, type Records } from '@/domain/records';
import {
  bytesOverLimit,
  checked,
  documentText,
  parseJson,
  recordsFrom,
  TOO_MUCH_DATA,
  UnreadableError,
} from '@/storage/document';

import { extract, listEntries, type ZipEntry } from './zip';

const CONTENT_NAME = 'backup.json';
const MAX_FILE_BYTES = 5_000_000;
const MAX_CONTENT_BYTES = 8_000_000;

export interface Backup {
  exportedAt: string;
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

const exportedAtSchema = z.object({ exportedAt: instantField });

export function packBackup(records: Records, now: Date): OutgoingFile {
  const text = documentText(records, now.toISOString());
  return {
    name: `challenge-tracker-backup-${phoneDateOf(now)}.zip`,
    bytes: zipSync({ [CONTENT_NAME]: strToU8(text) }, { level: 1, mtime: now }) as Uint8Array<ArrayBuffer>,
  };
}

/** Finder and Explorer put it in a folder when they zip it again, and Finder adds copies under __MACOSX. */
function contentEntry(entries: ZipEntry[]): ZipEntry {
  const [entry, another] = entries.filter(({ path }) => {
    const parts = path.split(/[\\/]/);
    return parts.at(-1)?.toLowerCase() === CONTENT_NAME && !parts.includes('__MACOSX');
  });
  if (!entry) throw new UnreadableError(`The zip has no ${CONTENT_NAME} in it.`);
  if (another) throw new UnreadableError(`The zip has more than one ${CONTENT_NAME} in it.`);
  if (Math.max(entry.size, entry.packedSize) > MAX_CONTENT_BYTES) {
    throw new UnreadableError('Its content is over the limit of 8 MB.');
  }
  return entry;
}

/** Drops a byte order mark, and refuses another encoding where a lenient decoder would garble the notes. */
function decodeText(content: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new UnreadableError('Its content is not JSON saved as UTF-8.');
  }
}

/** Throws an `UnreadableError` unless the whole backup is sound and fits the store. */
export async function unpackBackup(file: IncomingFile): Promise<Backup> {
  if (file.size > MAX_FILE_BYTES) throw new UnreadableError('The file is over the limit of 5 MB.');
  const zip = await file.bytes();
  const json = parseJson(decodeText(extract(zip, contentEntry(listEntries(zip)))));
  const records = recordsFrom(json);
  // Settings differ by a few bytes between phones, which must not shut out the backup of a full store.
  if (bytesOverLimit(documentText({ ...records, settings: NO_RECORDS.settings })) > 0)
    throw new UnreadableError(TOO_MUCH_DATA);
  return { ...checked(exportedAtSchema, json), records };
}
