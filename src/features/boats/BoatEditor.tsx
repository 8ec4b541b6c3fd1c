import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { FormProvider } from 'react-hook-form';

import { BoatFields } from './BoatFields';
import { BoatFormFooter } from './BoatFormFooter';
import { confirmAndDeleteBoat } from './confirmAndDeleteBoat';
import { confirmDiscard, useBoatForm } from './useBoatForm';
import type { Boat } from '../../../core/schemas/boat';
import { useGoBack } from '../../hooks/useGoBack';
import { translate } from '../../i18n/translate';
import { MAX_PINNED_FONT_SCALE } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { MenuCard } from '../../ui/MenuCard';
import { MenuRow } from '../../ui/MenuRow';
import { FormScreen } from '../forms/FormScreen';

/** Edits `boat`, or adds a boat when it is undefined. */
export function BoatEditor({ boat }: { boat: Boat | undefined }): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isFinishedRef = useRef(false);

  function finishEditing(): void {
    isFinishedRef.current = true;
    // The user can leave while a request is in flight.
    if (navigation.isFocused()) goBack();
  }

  async function deleteAndFinish(editedBoat: Boat): Promise<void> {
    if (await confirmAndDeleteBoat(editedBoat)) finishEditing();
  }

  const { form, submit } = useBoatForm({ boat, onSaved: finishEditing });

  usePreventRemove(form.formState.isDirty, ({ data }) => {
    if (isFinishedRef.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={translate(boat ? 'boats.form.editTitle' : 'boats.add')}
        onBack={undefined}
        headerAction={
          <Button
            variant="ghost"
            label={translate('common.cancel')}
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            onPress={goBack}
            testID="boatForm.cancel"
          />
        }
        footer={<BoatFormFooter submitLabel={translate('common.save')} onSubmit={submit} />}
        testID="boatForm.screen"
      >
        <BoatFields />
        {boat && (
          <MenuCard>
            <MenuRow
              isDestructive
              icon="delete"
              title={translate('boats.delete.button')}
              trailing={null}
              onPress={() => void deleteAndFinish(boat)}
              testID="boatForm.delete"
            />
          </MenuCard>
        )}
      </FormScreen>
    </FormProvider>
  );
}
