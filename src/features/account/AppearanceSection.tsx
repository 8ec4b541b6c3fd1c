import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import { setAppearance, usePreferencesStore } from '../../store/preferencesStore';
import { APPEARANCES } from '../../theme/palettes';
import { SPACING } from '../../theme/tokens';
import { Pill } from '../../ui/Pill';
import { SectionHeading } from '../../ui/SectionHeading';

export function AppearanceSection(): ReactElement {
  const selectedAppearance = usePreferencesStore((state) => state.appearance);
  const title = translate('account.appearance.title');
  return (
    <>
      <SectionHeading title={title} />
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {APPEARANCES.map((appearance) => (
          <Pill
            key={appearance}
            role="radio"
            label={translate(`account.appearance.${appearance}`)}
            isSelected={appearance === selectedAppearance}
            onPress={() => setAppearance(appearance)}
            testID={`account.appearance.${appearance}`}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
