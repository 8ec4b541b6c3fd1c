import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { translate } from '../i18n/translate';
import { MAX_PINNED_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  action?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, action }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && (
        <View style={styles.back}>
          <IconButton
            icon="arrow-left"
            label={translate('common.back')}
            onPress={onBack}
            testID="header.back"
          />
        </View>
      )}
      <View style={styles.titles}>
        {title !== undefined && (
          <Text
            variant={onBack ? 'sheetTitle' : 'title'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

// The negative margins align the glyphs, not their touch targets, with the screen's gutter.
const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  back: { marginLeft: -SPACING.md },
  titles: { flex: 1 },
  action: { flexDirection: 'row', minWidth: SPACING.md, marginRight: -SPACING.md },
});
