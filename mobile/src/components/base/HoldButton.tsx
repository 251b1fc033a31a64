import type { ReactElement } from 'react';
import { createStyleHook, RADIUS, SPACE } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// The touch point moves while the user turns, so the press continues this far outside the button.
const PRESS_RETENTION_OFFSET = 200;

interface HoldButtonProps {
  label: string;
  isHeld: boolean;
  onHoldStart: () => void;
  onHoldEnd: () => void;
}

export function HoldButton({
  label,
  isHeld,
  onHoldStart,
  onHoldEnd,
}: HoldButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={onHoldStart}
      onPressOut={onHoldEnd}
      style={[styles.button, isHeld && styles.held]}
    >
      <Icon name={isHeld ? 'disc' : 'edit-2'} color="onAction" />
      <AppText variant="strong" color="onAction" selectable={false}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.x2,
    minHeight: 68,
    borderRadius: RADIUS.control,
    backgroundColor: palette.action,
  },
  held: { backgroundColor: palette.caution },
}));
