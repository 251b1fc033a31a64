import type { ReactElement } from 'react';
import { ListRow } from '../../components/base/ListRow';
import { formatDegrees } from '../../domain/format/units';
import { getUncheckedWidthDeg, isSkyUnsurveyed } from '../../domain/sky/skySurvey';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSky } from '../../hooks/useSky';
import { useSweepAction } from '../../hooks/useSweep';
import { declareUncheckedSkyClear } from '../../store/sky/skyEdits';
import type { SkyTarget } from '../../types/routes/sky.types';

export function TypeSectorRow({ onPress }: { onPress: () => void }): ReactElement {
  return <ListRow label="Type a sector" icon="plus" onPress={onPress} />;
}

export function SweepRow({ target }: { target: SkyTarget }): ReactElement {
  return <ListRow {...useSweepAction(target)} />;
}

interface ClearSkyRowProps {
  target: SkyTarget;
  onCleared?: () => void;
}

export function ClearSkyRow({ target, onCleared }: ClearSkyRowProps): ReactElement {
  const sky = useSky(target);
  const isUnsurveyed = isSkyUnsurveyed(sky);
  const [declareClear] = useAsyncAction(
    () => declareUncheckedSkyClear(target).then(onCleared),
    'Could not save',
  );
  return (
    <ListRow
      label={isUnsurveyed ? 'The sky is clear' : 'The rest is clear'}
      hint={
        isUnsurveyed
          ? `Nothing rises above ${sky.minElevationDeg}°`
          : `${formatDegrees(getUncheckedWidthDeg(sky), 0)} of the horizon is unchecked`
      }
      icon="sun"
      tone="good"
      onPress={declareClear}
    />
  );
}
