import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import {
  DRAWING_HEIGHT,
  DRAWING_WIDTH,
  HULL_DRAWINGS,
  OUTBOARD_PATH,
  WATER_PATH,
} from './hullDrawings';
import type { Hull } from '../../../core/schemas/boat';
import type { ColorName } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';

interface HullSilhouetteProps {
  hull: Hull;
  width: number;
  color: ColorName;
}

export function HullSilhouette({ hull, width, color }: HullSilhouetteProps): ReactElement {
  const { colors } = useTheme();
  const { body, trim, fittings, rails, outboardTransform } = HULL_DRAWINGS[hull];
  const hullColor = colors[color];

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * DRAWING_HEIGHT) / DRAWING_WIDTH}
      viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}
    >
      <G fill="none" strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
        <G opacity={0.55}>
          <Path d={fittings} fill={hullColor} />
          <Path d={rails} stroke={hullColor} />
          <Path d={WATER_PATH} stroke={hullColor} />
        </G>
        <Path d={OUTBOARD_PATH} fill={hullColor} transform={outboardTransform} />
        <Path d={body} fill={hullColor} />
        <Path d={trim} stroke={colors.card} strokeWidth={1} />
      </G>
    </Svg>
  );
}
