import { registerRootComponent } from 'expo';

import { addRibbon } from './control/addRibbon';
import { createControlClient } from './control/controlClient';
import { resolveAddresses } from './resolveAddresses';
import { createApp } from '../src/shell/createApp';

const { apiUrl, controlUrl } = resolveAddresses();

registerRootComponent(addRibbon(createApp({ apiUrl }), createControlClient(controlUrl)));
