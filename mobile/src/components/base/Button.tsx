import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { createStyleHook, RADIUS, SPACE, TARGET_SIZE, useIsNarrow, usePalette } from '../../theme';
import type { ColorRole, IconName } from '../../types/theme.types';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Grid } from './Layout';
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
  /** Fills the rest of a row, or its cell of a `ButtonRow`. */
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
  const isNarrow = useIsNarrow();
  const labelColor = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isOpaqueWhenDisabled
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        isFlexible && styles.flexible,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[labelColor]} />}
      {icon && !isBusy && !isNarrow && <Icon name={icon} color={labelColor} />}
      <AppText variant="strong" color={labelColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Buttons of equal width, which stack when large text leaves no room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Grid columnCount={Children.toArray(children).length} gap="x2">
      {children}
    </Grid>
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
  disabled: { borderColor: palette.divider, backgroundColor: palette.inset },
  flexible: { flexGrow: 1, flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  outlinedIconButton: { minWidth: TARGET_SIZE.primary, alignSelf: 'stretch' },
}));
