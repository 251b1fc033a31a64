import type { ReactElement } from 'react';
import { ChoiceCard } from '../../components/base/ChoiceCard';
import { Column } from '../../components/base/Layout';
import type { CatalogueEntry, GuideId } from '../../types/guide.types';
import { GuideButton } from './GuideButton';

export interface CatalogueProps<Key extends string> {
  catalogue: Record<Key, CatalogueEntry>;
  guideLabel: string;
  getGuideId: (key: Key) => GuideId;
}

interface CatalogueChoicesProps<Key extends string> extends CatalogueProps<Key> {
  selectedKey: Key | null;
  onSelect: (key: Key) => void;
}

export function CatalogueChoices<Key extends string>({
  catalogue,
  guideLabel,
  getGuideId,
  selectedKey,
  onSelect,
}: CatalogueChoicesProps<Key>): ReactElement {
  return (
    <Column role="radiogroup">
      {(Object.keys(catalogue) as Key[]).map((key) => (
        <Column key={key} gap="x2">
          <ChoiceCard
            {...catalogue[key]}
            isSelected={key === selectedKey}
            onSelect={() => onSelect(key)}
          />
          {key === selectedKey && <GuideButton guideId={getGuideId(key)} label={guideLabel} />}
        </Column>
      ))}
    </Column>
  );
}
