import { getValidUpload } from './ephemerisStep';

const UPLOAD = { status: 'done' };

test.each([
  ['ephemeris', null],
  ['level', UPLOAD],
])('after a failed %s check the valid upload is %j', (id, expected) => {
  expect(getValidUpload(UPLOAD, { checks: [{ id, status: 'failed' }] })).toBe(expected);
});
