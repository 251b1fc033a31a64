import { render, screen } from '@testing-library/react-native';
import { deviceViews } from './deviceViews';

jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

const { PdfView, SkyCameraView } = deviceViews;

test('PdfView turns off the default that trusts every certificate', () => {
  render(<PdfView uri="file:///report.pdf" onError={jest.fn()} />);
  expect(screen.root).toHaveProp('trustAllCerts', false);
});

test('PdfView reports a file that cannot be opened', () => {
  const onError = jest.fn();
  render(<PdfView uri="file:///report.pdf" onError={onError} />);
  screen.root.props.onError(new Error('Load pdf failed'));
  expect(onError).toHaveBeenCalledTimes(1);
});

test('SkyCameraView shows the rear camera with no microphone', () => {
  render(<SkyCameraView />);
  expect(screen.root.props).toMatchObject({ facing: 'back', mute: true });
});
