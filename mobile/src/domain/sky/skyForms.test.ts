import { positionFormSchema, preSetupFormSchema, sectorFormSchema } from './skyForms';

const SECTOR_INPUT = { azStartDeg: '350', azEndDeg: ' 20 ', elMaxDeg: '30,5', distanceM: '' };

test('a typed sector accepts a decimal comma and a blank distance', () => {
  expect(sectorFormSchema.parse(SECTOR_INPUT)).toEqual({
    azStartDeg: 350,
    azEndDeg: 20,
    elMaxDeg: 30.5,
    distanceM: null,
  });
});

test.each([
  ['azStartDeg', '361', 'from 0 to 360'],
  ['azStartDeg', '', 'Enter a number'],
  ['azEndDeg', '350', 'ends must differ'],
  ['elMaxDeg', '90.1', 'from 0 to 90'],
  ['distanceM', '0', 'above 0'],
])('a sector with %s "%s" is refused at that field', (field, text, expected) => {
  const { error } = sectorFormSchema.safeParse({ ...SECTOR_INPUT, [field]: text });
  expect(error.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(expected) },
  ]);
});

test.each([
  ['', null],
  ['0', 0],
  ['359,9', 359.9],
  ['360', undefined],
])('the heading "%s" parses to %s', (headingDeg, expected) => {
  expect(preSetupFormSchema.safeParse({ mountHeightM: '2', headingDeg }).data?.headingDeg).toBe(
    expected,
  );
});

test('a longitude in the latitude field is refused', () => {
  const { error } = positionFormSchema.safeParse({ latitudeDeg: '151.2', longitudeDeg: '-33.9' });
  expect(error.issues).toMatchObject([{ message: 'Latitude runs from −90 to 90.' }]);
});
