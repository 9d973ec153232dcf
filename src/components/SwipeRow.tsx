import { type ReactNode, useMemo, useState } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';

import { colours, radii, space, type Tone, tones } from '@/theme';

import { Touch } from './Button';
import { Icon, type IconName } from './Icon';
import { glide } from './motion';
import { Caption } from './Text';

const ACTION_WIDTH = 88;
const SLOP = 10;

function Underlay({ label, icon, tone }: { label: string; icon: IconName; tone: Tone }): ReactNode {
  return (
    <View style={[styles.underlay, { backgroundColor: tones[tone].wash }]}>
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

/**
 * Swipe right to edit, left to delete. A tap opens the editor, which can also delete. A list mounts many, so
 * it does without gesture-handler's Swipeable, and draws its actions only once it has been dragged.
 */
export function SwipeRow({ onEdit, onDelete, children }: SwipeRowProps): ReactNode {
  const [offset] = useState(() => new Animated.Value(0));
  const [drag, setDrag] = useState<'never' | 'now' | 'over'>('never');

  const { panHandlers } = useMemo(() => {
    const settle = (): void => {
      void glide(offset, 0);
      // A browser ends a drag with a click, which is no tap.
      setTimeout(() => setDrag('over'));
    };
    return PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dx, dy }) => Math.abs(dx) > Math.max(SLOP, 2 * Math.abs(dy)),
      onPanResponderGrant: () => setDrag('now'),
      onPanResponderMove: (_, { dx }) => offset.setValue(Math.max(-ACTION_WIDTH, Math.min(ACTION_WIDTH, dx))),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: settle,
      onPanResponderRelease: (_, { dx }) => {
        settle();
        if (Math.abs(dx) > ACTION_WIDTH / 2) (dx > 0 ? onEdit : onDelete)();
      },
    });
  }, [offset, onEdit, onDelete]);

  return (
    <View style={styles.container} {...panHandlers}>
      {drag !== 'never' && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.actions]}>
          <Underlay label="Edit" icon="edit-2" tone="accent" />
          <Underlay label="Delete" icon="trash-2" tone="loss" />
        </View>
      )}
      <Animated.View style={{ backgroundColor: colours.white, transform: [{ translateX: offset }] }}>
        <Touch
          accessibilityHint="Edit or delete"
          onPress={() => drag === 'now' || onEdit()}
          style={styles.content}
        >
          {children}
        </Touch>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.tile, overflow: 'hidden', userSelect: 'none' },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
  content: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.xs },
  underlay: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
