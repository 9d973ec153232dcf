import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { Bullets } from '@/components/Bullets';
import { Button } from '@/components/Button';
import { Figure } from '@/components/Figure';
import { Card, Column, Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { billing } from '@/services/billing';

import { STORE_UNAVAILABLE, useUnlock } from '../shared/useUnlock';

const TERMS = [
  'Track any number of challenges at once, across firms.',
  'One challenge at a time is free. Archiving a finished challenge frees the slot.',
  'The challenges that you already have stay open either way.',
];

export function Paywall({ onUnlocked }: { onUnlocked?(): void }): ReactNode {
  const { busy, buy, restore } = useUnlock(onUnlocked);
  /** Undefined while it loads; null when the store cannot be reached. */
  const [price, setPrice] = useState<string | null>();
  useEffect(() => {
    billing.getUnlockPrice().then(setPrice, () => setPrice(null));
  }, []);

  return (
    <ScrollScreen
      title="Lifetime unlock"
      footer={
        <>
          <Button label="Buy" busy={busy === 'buy'} onPress={buy} />
          <Row>
            <Button
              small
              kind="soft"
              label="Restore"
              busy={busy === 'restore'}
              onPress={restore}
              style={{ flex: 1 }}
            />
            <Button
              small
              kind="soft"
              label="Cancel"
              onPress={() => router.dismissTo('/')}
              style={{ flex: 1 }}
            />
          </Row>
        </>
      }
    >
      {price === null ? (
        <Notice tone="loss" icon="wifi-off" text={STORE_UNAVAILABLE} />
      ) : (
        <Column>
          <Text variant="label" tone="quiet">
            One payment, no subscription
          </Text>
          <Figure variant="hero">{price ?? '…'}</Figure>
        </Column>
      )}
      <Card>
        <Bullets lines={TERMS} />
        <Notice text="This version uses a stand-in for the store: buying charges nothing." />
      </Card>
    </ScrollScreen>
  );
}
