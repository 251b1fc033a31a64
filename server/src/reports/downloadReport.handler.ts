import { create as createContentDisposition } from 'content-disposition';
import { onRequest } from 'firebase-functions/https';
import { PDF_RUNTIME_OPTIONS } from '../config';
import { getReportCollection, getShareLinkCollection } from '../database';
import { parseLinkToken } from './linkToken';
import { readReportBytes } from './reportParts.service';

const RESPONSE_HEADERS = {
  // A cached copy would outlive a revocation.
  'Cache-Control': 'private, no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

// One page for every cause, so the response reveals nothing about a token.
const NOT_FOUND_PAGE = `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>Report not available</title>
  <main style="max-width: 28rem; margin: 20vh auto; padding: 1.5rem; font: 1rem/1.5 system-ui">
    <h1 style="font-size: 1.5rem">This report is not available</h1>
    <p>The link has expired, was revoked or is incomplete. Ask your installer for a new one.</p>
  </main>
</html>`;

interface SharedFile {
  fileName: string;
  bytes: Buffer;
}

async function readSharedFile(linkToken: string): Promise<SharedFile | null> {
  const link = (await getShareLinkCollection().doc(linkToken).get()).data();
  if (!link) {
    return null;
  }
  const reference = getReportCollection(link.userId).doc(link.reportId);
  const report = (await reference.get()).data();
  if (report?.status !== 'shared' || report.expiresAt <= Date.now()) {
    return null;
  }
  const bytes = await readReportBytes(reference);
  // Parts are missing when the link was revoked during the read.
  return bytes.length === report.sizeBytes ? { fileName: report.fileName, bytes } : null;
}

export const downloadReport = onRequest(
  { ...PDF_RUNTIME_OPTIONS, invoker: 'public' },
  async (request, response) => {
    response.set(RESPONSE_HEADERS);
    if (request.method !== 'GET' && request.method !== 'HEAD') {
      response.set('Allow', 'GET, HEAD').sendStatus(405);
      return;
    }
    const linkToken = parseLinkToken(request.path);
    const file = linkToken && (await readSharedFile(linkToken));
    if (!file) {
      response.status(404).type('html').send(NOT_FOUND_PAGE);
      return;
    }
    const disposition = createContentDisposition(file.fileName.toWellFormed(), { type: 'inline' });
    response.type('pdf').set('Content-Disposition', disposition).send(file.bytes);
  },
);
