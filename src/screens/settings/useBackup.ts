import { BACKUP_NAME, CONTENT_NAME, packBackup, packUnreadable, unpackBackup } from '@/backup/backupFile';
import { pickFile, shareFile } from '@/backup/transfer';
import { useAsk } from '@/components/Dialog';
import { clockAt } from '@/domain/clock';
import type { Records } from '@/domain/records';
import { useBusy } from '@/editing/useBusy';
import { useSave } from '@/editing/useSave';
import { calendarDate } from '@/format/dates';
import { counted } from '@/format/words';
import { restoreFrom } from '@/state/changes';
import { useStore } from '@/state/StoreContext';
import { readClock } from '@/state/useClock';
import { UnreadableError } from '@/storage/document';
import { NO_ANSWER } from '@/storage/documentStorage';

type Task = 'export' | 'restore' | 'unreadable';

interface BackupActions {
  busy: Task | null;
  exportUnreadable(): Promise<void>;
  exportBackup(): Promise<void>;
  restoreBackup(): Promise<void>;
}

function countsOf({ challenges, entries, checkpoints, ledger }: Records, withMatches: boolean): string {
  const matches = withMatches
    ? `, ${checkpoints.length} ${checkpoints.length === 1 ? 'match' : 'matches'}`
    : '';
  return `${counted(challenges.length, 'challenge')}, ${counted(entries.length, 'logged day')}${matches} and ${counted(ledger.length, 'ledger item')}`;
}

/** Zipping blocks the thread, so the busy state gets a frame to show first. */
const afterPaint = (): Promise<unknown> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

export function useBackup(): BackupActions {
  const { records, readProblem, store } = useStore();
  const ask = useAsk();
  const save = useSave();
  const [busy, run] = useBusy<Task>();
  const tell = (title: string, message: string): void => void ask({ title, message, yes: 'OK' });

  async function exportBackup(): Promise<void> {
    await afterPaint();
    await shareFile(packBackup(records, readClock()));
  }

  async function exportUnreadable(): Promise<void> {
    await afterPaint();
    const texts = await store.unreadableTexts();
    if (texts.length === 0) return tell('Nothing could be fetched', NO_ANSWER);
    await shareFile(packUnreadable(texts, readClock()));
  }

  async function restoreBackup(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    await afterPaint();
    const backup = await unpackBackup(file);
    const madeOn = backup.exportedAt && clockAt(new Date(backup.exportedAt), readClock().zone).date;
    const withMatches = records.checkpoints.length + backup.records.checkpoints.length > 0;
    const contents = countsOf(backup.records, withMatches);
    const overwriteUnreadable = readProblem !== null;
    const replaced = overwriteUnreadable
      ? 'the data that cannot be read. Its text, if it can be fetched, is set aside in Settings'
      : `everything on this phone, now ${countsOf(records, withMatches)}. This cannot be undone`;
    const isConfirmed = await ask({
      title: madeOn ? `Restore the backup of ${calendarDate(madeOn)}?` : 'Restore this backup?',
      message: `It holds ${contents}.\n\nIt replaces ${replaced}.`,
      yes: 'Replace all data',
      no: 'Cancel',
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await save(restoreFrom(backup.records), { replacesAll: true, overwriteUnreadable }))
    ) {
      tell('Backup restored', `This phone now holds ${contents}.`);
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
      `${error instanceof UnreadableError ? error.message : 'The file could not be opened.'} Nothing was changed.\n\nPick the zip whose name begins “${BACKUP_NAME}”, or the ${CONTENT_NAME} inside it.`,
    );

  return {
    busy,
    exportBackup: () => run('export', () => exportBackup().catch(exportFailed)),
    exportUnreadable: () => run('unreadable', () => exportUnreadable().catch(exportFailed)),
    restoreBackup: () => run('restore', () => restoreBackup().catch(restoreFailed)),
  };
}
