import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { usePreferencesStore } from '../../store/preferencesStore';
import { BRAND_COLORS } from '../../theme/brandColors';
import { RADIUS } from '../../theme/tokens';
import { DawnScene } from '../auth/DawnScene';

const MIN_WINDOW_HEIGHT = 780;
const SKY_COLORS = [BRAND_COLORS.blue, BRAND_COLORS.teal, BRAND_COLORS.haze] as const;

/** Omitted where it would push the plans out of view, or spoil night vision. */
export function PaywallHero(): ReactElement | null {
  const { height } = useWindowDimensions();
  const appearance = usePreferencesStore((state) => state.appearance);
  if (height < MIN_WINDOW_HEIGHT || appearance === 'redNight') return null;
  return (
    <LinearGradient colors={SKY_COLORS} style={styles.hero}>
      <DawnScene />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    minHeight: 100,
    maxHeight: 220,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
});
