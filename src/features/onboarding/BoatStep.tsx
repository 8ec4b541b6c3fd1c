import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { OnboardingHeader } from './OnboardingHeader';
import { StepHeading } from './StepHeading';
import { translate } from '../../i18n/translate';
import { finishOnboarding } from '../../store/sessionStore';
import { Screen } from '../../ui/Screen';
import { BoatFields } from '../boats/BoatFields';
import { BoatFormFooter } from '../boats/BoatFormFooter';
import { confirmDiscard, useBoatForm } from '../boats/useBoatForm';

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
          <BoatFormFooter submitLabel={translate('onboarding.boat.action')} onSubmit={submit} />
        }
        testID="onboarding.boat"
      >
        <StepHeading step="boat" />
        <BoatFields />
      </Screen>
    </FormProvider>
  );
}
