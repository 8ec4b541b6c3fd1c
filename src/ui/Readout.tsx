import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Text } from './Text';
import type { ColorName } from '../theme/palettes';

interface ReadoutProps {
  label: string;
  /** Null renders a dash without the unit. */
  value: string | null;
  unit?: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Readout({ label, value, unit, color, style, testID }: ReadoutProps): ReactElement {
  const hasValue = value !== null;
  return (
    <View style={style} testID={testID}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="figure" color={hasValue ? color : 'muted'}>
        {value ?? '—'}
        {hasValue && Boolean(unit) && <Text variant="control" color="muted">{` ${unit}`}</Text>}
      </Text>
    </View>
  );
}
