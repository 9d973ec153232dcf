import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button, IconButton } from '@/components/Button';
import { ChoiceField, optionsOf } from '@/components/form/ChoiceField';
import { CalendarField } from '@/components/form/CalendarField';
import { FormScreen } from '@/components/form/FormScreen';
import { AmountField, TextField } from '@/components/form/TextField';
import { Card } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { laterOf, phoneDateOf } from '@/domain/dates';
import { amountField, noteField } from '@/domain/fields';
import type { LedgerItem } from '@/domain/records';
import { amountText } from '@/format/amount';
import { phoneDecimalSign } from '@/format/device';
import { createFieldReader } from '@/format/fieldReader';
import { LEDGER_NAMES } from '@/format/words';
import { putLedgerItem } from '@/state/changes';
import { useStore } from '@/state/StoreContext';

import type { ChallengeProps } from '../shared/forChallenge';
import { useForm } from '../shared/useForm';
import { useDeleteItem } from './useDeleteItem';

type ItemDraft = Pick<LedgerItem, 'type' | 'amount' | 'date' | 'note'>;

const RESET_HINT = 'A reset starts the account afresh: archive this challenge, then create a new one.';

export function LedgerItemScreen({ challenge, now }: ChallengeProps): ReactNode {
  const params = useLocalSearchParams<{ item?: string; type?: string }>();
  const stored = useStore().records.ledger.find(
    ({ id, challengeId }) => id === params.item && challengeId === challenge.id,
  );
  const deleteItem = useDeleteItem();
  const [typed, setTyped] = useState<Partial<ItemDraft>>({});
  const form = useForm(Boolean(typed.amount || typed.note));
  const edit = (changes: Partial<ItemDraft>): void => setTyped({ ...typed, ...changes });

  const decimalSign = phoneDecimalSign();
  const draft: ItemDraft = {
    type: stored?.type ?? (params.type === 'payout' ? 'payout' : 'fee'),
    amount: amountText(stored?.amount ?? null, decimalSign),
    date: stored?.date ?? phoneDateOf(now),
    note: stored?.note ?? '',
    ...typed,
  };

  const latest = laterOf(phoneDateOf(now), stored?.date ?? '');
  const read = createFieldReader<keyof ItemDraft>(decimalSign);
  const amount = read.amount('amount', amountField, draft.amount);
  const date = read.date('date', draft.date, latest);
  const note = read.value('note', noteField, draft.note.trim());

  async function save(): Promise<void> {
    const identity = { id: stored?.id ?? randomUUID(), challengeId: challenge.id };
    const change =
      amount && date && note !== undefined
        ? putLedgerItem({ ...identity, type: draft.type, amount, date, note })
        : null;
    if (await form.submit(change)) form.leave();
  }

  return (
    <FormScreen
      kind="sheet"
      title={`${stored ? 'Edit' : 'Record'} ${draft.type}`}
      subtitle={challenge.firmName}
      action={
        stored && (
          <IconButton
            label="Delete item"
            icon="trash-2"
            onPress={async () => (await deleteItem(stored)) && form.leave()}
          />
        )
      }
      refusals={form.refusals}
      footer={<Button label="Save" onPress={save} />}
    >
      <Card gap="lg">
        <ChoiceField
          label="Type"
          hint={draft.type === 'reset' ? RESET_HINT : undefined}
          options={optionsOf(LEDGER_NAMES)}
          value={draft.type}
          onChoose={(type) => edit({ type })}
        />
        <AmountField
          isLarge
          label="Amount"
          value={draft.amount}
          onChangeText={(text) => edit({ amount: text })}
          problem={read.problems.amount}
        />
        <CalendarField
          label="Date"
          value={draft.date}
          latest={latest}
          onPick={(text) => edit({ date: text })}
          problem={read.problems.date}
        />
        <TextField
          multiline
          label="Note"
          value={draft.note}
          onChangeText={(text) => edit({ note: text })}
          problem={read.problems.note}
        />
        <Notice text="This changes your net, not the account's balance." />
      </Card>
    </FormScreen>
  );
}
