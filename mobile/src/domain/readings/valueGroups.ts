import { ANTENNA_TYPES } from '../../constants/catalogues/antennaTypes';
import type { Reading } from '../../types/reading.types';
import type { NetworkSettings, TerminalIdentity } from '../../types/terminal.types';
import type { LabeledValue, ValueGroup } from '../../types/widget.types';
import { formatBearing, formatPosition } from '../format/coordinates';
import { formatCelsius, formatDecibels, formatDegrees } from '../format/units';
import { getAttitude } from './levelRule';
import { getLteVerdict, LTE_APPEARANCES } from './lteVerdict';
import { getAntennaLabel, NORTH_CALIBRATION_STATES } from './terminalLabels';

type ValuesByLabel = Record<string, LabeledValue['value']>;

function formatYesNo(value: boolean | null): string | null {
  if (value === null) {
    return null;
  }
  return value ? 'Yes' : 'No';
}

function listValues(valuesByLabel: ValuesByLabel): LabeledValue[] {
  return Object.entries(valuesByLabel).map(([label, value]) => ({ label, value }));
}

function createGroup(title: string, valuesByLabel: ValuesByLabel): ValueGroup {
  return { title, values: listValues(valuesByLabel) };
}

function createAntennaGroups<Antenna>(
  antennas: readonly Antenna[],
  getValues: (antenna: Antenna, index: number) => ValuesByLabel,
): ValueGroup[] {
  return antennas.map((antenna, index) =>
    createGroup(getAntennaLabel(index, antennas.length), getValues(antenna, index)),
  );
}

export function listPositioningGroups(reading: Reading): ValueGroup[] {
  const { northCalibration, position } = reading;
  return [
    ...createAntennaGroups(reading.antennas, (antenna) => ({
      Tilt: formatDegrees(getAttitude(antenna)?.tiltDeg ?? null),
      Pitch: formatDegrees(antenna.pitchDeg),
      Roll: formatDegrees(antenna.rollDeg),
      'Heading (yaw)': formatBearing(antenna.yawDeg),
    })),
    createGroup('Satellite', {
      Azimuth: formatBearing(reading.azimuthDeg),
      Elevation: formatDegrees(reading.elevationDeg),
    }),
    createGroup('Site', {
      'True north': northCalibration && NORTH_CALIBRATION_STATES[northCalibration].label,
      'North offset': formatDegrees(reading.northOffsetDeg),
      Position: position && formatPosition(position),
    }),
  ];
}

export function listAntennaGroups(reading: Reading): ValueGroup[] {
  return [
    ...createAntennaGroups(reading.antennas, (antenna) => ({
      'Serial number': antenna.serial,
      State: antenna.state,
      'Target satellite ID': antenna.targetSatId,
      'CL (cross-level)': antenna.cl,
      Temperature: formatCelsius(antenna.temperatureC),
    })),
    createGroup('Signal', {
      SINR: formatDecibels(reading.sinrDb),
      'LTE interference': LTE_APPEARANCES[getLteVerdict(reading.lteInterference)].label,
    }),
  ];
}

export function listEquipmentGroups(identity: TerminalIdentity): ValueGroup[] {
  return [
    createGroup('Terminal', {
      Maker: identity.vendor,
      Model: identity.model,
      Type: identity.antennaType && ANTENNA_TYPES[identity.antennaType].label,
      'PP type': formatYesNo(identity.ppType),
      'Serial number': identity.serial,
      'Software version': identity.swVersion,
    }),
    ...createAntennaGroups(identity.antennas, (antenna) => ({
      'Serial number': antenna.serial,
      'Antenna software': antenna.swVersion,
    })),
  ];
}

export function listPpGroups(identity: TerminalIdentity, reading: Reading | null): ValueGroup[] {
  return createAntennaGroups(identity.antennas, (antenna, index) => ({
    Serial: antenna.serial,
    Software: antenna.swVersion,
    State: reading?.antennas[index]?.state ?? null,
    'Carries the link': formatYesNo(reading?.antennas[index]?.carriesLink ?? null),
  }));
}

export function listNetworkValues(settings: NetworkSettings): LabeledValue[] {
  return listValues({
    'Wi-Fi (SSID)': settings.wifiSsid,
    'IP address': settings.ipAddress,
    'Subnet mask': settings.subnetMask,
    Gateway: settings.gateway,
    DNS: settings.dnsServers.join(', ') || null,
    DHCP: formatYesNo(settings.dhcpEnabled),
    MAC: settings.macAddress,
  });
}
