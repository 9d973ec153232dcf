// gesture-handler's own Swipeable, driven by its test utilities.
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { SwipeRow } from '@/components/SwipeRow';
import { Text } from '@/components/Text';

import { records } from '../support/builders';
import { launch, tap, wait } from './phone';

const measure = jest.spyOn(jest.requireMock('react-native-reanimated'), 'measure');
const [onEdit, onDelete] = [jest.fn(), jest.fn()];
const Page = () => (
  <SwipeRow onEdit={onEdit} onDelete={onDelete}>
    <Text>Monday</Text>
  </SwipeRow>
);

async function swipe(translationX) {
  fireEvent(screen.getByText('Monday'), 'layout', { nativeEvent: { layout: { width: 358 } } });
  // Where the left action ends, the row starts and the right action starts.
  for (const pageX of [88, 0, 270]) measure.mockReturnValueOnce({ pageX });
  const pan = screen.UNSAFE_getAllByType(GestureDetector)[0].props.gesture;
  await act(async () => fireGestureHandler(pan, Array(4).fill({ translationX, velocityX: 0 })));
  await wait(500);
}

test.each([
  [120, 1, 0],
  [-120, 0, 1],
  [-20, 0, 0],
])(
  'a swipe of %i points edits %i times and deletes %i, and a tap then edits',
  async (distance, edits, deletions) => {
    await launch('/paywall', records(), { paywall: Page });
    await swipe(distance);
    expect([onEdit, onDelete].map(({ mock }) => mock.calls.length)).toEqual([edits, deletions]);
    await tap('Monday');
    expect(onEdit).toHaveBeenCalledTimes(edits + 1);
  },
);
