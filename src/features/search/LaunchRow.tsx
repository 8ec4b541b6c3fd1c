import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ListedLaunch } from './listItems';
import { translate } from '../../i18n/translate';
import { useTheme } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { LaunchKindGlyph } from '../../ui/LaunchKindGlyph';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { formatTown } from '../launch/launchText';

interface LaunchRowProps {
  launch: ListedLaunch;
  isSaving: boolean;
  onPress: () => void;
  testID: string;
}

/** Tenths of a mile below 10 miles, whole miles from there. */
function formatMiles(distanceMi: number): string {
  return distanceMi < 9.95 ? distanceMi.toFixed(1) : Math.round(distanceMi).toLocaleString('en-US');
}

export function LaunchRow({ launch, isSaving, onPress, testID }: LaunchRowProps): ReactElement {
  const { colors } = useTheme();
  const { name, kind, waterwayName, distanceMi } = launch;
  const details = [translate(`launchKind.${kind}`), formatTown(launch), waterwayName];
  const miles = distanceMi === null ? null : formatMiles(distanceMi);
  const spokenDistance = miles && translate('search.spokenDistance', { miles });

  return (
    <Touchable
      aria-label={[name, ...details, spokenDistance].filter(Boolean).join(', ')}
      aria-busy={isSaving}
      onPress={onPress}
      style={styles.row}
      testID={testID}
    >
      <LaunchKindGlyph kind={kind} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="button" style={styles.text}>
            {name}
          </Text>
          {miles !== null && (
            <Text variant="control" color="muted">
              {translate('search.distance', { miles })}
            </Text>
          )}
        </View>
        <Text variant="caption" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {isSaving && <ActivityIndicator aria-hidden color={colors.accent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
});
