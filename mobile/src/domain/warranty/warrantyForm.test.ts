import { WARRANTY_FIELDS } from '../../../../test/support/warrantyFixtures';
import { createWarrantyFormSchema } from './warrantyForm';

const schema = createWarrantyFormSchema(() => new Date(2027, 0, 8, 0, 1).getTime());

test('outputs the fields as the server takes them', () => {
  const input = { ...WARRANTY_FIELDS, serial: ' ut12345678 ', installDate: '8 Jan 2027' };

  expect(schema.parse(input)).toEqual({ ...WARRANTY_FIELDS, installDate: '2027-01-08' });
});

test.each([
  ['03/04/2026', 'That could be 3 Apr 2026 or 4 Mar 2026. Type the month as a word.'],
  ['9 Jan 2027', '9 Jan 2027 is in the future.'],
  ['31 Feb', 'Enter a day, a month and a year, such as 8 Jan 2027.'],
])('explains what is wrong with the date "%s"', (installDate, message) => {
  const { error } = schema.safeParse({ ...WARRANTY_FIELDS, installDate });

  expect(error.issues).toMatchObject([{ path: ['installDate'], message }]);
});
