import { act, render, screen } from '@testing-library/react-native';

import { AdBox } from './AdBox';

jest.mock('expo-network', () => ({ useNetworkState: () => ({ isConnected: true }) }));
jest.useFakeTimers();

const after = (delay) => () => new Promise((resolve) => setTimeout(resolve, delay, { text: 'An ad' }));

async function show(load) {
  render(<AdBox slot={{ load }} />);
  await act(() => jest.advanceTimersByTimeAsync(10_000));
}

test('an ad that arrives in time shows', async () => {
  await show(after(500));
  expect(screen.getByTestId('ad-slot')).toHaveTextContent('An ad');
});

test.each([
  ['fails', () => Promise.reject(new Error('No fill'))],
  ['is slow', after(5000)],
])('the slot has no height when the ad %s', async (_, load) => {
  await show(load);
  expect(screen.getByTestId('ad-slot')).toHaveStyle({ height: 0 });
});
