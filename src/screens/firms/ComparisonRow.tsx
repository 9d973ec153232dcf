import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touch } from '@/components/Button';
import { Card, Column, Divider, Row, Section } from '@/components/layout';
import { Caption, Label, Strong } from '@/components/Text';
import { moneyIn } from '@/format/money';
import { columnFigures, floorKindOf } from '@/format/planFigures';
import { dotted } from '@/format/words';
import { space } from '@/theme';

import type { ComparedPlan } from './comparison';

const money = moneyIn('USD');
/** Each holds its widest label or figure, so that the columns line up from row to row. */
const COLUMN_WIDTHS = [66, 58, 60, 76, 32];

export function ComparisonRow({ plan }: { plan: ComparedPlan }): ReactNode {
  const { firm, programme, size, rules, phaseCount } = plan;
  const params = { firm: firm.id, programme, size, phase: String(plan.phase) };
  const details = dotted(
    floorKindOf(rules, money),
    phaseCount > 1 && `Phase 1 of ${phaseCount}`,
    rules.accountSize !== size && `Starts on ${money.size(rules.accountSize)}`,
    rules.minDayProfit && 'Profitable days only',
    rules.timeLimitDays && `${rules.timeLimitDays}-day limit`,
    !plan.isListedSize && 'Not a listed size',
  );
  const row = (
    <Touch
      testID="comparison-row"
      accessibilityHint="Starts a challenge with this plan"
      onPress={() => router.navigate({ pathname: '/new', params })}
    >
      <Card gap="xs" style={styles.card}>
        <Row>
          <Column grow>
            <Caption>{firm.shortName ?? firm.name}</Caption>
            <Strong>{programme}</Strong>
          </Column>
          <Column style={styles.room}>
            <Caption>Room on day 1</Caption>
            <Strong tone="accent">{money.plain(plan.room)}</Strong>
          </Column>
        </Row>
        <Divider />
        <Row wrap spread style={styles.columns}>
          {columnFigures(rules, money).map(({ label, value }, index) => (
            <Column key={label} style={{ minWidth: COLUMN_WIDTHS[index] }}>
              <Caption>{label}</Caption>
              <Label>{value}</Label>
            </Column>
          ))}
        </Row>
        <Caption>{details}</Caption>
      </Card>
    </Touch>
  );
  return plan.opensGroup ? <Section title={plan.group}>{row}</Section> : row;
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  room: { alignItems: 'flex-end' },
  columns: { columnGap: 2 },
});
