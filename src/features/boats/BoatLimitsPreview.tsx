import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { boatInputSchema } from '../../../core/schemas/boat';
import { describeBoatLimits } from '../../../core/voice/describeBoatLimits';
import { translate } from '../../i18n/translate';
import { Notice } from '../../ui/Notice';

const boatProfileSchema = boatInputSchema.omit({ name: true });

/** The limits for the length and hull that the enclosing form currently holds. */
export function BoatLimitsPreview(): ReactElement {
  const profile = boatProfileSchema.safeParse(useWatch()).data;
  return (
    <Notice
      icon="waves"
      tone={profile ? 'info' : 'neutral'}
      message={profile ? describeBoatLimits(profile) : translate('boats.form.limitsHint')}
      testID="boatForm.limits"
    />
  );
}
