import { noop } from 'es-toolkit';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { Unsubscribe } from '../../types/ports.types';

interface OverlayProps {
  /** The app's dialog and toast. */
  overlay: ReactNode;
  /** Undefined while the overlay has no dialog. */
  dismissDialog: (() => void) | undefined;
}

interface OverlayState extends OverlayProps {
  topOutletId: string | undefined;
  registerOutlet: (outletId: string) => Unsubscribe;
}

const OverlayContext = createContext<OverlayState>({
  overlay: null,
  dismissDialog: undefined,
  topOutletId: undefined,
  registerOutlet: () => noop,
});

/** iOS presents one Modal at a time, so the overlay is a plain view in the topmost outlet. */
export function OverlayHost({
  overlay,
  dismissDialog,
  children,
}: OverlayProps & { children: ReactNode }): ReactElement {
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);
  const state = useMemo(
    () => ({ overlay, dismissDialog, topOutletId: outletIds.at(-1), registerOutlet }),
    [overlay, dismissDialog, outletIds, registerOutlet],
  );
  return (
    <OverlayContext value={state}>
      <OverlayOutlet>{children}</OverlayOutlet>
    </OverlayContext>
  );
}

/** Android sends Back to an open Modal and not to `BackHandler`, so the Modal passes it on. */
export function useDialogDismissal(): OverlayProps['dismissDialog'] {
  return useContext(OverlayContext).dismissDialog;
}

/** Wrap the content of every Modal in one. */
export function OverlayOutlet({ children }: { children: ReactNode }): ReactElement {
  const outletId = useId();
  const { overlay, dismissDialog, topOutletId, registerOutlet } = useContext(OverlayContext);
  useEffect(() => registerOutlet(outletId), [outletId, registerOutlet]);
  const isTopOutlet = topOutletId === outletId;
  const isCovered = dismissDialog !== undefined || !isTopOutlet;
  return (
    <>
      <View collapsable={false} aria-hidden={isCovered} style={styles.content}>
        {children}
      </View>
      {isTopOutlet && overlay}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
