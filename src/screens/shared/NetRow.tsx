import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout';
import { Label, Strong } from '@/components/Text';
import { netsOf } from '@/domain/ledger';
import type { Records } from '@/domain/records';
import { moneyIn } from '@/format/money';
import { colours, radii, space } from '@/theme';

import { amountTone } from './tones';

interface NetRowProps extends Pick<Records, 'challenges' | 'ledger'> {
  label: string;
  testID?: string;
}

export function NetRow({ label, challenges, ledger, testID }: NetRowProps): ReactNode {
  const nets = [...netsOf(challenges, ledger)];
  return (
    <Row wrap spread accessible accessibilityHint="Payouts minus costs" style={styles.row}>
      <Label>{label}</Label>
      <Row wrap gap="md" testID={testID} style={styles.totals}>
        {nets.map(([currency, net]) => (
          <Strong key={currency} tone={amountTone(net)}>
            {moneyIn(currency).amount(net)}
          </Strong>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md - 2,
    borderRadius: radii.tile,
    backgroundColor: colours.frosted,
  },
  totals: { flexShrink: 1, rowGap: 0 },
});
