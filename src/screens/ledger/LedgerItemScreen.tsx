import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button, IconButton } from '@/components/Button';
import { CalendarField } from '@/components/form/CalendarField';
import { ChoiceField, optionsOf, YES_OR_NO } from '@/components/form/ChoiceField';
import { FoldedStep } from '@/components/form/FoldedStep';
import { FormScreen } from '@/components/form/FormScreen';
import { AmountField, TextField } from '@/components/form/TextField';
import { Card, Section } from '@/components/layout';
import { laterOf } from '@/domain/dates';
import { amountField, noteField } from '@/domain/fields';
import { isCost } from '@/domain/ledger';
import type { LedgerItem } from '@/domain/records';
import { itemDeletion } from '@/editing/deletions';
import { useDraft } from '@/editing/useDraft';
import { useForm } from '@/editing/useForm';
import { LEDGER_NAMES } from '@/format/words';
import { amountText, withoutSign } from '@/input/amount';
import { useDecimalSign } from '@/input/decimalSign';
import { createFieldReader } from '@/input/fieldReader';
import { inOrder, putLedgerItem } from '@/state/changes';
import { useStore } from '@/state/StoreContext';

import { MatchFields } from '../match/MatchFields';
import { useMatch } from '../match/useMatch';
import type { ChallengeProps } from '../shared/forChallenge';

type ItemDraft = LedgerItem & { hasLeft: boolean | undefined };

const TYPES = optionsOf(LEDGER_NAMES);
const RESET_HINT =
  'This records only its cost. For a fresh account, mark this one failed and tap Start again.';

export function LedgerItemScreen(view: ChallengeProps): ReactNode {
  const { challenge, money, clock, name } = view;
  const params = useLocalSearchParams<{ item?: string; type?: string }>();
  const stored = useStore().records.ledger.find(
    ({ id, challengeId }) => id === params.item && challengeId === challenge.id,
  );
  const decimalSign = useDecimalSign();
  const [step, setStep] = useState<'item' | 'account'>('item');
  const [draft, edit] = useDraft<ItemDraft>(() => ({
    id: randomUUID(),
    challengeId: challenge.id,
    type: params.type === 'payout' ? 'payout' : 'fee',
    date: clock.date,
    note: '',
    ...stored,
    amount: amountText(stored?.amount, decimalSign),
    hasLeft: undefined,
  }));

  const { id, challengeId, type, hasLeft } = draft;
  const latest = laterOf(clock.date, stored?.date ?? '');
  const read = createFieldReader<keyof ItemDraft>(decimalSign);
  // The ledger prints a cost with a minus.
  const amount = read.amount('amount', amountField, isCost(draft) ? withoutSign(draft.amount) : draft.amount);
  const date = read.date('date', draft.date, latest);
  const note = read.value('note', noteField, draft.note.trim());
  const asksIfItLeft = !stored && type === 'payout' && challenge.status === 'active';
  const isUnanswered = asksIfItLeft && hasLeft === undefined;
  const needsAccount = asksIfItLeft && hasLeft;

  const match = useMatch(view, { payout: amount });
  const { refusals, isSaving, showProblems, submit } = useForm([draft, match.draft]);

  function proceed(): void {
    if (!amount || !date || note === undefined || isUnanswered) return showProblems(true);
    const change = putLedgerItem({ id, challengeId, type, amount, date, note });
    if (!needsAccount) return void submit({ change });
    if (step === 'item') {
      showProblems(false);
      return setStep('account');
    }
    const proposal = view.hasDayTurned() ? null : match.proposal;
    void submit(proposal && { ...proposal, change: inOrder(change, proposal.change) });
  }

  return (
    <FormScreen
      kind="sheet"
      title={`${stored ? 'Edit' : 'Record'} ${type}`}
      subtitle={name.whole}
      action={
        stored && (
          <IconButton
            label="Delete item"
            icon="trash-2"
            onPress={() => submit(itemDeletion(stored, money))}
          />
        )
      }
      refusals={refusals}
      isSaving={isSaving}
      symbol={money.symbol}
      page={step}
      footer={<Button label={needsAccount && step === 'item' ? 'Next' : 'Save'} onPress={proceed} />}
    >
      {step === 'account' && amount ? (
        <>
          <Card>
            <FoldedStep name="Payout" choice={money.amount(amount)} onChange={() => setStep('item')} />
          </Card>
          <Section title="The account after it">
            <MatchFields view={view} match={match} />
          </Section>
        </>
      ) : (
        <Card gap="lg">
          <ChoiceField
            label="Type"
            hint={type === 'reset' ? RESET_HINT : undefined}
            options={TYPES}
            value={type}
            onChoose={(chosen) => edit({ type: chosen })}
          />
          <AmountField
            isLarge
            label="Amount"
            value={draft.amount}
            onChangeText={(text) => edit({ amount: text })}
            problem={read.problems.amount}
          />
          {asksIfItLeft && (
            <ChoiceField
              fills
              label="Did the money leave this account?"
              options={YES_OR_NO}
              value={hasLeft}
              onChoose={(chosen) => edit({ hasLeft: chosen })}
              problem={isUnanswered ? 'Choose Yes or No' : undefined}
            />
          )}
          <CalendarField
            label="Date"
            value={draft.date}
            latest={latest}
            zone={clock.zone}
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
        </Card>
      )}
    </FormScreen>
  );
}
