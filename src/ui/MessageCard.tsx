import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface MessageCardProps {
  icon: IconName;
  message: string;
  testID?: string;
}

/** The empty state of one section of a screen. */
export function MessageCard({ icon, message, testID }: MessageCardProps): ReactElement {
  return (
    <Card style={styles.card} testID={testID}>
      <Icon name={icon} color="muted" />
      <Text style={styles.message}>{message}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
});
