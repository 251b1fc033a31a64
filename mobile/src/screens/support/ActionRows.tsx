import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/base/Banner';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { getActionText } from '../../constants/troubleshooting/actions';
import { useHasAdvancedRole } from '../../hooks/useHasAdvancedRole';
import { useRemedyAction } from '../../hooks/useRemedyAction';
import { SPACE, usePalette } from '../../theme';
import type { RemedyAction } from '../../types/troubleshooting.types';

export function ActionRow({
  action,
  jobId,
}: {
  action: RemedyAction;
  jobId?: string;
}): ReactElement {
  const palette = usePalette();
  const { label, icon, hint, progress } = getActionText(action);
  const { runAction, isRunning, outcome } = useRemedyAction(action, jobId);
  return (
    <View aria-live="polite">
      <ListRow
        label={label}
        icon={icon}
        hint={isRunning ? progress : hint}
        accessory={isRunning ? <ActivityIndicator aria-hidden color={palette.action} /> : undefined}
        onPress={runAction}
      />
      {outcome && (
        <View style={styles.outcome}>
          <Banner {...outcome} />
        </View>
      )}
    </View>
  );
}

interface ActionRowsProps {
  title?: string;
  actions: readonly RemedyAction[];
  jobId?: string;
  /** A further row. */
  children?: ReactNode;
}

/** Omits the actions that the user's role may not run. */
export function ActionRows({
  title,
  actions,
  jobId,
  children,
}: ActionRowsProps): ReactElement | null {
  const canReboot = useHasAdvancedRole();
  const permittedActions = actions.filter((action) => action !== 'reboot' || canReboot);
  if (permittedActions.length === 0 && !children) {
    return null;
  }
  return (
    <ListGroup title={title}>
      {permittedActions.map((action) => (
        <ActionRow key={getActionText(action).label} action={action} jobId={jobId} />
      ))}
      {children}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingHorizontal: SPACE.x3, paddingBottom: SPACE.x3 },
});
