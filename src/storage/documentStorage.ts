import { NO_RECORDS, type Records } from '@/domain/records';

import { parseJson, recordsFrom, UnreadableError } from './document';

export const DOCUMENT_KEY = 'challenge-tracker:document';
const ASIDE_PREFIX = `${DOCUMENT_KEY}:unreadable:`;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
  /** Where another copy of the app can write the document: calls back when one has. It returns the way to stop. */
  watch?(onChange: () => void): () => void;
}

export type ReadResult = { ok: true; records: Records } | { ok: false; cause: string; text: string | null };

export interface DocumentStorage {
  read(): Promise<ReadResult>;
  write(text: string): Promise<void>;
  /** Keeps text that could not be read under a key of its own, once. */
  setAside(text: string): Promise<void>;
  readSetAside(): Promise<(string | null)[]>;
  deleteSetAside(): Promise<void>;
}

export function createDocumentStorage(device: KeyValueStore, clock: () => Date): DocumentStorage {
  const asideKeys = async (): Promise<string[]> =>
    (await device.getAllKeys()).filter((key) => key.startsWith(ASIDE_PREFIX));
  const readSetAside = async (): Promise<(string | null)[]> =>
    Promise.all((await asideKeys()).map((key) => device.getItem(key)));

  return {
    async read() {
      let text: string | null = null;
      try {
        text = await device.getItem(DOCUMENT_KEY);
        return { ok: true, records: text === null ? NO_RECORDS : recordsFrom(parseJson(text)) };
      } catch (error) {
        const cause =
          error instanceof UnreadableError ? error.message : "The device's storage did not answer.";
        return { ok: false, cause, text };
      }
    },
    write: (text) => device.setItem(DOCUMENT_KEY, text),
    async setAside(text) {
      if (!(await readSetAside()).includes(text))
        await device.setItem(ASIDE_PREFIX + clock().toISOString(), text);
    },
    readSetAside,
    async deleteSetAside() {
      const keys = await asideKeys();
      if (keys.length > 0) await device.multiRemove(keys);
    },
  };
}
