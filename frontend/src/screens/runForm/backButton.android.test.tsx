import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createOnboardedRunner } from '../../../test/factories';
import { fillFields, openMileageStep, pressAndFlush } from '../../../test/flowHelpers';
import { renderHome } from '../../../test/screenHelpers';

jest.useFakeTimers();

const pressHardwareBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

it('asks before it discards a typed run', async () => {
  await renderHome((await createOnboardedRunner()).adapters);
  await pressAndFlush(/^Change/);
  await pressAndFlush('Add run');
  fillFields({ Distance: '5' });

  await pressHardwareBack();

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

it('returns from the last onboarding step to the typed run', async () => {
  await openMileageStep();

  await pressHardwareBack();

  expect(screen.getByLabelText('Distance')).toHaveDisplayValue('10');
});
