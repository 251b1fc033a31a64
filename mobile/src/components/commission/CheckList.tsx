import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CHECK_LABELS, VERIFIER_LABELS } from '../../domain/commissioning/checkLabels';
import { SPACE } from '../../theme';
import type { CheckResult } from '../../types/commissioning.types';
import type { StateAppearance } from '../../types/theme.types';
import { AppText } from '../base/AppText';
import { IconTile } from '../base/Icon';
import { Column, Row } from '../base/Layout';
import { ListGroup } from '../base/ListGroup';

const STATUS_APPEARANCES: Record<CheckResult['status'], StateAppearance> = {
  pending: { label: 'To do', tone: 'neutral', icon: 'circle' },
  running: { label: 'Waiting', tone: 'action', icon: 'clock' },
  needsConfirmation: { label: 'Your turn', tone: 'caution', icon: 'help-circle' },
  passed: { label: 'Passed', tone: 'good', icon: 'check' },
  failed: { label: 'Failed', tone: 'fault', icon: 'x' },
};

const CONFIRMED_APPEARANCE: StateAppearance = {
  label: 'Confirmed',
  tone: 'good',
  icon: 'user-check',
};

function CheckRow({ check }: { check: CheckResult }): ReactElement {
  const isConfirmedByInstaller = check.verifiedBy === 'installer';
  const { label, tone, icon } = isConfirmedByInstaller
    ? CONFIRMED_APPEARANCE
    : STATUS_APPEARANCES[check.status];
  return (
    <Row role="group" aria-label={`${CHECK_LABELS[check.id]} check`} style={styles.row}>
      <IconTile name={icon} tone={tone} size={32} />
      <Column gap="x1" isFlexible>
        <Row isSpread>
          <AppText variant="strong">{CHECK_LABELS[check.id]}</AppText>
          <AppText variant="monoSmall" color={tone}>
            {label}
          </AppText>
        </Row>
        {check.status === 'passed' && (
          <AppText variant="caption" color="textSecondary">
            {isConfirmedByInstaller ? VERIFIER_LABELS.installer : check.detail}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

export function CheckList({ checks }: { checks: readonly CheckResult[] }): ReactElement {
  return (
    <ListGroup title="Checks">
      {checks.map((check) => (
        <CheckRow key={check.id} check={check} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.x4, paddingVertical: SPACE.x2 },
});
