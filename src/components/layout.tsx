import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colours, radii, shadows, space } from '@/theme';

import { Text } from './Text';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
}

/** With `grow` it takes the free width of its row. */
export function Column({ gap, grow, style, ...props }: StackProps & { grow?: boolean }): ReactNode {
  return <View {...props} style={[gap && gaps[gap], grow && styles.grow, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes its children to either end. */
  spread?: boolean;
}

export function Row({ gap = 'sm', wrap, spread, style, ...props }: RowProps): ReactNode {
  return (
    <View {...props} style={[gaps[gap], styles.row, wrap && styles.wrap, spread && styles.spread, style]} />
  );
}

export function Card({ gap = 'md', style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[gaps[gap], styles.card, style]} />;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="md" style={styles.section}>
      <Text variant="section" role="heading" style={styles.sectionTitle}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

// In a browser an inline gap would override a `rowGap` from any style sheet.
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between', rowGap: 0 },
  card: {
    backgroundColor: colours.white,
    borderRadius: radii.card,
    padding: space.lg,
    boxShadow: shadows.card,
  },
  section: { marginTop: space.md },
  sectionTitle: { paddingLeft: space.sm },
  divider: { height: 1, backgroundColor: colours.divider },
});
