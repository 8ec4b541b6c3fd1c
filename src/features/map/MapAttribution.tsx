import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import { Text } from '../../ui/Text';

/** Keeps the line from covering the map. The Credits screen repeats it at any size. */
const MAX_FONT_SCALE = 1.4;

export function MapAttribution(): ReactElement {
  const styles = useStyles();
  return (
    <Text
      variant="finePrint"
      color="muted"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.attribution}
      testID="map.attribution"
    >
      {translate('map.attribution')}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  attribution: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    borderTopRightRadius: SPACING.sm,
    backgroundColor: colors.canvas,
  },
}));
