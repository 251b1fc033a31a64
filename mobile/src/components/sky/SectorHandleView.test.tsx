import 'react-native-gesture-handler/jestSetup';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SectorHandleView } from './SectorHandleView';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

test.each([
  ['increment', 1],
  ['decrement', -1],
])('the screen reader action %s moves the handle by %i°', async (actionName, expectedDeg) => {
  const onStep = jest.fn();
  const geometry = { valueDeg: 30, center: { x: 0, y: 0 }, rotationDeg: 0 };
  render(<SectorHandleView handle="elMaxDeg" {...geometry} onStep={onStep} />);

  const handle = await screen.findByRole('adjustable', { name: 'Sector top' });
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onStep).toHaveBeenCalledWith(expectedDeg);
});
