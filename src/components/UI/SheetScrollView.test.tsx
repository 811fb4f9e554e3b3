import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, Text, TextInput } from 'react-native';

import { SheetScrollView } from './SheetScrollView';

/** Renders on iOS with a focused field from 300 to 350, and returns the mock of `scrollTo`. */
function renderWithFocusedField() {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 300, 100, 50),
  });
  render(
    <SheetScrollView contentStyle={null}>
      <Text>Content</Text>
    </SheetScrollView>,
  );
  return ScrollView.prototype.scrollTo.mockClear();
}

function resizeTo(height) {
  fireEvent(screen.getByText('Content'), 'layout', { nativeEvent: { layout: { height } } });
}

test('shrinking over the focused field scrolls it into view', () => {
  const scrollTo = renderWithFocusedField();

  resizeTo(200);

  expect(scrollTo).toHaveBeenCalledWith({ y: 182, animated: false });
});

test('shrinking does not scroll while the focused field stays visible', () => {
  const scrollTo = renderWithFocusedField();
  fireEvent.scroll(screen.getByText('Content'), { nativeEvent: { contentOffset: { y: 250 } } });

  resizeTo(200);

  expect(scrollTo).not.toHaveBeenCalled();
});
