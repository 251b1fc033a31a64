import type { ReactElement } from 'react';
import { MOUNT_TYPES } from '../../constants/catalogues/mountTypes';
import type { ScreenProps } from '../../types/navigation.types';
import { EquipmentChoicePage } from './EquipmentChoicePage';

export function MountScreen({ route }: ScreenProps<'Mount'>): ReactElement {
  return (
    <EquipmentChoicePage
      installationId={route.params.installationId}
      page="Mount"
      field="mountType"
      prompt="What will the antenna stand on?"
      catalogue={MOUNT_TYPES}
      guideLabel="Mount guide"
      getGuideId={(mountType) => `mount.${mountType}`}
    />
  );
}
