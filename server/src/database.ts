import {
  getFirestore,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type FirestoreDataConverter,
  type Query,
} from 'firebase-admin/firestore';
import type { ReportFile, WarrantyFields } from '../../shared/cloudApi';

// Every path of the database. Times are epoch milliseconds.

interface WarrantyDocument extends WarrantyFields {
  revision: number;
  registeredAt: number;
}

interface RetainedWarrantyDocument extends WarrantyFields {
  warrantyId: string;
  registeredAt: number;
}

export type ActiveReportDocument = ReportFile & { expiresAt: number } & (
    { status: 'uploading' } | { status: 'shared'; linkToken: string }
  );

/** A tombstone: it keeps a delayed request from sharing the report again. */
interface RevokedReportDocument {
  status: 'revoked';
  expiresAt: number;
}

export type ReportDocument = ActiveReportDocument | RevokedReportDocument;
export type ReportReference = DocumentReference<ReportDocument>;

interface PartDocument {
  bytes: Buffer;
}

interface ShareLinkDocument {
  userId: string;
  reportId: string;
}

/** Only this server writes these documents, so reads are typed without being validated. */
function createConverter<Data extends DocumentData>(): FirestoreDataConverter<Data> {
  return {
    toFirestore: (data: DocumentData) => data,
    fromFirestore: (snapshot) => snapshot.data() as Data,
  };
}

export function getUserReference(userId: string): DocumentReference {
  return getFirestore().collection('users').doc(userId);
}

export function getWarrantyCollection(userId: string): CollectionReference<WarrantyDocument> {
  return getUserReference(userId)
    .collection('warranties')
    .withConverter(createConverter<WarrantyDocument>());
}

export function getRetainedWarrantyCollection(): CollectionReference<RetainedWarrantyDocument> {
  return getFirestore()
    .collection('retainedWarranties')
    .withConverter(createConverter<RetainedWarrantyDocument>());
}

export function getReportCollection(userId: string): CollectionReference<ReportDocument> {
  return getUserReference(userId)
    .collection('reports')
    .withConverter(createConverter<ReportDocument>());
}

/** The reports of all users. */
export function getReportCollectionGroup(): Query<ReportDocument> {
  return getFirestore().collectionGroup('reports').withConverter(createConverter<ReportDocument>());
}

/** A part's id is its index. */
export function getPartCollection(report: ReportReference): CollectionReference<PartDocument> {
  return report.collection('parts').withConverter(createConverter<PartDocument>());
}

/** A link's id is its token. */
export function getShareLinkCollection(): CollectionReference<ShareLinkDocument> {
  return getFirestore()
    .collection('shareLinks')
    .withConverter(createConverter<ShareLinkDocument>());
}
