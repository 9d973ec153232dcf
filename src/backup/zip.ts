import { buf as crc32 } from 'crc-32';
import { Inflate, type UnzipFileInfo, unzipSync } from 'fflate';

import { UnreadableError } from '@/storage/document';

const DIRECTORY_ENTRY = 0x02014b50;
const OFFSETS = { flags: 8, method: 10, crc: 16, name: 46 };
const ENCRYPTED_FLAG = 1;
const [STORED, DEFLATED] = [0, 8];
/** Deflate expands at most about a thousandfold, so one step overshoots a false size by 8 MB at most. */
const STEP = 8192;
const DAMAGED = 'The zip is truncated or damaged.';

/** fflate exposes neither a file's CRC nor its flags, so they are read from its entry in the directory. */
type ZipFile = UnzipFileInfo & { entryAt: number };

const viewOf = (zip: Uint8Array): DataView => new DataView(zip.buffer, zip.byteOffset, zip.byteLength);

export function filesIn(zip: Uint8Array): ZipFile[] {
  const files: UnzipFileInfo[] = [];
  const view = viewOf(zip);
  let entryAt = zip.length;
  try {
    unzipSync(zip, { filter: (file) => files.push(file) < 0 });
    // From the end, because a zip inside this one has a directory too.
    return files.reverse().map((file) => {
      entryAt -= OFFSETS.name;
      while (view.getUint32(entryAt, true) !== DIRECTORY_ENTRY) entryAt -= 1;
      return { ...file, entryAt };
    });
  } catch {
    throw new UnreadableError(DAMAGED);
  }
}

/** `unzipSync` would inflate all of a file that understates its size, so it is told that the file is stored. */
function unpack(zip: Uint8Array, { name, compression, originalSize, entryAt }: ZipFile): Uint8Array {
  const asStored = new Uint8Array(zip);
  viewOf(asStored).setUint16(entryAt + OFFSETS.method, STORED);
  const filter = (file: UnzipFileInfo): boolean => file.name === name && file.compression === STORED;
  try {
    const packed = unzipSync(asStored, { filter })[name] ?? new Uint8Array();
    if (compression === STORED) return packed;
    const content = new Uint8Array(originalSize);
    let filled = 0;
    const stream = new Inflate((chunk) => {
      // This throws as soon as the content outgrows the size that the zip claimed.
      content.set(chunk, filled);
      filled += chunk.length;
    });
    for (let at = 0; at < packed.length; at += STEP)
      stream.push(packed.subarray(at, at + STEP), at + STEP >= packed.length);
    return content;
  } catch {
    throw new UnreadableError(DAMAGED);
  }
}

export function extract(zip: Uint8Array, file: ZipFile): Uint8Array {
  const entry = viewOf(zip.subarray(file.entryAt));
  if (entry.getUint8(OFFSETS.flags) & ENCRYPTED_FLAG) throw new UnreadableError('The zip has a password.');
  if (file.compression !== STORED && file.compression !== DEFLATED)
    throw new UnreadableError('The zip uses an unsupported compression method.');
  const content = unpack(zip, file);
  if (crc32(content) !== entry.getInt32(OFFSETS.crc, true)) throw new UnreadableError(DAMAGED);
  return content;
}
