import type { ReactNode } from 'react';

import { Row } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { Caption, Text } from '@/components/Text';
import type { DayEntry } from '@/domain/records';
import type { Breach, DayClose, Doubt } from '@/engine';
import { dayName } from '@/format/dates';
import { money, signedMoney } from '@/format/money';
import { LIMIT_NAMES } from '@/format/words';

import { amountTone } from '../shared/stateLook';

const DOUBT_NAMES: Record<Doubt['reason'], string> = {
  noPeak: 'No equity peak',
  low: 'Low hit the raised floor',
};

interface DayLineProps {
  entry: DayEntry;
  close: DayClose | undefined;
  doubt: Doubt['reason'] | undefined;
  breach: Breach | null;
  now: Date;
}

export function DayLine({ entry, close, doubt, breach, now }: DayLineProps): ReactNode {
  const brokenRule = breach?.date === entry.date ? breach.rule : undefined;
  return (
    <>
      <Row wrap spread>
        <Text variant="strong">{dayName(entry.date, now)}</Text>
        <Text variant="strong" tone={amountTone(entry.closedPnl)}>
          {signedMoney(entry.closedPnl)}
        </Text>
      </Row>
      {close && (
        <Row wrap spread>
          <Caption>Balance {money(close.balance)}</Caption>
          <Caption>Floor {money(close.floor)}</Caption>
        </Row>
      )}
      {(brokenRule ?? doubt) && (
        <Row wrap gap="xs">
          {brokenRule && <Pill tone="loss" label={`Breach: ${LIMIT_NAMES[brokenRule]}`} />}
          {doubt && <Pill tone="warning" label={DOUBT_NAMES[doubt]} />}
        </Row>
      )}
      {entry.note ? <Caption numberOfLines={2}>{entry.note}</Caption> : null}
    </>
  );
}
