import type { Alignment } from '../../types/alignment.types';
import type { BlockageConfig } from '../../types/blockage.types';
import type { Verifier, ZoneConfirmation } from '../../types/commissioning.types';
import type { EphemerisUpload } from '../../types/ephemeris.types';
import type { Installation } from '../../types/job.types';
import type { Reading } from '../../types/reading.types';
import type { TerminalIdentity } from '../../types/terminal.types';

export interface CheckInputs {
  job: Installation;
  identity: TerminalIdentity;
  reading: Reading;
  alignment: Alignment;
  blockage: BlockageConfig | undefined;
  /** False when the installer enters the zones on the terminal's own page. */
  canSendZones: boolean;
  zoneConfirmation: ZoneConfirmation | null;
  ephemerisUpload: EphemerisUpload | null;
}

/** Each text is for the user. That of a failure gives the cause, then what to do. */
export type CheckVerdict =
  | { outcome: 'passed'; detail: string; verifiedBy?: Verifier }
  | { outcome: 'failed'; detail: string }
  /** `advice` is added to `detail` when the check times out. */
  | { outcome: 'waiting'; detail: string; advice: string }
  /** The terminal does not report it. `detail` says what the installer must verify. */
  | { outcome: 'unobservable'; detail: string };
