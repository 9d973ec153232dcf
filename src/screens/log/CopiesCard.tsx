import type { ReactNode } from 'react';

import { CheckboxField } from '@/components/form/CheckboxField';
import { Card } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { nameAmong } from '@/format/names';
import { accountsOnOffer } from '@/policy/copies';
import type { SheetContext } from '@/sheets/context';
import type { DaySheet } from '@/sheets/daySheet';

interface CopiesCardProps extends Pick<DaySheet, 'corrected' | 'alsoIds'> {
  context: SheetContext;
  date: string | undefined;
  /** The accounts that the amount would warn, pause or breach. */
  alarm: string | undefined;
  onToggle(id: string): void;
}

/** It finds the accounts itself: a reading is new at each keystroke, and would draw every checkbox again. */
export function CopiesCard({
  context,
  corrected,
  date,
  alsoIds,
  alarm,
  onToggle,
}: CopiesCardProps): ReactNode {
  const challenges = accountsOnOffer(corrected, date, context).map(({ challenge }) => challenge);
  const options = challenges.map((each) => ({
    value: each.id,
    label: nameAmong([context.view.challenge, ...challenges], each),
  }));
  if (options.length === 0) return null;
  const label = corrected ? 'Also change it for' : 'Also log for';
  return (
    <Card>
      <CheckboxField label={label} options={options} values={alsoIds} onToggle={onToggle} />
      {alarm ? <Notice isNews tone="loss" icon="alert-triangle" text={alarm} /> : null}
    </Card>
  );
}
