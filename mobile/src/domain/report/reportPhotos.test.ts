import { buildReportPhoto } from '../../../../test/support/reportFixtures';
import { getNextSubject, insertPhoto, shiftPhoto } from './reportPhotos';

const PHOTOS = [
  buildReportPhoto({ id: 'a', subject: 'antenna', caption: 'North corner' }),
  buildReportPhoto({ id: 'b' }),
  buildReportPhoto({ id: 'c' }),
];

test('a retake keeps the index, subject and caption', () => {
  const photos = insertPhoto(PHOTOS, buildReportPhoto({ id: 'a', key: 'new.jpg' }));
  expect(photos).toEqual([{ ...PHOTOS[0], key: 'new.jpg' }, PHOTOS[1], PHOTOS[2]]);
});

test.each([
  ['b', -1, 'bac'],
  ['b', 1, 'acb'],
  ['a', -1, 'abc'],
  ['c', 1, 'abc'],
  ['removed', 1, 'abc'],
])('shifting photo %s by %i gives the order %s', (photoId, offset, expectedOrder) => {
  expect(
    shiftPhoto(PHOTOS, photoId, offset)
      .map(({ id }) => id)
      .join(''),
  ).toBe(expectedOrder);
});

test('the next subject passes over one that is already taken', () => {
  expect(getNextSubject(PHOTOS, 'site')).toBe('mount');
});

test('no subject follows the last', () => {
  expect(getNextSubject(PHOTOS, 'serialLabel')).toBeNull();
});
