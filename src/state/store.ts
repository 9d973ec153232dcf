import isEqual from 'fast-deep-equal';

import { passesFreeLimit } from '@/domain/freeLimit';
import { NO_RECORDS, type Records } from '@/domain/records';
import type { DocumentStorage, ReadResult } from '@/storage/documentStorage';
import { readsBack, textToStore } from '@/storage/writeChecks';

export type Change = (records: Records) => Records;

export interface Snapshot {
  records: Records;
  /** Why the stored document could not be read. While it is set, `records` are empty and are not stored. */
  readProblem: string | null;
  /** `records` come from the spare copy, which may be behind. The next save ends this. */
  isSpare?: boolean;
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
  hasSetAside(): Promise<boolean>;
  deleteSetAside(): Promise<void>;
}

export function createStore(storage: DocumentStorage): Store {
  const listeners = new Set<() => void>();
  let current: Snapshot | null = null;
  let unopenedTexts: string[] = [];
  let unwritten: Change[] = [];
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queue.then(task);
    queue = result.catch(() => {});
    return result;
  }

  function publish(snapshot: Snapshot): void {
    current = snapshot;
    listeners.forEach((listener) => listener());
  }

  const latest = (): Records => current?.records ?? NO_RECORDS;
  const isDocumentOpen = (): boolean => current?.readProblem === null && !current.isSpare;

  async function read(): Promise<ReadResult> {
    const result = await storage.read();
    const records = unwritten.reduce((all, change) => change(all), result.ok ? result.records : NO_RECORDS);
    unopenedTexts = result.unopenedTexts ?? [];
    publish({ records, readProblem: result.ok ? null : result.cause, isSpare: result.isSpare });
    return result;
  }

  async function write(records: Records, { replacesAll }: SaveOptions = {}): Promise<SaveResult> {
    if (!readsBack(latest(), records)) return 'invalid';
    if (!replacesAll && !passesFreeLimit(latest(), records)) return 'needsUnlock';
    const text = textToStore(latest(), records, replacesAll);
    if (text === null) return 'full';
    try {
      for (const unopened of unopenedTexts) await storage.setAside(unopened);
      await storage.write(text);
    } catch {
      return 'writeFailed';
    }
    unopenedTexts = [];
    unwritten = [];
    publish({ records, readProblem: null });
    return 'saved';
  }

  async function save(change: Change, options: SaveOptions): Promise<SaveResult> {
    if (!isDocumentOpen()) {
      const seen = current;
      const stored = await read();
      if ((!stored.ok || stored.isUnanswered) && !options.overwriteUnreadable) return 'unreadable';
      // Agreeing to build on the spare is not agreeing to start afresh.
      if (!stored.ok && seen?.isSpare) return 'unreadable';
      const hasUnseenData = latest().challenges.length > 0 && !isEqual(latest(), seen?.records);
      if (hasUnseenData && (options.replacesAll || seen?.isSpare)) return 'recovered';
    }
    return write(change(latest()), options);
  }

  async function remember(change: Change): Promise<boolean> {
    const records = change(latest());
    if (isDocumentOpen() && (await write(records)) === 'saved') return true;
    unwritten.push(change);
    publish({ readProblem: null, ...current, records });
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
      const texts = new Set([...unopenedTexts, ...(await storage.readSetAside())]);
      return [...texts].filter((text) => text !== null);
    },
    hasSetAside: async () => (await storage.readSetAside()).length > 0,
    deleteSetAside: () => inTurn(storage.deleteSetAside),
  };
}
