import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { Touch } from '@/components/Button';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { Card, Column, Row } from '@/components/layout';
import { Caption, Label, Strong } from '@/components/Text';
import type { Day } from '@/engine';
import { dayName } from '@/format/dates';
import { counted } from '@/format/words';
import { fonts, space } from '@/theme';

import { CurveDrawing, type CurveSymbol, Swatch } from './CurveDrawing';
import { CHART_HEIGHT, chartOf, layOutCurve, type MarkKind } from './curveLayout';
import type { ChallengeProps } from '../shared/forChallenge';
import { openPage } from '../shared/navigation';

const MARK_NAMES: Record<MarkKind, string> = { match: 'Matched', lock: 'Floor locked', breach: 'Breach' };

function Key({ symbol, text }: { symbol: CurveSymbol; text: string }): ReactNode {
  return (
    <Row gap="xs">
      <Swatch symbol={symbol} />
      <Caption maxFontSizeMultiplier={1.6}>{text}</Caption>
    </Row>
  );
}

function Reading({ label, value, symbol }: { label: string; value: string; symbol: CurveSymbol }): ReactNode {
  return (
    <Column grow>
      <Key symbol={symbol} text={label} />
      <Figure variant="label" style={styles.reading}>
        {value}
      </Figure>
    </Column>
  );
}

export function EquityCurve({
  view: { challenge, standing, money, clock },
}: {
  view: ChallengeProps;
}): ReactNode {
  const { days, start, startingBalance, startingFloor, targetBalance } = standing;
  const [width, setWidth] = useState(0);
  // Tied to the days that it was made on, so that a change brings the reading back to the latest day.
  const [touch, setTouch] = useState<{ days: Day[]; index: number } | null>(null);

  const chart = chartOf(standing);
  const curve = width > 0 ? layOutCurve(chart, width, money) : null;
  const kinds = [...new Set(chart.marks.map(({ kind }) => kind))];

  const readAt = touch?.days === days ? touch.index : days.length;
  const read = days[readAt - 1];
  const follow = ({ nativeEvent }: GestureResponderEvent): void => {
    if (curve) setTouch({ days, index: curve.indexAt(nativeEvent.locationX) });
  };

  const description =
    `Equity curve over ${counted(days.length, 'logged day')}: the balance goes from ${money.amount(startingBalance)} to ` +
    `${money.amount(standing.balance)} and the floor from ${money.level(startingFloor)} to ${money.level(standing.floor)}` +
    `${targetBalance ? `, with the target at ${money.amount(targetBalance)}` : ''}. Day history lists every day.`;

  return (
    <Card gap="xs" style={styles.card}>
      <Row wrap spread>
        <Strong role="heading">Equity curve</Strong>
        <Touch aria-label="Day history" onPress={() => openPage(challenge.id, 'history')}>
          <Row gap="xs">
            <Label tone="accent">Day history</Label>
            <Icon name="chevron-right" tone="accent" size={16} />
          </Row>
        </Touch>
      </Row>
      <View
        accessible
        role="img"
        aria-label={description}
        // A browser reports no width for a screen that is covered; the last width still holds.
        onLayout={({ nativeEvent: { layout } }) => setWidth((last) => layout.width || last)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        style={styles.chart}
      >
        <View style={styles.untouchable}>
          {curve && <CurveDrawing chart={chart} curve={curve} width={width} readAt={readAt} />}
        </View>
      </View>
      <Column accessible gap="xs" testID="curve-reading">
        <Row wrap style={styles.legend}>
          <Label style={styles.date}>
            {read ? dayName(read.date, clock) : `Start, ${dayName(start, clock)}`}
          </Label>
          {kinds.map((kind) => (
            <Key key={kind} symbol={kind} text={MARK_NAMES[kind]} />
          ))}
        </Row>
        <Row>
          <Reading symbol="balance" label="Balance" value={money.amount(read?.balance ?? startingBalance)} />
          <Reading symbol="floor" label="Floor" value={money.level(read?.floor ?? startingFloor)} />
          {targetBalance && <Reading symbol="target" label="Target" value={money.amount(targetBalance)} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, paddingBottom: space.md },
  chart: { height: CHART_HEIGHT },
  untouchable: { pointerEvents: 'none' },
  legend: { columnGap: space.md, rowGap: 0 },
  date: { marginRight: 'auto' },
  reading: { fontFamily: fonts.semibold },
});
