import type { CheckId } from '../commissioning.types';
import type { GuideId } from '../guide.types';
import type { OfflineReason } from '../reading.types';

/** The symptom that the troubleshooting tree opens at. */
export type TroubleshootingEntry =
  | { offlineReason: OfflineReason }
  | { checkId: CheckId }
  | { topic: 'noWifi' | 'noTerminal' | 'interference' | 'heat' | 'ephemeris' | 'regularDrops' };

export type SupportParams = {
  Support: undefined;
  Guide: { guideId: GuideId };
  /** `jobId` names the installation that recovery actions apply to. */
  Troubleshooting: (TroubleshootingEntry & { jobId?: string }) | undefined;
};
