import { ListGroup } from '@boresight/mobile/src/components/base/ListGroup';
import type { ReactNode } from 'react';
import { SelectRow, type Choice } from './SelectRow';

export interface ChoiceGroup<Settings> {
  title: string;
  footnote?: string;
  choices: Choice<Settings>[];
}

interface ChoiceGroupsProps<Settings> {
  groups: ChoiceGroup<Settings>[];
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

export function ChoiceGroups<Settings>({
  groups,
  ...rowProps
}: ChoiceGroupsProps<Settings>): ReactNode {
  return groups.map(({ choices, ...group }) => (
    <ListGroup key={group.title} {...group}>
      {choices.map((choice) => (
        <SelectRow key={choice.label} {...choice} {...rowProps} />
      ))}
    </ListGroup>
  ));
}
