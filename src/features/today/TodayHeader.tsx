import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LaunchPickerSheet } from './LaunchPickerSheet';
import type { Favorite } from '../../../core/schemas/account';
import type { LaunchConditions } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { ShareButton } from '../conditions/ShareButton';
import { formatLaunchClock } from '../conditions/timeText';
import { formatTown, getFavoriteName } from '../launch/launchText';

/** The longest name that fits one line of a small phone at the full title size. */
const MAX_LARGE_TITLE_LENGTH = 16;

interface TodayHeaderProps {
  favorite: Favorite;
  launchConditions: LaunchConditions;
}

export function TodayHeader({ favorite, launchConditions }: TodayHeaderProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { snapshot, boatReport } = launchConditions;
  const name = getFavoriteName(favorite);
  const town = favorite.launch && formatTown(favorite.launch);
  const clock = snapshot && formatLaunchClock(snapshot);
  const subtitle = [town, clock].filter(Boolean).join(' · ');

  return (
    <View style={styles.header}>
      <Touchable
        accessibilityHint={translate('today.launchPicker.hint')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.picker}
        testID="today.launchPicker"
      >
        <View style={styles.titleRow}>
          <Text
            variant={name.length > MAX_LARGE_TITLE_LENGTH ? 'sheetTitle' : 'title'}

            style={styles.title}
          >
            {name}
          </Text>
          <Icon name="chevron-down" size={28} color="accent" />
        </View>
        <Text variant="caption" color="muted" testID="today.subtitle">
          {subtitle}
        </Text>
      </Touchable>
      {boatReport && (
        <View style={styles.share}>
          <ShareButton {...boatReport} />
        </View>
      )}
      <LaunchPickerSheet
        activeLaunchId={favorite.launchId}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.md,
  },
  share: { marginRight: -SPACING.md },
  picker: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
