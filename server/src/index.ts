import { initializeApp } from 'firebase-admin/app';

initializeApp();

export { deleteAccount, purgeDeletedAccount } from './account/deleteAccount.handler';
export { downloadReport } from './reports/downloadReport.handler';
export { removeExpiredReports } from './reports/removeExpiredReports.handler';
export { revokeReport } from './reports/revokeReport.handler';
export { shareReport } from './reports/shareReport.handler';
export { startReportUpload, uploadReportPart } from './reports/uploadReport.handler';
export { initializeAccount } from './roles/initializeAccount.handler';
export { setRole } from './roles/setRole.handler';
export { registerWarranty } from './warranty/registerWarranty.handler';
