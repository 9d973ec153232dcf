import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { fonts } from '@/theme';

import { Row } from './layout';
import { Label } from './Text';

/** A label with its value on the right. The value drops to a line of its own when both do not fit. */
export function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row wrap accessible style={styles.fact}>
      <Label tone="quiet">{label}</Label>
      <Label style={styles.value}>{value}</Label>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { rowGap: 0 },
  value: { fontFamily: fonts.semibold, marginLeft: 'auto', textAlign: 'right' },
});
