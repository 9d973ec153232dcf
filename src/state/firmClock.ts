import type { Clock } from '@/domain/clock';
import type { Plan } from '@/domain/plan';
import { dayOpensAt, tradingDate } from '@/engine';

type Firm = Pick<Plan, 'rollover'>;

// Each answer takes several calls to Intl, which is slow on Hermes, so it is kept as long as its clock reading.
const answers = new WeakMap<Clock, Map<string, unknown>>();

function askOnce<Answer>(
  { rollover: own }: Firm,
  clock: Clock,
  question: string,
  ask: (rollover: Plan['rollover']) => Answer,
): Answer {
  const rollover = own ?? (clock.zone === null ? null : { time: '00:00', zone: clock.zone });
  const known = answers.get(clock) ?? new Map<string, unknown>();
  const key = `${question} ${rollover?.time} ${rollover?.zone}`;
  if (!known.has(key)) answers.set(clock, known.set(key, ask(rollover)));
  return known.get(key) as Answer;
}

export function firmDateOf(firm: Firm, clock: Clock): string {
  return askOnce(firm, clock, 'today', (rollover) => tradingDate(clock.now, rollover));
}

export function opensAt(firm: Firm, clock: Clock, date: string): Date {
  return askOnce(firm, clock, date, (rollover) => dayOpensAt(date, rollover));
}
