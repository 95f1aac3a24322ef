import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { SettingsRow } from './SettingsRow';
import { Badge } from './Badge';

it.each([
  [1, 'row'],
  [2, 'column'],
])('at a font scale of %d, lays out its text and badge as a %s', (fontScale, flexDirection) => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });

  render(
    <SettingsRow title="Pro, yearly" onPress={jest.fn()}>
      <Badge label="Active" />
    </SettingsRow>,
  );

  expect(screen.getByRole('button')).toHaveStyle({ flexDirection });
});
