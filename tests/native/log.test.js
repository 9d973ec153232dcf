import { records } from '../support/builders';
import { presetChallenge } from '../support/scenes';
import { launch, log, seesFigure, stored, tap, type } from './phone';

test('two trades, a match and its Undo', async () => {
  const challenges = [presetChallenge('ftmo-2-step-100000-1', { startDate: '2027-01-12' })];
  await launch('/challenge/a', records({ challenges }));
  await log('Loss', '1200');
  await tap('Log day');
  for (const choice of ['Another trade', 'Loss']) await tap(choice, 'radio');
  type('This trade, after fees', '100');
  await tap('Save');
  await seesFigure('room-today', '$3,700.00');
  const before = await stored();

  await tap('Match dashboard');
  type('Balance', '98,000');
  await tap('Log −$2,000.00 for Tue 12 Jan');
  await tap('Save');
  await seesFigure('room-today', '$3,000.00');
  await seesFigure('toast', /Matched at \$98,000.00/);
  await tap('Undo');
  await seesFigure('room-today', '$3,700.00');
  expect(await stored()).toEqual(before);
});
