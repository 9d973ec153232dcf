import type { ReactNode } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { Card, Section } from '@/components/layout';
import { ScrollScreen } from '@/components/Screen';
import { Caption } from '@/components/Text';
import { DISCLAIMER } from '@/format/words';
import { useStore } from '@/state/StoreContext';

import { DataCard } from './DataCard';
import { ThresholdCard } from './ThresholdCard';
import { useUnlock } from '../paywall/useUnlock';

export function SettingsScreen(): ReactNode {
  const { unlocked } = useStore().records.settings;
  const unlock = useUnlock();

  return (
    <ScrollScreen kind="tab" title="Settings">
      <ThresholdCard />
      <Section title="Your data">
        <DataCard />
      </Section>
      <Section title="Lifetime unlock">
        <Card>
          <ActionRow
            icon={unlocked ? 'unlock' : 'lock'}
            label="Restore purchase"
            detail={unlocked ? 'Unlocked: any number of challenges' : 'Free: one challenge at a time'}
            busy={unlock.busy !== null}
            onPress={unlock.restore}
          />
        </Card>
      </Section>
      <Section title="Disclaimer">
        <Card>
          <Caption>{DISCLAIMER}</Caption>
        </Card>
      </Section>
    </ScrollScreen>
  );
}
