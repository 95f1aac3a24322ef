import { fireEvent, render, screen } from '@testing-library/react-native';

import { playSelectionHaptic } from '../haptics';
import { ChartCursor } from './ChartCursor';
import { computeChartGeometry } from './geometry';

jest.mock('../haptics');

const TIMES_S = Array.from({ length: 13 }, (_, week) => 3000 - 10 * week);
const geometry = computeChartGeometry(320, 148, TIMES_S);
const WEEK_6_X = geometry.getX(6);

function fireTouchEvent(eventName: string, x: number, y = 0): unknown {
  const nativeEvent = { locationX: x, pageX: x, pageY: y };
  return fireEvent(screen.getByTestId('chart-cursor'), eventName, { nativeEvent });
}

function startTouchAtWeek6() {
  render(<ChartCursor geometry={geometry} timesS={TIMES_S} initialWeek={2} />);
  fireTouchEvent('responderGrant', WEEK_6_X);
}

it('neither selects a week nor vibrates on touch-down', () => {
  startTouchAtWeek6();
  expect(screen.getByText('Week 2 · 49:40')).toBeOnTheScreen();
  expect(playSelectionHaptic).not.toHaveBeenCalled();
});

it('selects a week when a tap is released', () => {
  startTouchAtWeek6();
  fireTouchEvent('responderRelease', WEEK_6_X);
  expect(screen.getByText('Week 6 · 49:00')).toBeOnTheScreen();
});

it('selects no week when a vertical move is released', () => {
  startTouchAtWeek6();
  fireTouchEvent('responderRelease', WEEK_6_X, 40);
  expect(screen.getByText('Week 2 · 49:40')).toBeOnTheScreen();
});

it.each([
  { deltaX: 20, deltaY: 5, expected: true },
  { deltaX: -20, deltaY: 5, expected: true },
  { deltaX: 20, deltaY: 40, expected: false },
  { deltaX: 3, deltaY: 0, expected: false },
])('claims a move by ($deltaX, $deltaY): $expected', ({ deltaX, deltaY, expected }) => {
  startTouchAtWeek6();
  expect(fireTouchEvent('moveShouldSetResponder', WEEK_6_X + deltaX, deltaY)).toBe(expected);
});

it('restores the previous week when a drag is terminated', () => {
  startTouchAtWeek6();
  fireTouchEvent('responderMove', geometry.getX(9));
  expect(screen.getByText('Week 9 · 48:30')).toBeOnTheScreen();

  fireTouchEvent('responderTerminate', geometry.getX(9));

  expect(screen.getByText('Week 2 · 49:40')).toBeOnTheScreen();
});
