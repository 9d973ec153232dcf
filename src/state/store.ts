import { passesFreeLimit } from '@/domain/freeLimit';
import { NO_RECORDS, type Records } from '@/domain/records';
import { documentText } from '@/storage/document';
import type { DocumentStorage, ReadResult } from '@/storage/documentStorage';
import { fits, readsBack } from '@/storage/writeChecks';

export type Change = (records: Records) => Records;

export interface Snapshot {
  records: Records;
  /** Why the stored document could not be read. While it is set, `records` are empty and are not stored. */
  readProblem: string | null;
}

export interface SaveOptions {
  /** The trader has agreed to write over a document that cannot be read. */
  overwriteUnreadable?: boolean;
  /** A backup, which has been checked. It must not replace data that the trader has not seen. */
  replacesAll?: boolean;
}

export type SaveResult =
  'saved' | 'writeFailed' | 'invalid' | 'needsUnlock' | 'full' | 'unreadable' | 'recovered';

export interface Store {
  /** Null until the first read ends. */
  snapshot(): Snapshot | null;
  subscribe(listener: () => void): () => void;
  load(): Promise<void>;
  /** Applies a change to the latest records. It shows only once it is written. */
  save(change: Change, options?: SaveOptions): Promise<SaveResult>;
  /** For what is no save of the trader's, such as the unlock: it holds even unwritten. True once it is written. */
  remember(change: Change): Promise<boolean>;
  /** Every text that could not be read: the stored document's, if so, and those set aside. */
  unreadableTexts(): Promise<string[]>;
  deleteSetAside(): Promise<void>;
}

export function createStore(storage: DocumentStorage): Store {
  const listeners = new Set<() => void>();
  let current: Snapshot | null = null;
  let unreadableText: string | null = null;
  let unwritten: Change[] = [];
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queue.then(task);
    queue = result.catch(() => {});
    return result;
  }

  function publish(records: Records, readProblem: string | null = null): void {
    current = { records, readProblem };
    listeners.forEach((listener) => listener());
  }

  const latest = (): Records => current?.records ?? NO_RECORDS;

  async function read(): Promise<ReadResult> {
    const result = await storage.read();
    const records = unwritten.reduce((all, change) => change(all), result.ok ? result.records : NO_RECORDS);
    unreadableText = result.ok ? null : result.text;
    publish(records, result.ok ? null : result.cause);
    return result;
  }

  async function write(records: Records, { replacesAll }: SaveOptions = {}): Promise<SaveResult> {
    const text = documentText(records);
    if (!readsBack(latest(), records)) return 'invalid';
    if (!replacesAll && !passesFreeLimit(latest(), records)) return 'needsUnlock';
    if (!replacesAll && !fits(latest(), records, text)) return 'full';
    try {
      if (unreadableText !== null) await storage.setAside(unreadableText);
      await storage.write(text);
    } catch {
      return 'writeFailed';
    }
    unreadableText = null;
    unwritten = [];
    publish(records);
    return 'saved';
  }

  async function save(change: Change, options: SaveOptions): Promise<SaveResult> {
    if (current?.readProblem !== null) {
      const stored = await read();
      if (!stored.ok && !options.overwriteUnreadable) return 'unreadable';
      if (stored.ok && options.replacesAll && stored.records.challenges.length > 0) return 'recovered';
    }
    return write(change(latest()), options);
  }

  async function remember(change: Change): Promise<boolean> {
    const records = change(latest());
    if (current?.readProblem === null && (await write(records)) === 'saved') return true;
    unwritten.push(change);
    publish(records, current?.readProblem);
    return false;
  }

  return {
    snapshot: () => current,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    load: () => inTurn(async () => void (await read())),
    save: (change, options = {}) => inTurn(() => save(change, options)),
    remember: (change) => inTurn(() => remember(change)),
    async unreadableTexts() {
      const texts = new Set([unreadableText, ...(await storage.readSetAside())]);
      return [...texts].filter((text) => text !== null);
    },
    deleteSetAside: () => inTurn(storage.deleteSetAside),
  };
}
