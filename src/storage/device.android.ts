// AsyncStorage deletes its database if opening it throws once, so the document has a spare copy in a file.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';

import type { KeyValueStore } from './documentStorage';

/** Writing a file blocks the thread, so it waits until the screen has been drawn. */
const COPY_DELAY_MS = 500;

const spareFile = (): File => new File(Paths.document, 'document-copy.json');

/** Written beside the spare and then moved over it, so that a crash cannot leave half of one. */
async function writeSpare(text: string): Promise<void> {
  const draft = new File(Paths.document, 'document-copy.tmp');
  draft.create({ overwrite: true });
  await draft.write(text);
  await draft.move(spareFile(), { overwrite: true });
}

let copyTimer: ReturnType<typeof setTimeout> | undefined;

export const device: KeyValueStore = {
  ...AsyncStorage,
  // The spare may be a save behind, so the database gets a second try.
  getItem: (key) => AsyncStorage.getItem(key).catch(() => AsyncStorage.getItem(key)),
  spare: {
    read: async () => (spareFile().exists ? spareFile().text() : null),
    writeSoon(text) {
      clearTimeout(copyTimer);
      // The document itself is safe, and the next save or launch tries again.
      copyTimer = setTimeout(() => writeSpare(text).catch(() => {}), COPY_DELAY_MS);
    },
  },
};
