import { ONEWEB_API_PATHS as PATHS } from '@boresight/shared/oneWebApi';
import type { IdentityResponse, StatusResponse } from '@boresight/shared/terminalApi';
import { pick } from 'es-toolkit';
import type { RequestHandler } from 'express';
import type { StandInState } from './standInState';
import { buildIdentity, buildStatus } from './terminalStatus';

// Each make serves only the paths and fields that public clients read from it.

type BodiesByPath = Record<string, object>;

const NO_SIGNAL_SINR_DB = -100;
const RSSI_DBM = -74;

function buildIntellianBodies(status: StatusResponse, identity: IdentityResponse): BodiesByPath {
  const [antenna] = status.antennas;
  return {
    [PATHS.antennaInfo]: {
      status: status.antennaHealthy ? 'good' : 'error',
      model: 'OW70L',
      vendor: 'Intellian',
      serial_number: status.serial,
      firmware_version_current: identity.swVersion,
    },
    [PATHS.signalInfo]: { sinr_dB: status.sinrDb ?? NO_SIGNAL_SINR_DB, rssi_dBm: RSSI_DBM },
    [PATHS.modemStatus]: {
      operating_mode: status.sinrDb === null ? 'offline' : 'online',
      service_available: status.serviceRegistered,
    },
    [PATHS.gnssStats]: {
      nmea_data: {
        latitude: String(status.position?.latitudeDeg ?? 0),
        longitude: String(status.position?.longitudeDeg ?? 0),
      },
    },
    [PATHS.antennaStatus]: {
      target_az0: String(status.azimuthDeg ?? ''),
      target_el0: String(status.elevationDeg ?? ''),
      ins_yaw0: String(antenna?.yawDeg),
      pcu_temp0: String(antenna?.temperatureC),
      sensor_temp0: String(antenna?.temperatureC),
      blockage_detected0: String(status.blockageDetected),
    },
  };
}

function buildHughesBodies(status: StatusResponse): BodiesByPath {
  const sinrText = String(status.sinrDb ?? '');
  const satellite = status.antennas.find((antenna) => antenna.carriesLink)?.targetSatId ?? '';
  return {
    [PATHS.antennaInfo]: {},
    [PATHS.signalInfo]: { sinr_dB: sinrText, rssi_dBm: String(RSSI_DBM) },
    [PATHS.gnssStats]: {},
    [PATHS.tuneInfo]: {
      pointing_info: { satellite, current_sinr: sinrText },
      calibration_info: { pointing_score: status.northCalibration === 'complete' ? 96 : 0 },
    },
  };
}

export function createOneWebRoutes(state: StandInState): RequestHandler {
  return (request, response, next) => {
    const status = buildStatus(state, Date.now());
    const bodies =
      state.controls.mode === 'intellian'
        ? buildIntellianBodies(status, buildIdentity(state))
        : buildHughesBodies(status);
    const servedBodies: BodiesByPath =
      state.controls.responseFault === 'partial'
        ? pick(bodies, [PATHS.antennaInfo, PATHS.signalInfo])
        : bodies;
    const body = servedBodies[request.path];
    if (request.method === 'GET' && body) {
      response.json(body);
    } else {
      next();
    }
  };
}
