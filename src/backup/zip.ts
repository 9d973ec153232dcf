import { buf as crc32 } from 'crc-32';
import { Unzip, type UnzipFileInfo, UnzipInflate, unzipSync } from 'fflate';

import { UnreadableError } from '@/storage/document';

const DIRECTORY_ENTRY = 0x02014b50;
const CRC_OFFSET = 16;
/** Deflate expands at most about a thousandfold, so one step overshoots a false size by 8 MB at most. */
const STEP = 8192;

export function filesIn(zip: Uint8Array): UnzipFileInfo[] {
  const files: UnzipFileInfo[] = [];
  try {
    unzipSync(zip, { filter: (file) => files.push(file) < 0 });
  } catch {
    throw new UnreadableError('The zip is truncated or damaged.');
  }
  return files;
}

/** In steps, because `unzipSync` would inflate all of a file that understates its size. */
function inflate(zip: Uint8Array, { name, originalSize }: UnzipFileInfo): Uint8Array | null {
  const content = new Uint8Array(originalSize);
  let filled = 0;
  const unzip = new Unzip((file) => {
    if (file.name !== name) return;
    file.ondata = (error, chunk) => {
      if (error) throw error;
      // This throws as soon as the content outgrows the size that the zip claimed.
      content.set(chunk, filled);
      filled += chunk.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  try {
    for (let at = 0; at < zip.length; at += STEP)
      unzip.push(zip.subarray(at, at + STEP), at + STEP >= zip.length);
  } catch {
    return null;
  }
  return content;
}

/** fflate neither checks a CRC nor exposes it. */
function listsCrc(zip: Uint8Array, crc: number): boolean {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.byteLength);
  for (let at = zip.length - CRC_OFFSET - 4; at >= 0; at -= 1) {
    if (view.getUint32(at, true) === DIRECTORY_ENTRY && view.getInt32(at + CRC_OFFSET, true) === crc)
      return true;
  }
  return false;
}

export function extract(zip: Uint8Array, file: UnzipFileInfo): Uint8Array {
  const content = inflate(zip, file);
  if (content && listsCrc(zip, crc32(content))) return content;
  throw new UnreadableError('The zip is damaged, or has a password.');
}
