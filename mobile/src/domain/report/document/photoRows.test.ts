import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { layOutPhotoRows, PHOTO_GAP_PCT } from './photoRows';

const side = fc.integer({ min: 1, max: 1600 });
const photoLists = fc.array(fc.record({ widthPx: side, heightPx: side }), { maxLength: 12 });

test('the rows hold every photo, in order', () => {
  fc.assert(
    fc.property(photoLists, (photos) => {
      const cells = layOutPhotoRows(photos).flatMap((row) => row.cells);
      expect(cells.map(({ photo }) => photo)).toEqual(photos);
    }),
  );
});

test('every row fits on a page', () => {
  fc.assert(
    fc.property(photoLists, (photos) => {
      for (const { cells, heightPct } of layOutPhotoRows(photos)) {
        const widthPct = sumBy(cells, (cell) => cell.widthPct + PHOTO_GAP_PCT) - PHOTO_GAP_PCT;
        expect(widthPct).toBeLessThan(100.001);
        expect(heightPct).toBeLessThan(60);
      }
    }),
  );
});
