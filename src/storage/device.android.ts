// AsyncStorage deletes its database if opening it throws once, so the document has a second copy in a file.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';

import { DOCUMENT_KEY, type KeyValueStore } from './documentStorage';

/** Writing a file blocks the thread, so it waits until the saved screen has been drawn. */
const COPY_DELAY_MS = 500;

const copy = (): File => new File(Paths.document, 'document-copy.json');

/** Written beside the copy and then moved over it, so that a crash cannot leave half of one. */
async function writeCopy(text: string): Promise<void> {
  const draft = new File(Paths.document, 'document-copy.tmp');
  draft.create({ overwrite: true });
  await draft.write(text);
  await draft.move(copy(), { overwrite: true });
}

let pending: ReturnType<typeof setTimeout> | undefined;

function copySoon(text: string): void {
  clearTimeout(pending);
  // The document itself is safe, and the next save tries again.
  pending = setTimeout(() => writeCopy(text).catch(() => {}), COPY_DELAY_MS);
}

export const device: KeyValueStore = {
  ...AsyncStorage,
  async getItem(key) {
    const text = await AsyncStorage.getItem(key);
    if (key !== DOCUMENT_KEY) return text;
    if (text === null) return copy().exists ? copy().text() : null;
    // Only a first copy: text that has not been checked must not replace a sound one.
    if (!copy().exists) copySoon(text);
    return text;
  },
  async setItem(key, text) {
    await AsyncStorage.setItem(key, text);
    if (key === DOCUMENT_KEY) copySoon(text);
  },
};
