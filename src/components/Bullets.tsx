import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, tones } from '@/theme';

import { Column, Row } from './layout';
import { Label } from './Text';

function Bullet({ line }: { line: string }): ReactNode {
  return (
    <Row style={styles.line}>
      <View style={styles.dot} />
      <Label style={styles.text}>{line}</Label>
    </Row>
  );
}

export function Bullets({ lines }: { lines: string[] }): ReactNode {
  return (
    <Column gap="sm">
      {lines.map((line, index) => (
        <Bullet key={index} line={line} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  dot: { width: 5, height: 5, borderRadius: 3, marginTop: 8, backgroundColor: tones.accent.fill },
  text: { fontFamily: fonts.regular },
});
