import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colours, radii, space, type Tone, tones } from '@/theme';

import { Touch } from './Button';
import { Icon, type IconName } from './Icon';
import { Caption } from './Text';

function Underlay({ label, icon, tone }: { label: string; icon: IconName; tone: Tone }): ReactNode {
  return (
    <View aria-hidden style={[styles.underlay, { backgroundColor: tones[tone].wash }]}>
      <Icon name={icon} tone={tone} />
      <Caption tone={tone}>{label}</Caption>
    </View>
  );
}

interface SwipeRowProps {
  onEdit(): void;
  onDelete(): void;
  children: ReactNode;
}

/** Swipe right to edit, left to delete. A tap opens the editor, which can also delete. */
export function SwipeRow({ onEdit, onDelete, children }: SwipeRowProps): ReactNode {
  const row = useRef<SwipeableMethods>(null);
  // A browser ends a drag with a click, which is no tap.
  const isDragged = useRef(false);

  return (
    <Swipeable
      ref={row}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => <Underlay label="Edit" icon="edit-2" tone="accent" />}
      renderRightActions={() => <Underlay label="Delete" icon="trash-2" tone="loss" />}
      onSwipeableOpenStartDrag={() => (isDragged.current = true)}
      onSwipeableWillClose={() => setTimeout(() => (isDragged.current = false))}
      onSwipeableWillOpen={(direction) => {
        row.current?.close();
        (direction === SwipeDirection.RIGHT ? onEdit : onDelete)();
      }}
      containerStyle={styles.container}
      childrenContainerStyle={styles.face}
    >
      <Touch
        accessibilityHint="Edit or delete"
        onPress={() => isDragged.current || onEdit()}
        style={styles.content}
      >
        {children}
      </Touch>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.tile },
  face: { backgroundColor: colours.white },
  content: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.xs },
  underlay: { width: 88, alignItems: 'center', justifyContent: 'center' },
});
