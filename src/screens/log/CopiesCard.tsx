import type { ReactNode } from 'react';

import { CheckboxField } from '@/components/form/CheckboxField';
import { Card } from '@/components/layout';
import { Notice } from '@/components/Notice';
import type { Challenge } from '@/domain/records';
import { nameAmong } from '@/format/names';
import type { DaySheet } from '@/sheets/daySheet';
import type { ChallengeView } from '@/state/selectors';

interface CopiesCardProps extends Pick<DaySheet, 'corrected' | 'alsoIds'> {
  challenge: Challenge;
  accounts: ChallengeView[];
  /** The accounts that the amount would warn, pause or breach. */
  alarm: string | undefined;
  onToggle(id: string): void;
}

export function CopiesCard(props: CopiesCardProps): ReactNode {
  const { challenge, accounts, corrected, alsoIds, alarm, onToggle } = props;
  const others = accounts.map((view) => view.challenge);
  const options = others.map((each) => ({ value: each.id, label: nameAmong([challenge, ...others], each) }));
  if (options.length === 0) return null;
  const label = corrected ? 'Also change it for' : 'Also log for';
  return (
    <Card>
      <CheckboxField label={label} options={options} values={alsoIds} onToggle={onToggle} />
      {alarm ? <Notice isNews tone="loss" icon="alert-triangle" text={alarm} /> : null}
    </Card>
  );
}
