import { fireEvent, render, screen } from '@testing-library/react-native';

import { HeroTime } from './HeroTime';

it.each([
  ['47:30', 2850, 88],
  ['10:32:55', 37975, 70],
])('fits %s in a card on a 320-point screen', (text, seconds, expectedFontSize) => {
  render(<HeroTime seconds={seconds} />);

  fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { width: 256 } } });

  expect(screen.getByText(text)).toHaveStyle({ fontSize: expectedFontSize });
});
