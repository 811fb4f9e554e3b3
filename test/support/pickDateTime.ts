import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, pressButton } from './renderApp';

/** Chooses `timestamp` in the phone's own picker of the `DateTimeField` named `label`. */
export async function pickDateTime(label: string, timestamp: number) {
  const event = { nativeEvent: { timestamp, utcOffset: 0 } };
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementationOnce(({ onValueChange }) => onValueChange?.(event, new Date(timestamp)));
    await pressButton(new RegExp(`^${label}, `));
  } else {
    fireEvent(screen.getByLabelText(label), 'change', event);
    await advanceTime();
  }
}
