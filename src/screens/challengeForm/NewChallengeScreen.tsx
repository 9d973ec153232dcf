import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { hasFreeSlot } from '@/domain/freeLimit';
import { moneyIn } from '@/format/money';
import { nameOf } from '@/format/names';
import { useDecimalSign } from '@/input/decimalSign';
import { createChallenge, replacedBy, type Sequel, sequelOf, templateOf } from '@/policy/sequels';
import { findFirm, findPlan } from '@/presets';
import { useStore } from '@/state/StoreContext';
import { useClock } from '@/state/useClock';

import { type ChallengeDraft, challengeDraftOf } from './challengeDraft';
import { ChallengeForm, type Step } from './ChallengeForm';
import { carriedEditsOf, presetOrigin } from './origin';
import { Paywall } from '../paywall/Paywall';
import { type PlanSelection, selectedPlan } from '../plans/selection';
import { gaugeHref, openPage } from '../shared/navigation';

type Params = PlanSelection & { firm?: string; from?: string; sequel?: string };
type Opening = { draft: ChallengeDraft; step: Step };

const WORDS: Record<Sequel['kind'], { title: string; subtitle(source: string): string }> = {
  nextPhase: { title: 'Next phase', subtitle: (source) => `Saving archives ${source} as passed` },
  again: { title: 'Start again', subtitle: (source) => `Saving archives ${source} as failed` },
  duplicate: { title: 'Duplicate', subtitle: (source) => `The same rules as ${source}` },
};

function openingAfter(sequel: Sequel, decimalSign: string): Opening {
  const { source } = sequel;
  const template = templateOf(sequel);
  const [from, to] = [source, template].map(({ planId }) => findPlan(planId)?.rules);
  const carried = from && to ? carriedEditsOf(source.rules, from, to, moneyIn(source.currency)) : null;
  return { draft: { ...challengeDraftOf(template, decimalSign), carried }, step: 'rules' };
}

/** With as much as was chosen on the firm's page. */
function openingWith({ firm: firmId, programme, size, phase }: Params, decimalSign: string): Opening {
  const draft = challengeDraftOf(undefined, decimalSign);
  const firm = findFirm(firmId);
  if (!firm) return { draft, step: 'firm' };
  const plan = selectedPlan(firm, { programme, size, phase });
  if (plan)
    return {
      draft: { ...draft, ...presetOrigin(firm, plan, draft, decimalSign, moneyIn('USD')) },
      step: 'rules',
    };
  return {
    draft,
    step: { firm, selection: { programme, size: selectedPlan(firm, { programme, size, phase: '1' })?.size } },
  };
}

/** Every way of creating a challenge comes through here. */
export function NewChallengeScreen(): ReactNode {
  const params = useLocalSearchParams<Params>();
  const { records } = useStore();
  const [clock] = useClock();
  const decimalSign = useDecimalSign();
  const [id] = useState(() => randomUUID());
  const [sequel] = useState(() => sequelOf(records, params.from, params.sequel, clock));
  const [initial] = useState(() =>
    sequel ? openingAfter(sequel, decimalSign) : openingWith(params, decimalSign),
  );

  // This only spares the trader a form that could not be saved: the store checks again when it is.
  const [hadSlot] = useState(() => hasFreeSlot(records, replacedBy(sequel)));
  if (!hadSlot && !records.settings.unlocked) return <Paywall />;

  function showGauge({ isTrading }: ChallengeDraft): void {
    // A sequel takes the place of the Gauge that it came from.
    if (sequel) router.dismissTo('/');
    router[sequel ? 'push' : 'replace'](gaugeHref(id));
    if (isTrading) openPage(id, 'match');
  }

  return (
    <ChallengeForm
      id={id}
      title={sequel ? WORDS[sequel.kind].title : 'New challenge'}
      subtitle={sequel && WORDS[sequel.kind].subtitle(nameOf(records.challenges, sequel.source).title)}
      purpose={sequel?.kind === 'again' ? 'again' : 'new'}
      initial={initial}
      clock={clock}
      changeFor={(result) => createChallenge({ ...result, id, sequel }, clock)}
      onSaved={showGauge}
    />
  );
}
