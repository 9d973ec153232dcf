import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { Checkpoint } from '@/domain/records';
import { dayOn, type Standing } from '@/engine';
import { dayName } from '@/format/dates';

import type { ChallengeProps } from '../shared/forChallenge';
import { hitHref, openPage } from '../shared/navigation';
import { Outlook } from '../shared/Outlook';

interface Cause {
  text: string;
  link?: { label: string; page: 'history' | 'edit' };
}

/** Why the result is not what was typed. */
function causeOf(
  { date, balance, floor }: Checkpoint,
  after: Standing,
  { challenge, money }: ChallengeProps,
): Cause | null {
  const day = dayOn(after, date);
  if (floor && day?.openingFloor.gt(floor)) {
    return {
      text: `The floor trails at most ${money.plain(challenge.rules.maxDrawdown)} behind, so this balance puts it at ${money.level(day.openingFloor)}.`,
      link: { label: 'Check the rules', page: 'edit' },
    };
  }
  const isFloorAsTyped = !floor || after.floor.eq(floor);
  if (!after.balance.eq(balance) || (!isFloorAsTyped && !after.floorUntilTonight)) {
    const text = 'These figures add what your log has after this match, open trades included.';
    return { text, link: { label: 'Day history', page: 'history' } };
  }
  return isFloorAsTyped ? null : { text: "Today's profit raises the floor tonight." };
}

interface MatchOutlookProps {
  view: ChallengeProps;
  checkpoint: Checkpoint | null;
  after: Standing | null;
}

export function MatchOutlook({ view, checkpoint, after }: MatchOutlookProps): ReactNode {
  const { challenge, standing, clock } = view;
  const cause = checkpoint && after && causeOf(checkpoint, after, view);
  const link = cause?.link;
  const hit = after?.breachHit;
  const isElsewhere = hit && hit.loggedOn !== checkpoint?.date && dayOn(standing, hit.loggedOn);
  return (
    <Outlook
      view={view}
      after={after}
      breachAction={
        isElsewhere && (
          <Button
            small
            kind="white"
            label={`Open ${dayName(hit.loggedOn, clock)}`}
            onPress={() => router.push(hitHref(challenge.id, hit, standing))}
          />
        )
      }
    >
      {isElsewhere && checkpoint && hit.date < checkpoint.date && (
        <Notice
          text={
            hit.rule === 'daily'
              ? 'A daily breach rests on its own day, so a match cannot lift it.'
              : 'A match lifts a breach only by showing more headroom than your log.'
          }
        />
      )}
      {cause && (
        <Notice text={cause.text}>
          {link && (
            <Button small kind="white" label={link.label} onPress={() => openPage(challenge.id, link.page)} />
          )}
        </Notice>
      )}
    </Outlook>
  );
}
