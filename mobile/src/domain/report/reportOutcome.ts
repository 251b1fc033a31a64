import { partition } from 'es-toolkit';
import type { LteVerdict } from '../../types/alignment.types';
import type { SkySurvey } from '../../types/blockage.types';
import type { CheckResult } from '../../types/commissioning.types';
import type { Installation } from '../../types/job.types';
import type { ReportOutcome } from '../../types/report.types';
import type { ReportRecords } from '../../types/reportContent.types';
import type { StateAppearance } from '../../types/theme.types';
import { CHECK_LABELS, VERIFIER_LABELS } from '../commissioning/checkLabels';
import { formatDateTime } from '../format/dates';
import { formatCelsius, formatCount } from '../format/units';
import { isJobCommissioned } from '../jobs/jobStateMachine';
import { getLteVerdict } from '../readings/lteVerdict';
import { OFFLINE_REASON_TEXTS } from '../readings/offlineReasons';
import { isServiceUnobserved } from '../readings/onlineRule';
import { getTemperatureBand, isOverTemperature } from '../readings/temperatureBands';
import { isSkyUnsurveyed } from '../sky/skySurvey';

export const OUTCOME_APPEARANCES: Record<ReportOutcome, StateAppearance> = {
  commissioned: { label: 'Commissioned', tone: 'good', icon: 'check-circle' },
  notCommissioned: { label: 'Not commissioned', tone: 'fault', icon: 'x-circle' },
};

export function getReportOutcome(job: Installation): ReportOutcome {
  return isJobCommissioned(job) ? 'commissioned' : 'notCommissioned';
}

function describeVerifiers(checks: readonly CheckResult[]): string {
  const [installerChecks, terminalChecks] = partition(
    checks,
    ({ verifiedBy }) => verifiedBy === 'installer',
  );
  if (installerChecks.length === 0) {
    return 'The terminal confirmed each of them.';
  }
  const labels = installerChecks.map(({ id }) => CHECK_LABELS[id]).join(', ');
  const terminalSentence =
    terminalChecks.length > 0 ? `The terminal confirmed ${terminalChecks.length}. ` : '';
  return `${terminalSentence}${VERIFIER_LABELS.installer}: ${labels}.`;
}

/** The evidence for the outcome, or the cause of a failed visit. */
export function describeOutcome({ job, run, ephemerisUpload }: ReportRecords): string[] {
  const checks = run?.checks ?? [];
  if (isJobCommissioned(job)) {
    return run?.finishedAt
      ? [
          `All ${formatCount(checks.length, 'check')} passed on ${formatDateTime(run.finishedAt)}.`,
          describeVerifiers(checks),
        ]
      : [];
  }
  const causes = checks
    .filter(({ status }) => status === 'failed')
    .map(({ id, detail }) => `${CHECK_LABELS[id]} check failed: ${detail}`);
  if (ephemerisUpload?.error) {
    causes.push(`Ephemeris upload failed: ${ephemerisUpload.error}`);
  }
  return causes.length > 0 ? causes : ['Commissioning was not finished.'];
}

/** Interference comes and goes, so a detection in either the check or the snapshot counts. */
export function getReportLteVerdict({ alignment, snapshot }: ReportRecords): LteVerdict {
  const verdicts = [alignment.lteVerdict, getLteVerdict(snapshot?.reading.lteInterference ?? null)];
  if (verdicts.includes('detected')) {
    return 'detected';
  }
  return verdicts.includes('clear') ? 'clear' : 'notMeasured';
}

function describeUncheckedSky(sky: SkySurvey): string | null {
  if (isSkyUnsurveyed(sky)) {
    return 'The sky was not surveyed.';
  }
  return sky.uncheckedRanges.length > 0
    ? 'Part of the sky was not surveyed, so the real blockage may be higher.'
    : null;
}

/** Findings that fail no check but that an operator must see. */
export function listFindings(records: ReportRecords): string[] {
  const { blockage, snapshot, zoneConfirmation } = records;
  const { temperatureC = null, offlineReason = null } = snapshot?.reading ?? {};
  const temperatureBand = getTemperatureBand(temperatureC);
  const findings = [
    offlineReason !== null &&
      !isServiceUnobserved(offlineReason) &&
      `The terminal was offline at the last reading. ${OFFLINE_REASON_TEXTS[offlineReason].cause}`,
    getReportLteVerdict(records) === 'detected' && 'The terminal detected LTE interference.',
    isOverTemperature(temperatureBand) &&
      `The terminal reported ${formatCelsius(temperatureC)}, which is in the ${temperatureBand} range.`,
    blockage?.transmissionProhibited &&
      !zoneConfirmation &&
      'The no-transmit zones are not confirmed. The terminal may still transmit inside them.',
    blockage && describeUncheckedSky(blockage),
  ];
  return findings.filter((finding) => typeof finding === 'string');
}
