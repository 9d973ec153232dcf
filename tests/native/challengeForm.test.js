import { screen } from 'expo-router/testing-library';

import { records } from '../support/builders';
import { launch, seesFigure, tap, type } from './phone';

test('Back goes up a step of the form, and Save still leaves it', async () => {
  await launch('/', records());
  await tap('New challenge');
  await tap('TopStep');
  await tap('Trading Combine', 'radio');
  await tap('50K', 'radio');
  type('Max drawdown', '3');
  await tap('Use $1,500 (3%)');
  await tap('Back');
  expect(await screen.findByText('2. Pick your plan')).toBeOnTheScreen();
  await tap('50K', 'radio');
  await tap('Save');
  await seesFigure('floor', '$48,500.00');
});
