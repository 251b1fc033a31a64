import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { FormField } from '../../components/base/FormField';
import { SERIAL_INPUT_PROPS } from '../../components/base/inputProps';
import { Column } from '../../components/base/Layout';
import { getSecondSerialRule, type JobSerials } from '../../domain/jobs/serials';
import { useConnectedIdentity } from '../../hooks/useJobTerminalIdentity';
import type { SerialsForm } from '../../hooks/useSerialsForm';
import type { Installation } from '../../types/job.types';

interface SerialFieldsProps {
  job: Installation;
  form: SerialsForm;
  /** Adds a scan button to each field. */
  onScan?: (field: keyof JobSerials) => void;
}

export function SerialFields({ job, form, onScan }: SerialFieldsProps): ReactElement {
  const { control } = form;
  const secondSerialRule = getSecondSerialRule(job);
  const reportedSerial = useConnectedIdentity()?.serial ?? null;
  const typedSerial = useWatch({ control, name: 'terminalSerial' }).trim().toUpperCase();
  return (
    <>
      <Column>
        <FormField
          {...SERIAL_INPUT_PROPS}
          control={control}
          name="terminalSerial"
          label="Serial number"
          hint="8 to 20 letters and digits."
        />
        {onScan && (
          <Button
            label="Scan barcode"
            icon="maximize"
            variant="secondary"
            onPress={() => onScan('terminalSerial')}
          />
        )}
      </Column>
      {reportedSerial !== null &&
        (reportedSerial === typedSerial ? (
          <Banner tone="good" message="Matches the connected terminal." />
        ) : (
          <Banner
            tone="caution"
            message={`The connected terminal reports ${reportedSerial}. Commissioning needs the two to match.`}
            action={{
              label: 'Use the terminal’s serial',
              onPress: () => form.fillSerial('terminalSerial', reportedSerial, 'terminal'),
            }}
          />
        ))}
      {secondSerialRule !== 'none' && (
        <Column>
          <FormField
            {...SERIAL_INPUT_PROPS}
            control={control}
            name="secondSerial"
            label="Second antenna’s serial"
            hint={
              secondSerialRule === 'optional'
                ? 'Leave empty if there is only one antenna.'
                : undefined
            }
          />
          {onScan && (
            <Button
              label="Scan second barcode"
              icon="maximize"
              variant="secondary"
              onPress={() => onScan('secondSerial')}
            />
          )}
        </Column>
      )}
    </>
  );
}
