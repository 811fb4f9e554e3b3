import { act, render, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';

import { RecyclingList } from './RecyclingList';

/** Taller than the 60 that every row measures under Jest. */
const RESIZE_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 90 } } };

function TextList(props) {
  return <RecyclingList renderItem={({ item }) => <Text>{item}</Text>} {...props} />;
}

function getCellLayoutHandler(text: string) {
  let ancestor = screen.getByText(text);
  while (!ancestor.props.onLayout) ancestor = ancestor.parent;
  return ancestor.props.onLayout;
}

test('a layout event that arrives after its row was removed is ignored', () => {
  render(<TextList data={['first', 'second']} />);
  const handleLayout = getCellLayoutHandler('second');

  screen.rerender(<TextList data={['first']} />);

  expect(() => handleLayout(RESIZE_EVENT)).not.toThrow();
});

test('a row that changes its height lays the list out again', () => {
  const onCommitLayoutEffect = jest.fn();
  render(<TextList data={['first']} onCommitLayoutEffect={onCommitLayoutEffect} />);
  onCommitLayoutEffect.mockClear();

  act(() => getCellLayoutHandler('first')(RESIZE_EVENT));

  expect(onCommitLayoutEffect).toHaveBeenCalled();
});

test('the scroll position is not anchored to the top row', () => {
  render(<TextList data={['first']} />);

  expect(screen.UNSAFE_getByType(ScrollView).props.maintainVisibleContentPosition).toBeUndefined();
});
