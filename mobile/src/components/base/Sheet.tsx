import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, MAX_CONTENT_WIDTH, RADIUS, SPACE } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { OverlayOutlet, useDialogDismissal } from './OverlayHost';

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** Open while mounted. Mount one at a time. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dismissDialog = useDialogDismissal();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismissDialog ?? onClose}
    >
      <OverlayOutlet>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, { paddingTop: insets.top + SPACE.x6 }]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
            <View style={styles.handle} />
            <Row style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton label="Close" icon="x" onPress={onClose} />
            </Row>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? (
              <Column gap="x2" style={styles.footer}>
                {footer}
              </Column>
            ) : null}
          </View>
        </KeyboardAvoidingView>
      </OverlayOutlet>
    </Modal>
  );
}

const useStyles = createStyleHook((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH.oneColumn,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.page,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACE.x2,
    borderRadius: RADIUS.round,
    backgroundColor: palette.outline,
  },
  header: { paddingLeft: SPACE.x4, paddingRight: SPACE.x1 },
  title: { flex: 1 },
  content: { gap: SPACE.x4, padding: SPACE.x4, paddingTop: SPACE.x1 },
  footer: { padding: SPACE.x4, paddingTop: SPACE.x2 },
}));
