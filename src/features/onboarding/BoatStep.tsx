import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { OnboardingHeader } from './OnboardingHeader';
import { StepHeading } from './StepHeading';
import { translate } from '../../i18n/translate';
import { finishOnboarding } from '../../store/sessionStore';
import { Screen } from '../../ui/Screen';
import { BoatFields } from '../boats/BoatFields';
import { BoatLimitsPreview } from '../boats/BoatLimitsPreview';
import { confirmDiscard, useBoatForm } from '../boats/useBoatForm';
import { SubmitButton } from '../forms/SubmitButton';

export function BoatStep(): ReactElement {
  const { form, submit } = useBoatForm({ onSaved: finishOnboarding });
  const { isDirty } = form.formState;

  async function skipStep(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) finishOnboarding();
  }

  return (
    <FormProvider {...form}>
      <Screen
        width="narrow"
        header={<OnboardingHeader step="boat" onSkip={() => void skipStep()} />}
        footer={
          <>
            <BoatLimitsPreview />
            <SubmitButton
              label={translate('onboarding.boat.action')}
              onPress={submit}
              testID="boatForm.save"
            />
          </>
        }
        testID="onboarding.boat"
      >
        <StepHeading step="boat" />
        <BoatFields />
      </Screen>
    </FormProvider>
  );
}
