import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button';
import { useAsk } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/layout';
import { Screen, useContentStyle } from '@/components/Screen';
import { SwipeRow } from '@/components/SwipeRow';
import { Caption, Strong } from '@/components/Text';
import { byDate } from '@/domain/dates';
import { cashFlowOf } from '@/domain/ledger';
import { matchAfter } from '@/domain/payouts';
import { itemDeletion } from '@/editing/deletions';
import { useAskAndSave } from '@/editing/useSave';
import { dayName } from '@/format/dates';
import { dotted, LEDGER_NAMES } from '@/format/words';
import { useStore } from '@/state/StoreContext';
import { space } from '@/theme';

import type { ChallengeProps } from '../shared/forChallenge';
import { openPage } from '../shared/navigation';
import { NetRow } from '../shared/NetRow';
import { amountTone } from '../shared/tones';

export function LedgerScreen({ challenge, facts, money, clock, name }: ChallengeProps): ReactNode {
  const { ledger, checkpoints } = useStore().records;
  const ask = useAsk();
  const contentStyle = useContentStyle();
  const askAndSave = useAskAndSave();
  const items = ledger
    .filter(({ challengeId }) => challengeId === challenge.id)
    .sort(byDate)
    .reverse();
  const add = (): void => openPage(challenge.id, 'ledger-item');

  return (
    <Screen
      title="Payouts and costs"
      subtitle={name.whole}
      footer={items.length > 0 && <Button icon="plus" label="Add item" onPress={add} />}
    >
      <FlatList
        data={items}
        renderItem={({ item }) => (
          <SwipeRow
            onEdit={() => openPage(challenge.id, 'ledger-item', { item: item.id })}
            onDelete={() =>
              itemDeletion(item, matchAfter(checkpoints, item), money, ask).then(
                (agreed) => agreed && askAndSave(agreed),
              )
            }
          >
            <Row wrap spread>
              <Strong>{LEDGER_NAMES[item.type]}</Strong>
              <Strong tone={amountTone(cashFlowOf(item))}>{money.signed(cashFlowOf(item))}</Strong>
            </Row>
            <Caption>
              {dotted(
                dayName(item.date, clock),
                facts.pendingPayouts?.includes(item) && 'Not matched yet',
                item.note,
              )}
            </Caption>
          </SwipeRow>
        )}
        ListHeaderComponent={
          <NetRow label="Net for this challenge" challenges={[challenge]} ledger={items} />
        }
        ListEmptyComponent={
          <EmptyState
            icon="credit-card"
            title="Nothing recorded"
            hint="Add fees, resets, payouts and refunds to see your real net."
            action="Add item"
            onPress={add}
          />
        }
        contentContainerStyle={[contentStyle, { gap: space.sm }]}
      />
    </Screen>
  );
}
