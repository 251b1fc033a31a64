import type { ReactElement } from 'react';
import { getDurationMs, MIN_RANGE_MS } from '../../domain/charts/timeRange';
import type { ViewportAction } from '../../domain/logs/logViewport';
import { createStyleHook, RADIUS, TARGET_SIZE } from '../../theme';
import type { TimeRange } from '../../types/chart.types';
import type { IconName } from '../../types/theme.types';
import { Icon } from '../base/Icon';
import { Row } from '../base/Layout';
import { Touchable } from '../base/Touchable';

const ZOOM_FACTOR = 3;
const PAN_FRACTION = 0.5;

interface Control {
  label: string;
  icon: IconName;
  action: ViewportAction;
  isEnabled: boolean;
}

function listControls(range: TimeRange, bounds: TimeRange): Control[] {
  const hasEarlier = range.startMs > bounds.startMs;
  const hasLater = range.endMs < bounds.endMs;
  const createPanAction = (fraction: number): ViewportAction => ({ type: 'pan', fraction });
  const createZoomAction = (factor: number): ViewportAction => ({ type: 'zoomToCursor', factor });
  const isZoomed = hasEarlier || hasLater;
  const canZoomIn = Math.round(getDurationMs(range)) > MIN_RANGE_MS;
  return [
    {
      label: 'Earlier',
      icon: 'arrow-left',
      action: createPanAction(-PAN_FRACTION),
      isEnabled: hasEarlier,
    },
    {
      label: 'Zoom out',
      icon: 'zoom-out',
      action: createZoomAction(1 / ZOOM_FACTOR),
      isEnabled: isZoomed,
    },
    { label: 'Whole log', icon: 'maximize', action: { type: 'reset' }, isEnabled: isZoomed },
    {
      label: 'Zoom in',
      icon: 'zoom-in',
      action: createZoomAction(ZOOM_FACTOR),
      isEnabled: canZoomIn,
    },
    {
      label: 'Later',
      icon: 'arrow-right',
      action: createPanAction(PAN_FRACTION),
      isEnabled: hasLater,
    },
  ];
}

interface ViewportControlsProps {
  range: TimeRange;
  bounds: TimeRange;
  onAction: (action: ViewportAction) => void;
}

/** Buttons for every gesture, since gloves cannot pinch. */
export function ViewportControls({ range, bounds, onAction }: ViewportControlsProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="x2">
      {listControls(range, bounds).map(({ label, icon, action, isEnabled }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={!isEnabled}
          onPress={() => onAction(action)}
          style={styles.button}
        >
          <Icon name={icon} color="action" size={24} />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TARGET_SIZE.primary,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
