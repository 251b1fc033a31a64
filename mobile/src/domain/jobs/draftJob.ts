import type { Installation } from '../../types/job.types';

interface DraftJobOptions {
  id: string;
  userId: string;
  nowMs: number;
}

export function createDraftJob({ id, userId, nowMs }: DraftJobOptions): Installation {
  return {
    id,
    userId,
    state: 'draft',
    currentStep: 1,
    currentPage: 'Safety',
    safetyAcknowledged: false,
    antenna: null,
    mountType: null,
    cnxType: null,
    terminalSerial: null,
    secondSerial: null,
    serialSource: null,
    siteName: '',
    ticketNo: '',
    setupRevision: 0,
    editSequence: 0,
    createdAt: nowMs,
    updatedAt: nowMs,
  };
}
