import type { DayEntry } from '@/domain/records';
import { calendarDate } from '@/format/dates';
import { signedMoney } from '@/format/money';
import { removeEntry } from '@/state/changes';

import { useConfirmedDelete } from './useSave';

export function useDeleteEntry(): (entry: DayEntry) => Promise<boolean> {
  const confirmDelete = useConfirmedDelete();
  return ({ id, date, closedPnl }) =>
    confirmDelete(
      `Delete ${calendarDate(date)}?`,
      `Its ${signedMoney(closedPnl)} is removed and every figure is worked out again.`,
      removeEntry(id),
    );
}
