import { type ReactNode, useEffect, useState } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { type Question, useAsk } from '@/components/Dialog';
import { Card } from '@/components/layout';
import { Caption } from '@/components/Text';
import { useStore } from '@/state/StoreContext';

import { useBackup } from './useBackup';

const DELETE: Question = {
  title: 'Delete the unreadable data?',
  message: 'Export it first if you may want to repair it. Your challenges stay as they are.',
  yes: 'Delete',
  no: 'Cancel',
  isDestructive: true,
};
const NOT_DELETED: Question = {
  title: 'Not deleted',
  message: "The device's storage did not answer.",
  yes: 'OK',
};

export function DataCard(): ReactNode {
  const { store, readProblem } = useStore();
  const { busy, exportBackup, restoreBackup, exportUnreadable } = useBackup();
  const ask = useAsk();
  const [hasUnreadable, setHasUnreadable] = useState(false);
  useEffect(() => {
    // Text that cannot even be fetched must still be open to deletion.
    store.unreadableTexts().then(
      (texts) => setHasUnreadable(texts.length > 0),
      () => setHasUnreadable(true),
    );
  }, [store, readProblem]);

  async function deleteUnreadable(): Promise<void> {
    if (await ask(DELETE))
      await store.deleteSetAside().then(
        () => setHasUnreadable(false),
        () => ask(NOT_DELETED),
      );
  }

  return (
    <Card>
      {readProblem === null && (
        <ActionRow icon="upload" label="Export backup" busy={busy === 'export'} onPress={exportBackup} />
      )}
      <ActionRow icon="download" label="Restore backup" busy={busy === 'restore'} onPress={restoreBackup} />
      {hasUnreadable && (
        <ActionRow
          icon="file-text"
          tone="warning"
          label="Export unreadable data"
          busy={busy === 'unreadable'}
          onPress={exportUnreadable}
        />
      )}
      {hasUnreadable && readProblem === null && (
        <ActionRow icon="trash-2" tone="loss" label="Delete unreadable data" onPress={deleteUnreadable} />
      )}
      <Caption>There is no account and no cloud, so export a backup before you change phones.</Caption>
    </Card>
  );
}
