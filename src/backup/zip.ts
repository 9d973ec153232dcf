// fflate's unzip checks no CRC and trusts the sizes that a file claims, so the zip's directory is read here.
import { buf as crc32 } from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';

import { UnreadableError } from '@/storage/document';

export interface ZipEntry {
  path: string;
  size: number;
  isEncrypted: boolean;
  method: number;
  crc: number;
  packedSize: number;
  headerAt: number;
}

const DIRECTORY_END = 0x06054b50;
const DIRECTORY_ENTRY = 0x02014b50;
const ZIP64_MARK = 0xffffffff;
const END_LENGTH = 22;
const ENTRY_LENGTH = 46;
const HEADER_LENGTH = 30;
const MAX_COMMENT_LENGTH = 0xffff;
const STORED = 0;
const DEFLATED = 8;
/** Deflate expands at most about a thousandfold, so one step overshoots a false size by 8 MB at most. */
const INFLATE_STEP = 8192;

const DAMAGED = 'The zip is damaged: its content fails its checksum.';

const viewOf = (zip: Uint8Array): DataView => new DataView(zip.buffer, zip.byteOffset, zip.byteLength);

function directoryEndOf(view: DataView): number {
  const last = view.byteLength - END_LENGTH;
  for (let at = last; at >= Math.max(0, last - MAX_COMMENT_LENGTH); at -= 1) {
    if (view.getUint32(at, true) === DIRECTORY_END) return at;
  }
  throw new UnreadableError('The zip is truncated: its end is missing.');
}

export function listEntries(zip: Uint8Array): ZipEntry[] {
  if (zip.length === 0) throw new UnreadableError('The file is empty.');
  if (strFromU8(zip.subarray(0, 2), true) !== 'PK') throw new UnreadableError('The file is not a zip.');

  const view = viewOf(zip);
  const end = directoryEndOf(view);
  let at = view.getUint32(end + 16, true);
  if (at === ZIP64_MARK)
    throw new UnreadableError('The zip is in the ZIP64 format. Zip it again as a plain zip.');
  return Array.from({ length: view.getUint16(end + 10, true) }, () => {
    if (at + ENTRY_LENGTH > end || view.getUint32(at, true) !== DIRECTORY_ENTRY) {
      throw new UnreadableError('The zip is damaged: its list of files cannot be read.');
    }
    const pathEnd = at + ENTRY_LENGTH + view.getUint16(at + 28, true);
    const entry = {
      path: strFromU8(zip.subarray(at + ENTRY_LENGTH, pathEnd), true),
      isEncrypted: (view.getUint16(at + 8, true) & 1) === 1,
      method: view.getUint16(at + 10, true),
      crc: view.getInt32(at + 16, true),
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      headerAt: view.getUint32(at + 42, true),
    };
    at = pathEnd + view.getUint16(at + 30, true) + view.getUint16(at + 32, true);
    return entry;
  });
}

function inflate(packed: Uint8Array, size: number): Uint8Array {
  const content = new Uint8Array(size);
  let filled = 0;
  // `set` throws as soon as the content outgrows the size that the zip claimed.
  const stream = new Inflate((chunk) => {
    content.set(chunk, filled);
    filled += chunk.length;
  });
  for (let at = 0; at < packed.length; at += INFLATE_STEP) {
    stream.push(packed.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= packed.length);
  }
  return content;
}

function unpack(zip: Uint8Array, { headerAt, packedSize, size, method }: ZipEntry): Uint8Array {
  try {
    const view = viewOf(zip);
    const start =
      headerAt + HEADER_LENGTH + view.getUint16(headerAt + 26, true) + view.getUint16(headerAt + 28, true);
    const packed = zip.subarray(start, start + packedSize);
    return method === STORED ? packed : inflate(packed, size);
  } catch {
    throw new UnreadableError(DAMAGED);
  }
}

export function extract(zip: Uint8Array, entry: ZipEntry): Uint8Array {
  if (entry.isEncrypted) throw new UnreadableError('The zip is protected by a password.');
  if (entry.method !== STORED && entry.method !== DEFLATED) {
    throw new UnreadableError('The zip uses a kind of compression that this app cannot open.');
  }
  const content = unpack(zip, entry);
  if (crc32(content) !== entry.crc) throw new UnreadableError(DAMAGED);
  return content;
}
