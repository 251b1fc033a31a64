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
  /** Hides the content under the overlay from screen readers. */
  isModal: boolean;
}

interface OverlayState extends OverlayProps {
  topOutletId: string | undefined;
  registerOutlet: (outletId: string) => Unsubscribe;
}

const OverlayContext = createContext<OverlayState>({
  overlay: null,
  isModal: false,
  topOutletId: undefined,
  registerOutlet: () => noop,
});

/** iOS presents one Modal at a time, so the overlay is a plain view in the topmost outlet. */
export function OverlayHost({
  overlay,
  isModal,
  children,
}: OverlayProps & { children: ReactNode }): ReactElement {
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);
  const state = useMemo(
    () => ({ overlay, isModal, topOutletId: outletIds.at(-1), registerOutlet }),
    [overlay, isModal, outletIds, registerOutlet],
  );
  return (
    <OverlayContext value={state}>
      <OverlayOutlet>{children}</OverlayOutlet>
    </OverlayContext>
  );
}

/** Wrap the content of every Modal in one. */
export function OverlayOutlet({ children }: { children: ReactNode }): ReactElement {
  const outletId = useId();
  const { overlay, isModal, topOutletId, registerOutlet } = useContext(OverlayContext);
  useEffect(() => registerOutlet(outletId), [outletId, registerOutlet]);
  const isTopOutlet = topOutletId === outletId;
  return (
    <>
      <View collapsable={false} aria-hidden={isModal || !isTopOutlet} style={styles.content}>
        {children}
      </View>
      {isTopOutlet && overlay}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
