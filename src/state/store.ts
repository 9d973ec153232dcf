import { NO_RECORDS, type Records } from '@/domain/records';
import { bytesOverLimit, documentText } from '@/storage/document';
import type { DocumentStorage, ReadResult } from '@/storage/documentStorage';

export type Change = (records: Records) => Records;

export interface Snapshot {
  records: Records;
  /** Why the stored document could not be read. While it is set, `records` are empty and are not stored. */
  readProblem: string | null;
}

export interface SaveOptions {
  /** The trader has agreed to write over a document that cannot be read. */
  overwriteUnreadable?: boolean;
  /** A backup, whose size has been checked. It must not replace data that the trader has not seen. */
  replacesAll?: boolean;
}

export type SaveResult = 'saved' | 'writeFailed' | 'full' | 'unreadable' | 'recovered';

export interface Store {
  /** Null until the first read ends. */
  snapshot(): Snapshot | null;
  subscribe(listener: () => void): () => void;
  load(): Promise<void>;
  /** Applies a change to the latest records. It shows only once it is written. */
  save(change: Change, options?: SaveOptions): Promise<SaveResult>;
  /** For housekeeping that is no save of the trader's: it holds even when it cannot be written. */
  remember(change: Change): Promise<void>;
}

export function createStore(storage: DocumentStorage): Store {
  const listeners = new Set<() => void>();
  let current: Snapshot | null = null;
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
    if (result.ok) publish(result.records);
    else publish(latest(), result.cause);
    return result;
  }

  /** A change that does not grow the document always fits, so deleting always works. */
  function fits(text: string): boolean {
    const excess = bytesOverLimit(text);
    return excess === 0 || excess <= bytesOverLimit(documentText(latest()));
  }

  async function write(
    records: Records,
    options: SaveOptions = {},
    unreadableText: string | null = null,
  ): Promise<SaveResult> {
    const text = documentText(records);
    if (!options.replacesAll && !fits(text)) return 'full';
    try {
      if (unreadableText !== null) await storage.setAside(unreadableText);
      await storage.write(text);
    } catch {
      return 'writeFailed';
    }
    publish(records);
    return 'saved';
  }

  async function save(change: Change, options: SaveOptions): Promise<SaveResult> {
    if (current?.readProblem !== null) {
      const stored = await read();
      if (!stored.ok)
        return options.overwriteUnreadable ? write(change(latest()), options, stored.text) : 'unreadable';
      if (options.replacesAll && stored.records.challenges.length > 0) return 'recovered';
    }
    return write(change(latest()), options);
  }

  async function remember(change: Change): Promise<void> {
    const records = change(latest());
    const written = current?.readProblem === null && (await write(records)) === 'saved';
    if (!written) publish(records, current?.readProblem);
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
  };
}
