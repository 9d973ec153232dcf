import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Fact } from '@/components/Fact';
import { Icon } from '@/components/Icon';
import { Card, Column, Divider, Row } from '@/components/layout';
import { Meter } from '@/components/Meter';
import { Caption, Label, Strong } from '@/components/Text';
import { addDays } from '@/domain/dates';
import { outcomeOf } from '@/domain/records';
import { dayOn, isCheckpoint, uncountedDaysOf } from '@/engine';
import { dayName } from '@/format/dates';
import { percent, wholePercent } from '@/format/money';
import { bestDayWords, raisedGoalWords, tradingDaysWords, verdictOf } from '@/format/passWords';
import { statusName } from '@/format/words';
import { nextFreeSession } from '@/policy/dayChoice';
import { hasEnded, statusOf } from '@/policy/status';

import type { ChallengeProps } from '../shared/forChallenge';
import { openPage } from '../shared/navigation';

function Condition({ label, value, isMet }: { label: string; value: string; isMet: boolean }): ReactNode {
  return (
    <Row accessible role="group" aria-label={`${label}: ${value}, ${isMet ? 'met' : 'not met'}`}>
      <Icon name={isMet ? 'check-circle' : 'circle'} tone={isMet ? 'gain' : 'quiet'} size={18} />
      <Column grow>
        <Fact label={label} value={value} />
      </Column>
    </Row>
  );
}

function Deadline({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row>
      <Icon name="calendar" tone="quiet" size={18} />
      <Column grow>
        <Fact label={label} value={value} />
      </Column>
    </Row>
  );
}

/** The one number to act on. */
function NextStep({ view: { challenge, standing, money } }: { view: ChallengeProps }): ReactNode {
  const { profitNeeded, dayCap, neededIfMadeToday } = standing;
  const raised = raisedGoalWords(standing, challenge.rules, money);
  const pace = dayCap?.lt(profitNeeded) ? `, at most ${money.plain(dayCap)} a day` : '';
  return (
    <Column testID="next-step">
      <Label>
        {money.amount(profitNeeded)} to go{neededIfMadeToday ? ', on another day' : pace}
      </Label>
      {raised ? <Caption>{raised}</Caption> : null}
      {neededIfMadeToday && (
        <Caption>
          {neededIfMadeToday.gt(profitNeeded)
            ? `Today is your best day: making it today raises the need to ${money.amount(neededIfMadeToday)}.`
            : 'Today has made all that one day should.'}
        </Caption>
      )}
    </Column>
  );
}

/** Asks for the dashboard's figure, with the match that was just made or with a new one. */
function AskDashboard({ view, label }: { view: ChallengeProps; label: string }): ReactNode {
  const { challenge, standing, firmDate } = view;
  const lastWord = dayOn(standing, firmDate)?.statements.at(-1);
  const params = { forPass: 'yes', ...(lastWord && isCheckpoint(lastWord) && { match: lastWord.id }) };
  return <Button small kind="soft" label={label} onPress={() => openPage(challenge.id, 'match', params)} />;
}

/** Where one unseen day is above a cap, others may be too, so only the log itself can settle it. */
function BestDayLink({ view }: { view: ChallengeProps }): ReactNode {
  const { challenge, standing, firmDate } = view;
  const given = standing.days.findLast(({ checkpoint }) => checkpoint)?.checkpoint?.bestDay;
  const isAboveCap = challenge.rules.consistencyBasis === 'targetCap' && given && standing.dayCap?.lt(given);
  if (!isAboveCap) return <AskDashboard view={view} label="Enter best day" />;
  const date = nextFreeSession(view, addDays(standing.start, -1)) ?? firmDate;
  return (
    <Button
      small
      kind="soft"
      label="Log the earlier days"
      onPress={() => openPage(challenge.id, 'log', { date })}
    />
  );
}

export function PassCard({ view }: { view: ChallengeProps }): ReactNode {
  const { challenge, standing, money, clock } = view;
  const { rules } = challenge;
  const { blockers, targetProgress, profitNeeded, lastDay, tradeBy } = standing;
  const isSafe =
    challenge.status === 'active' ? statusOf(standing).isPassSafe : outcomeOf(challenge) === 'passed';
  const isSettled = challenge.status !== 'active' && (isSafe || !hasEnded(standing));
  const isLive = challenge.status === 'active' && !hasEnded(standing);
  const isAtTarget = isLive && !blockers.includes('target');
  const lacksDays = blockers.includes('days') && uncountedDaysOf(rules, standing).isLowerBound;

  return (
    <Card gap="sm">
      <Row spread>
        <Strong tone={isSafe ? 'gain' : hasEnded(standing) ? 'loss' : undefined} testID="verdict">
          {isSettled ? statusName(challenge) : verdictOf(standing, rules)}
        </Strong>
        <Strong style={{ flexShrink: 0 }}>{wholePercent(targetProgress)}</Strong>
      </Row>
      <Meter
        isThin
        label="Progress to the profit target"
        share={targetProgress}
        tone={isSafe ? 'gain' : 'accent'}
      />
      {isLive && !profitNeeded.isZero() && <NextStep view={view} />}
      <Divider />
      <Condition
        label="Trading days"
        value={tradingDaysWords(standing, rules)}
        isMet={!blockers.includes('days')}
      />
      {rules.consistencyPct ? (
        <Condition
          label={`Best day, at most ${percent(rules.consistencyPct)}`}
          value={bestDayWords(standing, rules, money)}
          isMet={!blockers.includes('consistency') && !blockers.includes('bestDay')}
        />
      ) : null}
      {isAtTarget && lacksDays && <AskDashboard view={view} label="Enter days traded" />}
      {isAtTarget && !lacksDays && blockers.includes('bestDay') && <BestDayLink view={view} />}
      {isLive && lastDay ? <Deadline label="Last day" value={dayName(lastDay, clock)} /> : null}
      {isLive && tradeBy ? <Deadline label="Trade by" value={dayName(tradeBy, clock)} /> : null}
    </Card>
  );
}
