import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 200;

/** Ignores touches just after it mounts, so that a double tap cannot press what the first tap opened. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isGuarding, setIsGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View collapsable={false} style={isGuarding && styles.guarding}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  guarding: { pointerEvents: 'box-only' },
});
