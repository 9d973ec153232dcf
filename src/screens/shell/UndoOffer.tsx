import { router, useIsFocused } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import { type ReactNode, use, useState } from 'react';

import { announce } from '@/components/announce';
import { ToastContext } from '@/components/Toast';
import { LastSaveContext } from '@/editing/LastSave';
import { useBusy } from '@/editing/useBusy';
import { useSave } from '@/editing/useSave';
import type { Change } from '@/state/store';
import { useStore } from '@/state/StoreContext';

/** Gives the last save to its screen's toast. The screen that saved may have closed, so this one writes the Undo. */
export function UndoOffer({ children }: { children: ReactNode }): ReactNode {
  const lastSave = use(LastSaveContext);
  const [saveAtOpening] = useState(lastSave);
  const isInFront = useIsFocused();
  const { name, params } = useRoute<{ key: string; name: string; params?: { id?: string } }>();
  const { store } = useStore();
  const save = useSave();
  const [, run] = useBusy<'undo'>();

  async function undo(change: Change): Promise<void> {
    // Like a backup, it brings back what the trader had, so the free limit does not apply.
    if (!(await save(change, { replacesAll: true }))) return;
    announce('Undone');
    const hasChallenge = store.snapshot()?.records.challenges.some(({ id }) => id === params?.id);
    if (name.startsWith('challenge/') && !hasChallenge) router.dismissTo('/');
  }

  const offer = lastSave && {
    text: lastSave.done,
    predatesScreen: lastSave === saveAtOpening,
    onUndo: () => run('undo', () => undo(lastSave.undo)),
  };
  return <ToastContext value={isInFront ? offer : null}>{children}</ToastContext>;
}
