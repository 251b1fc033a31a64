import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  createStyleHook,
  MONOSPACE_FONT,
  RADIUS,
  SPACE,
  TARGET_SIZE,
  TEXT_STYLES,
  usePalette,
} from '../../theme';
import type { IconName } from '../../types/theme.types';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` as the accessible name only, as for a search field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  unit?: string;
  icon?: IconName;
  /** A control at the end of the box. */
  accessory?: ReactNode;
  isMonospace?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  unit,
  icon,
  accessory,
  isMonospace,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Column gap="x1">
      {!isLabelHidden && <AppText variant="strong">{label}</AppText>}
      <Row
        gap="x1"
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textSecondary" />
          </View>
        )}
        <TextInput
          {...inputProps}
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.textSecondary}
          // iOS scrolls a multiline field above the keyboard only if it does not scroll itself.
          scrollEnabled={!inputProps.multiline}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isMonospace && styles.monospace,
            inputProps.multiline && styles.multiline,
          ]}
        />
        {unit !== undefined && (
          <AppText color="textSecondary" style={styles.unit}>
            {unit}
          </AppText>
        )}
        {accessory}
        {secureTextEntry && (
          <IconButton
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            icon={isRevealed ? 'eye-off' : 'eye'}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
      {error !== undefined && (
        <Row gap="x1" role="alert" aria-live="polite">
          <Icon name="alert-circle" color="fault" size={16} />
          <AppText variant="caption" color="fault">
            {error}
          </AppText>
        </Row>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  box: {
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: {
    outlineWidth: 2,
    outlineOffset: -1,
    outlineStyle: 'solid',
    outlineColor: palette.action,
  },
  invalid: { borderColor: palette.fault, outlineColor: palette.fault },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE.standard + 2,
    padding: SPACE.x3,
    fontSize: TEXT_STYLES.body.fontSize,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  icon: { marginLeft: SPACE.x3, marginRight: -SPACE.x2 },
  monospace: { fontFamily: MONOSPACE_FONT },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  unit: { flexShrink: 0, paddingRight: SPACE.x3 },
}));
