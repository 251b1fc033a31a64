import { buildBlockageConfig, buildSector } from '../../../../test/support/skyFixtures';
import { formatRange } from './skyLabels';
import { findZoneProblem, getTerminalZones, haveZonesChanged, rotateToYawFrame } from './zones';

const CONFIG = buildBlockageConfig({ sectors: [buildSector(350, 20, 30)] });

test('zones hold only the geometry and the flag', () => {
  expect(getTerminalZones(CONFIG)).toEqual({
    sectors: [{ azStartDeg: 350, azEndDeg: 20, elMaxDeg: 30 }],
    transmissionProhibited: false,
  });
});

test('magnetic sectors are refused', () => {
  expect(() => getTerminalZones({ ...CONFIG, northReference: 'magnetic' })).toThrow(
    'magnetic north',
  );
});

test('the yaw frame needs a measured heading', () => {
  expect(findZoneProblem(CONFIG, 'yaw')).toContain('heading is not measured');
  expect(findZoneProblem({ ...CONFIG, headingSource: 'keyboard' }, 'yaw')).toBeNull();
});

test('the yaw frame rotates sectors by minus the heading, and a ring stays a ring', () => {
  const sectors = [buildSector(350, 20, 30), buildSector(40, 90.1, 30), buildSector(0, 360, 15)];
  expect(rotateToYawFrame(sectors, 90.1).map(formatRange)).toEqual([
    '259.9°–289.9°',
    '309.9°–360°',
    '0°–360°',
  ]);
});

test.each([
  ['a higher top', { sectors: [buildSector(350, 20, 31)] }, true],
  ['the transmission flag', { transmissionProhibited: true }, true],
  ['a measured heading', { headingDeg: 12, headingSource: 'phone' }, true],
  ['a photo', { sectors: [buildSector(350, 20, 30, { photoKey: 'wall.jpg' })] }, false],
  ['the mount height', { mountHeightM: 4 }, false],
])('whether the zones change with %s', (_name, changes, expected) => {
  expect(haveZonesChanged(CONFIG, { ...CONFIG, ...changes })).toBe(expected);
});
