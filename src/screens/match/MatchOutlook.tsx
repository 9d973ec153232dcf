import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import type { Checkpoint } from '@/domain/records';
import { dayOn, type Standing } from '@/engine';
import { dayName } from '@/format/dates';
import type { SheetContext } from '@/sheets/context';

import { openPage, statementHref } from '../shared/navigation';
import { Outlook } from '../shared/Outlook';

interface MatchOutlookProps {
  view: SheetContext['view'];
  checkpoint: Checkpoint | undefined;
  after: Standing | null;
}

/** The result, and why it may not be what was typed. */
export function MatchOutlook({ view, checkpoint, after }: MatchOutlookProps): ReactNode {
  const {
    challenge: { id, rules },
    money,
    clock,
  } = view;
  const hit = after?.breachHit;
  const day = after && dayOn(after, checkpoint?.date);
  const isLastWord = after?.days.at(-1)?.statements.at(-1)?.at === checkpoint?.at;
  const isFloorRaised = isLastWord && checkpoint?.floor && day?.openingFloor.gt(checkpoint.floor);
  return (
    <Outlook view={view} after={after}>
      {hit && hit.statement.at !== checkpoint?.at && hit.loggedOn !== checkpoint?.explains && (
        <Notice
          text="This match does not lift it. If a figure is wrong, correct it."
          action={{
            label: `Open ${dayName(hit.loggedOn, clock)}`,
            onPress: () => router.push(statementHref(id, hit.loggedOn, hit.statement)),
          }}
        />
      )}
      {isFloorRaised && day ? (
        <Notice
          text={`The floor trails at most ${money.plain(rules.maxDrawdown)} behind, so this balance puts it at ${money.level(day.openingFloor)}.`}
          action={{ label: 'Check the rules', onPress: () => openPage(id, 'edit') }}
        />
      ) : null}
      {isLastWord && after?.floorUntilTonight && <Notice text="This balance raises the floor tonight." />}
      {!isLastWord && <Notice text="These figures add what you logged after this match." />}
    </Outlook>
  );
}
