import type { ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n/translate';
import { ONBOARDING_STEPS, type OnboardingStep } from '../../store/sessionStore';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MAX_PINNED_FONT_SCALE, SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

interface OnboardingHeaderProps {
  step: OnboardingStep;
  onSkip: () => void;
}

export function OnboardingHeader({ step, onSkip }: OnboardingHeaderProps): ReactElement {
  const styles = useStyles();
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  return (
    <View style={styles.header}>
      {ONBOARDING_STEPS.map((name, index) => (
        <View key={name} style={[styles.dot, index <= stepIndex && styles.filledDot]} />
      ))}
      <Text
        variant="label"
        color="muted"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.progress}
      >
        {translate('onboarding.progress', {
          number: stepIndex + 1,
          total: ONBOARDING_STEPS.length,
        })}
      </Text>
      <Button
        variant="ghost"
        label={translate('onboarding.skip')}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        onPress={onSkip}
        testID="onboarding.skip"
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginRight: -SPACING.md },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 2, borderColor: colors.accent },
  filledDot: { backgroundColor: colors.accent },
  progress: { flex: 1, marginLeft: SPACING.xs },
}));
