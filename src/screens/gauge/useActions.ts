import { router } from 'expo-router';

import type { IconName } from '@/components/Icon';
import { hasFreeSlot } from '@/domain/freeLimit';
import type { Challenge } from '@/domain/records';
import { challengeDeletion } from '@/editing/deletions';
import { useAskAndSave } from '@/editing/useSave';
import { verdictOf } from '@/format/passWords';
import { type Sequel, successionOf } from '@/policy/sequels';
import { statusOf } from '@/policy/status';
import { setStatus } from '@/state/changes';
import type { ChallengeView } from '@/state/selectors';
import { useStore } from '@/state/StoreContext';
import type { Tone } from '@/theme';

import { openPage } from '../shared/navigation';

export interface Action {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress(): void;
}

interface Actions {
  /** The likeliest next step, which is pinned, and Match dashboard beside it on a live challenge. */
  main: Action | null;
  beside: Action | null;
  others: Action[];
  /** For the banners. Mark passed is in one only while a pass is safe to request. */
  pass: Action | false;
  fail: Action;
}

const DONE: Record<Challenge['status'], string> = {
  active: 'Challenge reopened',
  passed: 'Marked passed',
  failed: 'Marked failed',
  archived: 'Challenge archived',
};

export function useActions(view: ChallengeView): Actions {
  const { challenge, standing } = view;
  const { id, status } = challenge;
  const { isPassSafe, deadline } = statusOf(standing);
  const { records } = useStore();
  const askAndSave = useAskAndSave();

  const become = (next: Challenge['status']) => (): void =>
    void askAndSave({ change: setStatus(id, next), done: DONE[next] });
  const start = (sequel: Sequel['kind']) => (): void =>
    router.navigate({ pathname: '/new', params: { from: id, sequel } });

  function markPassed(): void {
    const message = `By your log: “${verdictOf(standing, challenge.rules)}”.`;
    const question = { title: 'Mark it passed?', message, yes: 'Mark passed', no: 'Cancel' };
    void askAndSave({
      change: setStatus(id, 'passed'),
      questions: isPassSafe ? [] : [question],
      done: DONE.passed,
    });
  }

  async function remove(): Promise<void> {
    if (await askAndSave(challengeDeletion(id))) router.dismissTo('/');
  }

  function reopen(): void {
    if (status !== 'archived' || hasFreeSlot(records)) become('active')();
    else router.navigate({ pathname: '/paywall', params: { reopen: id } });
  }

  const log: Action = { label: 'Log day', icon: 'plus', onPress: () => openPage(id, 'log') };
  const match: Action = { label: 'Match dashboard', icon: 'monitor', onPress: () => openPage(id, 'match') };
  const archive: Action = { label: 'Archive', icon: 'archive', onPress: become('archived') };
  const pass: Action = { label: 'Mark passed', icon: 'check-circle', tone: 'gain', onPress: markPassed };
  const fail: Action = { label: 'Mark failed', icon: 'x-circle', tone: 'loss', onPress: become('failed') };
  const sequels: Record<Sequel['kind'], Action> = {
    nextPhase: { label: 'Start next phase', icon: 'arrow-right', onPress: start('nextPhase') },
    nextAccount: { label: 'Track the next account', icon: 'arrow-right', onPress: start('nextAccount') },
    again: { label: 'Start again', icon: 'repeat', onPress: start('again') },
    duplicate: { label: 'Duplicate', icon: 'copy', onPress: start('duplicate') },
  };

  const isLive = status === 'active';
  const endings = challenge.rules.profitTarget ? [pass, fail] : [fail];
  const all: Action[] = [
    log,
    { label: 'Edit rules', icon: 'edit-2', onPress: () => openPage(id, 'edit') },
    {
      label: 'Record payout',
      icon: 'dollar-sign',
      onPress: () => openPage(id, 'ledger-item', { type: 'payout' }),
    },
    { label: 'Payouts and costs', icon: 'credit-card', onPress: () => openPage(id, 'ledger') },
    ...(isLive ? endings : [{ label: 'Reopen', icon: 'rotate-ccw', onPress: reopen } as const]),
    sequels.duplicate,
    ...(status === 'archived' ? [] : [archive]),
    { label: 'Delete', icon: 'trash-2', tone: 'loss', onPress: remove },
  ];

  const succession = successionOf(records, view);
  const usual = {
    active: deadline?.kind === 'passEarned' ? pass : log,
    passed: archive,
    failed: archive,
    archived: null,
  }[status];
  const main = succession ? sequels[succession] : usual;
  const offeredPass = isLive && isPassSafe && main !== pass && pass;
  return {
    main,
    beside: isLive ? match : null,
    others: all.filter((action) => action !== main && action !== offeredPass),
    pass: offeredPass,
    fail,
  };
}
