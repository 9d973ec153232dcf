import type { ReactNode } from 'react';

import { Figure } from '@/components/Figure';
import { Card, Column, Row } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { Caption, Text } from '@/components/Text';
import type { Standing } from '@/engine';
import { money } from '@/format/money';

import { STATE_LOOKS } from './stateLook';

interface LiveCardProps {
  title: string;
  /** Shown while the form has no result. */
  waitingFor?: string;
  room?: { label: string; standing: Standing };
  children?: ReactNode;
}

/** A form's result, shown before it is saved. */
export function LiveCard({ title, waitingFor, room, children }: LiveCardProps): ReactNode {
  const look = room && STATE_LOOKS[room.standing.state];
  return (
    <Card gap="sm" testID="live-card">
      <Row wrap>
        <Text variant="strong" role="heading" style={{ marginRight: 'auto' }}>
          {title}
        </Text>
        {room?.standing.floorIsBestCase && <Pill label="Best case" tone="warning" />}
        {look && look.tone !== 'gain' && <Pill label={look.word} tone={look.tone} />}
      </Row>
      {waitingFor ? <Caption>{waitingFor}</Caption> : null}
      {room && (
        <Row accessible>
          <Text variant="label" tone="quiet">
            {room.label}
          </Text>
          <Column grow style={{ minWidth: '45%' }}>
            <Figure variant="heading" tone={look?.tone} style={{ textAlign: 'right' }}>
              {money(room.standing.room)}
            </Figure>
          </Column>
        </Row>
      )}
      {children}
    </Card>
  );
}
