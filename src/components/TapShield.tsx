import { createContext, type ReactNode, useEffect, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 350;
/** More than a thumb strays, because an iOS sheet measures a tap from its own top. */
const REACH = 110;

// One for all screens: the first half of a double tap is on one, and the second on the next.
let lastTap: { y: number } | null = null;

function noteTap({ nativeEvent }: GestureResponderEvent): false {
  lastTap = { y: nativeEvent.pageY };
  return false;
}

const bandAtLastTap = (): { top: number } | null => lastTap && { top: lastTap.y - REACH };

/** Call it as a button goes away, so that the second half of a double tap presses nothing that was under it. */
export const ShieldContext = createContext(() => {});

interface TapShieldProps {
  isInFront?: boolean;
  children: ReactNode;
}

/**
 * For a moment after its children come to the front, they take no tap near the last one. Each screen and dialog has
 * its own, because an iOS sheet lies over the app's root view.
 */
export function TapShield({ isInFront = true, children }: TapShieldProps): ReactNode {
  const [band, setBand] = useState<{ top: number } | null>(null);
  const [wasInFront, setWasInFront] = useState(false);
  if (isInFront !== wasInFront) {
    setWasInFront(isInFront);
    if (isInFront) setBand(bandAtLastTap);
  }
  useEffect(() => {
    const timer = band ? setTimeout(() => setBand(null), DOUBLE_TAP_MS) : undefined;
    return () => clearTimeout(timer);
  }, [band]);

  return (
    <View onStartShouldSetResponderCapture={noteTap} style={styles.frame}>
      <ShieldContext value={() => setBand(bandAtLastTap)}>{children}</ShieldContext>
      {band && <View testID="tap-shield" collapsable={false} style={[styles.band, band]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  band: { position: 'absolute', left: 0, right: 0, height: 2 * REACH },
});
