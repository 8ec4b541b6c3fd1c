import { type ReactElement, useImperativeHandle } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { HullPicker } from './HullPicker';
import type { BoatFormValues } from './useBoatForm';
import { translate } from '../../i18n/translate';
import { FormField } from '../forms/FormField';

export function BoatFields(): ReactElement {
  const { control, setFocus } = useFormContext<BoatFormValues>();
  const { field, fieldState } = useController({ control, name: 'hull' });
  // The form focuses its first invalid field. The keyboard would cover the picker's error.
  useImperativeHandle(field.ref, () => ({ focus: () => Keyboard.dismiss() }));

  return (
    <>
      <FormField
        name="name"
        label={translate('boats.form.name')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('lengthFt')}
        testID="boatForm.name"
      />
      <FormField
        name="lengthFt"
        label={translate('boats.form.length')}
        hint={translate('boats.form.lengthHint')}
        // Numeric keypads have no ' or ". Android lacks this type and shows its full keyboard.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="done"
        testID="boatForm.length"
      />
      <HullPicker
        value={field.value}
        error={fieldState.error?.message}
        onChange={(hull) => {
          Keyboard.dismiss();
          field.onChange(hull);
        }}
      />
    </>
  );
}
