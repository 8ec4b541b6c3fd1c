import axios from 'axios';

import { createFakeApi, type FakeApi } from '../../fakeApi/createFakeApi';

/** The current test's fake API. It receives all of the app's requests. */
export let api: FakeApi;

export function resetApi() {
  api = createFakeApi();
}

axios.defaults.adapter = (config) => api.adapter(config);
