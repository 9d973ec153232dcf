import { packBackup, unpackBackup } from '@/backup/backupFile';
import { pickFile, shareFile } from '@/backup/transfer';
import { useAsk } from '@/components/Dialog';
import { phoneDateOf } from '@/domain/dates';
import type { Records } from '@/domain/records';
import { calendarDate } from '@/format/dates';
import { counted } from '@/format/words';
import { restoreFrom } from '@/state/changes';
import { useStore } from '@/state/StoreContext';
import { UnreadableError } from '@/storage/document';

import { useBusy } from '../shared/useBusy';
import { useSave } from '../shared/useSave';

interface BackupActions {
  busy: 'export' | 'restore' | null;
  exportBackup(): Promise<void>;
  restoreBackup(): Promise<void>;
}

function countsOf({ challenges, entries, ledger }: Records): string {
  return `${counted(challenges.length, 'challenge')}, ${counted(entries.length, 'logged day')} and ${counted(ledger.length, 'ledger item')}`;
}

/** Zipping blocks the thread, so the busy state gets a frame to show first. */
const afterPaint = (): Promise<unknown> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

export function useBackup(): BackupActions {
  const { records, readProblem } = useStore();
  const ask = useAsk();
  const save = useSave();
  const [busy, run] = useBusy<'export' | 'restore'>();
  const tell = (title: string, message: string): void => void ask({ title, message, yes: 'OK' });

  async function exportBackup(): Promise<void> {
    if (readProblem !== null)
      return tell('Nothing to export', 'Your saved data could not be read, so a backup would be empty.');
    await afterPaint();
    await shareFile(packBackup(records, new Date()));
  }

  async function restoreBackup(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    await afterPaint();
    const backup = await unpackBackup(file);
    const isConfirmed = await ask({
      title: `Restore the backup of ${calendarDate(phoneDateOf(new Date(backup.exportedAt)))}?`,
      message: `It holds ${countsOf(backup.records)}.\n\nIt replaces everything on this phone, now ${countsOf(records)}. This cannot be undone.`,
      yes: 'Replace all data',
      no: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed && (await save(restoreFrom(backup.records), { replacesAll: true }))) {
      tell('Backup restored', `This phone now holds ${countsOf(backup.records)}.`);
    }
  }

  const exportFailed = (): void =>
    tell(
      'Backup not exported',
      'The file could not be written or shared. Check that the phone has free space, then try again.',
    );
  const restoreFailed = (error: unknown): void =>
    tell(
      'Backup unreadable',
      `${error instanceof UnreadableError ? error.message : 'The file could not be opened.'} Nothing was changed.`,
    );

  return {
    busy,
    exportBackup: () => run('export', () => exportBackup().catch(exportFailed)),
    restoreBackup: () => run('restore', () => restoreBackup().catch(restoreFailed)),
  };
}
