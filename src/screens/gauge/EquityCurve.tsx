import { type ReactNode, useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Figure } from '@/components/Figure';
import { Card, Column, Divider, Row, Section } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { Decimal } from '@/domain/money';
import type { DayClose } from '@/engine';
import { dayName } from '@/format/dates';
import { money, plainMoney } from '@/format/money';
import { counted } from '@/format/words';
import { space } from '@/theme';

import type { ChallengeProps } from '../shared/forChallenge';
import { openPage } from '../shared/navigation';
import { CurveDrawing, type CurveSymbol, Swatch } from './CurveDrawing';
import { CHART_HEIGHT, layOutCurve } from './curveLayout';

function Reading({ label, value, symbol }: { label: string; value: string; symbol: CurveSymbol }): ReactNode {
  return (
    <Column grow>
      <Key symbol={symbol} text={label} />
      <Figure variant="strong">{value}</Figure>
    </Column>
  );
}

function Key({ symbol, text }: { symbol: CurveSymbol; text: string }): ReactNode {
  return (
    <Row gap="xs">
      <Swatch symbol={symbol} />
      <Caption>{text}</Caption>
    </Row>
  );
}

export function EquityCurve({
  challenge: { id, rules, startDate },
  standing,
  now,
}: ChallengeProps): ReactNode {
  const { days, startingFloor, targetBalance, lockedOn, breach } = standing;
  const [width, setWidth] = useState(0);
  // Tied to the days that it was made on, so that a change brings the reading back to the latest day.
  const [touch, setTouch] = useState<{ days: DayClose[]; index: number } | null>(null);

  const chart = useMemo(() => {
    const start = { date: startDate, balance: new Decimal(rules.accountSize), floor: startingFloor };
    const indexOf = (date: string | null | undefined): number =>
      date ? days.findIndex((day) => day.date === date) + 1 : -1;
    return {
      start,
      points: [start, ...days],
      target: targetBalance.toNumber(),
      lockAt: indexOf(lockedOn),
      breachAt: indexOf(breach?.date),
    };
  }, [days, startDate, rules.accountSize, startingFloor, targetBalance, lockedOn, breach]);

  const curve = useMemo(() => {
    const marked = [chart.lockAt, chart.breachAt].filter((index) => index >= 0);
    return width > 0 ? layOutCurve(chart.points, chart.target, marked, width) : null;
  }, [chart, width]);

  const readAt = touch?.days === days ? touch.index : days.length;
  const read = chart.points[readAt] ?? chart.start;
  const nameOf = (index: number): string =>
    index === 0 ? 'Start' : dayName(days[index - 1]?.date ?? startDate, now);
  const follow = ({ nativeEvent }: GestureResponderEvent): void => {
    if (curve) setTouch({ days, index: curve.indexAt(nativeEvent.locationX) });
  };

  const description =
    `Equity curve over ${counted(days.length, 'logged day')}: the balance goes from ${money(chart.start.balance)} to ` +
    `${money(standing.balance)} and the floor from ${money(startingFloor)} to ${money(standing.floor)}, with the target at ` +
    `${money(targetBalance)}. Day history lists every day.`;

  return (
    <Section title="Equity curve">
      <Card>
        <Column accessible gap="xs" testID="curve-reading">
          <Row wrap spread>
            <Text variant="label">{nameOf(readAt)}</Text>
            <Caption>{days.length > 0 ? 'Touch a day to read it' : 'Log a day to start the curve'}</Caption>
          </Row>
          <Row>
            <Reading symbol="balance" label="Balance" value={money(read.balance)} />
            <Reading symbol="floor" label="Floor" value={money(read.floor)} />
          </Row>
        </Column>
        <View
          accessible
          role="img"
          aria-label={description}
          // A browser reports no width for a screen that is covered; the last width still holds.
          onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={follow}
          onResponderMove={follow}
          style={styles.chart}
        >
          <View style={styles.untouchable}>
            {curve && <CurveDrawing {...chart} curve={curve} width={width} readAt={readAt} />}
          </View>
        </View>
        <Row spread aria-hidden style={[styles.dates, { width: curve?.right }]}>
          <Caption>{days.length > 1 ? dayName(startDate, now) : 'Start'}</Caption>
          {days.length > 0 && <Caption>{nameOf(days.length)}</Caption>}
        </Row>
        <Row wrap style={styles.legend}>
          <Key symbol="target" text={`Target ${plainMoney(targetBalance)}`} />
          {lockedOn !== null && <Key symbol="lock" text={`Floor locked ${dayName(lockedOn, now)}`} />}
          {breach && <Key symbol="breach" text={`Breach ${dayName(breach.date, now)}`} />}
        </Row>
        <Divider />
        <ActionRow
          icon="list"
          label="Day history"
          detail={counted(days.length, 'logged day')}
          onPress={() => openPage(id, 'history')}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  dates: { marginTop: -space.sm },
  untouchable: { pointerEvents: 'none' },
  legend: { columnGap: space.lg, rowGap: space.xs },
});
