import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SelectField } from './SelectField';

const OPTIONS = [
  { value: 'hourly', label: 'Hourly' },
  { value: 'fixed', label: 'Fixed price' },
];

function renderField(onChange = jest.fn()) {
  render(
    <SelectField
      label="Billing"
      options={OPTIONS}
      value="hourly"
      onChange={onChange}
      isInitiallyOpen
    />,
  );
}

test('a pick is passed to onChange', () => {
  const onChange = jest.fn();
  renderField(onChange);

  fireEvent(screen.getByLabelText('Billing'), 'valueChange', 'fixed', 1);

  expect(onChange.mock.calls).toEqual([['fixed']]);
});

test('a refused pick remounts the native picker only on Android', () => {
  renderField();
  const firstPicker = screen.UNSAFE_getByType(Picker).instance;

  fireEvent(screen.getByLabelText('Billing'), 'valueChange', 'fixed', 1);

  const isRemounted = screen.UNSAFE_getByType(Picker).instance !== firstPicker;
  expect(isRemounted).toBe(Platform.OS === 'android');
});
