import { format } from 'date-fns/format';
import { omit, pick } from 'es-toolkit';
import { shareBytesAsFile } from '../../services/media/fileSharing.service';
import { getAppVersion } from '../../services/system/appVersion.service';
import { readWifiInfo } from '../../services/system/wifiInfo.service';
import type { Installation } from '../../types/job.types';
import { getCurrentRole } from '../account/accountStore';
import { getCommissioningRun } from '../commissioning/commissioningStore';
import { getEphemerisUpload } from '../commissioning/ephemerisUploadStore';
import { getZoneConfirmation } from '../commissioning/zoneConfirmationStore';
import { loadJobRecords } from '../jobs/jobStore';
import { getSettings } from '../settings/preferencesStore';
import { useReadingHistoryStore } from '../terminal/readingHistoryStore';
import { useLinkStore } from '../terminal/linkStore';

// Fields are selected by name. The file must never hold credentials, the ephemeris URL (it can
// carry a token), the account's e-mail address, or the site's name or position.

const JSON_MIME = 'application/json';
const MAX_READING_COUNT = 120;
const TIME_KEY_PATTERN = /^at$|At$/;

async function collectJobDiagnostics(job: Installation): Promise<object> {
  await loadJobRecords(job.id);
  const upload = getEphemerisUpload(job.id);
  return {
    ...pick(job, ['state', 'terminalSerial', 'secondSerial', 'antenna', 'mountType', 'cnxType']),
    checks: getCommissioningRun(job.id)?.checks ?? [],
    ephemeris: upload && pick(upload, ['fileName', 'sizeBytes', 'summary', 'status', 'error']),
    confirmedZones: getZoneConfirmation(job.id)?.zones ?? null,
  };
}

async function collectDiagnostics(job: Installation | undefined): Promise<object> {
  const { driver, identity, reading, linkState, linkErrors } = useLinkStore.getState();
  return {
    formatVersion: 1,
    createdAt: Date.now(),
    app: {
      ...getAppVersion(),
      role: getCurrentRole(),
      statsIntervalSec: getSettings().statsIntervalSec,
    },
    wifi: await readWifiInfo(),
    link: {
      state: linkState,
      driver: driver && pick(driver, ['kind', 'baseUrl']),
      errors: linkErrors,
    },
    terminal: identity,
    installation: job ? await collectJobDiagnostics(job) : null,
    latestReading: reading && omit(reading, ['position']),
    recentReadings: useReadingHistoryStore.getState().recentPoints.slice(-MAX_READING_COUNT),
  };
}

function replaceEpochTime(key: string, value: unknown): unknown {
  return typeof value === 'number' && TIME_KEY_PATTERN.test(key) ? new Date(value).toJSON() : value;
}

export async function shareDiagnostics(job: Installation | undefined): Promise<void> {
  const text = JSON.stringify(await collectDiagnostics(job), replaceEpochTime, 2);
  const fileName = `boresight-diagnostics-${format(Date.now(), 'yyyy-MM-dd-HHmm')}.json`;
  await shareBytesAsFile(fileName, new TextEncoder().encode(text), JSON_MIME);
}
