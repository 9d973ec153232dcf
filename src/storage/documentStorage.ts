import { NO_RECORDS, type Records } from '@/domain/records';

import { parseJson, recordsFrom, UnreadableError } from './document';

export const DOCUMENT_KEY = 'challenge-tracker:document';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type ReadResult = { ok: true; records: Records } | { ok: false; cause: string; text: string | null };

export interface DocumentStorage {
  read(): Promise<ReadResult>;
  write(text: string): Promise<void>;
  /** Keeps text that could not be read under a key of its own. */
  setAside(text: string): Promise<void>;
}

export function createDocumentStorage(device: KeyValueStore, clock: () => Date): DocumentStorage {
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
    setAside: (text) => device.setItem(`${DOCUMENT_KEY}:unreadable:${clock().toISOString()}`, text),
  };
}
