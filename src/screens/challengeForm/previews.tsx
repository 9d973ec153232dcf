import type { ReactNode } from 'react';

import { Bullets } from '@/components/Bullets';
import { Fact } from '@/components/Fact';
import { Card, Column, Divider } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Label, Strong } from '@/components/Text';
import type { Plan } from '@/domain/plan';
import { misfitsIn, type Standing } from '@/engine';
import { dayName } from '@/format/dates';
import type { Money } from '@/format/money';
import { keyFigures } from '@/format/planFigures';
import { describePlan } from '@/format/planSentences';

import type { EditTransfer } from './editTransfer';
import type { ChallengeProps } from '../shared/forChallenge';
import { Outlook } from '../shared/Outlook';

const MOST_MISFITS = 5;
const FIGURE_NAMES = { peak: 'The peak', low: 'The low', checkpoint: 'The dashboard match' };

interface PlanProps {
  plan: Plan;
  money: Money;
}

export function KeyNumbers({ plan, money }: PlanProps): ReactNode {
  return (
    <Column gap="xs" testID="key-numbers">
      <Label tone="accent">Compare with your dashboard</Label>
      {keyFigures(plan, money).map((figure) => (
        <Fact key={figure.label} {...figure} />
      ))}
    </Column>
  );
}

export function TransferNotice({ applied, replaced }: EditTransfer): ReactNode {
  return (
    <>
      {applied.length > 0 && (
        <Notice icon="edit-2" text="Your edits apply here too">
          <Bullets lines={applied} />
        </Notice>
      )}
      {replaced.length > 0 && (
        <Notice tone="warning" icon="edit-2" text="This plan has its own figures in place of these edits">
          <Bullets lines={replaced} />
        </Notice>
      )}
    </>
  );
}

/** `fresh` is how a new challenge would stand. */
export function PlanInWords({ plan, money, fresh }: PlanProps & { fresh: Standing | null }): ReactNode {
  return (
    <Card gap="sm">
      <Strong role="heading">With these rules</Strong>
      {fresh && <Fact label="Room today" value={money.amount(fresh.room)} />}
      {fresh && <Fact label="Starting floor" value={money.level(fresh.floor)} />}
      <Divider />
      <Bullets lines={describePlan(plan, money)} />
    </Card>
  );
}

/** Today's standing under the edited rules, and the logged values that no longer fit them. */
export function EditOutlook({
  view,
  plan,
  after,
}: {
  view: ChallengeProps;
  plan: Plan | null;
  after: Standing | null;
}): ReactNode {
  const misfits = plan && after ? misfitsIn(plan, after.days) : [];
  const lines = misfits
    .slice(0, MOST_MISFITS)
    .map(({ date, figure }) => `${FIGURE_NAMES[figure]} of ${dayName(date, view.clock)}`);
  const unlisted = misfits.length - lines.length;
  return (
    <Outlook view={view} after={after}>
      {lines.length > 0 && (
        <Notice tone="warning" text="These do not fit this account. Correct them in Day history.">
          <Bullets lines={unlisted > 0 ? [...lines, `${unlisted} more`] : lines} />
        </Notice>
      )}
    </Outlook>
  );
}
