import { router } from 'expo-router';
import pTimeout from 'p-timeout';
import { type ReactNode, useEffect, useState } from 'react';

import { Bullets } from '@/components/Bullets';
import { Button } from '@/components/Button';
import { Figure } from '@/components/Figure';
import { Card, Column, Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/Screen';
import { Label } from '@/components/Text';
import { billing } from '@/services/billing';

import { QUERY_WAIT, STORE_UNAVAILABLE, useUnlock } from './useUnlock';

const TERMS = [
  'Track any number of challenges at once, across firms.',
  'One challenge at a time is free. Archiving a finished challenge frees the slot.',
  'The challenges that you already have stay open either way.',
];

export function Paywall({ onUnlocked }: { onUnlocked?(): void }): ReactNode {
  const { busy, buy, restore } = useUnlock(onUnlocked);
  /** Undefined while it loads; null when the store cannot be reached. */
  const [price, setPrice] = useState<string | null>();
  const isLoading = price === undefined;
  useEffect(() => {
    if (isLoading) pTimeout(billing.getUnlockPrice(), QUERY_WAIT).then(setPrice, () => setPrice(null));
  }, [isLoading]);

  return (
    <ScrollScreen
      title="Lifetime unlock"
      footer={
        <>
          {price === null ? (
            <Button label="Retry" onPress={() => setPrice(undefined)} />
          ) : (
            <Button label="Buy" busy={isLoading || busy === 'buy'} onPress={buy} />
          )}
          <Row>
            <Button small kind="soft" label="Restore" busy={busy === 'restore'} onPress={restore} grow={1} />
            <Button small kind="soft" label="Cancel" onPress={() => router.dismissTo('/')} grow={1} />
          </Row>
        </>
      }
    >
      {price === null ? (
        <Notice isNews tone="loss" icon="wifi-off" text={STORE_UNAVAILABLE} />
      ) : (
        <Column>
          <Label tone="quiet">One payment, no subscription</Label>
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
