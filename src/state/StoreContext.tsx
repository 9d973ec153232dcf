import { createContext, type ReactNode, use, useEffect, useState, useSyncExternalStore } from 'react';

import { device } from '@/storage/device';
import { createDocumentStorage } from '@/storage/documentStorage';

import { createStore, type Snapshot, type Store } from './store';

type StoreValue = Snapshot & { store: Store };

const StoreContext = createContext<StoreValue | null>(null);

/** Reads the document, and shows its children when that read has ended. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore(createDocumentStorage(device, () => new Date())));
  const snapshot = useSyncExternalStore(store.subscribe, store.snapshot);
  useEffect(() => {
    void store.load();
    return device.watch?.(store.load);
  }, [store]);
  return snapshot && <StoreContext value={{ ...snapshot, store }}>{children}</StoreContext>;
}

export function useStore(): StoreValue {
  const value = use(StoreContext);
  if (!value) throw new Error('useStore needs a StoreProvider');
  return value;
}
