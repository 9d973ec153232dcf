import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { fonts } from '@/theme';

import { Row } from './layout';
import { Text } from './Text';

/** A label with its value on the right. The value drops to a line of its own when both do not fit. */
export function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row wrap accessible style={styles.fact}>
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      <Text variant="label" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { rowGap: 0 },
  value: { fontFamily: fonts.semibold, marginLeft: 'auto', textAlign: 'right' },
});
