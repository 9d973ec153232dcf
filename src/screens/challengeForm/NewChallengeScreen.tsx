import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Bullets } from '@/components/Bullets';
import { Notice } from '@/components/Notice';
import { hasFreeSlot } from '@/domain/freeLimit';
import type { Challenge } from '@/domain/records';
import { phoneDecimalSign } from '@/format/device';
import { findFirm, findPlan } from '@/presets';
import { inOrder, putChallenge, setCost, setStatus } from '@/state/changes';
import { nextPlanOf } from '@/state/selectors';
import type { Change } from '@/state/store';
import { useStore } from '@/state/StoreContext';
import { useNow } from '@/state/useNow';

import { Paywall } from '../paywall/Paywall';
import { gaugeHref } from '../shared/navigation';
import { BLANK_DRAFT, type ChallengeDraft, type ChallengeResult, presetOrigin } from './challengeDraft';
import { ChallengeForm } from './ChallengeForm';
import { carryEdits, editedSentences } from './nextPhase';

function openingDraft(firmId: string | undefined, passed: Challenge | undefined): ChallengeDraft {
  const firm = findFirm(passed?.presetId ?? firmId);
  if (!firm) return BLANK_DRAFT;
  const [preset, next] = [findPlan(passed?.planId), passed && nextPlanOf(passed)];
  const plan = passed &&
    preset &&
    next && { ...next, rules: carryEdits(passed.rules, preset.rules, next.rules) };
  return {
    ...BLANK_DRAFT,
    ...presetOrigin(firm, plan, phoneDecimalSign()),
    nickname: passed?.nickname ?? '',
  };
}

function PassedPhaseNotice({ passed }: { passed: Challenge }): ReactNode {
  const edited = editedSentences(passed.rules, findPlan(passed.planId)?.rules ?? passed.rules);
  return (
    <>
      {passed.status === 'passed' && (
        <Notice tone="gain" icon="archive" text="Saving archives the phase that you passed." />
      )}
      {edited.length > 0 && (
        <Notice
          tone="warning"
          icon="edit-2"
          text="You edited the last phase to the rules below. They carry over, except where this phase has a figure of its own."
        >
          <Bullets lines={edited} />
        </Notice>
      )}
    </>
  );
}

/** Every way of creating a challenge comes through here, and so through the free limit. */
export function NewChallengeScreen(): ReactNode {
  const params = useLocalSearchParams<{ firm?: string; after?: string }>();
  const { records } = useStore();
  const now = useNow();
  const [id] = useState(() => randomUUID());
  const [passed] = useState(() =>
    records.challenges.find((each) => each.id === params.after && nextPlanOf(each)),
  );

  // Judged on opening: once saved, the new challenge itself fills the slot.
  const [hadSlot] = useState(() => hasFreeSlot(records, passed?.id));
  if (!hadSlot && !records.settings.unlocked) return <Paywall />;

  function changeFor({ cost, ...details }: ChallengeResult): Change {
    const challenge: Challenge = {
      id,
      ...details,
      status: 'active',
      outcome: null,
      createdAt: new Date().toISOString(),
    };
    return inOrder(
      putChallenge(challenge),
      setCost(id, cost, randomUUID()),
      ...(passed ? [setStatus(passed.id, 'archived')] : []),
    );
  }

  return (
    <ChallengeForm
      title={passed ? 'Next phase' : 'New challenge'}
      initial={openingDraft(params.firm, passed)}
      notice={passed && <PassedPhaseNotice passed={passed} />}
      now={now}
      changeFor={changeFor}
      onSaved={() => router.replace(gaugeHref(id))}
    />
  );
}
