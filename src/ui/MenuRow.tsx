import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { SPACING } from '../theme/tokens';

interface MenuRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron. Must not be interactive, because the row is one control. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  isDestructive?: boolean;
  role?: 'button' | 'link' | 'radio';
  testID?: string;
}

export function MenuRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  isChecked,
  isDestructive = false,
  role = isChecked === undefined ? 'button' : 'radio',
  testID,
}: MenuRowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined && role !== 'radio';
  const content = (
    <>
      {role === 'radio' && (
        <Icon
          name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          color={isChecked ? 'accent' : 'inputBorder'}
        />
      )}
      {icon && <Icon name={icon} color={isDestructive ? 'nogo' : 'accent'} />}
      {leading}
      <View style={styles.text}>
        <Text variant="button" color={isDestructive ? 'nogo' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="muted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && (
        <Icon name={role === 'link' ? 'open-in-new' : 'chevron-right'} color="muted" />
      )}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
      testID={testID}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  value: { maxWidth: '55%' },
});
