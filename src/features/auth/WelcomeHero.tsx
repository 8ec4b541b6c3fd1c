import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DawnScene } from './DawnScene';
import { translate } from '../../i18n/translate';
import { BRAND_COLORS } from '../../theme/brandColors';
import { SPACING } from '../../theme/tokens';
import { Text } from '../../ui/Text';

const MARK_IMAGE = require('../../../assets/brand/splash.png') as number;
const SKY_COLORS = [
  BRAND_COLORS.navy,
  BRAND_COLORS.blue,
  BRAND_COLORS.teal,
  BRAND_COLORS.haze,
] as const;

export function WelcomeHero(): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={SKY_COLORS}
      locations={[0, 0.35, 0.62, 0.88]}
      style={[styles.hero, { paddingTop: insets.top }]}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={styles.brand}>
        <Image aria-hidden source={MARK_IMAGE} style={styles.mark} />
        <Text variant="title" role="heading" style={styles.name}>
          {translate('common.appName')}
        </Text>
      </View>
      <View style={styles.scene}>
        <DawnScene />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.xl,
  },
  mark: { width: 88, height: 88 },
  name: { color: BRAND_COLORS.white },
  // The overlap hides a seam of the gradient at fractional heights.
  scene: { flexGrow: 1, minHeight: 150, marginBottom: -1 },
});
