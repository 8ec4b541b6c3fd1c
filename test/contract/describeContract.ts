import { afterAll, beforeAll, describe } from 'vitest';

import { createDrivableClock } from '../../dev/drivableClock';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { createApiClients } from '../support/apiClient';
import { readEmailSecrets } from '../support/emailSecrets';
import { startTestServer } from '../support/testServer';

async function startRealApi() {
  const { url, clock, inbox, store, context, close } = await startTestServer();
  const { catalog } = context.catalog;
  const readEmail = (address: string) => readEmailSecrets(inbox, address);
  const createPurchase = () => store.createPurchase('monthly');
  return {
    ...createApiClients({ baseURL: url }),
    catalog,
    clock,
    readEmail,
    createPurchase,
    close,
  };
}

type ContractApi = Awaited<ReturnType<typeof startRealApi>>;

async function startFakeApi(): Promise<ContractApi> {
  const clock = createDrivableClock();
  const { adapter, state, createPurchase } = createFakeApi({ now: clock.now });
  const readEmail = async (address: string) => state.emails.findLast(({ to }) => to === address)!;
  return {
    ...createApiClients({ adapter }),
    catalog: state.catalog.catalog,
    clock,
    readEmail,
    createPurchase,
    close: async () => {},
  };
}

/** Defines the same tests for both APIs. `api` is populated before the first test runs. */
export function describeContract(title: string, defineTests: (api: ContractApi) => void) {
  describe.each([
    ['real server', startRealApi],
    ['fake API', startFakeApi],
  ])(`${title} (%s)`, (_name, startApi) => {
    const api = {} as ContractApi;
    beforeAll(async () => void Object.assign(api, await startApi()));
    afterAll(() => api.close());
    defineTests(api);
  });
}
