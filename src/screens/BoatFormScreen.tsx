import { type ReactElement, useState } from 'react';

import { BoatEditor } from '../features/boats/BoatEditor';
import { FormScreen } from '../features/forms/FormScreen';
import { translate } from '../i18n/translate';
import type { RootScreenProps } from '../routes';
import { useAccountStore } from '../store/accountStore';
import { EmptyState } from '../ui/EmptyState';

export function BoatFormScreen({ route }: RootScreenProps<'BoatForm'>): ReactElement {
  const boatId = route.params?.boatId;
  // Read once, so that an account refresh cannot replace a form that is being edited.
  const [boat] = useState(() => useAccountStore.getState().boats.find(({ id }) => id === boatId));

  if (boatId !== undefined && !boat) {
    return (
      <FormScreen>
        <EmptyState icon="sail-boat" title={translate('boats.form.missing')} />
      </FormScreen>
    );
  }
  return <BoatEditor boat={boat} />;
}
