import type { ReactNode } from 'react';

import { Button } from '../Button';
import { Column, Row } from '../layout';
import { Caption, Strong } from '../Text';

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
    <Row>
      <Column grow>
        <Caption>{name}</Caption>
        <Strong>{choice}</Strong>
      </Column>
      <Button
        small
        kind="soft"
        label="Change"
        aria-label={`Change ${name.toLowerCase()}`}
        onPress={onChange}
      />
    </Row>
  );
}
