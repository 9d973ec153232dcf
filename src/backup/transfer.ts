import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { IncomingFile, OutgoingFile } from './backupFile';

/** Resolves when the share sheet closes, whether or not the trader kept the file. */
export async function shareFile({ name, bytes }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(bytes);
  await shareAsync(file.uri, {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
    dialogTitle: 'Export backup',
  });
}

/** Any type is offered, because Android greys out a zip whose provider gave it another MIME type. */
export async function pickFile(): Promise<IncomingFile | null> {
  // Android would copy it on the main thread, whatever its size, to where Expo Go cannot read it.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory })).assets?.[0];
  return asset ? new File(asset.uri) : null;
}
