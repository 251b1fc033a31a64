import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import '../../../../test/support/mockListLayout';
import { RecyclingList } from './RecyclingList';

const createList = (data) => <RecyclingList data={data} renderItem={() => null} />;

test('a late layout event of a removed item is ignored', () => {
  jest.useFakeTimers();
  render(createList(['first', 'second']));
  const { onLayout } = screen
    .UNSAFE_getAllByType(View)
    .find(({ props }) => props.index === 1).props;

  screen.rerender(createList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 100 } } })).not.toThrow();
});
