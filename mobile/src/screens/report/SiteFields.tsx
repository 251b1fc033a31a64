import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { FormField } from '../../components/base/FormField';
import { Column } from '../../components/base/Layout';
import type { ReportText } from '../../types/report.types';

export function SiteFields({ control }: { control: Control<ReportText> }): ReactElement {
  return (
    <Column>
      <FormField
        control={control}
        name="siteName"
        label="Site name"
        hint="Required. Everything else is optional."
        autoCapitalize="words"
      />
      <FormField control={control} name="siteAddress" label="Address" autoCapitalize="words" />
      <FormField
        control={control}
        name="ticketNo"
        label="Ticket number"
        autoCapitalize="characters"
        autoCorrect={false}
        isMonospace
      />
    </Column>
  );
}
