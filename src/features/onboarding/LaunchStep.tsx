import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HarborIllustration } from './HarborIllustration';
import { OnboardingHeader } from './OnboardingHeader';
import { StepHeading } from './StepHeading';
import { translate } from '../../i18n/translate';
import { finishOnboarding } from '../../store/sessionStore';
import { SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';

export function LaunchStep(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      width="narrow"
      header={<OnboardingHeader step="launch" onSkip={finishOnboarding} />}
      footer={
        <Button
          icon="magnify"
          label={translate('onboarding.launch.action')}
          onPress={() => navigation.navigate('LaunchSearch', { isOnboarding: true })}
          testID="onboarding.findLaunch"
        />
      }
      contentStyle={styles.content}
      testID="onboarding.launch"
    >
      <HarborIllustration />
      <StepHeading step="launch" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.xl },
});
