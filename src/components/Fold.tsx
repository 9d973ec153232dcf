import { type ReactNode, useState } from 'react';
import { Animated } from 'react-native';

import { space } from '@/theme';

import { Touch } from './Button';
import { Icon } from './Icon';
import { Card, Column, Row } from './layout';
import { Appear, useGlide } from './motion';
import { Caption, Strong } from './Text';

interface FoldHeaderProps {
  title: string;
  detail?: string;
  isOpen: boolean;
  onPress(): void;
}

export function FoldHeader({ title, detail, isOpen, onPress }: FoldHeaderProps): ReactNode {
  const rotate = useGlide(Number(isOpen)).interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', '180deg'],
  });
  return (
    <Touch aria-label={title} accessibilityHint={detail} aria-expanded={isOpen} onPress={onPress}>
      <Row>
        <Column grow>
          <Strong>{title}</Strong>
          {detail ? <Caption>{detail}</Caption> : null}
        </Column>
        <Animated.View style={{ transform: [{ rotate }] }}>
          <Icon name="chevron-down" tone="accent" />
        </Animated.View>
      </Row>
    </Touch>
  );
}

interface FoldProps extends Pick<FoldHeaderProps, 'title' | 'detail'> {
  startsOpen?: boolean;
  /** Opens it and holds it open, such as while a field inside has an error. */
  mustShow?: boolean;
  children: ReactNode;
}

/** A card that shows only its title until it is opened. */
export function Fold({
  title,
  detail,
  startsOpen = false,
  mustShow = false,
  children,
}: FoldProps): ReactNode {
  const [isOpen, setOpen] = useState(startsOpen);
  if (mustShow && !isOpen) setOpen(true);
  return (
    <Card gap="xs" style={{ paddingTop: space.sm, paddingBottom: isOpen ? space.lg : space.sm }}>
      <FoldHeader title={title} detail={detail} isOpen={isOpen} onPress={() => setOpen(!isOpen)} />
      {isOpen && <Appear style={{ gap: space.lg }}>{children}</Appear>}
    </Card>
  );
}
