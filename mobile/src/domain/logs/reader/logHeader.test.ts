import { parseHeader } from './logHeader';

test.each([
  ['sinrDb', ['sinrDb', 'SINR (dB)', 'AVERAGE_SINR', 'sinr_dB', ' SNR ']],
  ['yawDeg', ['yawDeg', 'Heading', 'Heading (Yaw)', 'YAW [°]', 'A0_TRUE_NORTH']],
  ['tiltDeg', ['tiltDeg', 'Tilt angle (deg)', 'Antenna tilt']],
  ['temperatureC', ['temperatureC', 'Temp', 'Temperature (°C)', 'Temp ℃']],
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

test.each(['t', 'at', 'TIMESTAMP', 'Time (UTC)', 'Date/Time', 'unix_ms', 'Date'])(
  '%j is a time column',
  (heading) => {
    expect(parseHeader(`sinr,${heading}`).timeIndex).toBe(1);
  },
);

test.each(['A0_ACTUAL_COORD0', 'SINR threshold', 'Temperature limit', 'Elevation (m)'])(
  '%j is not taken for a measurement',
  (heading) => {
    expect(parseHeader(`time,${heading},tilt`).columns).toMatchObject([{ field: 'tiltDeg' }]);
  },
);

test('SINR is preferred to SNR', () => {
  expect(parseHeader('time,SNR,SINR').columns).toMatchObject([{ heading: 'SINR' }]);
});
