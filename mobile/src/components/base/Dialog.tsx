import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, RADIUS, SPACE, useIsNarrow } from '../../theme';
import type { DialogContent } from '../../types/dialog.types';
import { AppText } from './AppText';
import { TONE_ICONS } from './Banner';
import { Button } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconTile } from './Icon';
import { Column } from './Layout';

interface DialogProps extends DialogContent<string> {
  /** Receives the chosen action's id, or null for the dismiss button. */
  onClose: (actionId: string | null) => void;
}

export function Dialog({
  title,
  message,
  tone = 'action',
  icon,
  actions = [],
  dismissLabel = 'Close',
  onClose,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  return (
    <View
      accessibilityViewIsModal
      style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {!isNarrow && <IconTile name={icon ?? TONE_ICONS[tone]} tone={tone} size={44} />}
          <AppText role="heading" variant={isNarrow ? 'heading' : 'title'}>
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </ScrollView>
        <DoubleTapGuard>
          <Column gap="x2" style={styles.actions}>
            {actions.map((action, index) => {
              const variant = index === 0 ? 'primary' : 'secondary';
              return (
                <Button
                  key={action.id}
                  label={action.label}
                  variant={action.isDestructive ? 'destructive' : variant}
                  onPress={() => onClose(action.id)}
                />
              );
            })}
            <Button
              label={dismissLabel}
              variant={actions.length === 0 ? 'primary' : 'secondary'}
              onPress={() => onClose(null)}
            />
          </Column>
        </DoubleTapGuard>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.x5,
    backgroundColor: palette.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '92%',
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  content: { gap: SPACE.x3, padding: SPACE.x5, paddingBottom: SPACE.x2 },
  actions: { padding: SPACE.x5, paddingTop: SPACE.x3 },
}));
