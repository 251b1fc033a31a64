import type { ProfileFields } from '@boresight/shared/cloudApi';
import type { Alignment } from './alignment.types';
import type { BlockageConfig } from './blockage.types';
import type { CommissioningRun, ZoneConfirmation } from './commissioning.types';
import type { EphemerisUpload } from './ephemeris.types';
import type { Installation } from './job.types';
import type { ValueSource } from './reading.types';
import type {
  PaperSize,
  ReportDraft,
  ReportPhoto,
  Signatures,
  TerminalSnapshot,
} from './report.types';
import type { ServiceTest } from './serviceTest.types';

/** Every record that a job's report draws on. Records that have become void are null. */
export interface ReportRecords {
  job: Installation;
  report: ReportDraft;
  installer: ProfileFields;
  blockage: BlockageConfig | null;
  alignment: Alignment;
  ephemerisUpload: EphemerisUpload | null;
  run: CommissioningRun | null;
  zoneConfirmation: ZoneConfirmation | null;
  snapshot: TerminalSnapshot | null;
  serviceTest: ServiceTest | null;
  /** As stored. `getValidSignature` says which still apply. */
  signatures: Signatures | null;
}

export type PrintedPhoto = ReportPhoto & { bytes: Uint8Array };

/** The whole input of one PDF. */
export interface ReportContent extends ReportRecords {
  installerEmail: string;
  photos: PrintedPhoto[];
  paperSize: PaperSize;
  revisionNumber: number;
  generatedAt: number;
}

export interface ReportFact {
  label: string;
  value: string;
  /** Null when `value` states that there is no value. */
  source: ValueSource | null;
}

export interface KeyFigure {
  label: string;
  value: string;
  note: string;
}
