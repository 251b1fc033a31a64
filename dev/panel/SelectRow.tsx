import { AppText } from '@boresight/mobile/src/components/base/AppText';
import { Row } from '@boresight/mobile/src/components/base/Layout';
import { RADIUS, SPACE, usePalette } from '@boresight/mobile/src/theme';
import { isEqual } from 'es-toolkit';
import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** One row of the panel: each option's text, and the settings that choosing it applies. */
export interface Choice<Settings> {
  label: string;
  options: Record<string, Partial<Settings>>;
}

interface SelectRowProps<Settings> extends Choice<Settings> {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

export function SelectRow<Settings>({
  label,
  options,
  settings,
  onChange,
}: SelectRowProps<Settings>): ReactElement {
  const { inset, outline, text } = usePalette();
  const selectedName = Object.keys(options).find((name) =>
    isEqual(settings, { ...settings, ...options[name] }),
  );
  return (
    <Row isSpread style={styles.row}>
      <AppText>{label}</AppText>
      <select
        aria-label={label}
        value={selectedName ?? ''}
        onChange={(event) => onChange(options[event.target.value] ?? {})}
        style={{ ...selectStyle, color: text, background: inset, border: `1px solid ${outline}` }}
      >
        {selectedName === undefined && <option value="">Other</option>}
        {Object.keys(options).map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </Row>
  );
}

const selectStyle: CSSProperties = {
  width: 220,
  height: 36,
  paddingInline: SPACE.x2,
  borderRadius: RADIUS.control,
  fontSize: 15,
};

const styles = StyleSheet.create({
  row: { paddingLeft: SPACE.x4, padding: SPACE.x2 },
});
