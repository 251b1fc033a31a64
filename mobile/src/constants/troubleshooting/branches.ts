import type { Decision } from '../../types/troubleshooting.types';
import { LINK_REMEDIES } from './linkRemedies';
import { QUESTIONS } from './questions';
import { SETUP_REMEDIES } from './setupRemedies';
import { SIGNAL_REMEDIES } from './signalRemedies';

const JOIN_WIFI_BRANCH: Decision = {
  question: QUESTIONS.networkListed,
  yes: LINK_REMEDIES.joinWifi,
  no: {
    question: QUESTIONS.boxPowered,
    yes: LINK_REMEDIES.findWifi,
    no: LINK_REMEDIES.restorePower,
  },
};

export const TERMINAL_BRANCH: Decision = {
  question: QUESTIONS.terminalResponds,
  yes: LINK_REMEDIES.noFault,
  no: {
    question: QUESTIONS.onTerminalWifi,
    yes: {
      question: QUESTIONS.passwordRequested,
      yes: LINK_REMEDIES.enterPassword,
      no: {
        question: QUESTIONS.vpnActive,
        yes: LINK_REMEDIES.disableVpn,
        no: LINK_REMEDIES.checkAddress,
      },
    },
    no: JOIN_WIFI_BRANCH,
  },
};

export const WIFI_BRANCH: Decision = {
  question: QUESTIONS.phoneOnWifi,
  yes: TERMINAL_BRANCH,
  no: JOIN_WIFI_BRANCH,
};

export const SERIAL_BRANCH: Decision = {
  question: QUESTIONS.serialMatches,
  yes: LINK_REMEDIES.noFault,
  no: {
    question: QUESTIONS.labelMatchesJob,
    yes: LINK_REMEDIES.joinOwnTerminal,
    no: LINK_REMEDIES.correctSerial,
  },
};

export const HEAT_BRANCH: Decision = {
  question: QUESTIONS.temperatureNormal,
  yes: LINK_REMEDIES.noFault,
  no: {
    question: QUESTIONS.temperatureCritical,
    yes: SETUP_REMEDIES.coolAntenna,
    no: {
      question: QUESTIONS.heatTrapped,
      yes: SETUP_REMEDIES.ventilateAntenna,
      no: SETUP_REMEDIES.watchTemperature,
    },
  },
};

const FAULTY_ANTENNA_BRANCH: Decision = {
  question: QUESTIONS.cableDamaged,
  yes: SETUP_REMEDIES.repairCable,
  no: SETUP_REMEDIES.restartAntenna,
};

export const ANTENNA_BRANCH: Decision = {
  question: QUESTIONS.antennaHealthy,
  yes: HEAT_BRANCH,
  no: FAULTY_ANTENNA_BRANCH,
};

const MISSING_FIX_BRANCH: Decision = {
  question: QUESTIONS.antennaCovered,
  yes: SIGNAL_REMEDIES.uncoverAntenna,
  no: SIGNAL_REMEDIES.waitForFix,
};

export const POSITION_BRANCH: Decision = {
  question: QUESTIONS.hasPositionFix,
  yes: LINK_REMEDIES.noFault,
  no: MISSING_FIX_BRANCH,
};

const WRONG_TILT_BRANCH: Decision = {
  question: QUESTIONS.tiltIntended,
  yes: SETUP_REMEDIES.setTargetTilt,
  no: SETUP_REMEDIES.levelAntenna,
};

export const LEVEL_BRANCH: Decision = {
  question: QUESTIONS.antennaLevel,
  yes: LINK_REMEDIES.noFault,
  no: WRONG_TILT_BRANCH,
};

export const NORTH_BRANCH: Decision = {
  question: QUESTIONS.northCalibrated,
  yes: LINK_REMEDIES.noFault,
  no: {
    question: QUESTIONS.hasPositionFix,
    yes: SETUP_REMEDIES.calibrateNorth,
    no: MISSING_FIX_BRANCH,
  },
};

const MISSING_EPHEMERIS_BRANCH: Decision = {
  question: QUESTIONS.hasEphemerisFile,
  yes: {
    question: QUESTIONS.fileRejected,
    yes: SETUP_REMEDIES.obtainEphemeris,
    no: SETUP_REMEDIES.uploadAgain,
  },
  no: {
    question: QUESTIONS.downloadFailed,
    yes: SETUP_REMEDIES.downloadElsewhere,
    no: SETUP_REMEDIES.obtainEphemeris,
  },
};

export const EPHEMERIS_BRANCH: Decision = {
  question: QUESTIONS.ephemerisAccepted,
  yes: LINK_REMEDIES.noFault,
  no: MISSING_EPHEMERIS_BRANCH,
};

