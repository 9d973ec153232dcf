import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touch } from '@/components/Button';
import { Figure } from '@/components/Figure';
import { Card, Column, Row } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { Caption, Text } from '@/components/Text';
import { FirmTile } from '@/components/Tile';
import type { Standing } from '@/engine';
import { money } from '@/format/money';
import { challengeSubtitle, statusName } from '@/format/words';
import type { ChallengeView } from '@/state/selectors';
import { space, tones } from '@/theme';

import { gaugeHref } from '../shared/navigation';
import { outcomeTone, STATE_LOOKS } from '../shared/stateLook';

/** The big figure is always the room. While trading is open and the floor is nearer, the buffer stands beside it. */
function liveFigures({ room, buffer, limitedBy, mayTrade }: Standing): {
  label: string;
  amount: string;
  aside?: string;
} {
  if (!mayTrade) return { label: 'Room today', amount: money(room) };
  if (limitedBy === 'daily') return { label: "Today's buffer", amount: money(room) };
  return {
    label: 'Room today',
    amount: money(room),
    aside: buffer ? `Buffer ${money(buffer)}` : 'No daily limit',
  };
}

export const ChallengeCard = memo(function ChallengeCard({ view }: { view: ChallengeView }): ReactNode {
  const { challenge, standing } = view;
  // With large text the figure no longer fits beside the names, and drops below them.
  const { fontScale } = useWindowDimensions();
  const isLive = challenge.status === 'active';
  const { word, tone } = isLive
    ? STATE_LOOKS[standing.state]
    : { word: statusName(challenge), tone: outcomeTone(challenge) };
  const { label, amount, aside } = isLive
    ? liveFigures(standing)
    : { label: 'Final balance', amount: money(standing.balance), aside: undefined };

  return (
    <Touch onPress={() => router.navigate(gaugeHref(challenge.id))}>
      <Card>
        <View style={[styles.band, { backgroundColor: tones[tone].fill }]} />
        <Row wrap gap="md">
          <FirmTile name={challenge.firmName} />
          <Column style={[styles.names, { flexBasis: 105 * fontScale }]}>
            <Text variant="strong">{challenge.firmName}</Text>
            <Caption>{challengeSubtitle(challenge)}</Caption>
          </Column>
          <Column style={[styles.figure, { flexBasis: 85 * fontScale }]}>
            <Figure
              variant="section"
              tone={isLive && tone !== 'gain' ? tone : undefined}
              style={styles.right}
            >
              {amount}
            </Figure>
            <Caption style={styles.right}>{label}</Caption>
          </Column>
        </Row>
        <Row wrap gap="xs">
          <Pill label={word} tone={tone} />
          {isLive && standing.floorIsBestCase && <Pill label="Best case" tone="warning" />}
          {isLive && <Pill label={statusName(challenge)} />}
          {aside ? <Pill label={aside} /> : null}
        </Row>
      </Card>
    </Touch>
  );
});

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    left: 0,
    top: space.lg,
    bottom: space.lg,
    width: 5,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
  },
  names: { flexGrow: 4, flexShrink: 1, minWidth: 0 },
  figure: { flexGrow: 3, flexShrink: 1, minWidth: 0, marginLeft: -space.sm },
  right: { textAlign: 'right' },
});
