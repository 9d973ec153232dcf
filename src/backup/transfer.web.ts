import { getDocumentAsync } from 'expo-document-picker';

import type { IncomingFile, OutgoingFile } from './backupFile';

export async function shareFile({ name, bytes }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: 'application/zip' }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function pickFile(): Promise<IncomingFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) } : null;
}
