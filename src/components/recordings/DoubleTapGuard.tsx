import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 500;

interface Props {
  /** Changes whenever a tap rearranges `children`. */
  layoutKey: string;
  children: ReactNode;
}

/**
 * Ignores touches for `DOUBLE_TAP_MS` after `layoutKey` changes, so that the
 * second tap of a double tap cannot press a control that moved under the finger.
 */
const DoubleTapGuard = ({ layoutKey, children }: Props) => {
  const [debouncedKey, setDebouncedKey] = useState(layoutKey);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedKey(layoutKey), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [layoutKey]);

  return (
    // Without `collapsable`, each change of `pointerEvents` would re-parent the native children.
    <View
      collapsable={false}
      style={[styles.container, layoutKey !== debouncedKey && styles.blocked]}
    >
      {children}
    </View>
  );
};

export default DoubleTapGuard;

const styles = StyleSheet.create({
  container: { flex: 1 },
  blocked: { pointerEvents: 'none' },
});
