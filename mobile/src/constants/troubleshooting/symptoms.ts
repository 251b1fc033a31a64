import type { CheckId } from '../../types/commissioning.types';
import type { OfflineReason } from '../../types/reading.types';
import type { Symptom, SymptomId } from '../../types/troubleshooting.types';
import { ANTENNA_BRANCH, BLOCKAGE_BRANCH, DROPS_BRANCH, EPHEMERIS_BRANCH, HEAT_BRANCH, INTERFERENCE_BRANCH, LEVEL_BRANCH, NORTH_BRANCH, POSITION_BRANCH, SATELLITE_BRANCH, SERIAL_BRANCH, SERVICE_BRANCH, SINR_BRANCH, TERMINAL_BRANCH, WIFI_BRANCH, ZONES_BRANCH } from './branches';

export const SYMPTOMS: Record<SymptomId, Symptom> = {
noWifi: {
title: 'No Wi-Fi', group: 'Phone and terminal', icon: 'wifi-off', keywords: 'SSID network wireless', root: WIFI_BRANCH },
noTerminal: {
title: 'Wi-Fi but no terminal', group: 'Phone and terminal', icon: 'link', keywords: 'cannot connect login failed IP address', root: TERMINAL_BRANCH },
staleReadings: {
title: 'Readings have stopped', group: 'Phone and terminal', icon: 'clock', keywords: 'connection lost frozen grey', root: TERMINAL_BRANCH },
wrongTerminal: {
title: 'Wrong serial number', group: 'Phone and terminal', icon: 'hash', keywords: 'mismatch different terminal barcode', root: SERIAL_BRANCH },
offline: {
title: 'Terminal is offline', group: 'Signal and service', icon: 'x-circle', keywords: 'no internet down not working', root: SERVICE_BRANCH },
noPositionFix: {
title: 'No position fix', group: 'Signal and service', icon: 'map-pin', keywords: 'GPS GNSS location', root: POSITION_BRANCH },
noSatellite: {
title: 'No satellite', group: 'Signal and service', icon: 'search', keywords: 'no signal searching tracking lock', root: SATELLITE_BRANCH },
blocked: {
title: 'Satellite blocked', group: 'Signal and service', icon: 'slash', keywords: 'obstruction blockage tree building', root: BLOCKAGE_BRANCH },
noService: {
title: 'Signal but no service', group: 'Signal and service', icon: 'cloud-off', keywords: 'activation provisioning not registered', root: SERVICE_BRANCH },
serviceUnknown: {
title: 'Service state not reported', group: 'Signal and service', icon: 'help-circle', keywords: 'unknown status', root: SERVICE_BRANCH },
regularDrops: {
title: 'Regular drops', group: 'Signal and service', icon: 'activity', keywords: 'dropouts outages intermittent disconnects', root: DROPS_BRANCH },
lowSinr: {
title: 'Low SINR', group: 'Signal and service', icon: 'bar-chart', keywords: 'weak signal slow SNR', root: SINR_BRANCH },
interference: {
title: 'LTE interference', group: 'Signal and service', icon: 'radio', keywords: '4G 5G cellular noise', root: INTERFERENCE_BRANCH },
antennaFault: {
title: 'Antenna fault', group: 'Antenna and setup', icon: 'alert-octagon', keywords: 'hardware error broken', root: ANTENNA_BRANCH },
heat: {
title: 'Antenna is hot', group: 'Antenna and setup', icon: 'thermometer', keywords: 'heat overheating temperature', root: HEAT_BRANCH },
notLevel: {
title: 'Antenna is not level', group: 'Antenna and setup', icon: 'crosshair', keywords: 'tilt pitch roll alignment', root: LEVEL_BRANCH },
trueNorth: {
title: 'True north is not calibrated', group: 'Antenna and setup', icon: 'compass', keywords: 'heading yaw calibration', root: NORTH_BRANCH },
ephemeris: {
title: 'Ephemeris failed', group: 'Antenna and setup', icon: 'file-text', keywords: 'ltef upload download missing', root: EPHEMERIS_BRANCH },
zones: {
title: 'Zones not confirmed', group: 'Antenna and setup', icon: 'pie-chart', keywords: 'sectors transmission prohibited', root: ZONES_BRANCH },
};

export const OFFLINE_REASON_SYMPTOMS: Record<OfflineReason, SymptomId> = {
  readingStale: 'staleReadings', serviceNotReported: 'serviceUnknown', antennaFault: 'antennaFault', noEphemeris: 'ephemeris', noPositionFix: 'noPositionFix', noSatellite: 'noSatellite', blocked: 'blocked', notRegistered: 'noService', lowSinr: 'lowSinr',
};

export const CHECK_SYMPTOMS: Record<CheckId, SymptomId> = {
  terminal: 'wrongTerminal', antenna: 'antennaFault', level: 'notLevel', zones: 'zones', ephemeris: 'ephemeris', position: 'noPositionFix', trueNorth: 'trueNorth', service: 'offline',
};
