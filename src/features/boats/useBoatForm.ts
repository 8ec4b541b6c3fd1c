import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { formatBoatLength } from '../../../core/boats/formatBoatLength';
import { type Boat, type BoatInput, boatInputSchema } from '../../../core/schemas/boat';
import { translate } from '../../i18n/translate';
import { addBoat, updateBoat } from '../../store/accountStore';
import { requestConfirmation } from '../../store/confirmationStore';
import { useFormSubmit } from '../forms/useFormSubmit';
import { requireNoticeAcknowledgment } from '../onboarding/requireNoticeAcknowledgment';

export type BoatFormValues = z.input<typeof boatInputSchema>;

interface BoatFormOptions {
  /** The boat to edit. Without it, the form adds a boat. */
  boat?: Boat;
  onSaved: () => void;
}

interface BoatForm {
  form: UseFormReturn<BoatFormValues, unknown, BoatInput>;
  submit: () => void;
}

export function useBoatForm({ boat, onSaved }: BoatFormOptions): BoatForm {
  const form = useForm({
    resolver: zodResolver(boatInputSchema),
    defaultValues: {
      name: boat?.name ?? '',
      lengthFt: boat ? formatBoatLength(boat.lengthFt) : '',
      hull: boat?.hull,
    },
  });

  const submit = useFormSubmit(form, async (input) => {
    if (!(await requireNoticeAcknowledgment())) return;
    await (boat ? updateBoat(boat.id, input) : addBoat(input));
    onSaved();
  });

  return { form, submit };
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: translate('boats.discard.title'),
    message: translate('boats.discard.message'),
    confirmLabel: translate('boats.discard.confirm'),
    cancelLabel: translate('boats.discard.cancel'),
    isDestructive: true,
  });
}
