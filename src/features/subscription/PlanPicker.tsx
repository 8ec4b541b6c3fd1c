import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PlanSelection } from './usePlans';
import { translate } from '../../i18n/translate';
import type { Plan } from '../../services/billing';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { LoadingState } from '../../ui/LoadingState';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

const MONTHS_PER_YEAR = 12;

/** Rounds down, so that the saving is never overstated. */
function getSavingPercent(plan: Plan, plans: readonly Plan[]): number {
  const monthlyPlan = plans.find(({ period }) => period === 'monthly');
  if (plan.period !== 'annual' || !monthlyPlan) return 0;
  return Math.floor(100 * (1 - plan.price / (monthlyPlan.price * MONTHS_PER_YEAR)));
}

export function PlanPicker({
  plans,
  selectedPlan,
  selectPlan,
  reloadPlans,
}: PlanSelection): ReactElement {
  const styles = useStyles();
  if (!plans) return <LoadingState label={translate('paywall.loading')} />;
  if (plans.length === 0) {
    const action = { label: translate('common.retry'), onPress: reloadPlans };
    return <Notice tone="danger" message={translate('paywall.plansFailed')} action={action} />;
  }
  return (
    <View role="radiogroup" aria-label={translate('paywall.plans.label')} style={styles.plans}>
      {plans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          savingPercent={getSavingPercent(plan, plans)}
          isSelected={plan === selectedPlan}
          onPress={() => selectPlan(plan.id)}
        />
      ))}
    </View>
  );
}

interface PlanCardProps {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
}

function PlanCard({ plan, savingPercent, isSelected, onPress }: PlanCardProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isActive={isSelected}
      onPress={onPress}
      style={[styles.plan, isSelected && styles.selectedPlan, isLargeText && styles.fullWidth]}
      testID={`paywall.plan.${plan.period}`}
    >
      <View style={styles.titleRow}>
        <Text variant="button">{translate(`paywall.plans.${plan.period}.title`)}</Text>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'accent' : 'inputBorder'}
        />
      </View>
      <Text variant="figure">{plan.displayPrice}</Text>
      <Text variant="caption" color="muted">
        {translate(`paywall.plans.${plan.period}.period`)}
        {savingPercent > 0 && (
          <Text variant="captionStrong" color="accent">
            {` · ${translate('paywall.plans.saving', { percent: savingPercent })}`}
          </Text>
        )}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  plan: { flexGrow: 1, flexBasis: '40%', gap: 0, padding: SPACING.md },
  fullWidth: { flexBasis: '100%' },
  selectedPlan: { backgroundColor: colors.accentFill },
  titleRow: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING.xs },
}));
