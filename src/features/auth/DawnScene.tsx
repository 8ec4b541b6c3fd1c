import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { BRAND_COLORS } from '../../theme/brandColors';
import { useTheme } from '../../theme/ThemeContext';
import { HULL_DRAWINGS, OUTBOARD_PATH } from '../boats/hullDrawings';

const BOAT = HULL_DRAWINGS.center_console;
const BUOY_PATH = 'M-11 0h22l-2 8h-18zM-3 -34h6v6h-6z';
const BUOY_FRAME_PATH = 'M-7 0l5 -28h4l5 28M-5 -10h10M-3.5 -19h7M0 -34v-7';
const GULLS_PATH = 'M52 52q6 -6 11 0q5 -6 11 0M82 34q4 -4 8 0q4 -4 8 0';

/** The water extends far past the view box, so that it spans a wide screen. */
function createWaterPath(y: number, halfWavelength: number, amplitude: number): string {
  const waves = `t${halfWavelength} 0`.repeat(Math.ceil(4000 / halfWavelength));
  return `M-1800 ${y}q${halfWavelength / 2} ${-amplitude} ${halfWavelength} 0${waves}V240H-1800z`;
}

/** A boat that passes a weather buoy at sunrise. Its nearest wave blends into the canvas. */
export function DawnScene(): ReactElement {
  const { colors } = useTheme();
  const { navy, blue, teal, white } = BRAND_COLORS;
  return (
    <Svg
      aria-hidden
      viewBox="0 0 390 220"
      preserveAspectRatio="xMidYMax meet"
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
    >
      <G fill={white}>
        <Circle cx={195} cy={128} r={122} opacity={0.07} />
        <Circle cx={195} cy={128} r={96} opacity={0.12} />
        <Circle cx={195} cy={128} r={72} opacity={0.92} />
      </G>
      <Path d={GULLS_PATH} fill="none" stroke={white} strokeWidth={2} strokeLinecap="round" />
      <Path d={createWaterPath(143, 30, 4)} fill={teal} />
      <G fill={navy} transform="translate(338 152) rotate(6)">
        <Path d={BUOY_PATH} />
        <Path d={BUOY_FRAME_PATH} fill="none" stroke={navy} strokeWidth={2} />
      </G>
      <G fill={navy} transform="translate(88 93) rotate(-3) scale(1.6)">
        <Path d={BOAT.fittings} />
        <Path d={BOAT.rails} fill="none" stroke={navy} strokeWidth={1.2} strokeLinecap="round" />
        <Path d={OUTBOARD_PATH} transform={BOAT.outboardTransform} />
        <Path d={BOAT.body} />
        <Path d={BOAT.trim} fill="none" stroke={teal} strokeWidth={0.8} />
      </G>
      <Path d={createWaterPath(162, 48, 8)} fill={blue} />
      <Path d={createWaterPath(183, 76, 12)} fill={navy} opacity={0.55} />
      <Path d={createWaterPath(206, 130, 16)} fill={colors.canvas} />
    </Svg>
  );
}
