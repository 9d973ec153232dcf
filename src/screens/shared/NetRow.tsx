import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { netOf } from '@/domain/ledger';
import type { LedgerItem } from '@/domain/records';
import { money } from '@/format/money';
import { colours, radii, space } from '@/theme';

import { amountTone } from './stateLook';

export function NetRow({
  label,
  ledger,
  testID,
}: {
  label: string;
  ledger: LedgerItem[];
  testID?: string;
}): ReactNode {
  const net = useMemo(() => netOf(ledger), [ledger]);
  return (
    <Row wrap spread accessible style={styles.row}>
      <Column style={styles.words}>
        <Text variant="label">{label}</Text>
        <Caption>Payouts minus costs</Caption>
      </Column>
      <Text variant="section" tone={amountTone(net)} testID={testID}>
        {money(net)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.tile,
    backgroundColor: colours.frosted,
  },
  words: { flexShrink: 1 },
});
