import { type ReactNode, useState } from 'react';

import { space } from '@/theme';

import { Touch } from './Button';
import { Icon } from './Icon';
import { Card, Column, Row } from './layout';
import { Text } from './Text';

export function FoldHeader({
  title,
  isOpen,
  onPress,
}: {
  title: string;
  isOpen: boolean;
  onPress(): void;
}): ReactNode {
  return (
    <Touch aria-label={title} aria-expanded={isOpen} onPress={onPress}>
      <Row>
        <Column grow>
          <Text variant="strong">{title}</Text>
        </Column>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="accent" />
      </Row>
    </Touch>
  );
}

interface FoldProps {
  title: string;
  startsOpen?: boolean;
  /** Opens it and holds it open, such as while a field inside has an error. */
  mustShow?: boolean;
  children: ReactNode;
}

/** A card that shows only its title until it is opened. */
export function Fold({ title, startsOpen = false, mustShow = false, children }: FoldProps): ReactNode {
  const [isOpen, setOpen] = useState(startsOpen);
  if (mustShow && !isOpen) setOpen(true);
  return (
    <Card gap="xs" style={{ paddingTop: space.sm, paddingBottom: isOpen ? space.lg : space.sm }}>
      <FoldHeader title={title} isOpen={isOpen} onPress={() => setOpen(!isOpen)} />
      {isOpen && <Column gap="lg">{children}</Column>}
    </Card>
  );
}
