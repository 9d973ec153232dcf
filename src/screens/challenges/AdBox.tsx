import { useNetworkState } from 'expo-network';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/Text';
import type { Ad, AdSlot } from '@/services/ads';
import { colours, radii } from '@/theme';

/** An ad that comes later than this would only push the list around. */
const PATIENCE_MS = 3000;

/** Has no height until an ad arrives in time, nor while the device is offline. */
export function AdBox({ slot }: { slot: AdSlot }): ReactNode {
  const { isConnected = false } = useNetworkState();
  const [ad, setAd] = useState<Ad | null>(null);

  useEffect(() => {
    if (!isConnected) return undefined;
    let isWanted = true;
    const giveUp = (): void => void (isWanted = false);
    const timer = setTimeout(giveUp, PATIENCE_MS);
    slot.load().then((loaded) => isWanted && setAd(loaded), giveUp);
    return () => {
      giveUp();
      clearTimeout(timer);
    };
  }, [slot, isConnected]);

  const visibleAd = isConnected ? ad : null;
  return (
    <View testID="ad-slot" style={visibleAd ? styles.box : styles.collapsed}>
      {visibleAd && <Caption>{visibleAd.text}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: { height: 0 },
  box: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colours.track,
  },
});
