import { parseHeader } from './logHeader';

test.each([
  ['sinrDb', ['sinrDb', 'SINR (dB)', 'AVERAGE_SINR', 'sinr_dB', ' SNR ', 'Rx SINR', 'sinr_db_avg']],
  [
    'yawDeg',
    [
      'yawDeg',
      'Heading',
      'Heading (Yaw)',
      'YAW [°]',
      'A0_TRUE_NORTH',
      'Compass heading',
      'ins_yaw0',
    ],
  ],
  ['tiltDeg', ['tiltDeg', 'Tilt angle (deg)', 'Antenna tilt', 'Tilt (º)']],
  [
    'temperatureC',
    ['temperatureC', 'Temp', 'Temperature (°C)', 'Temp ℃', 'pcu_temp0', 'Internal temperature'],
  ],
  ['azimuthDeg', ['A0_TARGET_COORD0', 'Azimuth', 'Satellite az']],
  ['elevationDeg', ['A0_TARGET_COORD1', 'Elevation (°)']],
  ['satelliteId', ['SATELLITE_ID', 'targetSatId']],
])('%s is recognised under %j', (field, headings) => {
  const fields = headings.map(
    (heading) =>
      parseHeader(`t,${heading},roll`).columns.find(({ cellIndex }) => cellIndex === 1)?.field,
  );
  expect(fields).toEqual(headings.map(() => field));
});

test.each([
  't',
  'at',
  'TIMESTAMP',
  'Time (UTC)',
  'Date/Time',
  'unix_ms',
  'Date',
  'GPS time',
  'Time (yyyy-mm-dd hh:mm:ss)',
])('%j is a time column', (heading) => {
  expect(parseHeader(`sinr,${heading}`).timeIndex).toBe(1);
});

test.each([
  'A0_ACTUAL_COORD0',
  'Actual azimuth',
  'GPS elevation',
  'SINR threshold',
  'Temperature limit',
  'Elevation (m)',
])('%j is not taken for a measurement', (heading) => {
  expect(parseHeader(`time,${heading},tilt`).columns).toMatchObject([{ field: 'tiltDeg' }]);
});

test('SINR is preferred to SNR', () => {
  expect(parseHeader('time,SNR,SINR').columns).toMatchObject([{ heading: 'SINR' }]);
});

test.each(['Local time', 'Time (s)'])('a timestamp is preferred to %j', (heading) => {
  expect(parseHeader(`${heading},Timestamp,sinr`).timeIndex).toBe(1);
});
