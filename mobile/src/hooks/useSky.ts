import { useMemo } from 'react';
import { createBlockageDraft, isDraftSaved } from '../domain/sky/blockageDraft';
import { UNSURVEYED_SKY } from '../domain/sky/skySurvey';
import { blockageDraftStore, blockageStore } from '../store/sky/blockageStore';
import { surveyStore } from '../store/sky/surveyStore';
import type { BlockageConfig, BlockageDraft, SkySurvey } from '../types/blockage.types';
import type { SkyTarget } from '../types/routes/sky.types';
import { useRecord } from './useRecords';

interface JobBlockage {
  /** Undefined until the first save. */
  config: BlockageConfig | undefined;
  /** The values on screen, saved or not. */
  draft: BlockageDraft;
  isSaved: boolean;
}

export function useJobBlockage(installationId: string): JobBlockage {
  const config = useRecord(blockageStore, installationId);
  const storedDraft = useRecord(blockageDraftStore, installationId);
  return useMemo(() => {
    const draft = storedDraft ?? createBlockageDraft(config);
    return { config, draft, isSaved: isDraftSaved(draft, config) };
  }, [config, storedDraft]);
}

export function useSky(target: SkyTarget): SkySurvey {
  const isSurvey = 'surveyId' in target;
  const survey = useRecord(surveyStore, isSurvey ? target.surveyId : '');
  const { draft } = useJobBlockage(isSurvey ? '' : target.installationId);
  return isSurvey ? (survey ?? UNSURVEYED_SKY) : draft;
}
