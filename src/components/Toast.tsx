import { createContext, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';

import { colours, radii, space } from '@/theme';

import { Touch } from './Button';
import { Row } from './layout';
import { Label, Strong } from './Text';

interface ToastOffer {
  text: string;
  predatesScreen: boolean;
  onUndo(): void;
}

/** Null on every screen but the one in front. */
export const ToastContext = createContext<ToastOffer | null>(null);

/** It has a row of its own under the scrolling content, so it covers nothing. It follows onto no new form. */
export function Toast({ isInForm, clearance }: { isInForm: boolean; clearance: number }): ReactNode {
  const offer = use(ToastContext);
  if (!offer || (isInForm && offer.predatesScreen)) return null;
  return (
    <Row spread testID="toast" style={[styles.toast, { marginBottom: clearance + space.sm }]}>
      <Label role="alert" tone="inverse" maxFontSizeMultiplier={1.3} style={styles.text}>
        {offer.text}
      </Label>
      <Touch aria-label="Undo" onPress={offer.onUndo} style={styles.undo}>
        <Strong tone="inverse" maxFontSizeMultiplier={1.3}>
          Undo
        </Strong>
      </Touch>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: space.lg,
    marginTop: space.sm,
    borderRadius: radii.tile,
    backgroundColor: colours.toast,
  },
  text: { paddingLeft: space.lg, paddingVertical: space.sm },
  undo: { alignSelf: 'stretch', paddingHorizontal: space.lg },
});
