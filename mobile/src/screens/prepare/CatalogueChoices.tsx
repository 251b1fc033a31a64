import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceCard } from '../../components/base/ChoiceCard';
import { Column, Grid } from '../../components/base/Layout';
import { listKeys } from '../../domain/objectKeys';
import { useListColumnCount } from '../../theme';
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
  const columnCount = useListColumnCount();
  const guideButton = selectedKey !== null && (
    <GuideButton guideId={getGuideId(selectedKey)} label={guideLabel} />
  );
  return (
    <Column role="radiogroup">
      <Grid columnCount={columnCount}>
        {listKeys(catalogue).map((key) => (
          <Column key={key} gap="x2" style={styles.choice}>
            <ChoiceCard
              {...catalogue[key]}
              isSelected={key === selectedKey}
              onSelect={() => onSelect(key)}
            />
            {columnCount === 1 && key === selectedKey && guideButton}
          </Column>
        ))}
      </Grid>
      {columnCount > 1 && guideButton}
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1 },
});
