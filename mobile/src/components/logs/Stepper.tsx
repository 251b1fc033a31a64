import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '../base/Button';
import { Column, Row } from '../base/Layout';

interface StepperProps {
  /** What the buttons step through, as in "Next row". */
  itemName: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
  children: ReactNode;
}

export function Stepper(props: StepperProps): ReactElement {
  const { itemName, hasPrevious, hasNext, onStep, children } = props;
  return (
    <Row gap="x1">
      <IconButton
        label={`Previous ${itemName}`}
        icon="chevron-left"
        color="action"
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Column isFlexible gap="x1" aria-live="polite">
        {children}
      </Column>
      <IconButton
        label={`Next ${itemName}`}
        icon="chevron-right"
        color="action"
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
