import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Covers the map within the safe area. Touches that miss `children` reach the map. */
export function ControlLayer({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return <View style={[styles.layer, { top, left, right }]}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', bottom: 0, zIndex: 1, pointerEvents: 'box-none' },
});
