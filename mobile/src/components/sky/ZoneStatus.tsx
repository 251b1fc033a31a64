import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { VERIFIER_LABELS } from '../../domain/commissioning/checkLabels';
import { SPACE } from '../../theme';
import type { Verifier } from '../../types/commissioning.types';
import type { StateAppearance } from '../../types/theme.types';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Row } from '../base/Layout';

interface ZoneStatusProps {
  isSaved: boolean;
  /** Who confirmed that the terminal holds the saved zones. */
  verifier: Verifier | undefined;
}

/** Zones protect people only once a terminal holds them, so both stages are always shown. */
export function ZoneStatus({ isSaved, verifier }: ZoneStatusProps): ReactElement {
  const stages: StateAppearance[] = [
    isSaved
      ? { label: 'Saved on this phone', tone: 'good', icon: 'check-circle' }
      : { label: 'Draft, not saved', tone: 'caution', icon: 'edit-3' },
    isSaved && verifier
      ? { label: VERIFIER_LABELS[verifier], tone: 'good', icon: 'check-circle' }
      : { label: 'Not on the terminal', tone: 'neutral', icon: 'circle' },
  ];
  return (
    <Row gap="x2" isSpread aria-live="polite" style={styles.row}>
      {stages.map(({ label, tone, icon }) => (
        <Row key={label} gap="x1" style={styles.stage}>
          <Icon name={icon} color={tone} size={16} />
          <AppText variant="caption" color={tone}>
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.x4, paddingVertical: SPACE.x3 },
  stage: { maxWidth: '100%' },
});
