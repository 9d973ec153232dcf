import type { ReactNode } from 'react';

import { Bullets } from '@/components/Bullets';
import { Fact } from '@/components/Fact';
import { Divider } from '@/components/layout';
import type { Plan } from '@/domain/plan';
import { firstDayOf } from '@/engine';
import { money } from '@/format/money';
import { describePlan } from '@/format/planSentences';

import { LiveCard } from '../shared/LiveCard';

export function PlanPreview({ plan }: { plan: Plan | null }): ReactNode {
  if (!plan)
    return (
      <LiveCard
        title="With these rules"
        waitingFor="Complete the rules to see your floor and your first day's room."
      />
    );

  const standing = firstDayOf(plan);
  return (
    <LiveCard title="With these rules" room={{ label: "First day's room", standing }}>
      <Fact label="Starting floor" value={money(standing.floor)} />
      <Divider />
      <Bullets lines={describePlan(plan)} />
    </LiveCard>
  );
}
