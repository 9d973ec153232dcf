import type { ReactNode } from 'react';

import { Fact } from '@/components/Fact';
import { Icon } from '@/components/Icon';
import { Card, Column, Divider, Row, Section } from '@/components/layout';
import { Meter } from '@/components/Meter';
import { Notice } from '@/components/Notice';
import { Caption, Text } from '@/components/Text';
import { IconTile } from '@/components/Tile';
import type { Standing } from '@/engine';
import { money, plainMoney, wholePercent } from '@/format/money';
import { counted, verdictOf } from '@/format/words';

import type { ChallengeProps } from '../shared/forChallenge';

/** What the logged figures cannot rule out. */
function cautionsFor({ doubts, daysLeftToTrade }: Standing): string[] {
  const days = (reason: string): number => doubts.filter((doubt) => doubt.reason === reason).length;
  return [
    days('noPeak') > 0 &&
      `with no equity peak on ${counted(days('noPeak'), 'day')}, the floor may have been hit unseen`,
    days('low') > 0 &&
      `on ${counted(days('low'), 'day')} your low hit the raised floor, a breach if it came after the peak`,
    daysLeftToTrade !== null && daysLeftToTrade <= 0 && 'the account may have been closed for inactivity',
  ].filter((caution) => caution !== false);
}

function Condition({
  label,
  value,
  isMet,
  children,
}: {
  label: string;
  value: string;
  isMet: boolean;
  children?: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm">
      <Row accessible role="group" aria-label={`${label}: ${value}, ${isMet ? 'met' : 'not met'}`}>
        <Icon name={isMet ? 'check-circle' : 'circle'} tone={isMet ? 'gain' : 'quiet'} size={18} />
        <Column grow>
          <Fact label={label} value={value} />
        </Column>
      </Row>
      {children}
    </Column>
  );
}

export function PassCard({ challenge: { rules, status }, standing }: ChallengeProps): ReactNode {
  const { blockers, targetProgress, countedProfit, daysTraded, bestDay, bestDayLimit, profitNeeded, dayCap } =
    standing;
  const isSafe = blockers.length === 0;
  const isLost = standing.state === 'breached' || standing.state === 'expired';
  const tone = isSafe ? 'gain' : isLost ? 'loss' : 'accent';
  const cautions = isLost ? [] : cautionsFor(standing);

  return (
    <Section title="Passing">
      <Card>
        <Row gap="md">
          <IconTile icon={isSafe ? 'check' : isLost ? 'x' : 'flag'} tone={tone} />
          <Text variant="strong" tone={tone === 'accent' ? undefined : tone} testID="verdict">
            {verdictOf(standing, rules)}
          </Text>
        </Row>
        {cautions.length > 0 && (
          <Notice tone="warning" text={`Check the firm's dashboard: ${cautions.join('; ')}.`} />
        )}
        <Divider />
        <Condition label="Profit target" value={wholePercent(targetProgress)} isMet={targetProgress.eq(1)}>
          <Meter
            label="Progress to the profit target"
            share={targetProgress}
            tone={targetProgress.eq(1) ? 'gain' : 'accent'}
          />
          <Caption>
            {money(countedProfit)} of {plainMoney(rules.profitTarget)}
            {!countedProfit.eq(standing.net) &&
              `. Your net is ${money(standing.net)}, but profit over the daily cap does not count.`}
          </Caption>
        </Condition>
        <Condition
          label="Trading days"
          value={rules.minDays > 0 ? `${daysTraded} of ${rules.minDays}` : `${daysTraded}, no minimum`}
          isMet={!blockers.includes('days')}
        />
        {bestDayLimit && (
          <Condition
            label="Best day"
            value={`${money(bestDay)}, limit ${money(bestDayLimit)}`}
            isMet={!blockers.includes('consistency')}
          />
        )}
        {status === 'active' && !isLost && (
          <>
            <Divider />
            <Fact label="Profit still needed" value={money(profitNeeded)} />
            {dayCap && <Notice icon="sliders" text={`Keep any one day under ${money(dayCap)}`} />}
          </>
        )}
      </Card>
    </Section>
  );
}
