import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import type { Clock } from '@/domain/clock';
import { idleProposal } from '@/editing/idleDays';
import { useAskAndSave } from '@/editing/useSave';
import type { ChallengeView } from '@/state/selectors';
import { radii, space, tones } from '@/theme';

/** "I didn't trade", for several challenges at once. */
export function IdleOffer({ views, clock }: { views: ChallengeView[]; clock: Clock }): ReactNode {
  const askAndSave = useAskAndSave();
  return (
    <Row spread style={styles.offer}>
      <Text variant="label" tone="warning">
        {views.length} accounts not logged
      </Text>
      <Button
        small
        kind="white"
        label="I didn't trade"
        onPress={() => askAndSave(idleProposal(views, clock))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  offer: {
    padding: space.sm,
    paddingLeft: space.lg,
    borderRadius: radii.tile,
    backgroundColor: tones.warning.wash,
  },
});
