import { TODAY } from '../../test/factories';
import { createEmptyRunFormValues } from './runForm';
import { convertRunFormValues } from './unitChange';

test('a typed distance is converted while the time is still empty', () => {
  const values = { ...createEmptyRunFormValues(TODAY), distance: { text: '10', exactM: null } };
  expect(convertRunFormValues(values, 'km', 'mi').distance).toEqual({
    text: '6.21',
    exactM: 10000,
  });
});
