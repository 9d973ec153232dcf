import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, space, type Tone, tones } from '@/theme';

import { useAnnouncement } from './announce';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Label } from './Text';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** Screen readers are told when it shows. */
  isNews?: boolean;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

export function Notice(props: NoticeProps): ReactNode {
  const { text, tone = 'accent', icon = 'info', isNews, action, children } = props;
  useAnnouncement(isNews ? text : null);
  return (
    <Column
      gap="sm"
      role={isNews ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].wash }]}
    >
      <Row>
        <Icon name={icon} tone={tone} size={18} />
        <Label tone={tone}>{text}</Label>
      </Row>
      {children}
      {action && <Button small kind="white" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { borderRadius: radii.tile, padding: space.md } });
