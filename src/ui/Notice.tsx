import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';
import { useTheme } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';

const TONES = {
  info: { defaultIcon: 'information', color: 'accent', fill: 'accentFill' },
  neutral: { defaultIcon: 'information', color: 'muted', fill: 'unknownFill' },
  caution: { defaultIcon: 'alert', color: 'caution', fill: 'cautionFill' },
  danger: { defaultIcon: 'alert-circle', color: 'nogo', fill: 'nogoFill' },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: ButtonAction;
  /** Has VoiceOver speak the notice when it appears. Defaults to true for `danger`. */
  isAnnounced?: boolean;
  testID?: string;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  isAnnounced = tone === 'danger',
  testID,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { defaultIcon, color, fill } = TONES[tone];
  return (
    <LiveRegion
      role={tone === 'danger' ? 'alert' : 'status'}
      announcement={isAnnounced ? message : null}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
      testID={testID}
    >
      <View style={styles.row}>
        <Icon name={icon ?? defaultIcon} color={color} />
        <View style={styles.text}>
          {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
          <Text>{message}</Text>
        </View>
      </View>
      {action && <Button {...action} variant="outlined" />}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.chip },
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
