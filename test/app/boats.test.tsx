import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressElement, pressTestId } from './support/actions';
import { api } from './support/api';
import { resumeApp } from './support/device';
import { renderApp, restartApp } from './support/renderApp';
import { CENTER_CONSOLE, SKIFF } from '../support/conditionsFixtures';

async function renderBoats(boats = [SKIFF]) {
  await renderApp({ account: { boats }, path: 'boats' });
  const [account] = api.state.accountsByEmail.values();
  return account;
}

function getRadio(name: RegExp) {
  return screen.getByRole('radio', { name });
}

async function fillNewBoat({ name = 'Reel Time', length = '16' } = {}) {
  await pressButton('Add a boat');
  await fillField('Name', name);
  await fillField('Length in feet', length);
  await pressElement(getRadio(/Skiff/));
}

async function requestDeletion(name: string) {
  await pressButton(`Edit ${name}`);
  await pressButton(/Delete boat/);
}

describe('boat form', () => {
  it('saves a length in feet and inches', async () => {
    const account = await renderBoats();
    await fillNewBoat({ length: `16' 6"` });
    await pressButton('Save');
    expect(account.boats[1]).toMatchObject({ lengthFt: 16.5, hull: 'skiff' });
  });

  it('lists a name with emoji, quotes and markup as typed', async () => {
    const name = `<b>"Reel" $& {{name}}</b> 🐟`;
    await renderBoats();
    await fillNewBoat({ name });
    await pressButton('Save');
    expect(screen.getByText(name)).toBeVisible();
    expect(screen.getByLabelText(`Edit ${name}`)).toBeVisible();
  });

  it('updates the limits as the length changes', async () => {
    await renderBoats();
    await fillNewBoat({ length: '16' });
    expect(screen.getByText(/about 1.2 ft of chop and 15 knots/)).toBeVisible();
    await fillField('Length in feet', '22');
    expect(screen.getByText(/about 1.7 ft of chop and 17 knots/)).toBeVisible();
  });

  it('keeps the input and queues nothing when a save fails', async () => {
    const account = await renderBoats();
    await fillNewBoat();
    api.setFault('offline');
    await pressButton('Save');
    api.setFault(null);
    await resumeApp();

    expect(screen.getByText(/Can't reach Ramp Call/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Reel Time');
    expect(account.boats).toHaveLength(1);
  });

  it('keeps the length when only the name is edited', async () => {
    const account = await renderBoats([{ ...SKIFF, lengthFt: 16 + 4 / 12 }]);
    await pressButton('Edit Mudminnow');
    await fillField('Name', 'Mullet');
    await pressButton('Save');
    expect(getRadio(/Mullet/)).toBeVisible();
    expect(account.boats).toMatchObject([{ name: 'Mullet', lengthFt: 16 + 4 / 12 }]);
  });

  it('keeps the input when the user declines to discard it', async () => {
    await renderBoats();
    await fillNewBoat();
    await pressButton('Cancel');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Reel Time');
  });

  it('closes without saving when the user discards the input', async () => {
    await renderBoats();
    await fillNewBoat();
    await pressButton('Cancel');
    await pressButton('Discard');
    expect(screen.getAllByRole('radio')).toHaveLength(1);
  });
});

describe('advice notice', () => {
  it('saves the first boat after the user acknowledges it', async () => {
    await renderBoats([]);
    await fillNewBoat();
    await pressButton('Save');
    await pressButton('I understand');
    expect(getRadio(/Reel Time/)).toBeChecked();
  });

  it('saves nothing when the user dismisses it', async () => {
    const account = await renderBoats([]);
    await fillNewBoat();
    await pressButton('Save');
    await pressTestId('confirmation.cancel');
    expect(account.boats).toEqual([]);
  });
});

describe('boat list', () => {
  it('sends the selected boat to the server', async () => {
    const account = await renderBoats([SKIFF, CENTER_CONSOLE]);
    await pressElement(getRadio(/Second Wind/));
    expect(account.user.activeBoatId).toBe(CENTER_CONSOLE.id);
  });

  it('keeps a boat selected offline through an online restart', async () => {
    await renderBoats([CENTER_CONSOLE, SKIFF]);
    api.setFault('offline');
    await pressElement(getRadio(/Mudminnow/));
    api.setFault(null);
    await restartApp({ path: 'boats' });
    expect(getRadio(/Mudminnow/)).toBeChecked();
  });

  it('replaces Add with an explanation at 10 boats', async () => {
    await renderBoats(Array(10).fill({ name: 'Dinghy', lengthFt: 10, hull: 'other' }));
    expect(screen.getByText(/You have 10 boats/)).toBeVisible();
    expect(screen.queryByText('Add a boat')).toBeNull();
  });
});

describe('boat deletion', () => {
  it('activates the next boat', async () => {
    await renderBoats([SKIFF, CENTER_CONSOLE]);
    await requestDeletion('Mudminnow');
    await pressButton('Delete');
    expect(screen.queryByText('Mudminnow')).toBeNull();
    expect(getRadio(/Second Wind/)).toBeChecked();
  });

  it('opens onboarding step 2 after the last boat', async () => {
    await renderBoats();
    await requestDeletion('Mudminnow');
    await pressButton('Delete');
    expect(screen.getByText('Step 2 of 2')).toBeVisible();
  });

  it('deletes nothing without confirmation', async () => {
    const account = await renderBoats();
    await requestDeletion('Mudminnow');
    await pressTestId('confirmation.cancel');
    expect(account.boats).toHaveLength(1);
  });

  it('reports a failure', async () => {
    await renderBoats();
    await requestDeletion('Mudminnow');
    api.setFault('offline');
    await pressButton('Delete');
    expect(screen.getByText(/Can't reach Ramp Call/)).toBeOnTheScreen();
  });
});
