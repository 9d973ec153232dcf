import { router } from 'expo-router';
import { use } from 'react';

import { type Question, useAsk } from '@/components/Dialog';
import { ShieldContext } from '@/components/TapShield';
import { feelSaved } from '@/services/haptics';
import type { Change, SaveOptions, SaveResult } from '@/state/store';
import { useStore } from '@/state/StoreContext';
import { undoOf } from '@/state/undo';

import { SetLastSaveContext } from './LastSave';

const REFUSALS: Record<Exclude<SaveResult, 'saved' | 'needsUnlock'>, Question> = {
  writeFailed: {
    title: 'Not saved',
    message:
      'The change could not be written to this device, which may be out of space. Your earlier data is intact.',
    yes: 'Retry',
    no: 'Cancel',
  },
  invalid: {
    title: 'Not saved',
    message:
      'A figure is outside what the app can store: amounts are under a billion, with at most 2 decimals. Or another tab has changed the same record. Your earlier data is intact.',
    yes: 'OK',
  },
  unreadable: {
    title: 'Overwrite the stored data?',
    message:
      'Your stored data still cannot be read. Saving now replaces it with what the app shows. Its text, if it can be fetched, is set aside in Settings.',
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
      'Your stored data could be read after all, so nothing was replaced. Look it over, then try again.',
    yes: 'OK',
  },
};

type Save = (change: Change, options?: SaveOptions) => Promise<boolean>;

/** Saves a change, taking the trader through whatever stands in its way. True once it is written. */
export function useSave(): Save {
  const { store } = useStore();
  const ask = useAsk();
  const shieldTaps = use(ShieldContext);
  const setLastSave = use(SetLastSaveContext);

  return async (change, asked) => {
    let options = asked;
    while (true) {
      const result = await store.save(change, options);
      if (result === 'saved') break;
      if (result === 'needsUnlock') router.navigate('/paywall');
      if (result === 'needsUnlock' || !(await ask(REFUSALS[result])) || !REFUSALS[result].no) return false;
      if (result === 'unreadable') options = { ...options, overwriteUnreadable: true };
    }
    setLastSave(null);
    feelSaved();
    shieldTaps();
    return true;
  };
}

/** A change, and what the trader must agree to first. */
export interface Proposal {
  change: Change;
  questions?: (Question | null)[];
  /** What was done, in one line. Once it is written, the toast says so and offers Undo. */
  done?: string;
}

export function useAskAndSave(): (proposal: Proposal) => Promise<boolean> {
  const save = useSave();
  const ask = useAsk();
  const setLastSave = use(SetLastSaveContext);
  return async ({ change, questions, done }) => {
    for (const question of questions ?? []) if (question && !(await ask(question))) return false;
    let undo: Change | undefined;
    const isSaved = await save((before) => {
      const after = change(before);
      undo = undoOf(before, after);
      return after;
    });
    if (isSaved && done && undo) setLastSave({ done, undo });
    return isSaved;
  };
}
