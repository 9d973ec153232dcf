import type { ReactNode } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { Card, Section } from '@/components/layout';
import { ScrollScreen } from '@/components/Screen';
import { Caption } from '@/components/Text';
import { DISCLAIMER } from '@/format/words';
import { useStore } from '@/state/StoreContext';

import { useUnlock } from '../shared/useUnlock';
import { ThresholdCard } from './ThresholdCard';
import { useBackup } from './useBackup';

export function SettingsScreen(): ReactNode {
  const { unlocked } = useStore().records.settings;
  const { busy, exportBackup, restoreBackup } = useBackup();
  const unlock = useUnlock();

  return (
    <ScrollScreen kind="tab" title="Settings">
      <ThresholdCard />
      <Section title="Your data">
        <Card>
          <ActionRow icon="upload" label="Export backup" busy={busy === 'export'} onPress={exportBackup} />
          <ActionRow
            icon="download"
            label="Restore backup"
            busy={busy === 'restore'}
            onPress={restoreBackup}
          />
          <Caption>
            There is no account and no cloud: the backup file is the only copy outside this phone.
          </Caption>
        </Card>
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
