import { listPhotoKeys, UNSURVEYED_SKY } from '../../domain/sky/skySurvey';
import { getNextSurveyName } from '../../domain/sky/surveys';
import { createId } from '../../services/crypto.service';
import { surveySchema, type Survey } from '../../types/blockage.types';
import { createRecordStore, listRecords } from '../records/recordStore';
import { saveRecord } from '../records/transaction';
import { runSkyTransaction } from './skyTransaction';
import { sweepDraftStore } from './sweepDraftStore';

export const surveyStore = createRecordStore<Survey>({
  name: 'survey',
  version: 1,
  schema: surveySchema,
  scope: 'account',
  listMediaKeys: listPhotoKeys,
});

export async function createSurvey(): Promise<Survey> {
  const nowMs = Date.now();
  const survey = {
    ...UNSURVEYED_SKY,
    id: createId(),
    name: getNextSurveyName(listRecords(surveyStore)),
    createdAt: nowMs,
    updatedAt: nowMs,
  };
  await saveRecord(surveyStore, survey.id, survey);
  return survey;
}

export function updateSurvey(
  surveyId: string,
  getChanges: (survey: Survey) => Partial<Survey>,
): Promise<void> {
  return runSkyTransaction([surveyStore], surveyId, (transaction) => {
    const survey = transaction.getRecord(surveyStore, surveyId);
    if (!survey) {
      throw new Error(`No survey has surveyId ${surveyId}`);
    }
    const updatedSurvey = { ...survey, ...getChanges(survey), updatedAt: Date.now() };
    transaction.putRecord(surveyStore, surveyId, updatedSurvey);
  });
}

export function deleteSurvey(surveyId: string): Promise<void> {
  return runSkyTransaction([surveyStore], surveyId, (transaction) => {
    transaction.deleteRecord(surveyStore, surveyId);
    transaction.deleteRecord(sweepDraftStore, surveyId);
  });
}
