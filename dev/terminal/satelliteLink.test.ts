import { range } from 'es-toolkit';
import { DEFAULT_TERMINAL_CONTROLS } from './controls';
import { getSatelliteLink } from './satelliteLink';

const DURATION_S = 6 * 3600;
const CONTROLS = { ...DEFAULT_TERMINAL_CONTROLS, skyMotion: 'live' };

const links = range(DURATION_S).map((timeS) => getSatelliteLink(CONTROLS, timeS * 1000));
const handovers = links
  .slice(1)
  .filter((link, index) => link.satelliteId !== links[index].satelliteId);

test('the mean handover interval is between 100 and 140 s', () => {
  expect(DURATION_S / handovers.length).toBeGreaterThan(100);
  expect(DURATION_S / handovers.length).toBeLessThan(140);
});

test('SINR leaves the range of 2 to 9 dB at each handover, and at no other time', () => {
  expect(links.slice(1).filter(({ sinrDb }) => sinrDb < 2 || sinrDb > 9)).toEqual(handovers);
});
