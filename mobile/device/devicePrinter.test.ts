import { printToFileAsync } from 'expo-print';
import { devicePrinter } from './devicePrinter';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///app/cache/Print/1.pdf' })),
}));

const printA4Page = () =>
  devicePrinter.printToFile('<p>Report</p>', { widthPt: 595.28, heightPt: 841.89, marginPt: 36 });

test('resolves with the URI of the file', async () => {
  expect(await printA4Page()).toBe('file:///app/cache/Print/1.pdf');
});

test('passes whole points, margins for iOS and a fixed text size for Android', async () => {
  await printA4Page();
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});
