import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';
import { Dialog } from '../../components/base/Dialog';
import { OverlayHost } from '../../components/base/OverlayHost';
import { Toast } from '../../components/base/Toast';
import { hideToast, useDialogStore } from '../../store/system/dialogStore';

const TOAST_DURATION_MS = 3000;

/** Shows the dialog store's current dialog and toast over `children`. */
export function FeedbackHost({ children }: { children: ReactNode }): ReactElement {
  const dialog = useDialogStore((state) => state.dialogs[0]);
  const toast = useDialogStore((state) => state.toast);

  useEffect(() => {
    if (dialog) {
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(dialog.content.title);
    }
  }, [dialog]);

  useEffect(() => {
    if (!dialog || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dialog.close(null);
      return true;
    });
    return () => subscription.remove();
  }, [dialog]);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const overlay = (
    <>
      {toast && <Toast message={toast.message} />}
      {dialog && <Dialog key={dialog.content.title} {...dialog.content} onClose={dialog.close} />}
    </>
  );
  return (
    <OverlayHost overlay={overlay} dismissDialog={dialog && (() => dialog.close(null))}>
      {children}
    </OverlayHost>
  );
}
