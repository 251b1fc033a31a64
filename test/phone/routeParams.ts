import { listPhotos } from '../../mobile/src/domain/report/reportPhotos';
import { listRemedies } from '../../mobile/src/domain/support/troubleshootingTree';
import { jobStore } from '../../mobile/src/store/jobs/jobStore';
import { logStore } from '../../mobile/src/store/logs/logStore';
import { listRecords } from '../../mobile/src/store/records/recordStore';
import { getReport } from '../../mobile/src/store/report/reportStore';
import { createSurvey } from '../../mobile/src/store/sky/surveyStore';

const PARAM_FACTORIES = {
  Guide: () => ({ guideId: 'mount.wall' }),
  GuideGroup: () => ({ groupId: 'mounts' }),
  LogAnalysis: () => ({ kind: 'file', id: listRecords(logStore)[0].id }),
  PdfViewer: () => ({ title: 'Report', uri: 'file:///app/cache/printed.pdf', fileName: 'a.pdf' }),
  Remedy: () => ({ title: listRemedies()[0].title }),
  ReportCamera: (job) => ({ ...job, subject: null, replacedId: null }),
  ReportPhoto: (job) => ({
    ...job,
    photoId: listPhotos(getReport(job.installationId))[0].id,
  }),
  ResetPassword: () => ({ email: '' }),
  ShareReport: (job) => ({ ...job, revisionId: getReport(job.installationId).revisions[0].id }),
  Signature: (job) => ({ ...job, signer: 'installer' }),
  Survey: async () => ({ surveyId: (await createSurvey()).id }),
  Troubleshooting: () => ({ checkId: 'level' }),
  VideoGuide: () => ({ videoId: 'prepare' }),
  WidgetDetail: () => ({ widgetId: 'sinr' }),
};

/** A route that has no factory receives the id of the first job. */
export async function getRouteParams(routeName) {
  const [job] = listRecords(jobStore);
  const jobParam = job && { installationId: job.id };
  return PARAM_FACTORIES[routeName]?.(jobParam) ?? jobParam;
}
