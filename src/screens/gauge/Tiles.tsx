import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Figure } from '@/components/Figure';
import { Card, Row } from '@/components/layout';
import { Caption } from '@/components/Text';
import type { Limit, Standing } from '@/engine';
import { money, plainMoney } from '@/format/money';
import { radii, space, type Tone } from '@/theme';

export function Tiles({ children }: { children: ReactNode }): ReactNode {
  return <Row style={styles.tiles}>{children}</Row>;
}

interface StatTileProps {
  label: string;
  value: string;
  tone?: Tone;
  testID?: string;
  children: ReactNode;
}

export function StatTile({ label, value, tone, testID, children }: StatTileProps): ReactNode {
  return (
    <Card grow accessible style={styles.tile}>
      <Caption>{label}</Caption>
      <Figure variant="heading" tone={tone} testID={testID}>
        {value}
      </Figure>
      <Caption>{children}</Caption>
    </Card>
  );
}

/** Grey once trading has stopped, so that a leftover figure does not read as room. */
function limitTone({ warnedBy, mayTrade }: Standing, limit: Limit): Tone | undefined {
  if (!mayTrade) return 'quiet';
  return warnedBy.includes(limit) ? 'warning' : undefined;
}

export function BufferTile({ standing }: { standing: Standing }): ReactNode {
  const { buffer, dailyLimit } = standing;
  return (
    <StatTile
      label="Today's buffer"
      value={buffer ? money(buffer) : 'No daily limit'}
      tone={buffer ? limitTone(standing, 'daily') : 'quiet'}
      testID="daily-buffer"
    >
      {dailyLimit ? `Daily limit ${plainMoney(dailyLimit)}` : 'Only the floor applies'}
    </StatTile>
  );
}

export function HeadroomTile({ standing }: { standing: Standing }): ReactNode {
  return (
    <StatTile
      label="Drawdown headroom"
      value={money(standing.headroom)}
      tone={limitTone(standing, 'drawdown')}
      testID="headroom"
    >
      Floor <Caption testID="floor">{money(standing.floor)}</Caption>
    </StatTile>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    gap: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.md - 2,
    borderRadius: radii.tile,
  },
});
