import type { Clock } from '@/domain/clock';
import { unloggedSpansOf } from '@/engine';
import { spanName } from '@/format/dates';
import { nameAmong } from '@/format/names';
import { counted } from '@/format/words';
import { inOrder } from '@/state/changes';
import { addIdleSpans } from '@/state/logChanges';
import type { ChallengeView } from '@/state/selectors';

import type { Proposal } from './useSave';

/** "I didn't trade": it covers the sessions that are unlogged now, and never any other. */
export function idleProposal(views: ChallengeView[], clock: Clock): Proposal {
  const at = clock.now.toISOString();
  const accounts = views.map(({ challenge, facts }) => ({
    challenge,
    spans: unloggedSpansOf(facts).map((span) => ({ ...span, at })),
  }));
  const days = Math.max(...views.map(({ standing }) => standing.unloggedDays));

  const challenges = views.map(({ challenge }) => challenge);
  const namesByDates = new Map<string, string[]>();
  for (const { challenge, spans } of accounts) {
    const dates = spans.map((span) => spanName(span, clock)).join(', ');
    namesByDates.set(dates, [...(namesByDates.get(dates) ?? []), nameAmong(challenges, challenge)]);
  }
  const message = [...namesByDates].map(([dates, names]) => `${dates}:\n${names.join(', ')}`).join('\n\n');
  return {
    change: inOrder(...accounts.map(({ challenge, spans }) => addIdleSpans(challenge.id, spans))),
    // One account's prompt has named its dates already.
    questions:
      views.length > 1
        ? [{ title: 'No trades on these days?', message, yes: 'No trades', no: 'Cancel' }]
        : [],
    done: `No trades on ${views.length > 1 ? `${views.length} accounts` : counted(days, 'day')}`,
  };
}
