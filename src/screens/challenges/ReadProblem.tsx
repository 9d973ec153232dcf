import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card, Column } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useStore } from '@/state/StoreContext';

import { DataCard } from '../settings/DataCard';

/** Every way out, when the stored data cannot be read. */
export function ReadProblem({ cause }: { cause: string }): ReactNode {
  const { store } = useStore();
  return (
    <Column gap="md">
      <Card>
        <Text variant="section" role="heading">
          Your saved data could not be read
        </Text>
        <Notice isNews tone="loss" icon="alert-circle" text={`${cause} Nothing has been overwritten.`} />
        <Button label="Retry" onPress={store.load} />
      </Card>
      <DataCard />
    </Column>
  );
}
