import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { TouchArea } from '@/components/charts/TouchArea';

const touch = (pageX, pageY, locationX = 0) => ({ nativeEvent: { pageX, pageY, locationX } });

function touchedChart() {
  const onTouch = jest.fn();
  render(<TouchArea onTouch={onTouch}>{null}</TouchArea>);
  const [drag, tap] = screen.UNSAFE_getAllByType(View).map(({ props }) => props);
  tap.onResponderGrant(touch(150, 300, 100));
  return { onTouch, drag, tap };
}

test('a tap reads a chart, and a move up or down is left to the page', () => {
  const { onTouch, drag, tap } = touchedChart();
  expect(drag.onMoveShouldSetResponderCapture(touch(158, 320))).toBe(false);
  tap.onResponderRelease(touch(150, 300, 100));
  expect(onTouch).toHaveBeenLastCalledWith(100);
});

test('a sideways drag keeps the chart, and follows a finger that has drifted off it', () => {
  const { onTouch, drag } = touchedChart();
  expect(drag.onMoveShouldSetResponderCapture(touch(160, 302))).toBe(true);
  expect([drag.onResponderGrant(), drag.onResponderTerminationRequest()]).toEqual([true, false]);
  drag.onResponderMove(touch(200, 480, 7));
  expect(onTouch).toHaveBeenLastCalledWith(150);
  drag.onResponderRelease();
  expect(onTouch).toHaveBeenLastCalledWith(null);
});
