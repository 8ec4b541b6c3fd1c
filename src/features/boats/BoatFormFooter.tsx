import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { boatInputSchema } from '../../../core/schemas/boat';
import { describeBoatLimits } from '../../../core/voice/describeBoatLimits';
import { Notice } from '../../ui/Notice';
import { SubmitButton } from '../forms/SubmitButton';

const boatProfileSchema = boatInputSchema.omit({ name: true });

interface BoatFormFooterProps {
  submitLabel: string;
  onSubmit: () => void;
}

/** The limits for the length and hull entered so far, above the submit button. */
export function BoatFormFooter({ submitLabel, onSubmit }: BoatFormFooterProps): ReactElement {
  const profile = boatProfileSchema.safeParse(useWatch()).data;
  return (
    <>
      {profile && (
        <Notice icon="waves" message={describeBoatLimits(profile)} testID="boatForm.limits" />
      )}
      <SubmitButton label={submitLabel} onPress={onSubmit} testID="boatForm.save" />
    </>
  );
}
