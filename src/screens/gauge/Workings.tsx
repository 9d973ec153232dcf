import type { ReactNode } from 'react';

import { Bullets } from '@/components/Bullets';
import { Fold } from '@/components/Fold';
import { Column } from '@/components/layout';
import { Label } from '@/components/Text';
import { type Explained, EXPLAINERS } from '@/format/explanations';
import { describePlan } from '@/format/planSentences';

import type { ChallengeProps } from '../shared/forChallenge';

const FINAL_SUMS: Explained[] = ['balance', 'headroom'];
const TODAYS_SUMS: Explained[] = [...FINAL_SUMS, 'buffer', 'room'];

function Part({ title, lines }: { title: string; lines: string[] }): ReactNode {
  return (
    <Column gap="sm">
      <Label tone="accent">{title}</Label>
      <Bullets lines={lines} />
    </Column>
  );
}

function SumsAndRules({ view }: { view: ChallengeProps }): ReactNode {
  const { rules, status } = view.challenge;
  const [title, figures] = status === 'active' ? ["Today's sums", TODAYS_SUMS] : ['Final sums', FINAL_SUMS];
  return (
    <>
      <Part title={title} lines={figures.flatMap((figure) => EXPLAINERS[figure]({ ...view, rules }).sums)} />
      <Part title="Your rules" lines={describePlan(rules, view.money)} />
    </>
  );
}

export function Workings({ view }: { view: ChallengeProps }): ReactNode {
  return (
    <Fold title="How this is worked out">
      <SumsAndRules view={view} />
    </Fold>
  );
}
