import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { LAUNCH_GLYPH_PATHS, LAUNCH_GLYPH_STROKE_WIDTH } from './launchGlyphPaths';
import type { LaunchKind } from '../../core/schemas/launch';
import { useTheme } from '../theme/ThemeContext';

interface LaunchKindGlyphProps {
  kind: LaunchKind;
  size?: number;
  testID?: string;
}

/** Hidden from screen readers: the text beside it names the kind. */
export function LaunchKindGlyph({ kind, size = 40, testID }: LaunchKindGlyphProps): ReactElement {
  const { colors } = useTheme();
  const paths = LAUNCH_GLYPH_PATHS[kind];
  return (
    <View aria-hidden testID={testID}>
      <Svg width={size} height={size} viewBox="-6 -6 36 36">
        <Circle cx={12} cy={12} r={18} fill={kind === 'ramp' ? colors.accent : colors.marina} />
        <Path d={paths.fill} fill={colors.onAccent} />
        <Path
          d={paths.stroke}
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={LAUNCH_GLYPH_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
