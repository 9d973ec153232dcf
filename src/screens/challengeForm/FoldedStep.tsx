import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card, Column, Row } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import { space } from '@/theme';

/** A finished step, folded to one row. */
export function FoldedStep({
  name,
  choice,
  onChange,
}: {
  name: string;
  choice: string;
  onChange(): void;
}): ReactNode {
  return (
    <Card style={{ paddingVertical: space.md }}>
      <Row>
        <Column grow>
          <Caption>{name}</Caption>
          <Text variant="strong">{choice}</Text>
        </Column>
        <Button
          small
          kind="soft"
          label="Change"
          aria-label={`Change ${name.toLowerCase()}`}
          onPress={onChange}
        />
      </Row>
    </Card>
  );
}
