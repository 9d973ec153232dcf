export { lastDayOf } from './deadlines';
export { evaluateChallenge, firstDayOf } from './evaluate';
export { dayOpensAt, nextRollover, tradingDate } from './firmDay';
export type {
  Blocker,
  Breach,
  ChallengeFacts,
  DayClose,
  DayFigures,
  Doubt,
  Limit,
  RiskState,
  Standing,
} from './types';
