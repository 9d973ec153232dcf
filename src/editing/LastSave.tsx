import { createContext, type ReactNode, useEffect, useState } from 'react';

import { announce, hasScreenReader } from '@/components/announce';
import type { Change } from '@/state/store';

const UNDO_MS = 10_000;
/** A screen reader has the whole screen to cross first. */
const SCREEN_READER_UNDO_MS = 60_000;

interface LastSave {
  done: string;
  undo: Change;
}

export const LastSaveContext = createContext<LastSave | null>(null);
export const SetLastSaveContext = createContext<(save: LastSave | null) => void>(() => {});

/** Holds the one save that can still be undone. */
export function LastSaveProvider({ children }: { children: ReactNode }): ReactNode {
  const [lastSave, setLastSave] = useState<LastSave | null>(null);
  useEffect(() => {
    if (!lastSave) return undefined;
    announce(lastSave.done);
    const expire = (): void => setLastSave((latest) => (latest === lastSave ? null : latest));
    const timer = hasScreenReader().then((isOn) =>
      setTimeout(expire, isOn ? SCREEN_READER_UNDO_MS : UNDO_MS),
    );
    return () => void timer.then(clearTimeout);
  }, [lastSave]);

  return (
    <SetLastSaveContext value={setLastSave}>
      <LastSaveContext value={lastSave}>{children}</LastSaveContext>
    </SetLastSaveContext>
  );
}
