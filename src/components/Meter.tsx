import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import type { Decimal } from '@/domain/money';
import { colours, radii, type Tone, tones } from '@/theme';

import { useGlide } from './motion';

interface MeterProps {
  label: string;
  share: Decimal;
  tone: Tone;
  isThin?: boolean;
}

export function Meter({ label, share, tone, isThin }: MeterProps): ReactNode {
  const filled = share.times(100).floor().toNumber();
  const width = useGlide(filled).interpolate({ inputRange: [0, 100], outputRange: ['0%', '100%'] });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={filled}
      aria-valuetext={`${filled}%`}
      style={[styles.track, isThin && styles.thin]}
    >
      <Animated.View style={[styles.fill, { width, backgroundColor: tones[tone].fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radii.pill, backgroundColor: colours.track, overflow: 'hidden' },
  thin: { height: 6 },
  fill: { height: '100%', borderRadius: radii.pill },
});
