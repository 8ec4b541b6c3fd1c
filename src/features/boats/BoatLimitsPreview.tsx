import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { boatInputSchema } from '../../../core/schemas/boat';
import { describeBoatLimits } from '../../../core/voice/describeBoatLimits';
import { Notice } from '../../ui/Notice';

const boatProfileSchema = boatInputSchema.omit({ name: true });

/** The limits for the length and hull that the enclosing form currently holds. */
export function BoatLimitsPreview(): ReactElement | null {
  const profile = boatProfileSchema.safeParse(useWatch()).data;
  if (!profile) return null;
  return <Notice icon="waves" message={describeBoatLimits(profile)} testID="boatForm.limits" />;
}
