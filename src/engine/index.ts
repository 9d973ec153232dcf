export { includedPnl } from './checkpoint';
export { dayOn, lastDayThat, openingOn } from './days';
export { evaluateChallenge, firstDayOf } from './evaluate';
export { dayOpensAt, nextRollover, tradingDate } from './firmDay';
export { isSession, stepSession } from './sessions';
export type { Blocker, ChallengeFacts, Day, Doubt, Hit, Limit, RiskState, Standing } from './types';
export {
  floorMisfit,
  isBalanceTooLow,
  isUnlikelyProfit,
  lowMisfit,
  misfitsIn,
  peakMisfit,
} from './plausibility';
export * from './unlikelyRules';
