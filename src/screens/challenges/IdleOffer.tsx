import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/layout';
import { Label } from '@/components/Text';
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
      <Label tone="warning">{views.length} accounts not logged</Label>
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
