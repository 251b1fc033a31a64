import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { ListGroup } from '../../components/base/ListGroup';
import { Panes } from '../../components/base/Panes';
import { SkyChart } from '../../components/charts/SkyChart';
import { useIsPermissionDenied } from '../../hooks/useIsPermissionDenied';
import { usePositionLookup } from '../../hooks/usePositionLookup';
import { useSky } from '../../hooks/useSky';
import type { SkyTarget } from '../../types/routes/sky.types';
import { PermissionBanner } from '../common/PermissionBanner';
import { ClearSkyRow, TypeSectorRow } from './SurveyActionRows';

interface SurveyStartProps {
  target: SkyTarget;
  onTypeSector: () => void;
  onCleared?: () => void;
}

/** The actions on an unsurveyed sky, other than that of `useSurveyStartAction`. */
export function SurveyStart({ target, onTypeSector, onCleared }: SurveyStartProps): ReactElement {
  const sky = useSky(target);
  const isCameraDenied = useIsPermissionDenied('camera');
  usePositionLookup(target);
  return (
    <>
      <PermissionBanner
        name="camera"
        message="The sweep needs the camera. You can type each obstruction instead."
      />
      <Panes>
        <Card>
          <SkyChart sky={sky} maxWidth={280} />
          <AppText isCentered>
            Stand where the antenna will go, and trace the skyline.
            {sky.position && ' The blue area matters most: the satellites in use pass there.'}
          </AppText>
        </Card>
        <ListGroup>
          <ClearSkyRow target={target} onCleared={onCleared} />
          {!isCameraDenied && <TypeSectorRow onPress={onTypeSector} />}
        </ListGroup>
      </Panes>
    </>
  );
}
