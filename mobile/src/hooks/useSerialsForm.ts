import { useState } from 'react';
import type { Control } from 'react-hook-form';
import {
  createSerialsSchema,
  getSecondSerialRule,
  type JobSerials,
  type JobSerialsInput,
} from '../domain/jobs/serials';
import { changeJobSerials } from '../store/jobs/jobSerial';
import type { Installation } from '../types/job.types';
import type { ValueSource } from '../types/reading.types';
import { useJobTerminalIdentity } from './useJobTerminalIdentity';
import { useSchemaForm } from './useSchemaForm';

export interface SerialsForm {
  control: Control<JobSerialsInput, unknown, JobSerials>;
  isDirty: boolean;
  fillSerial(field: keyof JobSerials, serial: string, source: ValueSource): void;
  /** Resolves to false when a serial is invalid or the user declines the change. */
  saveSerials(): Promise<boolean>;
}

export function useSerialsForm(job: Installation): SerialsForm {
  const identity = useJobTerminalIdentity(job);
  const terminalSerial = job.terminalSerial ?? identity?.serial ?? '';
  const otherAntenna = identity?.antennas.find(({ serial }) => serial !== terminalSerial);
  const form = useSchemaForm(createSerialsSchema(getSecondSerialRule(job)), {
    terminalSerial,
    secondSerial: job.secondSerial ?? otherAntenna?.serial ?? '',
  });
  const [sourcesBySerial, setSourcesBySerial] = useState<Record<string, ValueSource>>({
    [terminalSerial]: job.serialSource ?? 'terminal',
  });

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    fillSerial(field, serial, source) {
      setSourcesBySerial({ ...sourcesBySerial, [serial]: source });
      form.setValue(field, serial, { shouldDirty: true, shouldValidate: true });
    },
    async saveSerials() {
      let isSaved = false;
      await form.handleSubmit(async (serials) => {
        const source = sourcesBySerial[serials.terminalSerial] ?? 'keyboard';
        isSaved = await changeJobSerials(job, serials, source);
      })();
      return isSaved;
    },
  };
}
