export { lastDayOf } from './deadlines';
export { evaluateChallenge } from './evaluate';
export { dayOpensAt, nextRollover, tradingDate } from './firmDay';
export type {
  Blocker,
  Breach,
  ChallengeFacts,
  DayClose,
  DayFigures,
  Limit,
  RiskState,
  Standing,
} from './types';
export { startingFloorOf } from './floor';
