/**
 * The local interface of OneWeb terminals, as public monitoring clients read it.
 * Never add a path without evidence: at least one other GET reboots the terminal.
 */
export const ONEWEB_API_PATHS = {
  antennaInfo: '/api/antenna/antennainfo',
  signalInfo: '/api/modem/lte_signal_info',
  modemStatus: '/api/modem/modemstatus',
  gnssStats: '/api/gnss/gnssstats',
  antennaStatus: '/aim/api/lui/data/status/antenna',
  tuneInfo: '/api/antenna/antennatuneinfo',
} as const;
