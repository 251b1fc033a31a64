import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Column } from './Layout';
import { NumberedRow } from './NumberedRow';

export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <Column>
      {steps.map((step, index) => (
        <NumberedRow key={step} number={index + 1}>
          <AppText>{step}</AppText>
        </NumberedRow>
      ))}
    </Column>
  );
}
