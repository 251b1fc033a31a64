import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, StyleSheet } from 'react-native';
import { Sheet } from '../../components/base/Sheet';
import { showDialog, showToast, useDialogStore } from '../../store/system/dialogStore';
import { FeedbackHost } from './FeedbackHost';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

async function renderSheet() {
  const onClose = jest.fn();
  render(<FeedbackHost />);
  await screen.rerenderAsync(
    <FeedbackHost>
      <Sheet title="Sector" onClose={onClose} />
    </FeedbackHost>,
  );
  return onClose;
}

function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

beforeEach(() => useDialogStore.setState(useDialogStore.getInitialState()));

test('Back closes a sheet', async () => {
  const onClose = await renderSheet();

  pressAndroidBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Back closes only the dialog that covers a sheet', async () => {
  const onClose = await renderSheet();
  await act(async () => void showDialog({ title: 'Delete this sector?', message: '' }));

  pressAndroidBack();

  expect(useDialogStore.getState().dialogs).toEqual([]);
  expect(onClose).not.toHaveBeenCalled();
});

test('a toast is anchored to the top, where no keyboard covers it', async () => {
  render(<FeedbackHost />);

  await act(async () => showToast('Not saved'));

  const { style } = screen.UNSAFE_getByProps({ role: 'status' }).props;
  const { top, bottom } = StyleSheet.flatten(style);
  expect({ top, bottom }).toEqual({ top: 60, bottom: undefined });
});
