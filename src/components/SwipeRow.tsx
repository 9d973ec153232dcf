import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colours, radii, space, tones } from '@/theme';

import { Touch } from './Button';
import { Icon } from './Icon';
import { Caption } from './Text';

const ACTIONS = { Edit: ['edit-2', 'accent'], Delete: ['trash-2', 'loss'] } as const;

/** Most rows are never swiped, so until one is this only holds the width. */
function Underlay({ label, isDrawn }: { label: keyof typeof ACTIONS; isDrawn: boolean }): ReactNode {
  const [icon, tone] = ACTIONS[label];
  return (
    <View aria-hidden style={[styles.underlay, isDrawn && { backgroundColor: tones[tone].wash }]}>
      {isDrawn && <Icon name={icon} tone={tone} />}
      {isDrawn && <Caption tone={tone}>{label}</Caption>}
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
  const [wasDragged, setWasDragged] = useState(false);

  return (
    <Swipeable
      ref={row}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => <Underlay label="Edit" isDrawn={wasDragged} />}
      renderRightActions={() => <Underlay label="Delete" isDrawn={wasDragged} />}
      onSwipeableOpenStartDrag={() => {
        isDragged.current = true;
        setWasDragged(true);
      }}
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
