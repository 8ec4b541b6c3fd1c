import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeContext';
import { Card } from '../../ui/Card';
import { LaunchKindGlyph } from '../../ui/LaunchKindGlyph';
import { VerdictChip } from '../../ui/VerdictChip';

const LAND_PATH =
  'M-5 -5H62C48 30 70 55 62 90S84 140 70 160S30 172 -5 196z' +
  'M-5 224C35 196 66 186 82 200S78 250 96 285H-5z' +
  'M166 -5H200C204 35 214 70 214 104Q213 126 192 120C166 110 182 50 166 -5z' +
  'M196 178Q214 156 226 180C234 215 238 250 250 285H200C204 245 182 205 196 178z';
const ROUTE_PATH = 'M66 122C110 142 126 120 120 72M66 122C140 162 262 160 280 100';
const SWELL_PATH = ['M262 26', 'M304 150', 'M266 196', 'M298 240']
  .map((start) => `${start}q4 -5 8 0t8 0t8 0t8 0`)
  .join('');

/** An imaginary harbor, where one ramp reaches two waterways with different verdicts. */
export function HarborIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Card aria-hidden style={styles.card}>
      <Svg width="100%" height="100%" viewBox="0 0 360 280" preserveAspectRatio="none">
        <Rect width={360} height={280} fill={colors.accent} opacity={0.2} />
        <Path d={LAND_PATH} fill={colors.card} stroke={colors.inputBorder} strokeOpacity={0.5} />
        <G fill="none" stroke={colors.accent} strokeLinecap="round">
          <Path d={ROUTE_PATH} strokeWidth={3} strokeDasharray="0.1 8" />
          <Path d={SWELL_PATH} strokeWidth={2} opacity={0.45} />
        </G>
      </Svg>
      <View style={styles.ramp}>
        <LaunchKindGlyph kind="ramp" size={48} />
      </View>
      <View style={styles.marina}>
        <LaunchKindGlyph kind="marina" size={36} />
      </View>
      <View style={styles.shelteredVerdict}>
        <VerdictChip verdict="go" size="small" />
      </View>
      <View style={styles.openWaterVerdict}>
        <VerdictChip verdict="caution" size="small" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { aspectRatio: 360 / 280, padding: 0, overflow: 'hidden' },
  ramp: { position: 'absolute', left: '11%', top: '34%' },
  marina: { position: 'absolute', left: '48%', top: '72%' },
  shelteredVerdict: { position: 'absolute', left: '24%', top: '12%' },
  openWaterVerdict: { position: 'absolute', right: '7%', top: '22%' },
});
