import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

import { createDocumentStorage } from '@/storage/documentStorage';

import { createStore, type Snapshot, type Store } from './store';

type StoreValue = Snapshot & { store: Store };

const StoreContext = createContext<StoreValue | null>(null);

/** Reads the document once, and shows its children when that read has ended. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore(createDocumentStorage(AsyncStorage, () => new Date())));
  const snapshot = useSyncExternalStore(store.subscribe, store.snapshot);
  const value = useMemo(() => snapshot && { ...snapshot, store }, [snapshot, store]);
  useEffect(() => void store.load(), [store]);
  return value && <StoreContext value={value}>{children}</StoreContext>;
}

export function useStore(): StoreValue {
  const value = use(StoreContext);
  if (!value) throw new Error('useStore needs a StoreProvider');
  return value;
}
