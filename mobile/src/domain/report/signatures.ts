import { clamp, round } from 'es-toolkit';
import type { Drawing, Point } from '../../types/drawing.types';
import type { Signature, Signer } from '../../types/report.types';
import type { ReportRecords } from '../../types/reportContent.types';
import { getReportOutcome } from './reportOutcome';

export const SIGNER_LABELS: Record<Signer, string> = {
  installer: 'Installer',
  customer: 'Customer',
};

export const SIGNATURE_SIZE = { width: 400, height: 220 } as const;

/** Appends a point in `SIGNATURE_SIZE` units to SVG path data. A stroke of one point is a dot. */
export function extendSignaturePath(path: string, { x, y }: Point, isNewStroke: boolean): string {
  const { width, height } = SIGNATURE_SIZE;
  const coordinates = `${round(clamp(x, 0, width), 1)} ${round(clamp(y, 0, height), 1)}`;
  return path + (isNewStroke || path === '' ? `M${coordinates}h0.1` : `L${coordinates}`);
}

export function createSignatureDrawing(path: string, description: string): Drawing {
  return {
    ...SIGNATURE_SIZE,
    description,
    shapes: path === '' ? [] : [{ kind: 'path', d: path, stroke: 'text', strokeWidth: 3 }],
  };
}

/** A signature given for a failed visit or another setup must not appear under this outcome. */
export function getValidSignature(
  { job, signatures }: Pick<ReportRecords, 'job' | 'signatures'>,
  signer: Signer,
): Signature | null {
  const signature = signatures?.[signer];
  return signature?.setupRevision === job.setupRevision &&
    signature.outcome === getReportOutcome(job)
    ? signature
    : null;
}
