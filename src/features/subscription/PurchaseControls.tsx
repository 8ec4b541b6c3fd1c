import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import type { Billing, Plan } from '../../services/billing';
import { selectIsSignedIn, useSessionStore } from '../../store/sessionStore';
import {
  purchasePlan,
  restorePurchase,
  type SubscriptionOutcome,
} from '../../store/subscriptionActions';
import { SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../forms/useAsyncAction';

interface PurchaseControlsProps {
  billing: Billing;
  plan: Plan | undefined;
}

export function PurchaseControls({ billing, plan }: PurchaseControlsProps): ReactElement {
  const navigation = useNavigation();
  const isSignedIn = useSessionStore(selectIsSignedIn);
  const [outcome, setOutcome] = useState<SubscriptionOutcome | null>(null);

  const purchase = useAsyncAction(async () => {
    setOutcome(null);
    if (plan) setOutcome(await purchasePlan(billing, plan.id));
  });
  const restore = useAsyncAction(async () => {
    setOutcome(null);
    setOutcome(await restorePurchase(billing));
  });

  if (!isSignedIn) {
    return (
      <Button label={translate('paywall.signIn')} onPress={() => navigation.navigate('SignIn')} />
    );
  }
  return (
    <View style={styles.controls}>
      {outcome && <OutcomeNotice outcome={outcome} />}
      {plan && (
        <Text variant="caption" color="muted" align="center">
          {translate('paywall.terms', {
            price: plan.displayPrice,
            period: translate(`paywall.plans.${plan.period}.period`),
          })}
        </Text>
      )}
      <View>
        <Button
          label={translate('paywall.subscribe')}
          isLoading={purchase.isPending}
          disabled={!plan || restore.isPending || outcome?.kind === 'unverified'}
          onPress={purchase.run}
          testID="paywall.subscribe"
        />
        <Button
          variant="ghost"
          label={translate('paywall.restore')}
          isLoading={restore.isPending}
          disabled={purchase.isPending}
          onPress={restore.run}
          testID="paywall.restore"
        />
      </View>
    </View>
  );
}

function OutcomeNotice({ outcome }: { outcome: SubscriptionOutcome }): ReactElement | null {
  if (outcome.kind === 'subscribed') return null;
  const isError = ['failed', 'restoreFailed', 'rejected'].includes(outcome.kind);
  const message =
    outcome.kind === 'rejected' ? outcome.message : translate(`paywall.outcomes.${outcome.kind}`);
  return (
    <Notice
      isAnnounced
      tone={isError ? 'danger' : 'info'}
      message={message}
      testID="paywall.outcome"
    />
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.sm, marginBottom: -SPACING.sm } });
