import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { colours, radii, space, tones, TOUCH_TARGET } from '@/theme';

import { Icon, type IconName } from './Icon';
import { type Ink, inkColour, Text } from './Text';

type TouchProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of everything that can be tapped: a role, a thumb-sized target and a pressed state. */
export function Touch({ style, ...props }: TouchProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const KINDS = {
  primary: { backgroundColor: tones.accent.fill, ink: 'inverse' },
  danger: { backgroundColor: tones.loss.text, ink: 'inverse' },
  soft: { backgroundColor: tones.accent.wash, ink: 'accent' },
  white: { backgroundColor: colours.white, ink: 'accent' },
  plain: { backgroundColor: 'transparent', ink: 'accent' },
} as const satisfies Record<string, { backgroundColor: string; ink: Ink }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Its share of a row's width. */
  grow?: number;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  small,
  busy,
  disabled,
  grow,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { backgroundColor, ink } = KINDS[kind];
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[styles.button, !small && styles.large, { backgroundColor, flex: grow }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColour(ink)} />
      ) : (
        icon && <Icon name={icon} tone={ink} size={18} />
      )}
      <Text variant={small ? 'label' : 'strong'} tone={ink} style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

export function IconButton({
  label,
  icon,
  kind = 'white',
  ...props
}: ButtonProps & { icon: IconName }): ReactNode {
  const { backgroundColor, ink } = KINDS[kind];
  return (
    <Touch aria-label={label} {...props} style={[styles.round, { backgroundColor }]}>
      <Icon name={icon} tone={ink} size={22} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  dimmed: { opacity: 0.6 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radii.pill,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  large: { minHeight: 52 },
  label: { textAlign: 'center' },
  round: { alignItems: 'center', borderRadius: radii.pill },
});
