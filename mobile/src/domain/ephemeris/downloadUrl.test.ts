import { downloadUrlSchema, getUrlFileName } from './downloadUrl';

test.each([' HTTPS://operator.example/ltef.csv ', 'operator.example/ltef.csv'])(
  'accepts %j',
  (text) => {
    expect(downloadUrlSchema.parse(text)).toBe('https://operator.example/ltef.csv');
  },
);

test.each([
  ['', 'full address'],
  ['not an address', 'full address'],
  ['http://operator.example/ltef.csv', 'must start with https'],
  ['file:///ltef.csv', 'must start with https'],
  ['https://user:secret@operator.example/', 'user name and password'],
])('rejects %j', (text, expectedMessage) => {
  expect(downloadUrlSchema.safeParse(text).error.issues[0].message).toContain(expectedMessage);
});

test.each([
  ['https://operator.example/files/july.csv?token=1', 'july.csv'],
  ['https://operator.example/latest', 'ltef.csv'],
])('names the file of %s', (url, expectedName) => {
  expect(getUrlFileName(url)).toBe(expectedName);
});
