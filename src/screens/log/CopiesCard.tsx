import type { ReactNode } from 'react';

import { CheckboxField } from '@/components/form/CheckboxField';
import { Card } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { nameOf } from '@/format/names';
import type { ChallengeView } from '@/state/selectors';

interface CopiesCardProps {
  accounts: ChallengeView[];
  chosenIds: string[];
  /** The accounts that the amount would warn, pause or breach. */
  alarm: string | undefined;
  onToggle(id: string): void;
}

export function CopiesCard({ accounts, chosenIds, alarm, onToggle }: CopiesCardProps): ReactNode {
  const options = accounts.map(({ challenge }) => ({ value: challenge.id, label: nameOf(challenge).title }));
  return (
    <Card>
      <CheckboxField label="Also log for" options={options} values={chosenIds} onToggle={onToggle} />
      {alarm ? <Notice isNews tone="loss" icon="alert-triangle" text={alarm} /> : null}
    </Card>
  );
}
