import { type ReactNode, useEffect, useState } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { type Question, useAsk } from '@/components/Dialog';
import { Card } from '@/components/layout';
import { Caption } from '@/components/Text';
import { useStore } from '@/state/StoreContext';
import { NO_ANSWER } from '@/storage/documentStorage';

import { useBackup } from './useBackup';

const DELETE: Question = {
  title: 'Delete the unreadable data?',
  message: 'Only what was set aside earlier is deleted. Export it first if you may want to repair it.',
  yes: 'Delete',
  no: 'Cancel',
  isDestructive: true,
};
const NOT_DELETED: Question = { title: 'Not deleted', message: NO_ANSWER, yes: 'OK' };

export function DataCard(): ReactNode {
  const { store, readProblem, isSpare } = useStore();
  const { busy, exportBackup, restoreBackup, exportUnreadable } = useBackup();
  const ask = useAsk();
  const [hasSetAside, setHasSetAside] = useState(false);
  // Text is set aside by the save that ends a read problem or closes the spare.
  useEffect(() => {
    store.hasSetAside().then(setHasSetAside, () => setHasSetAside(false));
  }, [store, readProblem, isSpare]);

  async function deleteUnreadable(): Promise<void> {
    if (await ask(DELETE))
      await store.deleteSetAside().then(
        () => setHasSetAside(false),
        () => ask(NOT_DELETED),
      );
  }

  return (
    <Card>
      {readProblem === null && (
        <ActionRow icon="upload" label="Export backup" busy={busy === 'export'} onPress={exportBackup} />
      )}
      <ActionRow icon="download" label="Restore backup" busy={busy === 'restore'} onPress={restoreBackup} />
      {(hasSetAside || readProblem !== null) && (
        <ActionRow
          icon="file-text"
          tone="warning"
          label="Export unreadable data"
          busy={busy === 'unreadable'}
          onPress={exportUnreadable}
        />
      )}
      {hasSetAside && (
        <ActionRow icon="trash-2" tone="loss" label="Delete unreadable data" onPress={deleteUnreadable} />
      )}
      {readProblem === null && (
        <Caption>There is no account and no cloud, so export a backup before you change phones.</Caption>
      )}
    </Card>
  );
}
