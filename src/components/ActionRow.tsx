import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { type Tone, tones } from '@/theme';

import { Touch } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Caption, Text } from './Text';
import { IconTile } from './Tile';

interface ActionRowProps {
  label: string;
  detail?: string;
  /** An icon's name, or a whole tile. */
  icon: IconName | ReactElement;
  tone?: Tone;
  busy?: boolean;
  onPress(): void;
}

export function ActionRow({ label, detail, icon, tone, busy, onPress }: ActionRowProps): ReactNode {
  return (
    <Touch aria-label={label} accessibilityHint={detail} aria-busy={busy} disabled={busy} onPress={onPress}>
      <Row gap="md">
        {typeof icon === 'string' ? <IconTile icon={icon} tone={tone} /> : icon}
        <Column grow>
          <Text>{label}</Text>
          {detail ? <Caption>{detail}</Caption> : null}
        </Column>
        {busy ? (
          <ActivityIndicator aria-hidden color={tones.accent.fill} />
        ) : (
          <Icon name="chevron-right" tone="quiet" size={18} />
        )}
      </Row>
    </Touch>
  );
}
