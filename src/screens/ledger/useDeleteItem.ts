import type { LedgerItem } from '@/domain/records';
import { calendarDate } from '@/format/dates';
import { money } from '@/format/money';
import { removeLedgerItem } from '@/state/changes';

import { useConfirmedDelete } from '../shared/useSave';

export function useDeleteItem(): (item: LedgerItem) => Promise<boolean> {
  const confirmDelete = useConfirmedDelete();
  return ({ id, type, amount, date }) =>
    confirmDelete(
      `Delete this ${type}?`,
      `The ${money(amount)} of ${calendarDate(date)} leaves your net.`,
      removeLedgerItem(id),
    );
}