export const ZONES_BRANCH: Decision = {
  question: QUESTIONS.zonesConfirmed,
  yes: LINK_REMEDIES.noFault,
  no: {
    question: QUESTIONS.zonesReady,
    yes: SETUP_REMEDIES.resendZones,
    no: SETUP_REMEDIES.completeZones,
  },
};

const OBSTRUCTION_BRANCH: Decision = {
  question: QUESTIONS.mountMovable,
  yes: SIGNAL_REMEDIES.moveAntenna,
  no: SIGNAL_REMEDIES.recordObstruction,
};

export const BLOCKAGE_BRANCH: Decision = {
  question: QUESTIONS.satelliteBlocked,
  yes: OBSTRUCTION_BRANCH,
  no: {
    question: QUESTIONS.mountSways,
    yes: SIGNAL_REMEDIES.stiffenMount,
    no: SIGNAL_REMEDIES.analyseLog,
  },
};

export const DROPS_BRANCH: Decision = {
  question: QUESTIONS.dipsAreBrief,
  yes: SIGNAL_REMEDIES.normalHandover,
  no: {
    question: QUESTIONS.boxRestarts,
    yes: SIGNAL_REMEDIES.stabilizePower,
    no: BLOCKAGE_BRANCH,
  },
};

const INTERFERENCE_SOURCE_BRANCH: Decision = {
  question: QUESTIONS.cableDamaged,
  yes: SETUP_REMEDIES.repairCable,
  no: {
    question: QUESTIONS.antennaEarthed,
    yes: SIGNAL_REMEDIES.moveFromTransmitter,
    no: SIGNAL_REMEDIES.earthAntenna,
  },
};

export const INTERFERENCE_BRANCH: Decision = {
  question: QUESTIONS.interferenceMeasured,
  yes: {
    question: QUESTIONS.interferenceDetected,
    yes: INTERFERENCE_SOURCE_BRANCH,
    no: LINK_REMEDIES.noFault,
  },
  no: SIGNAL_REMEDIES.measureInterference,
};

const WEAK_SIGNAL_BRANCH: Decision = {
  question: QUESTIONS.interferenceDetected,
  yes: INTERFERENCE_SOURCE_BRANCH,
  no: {
    question: QUESTIONS.satelliteBlocked,
    yes: OBSTRUCTION_BRANCH,
    no: {
      question: QUESTIONS.dipsAreBrief,
      yes: SIGNAL_REMEDIES.normalHandover,
      no: {
        question: QUESTIONS.antennaCovered,
        yes: SIGNAL_REMEDIES.uncoverAntenna,
        no: {
          question: QUESTIONS.antennaLevel,
          yes: SIGNAL_REMEDIES.analyseLog,
          no: WRONG_TILT_BRANCH,
        },
      },
    },
  },
};

export const SINR_BRANCH: Decision = {
  question: QUESTIONS.sinrSufficient,
  yes: LINK_REMEDIES.noFault,
  no: WEAK_SIGNAL_BRANCH,
};

const POINTING_BRANCH: Decision = {
  question: QUESTIONS.antennaLevel,
  yes: {
    question: QUESTIONS.northCalibrated,
    yes: {
      question: QUESTIONS.satelliteBlocked,
      yes: OBSTRUCTION_BRANCH,
      no: SIGNAL_REMEDIES.refreshEphemeris,
    },
    no: SETUP_REMEDIES.calibrateNorth,
  },
  no: WRONG_TILT_BRANCH,
};

/** In the order of the terminal's start-up, since each stage depends on the one before. */
const STARTUP_BRANCH: Decision = {
  question: QUESTIONS.antennaHealthy,
  yes: {
    question: QUESTIONS.hasPositionFix,
    yes: {
      question: QUESTIONS.ephemerisLoaded,
      yes: POINTING_BRANCH,
      no: MISSING_EPHEMERIS_BRANCH,
    },
    no: MISSING_FIX_BRANCH,
  },
  no: FAULTY_ANTENNA_BRANCH,
};

export const SATELLITE_BRANCH: Decision = {
  question: QUESTIONS.hasSignal,
  yes: SINR_BRANCH,
  no: STARTUP_BRANCH,
};

export const SERVICE_BRANCH: Decision = {
  question: QUESTIONS.serviceRegistered,
  yes: SINR_BRANCH,
  no: {
    question: QUESTIONS.hasSignal,
    yes: {
      question: QUESTIONS.sinrSufficient,
      yes: {
        question: QUESTIONS.activationConfirmed,
        yes: SIGNAL_REMEDIES.registerAgain,
        no: SIGNAL_REMEDIES.requestActivation,
      },
      no: WEAK_SIGNAL_BRANCH,
    },
    no: STARTUP_BRANCH,
  },
};
