import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useStore } from '@/state/StoreContext';

import { useBackup } from '../settings/useBackup';

/** Every way out, when the stored data cannot be read. */
export function ReadProblem({ cause }: { cause: string }): ReactNode {
  const { store } = useStore();
  const { busy, restoreBackup, exportUnreadable } = useBackup();
  return (
    <Card>
      <Text variant="section" role="heading">
        Your saved data could not be read
      </Text>
      <Notice isNews tone="loss" icon="alert-circle" text={`${cause} Nothing has been overwritten.`} />
      <Button label="Retry" onPress={store.load} />
      <Button kind="soft" label="Restore backup" busy={busy === 'restore'} onPress={restoreBackup} />
      <Button
        kind="soft"
        label="Export unreadable data"
        busy={busy === 'unreadable'}
        onPress={exportUnreadable}
      />
    </Card>
  );
}
