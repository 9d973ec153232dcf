import { router } from 'expo-router';

import type { IconName } from '@/components/Icon';
import { hasFreeSlot } from '@/domain/freeLimit';
import type { Challenge } from '@/domain/records';
import { removeChallenge, setStatus } from '@/state/changes';
import { awaitsNextPhase } from '@/state/selectors';
import { useStore } from '@/state/StoreContext';
import type { Tone } from '@/theme';

import { openPage } from '../shared/navigation';
import { useConfirmedDelete, useSave } from '../shared/useSave';

export interface Action {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress(): void;
}

interface Actions {
  /** The likeliest next step, which is pinned. */
  main: Action | null;
  others: Action[];
  markFailed(): void;
}

export function useActions(challenge: Challenge): Actions {
  const { id, status } = challenge;
  const { records } = useStore();
  const save = useSave();
  const confirmDelete = useConfirmedDelete();

  const become = (next: Challenge['status']) => (): void => void save(setStatus(id, next));

  async function remove(): Promise<void> {
    const message =
      'Its logged days go with it, and its costs and payouts leave your net too. To keep them, archive it instead.';
    if (await confirmDelete('Delete this challenge?', message, removeChallenge(id))) router.dismissTo('/');
  }

  const log: Action = { label: 'Log day', icon: 'plus', onPress: () => openPage(id, 'log') };
  const archive: Action = { label: 'Archive', icon: 'archive', onPress: become('archived') };
  const needsSlot = status === 'archived' && !hasFreeSlot(records);
  const reopen: Action = {
    label: 'Reopen',
    icon: 'rotate-ccw',
    onPress: needsSlot ? () => router.navigate('/paywall') : become('active'),
  };
  const startNextPhase: Action = {
    label: 'Start next phase',
    icon: 'arrow-right',
    onPress: () => router.replace({ pathname: '/new', params: { after: id } }),
  };

  const statusActions: Action[] =
    status === 'active'
      ? [
          { label: 'Mark passed', icon: 'check-circle', tone: 'gain', onPress: become('passed') },
          { label: 'Mark failed', icon: 'x-circle', tone: 'loss', onPress: become('failed') },
        ]
      : [reopen];

  const all: Action[] = [
    log,
    { label: 'Edit rules', icon: 'edit-2', onPress: () => openPage(id, 'edit') },
    {
      label: 'Record payout',
      icon: 'dollar-sign',
      onPress: () => openPage(id, 'ledger-item', { type: 'payout' }),
    },
    { label: 'Payouts and costs', icon: 'credit-card', onPress: () => openPage(id, 'ledger') },
    ...statusActions,
    ...(status === 'archived' ? [] : [archive]),
    { label: 'Delete', icon: 'trash-2', tone: 'loss', onPress: remove },
  ];

  const usual = { active: log, passed: archive, failed: archive, archived: null }[status];
  const main = awaitsNextPhase(records, challenge) ? startNextPhase : usual;
  return { main, others: all.filter((action) => action !== main), markFailed: become('failed') };
}
