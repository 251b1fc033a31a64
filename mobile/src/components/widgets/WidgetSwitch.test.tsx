import { fireEvent, render, screen } from '@testing-library/react-native';
import { WidgetSwitch } from './WidgetSwitch';

test.each([
  ['moveUp', -1],
  ['moveDown', 1],
])('the screen reader action %s moves the widget by %i', async (actionName, expectedOffset) => {
  const onMoveBy = jest.fn();
  render(<WidgetSwitch pref={{ widget: 'tilt', visible: true }} onMoveBy={onMoveBy} />);

  fireEvent(await screen.findByRole('switch', { name: 'Tilt' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(onMoveBy).toHaveBeenCalledWith(expectedOffset);
});
