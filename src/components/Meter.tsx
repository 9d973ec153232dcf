import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Decimal } from '@/domain/money';

import { colours, radii, type Tone, tones } from '@/theme';

export function Meter({ label, share, tone }: { label: string; share: Decimal; tone: Tone }): ReactNode {
  const filled = share.times(100).floor().toNumber();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={filled}
      aria-valuetext={`${filled}%`}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${filled}%`, backgroundColor: tones[tone].fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radii.pill, backgroundColor: colours.track, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
