import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, radii, space, type Tone, tones } from '@/theme';

import { Caption } from './Text';

export function Pill({
  label,
  tone = 'quiet',
  testID,
}: {
  label: string;
  tone?: Tone;
  testID?: string;
}): ReactNode {
  return (
    <View testID={testID} style={[styles.pill, { backgroundColor: tones[tone].wash }]}>
      <Caption tone={tone} style={styles.label}>
        {label}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radii.pill, paddingHorizontal: space.md - 2, paddingVertical: 3, maxWidth: '100%' },
  label: { fontFamily: fonts.medium },
});
