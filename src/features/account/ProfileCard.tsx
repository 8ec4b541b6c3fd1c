import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { User } from '../../../core/schemas/account';
import { translate } from '../../i18n/translate';
import { openSubscriptionSettings } from '../../services/externalLinks';
import { SPACING } from '../../theme/tokens';
import { MenuCard } from '../../ui/MenuCard';
import { MenuRow } from '../../ui/MenuRow';
import { Text } from '../../ui/Text';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const navigation = useNavigation();
  return (
    <MenuCard>
      <View style={styles.identity}>
        <Text variant="label" color="muted">
          {translate('account.signedInAs')}
        </Text>
        <Text variant="section" testID="account.email">
          {user.email}
        </Text>
      </View>
      <MenuRow
        icon="star-circle"
        title={translate('account.plan.title')}
        value={translate(user.isPro ? 'account.plan.subscriber' : 'account.plan.free')}
        onPress={user.isPro ? undefined : () => navigation.navigate('Paywall')}
        testID="account.plan"
      />
      <MenuRow
        role="link"
        icon="credit-card"
        title={translate('account.plan.manage')}
        onPress={openSubscriptionSettings}
      />
    </MenuCard>
  );
}

const styles = StyleSheet.create({
  identity: { gap: SPACING.xs, paddingVertical: SPACING.lg },
});
