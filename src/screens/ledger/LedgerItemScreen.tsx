import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button, IconButton } from '@/components/Button';
import { useAsk } from '@/components/Dialog';
import { CalendarField } from '@/components/form/CalendarField';
import { ChoiceField, optionsOf } from '@/components/form/ChoiceField';
import { FoldedStep } from '@/components/form/FoldedStep';
import { FormScreen } from '@/components/form/FormScreen';
import { AmountField, TextField } from '@/components/form/TextField';
import { Card, Section } from '@/components/layout';
import { laterOf } from '@/domain/dates';
import { amountField, noteField } from '@/domain/fields';
import { isCost } from '@/domain/ledger';
import { matchAfter } from '@/domain/payouts';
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
import { swapSheet } from '../shared/navigation';

type ItemDraft = LedgerItem & { hasLeft: keyof typeof LEAVING | undefined };

const LEAVING = { yes: 'Yes', notYet: 'Not yet', no: 'No' };
const TYPES = optionsOf(LEDGER_NAMES);
const RESET_HINT =
  'This records only its cost. For a fresh account, mark this one failed and tap Start again.';

export function LedgerItemScreen(view: ChallengeProps): ReactNode {
  const { challenge, money, clock, name } = view;
  const params = useLocalSearchParams<{ item?: string; type?: string }>();
  const { ledger, checkpoints } = useStore().records;
  const stored = ledger.find(({ id, challengeId }) => id === params.item && challengeId === challenge.id);
  const itsMatch = stored && matchAfter(checkpoints, stored);
  const ask = useAsk();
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
    hasLeft: stored && (stored.leavesAccount ? 'notYet' : 'no'),
  }));

  const { id, challengeId, type, hasLeft } = draft;
  const latest = laterOf(clock.date, stored?.date ?? '');
  const read = createFieldReader<keyof ItemDraft>(decimalSign, challenge.currency);
  // The ledger prints a cost with a minus.
  const amount = read.amount('amount', amountField, isCost(draft) ? withoutSign(draft.amount) : draft.amount);
  const date = read.date('date', draft.date, latest);
  const note = read.value('note', noteField, draft.note.trim());
  const asksIfItLeft = type === 'payout' && !itsMatch && challenge.status === 'active';
  const isUnanswered = asksIfItLeft && hasLeft === undefined;
  const needsAccount = asksIfItLeft && hasLeft === 'yes';
  const leavesAccount = (type === 'payout' && hasLeft && hasLeft !== 'no') || undefined;
  const item =
    amount && date && note !== undefined
      ? { id, challengeId, type, amount, date, note, leavesAccount }
      : undefined;

  const match = useMatch(view, undefined, item);
  const { refusals, isSaving, showProblems, submit } = useForm([draft, match.sheet.balance]);

  function proceed(): void {
    if (!item || isUnanswered) return showProblems(true);
    const change = putLedgerItem(item);
    const done = `${LEDGER_NAMES[type]} of ${money.amount(item.amount)} ${stored ? 'saved' : 'recorded'}`;
    if (!needsAccount) return void submit({ change, done });
    if (step === 'item') {
      showProblems(false);
      return setStep('account');
    }
    const proposal = view.hasDayTurned() ? undefined : match.reading.proposal;
    void submit(proposal ? { ...proposal, change: inOrder(change, proposal.change), done } : null);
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
            onPress={() =>
              itemDeletion(stored, itsMatch, money, ask).then((agreed) => agreed && submit(agreed))
            }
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
            <MatchFields form={match} />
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
              options={optionsOf(LEAVING)}
              value={hasLeft}
              onChoose={(chosen) => edit({ hasLeft: chosen })}
              problem={isUnanswered ? 'Say whether it has left' : undefined}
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
      {itsMatch && (
        <Button
          kind="white"
          label="Open its match"
          onPress={() => swapSheet(challenge.id, 'match', { match: itsMatch.id })}
        />
      )}
    </FormScreen>
  );
}
