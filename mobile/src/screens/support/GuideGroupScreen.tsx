import type { ReactElement } from 'react';
import { Screen } from '../../components/base/Screen';
import { ThumbnailCard } from '../../components/support/ThumbnailCard';
import { GUIDE_GROUPS } from '../../constants/guides/guides';
import type { ScreenProps } from '../../types/navigation.types';

export function GuideGroupScreen({ navigation, route }: ScreenProps<'GuideGroup'>): ReactElement {
  const { title, entries } = GUIDE_GROUPS[route.params.groupId];
  return (
    <Screen title={title}>
      {entries.map(({ guideId, ...entry }) => (
        <ThumbnailCard
          key={guideId}
          {...entry}
          icon="chevron-right"
          onPress={() => navigation.navigate('Guide', { guideId })}
        />
      ))}
    </Screen>
  );
}
