import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Card } from './layout';
import { Label, Text } from './Text';
import { IconTile } from './Tile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  action: string;
  onPress(): void;
}

export function EmptyState({ icon, title, hint, action, onPress }: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} />
      <Text variant="section" role="heading" style={styles.centred}>
        {title}
      </Text>
      <Label tone="quiet" style={styles.centred}>
        {hint}
      </Label>
      <Button label={action} onPress={onPress} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.xl },
  centred: { textAlign: 'center' },
  button: { paddingHorizontal: space.xl, marginTop: space.xs },
});
