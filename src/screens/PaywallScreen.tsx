import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';

import { FeatureList } from '../features/subscription/FeatureList';
import { PaywallHero } from '../features/subscription/PaywallHero';
import { PlanPicker } from '../features/subscription/PlanPicker';
import { PurchaseControls } from '../features/subscription/PurchaseControls';
import { usePlans } from '../features/subscription/usePlans';
import { useGoBack } from '../hooks/useGoBack';
import { translate } from '../i18n/translate';
import { getAdapters } from '../services/adapters';
import type { Billing } from '../services/billing';
import { selectIsSubscriber, useAccountStore } from '../store/accountStore';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

/** Closes itself once the account has a subscription, whether by purchase, restore or sign-in. */
export function PaywallScreen(): ReactElement {
  const isSubscriber = useAccountStore(selectIsSubscriber);
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const closePaywall = useEffectEvent(() => goBack());
  useEffect(() => {
    if (isSubscriber && isFocused) closePaywall();
  }, [isSubscriber, isFocused]);

  const { billing } = getAdapters();
  if (billing) return <SubscriptionOffer billing={billing} />;
  return (
    <PaywallLayout>
      <Notice tone="neutral" message={translate('paywall.unavailable')} />
    </PaywallLayout>
  );
}

function SubscriptionOffer({ billing }: { billing: Billing }): ReactElement {
  const selection = usePlans(billing);
  return (
    <PaywallLayout footer={<PurchaseControls billing={billing} plan={selection.selectedPlan} />}>
      <PlanPicker {...selection} />
    </PaywallLayout>
  );
}

function PaywallLayout({
  children,
  footer,
}: {
  children: ReactNode;
  footer?: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  return (
    <Screen
      title={translate('paywall.title')}
      onBack={goBack}
      width="narrow"
      footer={footer}
      testID="paywall.screen"
    >
      <PaywallHero />
      <Text variant="emptyTitle">{translate('paywall.heading')}</Text>
      <FeatureList />
      {children}
      <Text variant="caption" color="muted" align="center">
        {translate('paywall.freeNote')}
      </Text>
      <Button
        variant="ghost"
        label={translate('account.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
        testID="paywall.privacy"
      />
    </Screen>
  );
}
