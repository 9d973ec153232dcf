import type { ReactNode } from 'react';

import { CheckboxField } from '@/components/form/CheckboxField';
import { Card } from '@/components/layout';
import { Notice } from '@/components/Notice';
import type { Challenge } from '@/domain/records';
import { nameAmong } from '@/format/names';
import type { ChallengeView } from '@/state/selectors';

interface CopiesCardProps {
  label: string;
  own: Challenge;
  accounts: ChallengeView[];
  chosenIds: string[];
  /** The accounts that the amount would warn, pause or breach. */
  alarm: string | undefined;
  onToggle(id: string): void;
}

export function CopiesCard({ own, accounts, chosenIds, alarm, ...field }: CopiesCardProps): ReactNode {
  const challenges = accounts.map(({ challenge }) => challenge);
  const options = challenges.map((each) => ({
    value: each.id,
    label: nameAmong([own, ...challenges], each),
  }));
  return (
    <Card>
      <CheckboxField options={options} values={chosenIds} {...field} />
      {alarm ? <Notice isNews tone="loss" icon="alert-triangle" text={alarm} /> : null}
    </Card>
  );
}
