import type { Clock } from '@/domain/clock';
import { unloggedSpansOf } from '@/engine';
import { counted } from '@/format/words';
import { inOrder } from '@/state/changes';
import { addIdleSpans } from '@/state/logChanges';
import type { ChallengeView } from '@/state/selectors';

import type { Proposal } from './useSave';

/** "I didn't trade": it covers the sessions that are unlogged now, and never any other. */
export function idleProposal(views: ChallengeView[], clock: Clock): Proposal {
  const at = clock.now.toISOString();
  const changes = views.map(({ challenge, facts }) =>
    addIdleSpans(
      challenge.id,
      unloggedSpansOf(facts).map((span) => ({ ...span, at })),
    ),
  );
  const days = Math.max(...views.map(({ standing }) => standing.unloggedDays));
  return { change: inOrder(...changes), done: `No trades on ${counted(days, 'day')}` };
}
