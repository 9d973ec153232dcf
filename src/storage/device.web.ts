import AsyncStorage from '@react-native-async-storage/async-storage';

import { DOCUMENT_KEY, type KeyValueStore } from './documentStorage';

export const device: KeyValueStore = {
  ...AsyncStorage,
  watch(onChange) {
    // The event has no key when the whole storage was cleared.
    const follow = ({ key }: StorageEvent): unknown => (key ?? DOCUMENT_KEY) === DOCUMENT_KEY && onChange();
    window.addEventListener('storage', follow);
    return () => window.removeEventListener('storage', follow);
  },
};
