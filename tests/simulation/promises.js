// What the app promises, held against the firm's books. docs/rules.md states each.
export const FAULTS = {
  generous: 'Too much room, with no concern showing',
  inexact: 'A whole match that is not exact',
  falseBreach: 'A false breach or pause',
  liftedBreach: 'A real breach or pause lifted',
  mending: 'A correction, deletion or Undo that is not exact',
  order: 'Figures that depend on order, or on a repeated match',
  copying: 'A copying account that differs',
  noisy: 'A question or prompt for a punctual day trader',
  refused: 'A true statement refused',
  wrongSafe: '"Safe" when the books disagree',
  missedPass: 'A complete log that passes is not told so',
};

/** A dashboard rounds a percentage limit to the cent. */
const ROUNDING = 1.01;

/** The promises that hold after every step. Each is false, or what was seen. */
export function standingFaults(gauge, books, trader) {
  const { today } = books;
  const { owed, stated, unfinished } = trader;
  // No app can know of today's trades before it is told, or of the rest of a session that is half logged.
  const couldKnow = !owed.includes(today) && unfinished.length === 0;
  const room = books.room(books.open !== null && stated.date === today.date ? stated.open : books.open);
  const level = Math.max(books.floor, books.dailyFloor);
  const isGenerous = gauge.room > room + ROUNDING || (gauge.room > 0 && gauge.stopLevel < level - ROUNDING);
  const isFalse =
    (gauge.state === 'breached' && !books.breachedOn) || (gauge.state === 'paused' && !today.isHit);
  const awaitsMatch = trader.payout?.hasLeft || gauge.concern === 'partlyMatched';
  return {
    generous:
      couldKnow &&
      !gauge.concern &&
      isGenerous &&
      `room ${gauge.room} above ${gauge.stopLevel}, for ${room} above ${level}`,
    falseBreach: owed.length === 0 && !awaitsMatch && isFalse && gauge.state,
    wrongSafe: couldKnow && gauge.isSafe && !books.isPassed && 'Safe',
  };
}

export function matchFaults(gauge, books, trader) {
  const isInQuestion = gauge.concern && !trader.payout && gauge.concern !== 'hitAtReset';
  const isOff = Math.abs(gauge.room - books.safeRoom) > ROUNDING;
  return {
    inexact: (isInQuestion || isOff) && `room ${gauge.room} for ${books.safeRoom}, concern ${gauge.concern}`,
  };
}

/** False, or the figures in which two Gauges differ. */
export function differences(gauge, expected) {
  const names = Object.keys(gauge).filter((name) => gauge[name] !== expected[name]);
  return names.length > 0 && names.map((name) => `${name} ${gauge[name]} for ${expected[name]}`).join(', ');
}
