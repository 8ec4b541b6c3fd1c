import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './device';

export async function pressElement(element: ReturnType<typeof screen.getByRole>) {
  await userEvent.press(element);
  await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
  return pressElement(screen.getByRole('button', { name }));
}

export function pressTestId(testID: string) {
  return pressElement(screen.getByTestId(testID));
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function signOut() {
  await pressTestId('tab.Account');
  await pressTestId('account.signOut');
  await pressTestId('confirmation.confirm');
}
