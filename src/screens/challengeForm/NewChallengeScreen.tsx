import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { hasFreeSlot } from '@/domain/freeLimit';
import { nameOf } from '@/format/names';
import { useDecimalSign } from '@/input/decimalSign';
import { createChallenge, replacedBy, type Sequel, sequelOf } from '@/policy/sequels';
import { useStore } from '@/state/StoreContext';
import { useClock } from '@/state/useClock';

import type { ChallengeDraft } from './challengeDraft';
import { ChallengeForm } from './ChallengeForm';
import { openNew, openSequel } from './openings';
import { Paywall } from '../paywall/Paywall';
import type { PlanSelection } from '../plans/selection';
import { gaugeHref, openPage } from '../shared/navigation';

type Params = PlanSelection & { firm?: string; from?: string; sequel?: string };

const WORDS: Record<Sequel['kind'], { title: string; subtitle(source: string): string }> = {
  nextPhase: { title: 'Next phase', subtitle: (source) => `Saving archives ${source} as passed` },
  nextAccount: { title: 'Next account', subtitle: (source) => `Saving archives ${source} as passed` },
  again: { title: 'Start again', subtitle: (source) => `Saving archives ${source} as failed` },
  duplicate: { title: 'Duplicate', subtitle: (source) => `The same rules as ${source}` },
};

/** Every way of creating a challenge comes through here. */
export function NewChallengeScreen(): ReactNode {
  const params = useLocalSearchParams<Params>();
  const { records } = useStore();
  const [clock] = useClock();
  const decimalSign = useDecimalSign();
  const [id] = useState(() => randomUUID());
  const [sequel] = useState(() => sequelOf(records, params.from, params.sequel, clock));
  const [opening] = useState(() =>
    sequel ? openSequel(sequel, records.ledger, decimalSign) : openNew(params.firm, params, decimalSign),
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
      subtitle={sequel && WORDS[sequel.kind].subtitle(nameOf(sequel.source).title)}
      opening={opening}
      clock={clock}
      changeFor={(result) => createChallenge({ ...result, id, sequel }, clock)}
      onSaved={showGauge}
    />
  );
}
