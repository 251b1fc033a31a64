import { antennaTypeSchema } from '@boresight/shared/equipment';
import { z } from 'zod';
import { valueSourceSchema } from './reading.types';

const jobStateSchema = z.enum([
  'draft',
  'positioning',
  'commissioning',
  'commissioned',
  'failed',
  'reported',
]);
export type JobState = z.infer<typeof jobStateSchema>;

export const mountTypeSchema = z.enum(['nonPenetrating', 'pole', 'wall', 'ground', 'vehicle']);
export type MountType = z.infer<typeof mountTypeSchema>;

export const connectionBoxTypeSchema = z.enum(['desktopWifi', 'desktopRouter', 'rack', 'vehicle']);
export type ConnectionBoxType = z.infer<typeof connectionBoxTypeSchema>;

/** In wizard order. Each value is also the name of the page's route. */
export const wizardPageSchema = z.enum([
  'Safety',
  'Antenna',
  'Mount',
  'Serial',
  'ConnectionBox',
  'PreSetup',
  'ObstructionScan',
  'BlockageSettings',
  'Alignment',
  'LteCheck',
  'Ephemeris',
  'Commissioning',
  'Report',
]);
export type WizardPage = z.infer<typeof wizardPageSchema>;

const wizardStepSchema = z.literal([1, 2, 3]);
export type WizardStep = z.infer<typeof wizardStepSchema>;

export const installationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  state: jobStateSchema,
  currentStep: wizardStepSchema,
  currentPage: wizardPageSchema,
  safetyAcknowledged: z.boolean(),
  antenna: z
    .object({
      model: z.string(),
      antennaType: antennaTypeSchema,
      ppType: z.boolean(),
      source: valueSourceSchema,
    })
    .nullable(),
  mountType: mountTypeSchema.nullable(),
  cnxType: connectionBoxTypeSchema.nullable(),
  terminalSerial: z.string().nullable(),
  /** The other antenna of a pair. */
  secondSerial: z.string().nullable(),
  serialSource: valueSourceSchema.nullable(),
  /** Copied from the report draft, so the list and its search need no other record. */
  siteName: z.string(),
  ticketNo: z.string(),
  /** Increments when the serial, antenna or zones change. Results of older revisions are void. */
  setupRevision: z.number().int(),
  /** Orders jobs by their last edit. Unlike `updatedAt`, it survives a change of the clock. */
  editSequence: z.number().int(),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type Installation = z.infer<typeof installationSchema>;
