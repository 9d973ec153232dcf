import { NO_RECORDS, type Records } from '@/domain/records';

import { NEWER_VERSION, parseJson, recordsFrom, UnreadableError } from './document';

export const DOCUMENT_KEY = 'challenge-tracker:document';
const ASIDE_PREFIX = `${DOCUMENT_KEY}:unreadable:`;
export const NO_ANSWER = "The device's storage did not answer.";

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
  /** Where another copy of the app can write the document: calls back when one has. It returns the way to stop. */
  watch?(onChange: () => void): () => void;
  /** Where the store can lose the document: a second copy outside it. */
  spare?: { read(): Promise<string | null>; writeSoon(text: string): void };
}

export type ReadResult = ({ ok: true; records: Records } | { ok: false; cause: string }) & {
  isSpare?: boolean;
  /** The stored document could not be fetched, so it may be sound, and cannot be set aside. */
  isUnanswered?: boolean;
  /** What was fetched and not opened, which a write would destroy. */
  unopenedTexts?: string[];
};

export interface DocumentStorage {
  read(): Promise<ReadResult>;
  write(text: string): Promise<void>;
  /** Keeps text that could not be read under a key of its own, once. */
  setAside(text: string): Promise<void>;
  /** Null for a text that cannot be fetched. */
  readSetAside(): Promise<(string | null)[]>;
  deleteSetAside(): Promise<void>;
}

/** A copy that does not exist has neither records nor a cause. */
type Copy = { text?: string; records?: Records; cause?: string };

async function openCopy(fetching?: Promise<string | null>): Promise<Copy> {
  let text: string | undefined;
  try {
    text = (await fetching) ?? undefined;
    return text === undefined ? {} : { text, records: recordsFrom(parseJson(text)) };
  } catch (error) {
    return { text, cause: error instanceof UnreadableError ? error.message : NO_ANSWER };
  }
}

const textsOf = (...copies: Copy[]): string[] => copies.flatMap(({ text }) => text ?? []);

async function readDocument(device: KeyValueStore): Promise<ReadResult> {
  const stored = await openCopy(device.getItem(DOCUMENT_KEY));
  if (stored.records && stored.text) {
    device.spare?.writeSoon(stored.text);
    return { ok: true, records: stored.records };
  }
  const spare = await openCopy(device.spare?.read());
  // A newer version's document is sound, and any spare that this version can open is older.
  if (spare.records && stored.cause !== NEWER_VERSION) {
    const isUnanswered = stored.cause === NO_ANSWER;
    return { ok: true, records: spare.records, isSpare: true, isUnanswered, unopenedTexts: textsOf(stored) };
  }
  const cause = stored.cause ?? spare.cause;
  if (cause) return { ok: false, cause, unopenedTexts: textsOf(stored, spare) };
  return { ok: true, records: NO_RECORDS };
}

export function createDocumentStorage(device: KeyValueStore, clock: () => Date): DocumentStorage {
  const asideKeys = async (): Promise<string[]> =>
    (await device.getAllKeys()).filter((key) => key.startsWith(ASIDE_PREFIX));
  const readSetAside = async (): Promise<(string | null)[]> =>
    Promise.all((await asideKeys()).map((key) => device.getItem(key).catch(() => null)));

  return {
    read: () => readDocument(device),
    async write(text) {
      await device.setItem(DOCUMENT_KEY, text);
      device.spare?.writeSoon(text);
    },
    async setAside(text) {
      const texts = await readSetAside();
      if (!texts.includes(text))
        await device.setItem(`${ASIDE_PREFIX}${clock().toISOString()}:${texts.length}`, text);
    },
    readSetAside,
    async deleteSetAside() {
      const keys = await asideKeys();
      if (keys.length > 0) await device.multiRemove(keys);
    },
  };
}
