import { buildBlockageConfig, buildSector } from '../../../../test/support/skyFixtures';
import { evaluateZonesCheck } from './configurationChecks';
import { getCorrectionPage } from './correctionPage';

test.each([
  ['true', false, 'PreSetup'],
  ['magnetic', false, 'BlockageSettings'],
  ['true', true, 'BlockageSettings'],
])(
  'zones from %s north with no heading and canSendZones %s are corrected on %s',
  (northReference, canSendZones, expectedPage) => {
    const blockage = buildBlockageConfig({ sectors: [buildSector(350, 20, 30)], northReference });
    const { detail } = evaluateZonesCheck({ blockage, canSendZones, zoneConfirmation: null });
    expect(getCorrectionPage({ id: 'zones', detail }, blockage)).toBe(expectedPage);
  },
);
