import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/form/ChoiceField';
import { AmountField } from '@/components/form/TextField';
import { amountField } from '@/domain/fields';
import type { Money } from '@/format/money';
import { useDecimalSign } from '@/input/decimalSign';
import { createFieldReader } from '@/input/fieldReader';
import type { Programme } from '@/presets';

import type { PlanSelection } from './selection';

const OTHER = 'other';

function OtherSize({ symbol, onEnter }: { symbol: string; onEnter(size: string): void }): ReactNode {
  const [text, setText] = useState('');
  const [isTried, setTried] = useState(false);
  const read = createFieldReader<'size'>(useDecimalSign());
  const size = read.amount('size', amountField, text);
  const enter = (): void => (size ? onEnter(size) : setTried(true));
  return (
    <>
      <AmountField
        autoFocus
        label="Your account size"
        unit={symbol}
        value={text}
        onChangeText={setText}
        onSubmitEditing={enter}
        problem={read.problems.size}
        isUrgent={isTried}
      />
      <Button small label="Use this size" onPress={enter} />
    </>
  );
}

interface SizeAndPhaseProps {
  programme: Programme;
  money: Money;
  selection: PlanSelection;
  onChange(selection: PlanSelection): void;
}

/** A programme's sizes and then, where it has several, its phases. */
export function SizeAndPhase({ programme, money, selection, onChange }: SizeAndPhaseProps): ReactNode {
  const [isTyping, setTyping] = useState(false);
  const sizes = [...new Set(programme.sizes.concat(selection.size ?? []))];
  const phases = programme.terms.targets.map((_, index) => String(index + 1));

  function chooseSize(size: string): void {
    setTyping(size === OTHER);
    onChange({ ...selection, size: size === OTHER ? undefined : size });
  }

  return (
    <>
      <ChoiceField
        label="Account size"
        options={[
          ...sizes.map((size) => ({ value: size, label: money.size(size) })),
          ...(programme.isScalable ? [{ value: OTHER, label: 'Other size' }] : []),
        ]}
        value={isTyping ? OTHER : selection.size}
        onChoose={chooseSize}
      />
      {isTyping && <OtherSize symbol={money.symbol} onEnter={chooseSize} />}
      {selection.size !== undefined && phases.length > 1 && (
        <ChoiceField
          label="Phase"
          options={phases.map((phase) => ({ value: phase, label: `Phase ${phase}` }))}
          value={selection.phase}
          onChoose={(phase) => onChange({ ...selection, phase })}
        />
      )}
    </>
  );
}
