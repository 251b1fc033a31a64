import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { createStyleHook, RADIUS, SPACE, TARGET_SIZE, usePalette } from '../../theme';
import type { ColorRole, IconName } from '../../types/theme.types';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

const LABEL_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: 'onAction',
  secondary: 'action',
  plain: 'action',
  destructive: 'fault',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares a row's width with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  isFlexible,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isFlexible && styles.flexible]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} color={labelColor} />}
      <AppText variant="strong" color={labelColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps {
  /** The accessible name. */
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorRole;
  isOutlined?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'text',
  isOutlined,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.iconButton, isOutlined && [styles.secondary, styles.outlinedIconButton]]}
    >
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.x2,
    paddingHorizontal: SPACE.x3,
    paddingVertical: SPACE.x2,
    borderRadius: RADIUS.control,
  },
  primary: { minHeight: TARGET_SIZE.primary, backgroundColor: palette.action },
  secondary: { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.card },
  plain: { paddingHorizontal: SPACE.x2 },
  destructive: { borderWidth: 1, borderColor: palette.fault, backgroundColor: palette.card },
  flexible: { flex: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  outlinedIconButton: { minWidth: TARGET_SIZE.primary, alignSelf: 'stretch' },
}));
