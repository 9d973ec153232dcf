import { type Question, useAsk } from '@/components/Dialog';
import { feelSaved } from '@/services/haptics';
import type { Change, SaveOptions, SaveResult } from '@/state/store';
import { useStore } from '@/state/StoreContext';

const REFUSALS: Record<Exclude<SaveResult, 'saved'>, Question> = {
  writeFailed: {
    title: 'Not saved',
    message:
      'The change could not be written to this device, which may be out of space. Your earlier data is intact.',
    yes: 'Retry',
    no: 'Cancel',
  },
  unreadable: {
    title: 'Overwrite the stored data?',
    message:
      'Your stored data still cannot be read. Saving now starts afresh without it. Any of its text that can be fetched is kept aside on this device.',
    yes: 'Overwrite and save',
    no: 'Cancel',
    isDestructive: true,
  },
  full: {
    title: 'Not saved: storage is full',
    message:
      'This change would take your data past its limit of 1.8 MB. Export a backup in Settings, then delete old challenges.',
    yes: 'OK',
  },
  recovered: {
    title: 'Your data is back',
    message:
      'Your stored data could be read after all, so nothing was replaced. Look it over, then restore again if you still want to.',
    yes: 'OK',
  },
};

type Save = (change: Change, options?: SaveOptions) => Promise<boolean>;

/** Saves a change, taking the trader through whatever stands in its way. True once it is written. */
export function useSave(): Save {
  const { store } = useStore();
  const ask = useAsk();

  return async function save(change: Change, options: SaveOptions = {}): Promise<boolean> {
    const result = await store.save(change, options);
    if (result === 'saved') {
      feelSaved();
      return true;
    }
    const refusal = REFUSALS[result];
    const triesAgain = (await ask(refusal)) && refusal.no !== undefined;
    return (
      triesAgain &&
      save(change, result === 'unreadable' ? { ...options, overwriteUnreadable: true } : options)
    );
  };
}

/** Asks first, then saves. */
export function useConfirmedDelete(): (title: string, message: string, change: Change) => Promise<boolean> {
  const save = useSave();
  const ask = useAsk();
  return async (title, message, change) =>
    (await ask({ title, message, yes: 'Delete', no: 'Cancel', isDestructive: true })) && save(change);
}
