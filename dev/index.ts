import { registerRootComponent } from 'expo';

import { createControlClient } from './control/controlClient';
import { addRibbon } from './control/addRibbon';
import { resolveAddresses } from './resolveAddresses';
import { createApp } from '../src/shell/createApp';

const { apiUrl, controlUrl } = resolveAddresses();

registerRootComponent(addRibbon(createApp({ apiUrl }), createControlClient(controlUrl)));
