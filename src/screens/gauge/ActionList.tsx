import type { ReactNode } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { Card, Section } from '@/components/layout';

import type { Action } from './useActions';

export function ActionList({ actions }: { actions: Action[] }): ReactNode {
  return (
    <Section title="Manage">
      <Card gap="sm">
        {actions.map((action) => (
          <ActionRow key={action.label} {...action} />
        ))}
      </Card>
    </Section>
  );
}
