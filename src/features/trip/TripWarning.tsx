import type { ReactElement } from 'react';

import type { TripStatus } from './useTripStatus';
import { translate } from '../../i18n/translate';
import { type PushProblem, usePushStore } from '../../store/pushStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MAX_PINNED_FONT_SCALE, SPACING } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { LiveRegion } from '../../ui/LiveRegion';
import { Text } from '../../ui/Text';

function getWarning(
  monitoring: TripStatus['monitoring'],
  pushProblem: PushProblem | null,
): string | null {
  if (monitoring === 'stopped') return null;
  if (monitoring === 'lostContact' || monitoring === 'overdue')
    return translate('trip.banner.silence');
  return pushProblem && translate(`trip.noAlerts.${pushProblem}`);
}

/** The banner's last line, shown whenever an alert might not arrive. */
export function TripWarning({ monitoring }: Pick<TripStatus, 'monitoring'>): ReactElement | null {
  const styles = useStyles();
  const pushProblem = usePushStore((state) => state.problem);
  const warning = getWarning(monitoring, pushProblem);
  if (warning === null) return null;
  return (
    <LiveRegion role="alert" announcement={warning} style={styles.row} testID="trip.warning">
      <Icon name="bell-off" size={18} />
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.text}
      >
        {warning}
      </Text>
    </LiveRegion>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
}));
