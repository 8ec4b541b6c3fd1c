import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import type { OnboardingStep } from '../../store/sessionStore';
import { SPACING } from '../../theme/tokens';
import { Text } from '../../ui/Text';

export function StepHeading({ step }: { step: OnboardingStep }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="title" role="heading" align="center">
        {translate(`onboarding.${step}.title`)}
      </Text>
      <Text color="muted" align="center">
        {translate(`onboarding.${step}.message`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
});
