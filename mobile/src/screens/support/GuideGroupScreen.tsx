import type { ReactElement } from 'react';
import { Grid } from '../../components/base/Layout';
import { Screen } from '../../components/base/Screen';
import { ThumbnailCard } from '../../components/support/ThumbnailCard';
import { GUIDE_GROUPS } from '../../constants/guides/guides';
import { useListColumnCount } from '../../theme';
import type { ScreenProps } from '../../types/navigation.types';

export function GuideGroupScreen({ navigation, route }: ScreenProps<'GuideGroup'>): ReactElement {
  const { title, entries } = GUIDE_GROUPS[route.params.groupId];
  const columnCount = useListColumnCount();
  return (
    <Screen title={title}>
      <Grid columnCount={columnCount}>
        {entries.map(({ guideId, ...entry }) => (
          <ThumbnailCard
            key={guideId}
            {...entry}
            icon="chevron-right"
            onPress={() => navigation.navigate('Guide', { guideId })}
          />
        ))}
      </Grid>
    </Screen>
  );
}
