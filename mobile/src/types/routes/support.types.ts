import type { CheckId } from '../commissioning.types';
import type { GuideGroupId, GuideId, VideoId } from '../guide.types';
import type { OfflineReason } from '../reading.types';
import type { SymptomId } from '../troubleshooting.types';

/** The symptom that the troubleshooting tree opens at. */
export type TroubleshootingEntry =
  { offlineReason: OfflineReason } | { checkId: CheckId } | { topic: SymptomId };

export type SupportParams = {
  Support: undefined;
  GuideGroup: { groupId: GuideGroupId };
  Guide: { guideId: GuideId };
  VideoGuide: { videoId: VideoId };
  Symptoms: undefined;
  /** `jobId` defaults to the installation of the connected terminal. */
  Troubleshooting: TroubleshootingEntry & { jobId?: string };
  Remedy: { title: string };
  RecoveryActions: undefined;
};
