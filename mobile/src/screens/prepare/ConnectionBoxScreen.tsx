import type { ReactElement } from 'react';
import { CONNECTION_BOX_TYPES } from '../../constants/catalogues/connectionBoxTypes';
import type { ScreenProps } from '../../types/navigation.types';
import { EquipmentChoicePage } from './EquipmentChoicePage';

export function ConnectionBoxScreen({ route }: ScreenProps<'ConnectionBox'>): ReactElement {
  return (
    <EquipmentChoicePage
      installationId={route.params.installationId}
      page="ConnectionBox"
      field="cnxType"
      prompt="Which box came with the terminal?"
      catalogue={CONNECTION_BOX_TYPES}
      guideLabel="Wiring guide"
      getGuideId={(boxType) => `box.${boxType}`}
    />
  );
}
