import { registerRootComponent } from 'expo';

import { createFakeBilling } from './billing/createFakeBilling';
import { addRibbon } from './control/addRibbon';
import { createControlClient } from './control/controlClient';
import { createFakePush } from './push/createFakePush';
import { resolveAddresses } from './resolveAddresses';
import { createApp } from '../src/shell/createApp';

const { apiUrl, controlUrl } = resolveAddresses();
const controlClient = createControlClient(controlUrl);
const App = createApp({
  apiUrl,
  billing: createFakeBilling(controlClient),
  push: createFakePush(controlClient),
});

registerRootComponent(addRibbon(App, controlClient));
