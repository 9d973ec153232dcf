import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, space, type Tone, tones } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({ text, tone = 'accent', icon = 'info', children }: NoticeProps): ReactNode {
  return (
    <Column gap="sm" aria-live="polite" style={[styles.notice, { backgroundColor: tones[tone].wash }]}>
      <Row>
        <Icon name={icon} tone={tone} size={18} />
        <Text variant="label" tone={tone}>
          {text}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { borderRadius: radii.tile, padding: space.md } });
